import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.data/e2e');

export const DEV_SERVER_BINARY = path.join(OUTPUT_DIRECTORY, 'devserver');

/** Vite's inline configuration for building and serving the preview. */
export const PREVIEW_CONFIG = {
  configFile: path.join(ROOT_DIRECTORY, 'dev/vite.config.mjs'),
  configLoader: 'native',
  logLevel: 'error',
  build: { outDir: path.join(OUTPUT_DIRECTORY, 'preview'), emptyOutDir: true },
};
