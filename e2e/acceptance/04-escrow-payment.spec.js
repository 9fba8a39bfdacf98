import { expect, getButton, getText, test } from '../support';

test('a confirmed payment holds ₦13,000 in escrow and accepts the job', async ({
  api,
  openApp,
}) => {
  const { client, job } = await api.createQuotedJob();
  const page = await openApp(client, `/jobs/${job.id}`);

  await getButton(page, 'Accept and pay').click();
  await getButton(page, 'Pay into escrow').click();
  await getButton(page, 'View job').click();

  await expect(getText(page, '₦13,000.00 is held until you confirm')).toBeVisible();
  await expect(getText(page, 'Ready to start')).toBeVisible();
  expect(await client.get(`/jobs/${job.id}`)).toMatchObject({
    status: 'accepted',
    escrow: { status: 'held', amount_kobo: 1_300_000 },
  });
});
