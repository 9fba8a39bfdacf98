import { onlineManager } from '@tanstack/react-query';

import { createFakePlatform } from '../testing/createFakePlatform';
import { createApiClient } from './client';

function createClient(handleFetch) {
  const fetchMock = jest.spyOn(global, 'fetch').mockReset().mockImplementation(handleFetch);
  const platform = createFakePlatform();
  const onUnauthorized = jest.fn();
  const api = createApiClient({ platform, token: 'token-1', onUnauthorized });
  return { api, platform, fetchMock, onUnauthorized };
}

afterEach(() => {
  onlineManager.setOnline(true);
  jest.useRealTimers();
});

test('sends the token as a bearer header', async () => {
  const { api, fetchMock } = createClient(async () => Response.json({}));

  await api.get('/me');

  expect(fetchMock.mock.calls[0][0].headers.get('Authorization')).toBe('Bearer token-1');
});

test('a 4xx carries the code, message and fields and is not retryable', async () => {
  const body = { code: 'invalid_input', message: 'Check the form.', fields: { name: 'Required.' } };
  const { api } = createClient(async () => Response.json(body, { status: 400 }));

  await expect(api.patch('/me')).rejects.toMatchObject({ ...body, isRetryable: false });
});

test('an empty 502 from a proxy is a retryable failure', async () => {
  const { api } = createClient(
    async () => new Response('', { status: 502, headers: { 'Content-Length': '0' } }),
  );

  await expect(api.get('/me')).rejects.toMatchObject({ status: 502, isRetryable: true });
});

test('a 401 reports the rejected token', async () => {
  const { api, onUnauthorized } = createClient(async () => Response.json({}, { status: 401 }));

  await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });

  expect(onUnauthorized).toHaveBeenCalledWith('token-1');
});

test('a request with no answer times out after 15 seconds', async () => {
  jest.useFakeTimers();
  const { api } = createClient(
    ({ signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );

  const request = api.get('/me');
  jest.advanceTimersByTime(15_000);

  await expect(request).rejects.toMatchObject({ code: 'timeout', isRetryable: true });
});

test('offline, a request is refused without being sent', async () => {
  const { api, fetchMock } = createClient(async () => Response.json({}));
  onlineManager.setOnline(false);

  await expect(api.post('/wallet/withdrawals')).rejects.toMatchObject({ code: 'offline' });

  expect(fetchMock).not.toHaveBeenCalled();
});

test("an upload answered by a captive portal's page is a retryable failure", async () => {
  const { api, platform } = createClient();
  platform.fileTransfer.uploadFile.mockResolvedValue({ status: 200, bodyText: '<html>' });

  await expect(api.uploadFile('/media', { uri: 'file:///a.jpg' })).rejects.toMatchObject({
    isRetryable: true,
  });
});

test('a download fills in the path and query of its URL', async () => {
  const { api, platform } = createClient();

  await api.downloadFile('/receipts/{id}.pdf', {
    path: { id: 'escrow-1' },
    query: { month: '2027-01' },
    fileName: 'receipt.pdf',
  });

  expect(platform.fileTransfer.downloadFile.mock.calls[0][0].url).toBe(
    'http://127.0.0.1:4000/receipts/escrow-1.pdf?month=2027-01',
  );
});
