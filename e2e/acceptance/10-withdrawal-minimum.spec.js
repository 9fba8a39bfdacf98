import { expect, getButton, getField, getText, PASSWORD, test } from '../support';

test('a wallet of ₦800 is below the minimum withdrawal', async ({ api, openApp }) => {
  const items = [{ desc: 'Tighten the tap', type: 'labour', qty: 1, unit_kobo: 80_000 }];
  const { artisan } = await api.createCompletedJob({ quote: { items } });
  await artisan.put('/me/bank-account', {
    bank_code: '058',
    account_number: '0123456789',
    account_name: artisan.name,
    password: PASSWORD,
  });
  const page = await openApp(artisan, '/tabs/wallet');
  await getButton(page, 'Withdraw').click();

  await getField(page, 'Amount').fill('800');
  await getButton(page, 'Withdraw').click();

  await expect(getText(page, 'The minimum withdrawal is ₦1,000.00.')).toBeVisible();
  expect((await artisan.get('/wallet')).balance_kobo).toBe(80_000);
});
