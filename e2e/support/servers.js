import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { DEV_SERVER_BINARY, SERVER_DIRECTORY } from './paths';

/** Starts a dev server on a free port, with a database of its own that is dropped when it stops. */
export async function startDevServer({ isSeeded, usesBankTransfer }) {
  const flags = [
    '-ephemeral',
    `-seed=${isSeeded}`,
    ...(usesBankTransfer ? ['-bank-transfer'] : []),
  ];
  const child = spawn(DEV_SERVER_BINARY, flags, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  async function stop() {
    child.kill();
    await exit;
  }

  return { url: await waitForAddress(child), stop };
}

function waitForAddress(child) {
  return new Promise((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', line => {
      const match = /API listening on (\S+)/.exec(line);
      if (match) {
        resolve(match[1]);
      }
    });
    child.on('exit', code =>
      reject(new Error(`dev server exited with code ${code} before listening`)),
    );
  });
}

/** Serves the output of a Vite build on a free port. */
export async function startStaticServer(viteConfig, proxy) {
  const { preview } = await import('vite');
  const server = await preview({ ...viteConfig, preview: { host: '127.0.0.1', port: 0, proxy } });
  return {
    url: `http://127.0.0.1:${server.httpServer.address().port}`,
    stop: () => server.close(),
  };
}
