const expoPreset = require('jest-expo/jest-preset');

/** Dependencies that ship only as ES modules, which Jest must transform. */
const ES_MODULE_PACKAGES = 'tinybase|lucide-react-native|@legendapp|@noble|@exodus|d3-|internmap';
const ROOTS = ['<rootDir>/src', '<rootDir>/test'];

const babelTransform = expoPreset.transform['\\.[jt]sx?$'];
const [untransformedPattern, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'logic',
      roots: ROOTS,
      testMatch: ['**/*.test.ts'],
      testEnvironment: 'node',
      transform: { '\\.m?[jt]sx?$': babelTransform },
      transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES}|expo/virtual))`],
    },
    {
      displayName: 'screens',
      preset: 'jest-expo',
      roots: ROOTS,
      testMatch: ['**/*.test.tsx'],
      setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/setup.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/support/configureTestingLibrary.ts'],
      transform: { '\\.mjs$': babelTransform },
      transformIgnorePatterns: [
        untransformedPattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
        ...otherIgnorePatterns,
      ],
    },
  ],
};
