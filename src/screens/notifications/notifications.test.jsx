import { screen, waitFor } from '@testing-library/react-native';

import { buildPage, pressButton, renderScreen } from '../../testing';
import { buildChatResponses, buildMessages, THREAD_ID } from '../../testing/buildChat';
import { getFakeSocket } from '../../testing/fakeSocket';
import { renderApp } from '../../testing/renderApp';
import { NotificationsScreen } from './NotificationsScreen';

const notification = {
  id: 'notification-1',
  kind: 'payment',
  title: 'Payment is in escrow',
  body: '₦13,000.00 is held for Leaking sink.',
  link: `ulofix://threads/${THREAD_ID}`,
  is_read: false,
  created_at: '2027-01-04T09:00:00Z',
};

test('opens the screen of a notification and marks it read', async () => {
  const readRoute = 'POST /notifications/notification-1/read';
  const { server } = await renderApp({
    link: 'ulofix://notifications',
    responses: {
      ...buildChatResponses(buildMessages(1)),
      'GET /notifications': buildPage([notification]),
      [readRoute]: null,
    },
  });

  await pressButton(/Payment is in escrow/);

  expect(await screen.findByText('Text 1')).toBeOnTheScreen();
  expect(server.getRequests(readRoute)).toHaveLength(1);
});

test('marks every notification read', async () => {
  const { server } = await renderScreen(NotificationsScreen, {
    responses: {
      'GET /me/unread-counts': { notification_count: 1, message_count: 0 },
      'GET /notifications': buildPage([notification]),
      'POST /notifications/read': () =>
        server.setResponse('GET /notifications', buildPage([{ ...notification, is_read: true }])),
    },
  });
  await screen.findByRole('button', { name: /^Unread/ });

  await pressButton('Mark all read');

  await waitFor(() =>
    expect(screen.queryByRole('button', { name: /^Unread/ })).not.toBeOnTheScreen(),
  );
});

test('has no action label in the header, which would truncate an enlarged title', async () => {
  await renderScreen(NotificationsScreen, {
    responses: {
      'GET /me/unread-counts': { notification_count: 1, message_count: 0 },
      'GET /notifications': buildPage([notification]),
    },
  });

  expect(await screen.findByRole('button', { name: 'Mark all read' })).not.toHaveTextContent(
    /read/,
  );
});

test('shows a new notification without a refresh', async () => {
  const { server } = await renderScreen(NotificationsScreen, {
    responses: { 'GET /notifications': buildPage([]) },
  });
  await screen.findByText('Nothing new');
  server.setResponse('GET /notifications', buildPage([notification]));

  await getFakeSocket().receiveEvent('notification:new', notification);

  expect(await screen.findByText('Payment is in escrow')).toBeOnTheScreen();
});
