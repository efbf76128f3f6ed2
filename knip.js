/**
 * `knip` finds what nothing imports. `knip --production` starts from the entries marked "!", and so
 * finds what only tests and benchmarks keep alive.
 */
module.exports = ({production}) => ({
  entry: [
    'cli/main.ts!',
    'web/{main.ts,vite.config.mts}!',
    '**/*.web.{ts,tsx}!',
    '**/*.d.ts!',
    'bench/*.{bench,hermes,node}.ts',
    'dev/{microphoneSource,storage}.ts',
    'scripts/*.{js,mjs,ts}',
  ],
  project: ['**/*.{js,mjs,ts,mts,tsx}!', '!{__tests__,bench,dev,e2e,scripts,synth}/**!'],
  // A module may export one of its own steps for a test, and the types of its own signatures.
  ignoreExportsUsedInFile: production || {interface: true, type: true},
  ignoreDependencies: [
    // Reached by path, or through React Native's ESLint configuration.
    'hermes-engine-cli',
    '@typescript-eslint/parser',
  ],
});
