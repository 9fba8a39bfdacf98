import { act, screen, waitFor } from '@testing-library/react-native';

import { Button } from '../../components';
import { pressButton, renderScreen } from '../../testing';
import { buildEscrow, buildUnpaidEscrow } from '../../testing/buildEscrow';
import { usePaymentConfirmation } from './usePaymentConfirmation';
import { useReleaseConfirmation } from './useReleaseConfirmation';

const ACCEPT_ROUTE = 'POST /quotes/quote-1/accept';
const QUOTE = {
  purpose: 'quote',
  sourceId: 'quote-1',
  amountKobo: 1_300_000,
  recipientName: 'Chinedu Okafor',
};

/** Renders a button that calls the function of `useHook` with `request`, and presses it. */
async function openConfirmation(useHook, request, responses) {
  function Trigger() {
    const confirm = useHook();
    return <Button label="Open" onPress={() => confirm(request)} />;
  }
  const device = await renderScreen(Trigger, { responses });
  await pressButton('Open');
  return device;
}

function openPaymentConfirmation(checkoutOverrides) {
  return openConfirmation(usePaymentConfirmation, QUOTE, {
    [ACCEPT_ROUTE]: buildUnpaidEscrow(checkoutOverrides),
  });
}

test('names the amount and the recipient before accepting anything', async () => {
  const { server } = await openPaymentConfirmation();

  expect(screen.getByText('₦13,000.00')).toBeOnTheScreen();
  expect(screen.getByText('held in escrow for Chinedu Okafor')).toBeOnTheScreen();
  expect(server.getRequests(ACCEPT_ROUTE)).toEqual([]);
});

test('opens the checkout of the accepted quote', async () => {
  const { getCurrentRoute } = await openPaymentConfirmation();

  await pressButton('Pay into escrow');

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({ name: 'Checkout', params: { escrowId: 'escrow-1' } }),
  );
});

test('opens the payment page that the gateway returned', async () => {
  const url = 'https://pay.example.com/UFX7K3M9QPA2D';
  const { platform } = await openPaymentConfirmation({ checkout_url: url });

  await pressButton('Pay into escrow');

  await waitFor(() => expect(platform.system.openUrl).toHaveBeenCalledWith(url));
});

test('refuses a payment offline and does not send it on reconnecting', async () => {
  const { platform, server } = await openPaymentConfirmation();
  act(() => platform.network.setOnline(false));

  await pressButton('Pay into escrow');
  await screen.findByText('You are offline. Connect to the internet and try again.');
  await act(async () => platform.network.setOnline(true));

  expect(server.getRequests(ACCEPT_ROUTE)).toEqual([]);
});

test('a release names only the balance that is left after an advance', async () => {
  const escrow = buildEscrow({ released_kobo: 300_000, balance_kobo: 1_000_000 });

  await openConfirmation(useReleaseConfirmation, { escrow, onConfirm: jest.fn() });

  expect(screen.getByText('₦10,000.00')).toBeOnTheScreen();
  expect(screen.getByText('to Chinedu Okafor')).toBeOnTheScreen();
});

test('a release opens the rating screen', async () => {
  const onConfirm = jest.fn();
  const { getCurrentRoute } = await openConfirmation(useReleaseConfirmation, {
    escrow: buildEscrow(),
    onConfirm,
  });

  await pressButton('Release payment');

  expect(onConfirm).toHaveBeenCalledTimes(1);
  expect(getCurrentRoute()).toEqual({
    name: 'Rate',
    params: { refType: 'job', refId: 'job-1', subjectName: 'Chinedu Okafor' },
  });
});
