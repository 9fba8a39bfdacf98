import { expect, getButton } from '../support';
import { searchPage, test } from '../support/backOffice';
import { expectNoViolations } from './accessibility';

test('a payment reference leads to its ledger transfers', async ({ api, openBackOffice }) => {
  const { escrow } = await api.createCompletedJob();
  const page = await openBackOffice();
  await searchPage(page, 'Look up', escrow.gateway_ref);
  await expectNoViolations(page);

  await getButton(page, 'Transfers').click();

  await expect(page.getByRole('dialog').locator('tbody tr')).toHaveText([
    /To the wallet of Tunde Bakare−₦13,000\.00/,
    /From the payment gateway\+₦13,000\.00/,
  ]);
});

test('a list that fails to load offers a retry', async ({ openBackOffice }) => {
  const page = await openBackOffice();
  await page.route('**/admin/disputes?*', route => route.fulfill({ status: 502 }));
  await page.goto('/disputes?search=absent');
  await expect(page.getByRole('alert')).toContainText('We could not load this');
  await page.unrouteAll();

  await getButton(page, 'Try again').click();

  await expect(page.getByText('No matches')).toBeVisible();
});
