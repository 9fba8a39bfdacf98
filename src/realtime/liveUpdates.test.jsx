import { screen, waitFor } from '@testing-library/react-native';

import { buildHome } from '../testing/buildHome';
import { getFakeSocket } from '../testing/fakeSocket';
import { renderApp } from '../testing/renderApp';

const GET_COUNTS = 'GET /me/unread-counts';

async function renderLoadedHome() {
  const { server } = await renderApp({ responses: { 'GET /home': buildHome() } });
  await screen.findByText('How your money stays safe');
  return { server, socket: getFakeSocket() };
}

function waitForRequestCount(server, route, expectedCount) {
  return waitFor(() => expect(server.getRequests(route)).toHaveLength(expectedCount));
}

test('fetches a screen once at start-up', async () => {
  const { server, socket } = await renderLoadedHome();

  await socket.acceptConnection();
  await waitForRequestCount(server, GET_COUNTS, 2);
  // Refetches are batched, so this event's request follows any that the connection caused.
  await socket.receiveEvent('notifications:read');
  await waitForRequestCount(server, GET_COUNTS, 3);

  expect(server.getRequests('GET /home')).toHaveLength(1);
});

test('refetches when a notification arrived before the first connection', async () => {
  const { server, socket } = await renderLoadedHome();
  server.setResponse(GET_COUNTS, { notification_count: 1, message_count: 0 });

  await socket.acceptConnection();

  await waitFor(() => expect(server.getRequests('GET /home')).toHaveLength(2));
});

test('refetches after a dropped connection', async () => {
  const { server, socket } = await renderLoadedHome();
  await socket.acceptConnection();

  await socket.closeFromServer();
  await socket.acceptConnection();

  await waitFor(() => expect(server.getRequests('GET /home')).toHaveLength(2));
});
