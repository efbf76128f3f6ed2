// These ship ES modules or Flow, so Babel has to read them.
const untranspiled = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@sayem314',
  '@sentry',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'react-redux',
  'react-error-boundary',
  'immer',
  'd3-[^/]+',
  'internmap',
];

module.exports = {
  preset: '@react-native/jest-preset',
  transform: {'\\.mjs$': 'babel-jest'},
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  transformIgnorePatterns: [`node_modules/(?!(${untranspiled.join('|')})/)`],
  modulePathIgnorePatterns: ['<rootDir>/build'],
  testTimeout: 120_000,
};
