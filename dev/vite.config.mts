// `npm run dev`: the browser app from its source, with this folder's stand-ins for two modules.
import {join} from 'node:path';
import {defineConfig, mergeConfig} from 'vite';
import release, {COMPILING_LIBRARIES} from '../web/vite.config.mts';

const here = (file: string) => join(import.meta.dirname, file);

export default mergeConfig(
  release,
  defineConfig({
    server: {host: '127.0.0.1'},
    optimizeDeps: {rolldownOptions: COMPILING_LIBRARIES},
    resolve: {
      alias: [
        {find: './browser/microphoneSource', replacement: here('microphoneSource.ts')},
        {find: /^.*\/device\/storage$/, replacement: here('storage.ts')},
      ],
    },
  }),
);
