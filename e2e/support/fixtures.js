import { test as base, expect } from '@playwright/test';

import { createAccountBuilders, YABA } from './accountBuilders';
import { createHttpClient } from './httpClient';
import { createJobBuilders } from './jobBuilders';
import { PREVIEW_CONFIG } from './paths';
import { startDevServer, startStaticServer } from './servers';

async function provideUrl(server, provide) {
  await provide(server.url);
  await server.stop();
}

/** Returns what the preview's stand-ins hold in `localStorage` once `account` has signed in. */
export async function buildLocalStorage(apiUrl, account) {
  const values = {
    'preview.apiUrl': apiUrl,
    ...(account && {
      'preview.token': account.token,
      'preview.storage.session:user': JSON.stringify(await account.get('/me')),
    }),
  };
  return Object.entries(values).map(([name, value]) => ({ name, value }));
}

export const test = base.extend({
  isSeeded: [false, { scope: 'worker', option: true }],
  usesBankTransfer: [false, { scope: 'worker', option: true }],

  apiUrl: [
    async ({ isSeeded, usesBankTransfer }, provide) =>
      provideUrl(await startDevServer({ isSeeded, usesBankTransfer }), provide),
    { scope: 'worker', timeout: 120_000 },
  ],

  previewUrl: [
    async ({}, provide) => provideUrl(await startStaticServer(PREVIEW_CONFIG), provide),
    { scope: 'worker' },
  ],

  /** An anonymous HTTP client, for the `/dev` routes, with the builders that set a test up. */
  api: async ({ apiUrl }, provide) => {
    const accountBuilders = createAccountBuilders(apiUrl);
    const client = createHttpClient(apiUrl);
    await provide({ ...client, ...accountBuilders, ...createJobBuilders(accountBuilders) });
    await client.send('PUT', '/dev/gateway', { mode: 'succeed' });
  },

  /** `openApp(account, path)` returns the page of a separate phone, signed out if `account` is null. */
  openApp: async ({ browser, apiUrl, previewUrl }, provide) => {
    const contexts = [];
    const uncaughtErrors = [];
    await provide(async (account, path = '/') => {
      const context = await browser.newContext({
        baseURL: previewUrl,
        permissions: ['geolocation'],
        geolocation: { latitude: YABA.lat, longitude: YABA.lng },
        storageState: {
          origins: [{ origin: previewUrl, localStorage: await buildLocalStorage(apiUrl, account) }],
        },
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => uncaughtErrors.push(error.stack));
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});
