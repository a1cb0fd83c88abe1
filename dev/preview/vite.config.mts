import path from 'node:path';
import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

const BUILD_DIRECTORY = path.resolve(import.meta.dirname, '../../build');
const API_URL = process.env.DEV_API_URL ?? 'http://127.0.0.1:8000';
const DEV_SERVICES_URL =
  process.env.DEV_SERVICES_URL ?? 'http://127.0.0.1:8001';

// React Native libraries ship their browser code as `.web.*` files.
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
const LIBRARY_BUNDLER_OPTIONS = {
  // Some libraries ship JSX in `.js` files.
  moduleTypes: {'.js': 'jsx'},
  // expo-modules-core re-exports types as if they were values.
  shimMissingExports: true,
} as const;

export default defineConfig(({command}) => ({
  root: import.meta.dirname,
  cacheDir: path.join(BUILD_DIRECTORY, 'vite-cache'),
  clearScreen: false,
  plugins: [react()],
  define: {
    global: 'globalThis',
    // Under `__DEV__`, Expo opens WebSockets to Metro. Vite's dev server never answers them, and a
    // browser then holds every later WebSocket to that host, including the one for live scores.
    __DEV__: String(command === 'build'),
    'process.env.EXPO_OS': '"web"',
    'process.env.JEST_WORKER_ID': 'undefined',
  },
  resolve: {
    alias: {'react-native': 'react-native-web'},
    tsconfigPaths: true,
    extensions: EXTENSIONS,
    // Omits `jsnext:main`, which would load moment twice.
    mainFields: ['browser', 'module', 'main'],
  },
  optimizeDeps: {
    rolldownOptions: {
      ...LIBRARY_BUNDLER_OPTIONS,
      resolve: {extensions: EXTENSIONS},
    },
  },
  build: {
    outDir: path.join(BUILD_DIRECTORY, 'preview'),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: LIBRARY_BUNDLER_OPTIONS,
  },
  server: {
    host: '127.0.0.1',
    strictPort: true,
    proxy: {
      '/api/': {
        target: API_URL,
        ws: true,
        rewrite: url => url.replace(/^\/api/, ''),
      },
      '/dev/': DEV_SERVICES_URL,
    },
  },
}));
