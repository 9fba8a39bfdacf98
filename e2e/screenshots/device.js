import path from 'node:path';

import {
  holdRequests,
  isCacheSavedSince,
  measureHiddenHeight,
  replaceLocalStorage,
  waitForStableMarkup,
} from './browser/control';
import { OUTPUT_DIRECTORY } from './options';

const MAX_FULL_HEIGHT = 3000;

/** One browser page, reused for every screen, whose API requests are answered on command. */
export class Device {
  consoleErrors = [];
  #rewriteResponse;

  /** Every option but `baseURL` becomes a property of the device. */
  static async create(browser, { baseURL, ...options }) {
    const context = await browser.newContext({ baseURL, viewport: parseSize(options.sizes[0]) });
    const page = await context.newPage();
    const device = Object.assign(new Device(), options, { page });
    await page.addInitScript(holdRequests);
    await page.exposeFunction(
      'rewriteResponse',
      response => device.#rewriteResponse?.(response) ?? response,
    );
    // A socket that never connects sends no event that would add a round trip.
    await page.routeWebSocket(/socket\.io/, () => {});
    page.on('pageerror', error => device.consoleErrors.push(error.stack));
    page.on('console', message => {
      if (message.type() === 'error') {
        device.consoleErrors.push(message.text());
      }
    });
    return device;
  }

  /** Starts at `url` with an empty cache, and leaves the first requests unanswered. */
  async openUrl(url, account, rewriteResponse) {
    const { page } = this;
    this.#rewriteResponse = rewriteResponse;
    // Storage is replaced from a blank page of the same origin, where no app can write to it.
    await page.route('/blank', route => route.fulfill({ contentType: 'text/html', body: '' }));
    await page.goto('/blank');
    await page.unroute('/blank');
    await page.evaluate(replaceLocalStorage, await this.buildLocalStorage(account));
    await page.goto(url, { waitUntil: 'commit' });
    this.consoleErrors = [];
    await page.waitForLoadState();
    await this.waitForRender();
  }

  /** Starts again with the saved cache, and leaves the first requests unanswered. */
  async restartApp() {
    const startTime = Date.now();
    // Saves are throttled. A return to the foreground causes one more, which has every response.
    await this.page.locator('body').dispatchEvent('visibilitychange');
    await this.page.waitForFunction(isCacheSavedSince, startTime);
    await this.page.reload();
    await this.waitForRender();
  }

  async setOffline(isOffline) {
    await this.page.context().setOffline(isOffline);
    await this.page.waitForFunction(`navigator.onLine !== ${isOffline}`);
    await this.waitForRender();
  }

  waitForRender() {
    return this.page.evaluate(waitForStableMarkup);
  }

  async isLoading() {
    return (await this.page.locator(this.loadingSelector).count()) > 0;
  }

  /** Answers requests until none is left, and counts the round trips. */
  async answerRequests() {
    const roundTrips = { untilContent: 0, total: 0 };
    let wasLoading = await this.isLoading();
    while ((await this.page.evaluate('answerRequests()')) > 0) {
      roundTrips.total += 1;
      roundTrips.untilContent = wasLoading ? roundTrips.total : roundTrips.untilContent;
      await this.waitForRender();
      wasLoading = await this.isLoading();
    }
    return roundTrips;
  }

  /** Saves `<size>/<name>.png` at each size, and `<name>.full.png` if the first size scrolls. */
  async saveScreenshots(name, { includesFullHeight = false } = {}) {
    const [firstSize, ...otherSizes] = this.sizes;
    const viewport = parseSize(firstSize);
    await this.#saveScreenshot(`${firstSize}/${name}.png`, viewport);
    const hiddenHeight = includesFullHeight ? await this.page.evaluate(measureHiddenHeight) : 0;
    if (hiddenHeight > 0) {
      const height = Math.min(viewport.height + hiddenHeight, MAX_FULL_HEIGHT);
      await this.#saveScreenshot(`${firstSize}/${name}.full.png`, { ...viewport, height });
    }
    for (const size of otherSizes) {
      await this.#saveScreenshot(`${size}/${name}.png`, parseSize(size));
    }
    await this.#resizeViewport(viewport);
  }

  async #saveScreenshot(fileName, viewport) {
    await this.#resizeViewport(viewport);
    await this.page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, fileName),
      animations: 'disabled',
    });
  }

  async #resizeViewport(viewport) {
    const { width, height } = this.page.viewportSize();
    if (width !== viewport.width || height !== viewport.height) {
      await this.page.setViewportSize(viewport);
      await this.waitForRender();
    }
  }
}

function parseSize(size) {
  const [width, height] = size.split('x').map(Number);
  return { width, height };
}
