import { expect, getButton, getText, test } from '../support';

test('a failed payment is retried and funds the job once', async ({ api, openApp }) => {
  const { client, job } = await api.createQuotedJob();
  await api.put('/dev/gateway', { mode: 'fail' });
  const page = await openApp(client, `/jobs/${job.id}`);
  await getButton(page, 'Accept and pay').click();
  await getButton(page, 'Pay into escrow').click();
  await expect(getText(page, 'Payment failed')).toBeVisible();
  expect((await client.get(`/jobs/${job.id}`)).escrow.status).toBe('pending_payment');

  await api.put('/dev/gateway', { mode: 'succeed' });
  await getButton(page, 'Try again').click();
  await getButton(page, 'Pay into escrow').click();
  await getButton(page, 'View job').click();

  await expect(getButton(page, 'Receipt')).toBeVisible();
  await expect(getText(page, '₦13,000.00 is held until you confirm')).toBeVisible();
  expect(await client.get('/wallet')).toMatchObject({
    balance_kobo: 0,
    outgoing_escrow_kobo: 1_300_000,
  });
});
