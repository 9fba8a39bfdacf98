import { createFakeSocket } from '../testing/fakeSocket';
import { emitEvent, keepConnected } from './socket';

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
});

afterEach(() => {
  jest.useRealTimers();
  Math.random.mockRestore();
});

function measureReconnectDelay() {
  const startMs = Date.now();
  jest.advanceTimersToNextTimer();
  return Date.now() - startMs;
}

test('reconnects after the server closes the socket', async () => {
  const socket = createFakeSocket();
  keepConnected(socket);

  await socket.closeFromServer();
  jest.advanceTimersToNextTimer();

  expect(socket.connect).toHaveBeenCalledTimes(2);
});

test('doubles the delay after each refusal, up to 30 seconds', async () => {
  const socket = createFakeSocket();
  keepConnected(socket);
  const delaysMs = [];

  for (let attempt = 0; attempt < 7; attempt++) {
    await socket.refuseConnection({ status: 500 });
    delaysMs.push(measureReconnectDelay());
  }

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('does not reconnect once stopped', async () => {
  const socket = createFakeSocket();
  const stopConnecting = keepConnected(socket);
  await socket.closeFromServer();

  stopConnecting();
  jest.runAllTimers();

  expect(socket.connect).toHaveBeenCalledTimes(1);
});

test("rejects a refused event with the server's error", async () => {
  const socket = createFakeSocket();
  const error = { status: 404, code: 'thread_not_found', message: 'Not available.' };
  socket.emitWithAck.mockResolvedValue({ error });

  await expect(emitEvent(socket, 'message:send', {})).rejects.toMatchObject(error);
});

test('rejects an unacknowledged event as retryable', async () => {
  const socket = createFakeSocket();
  socket.emitWithAck.mockRejectedValue(new Error('operation has timed out'));

  await expect(emitEvent(socket, 'message:send', {})).rejects.toMatchObject({ isRetryable: true });
});
