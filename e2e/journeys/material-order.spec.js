import { choosePhotos, expect, getButton, getField, getText, test } from '../support';
import { createCatalogItem } from '../support/materialBuilders';

test("an order goes from a request to the supplier's wallet", async ({ api, openApp }) => {
  const [buyer, supplier] = await Promise.all([api.createUser(), api.createSupplier()]);
  await createCatalogItem(supplier, { name: 'White tile adhesive 20kg', price_kobo: 950_000 });
  const buyerPage = await openApp(buyer, '/tabs/materials');
  const supplierPage = await openApp(supplier);

  await test.step('the buyer asks for quotes', async () => {
    await getButton(buyerPage, 'Request materials').click();
    await getField(buyerPage, 'Item 1').fill('Tile adhesive');
    await getField(buyerPage, 'Quantity of item 1').fill('5');
    await buyerPage.getByRole('radio', { name: 'bag' }).click();
    await getField(buyerPage, 'Delivery address').fill('14 Herbert Macaulay Way, Yaba');
    await expect(getText(buyerPage, 'Yaba, Lagos')).toBeVisible();
    await getButton(buyerPage, 'Ask for quotes').click();
  });

  await test.step('the supplier quotes', async () => {
    await getText(supplierPage, 'Tile adhesive').click();
    await getButton(supplierPage, 'Write a quote').click();
    await getField(supplierPage, 'Delivery fee').fill('2,500');
    await getButton(supplierPage, 'Send quote').click();
  });

  await test.step('the buyer pays', async () => {
    await getButton(buyerPage, 'Accept quote from Eze Building Supplies').click();
    await getButton(buyerPage, 'Pay into escrow').click();
    await expect(getText(buyerPage, 'Payment received')).toBeVisible();
    await getButton(buyerPage, 'View order').click();
  });

  await test.step('the supplier delivers', async () => {
    await getButton(supplierPage, 'View order').click();
    await expect(getText(supplierPage, '14 Herbert Macaulay Way')).toBeVisible();
    await getButton(supplierPage, 'Mark as dispatched').click();
    await getButton(supplierPage, 'Yes, dispatched').click();
    await getButton(supplierPage, 'Mark as delivered').click();
    const upload = supplierPage.waitForResponse(response => response.url().endsWith('/media'));
    await choosePhotos(supplierPage);
    await upload;
    await expect(supplierPage.getByRole('progressbar')).toHaveCount(0);
    await getButton(supplierPage, 'Send to buyer').click();
  });

  await test.step('the buyer confirms receipt', async () => {
    await getButton(buyerPage, 'Confirm receipt').click();
    await getButton(buyerPage, 'Release payment').click();
    await expect(getText(buyerPage, 'How did it go with Eze Building Supplies?')).toBeVisible();
  });

  await supplierPage.goto('/wallet');
  await expect(supplierPage.getByRole('button', { name: /Tile adhesive/ })).toContainText(
    '₦50,000.00',
  );
  expect((await supplier.get('/wallet')).balance_kobo).toBe(5_000_000);
});
