// Makes the Android and iOS release bundles and compiles them.
// It catches imports that only a browser accepts, and syntax that Hermes refuses.
import {execFileSync} from 'node:child_process';
import {mkdirSync} from 'node:fs';
import {createRequire} from 'node:module';
import {dirname, join} from 'node:path';

const require = createRequire(import.meta.url);
const folderOf = name => dirname(require.resolve(`${name}/package.json`));
const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const hermesc = join(folderOf('hermes-compiler'), 'hermesc', HERMESC[process.platform]);
const run = (file, args) => execFileSync(file, args, {stdio: ['ignore', 'ignore', 'inherit']});

mkdirSync('build', {recursive: true});
for (const platform of ['android', 'ios']) {
  const bundle = `build/${platform}.bundle`;
  const options = `--platform ${platform} --dev false --minify false --max-workers 2 --entry-file index.js --bundle-output ${bundle}`;
  run(process.execPath, [
    join(folderOf('react-native'), 'cli.js'),
    'bundle',
    ...options.split(' '),
  ]);
  // Optimising would take seven times as long, and refuses nothing more.
  run(hermesc, ['-O0', '-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle]);
  console.log(`${platform}: the bundle compiles for Hermes`);
}
