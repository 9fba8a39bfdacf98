import { screen } from '@testing-library/react-native';

import { buildPage, pressButton, renderScreen } from '../../testing';
import { buildMessage, buildThread, THREAD_ID } from '../../testing/buildChat';
import { getFakeSocket } from '../../testing/fakeSocket';
import { ThreadListScreen } from './ThreadListScreen';

async function renderThreadList() {
  const device = await renderScreen(ThreadListScreen, {
    responses: { 'GET /threads': buildPage([buildThread()]) },
  });
  await screen.findByText('Emeka Obi');
  return device;
}

test('opens the chat of a thread', async () => {
  const { getCurrentRoute } = await renderThreadList();

  await pressButton(/Emeka Obi/);

  expect(getCurrentRoute()).toEqual({ name: 'Chat', params: { threadId: THREAD_ID } });
});

test('shows a new message and the unread count without a refresh', async () => {
  const { server } = await renderThreadList();
  server.setResponse(
    'GET /threads',
    buildPage([buildThread({ last_message: buildMessage(2), unread_count: 2 })]),
  );

  await getFakeSocket().receiveEvent('thread:updated', { thread_id: THREAD_ID });

  expect(await screen.findByRole('button', { name: /Text 2 · 2 unread/ })).toBeOnTheScreen();
});
