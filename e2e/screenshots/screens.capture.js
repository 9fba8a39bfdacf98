import { test as base } from '../support/backOffice';
import { buildLocalStorage } from '../support/fixtures';
import { captureScreen } from './captureScreen';
import { Device } from './device';
import { PHONE_SIZES } from './options';
import { createRecords } from './records';
import { APP_SCREENS, BACK_OFFICE_SCREENS } from './tables';

const WORKER_SCOPE = { scope: 'worker' };

const test = base.extend({
  records: [({ apiUrl }, provide) => provide(createRecords(apiUrl)), WORKER_SCOPE],

  phone: [
    async ({ browser, apiUrl, previewUrl }, provide) =>
      provide(
        await Device.create(browser, {
          baseURL: previewUrl,
          sizes: PHONE_SIZES,
          minTargetSize: 48,
          loadingSelector: 'role=progressbar[name="Loading"]',
          hasOfflineCache: true,
          buildLocalStorage: account => buildLocalStorage(apiUrl, account),
        }),
      ),
    WORKER_SCOPE,
  ],

  desktop: [
    async ({ browser, backOfficeUrl }, provide) =>
      provide(
        await Device.create(browser, {
          baseURL: backOfficeUrl,
          sizes: ['1280x800'],
          // WCAG 2.2's minimum. The back office is used with a mouse.
          minTargetSize: 24,
          loadingSelector: 'text=Loading…',
          hasOfflineCache: false,
          buildLocalStorage: admin =>
            admin ? [{ name: 'ulofix.adminToken', value: admin.token }] : [],
        }),
      ),
    WORKER_SCOPE,
  ],
});

test.use({ isSeeded: true });

for (const entry of APP_SCREENS) {
  test(entry.name, ({ phone, records }) => captureScreen(phone, records, entry));
}

for (const entry of BACK_OFFICE_SCREENS) {
  test(entry.name, ({ desktop, records }) => captureScreen(desktop, records, entry));
}
