import { screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse, buildUser, fillField, pressButton, renderScreen } from '../../testing';
import {
  buildChatResponses,
  buildMessage,
  buildMessages,
  THREAD_ID,
} from '../../testing/buildChat';
import { getFakeSocket } from '../../testing/fakeSocket';
import { createOfflinePlatform } from '../../testing/reportIssue';
import { ChatScreen } from './ChatScreen';

const LIST_ROUTE = `GET /threads/${THREAD_ID}/messages`;
const SEND_ROUTE = `POST /threads/${THREAD_ID}/messages`;

function buildSentMessage({ id, body }) {
  return buildMessage(1, { id, body, sender_id: buildUser().id });
}

function renderChat({ messages = [], responses, platform } = {}) {
  return renderScreen(ChatScreen, {
    platform,
    params: { threadId: THREAD_ID },
    responses: {
      ...buildChatResponses(messages),
      [SEND_ROUTE]: ({ body }) => {
        messages.push(buildSentMessage(body));
        return messages.at(-1);
      },
      ...responses,
    },
  });
}

async function renderConnectedChat(messages = []) {
  const device = await renderChat({ messages });
  await screen.findByText(/Keep payments and agreements/);
  const socket = getFakeSocket();
  await socket.acceptConnection();
  // Joining the room fetches the messages that were sent in the meantime.
  await waitFor(() => expect(device.server.getRequests(LIST_ROUTE)).toHaveLength(2));
  return { ...device, socket };
}

async function sendText(text) {
  await fillField('Message', text);
  await pressButton('Send');
}

function getMessageTexts() {
  return screen
    .getAllByText(/^Text \d+$/)
    .map(element => element.props.children)
    .sort();
}

test('shows a message as sending until the socket acknowledges it', async () => {
  const { socket } = await renderConnectedChat();
  let acknowledge;
  socket.emitWithAck.mockImplementation(
    (_eventName, payload) =>
      new Promise(resolve => (acknowledge = () => resolve({ data: buildSentMessage(payload) }))),
  );

  await sendText('On my way');
  await screen.findByText('Sending');
  acknowledge();

  expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
});

test('shows a message once when its echo arrives before its acknowledgement', async () => {
  const { socket } = await renderConnectedChat();
  socket.emitWithAck.mockReturnValue(new Promise(() => {}));
  await sendText('On my way');

  await socket.receiveEvent('message:new', buildSentMessage(socket.emitWithAck.mock.lastCall[1]));

  await screen.findByText(/· Sent$/);
  expect(screen.getAllByText('On my way')).toHaveLength(1);
});

test('retries a failed message with the same id', async () => {
  const { server } = await renderChat({ responses: { [SEND_ROUTE]: buildErrorResponse(503) } });
  await sendText('On my way');
  await screen.findByText('Not sent');
  server.setResponse(SEND_ROUTE, ({ body }) => buildSentMessage(body));

  await pressButton('Retry');

  await screen.findByText(/· Sent$/);
  const [firstRequest, secondRequest] = server.getRequests(SEND_ROUTE);
  expect(secondRequest.body).toEqual(firstRequest.body);
});

test('sends a photo with its caption', async () => {
  const { server } = await renderChat();
  await pressButton('Take photo');

  await sendText('The old pipe');

  await screen.findByText(/· Sent$/);
  expect(server.getRequests(SEND_ROUTE)[0].body).toMatchObject({
    body: 'The old pipe',
    image_id: 'media-1',
  });
});

test('sends a message that was written offline before a restart', async () => {
  const { platform } = await renderChat({ platform: createOfflinePlatform() });
  await sendText('On my way');
  await screen.findByText('Waiting to send');
  await screen.unmountAsync();
  platform.network.setOnline(true);

  const { server } = await renderChat({ platform });

  await screen.findByText(/· Sent$/);
  expect(server.getRequests(SEND_ROUTE).map(request => request.body.body)).toEqual(['On my way']);
});

test('restores the typed text and the attached photo after a restart', async () => {
  const { platform } = await renderChat();
  await pressButton('Gallery');
  await fillField('Message', 'Half a thought');
  await screen.unmountAsync();

  await renderChat({ platform });

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Half a thought');
  expect(screen.getByText('Photo ready to send')).toBeOnTheScreen();
});

test('fetches only the missed messages after a reconnection', async () => {
  const messages = buildMessages(2);
  const { server, socket } = await renderConnectedChat(messages);
  await socket.closeFromServer();
  messages.push(buildMessage(3));
  const earlierRequestCount = server.getRequests(LIST_ROUTE).length;

  await socket.acceptConnection();

  await waitFor(() => expect(getMessageTexts()).toEqual(['Text 1', 'Text 2', 'Text 3']));
  expect(server.getRequests(LIST_ROUTE)[earlierRequestCount].query.after).toBe('2');
});

test('fills the gap before a message that arrives out of order', async () => {
  const messages = buildMessages(1);
  const { socket } = await renderConnectedChat(messages);
  messages.push(buildMessage(2), buildMessage(3));

  await socket.receiveEvent('message:new', buildMessage(3));

  await waitFor(() => expect(getMessageTexts()).toEqual(['Text 1', 'Text 2', 'Text 3']));
});

test('loads the page before the oldest message shown', async () => {
  const { server } = await renderChat({ messages: buildMessages(100) });

  await pressButton('Load earlier messages');

  await waitFor(() =>
    expect(server.getRequests(LIST_ROUTE)[1].query).toEqual({ after: '40', limit: '30' }),
  );
});

test('reports the last received message as read', async () => {
  const { server } = await renderChat({ messages: buildMessages(2) });

  await waitFor(() =>
    expect(server.getRequests(`POST /threads/${THREAD_ID}/read`)[0]?.body).toEqual({
      sequence_number: 2,
    }),
  );
});

test('hides the messages and the composer once access has ended', async () => {
  const { server, socket } = await renderConnectedChat(buildMessages(1));
  server.setResponse(LIST_ROUTE, buildErrorResponse(404));

  await socket.receiveEvent('notification:new', { kind: 'team' });

  await screen.findByText('Not available');
  expect(screen.queryByText('Text 1')).toBeNull();
  expect(screen.queryByLabelText('Message')).toBeNull();
});
