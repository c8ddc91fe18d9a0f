process.env.TZ = 'Europe/Madrid';

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  testMatch: ['**/*.test.{ts,tsx}'],
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/build/'],
  transform: {'\\.(js|mjs|ts|tsx)$': 'babel-jest'},
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@ant-design|react-intl|intl-messageformat|@formatjs|immer|react-redux|@reduxjs|@exodus|mrz|p-limit|yocto-queue|@mapbox|fflate|proj4|wkt-parser|mgrs))',
  ],
};
