import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: '../.data/vite-admin',
  plugins: [react()],
  build: { chunkSizeWarningLimit: 600 },
  server: { host: '127.0.0.1', port: 5174, strictPort: true },
});
