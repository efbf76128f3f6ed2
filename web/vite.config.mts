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
        parserOpts: {plugins: ['jsx']},
        plugins: [require.resolve('react-native-worklets/plugin')],
      });
      return {code: result?.code ?? code, map: null};
    },
  },
};

export default defineConfig({
  root: import.meta.dirname,
  plugins: [worklets],
  define: {global: 'globalThis', __DEV__: 'false', 'process.env': '{}'},
  resolve: {
    alias: {'react-native': dirname(require.resolve('react-native-web/package.json'))},
    extensions: [...EXTENSIONS.map(extension => `.web${extension}`), ...EXTENSIONS],
  },
  build: {
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    reportCompressedSize: false,
    // React Native libraries ship JSX in .js files.
    rolldownOptions: {
      moduleTypes: {'.js': 'jsx'},
      checks: {bundlerTimings: false, moduleLevelDirective: false},
    },
  },
});
