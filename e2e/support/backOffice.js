import { expect } from '@playwright/test';

import { API_PATH, BACK_OFFICE_CONFIG } from './backOfficeConfig';
import { test as base } from './fixtures';
import { getButton, getField } from './locators';
import { startStaticServer } from './servers';

export const ADMIN_LOGIN = { email: 'admin@ulofix.test', password: 'ulofix-dev-1' };

export const test = base.extend({
  backOfficeUrl: [
    async ({ apiUrl }, provide) => {
      const proxy = { [API_PATH]: { target: apiUrl, rewrite: url => url.slice(API_PATH.length) } };
      const server = await startStaticServer(BACK_OFFICE_CONFIG, proxy);
      await provide(server.url);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /** `openBackOffice(path, login)` returns the page of a separate desktop, signed out if `login` is null. */
  openBackOffice: async ({ browser, backOfficeUrl }, provide) => {
    const pages = [];
    const uncaughtErrors = [];
    await provide(async (path = '/', login = ADMIN_LOGIN) => {
      const context = await browser.newContext({
        baseURL: backOfficeUrl,
        viewport: { width: 1280, height: 800 },
      });
      const page = await context.newPage();
      pages.push(page);
      page.on('pageerror', error => uncaughtErrors.push(error.stack));
      await page.goto(path);
      if (login) {
        await submitSignIn(page, login);
        await expect(page.getByRole('navigation')).toBeVisible();
      }
      return page;
    });
    await Promise.all(pages.map(page => page.context().close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export async function submitSignIn(page, { email, password }) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

export function getRow(page, text) {
  return page.getByRole('row').filter({ hasText: text });
}

export function getToast(page) {
  return page.getByRole('status', { name: 'Result' });
}

/** Opens a page from the sidebar and searches it, since the row may be beyond the first page. */
export async function searchPage(page, pageName, search) {
  await page.getByRole('navigation').getByRole('link', { name: pageName }).click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(pageName);
  await Promise.all([
    page.waitForResponse(response => response.url().includes('search=')),
    page.getByRole('searchbox').fill(search),
  ]);
}

export async function approveAdvance(page, jobTitle) {
  await searchPage(page, 'Advances', jobTitle);
  await getButton(getRow(page, jobTitle), 'Approve').click();
  await getButton(page, /^Pay ₦/).click();
  await expect(getToast(page)).toContainText('paid to');
}

export async function openCase(page, queueName, title) {
  await searchPage(page, queueName, title);
  await getRow(page, title).getByRole('link').click();
}

/** `refund` is the text of the amount that goes to the client. */
export async function resolveDispute(page, title, { refund, note }) {
  await openCase(page, 'Disputes', title);
  await getField(page, 'Refund (₦)').fill(refund);
  await getField(page, 'Note').fill(note);
  await getButton(page, 'Resolve dispute').click();
  await getButton(page, 'Confirm split').click();
  await expect(getToast(page)).toContainText('Dispute resolved');
}
