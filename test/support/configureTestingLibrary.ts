import { configure } from '@testing-library/react-native';

// The first render of a screen includes transforming its modules, which takes seconds uncached.
configure({ asyncUtilTimeout: 5000 });
