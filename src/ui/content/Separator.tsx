import { View } from 'react-native';
import { useTheme } from '../theme/theme';

export function Separator({ leftInset = 0 }: { leftInset?: number }) {
  const { colors } = useTheme();
  return <View style={{ height: 1, marginLeft: leftInset, backgroundColor: colors.separator }} />;
}
