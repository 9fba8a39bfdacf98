import path from 'node:path';

import { ROOT_DIRECTORY } from './paths';

/** One build serves every worker, so it calls this path and each worker proxies it to its own API. */
export const API_PATH = '/api';

/** Vite's inline configuration for building and serving the back office. */
export const BACK_OFFICE_CONFIG = {
  configFile: path.join(ROOT_DIRECTORY, 'admin/vite.config.js'),
  configLoader: 'native',
  logLevel: 'error',
  define: { 'import.meta.env.VITE_API_URL': JSON.stringify(API_PATH) },
  build: { outDir: path.join(ROOT_DIRECTORY, '.data/e2e/back-office'), emptyOutDir: true },
};
