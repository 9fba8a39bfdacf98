import { expect, test } from '@playwright/test';

import { listDefects, listLayoutDefects } from './checks';
import { STATES } from './options';
import { failResponse, lengthenResponse } from './rewrites';

/**
 * @typedef {object} ScreenEntry A row of a table in `tables/`.
 * @property {string} name The route's name, then optionally `-` and what the row shows.
 * @property {string} [user] A reference to an account. Without it, the app is signed out.
 * @property {string} url It may refer to records, as in `/jobs/{quotedJob.id}`.
 * @property {string} [newUser] The account that sees this screen empty.
 * @property {(string | RegExp | Function)[]} [steps] Controls to press, or functions of the page.
 * @property {Function} [rewrite] Changes each API response.
 * @property {Function} [emptyRewrite] Empties the screen, where no new account can.
 */

// `capture` may return `{ defects, uncached, cached }`. The last two are round trip counts.
const STATE_CAPTURES = {
  filled: { isApplicable: () => true, capture: captureFilledState },
  loading: { isApplicable: isLoadedByUrl, capture: captureLoadingState },
  failed: { isApplicable: isLoadedByUrl, capture: captureFailedState },
  offline: { isApplicable: isCacheable, capture: captureOfflineState },
  long: { isApplicable: screen => screen.account, capture: captureLongState },
  empty: {
    isApplicable: screen => screen.newUser ?? screen.emptyRewrite,
    capture: captureEmptyState,
  },
};

/** Saves each selected state that `entry` has, and attaches the findings for the reporter. */
export async function captureScreen(device, records, entry) {
  const url = await records.buildUrl(entry.url);
  const account = entry.user && (await records.getValue(entry.user));
  const screen = { ...entry, url, account, device, records };
  const findings = { defects: [] };

  for (const state of STATES.filter(name => STATE_CAPTURES[name].isApplicable(screen))) {
    const { defects = [], ...roundTrips } = (await STATE_CAPTURES[state].capture(screen)) ?? {};
    findings.defects.push(...new Set(defects.map(defect => `${state}: ${defect}`)));
    Object.assign(findings, roundTrips);
  }
  await test.info().attach('findings', { body: JSON.stringify(findings) });
}

function isLoadedByUrl({ account, steps }) {
  return Boolean(account) && !steps;
}

function isCacheable(screen) {
  return isLoadedByUrl(screen) && screen.device.hasOfflineCache;
}

/** Returns the round trips before the first step. */
async function showScreen({ device, url, account, rewrite, steps = [] }) {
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

function listExcessRoundTrips({ untilContent }, maxCount) {
  return untilContent > maxCount ? [`${untilContent} round trips before content`] : [];
}

async function captureFilledState(screen) {
  const { device, name } = screen;
  const uncached = await showScreen(screen);
  await device.saveScreenshots(`${name}.filled`, { includesFullHeight: true });
  const defects = await listDefects(device);
  if (!isCacheable(screen)) {
    return { defects };
  }
  return { defects: [...defects, ...listExcessRoundTrips(uncached, 1)], uncached };
}

async function captureLoadingState({ device, name, url, account }) {
  await device.openUrl(url, account);
  await device.saveScreenshots(`${name}.loading`);
}

async function captureFailedState({ device, name, url, account }) {
  await device.openUrl(url, account, failResponse);
  // The back office retries once, after a delay.
  await expect.poll(() => device.answerRequests().then(() => device.isLoading())).toBe(false);
  await device.saveScreenshots(`${name}.failed`);
}

/** Opens the screen once, then restarts the app with only its saved cache. */
async function captureOfflineState(screen) {
  const { device, name } = screen;
  await showScreen(screen);
  await device.restartApp();
  await device.setOffline(true);
  await device.saveScreenshots(`${name}.offline`);
  await device.setOffline(false);
  const cached = await device.answerRequests();
  return { defects: listExcessRoundTrips(cached, 0), cached };
}

async function captureLongState(screen) {
  const rewrite = response => lengthenResponse(screen.rewrite?.(response) ?? response);
  await showScreen({ ...screen, rewrite });
  await screen.device.saveScreenshots(`${screen.name}.long`, { includesFullHeight: true });
  return { defects: await listLayoutDefects(screen.device) };
}

async function captureEmptyState(screen) {
  const account = await screen.records.getValue(screen.newUser ?? screen.user);
  await showScreen({ ...screen, account, rewrite: screen.emptyRewrite });
  await screen.device.saveScreenshots(`${screen.name}.empty`, { includesFullHeight: true });
}
