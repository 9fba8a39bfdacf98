import { expect, getButton, getField, getText } from '../support';
import { approveAdvance, test } from '../support/backOffice';

test('an advance is limited to 30% of the labour', async ({ api, openApp, openBackOffice }) => {
  const { artisan, job } = await api.createFundedJob({ job: { title: 'Blocked bathroom drain' } });
  const page = await openApp(artisan, `/jobs/${job.id}`);
  await getButton(page, 'Request advance').click();

  await getField(page, 'Amount').fill('4,000');
  await getButton(page, 'Send request').click();
  await expect(page.getByRole('alert')).toContainText('limited to 30% of the labour');
  expect((await artisan.get(`/jobs/${job.id}`)).advances).toEqual([]);

  await getField(page, 'Amount').fill('3,000');
  await getButton(page, 'Send request').click();
  await expect(getText(page, 'Under review')).toBeVisible();

  await approveAdvance(await openBackOffice(), job.title);
  await page.goto('/tabs/wallet');
  await expect(page.getByRole('button', { name: 'Advance +₦3,000.00' })).toBeVisible();
});
