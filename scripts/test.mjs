// Runs the parts of `npm test` side by side, and prints each one's output when it ends.
import {exec} from 'node:child_process';
import {constants, setPriority} from 'node:os';

function run(script) {
  const startMs = Date.now();
  console.log(`${script}: started`);
  exec(`npm run --silent ${script} 2>&1`, {maxBuffer: Infinity}, (error, output) => {
    const seconds = Math.round((Date.now() - startMs) / 1000);
    const result = `${script}: ${error ? 'FAILED' : 'passed'} in ${seconds} s`;
    console.log(`\n${result}\n${output}`);
    process.once('exit', () => console.log(result));
    process.exitCode ||= error ? 1 : 0;
  });
}

['test:browser', 'test:phones', 'lint'].forEach(run);
// These can use any number of cores, so they take whatever the others leave.
setPriority(constants.priority.PRIORITY_LOW);
['test:node', 'test:bundles'].forEach(run);
