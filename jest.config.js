// These ship ES modules or Flow, so Babel has to read them.
const untranspiled = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@dr.pogodin',
  '@sayem314',
  '@sentry',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'react-redux',
  'react-error-boundary',
  'immer',
  'commons-math-interpolation',
  'd3-[^/]+',
  'internmap',
];

const shared = {
  preset: '@react-native/jest-preset',
  transform: {'\\.mjs$': 'babel-jest'},
  resolver: 'react-native-reanimated/jest/resolver',
  transformIgnorePatterns: [`node_modules/(?!(${untranspiled.join('|')})/)`],
  modulePathIgnorePatterns: ['<rootDir>/build'],
  // Looking up a global through Jest's sandbox is slow, and the simulations call Math constantly.
  sandboxInjectedGlobals: ['Math'],
};

/** The platform decides which of React Native's files are loaded, as it does in Metro. */
const project = (platform, folders) => ({
  ...shared,
  displayName: platform,
  haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
  testMatch: [`<rootDir>/__tests__/${folders}/*.test.{ts,tsx}`],
});

module.exports = {
  projects: [project('ios', '**'), project('android', '{app,device}')],
  testTimeout: 120_000,
};
