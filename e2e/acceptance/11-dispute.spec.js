import { choosePhotos, expect, getButton, getField, getText } from '../support';
import { resolveDispute, test } from '../support/backOffice';

test('a dispute freezes the escrow and disables confirmation until an admin decides', async ({
  api,
  openApp,
  openBackOffice,
}) => {
  const { client, artisan, job } = await api.createFundedJob({ job: { title: 'Dripping shower' } });
  await api.markJobDone(artisan, job);
  const page = await openApp(client, `/jobs/${job.id}`);
  await expect(getButton(page, 'Confirm completion')).toBeEnabled();

  await getButton(page, 'Raise dispute').click();
  await Promise.all([page.waitForResponse('**/media'), choosePhotos(page)]);
  await getField(page, 'What went wrong?').fill('The shower still drips.');
  await getButton(page, 'Send dispute').click();
  await getButton(page, 'Freeze payment').click();
  await expect(getText(page, 'Ulofix is reviewing this')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getText(page, '₦13,000.00 is frozen')).toBeVisible();
  await expect(getButton(page, 'Confirm completion')).toBeDisabled();
  expect((await client.get(`/jobs/${job.id}`)).escrow.status).toBe('disputed');

  const decision = { refund: '4,000', note: 'One joint was not sealed.' };
  await resolveDispute(await openBackOffice(), job.title, decision);
  await getButton(page, 'View dispute').click();
  await expect(getText(page, decision.note)).toBeVisible();
  await getButton(page, 'Open wallet').click();
  await expect(page.getByRole('button', { name: 'Refund +₦4,000.00' })).toBeVisible();
});
