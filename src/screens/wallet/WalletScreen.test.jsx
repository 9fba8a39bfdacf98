import { screen } from '@testing-library/react-native';

import { buildErrorResponse, buildPage, pressButton, renderScreen } from '../../testing';
import { buildWallet, buildWithdrawal } from '../../testing/buildWallet';
import { WalletScreen } from './WalletScreen';

function renderWallet({ wallet, transactions = [] } = {}) {
  return renderScreen(WalletScreen, {
    responses: {
      'GET /wallet': buildWallet(wallet),
      'GET /wallet/transactions': buildPage(transactions),
    },
  });
}

test('shows money in escrow apart from the balance', async () => {
  await renderWallet({ wallet: { balance_kobo: 300_000, incoming_escrow_kobo: 1_000_000 } });

  expect(await screen.findByText('₦3,000.00')).toBeOnTheScreen();
  expect(screen.getByText('In escrow for you')).toBeOnTheScreen();
  expect(screen.getByText('₦10,000.00')).toBeOnTheScreen();
});

test('tells a client what arrives in an empty wallet', async () => {
  await renderWallet();

  expect(await screen.findByText(/Refunds arrive here/)).toBeOnTheScreen();
});

test.each([
  ['pending', 'Pending'],
  ['paid', 'Paid'],
  ['failed', 'Failed'],
])('labels a %s withdrawal', async (status, expectedLabel) => {
  await renderWallet({ transactions: [buildWithdrawal({ status })] });

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

test('says why a withdrawal failed and where the money is', async () => {
  const failed = buildWithdrawal({ status: 'failed', failure_reason: 'The account is closed.' });

  await renderWallet({ transactions: [failed] });

  expect(
    await screen.findByText('The account is closed. The money is back in your wallet.'),
  ).toBeOnTheScreen();
});

test('one retry recovers from a failure to load the balance', async () => {
  const { server } = await renderScreen(WalletScreen, {
    responses: {
      'GET /wallet': () => buildErrorResponse(503),
      'GET /wallet/transactions': buildPage([]),
    },
  });
  await screen.findByText('Could not load this');
  server.setResponse('GET /wallet', buildWallet());

  await pressButton('Try again');

  expect(await screen.findByText('₦13,000.00')).toBeOnTheScreen();
});
