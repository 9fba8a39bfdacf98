import { expect, getButton, getText } from '../support';
import { approveAdvance, test } from '../support/backOffice';

test('confirming credits the total less the advance and opens the rating screen', async ({
  api,
  openApp,
  openBackOffice,
}) => {
  const { client, artisan, job } = await api.createFundedJob({ job: { title: 'Burst tank pipe' } });
  await artisan.post(`/jobs/${job.id}/advances`, { amount_kobo: 300_000 });
  await approveAdvance(await openBackOffice(), job.title);
  await api.markJobDone(artisan, job);
  const page = await openApp(client, `/jobs/${job.id}`);

  await getButton(page, 'Confirm completion').click();
  await expect(page.getByRole('dialog')).toContainText('₦10,000.00');
  await getButton(page, 'Release payment').click();

  await expect(getText(page, `How did it go with ${artisan.name}?`)).toBeVisible();
  const artisanPage = await openApp(artisan, '/tabs/wallet');
  await expect(artisanPage.getByRole('button', { name: 'Payment +₦10,000.00' })).toBeVisible();
  await expect(getText(artisanPage, 'Available balance₦13,000.00')).toBeVisible();
});
