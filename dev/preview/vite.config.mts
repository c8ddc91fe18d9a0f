import {fileURLToPath} from 'node:url';
import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';
import {createTileServerPlugin} from '../tiles/tileServer.mts';
import {createTesseractAssetsPlugin} from './vite/tesseractAssets.mts';
import {createWorkletsPlugin} from './vite/worklets.mts';

const PORT = 5173;

/** Libraries ship their browser implementations as `.web.js` files. */
const EXTENSIONS = [
  '.web.mjs',
  '.web.js',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

export default defineConfig(({command}) => ({
  root: resolvePath('.'),
  plugins: [
    createWorkletsPlugin(),
    react(),
    createTesseractAssetsPlugin(),
    createTileServerPlugin(),
    {
      // Vite watches files outside `root` one by one, and loses a replaced one.
      name: 'watch-project',
      configureServer({watcher}) {
        watcher.add(resolvePath('../..'));
      },
    },
  ],
  define: {
    global: 'globalThis',
    __DEV__: command === 'serve',
    'process.env': {
      API_BASE_URL: process.env.API_BASE_URL ?? 'http://localhost:3000',
    },
  },
  resolve: {
    alias: {'react-native': 'react-native-web'},
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    // A dependency that is discovered after start-up reloads the page.
    include: [
      '@ant-design/icons-react-native',
      '@mapbox/tilebelt',
      '@reduxjs/toolkit',
      '@turf/area',
      '@turf/bbox',
      '@turf/bearing',
      '@turf/boolean-point-in-polygon',
      '@turf/distance',
      'axios',
      'fast-xml-parser',
      'fflate',
      'formik',
      'hash-wasm',
      'kdbush',
      'leaflet',
      'mrz',
      'p-limit',
      'proj4',
      'react-intl',
      'react-native-gesture-handler',
      'react-native-reanimated',
      'react-native-safe-area-context',
      'react-native-svg',
      'react-native-uuid',
      'react-native-worklets',
      'react-redux',
      'redux-persist',
      'unzipit',
      'yup',
    ],
    // ES modules with one entry per function, which need no bundling.
    exclude: ['date-fns', '@exodus/bytes'],
    rolldownOptions: {resolve: {extensions: EXTENSIONS}},
  },
  server: {
    host: 'localhost',
    port: PORT,
    strictPort: true,
    hmr: process.env.PREVIEW_HMR !== 'off',
    watch: {
      ignored: ['android', 'build', 'ios', 'screenshots', 'server'].map(
        directory => resolvePath(`../../${directory}/**`),
      ),
    },
  },
  preview: {port: PORT},
  build: {
    outDir: resolvePath('../../build/preview'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 2000,
    reportCompressedSize: false,
  },
}));
