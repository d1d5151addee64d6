import {fileURLToPath} from 'node:url';
import react from '@vitejs/plugin-react';
import {defineConfig, transformWithOxc} from 'vite';
import {printer} from './server/printer.mjs';

const fromHere = path => fileURLToPath(new URL(path, import.meta.url));
// Dependencies ship their browser builds as .web.js. The app has no such file.
const extensions = ['.web.js', '.mjs', '.js', '.json'];
const moduleTypes = {'.js': 'jsx'};

/** React Native writes JSX in .js files, which Vite expects only in .jsx. */
const jsxInJs = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: {id: {include: /\.js$/, exclude: /node_modules/}},
    handler: (code, id) => transformWithOxc(code, id, {lang: 'jsx'}),
  },
};

export default defineConfig(({mode}) => {
  const define = {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
  };
  return {
    root: fromHere('.'),
    plugins: [jsxInJs, react(), printer()],
    define: {...define, 'process.env': '{}'},
    resolve: {
      extensions,
      alias: [
        {find: /^react-native$/, replacement: 'react-native-web'},
        {find: /^~/, replacement: fromHere('../src/')},
      ],
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        resolve: {extensions},
        transform: {define},
        external: ['expo-font'],
      },
    },
    build: {
      outDir: fromHere('../build/preview'),
      emptyOutDir: true,
      chunkSizeWarningLimit: 2500,
      reportCompressedSize: false,
      rolldownOptions: {moduleTypes, external: ['expo-font']},
    },
    server: {host: '127.0.0.1'},
    preview: {host: '127.0.0.1'},
  };
});
