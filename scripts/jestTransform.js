// Compiles for the Jest tests that need no React Native. Its Babel preset is slow to run, and
// lowers the syntax for Hermes into code that is slow under Node.
const {createTransformer} = require('babel-jest');
const {transformSync, version} = require('esbuild');
const {createHash} = require('node:crypto');
const {readFileSync} = require('node:fs');

const babel = createTransformer();
const ownSource = readFileSync(__filename);

/** esbuild exports through getters, which a hot loop would call for each imported name. */
const PLAIN_EXPORTS = `if (module.exports?.__esModule) {
  module.exports = Object.defineProperty({...module.exports}, '__esModule', {value: true});
}`;

module.exports = {
  getCacheKey: (source, file) =>
    createHash('sha1').update(ownSource).update([version, file, source].join('\0')).digest('hex'),

  process(source, file, options) {
    // Only Babel lifts these calls above the imports.
    if (source.includes('jest.mock(')) {
      return babel.process(source, file, options);
    }
    return transformSync(source, {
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
  },
};
