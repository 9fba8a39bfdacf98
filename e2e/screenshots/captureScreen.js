import { expect, test } from '@playwright/test';

import { listDefects, listLayoutDefects } from './checks';
import { STATES } from './options';
import { failResponse, lengthenResponse } from './rewrites';

/**
 * @typedef {object} ScreenEntry A row of a table in `tables/`.
 * @property {string} name The route's name, then optionally `-` and what the row shows.
 * @property {string} [user] The account's name in `records.js`. Without it, the app is signed out.
 * @property {string} url It may refer to records, as in `/jobs/{quotedJob.id}`.
 * @property {string} [newUser] The account that sees this screen empty.
 * @property {(string | RegExp | Function)[]} [steps] Controls to press, or functions of the page.
 * @property {Function} [rewrite] Changes each API response.
 * @property {Function} [emptyRewrite] Empties the screen, where no new account can.
 */

/** Saves and checks each selected state of `entry`. An entry with steps is only filled and long. */
export async function captureScreen(device, records, entry) {
  const url = await records.buildUrl(entry.url);
  const account = entry.user && (await records.getValue(entry.user));
  const screen = { ...entry, url, account };
  const isDirectlyLoaded = Boolean(account) && !entry.steps;

  if (isSelected('filled') || (isDirectlyLoaded && isSelected('offline'))) {
    const roundTrips = await captureFilledState(device, screen);
    if (isDirectlyLoaded && device.hasOfflineCache) {
      reportRoundTrips('uncached', roundTrips, 1);
      await captureOfflineState(device, screen);
    }
  }
  if (isDirectlyLoaded && (isSelected('loading') || isSelected('failed'))) {
    await captureLoadingAndFailedStates(device, screen);
  }
  if (account && isSelected('long')) {
    await captureLongState(device, screen);
  }
  if ((entry.newUser || entry.emptyRewrite) && isSelected('empty')) {
    const emptyAccount = await records.getValue(entry.newUser ?? entry.user);
    await showScreen(device, { ...screen, account: emptyAccount, rewrite: entry.emptyRewrite });
    await saveState(device, screen, 'empty');
  }
}

function isSelected(state) {
  return STATES.includes(state);
}

async function saveState(device, { name }, state) {
  if (isSelected(state)) {
    const includesFullHeight = ['filled', 'long', 'empty'].includes(state);
    await device.saveScreenshots(`${name}.${state}`, { includesFullHeight });
  }
}

/** Returns the round trips before the first step. */
async function showScreen(device, { url, account, rewrite, steps = [] }) {
  await device.openUrl(url, account, rewrite);
  const roundTrips = await device.answerRequests();
  for (const step of steps) {
    await (typeof step === 'function' ? step(device.page) : pressControl(device.page, step));
    await device.waitForRender();
    await device.answerRequests();
  }
  return roundTrips;
}

function pressControl(page, name) {
  const controls = ['button', 'radio', 'checkbox', 'link', 'tab']
    .map(role => page.getByRole(role, { name, exact: true }))
    .reduce((first, second) => first.or(second));
  return controls.first().click();
}

async function captureFilledState(device, screen) {
  const roundTrips = await showScreen(device, screen);
  if (isSelected('filled')) {
    await saveState(device, screen, 'filled');
    expect.soft(await listDefects(device), 'defects of the filled state').toEqual([]);
  }
  return roundTrips;
}

/** Restarts the app on the cache that the filled state saved. */
async function captureOfflineState(device, screen) {
  if (!isSelected('offline')) {
    return;
  }
  await device.restartApp();
  await device.page.context().setOffline(true);
  await device.page.getByText('No internet connection').last().waitFor({ state: 'attached' });
  await device.waitForRender();
  await saveState(device, screen, 'offline');
  await device.page.context().setOffline(false);
  await device.waitForRender();
  reportRoundTrips('cached', await device.answerRequests(), 0);
}

async function captureLoadingAndFailedStates(device, screen) {
  await device.openUrl(screen.url, screen.account, failResponse);
  await saveState(device, screen, 'loading');
  await device.answerRequests();
  // The back office retries once, after a delay.
  await expect.poll(() => device.answerRequests().then(() => device.isLoading())).toBe(false);
  await saveState(device, screen, 'failed');
}

async function captureLongState(device, screen) {
  const rewrite = response => lengthenResponse(screen.rewrite?.(response) ?? response);
  await showScreen(device, { ...screen, rewrite });
  await saveState(device, screen, 'long');
  expect.soft(await listLayoutDefects(device), 'defects of the long state').toEqual([]);
}

function reportRoundTrips(type, roundTrips, maxCount) {
  test.info().annotations.push({ type, description: JSON.stringify(roundTrips) });
  expect
    .soft(roundTrips.untilContent, `${type} round trips before content`)
    .toBeLessThanOrEqual(maxCount);
}
