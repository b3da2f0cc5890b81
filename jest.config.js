const { compilerOptions } = require('./tsconfig.json');

const moduleNameMapper = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([alias, [target]]) => [
    `^${alias.replace('*', '(.*)')}$`,
    target.replace('.', '<rootDir>').replace('*', '$1'),
  ]),
);

// These packages ship untranspiled sources or ES modules only.
const transformedPackages = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  '@maplibre',
  '@exodus',
  '@garmin',
  '@nodable',
  '@shopify/flash-list',
  'entities',
  'fast-xml-builder',
  'osm-pbf-parser-node',
  'p-map',
  'pbf',
  'xml-naming',
];

const sharedProjectConfig = {
  moduleNameMapper,
  modulePathIgnorePatterns: ['<rootDir>/.cache/', '<rootDir>/dev/dist/'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['./tests/support/setupNativeModules.ts'],
  transformIgnorePatterns: [
    '/node_modules/@react-native/babel-preset/',
    `/node_modules/(?!(${transformedPackages.join('|')}))`,
  ],
};

module.exports = {
  // The first screen test of a worker also transforms the whole app.
  testTimeout: 240_000,
  // Each suite loads React Native again, and a worker with a large heap is slow to exit.
  workerIdleMemoryLimit: '1GB',
  reporters: ['default', './tests/support/skippedTestReporter.js'],
  projects: [
    {
      ...sharedProjectConfig,
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    },
    {
      ...sharedProjectConfig,
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/tests/acceptance/*.test.tsx'],
    },
  ],
};
