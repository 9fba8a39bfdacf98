import { expect, getButton, getText, test } from '../support';
import { fillReportForm } from '../support/reportForm';

/** Lets the server handle each POST to `url`, then drops its response. */
async function dropResponses(page, url) {
  await page.route(url, async route => {
    if (route.request().method() !== 'POST') {
      return route.continue();
    }
    await route.fetch();
    return route.abort('connectionreset');
  });
}

/** A phone has the app's code on disk, so the preview's own files still load. */
async function restartOffline(page, previewUrl) {
  await page.route(`${previewUrl}/**`, async route =>
    route.fulfill({ response: await route.fetch() }),
  );
  await page.context().setOffline(true);
  await page.reload();
}

test('a report whose response was lost is posted once, across a restart', async ({
  api,
  apiUrl,
  openApp,
}) => {
  const client = await api.createUser({ roles: ['client'] });
  const page = await openApp(client, '/report-issue');
  await fillReportForm(page);
  await dropResponses(page, `${apiUrl}/jobs`);

  await getButton(page, 'Send report').click();
  await expect(getText(page, /We will keep trying/)).toBeVisible();
  expect((await client.get('/jobs')).items).toHaveLength(1);
  await page.goto('about:blank');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.goto('/drafts');

  await expect(getText(page, 'Your report was sent.')).toBeVisible();
  expect((await client.get('/jobs')).items).toHaveLength(1);
});

test('a cold start offline shows an opened job under the offline banner', async ({
  api,
  openApp,
  previewUrl,
}) => {
  const { client, job } = await api.createQuotedJob();
  const page = await openApp(client, `/jobs/${job.id}`);
  await expect
    .poll(async () => JSON.stringify(await page.context().storageState()))
    .toContain(job.description);

  await restartOffline(page, previewUrl);

  await expect(getText(page, 'No internet connection')).toBeVisible();
  await expect(getText(page, job.description)).toBeVisible();
});
