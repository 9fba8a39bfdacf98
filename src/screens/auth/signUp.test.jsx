import { screen, waitFor } from '@testing-library/react-native';

import {
  buildErrorResponse,
  buildUser,
  fillField,
  pressButton,
  pressControl,
  renderScreen,
} from '../../testing';
import { SignUpScreen } from './SignUpScreen';
import { VerifyEmailScreen } from './VerifyEmailScreen';

async function submitSignUp(response) {
  const view = await renderScreen(SignUpScreen, {
    user: null,
    responses: { 'POST /auth/signup': response },
  });
  await fillField('Email', ' Ada@Example.COM ');
  await fillField('Password', 'long enough');
  await pressControl('checkbox', 'Landlord');
  await pressControl('checkbox', 'Artisan');
  await pressButton('Continue');
  return view;
}

function renderVerifyEmail(responses) {
  return renderScreen(VerifyEmailScreen, {
    user: null,
    params: { signupId: 'signup-1', email: 'ada@example.com' },
    responses,
  });
}

async function submitCode(code, response) {
  const view = await renderVerifyEmail({ 'POST /auth/verify': response });
  await fillField('6-digit code', code);
  await pressButton('Verify email');
  return view;
}

test('signs up with the normalised email and every chosen role', async () => {
  const { server, getCurrentRoute } = await submitSignUp({ signup_id: 'signup-1' });

  await waitFor(() => expect(getCurrentRoute().name).toBe('VerifyEmail'));
  expect(server.getRequests('POST /auth/signup')[0].body).toEqual({
    email: 'ada@example.com',
    password: 'long enough',
    roles: ['landlord', 'artisan'],
  });
});

test('shows an error on each empty field', async () => {
  await renderScreen(SignUpScreen, { user: null });

  await pressButton('Continue');

  expect(await screen.findByText('Enter a valid email address.')).toBeOnTheScreen();
  expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
  expect(screen.getByText('Choose at least one.')).toBeOnTheScreen();
});

test('offers to resend when the email could not be sent', async () => {
  const { server, getCurrentRoute } = await submitSignUp(buildErrorResponse(503));
  await screen.findByRole('alert');
  server.setResponse('POST /auth/signup', { signup_id: 'signup-1' });

  await pressButton('Resend code');

  await waitFor(() => expect(getCurrentRoute().name).toBe('VerifyEmail'));
});

test('stores the token in the keychain after the right code', async () => {
  const { platform } = await submitCode('123456', { token: 'new-token', user: buildUser() });

  await waitFor(() => expect(platform.secureStore.setToken).toHaveBeenCalledWith('new-token'));
});

test('removes the spaces from a pasted code', async () => {
  const { server } = await submitCode(' 123 456 ', buildErrorResponse(400));

  await screen.findByRole('alert');
  expect(server.getRequests('POST /auth/verify')[0].body).toEqual({
    signup_id: 'signup-1',
    code: '123456',
  });
});

test('shows the lock message after too many wrong codes', async () => {
  const message = 'Too many tries. Wait 15 minutes.';
  await submitCode('123456', buildErrorResponse(429, { message }));

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('resends the code of the same sign-up', async () => {
  const { server } = await renderVerifyEmail({ 'POST /auth/resend': { signup_id: 'signup-1' } });

  await pressButton('Resend code');

  await screen.findByText('We sent a new code.');
  expect(server.getRequests('POST /auth/resend')[0].body).toEqual({ signup_id: 'signup-1' });
});
