import { randomUUID } from 'node:crypto';

import { expect, getButton, getField, PASSWORD } from '../support';
import { ADMIN_LOGIN, getRow, getToast, test } from '../support/backOffice';
import { expectNoViolations } from './accessibility';
import { createUniqueName, getBalanceKobo } from './builders';

const SECOND_ADMIN_LOGIN = { ...ADMIN_LOGIN, email: `second-${ADMIN_LOGIN.email}` };

test.use({ usesBankTransfer: true });

async function createCheckout(api) {
  const fixture = await api.createQuotedJob();
  const escrow = await fixture.client.post(`/quotes/${fixture.quote.id}/accept`);
  return { ...fixture, escrow, reference: escrow.checkout.bank_transfer.reference };
}

async function recordCredit(api, reference) {
  const admin = await api.signInAdmin();
  return admin.post('/admin/bank-credits', {
    bank_transaction_id: randomUUID(),
    reference,
    amount_kobo: 1_300_000,
  });
}

/** Returns an artisan who is withdrawing the whole of a ₦3,000 advance. */
async function createPendingPayout(api) {
  const { artisan, job, reference } = await createCheckout(api);
  await recordCredit(api, reference);
  const advance = await artisan.post(`/jobs/${job.id}/advances`, { amount_kobo: 300_000 });
  await (await api.signInAdmin()).post(`/admin/advances/${advance.id}/approve`);
  await artisan.put('/me/bank-account', {
    bank_code: '058',
    account_number: '0123456789',
    account_name: artisan.name,
    password: PASSWORD,
  });
  const withdrawal = await artisan.post('/wallet/withdrawals', {
    id: randomUUID(),
    amount_kobo: 300_000,
  });
  return { artisan, withdrawal };
}

test('recording a transfer with its reference funds the escrow', async ({
  api,
  openBackOffice,
}) => {
  const { client, escrow, reference } = await createCheckout(api);
  const page = await openBackOffice('/bank-credits');

  await getButton(page, 'Record a credit').click();
  await getField(page, 'Bank transaction ID').fill(randomUUID());
  await getField(page, 'Narration').fill(`TRF FROM ADA OBI/${reference.toLowerCase()}`);
  await getField(page, 'Amount received (₦)').fill('13,000');
  await getButton(page, 'Record credit').click();

  await expect(getToast(page)).toHaveText(`₦13,000.00 matched to ${reference}.`);
  expect(await client.get(`/escrows/${escrow.id}`)).toMatchObject({ status: 'held' });
});

test('a second admin matches a transfer with no reference', async ({ api, openBackOffice }) => {
  const { client, escrow, reference } = await createCheckout(api);
  const credit = await recordCredit(api, 'TRF FROM ADA OBI');
  const page = await openBackOffice(`/bank-credits?search=${credit.id}`, SECOND_ADMIN_LOGIN);
  await expectNoViolations(page);

  await getButton(page, 'Match').click();
  await getField(page, 'Payment reference').fill(reference);
  await getButton(page, 'Match ₦13,000.00').click();

  await expect(getToast(page)).toHaveText('₦13,000.00 matched.');
  expect(await client.get(`/escrows/${escrow.id}`)).toMatchObject({ status: 'held' });
});

test('the admin who recorded a credit can only void it', async ({ api, openBackOffice }) => {
  const credit = await recordCredit(api, 'TRF FROM ADA OBI');
  const page = await openBackOffice(`/bank-credits?search=${credit.id}`);
  await expect(page.getByText('Needs another admin')).toBeVisible();

  await getButton(page, 'Void').click();
  await getButton(page, 'Void credit').click();

  await expect(getToast(page)).toHaveText('Credit voided.');
});

test('a long queue loads its next page', async ({ api, openBackOffice }) => {
  const narration = createUniqueName('Rent');
  await Promise.all(Array.from({ length: 21 }, () => recordCredit(api, narration)));
  const page = await openBackOffice(`/bank-credits?search=${narration}`);

  await getButton(page, 'Show more').click();

  await expect(getRow(page, narration)).toHaveCount(21);
});

async function claimPayout(page) {
  await getButton(page, 'Claim').click();
  await getButton(page, 'Claim payout').click();
}

test('a payout marked paid completes the withdrawal', async ({ api, openBackOffice }) => {
  const { artisan, withdrawal } = await createPendingPayout(api);
  const page = await openBackOffice(`/payouts?search=${withdrawal.id}`);
  await expectNoViolations(page);

  await claimPayout(page);
  await getButton(page, 'Mark paid').click();
  await getField(page, 'Bank transaction ID').fill('NIP0002');
  await getButton(page, 'Confirm payout').click();

  await expect(getToast(page)).toHaveText('₦3,000.00 marked as paid.');
  expect(await artisan.get('/wallet')).toMatchObject({
    balance_kobo: 0,
    pending_withdrawal_kobo: 0,
  });
});

test('a payout marked failed restores the balance', async ({ api, openBackOffice }) => {
  const { artisan, withdrawal } = await createPendingPayout(api);
  const page = await openBackOffice(`/payouts?search=${withdrawal.id}`);

  await claimPayout(page);
  await getButton(page, 'Mark failed').click();
  await getField(page, 'Reason').fill('The account name does not match.');
  await getButton(page, 'Return ₦3,000.00').click();

  await expect(getToast(page)).toContainText('returned to the wallet');
  expect(await getBalanceKobo(artisan)).toBe(300_000);
});
