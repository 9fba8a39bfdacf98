import { buildPage } from './fakeServer';

export const THREAD_ID = 'thread-1';

export function buildThread(overrides) {
  return {
    id: THREAD_ID,
    ref_type: 'job',
    ref_id: 'job-1',
    title: 'Leaking sink',
    counterpart: { id: 'artisan-1', name: 'Emeka Obi', phone: '+2349120000002' },
    unread_count: 0,
    updated_at: '2027-01-04T09:00:00Z',
    ...overrides,
  };
}

export function buildMessage(sequenceNumber, overrides) {
  return {
    id: `message-${sequenceNumber}`,
    thread_id: THREAD_ID,
    sequence_number: sequenceNumber,
    sender_id: 'artisan-1',
    sender_name: 'Emeka Obi',
    body: `Text ${sequenceNumber}`,
    at: '2027-01-04T09:00:00Z',
    ...overrides,
  };
}

export function buildMessages(messageCount) {
  return Array.from({ length: messageCount }, (_, index) => buildMessage(index + 1));
}

/** Answers a chat's requests from `messages`, which a test may add to later. */
export function buildChatResponses(messages) {
  return {
    [`GET /threads/${THREAD_ID}`]: buildThread(),
    [`POST /threads/${THREAD_ID}/read`]: null,
    [`GET /threads/${THREAD_ID}/messages`]: ({ query: { after, limit } }) =>
      buildPage(after ? messages.slice(after).slice(0, limit) : messages.slice(-limit).reverse()),
  };
}
