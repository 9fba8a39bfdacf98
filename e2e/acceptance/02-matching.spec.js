import { expect, getButton, getText, test, YABA } from '../support';
import { fillReportForm } from '../support/reportForm';

const TITLE = 'Bathroom tap will not close';
const THREE_KM_NORTH = { lat: YABA.lat + 0.027 };

test('only the verified plumber sees a plumbing job', async ({ api, openApp }) => {
  const verified = await api.createArtisan(THREE_KM_NORTH);
  const unverified = await api.createArtisan({ ...THREE_KM_NORTH, isVerified: false });
  const clientPage = await openApp(await api.createUser(), '/report-issue');

  await fillReportForm(clientPage, { title: TITLE });
  await getButton(clientPage, 'Send report').click();
  await expect(getText(clientPage, 'Waiting for quotes')).toBeVisible();

  await expect(getText(await openApp(verified), TITLE)).toBeVisible();
  const unverifiedPage = await openApp(unverified);
  await expect(getText(unverifiedPage, 'We are checking your ID')).toBeVisible();
  await expect(getText(unverifiedPage, TITLE)).toHaveCount(0);
  expect((await unverified.get('/jobs/nearby')).items).toEqual([]);
});
