import { getButton, getField } from './locators';

export async function fillLine(page, lineNumber, { description, quantity = '1', unitPrice }) {
  await getField(page, `Description, line ${lineNumber}`).fill(description);
  await getField(page, `Quantity, line ${lineNumber}`).fill(quantity);
  await getField(page, `Unit price, line ${lineNumber}`).fill(unitPrice);
}

/** Enters 2 × ₦5,000 of labour and 1 × ₦3,000 of materials in the quote editor. */
export async function fillQuoteForm(page) {
  await fillLine(page, 1, { description: 'Replace the trap', quantity: '2', unitPrice: '5,000' });
  await getButton(page, 'Add material').click();
  await fillLine(page, 2, { description: 'PVC trap and seals', unitPrice: '3,000' });
  await getField(page, 'Days to finish').fill('2');
}
