import { expect, getButton, getField, getText } from '../support';
import { resolveDispute, test } from '../support/backOffice';
import { createPaidOrder, deliverOrder } from '../support/materialBuilders';

test('a disputed order is settled by a split in the back office', async ({
  api,
  openApp,
  openBackOffice,
}) => {
  const { buyer, supplier, escrow, orderId } = await createPaidOrder(api);
  await deliverOrder(supplier, orderId);
  const page = await openApp(buyer, `/orders/${orderId}`);

  await getButton(page, 'Raise dispute').click();
  await getField(page, 'What went wrong?').fill('Two bags were wet and had set.');
  await getButton(page, 'Send dispute').click();
  await getButton(page, 'Freeze payment').click();
  await expect.poll(async () => (await buyer.get(`/orders/${orderId}`)).status).toBe('disputed');
  await resolveDispute(await openBackOffice(), escrow.title, {
    refund: '19,000',
    note: 'Two of the five bags are refunded.',
  });

  await page.goto(`/orders/${orderId}`);
  await expect(getText(page, 'Completed')).toBeVisible();
  await expect(getText(page, '₦19,000.00')).toBeVisible();
  expect((await buyer.get('/wallet')).balance_kobo).toBe(1_900_000);
  expect((await supplier.get('/wallet')).balance_kobo).toBe(3_100_000);
});
