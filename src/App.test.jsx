import { screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse, buildUser, fillField, pressButton, pressControl } from './testing';
import { buildHome } from './testing/buildHome';
import { renderApp } from './testing/renderApp';

const task = { kind: 'compare_quotes', count: 3, title: 'Leaking sink', link: 'ulofix://settings' };
const responses = { 'GET /home': buildHome({ tasks: [task] }) };

test('a cold start with no network opens signed in, from the cache', async () => {
  const { platform } = await renderApp({ responses });
  await waitFor(() =>
    expect(platform.storage.getString('cache:user-1:queries')).toContain(task.title),
  );
  await screen.unmountAsync();
  platform.network.setOnline(false);

  const { server } = await renderApp({ platform, user: null });

  expect(await screen.findByText(task.title)).toBeOnTheScreen();
  expect(screen.getByText('No internet connection')).toBeOnTheScreen();
  expect(server.getRequests('GET /home')).toEqual([]);
});

test('a 401 returns to the welcome screen and says why', async () => {
  await renderApp({ responses: { 'GET /home': buildErrorResponse(401) } });

  expect(await screen.findByText('You have been signed out')).toBeOnTheScreen();
});

test('a task on Home opens its link', async () => {
  await renderApp({ responses });

  await pressButton(/Compare 3 quotes/);

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('Back from a deep link leads to the tabs', async () => {
  await renderApp({ responses, link: 'ulofix://settings' });

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Report issue' })).toBeOnTheScreen();
});

test('the active role survives a restart', async () => {
  const user = buildUser({ roles: ['client', 'landlord'] });
  const { platform } = await renderApp({ user, responses });
  await pressControl('radio', 'Landlord');
  await screen.unmountAsync();

  await renderApp({ user, platform, responses });

  expect(await screen.findByRole('radio', { name: 'Landlord' })).toBeChecked();
});

test('adding a professional role opens its setup', async () => {
  await renderApp({
    link: 'ulofix://add-role',
    responses: { ...responses, 'POST /me/roles': buildUser({ roles: ['client', 'supplier'] }) },
  });

  await pressControl('radio', 'Supplier');
  await pressButton('Add role');

  expect(await screen.findByLabelText('Business name')).toBeOnTheScreen();
});

test('an app that was killed while waiting for a code reopens on the code screen', async () => {
  const { platform } = await renderApp({
    user: null,
    responses: { 'POST /auth/signup': { signup_id: 'signup-1' } },
  });
  await pressButton('Create account');
  await fillField('Email', 'ada@example.com');
  await fillField('Password', 'long enough');
  await pressControl('checkbox', 'Landlord');
  await pressButton('Continue');
  await screen.findByLabelText('6-digit code');
  // Unmounting runs the cleanup that a killed process does not.
  platform.storage.removeKey.mockImplementation(() => {});
  await screen.unmountAsync();

  await renderApp({ user: null, platform });

  expect(await screen.findByText('We sent it to ada@example.com.')).toBeOnTheScreen();
});
