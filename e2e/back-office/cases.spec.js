import { expect, getButton, getField } from '../support';
import { getToast, openCase, resolveDispute, test } from '../support/backOffice';
import { expectNoViolations } from './accessibility';
import { createDisputedJob, createUnconfirmedJob, getBalanceKobo } from './builders';

function getCard(page, name) {
  return page.getByRole('region', { name });
}

test('a dispute shows its evidence, quote, timeline and chat on one page', async ({
  api,
  openBackOffice,
}) => {
  const { escrow } = await createDisputedJob(api);

  const page = await openBackOffice(`/cases/${escrow.id}`);

  await expect(getCard(page, 'Statements and evidence').getByRole('img')).toBeVisible();
  await expect(getCard(page, 'What was paid for')).toContainText('Replace the sink trap');
  await expect(getCard(page, 'Timeline')).toContainText('Paid into escrow: ₦13,000.00');
  await expect(getCard(page, 'Chat')).toContainText('Please come back and look at it.');
  await expectNoViolations(page);
});

test.describe('the decision form', () => {
  let page;

  test.beforeEach(async ({ api, openBackOffice }) => {
    const { escrow } = await createDisputedJob(api);
    page = await openBackOffice(`/cases/${escrow.id}`);
  });

  function getSplitPreview() {
    return page.getByRole('status', { name: 'Split preview' });
  }

  test('previews the split', async () => {
    await getField(page, 'Refund (₦)').fill('N4,000.50');

    await expect(getSplitPreview()).toHaveText(/Ada Obi₦4,000\.50.*Tunde Bakare₦8,999\.50/);
  });

  test('previews nothing for a refund above the balance', async () => {
    await getField(page, 'Refund (₦)').fill('13,000.01');

    await expect(getSplitPreview()).toBeEmpty();
  });

  test('keeps the note while the admin looks someone up', async () => {
    await getField(page, 'Note').fill('The trap is sound.');
    await getCard(page, 'Client').getByRole('link').click();
    await expect(page.getByRole('heading', { level: 1 })).toHaveText('Look up');

    await page.goBack();

    await expect(getField(page, 'Note')).toHaveValue('The trap is sound.');
  });
});

test('resolving a dispute pays both sides', async ({ api, openBackOffice }) => {
  const { client, artisan, job } = await createDisputedJob(api);
  const page = await openBackOffice();

  await resolveDispute(page, job.title, { refund: '4,000', note: 'The trap is sound.' });

  await expect(getCard(page, 'Outcome')).toContainText('The trap is sound.');
  expect([await getBalanceKobo(client), await getBalanceKobo(artisan)]).toEqual([400_000, 900_000]);
});

test('an admin releases a job that is unconfirmed after 7 days', async ({
  api,
  openBackOffice,
}) => {
  const { artisan, job } = await createUnconfirmedJob(api);
  const page = await openBackOffice();
  await openCase(page, 'Unconfirmed', job.title);

  await getButton(page, 'Release').click();
  await getButton(page, 'Release ₦13,000.00').click();

  await expect(getToast(page)).toContainText('released');
  expect(await getBalanceKobo(artisan)).toBe(1_300_000);
});

test('an admin opens a dispute on an unconfirmed job', async ({ api, openBackOffice }) => {
  const { escrow } = await createUnconfirmedJob(api);
  const page = await openBackOffice(`/cases/${escrow.id}`);

  await getButton(page, 'Open a dispute').click();
  await getField(page, 'Reason').fill('The photos do not show the repair.');
  await getButton(page, 'Open dispute').click();

  await expect(getCard(page, 'Statements and evidence')).toContainText('Raised by an admin');
});
