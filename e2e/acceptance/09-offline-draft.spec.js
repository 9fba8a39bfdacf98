import { expect, getButton, getField, getText, test } from '../support';
import { fillReportForm } from '../support/reportForm';

test('an issue with 2 photos is queued offline and posted on reconnect', async ({
  api,
  openApp,
}) => {
  const client = await api.createUser({ roles: ['client'] });
  const page = await openApp(client, '/report-issue');
  await getField(page, 'Title').waitFor();
  await page.context().setOffline(true);

  await fillReportForm(page, { photoCount: 2 });
  await getButton(page, 'Send report').click();

  await expect(getText(page, 'Queued')).toBeVisible();
  expect((await client.get('/jobs')).items).toEqual([]);

  await page.context().setOffline(false);

  await expect(getText(page, 'Sent. Tap to open the job.')).toBeVisible();
  const { items: jobs } = await client.get('/jobs');
  expect(jobs).toMatchObject([{ status: 'open', area_name: expect.stringContaining('Yaba') }]);
  expect((await client.get(`/jobs/${jobs[0].id}`)).photos).toHaveLength(2);
});
