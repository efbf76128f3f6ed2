const {availableParallelism} = require('node:os');

module.exports = {
  testDir: 'e2e',
  globalSetup: './e2e/support/server.ts',
  outputDir: `build/e2e/${process.pid}`,
  fullyParallel: true,
  // Sound plays in real time, so each browser needs a core to itself.
  workers: Math.min(8, availableParallelism()),
  timeout: 120_000,
  use: {actionTimeout: 20_000},
  expect: {timeout: 15_000},
  reporter: 'list',
};
