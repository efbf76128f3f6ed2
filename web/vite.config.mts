import {transformAsync} from '@babel/core';
import {createRequire} from 'node:module';
import {dirname} from 'node:path';
import {defineConfig, type Plugin} from 'vite';

const require = createRequire(import.meta.url);
const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.json'];

/** Reanimated's functions only animate once Babel has turned them into worklets. */
const worklets: Plugin = {
  name: 'worklets',
  transform: {
    filter: {id: /\.[jt]sx?$/, code: /['"]worklet['"]|from ['"]react-native-reanimated['"]/},
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: {plugins: /\.tsx?$/.test(filename) ? ['jsx', 'typescript'] : ['jsx']},
        plugins: [require.resolve('react-native-worklets/plugin')],
      });
      return {code: result?.code ?? code, map: null};
    },
  },
};

const extensions = [...EXTENSIONS.map(extension => `.web${extension}`), ...EXTENSIONS];
// React Native libraries ship JSX in .js files.
const moduleTypes = {'.js': 'jsx'} as const;

/** A dev server bundles the libraries apart from the app, and needs the same rules for that. */
export const COMPILING_LIBRARIES = {plugins: [worklets], resolve: {extensions}, moduleTypes};

export default defineConfig({
  root: import.meta.dirname,
  plugins: [worklets],
  define: {global: 'globalThis', __DEV__: 'false', 'process.env': '{}'},
  resolve: {
    alias: {'react-native': dirname(require.resolve('react-native-web/package.json'))},
    extensions,
  },
  build: {
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    reportCompressedSize: false,
    rolldownOptions: {
      moduleTypes,
      checks: {bundlerTimings: false, moduleLevelDirective: false},
    },
  },
});
