import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// React Native libraries keep their browser code in `.web.js` files and publish JSX in `.js` files.
const extensions = ['.web.js', '.mjs', '.js', '.jsx', '.json'];
const moduleTypes = { '.js': 'jsx' };

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: '../.data/vite',
  envPrefix: 'ULOFIX_API_URL',
  plugins: [react()],
  define: { global: 'globalThis', __DEV__: JSON.stringify(mode === 'development') },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: { minify: false, reportCompressedSize: false, rolldownOptions: { moduleTypes } },
  server: { host: '127.0.0.1', port: 5173, strictPort: true },
}));
