// These ship ES modules or Flow, so they have to be compiled.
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
  transformIgnorePatterns: [`node_modules/(?!(${untranspiled.join('|')})/)`],
  modulePathIgnorePatterns: ['<rootDir>/build'],
  // Looking up a global through Jest's sandbox is slow, and numerical code does it constantly.
  sandboxInjectedGlobals: ['Math', 'Number', 'Infinity', 'Array', 'Float64Array'],
};

const transform = options => ({'\\.(m?js|tsx?)$': ['<rootDir>/scripts/jestTransform.js', options]});

const ON_BOTH_PHONES = '**/__tests__/{app,device}/*.test.{ts,tsx}';
const ON_ONE_PHONE = '**/__tests__/*/{onPhone.test.ts,projects.test.ts,*.test.tsx}';

/** The platform decides which of React Native's files are loaded, as it does in Metro. */
const phone = (platform, testMatch) => ({
  ...shared,
  displayName: platform,
  testMatch,
  preset: '@react-native/jest-preset',
  transform: transform({onPhone: true}),
  resolver: 'react-native-reanimated/jest/resolver',
  haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
});

const node = {
  ...shared,
  displayName: 'node',
  testMatch: ['**/__tests__/*/*.test.ts', `!${ON_BOTH_PHONES}`, `!${ON_ONE_PHONE}`],
  transform: transform({onPhone: false}),
};

module.exports = {
  projects: [
    node,
    phone('ios', [ON_BOTH_PHONES, ON_ONE_PHONE]),
    phone('android', [ON_BOTH_PHONES]),
  ],
  testTimeout: 120_000,
  // Each launch of the whole app leaves memory behind.
  workerIdleMemoryLimit: '1200MB',
};
