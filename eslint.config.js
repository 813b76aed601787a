const fs = require('node:fs');
const path = require('node:path');
const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const PHONE_FILES = ['index.tsx', 'src/**/*.{ts,tsx}', 'modules/**/*.ts'];

/** The types, Node and the preview offer these APIs, so only a phone would fail. */
const MISSING_PHONE_GLOBALS = [
  'document',
  'window',
  'localStorage',
  'Buffer',
  'crypto',
  'Iterator',
];
const MISSING_PHONE_METHODS = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  ...['ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
];
const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[property.name!="next"] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]';

/** For each directory in `src`, the other directories that it may import. */
const ALLOWED_LAYER_IMPORTS = {
  navigation: ['features', 'ui', 'sync', 'data', 'formats', 'domain', 'services'],
  features: ['ui', 'sync', 'data', 'formats', 'domain', 'services'],
  ui: ['domain', 'services'],
  sync: ['data', 'domain', 'services'],
  data: ['formats', 'domain', 'services'],
  formats: ['domain', 'services'],
  domain: [],
  services: ['domain'],
  platform: ['services', 'domain'],
};

const layerZones = Object.entries(ALLOWED_LAYER_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((name) => `./${name}`),
}));

const featureZones = fs.readdirSync(path.join(__dirname, 'src/features')).map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [...new Set([`./${feature}`, './common'])],
  message: 'Features do not import each other. Move the code to ui, data or features/common.',
}));

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/'] },
  expoConfig,
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    // The compiler checks imported names; these rules would parse every dependency again.
    rules: {
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: [...PHONE_FILES, 'dev/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false, properties: false } },
      ],
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: PHONE_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            ...featureZones,
            { target: './src/*.tsx', from: './src/platform' },
            { target: ['./src', './modules', './index.tsx'], from: ['./dev', './test'] },
          ],
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import lucide-react-native/icons/<name>; Metro bundles the whole index.',
            },
            { name: 'date-fns', message: 'Import date-fns/<name>; Metro bundles the whole index.' },
          ],
        },
      ],
      'no-restricted-globals': ['error', ...MISSING_PHONE_GLOBALS],
      'no-restricted-properties': [
        'error',
        ...MISSING_PHONE_METHODS.map((method) => ({ ...method, message: 'Hermes lacks it.' })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: ITERATOR_HELPER_SELECTOR,
          message: 'Hermes lacks iterator helpers. Spread the iterator into an array first.',
        },
      ],
    },
  },
]);
