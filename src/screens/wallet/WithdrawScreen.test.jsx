import { act, screen } from '@testing-library/react-native';

import { fillField, pressButton, renderScreen } from '../../testing';
import { buildWallet, buildWithdrawal } from '../../testing/buildWallet';
import { WithdrawScreen } from './WithdrawScreen';

const WITHDRAWAL_ROUTE = 'POST /wallet/withdrawals';

function renderWithdraw({ wallet, withdrawal } = {}) {
  return renderScreen(WithdrawScreen, {
    responses: {
      'GET /wallet': buildWallet(wallet),
      [WITHDRAWAL_ROUTE]: buildWithdrawal(withdrawal),
    },
  });
}

async function withdrawAll() {
  await pressButton('Use all');
  await pressButton('Withdraw');
  await pressButton('Send money');
}

test.each([
  ['800', 80_000, 'The minimum withdrawal is ₦1,000.00.'],
  ['13,000.01', 1_300_000, 'You have only ₦13,000.00 to withdraw.'],
])('refuses ₦%s from a balance of %d kobo', async (amountText, balanceKobo, expectedMessage) => {
  await renderWithdraw({ wallet: { balance_kobo: balanceKobo } });

  await fillField('Amount', amountText);
  await pressButton('Withdraw');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('allows a closing balance when the server lowers the minimum', async () => {
  const { server } = await renderWithdraw({
    wallet: { balance_kobo: 80_050, minimum_withdrawal_kobo: 80_050 },
  });

  await withdrawAll();

  await screen.findByText('Money sent');
  expect(server.getRequests(WITHDRAWAL_ROUTE)[0].body.amount_kobo).toBe(80_050);
});

test.each([
  ['without a bank account', { bank_account: undefined }],
  ['while withdrawals are paused', { withdrawals_blocked_until: '2027-01-07T10:00:00Z' }],
])('disables Withdraw %s', async (_, wallet) => {
  await renderWithdraw({ wallet });

  expect(await screen.findByRole('button', { name: 'Withdraw' })).toBeDisabled();
});

test.each([
  ['pending', 'Withdrawal pending'],
  ['failed', 'Withdrawal failed'],
])('shows the result of a %s withdrawal', async (status, expectedHeading) => {
  await renderWithdraw({ withdrawal: { status } });

  await withdrawAll();

  expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test('repeats the same request after a lost response has emptied the wallet', async () => {
  const { server } = await renderWithdraw();
  server.setResponse(WITHDRAWAL_ROUTE, () => {
    server.setResponse('GET /wallet', buildWallet({ balance_kobo: 0 }));
    server.setResponse(WITHDRAWAL_ROUTE, buildWithdrawal());
    throw new TypeError('Network request failed');
  });
  await withdrawAll();
  await screen.findByText('₦0.00');

  await pressButton('Try again');
  await pressButton('Send money');

  await screen.findByText('Money sent');
  const [firstRequest, secondRequest] = server.getRequests(WITHDRAWAL_ROUTE);
  expect(secondRequest.body).toEqual(firstRequest.body);
});

test('refuses a withdrawal offline and does not send it on reconnecting', async () => {
  const { platform, server } = await renderWithdraw();
  await screen.findByText('Available balance');
  act(() => platform.network.setOnline(false));

  await withdrawAll();
  await screen.findByText('You are offline. Connect to the internet and try again.');
  await act(async () => platform.network.setOnline(true));

  expect(server.getRequests(WITHDRAWAL_ROUTE)).toEqual([]);
});
