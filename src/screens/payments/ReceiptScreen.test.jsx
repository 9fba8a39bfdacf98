import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, renderScreen } from '../../testing';
import { buildEscrow } from '../../testing/buildEscrow';
import { ReceiptScreen } from './ReceiptScreen';

function renderReceipt(overrides) {
  return renderScreen(ReceiptScreen, {
    params: { escrowId: 'escrow-1' },
    responses: { 'GET /escrows/escrow-1': buildEscrow(overrides) },
  });
}

test('separates an advance from what is still in escrow', async () => {
  await renderReceipt({
    status: 'partially_released',
    released_kobo: 300_000,
    balance_kobo: 1_000_000,
  });

  expect(await screen.findByText('Advance paid out')).toBeOnTheScreen();
  expect(screen.getByText('₦3,000.00')).toBeOnTheScreen();
  expect(screen.getByText('₦10,000.00')).toBeOnTheScreen();
});

test.each([
  ['Open PDF', 'openFile'],
  ['Share', 'shareFile'],
])('%s downloads the numbered receipt and calls %s', async (label, methodName) => {
  const { fileTransfer } = (await renderReceipt()).platform;

  await pressButton(label);

  await waitFor(() => expect(fileTransfer[methodName]).toHaveBeenCalledTimes(1));
  expect(fileTransfer.downloadFile).toHaveBeenCalledWith(
    expect.objectContaining({
      url: expect.stringMatching(/\/receipts\/escrow-1\.pdf$/),
      fileName: 'Ulofix-receipt-UF-000042.pdf',
    }),
  );
});
