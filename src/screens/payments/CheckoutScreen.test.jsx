import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, renderScreen } from '../../testing';
import { buildCheckout, buildEscrow, buildUnpaidEscrow } from '../../testing/buildEscrow';
import { CheckoutScreen } from './CheckoutScreen';

const ESCROW_ROUTE = 'GET /escrows/escrow-1';
const PAID_ESCROW = buildEscrow({
  checkout: buildCheckout({ status: 'paid', charge_status: 'succeeded' }),
});
const BANK_TRANSFER = {
  bank_name: 'Wema Bank',
  account_name: 'Ulofix Escrow',
  account_number: '0011223344',
  reference: 'UFX7K3M9QPA2D',
};

function renderCheckout(escrow, responses) {
  return renderScreen(CheckoutScreen, {
    params: { escrowId: 'escrow-1' },
    responses: { [ESCROW_ROUTE]: escrow, ...responses },
  });
}

test.each([
  ['Payment failed', { charge_status: 'failed' }],
  ['Payment has not started', { charge_status: undefined }],
  ['We got a different amount', { charge_status: 'succeeded' }],
  ['Finish on the payment page', { checkout_url: 'https://pay.example.com/1' }],
  ['This payment has closed', { status: 'closed' }],
])('shows "%s"', async (expectedHeading, checkoutOverrides) => {
  await renderCheckout(buildUnpaidEscrow(checkoutOverrides));

  expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test('accounts for the share of a supplier who is paid from escrow', async () => {
  await renderCheckout(
    buildEscrow({ checkout: { ...PAID_ESCROW.checkout, amount_kobo: 2_000_000 } }),
  );

  expect(await screen.findByText('₦7,000.00')).toBeOnTheScreen();
  expect(screen.getByText(/has its own escrow/)).toBeOnTheScreen();
});

test('polls until the payment is received', async () => {
  const { server } = await renderCheckout(buildUnpaidEscrow());
  await screen.findByText('Confirming your payment');

  server.setResponse(ESCROW_ROUTE, PAID_ESCROW);

  expect(await screen.findByText('Payment received', {}, { timeout: 10_000 })).toBeOnTheScreen();
});

test('leads to the job once paid', async () => {
  const { getCurrentRoute } = await renderCheckout(PAID_ESCROW);

  await pressButton('View job');

  expect(getCurrentRoute()).toEqual({ name: 'JobDetail', params: { jobId: 'job-1' } });
});

test('retries a failed payment by accepting its change order again', async () => {
  const source = { purpose: 'change_order', source_id: 'change-1' };
  const acceptRoute = 'POST /change-orders/change-1/accept';
  const { server } = await renderCheckout(
    buildUnpaidEscrow({ ...source, charge_status: 'failed' }),
    {
      [acceptRoute]: buildUnpaidEscrow(source),
    },
  );

  await pressButton('Try again');
  await pressButton('Pay into escrow');

  expect(await screen.findByText('Confirming your payment')).toBeOnTheScreen();
  expect(server.getRequests(acceptRoute)).toHaveLength(1);
});

test.each([
  ['account number', '0011223344'],
  ['amount', '13000'],
  ['reference', 'UFX7K3M9QPA2D'],
])('copies the %s as a bank app takes it', async (label, expectedText) => {
  const { platform } = await renderCheckout(buildUnpaidEscrow({ bank_transfer: BANK_TRANSFER }));

  await pressButton(`Copy ${label}`);

  expect(platform.system.copyText).toHaveBeenCalledWith(expectedText);
});

test('shares the bank transfer instructions', async () => {
  const { platform } = await renderCheckout(buildUnpaidEscrow({ bank_transfer: BANK_TRANSFER }));

  await pressButton('Share these details');

  await waitFor(() =>
    expect(platform.system.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/Wema Bank.*0011223344.*₦13,000\.00.*UFX7K3M9QPA2D/s),
    ),
  );
});

test('withholds the bank details of a closed checkout', async () => {
  await renderCheckout(buildUnpaidEscrow({ status: 'closed', bank_transfer: BANK_TRANSFER }));

  await screen.findByText('This payment has closed');

  expect(screen.queryByText('0011223344')).not.toBeOnTheScreen();
});
