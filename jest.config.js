process.env.TZ = 'Europe/Madrid';

/** Prefixes of the packages that ship ES modules, Flow or TypeScript. */
const TRANSFORMED_PACKAGES = [
  '@ant-design',
  '@exodus',
  '@formatjs',
  '@mapbox',
  '@react-native',
  '@reduxjs',
  'fflate',
  'immer',
  'intl-messageformat',
  'kdbush',
  'mgrs',
  'mrz',
  'p-limit',
  'proj4',
  'react-intl',
  'react-native',
  'react-redux',
  'unzipit',
  'wkt-parser',
  'yocto-queue',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    './test/support/mockWindowMetrics.ts',
  ],
  testMatch: ['**/*.test.{ts,tsx}'],
  // With a cold cache, a file's first test also transforms the screens it opens.
  testTimeout: 120_000,
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/build/'],
  transform: {'\\.(js|mjs|ts|tsx)$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
  ],
};
