import { expect, getButton, getField, getText, test } from '../support';
import { createCatalogItem, createMaterialRequest } from '../support/materialBuilders';

test('a quoted quantity of 5 against a stock of 2 is marked out of stock', async ({
  api,
  openApp,
}) => {
  const [buyer, supplier] = await Promise.all([api.createUser(), api.createSupplier()]);
  await createCatalogItem(supplier, { stock: 2 });
  const request = await createMaterialRequest(buyer);
  const supplierPage = await openApp(supplier, `/material-requests/${request.id}`);

  await getButton(supplierPage, 'Write a quote').click();
  await getField(supplierPage, 'Quantity of Cement').fill('5');
  await expect(getText(supplierPage, 'Out of stock')).toBeVisible();
  await getButton(supplierPage, 'Send quote').click();
  await expect(getText(supplierPage, 'Quote sent')).toBeVisible();

  const buyerPage = await openApp(buyer, `/material-requests/${request.id}`);
  await expect(getText(buyerPage, 'Out of stock')).toBeVisible();
  await expect(buyerPage.getByRole('button', { name: /Accept/ })).toHaveCount(0);
});
