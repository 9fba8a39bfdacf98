import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { BACK_OFFICE_CONFIG } from './backOfficeConfig';
import { DEV_SERVER_BINARY, PREVIEW_CONFIG, SERVER_DIRECTORY } from './paths';

/** Builds once what every worker then runs. */
export default async function buildArtifacts() {
  const { build } = await import('vite');
  await Promise.all([
    promisify(execFile)('go', ['build', '-o', DEV_SERVER_BINARY, './dev'], {
      cwd: SERVER_DIRECTORY,
    }),
    build(PREVIEW_CONFIG),
    build(BACK_OFFICE_CONFIG),
  ]);
}
