import { screen } from '@testing-library/react-native';

import { buildPage, fillField, renderScreen } from '../../testing';
import {
  buildChatResponses,
  buildMessage,
  buildMessages,
  THREAD_ID,
} from '../../testing/buildChat';
import { getFakeSocket } from '../../testing/fakeSocket';
import { ChatScreen } from './ChatScreen';

const mockRecordRender = jest.fn();

jest.mock('./MessageBubble', () => {
  const { Profiler } = require('react');
  const { MessageBubble } = jest.requireActual('./MessageBubble');
  return {
    MessageBubble: props => (
      <Profiler id={props.text} onRender={mockRecordRender}>
        <MessageBubble {...props} />
      </Profiler>
    ),
  };
});

async function renderLongChat() {
  await renderScreen(ChatScreen, {
    params: { threadId: THREAD_ID },
    responses: {
      ...buildChatResponses([]),
      [`GET /threads/${THREAD_ID}/messages`]: buildPage(buildMessages(1000).reverse()),
    },
  });
  await screen.findByText('Text 1000');
  await screen.findByText('Leaking sink');
  mockRecordRender.mockClear();
}

function getRenderedTexts() {
  return mockRecordRender.mock.calls.map(([profilerId]) => profilerId);
}

test('mounts only a few of 1,000 messages', async () => {
  await renderLongChat();

  expect(screen.getAllByText(/^Text \d+$/).length).toBeLessThan(40);
});

test('renders only the new row when a message arrives in a 1,000-message chat', async () => {
  await renderLongChat();

  await getFakeSocket().receiveEvent('message:new', buildMessage(1001));

  await screen.findByText('Text 1001');
  expect(getRenderedTexts()).toEqual(['Text 1001']);
});

test('renders no message while the user types', async () => {
  await renderLongChat();

  await fillField('Message', 'Hello');

  expect(getRenderedTexts()).toEqual([]);
});
