import { screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse, buildUser, fillField, pressButton, renderScreen } from '../../testing';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';

test("a refused sign-in shows the server's message and keeps the email", async () => {
  const message = 'That email or password is not right.';
  await renderScreen(SignInScreen, {
    user: null,
    responses: { 'POST /auth/login': buildErrorResponse(401, { message }) },
  });

  await fillField('Email', 'ada@example.com');
  await fillField('Password', 'wrong');
  await pressButton('Sign in');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('ada@example.com');
});

test('a completed password reset signs the user in', async () => {
  const { platform } = await renderScreen(ResetPasswordScreen, {
    user: null,
    params: { email: 'ada@example.com' },
    responses: { 'POST /auth/password-reset/complete': { token: 'new-token', user: buildUser() } },
  });

  await fillField('6-digit code', '123456');
  await fillField('New password', 'long enough');
  await pressButton('Save and sign in');

  await waitFor(() => expect(platform.secureStore.setToken).toHaveBeenCalledWith('new-token'));
});
