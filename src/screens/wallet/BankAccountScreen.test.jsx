import { screen, waitFor } from '@testing-library/react-native';

import {
  buildErrorResponse,
  buildPage,
  fillField,
  pressButton,
  pressControl,
  renderScreen,
} from '../../testing';
import { buildWallet } from '../../testing/buildWallet';
import { BankAccountScreen } from './BankAccountScreen';

const SAVE_ROUTE = 'PUT /me/bank-account';

function renderBankAccount(wallet = buildWallet({ bank_account: undefined })) {
  return renderScreen(BankAccountScreen, {
    responses: {
      'GET /wallet': wallet,
      'GET /banks': buildPage([
        { code: '058', name: 'Guaranty Trust Bank (GTBank)' },
        { code: '999992', name: 'OPay' },
      ]),
      [SAVE_ROUTE]: buildWallet().bank_account,
    },
  });
}

async function submitAccount(accountNumber) {
  await pressButton('Bank');
  await pressControl('radio', 'OPay');
  await fillField('Account number', accountNumber);
  await fillField('Ulofix password', 'correct horse');
  await pressButton('Save account');
}

test('saves a pasted account number with its leading zeros', async () => {
  const { server, getCurrentRoute } = await renderBankAccount();

  await submitAccount('\u202a001 234-5678\u202c');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
  expect(server.getRequests(SAVE_ROUTE)[0].body).toEqual({
    bank_code: '999992',
    account_number: '0012345678',
    account_name: 'Ada Obi',
    password: 'correct horse',
  });
});

test('explains how to enter a phone number as an account number', async () => {
  await renderBankAccount();

  await submitAccount('0803 123 4567');

  expect(await screen.findByText(/drop the first 0/)).toBeOnTheScreen();
});

test('keeps the input after a wrong password', async () => {
  const { server } = await renderBankAccount();
  server.setResponse(SAVE_ROUTE, () =>
    buildErrorResponse(400, { fields: { password: 'That password is not right.' } }),
  );

  await submitAccount('8031234567');

  expect(await screen.findByText('That password is not right.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Account number')).toHaveDisplayValue('8031234567');
});

test('finds a bank by its short name, however it is spaced', async () => {
  await renderBankAccount();
  await pressButton('Bank');

  await fillField('Search banks', 'gt bank');

  await waitFor(() => expect(screen.getByRole('radio')).toHaveTextContent(/Guaranty Trust/));
});

test('warns that changing the account pauses withdrawals', async () => {
  await renderBankAccount(buildWallet());

  await pressButton('Change account');

  expect(await screen.findByText(/pauses withdrawals for 24 hours/)).toBeOnTheScreen();
});
