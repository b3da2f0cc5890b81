const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');

const PRODUCTION_FILES = ['index.tsx', '{app,src,modules}/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

// Each layer in src/ with the layers that it may import.
const ALLOWED_IMPORTS = {
  core: [],
  lib: ['core'],
  data: ['core', 'lib'],
  state: ['core', 'lib', 'data'],
  i18n: ['core'],
  ui: ['core', 'i18n'],
  features: ['core', 'lib', 'data', 'state', 'i18n', 'ui'],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((name) => `./${name}`),
  message: `src/${layer} may import only: ${[layer, ...allowedLayers].join(', ')}.`,
}));

const developmentZone = {
  target: ['./index.tsx', './app', './src', './modules'],
  from: ['./dev', './tests', './benchmarks', './scripts'],
  message: 'Production code must not import development code.',
};

const HERMES_MESSAGE = 'Hermes does not implement this built-in.';

const missingOnHermes = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Uint8Array', property: 'fromBase64' },
  ...['DisplayNames', 'PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Locale', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const restrictedSyntax = [
  {
    selector:
      'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
    message: 'Hermes has no iterator helpers. Convert the iterator with Array.from.',
  },
  {
    selector: 'MemberExpression[object.callee.property.name="matchAll"]',
    message: 'Hermes has no iterator helpers. Convert the iterator with Array.from.',
  },
  { selector: 'Literal[regex.flags=/v/]', message: 'Hermes does not implement the v flag.' },
  {
    selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
    message: 'The browser preview gets its implementations from dev/index.tsx.',
  },
  {
    selector:
      'NewExpression[callee.name="Date"][arguments.length=0], CallExpression[callee.name="dayjs"][arguments.length=0]',
    message: 'Read the current time from the injected clock.',
  },
];

const hexColorSyntax = {
  selector: 'Literal[value=/^#[0-9a-f]{3,8}$/i]',
  message: 'Use a colour token from @ui/tokens.',
};

module.exports = [
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      '**/.cache/',
      'coverage/',
      '**/*.gen.ts',
      '{,dev/}{ios,android}/',
    ],
  },
  ...expoConfig,
  prettierConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones: [...layerZones, developmentZone] }],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'crypto', 'DOMParser', 'FinalizationRegistry', 'document', 'window'].map(
          (name) => ({ name, message: HERMES_MESSAGE }),
        ),
        { name: '__DEV__', message: 'Development behaviour belongs in dev/.' },
      ],
      'no-restricted-properties': [
        'error',
        ...missingOnHermes,
        ...['withTransactionAsync', 'withExclusiveTransactionAsync'].map((property) => ({
          property,
          message: 'Use the transaction queue in @data: this method lacks a lock or foreign keys.',
        })),
      ],
      'no-restricted-syntax': ['error', ...restrictedSyntax, hexColorSyntax],
    },
  },
  {
    files: ['src/ui/{tokens,palette}.ts'],
    rules: { 'no-restricted-syntax': ['error', ...restrictedSyntax] },
  },
  {
    files: ['src/core/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['react', 'react-*', 'expo', 'expo-*', '@expo/*', '@react-native*', 'zustand'],
              message: 'src/core is pure TypeScript.',
            },
          ],
        },
      ],
    },
  },
];
