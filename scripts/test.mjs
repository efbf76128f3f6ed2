// Runs the parts of `npm test` side by side, and prints each one's output when it ends.
import {exec} from 'node:child_process';

/** Each lane runs its scripts in turn, and the lanes take about equally long. */
const LANES = [['test:browser'], ['test:phones'], ['test:bundles'], ['lint', 'test:node']];

// Compilers make much short-lived garbage, and a larger young generation saves an eighth of their time.
process.env.NODE_OPTIONS = `--max-semi-space-size=128 ${process.env.NODE_OPTIONS ?? ''}`;

const results = [];

async function run(script) {
  const startMs = Date.now();
  console.log(`${script}: started`);
  const [error, output] = await new Promise(resolve =>
    exec(`npm run --silent ${script} 2>&1`, {maxBuffer: Infinity}, (...ended) => resolve(ended)),
  );
  const seconds = Math.round((Date.now() - startMs) / 1000);
  results.push(`${script}: ${error ? 'FAILED' : 'passed'} in ${seconds} s`);
  console.log(`\n${results.at(-1)}\n${output}`);
  if (error) {
    process.exitCode = 1;
  }
}

await Promise.all(
  LANES.map(async scripts => {
    for (const script of scripts) {
      await run(script);
    }
  }),
);
console.log(results.join('\n'));
