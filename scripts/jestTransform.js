// Compiles for Jest. React Native's Babel preset is slow to run, and lowers the syntax for Hermes
// into code that is slow under Node, so esbuild takes each file that can do without it.
const {createTransformer} = require('babel-jest');
const {transformSync} = require('esbuild');
const {createHash} = require('node:crypto');
const {readFileSync} = require('node:fs');

const hashOf = parts => createHash('sha1').update(parts.join('\0')).digest('hex');
const SET_UP = [__filename, '../babel.config.js', '../package-lock.json'];
const setUpHash = hashOf(SET_UP.map(file => readFileSync(require.resolve(file))));

const babel = createTransformer();
/** Jest keeps a cache for each project, but iOS and Android compile alike. */
const compiled = new Map();

function withBabel(source, file, options) {
  const key = hashOf([file, source]);
  if (!compiled.has(key)) {
    compiled.set(key, babel.process(source, file, {...options, instrument: false}));
  }
  return compiled.get(key);
}

/** esbuild exports through getters, which a hot loop would call for each imported name. */
const PLAIN_EXPORTS = `if (module.exports?.__esModule) {
  module.exports = Object.defineProperty({...module.exports}, '__esModule', {value: true});
}`;

const withEsbuild = (source, file) =>
  transformSync(source, {
    sourcefile: file,
    loader: file.match(/\.(tsx?)$/)?.[1] ?? 'js',
    format: 'cjs',
    target: 'node20',
    jsx: 'automatic',
    supported: {'dynamic-import': false},
    sourcemap: 'both',
    banner: "'use strict';",
    footer: /export (let|var) /.test(source) ? '' : PLAIN_EXPORTS,
  });

module.exports = {
  getCacheKey: (source, file, {instrument}) => hashOf([setUpHash, file, source, instrument]),
  process: (source, file, options) =>
    // A phone's code is compiled as Metro does it. And only Babel lifts mocks above the imports.
    options.transformerConfig.onPhone || source.includes('jest.mock(')
      ? withBabel(source, file, options)
      : withEsbuild(source, file),
};
