import {buildSync} from 'esbuild';
import {execSync} from 'node:child_process';
import {isBuiltin} from 'node:module';
import {dependencies} from '../../package.json';
import {ROOT} from '../support/commandLine';

const ENTRIES = ['cli/bin.mjs', 'cli/main.ts', 'web/main.ts', 'web/vite.config.mts'];
const EXTENSIONS = ['.web.tsx', '.web.ts', '.tsx', '.ts', '.js', '.json'];

/** Every file of ours that the installed command reaches, with what each imports. */
const {inputs} = buildSync({
  absWorkingDir: ROOT,
  entryPoints: ENTRIES,
  resolveExtensions: EXTENSIONS,
  loader: {'.ttf': 'empty'},
  bundle: true,
  format: 'esm',
  packages: 'external',
  metafile: true,
  outdir: 'build',
  write: false,
}).metafile;

const reached = Object.keys(inputs).map(path => path.replace(/\?.*/, ''));
const [{files}] = JSON.parse(execSync('npm pack --dry-run --json', {cwd: ROOT, encoding: 'utf8'}));
const packed: string[] = files.map(file => file.path);

test('the tarball holds every file that the commands reach', () => {
  expect(reached).toEqual(expect.arrayContaining(['App.tsx', 'pitch/index.ts']));
  expect(
    [...reached, 'web/index.html', 'assets/logo.svg'].filter(path => !packed.includes(path)),
  ).toEqual([]);
});

test('it holds no stand-in or simulation', () => {
  expect(packed.filter(path => /^(dev|synth)\//.test(path))).toEqual([]);
});

test('every package that they import is in `dependencies`', () => {
  const imported = Object.values(inputs)
    .flatMap(({imports}) => imports)
    .filter(({external, path}) => external && !isBuiltin(path) && !/^[.<]/.test(path))
    .map(({path}) => path.match(/^(@[^/]+\/)?[^/]+/)[0]);
  expect(imported).toEqual(expect.arrayContaining(['mediabunny', 'vite', 'react']));
  expect(imported.filter(name => !(name in dependencies))).toEqual([]);
});
