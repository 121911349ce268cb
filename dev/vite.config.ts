import react from '@vitejs/plugin-react';
import removeFlowTypes from 'flow-remove-types';
import { fileURLToPath } from 'node:url';
import { defineConfig, transformWithOxc, type Plugin } from 'vite';

/** The .web.js variants are the libraries' own renderers; this project has no such file. */
const extensions = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const UNTRANSPILED_MODULES =
  /node_modules\/react-native-(qrcode-svg|barcode-svg|confetti-cannon)\/.*\.js(\?|$)/;

function resolvePath(path: string): string {
  return fileURLToPath(new URL(path, import.meta.url));
}

/** Compiles packages that publish Flow or JSX in .js files. Module resolution is unchanged. */
function createSourceTransformPlugin(): Plugin {
  return {
    name: 'transform-flow-and-jsx',
    enforce: 'pre',
    transform: {
      filter: { id: UNTRANSPILED_MODULES },
      async handler(source, id) {
        const { code } = await transformWithOxc(
          removeFlowTypes(source, {
            ignoreUninitializedFields: true,
          }).toString(),
          id,
          { lang: 'jsx', jsx: { runtime: 'automatic' } }
        );
        return { code, map: null };
      },
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: resolvePath('browser'),
  envDir: resolvePath('..'),
  envPrefix: ['VITE_', 'YANDEX_MAPS_'],
  plugins: [createSourceTransformPlugin(), react()],
  define: {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode !== 'production'),
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    exclude: ['react-native-confetti-cannon'],
    rolldownOptions: {
      resolve: { extensions },
      plugins: [createSourceTransformPlugin()],
    },
  },
  server: { host: '127.0.0.1' },
  build: {
    chunkSizeWarningLimit: 4000,
    rolldownOptions: {
      input: ['index', 'phone', 'map'].map((page) =>
        resolvePath(`browser/${page}.html`)
      ),
    },
  },
}));
