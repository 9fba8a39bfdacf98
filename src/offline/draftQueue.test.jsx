import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse, buildMedia, buildUser, fillField, pressButton } from '../testing';
import { renderApp } from '../testing/renderApp';
import {
  ADDRESS,
  queueReport,
  renderDrafts,
  renderReportIssue,
  setOnline,
} from '../testing/reportIssue';

const SENT_TEXT = 'Sent. Tap to open the job.';

/** Returns a response that fails as a lost connection on its call number `failedCallNumber`. */
function failOnCall(failedCallNumber, getResponse) {
  let callCount = 0;
  return request => {
    if (++callCount === failedCallNumber) {
      throw new Error('Connection lost');
    }
    return getResponse(request, callCount);
  };
}

function createPendingResponse() {
  let resolve;
  const promise = new Promise(resolvePromise => (resolve = resolvePromise));
  return { promise, resolve };
}

async function restartOnline(platform, responses) {
  platform.network.setOnline(true);
  return renderDrafts({ platform, responses });
}

async function editDraft({ platform, getCurrentRoute }) {
  await pressButton('Edit');
  const { params } = getCurrentRoute();
  await screen.unmountAsync();
  return renderReportIssue({ platform, params });
}

function getBodies(server, route) {
  return server.getRequests(route).map(request => request.body);
}

test('sends a draft that was queued before a restart, once the phone reconnects', async () => {
  const platform = await queueReport({ photoCount: 2 });
  const { server } = await renderDrafts({ platform });
  await screen.findByText('Queued');

  await setOnline(platform, true);

  await screen.findByText(SENT_TEXT);
  expect(getBodies(server, 'POST /jobs')).toEqual([
    expect.objectContaining({
      title: 'Leaking sink',
      address: ADDRESS,
      photo_ids: ['media-1', 'media-2'],
    }),
  ]);
});

test('deletes the stored photos of a sent draft', async () => {
  const platform = await queueReport({ photoCount: 2 });

  await restartOnline(platform);

  await screen.findByText(SENT_TEXT);
  expect(platform.photoStore.deletePhoto.mock.calls).toEqual([['photo-1.jpg'], ['photo-2.jpg']]);
});

test('repeats the identical request after a response was lost', async () => {
  const { server } = await restartOnline(await queueReport(), {
    'POST /jobs': failOnCall(1, ({ body }) => body),
  });

  await screen.findByText(SENT_TEXT);

  const [firstBody, secondBody] = getBodies(server, 'POST /jobs');
  expect(secondBody).toEqual(firstBody);
});

test('repeats the identical request after the app was killed while waiting for the response', async () => {
  const platform = await queueReport();
  const pendingResponse = createPendingResponse();
  const firstRun = await restartOnline(platform, { 'POST /jobs': () => pendingResponse.promise });
  await waitFor(() => expect(firstRun.server.getRequests('POST /jobs')).toHaveLength(1));
  await screen.unmountAsync();

  const secondRun = await renderDrafts({ platform });

  await screen.findByText(SENT_TEXT);
  expect(getBodies(secondRun.server, 'POST /jobs')).toEqual(
    getBodies(firstRun.server, 'POST /jobs'),
  );
  expect(secondRun.server.getRequests('POST /media')).toEqual([]);
  pendingResponse.resolve(buildErrorResponse(504));
});

test('uploads again only the one of two photos that failed', async () => {
  const { server } = await restartOnline(await queueReport({ photoCount: 2 }), {
    'POST /media': failOnCall(1, (_request, callCount) => buildMedia(`media-${callCount}`)),
  });

  await pressButton('Try again');

  await screen.findByText(SENT_TEXT);
  const uploadedNames = getBodies(server, 'POST /media').map(body => body.uri.split('/').pop());
  expect(uploadedNames).toEqual(['photo-1.jpg', 'photo-2.jpg', 'photo-1.jpg']);
  expect(getBodies(server, 'POST /jobs')).toEqual([
    expect.objectContaining({ photo_ids: ['media-3', 'media-2'] }),
  ]);
});

test('uploads again only the photo that the server has removed', async () => {
  const removedError = buildErrorResponse(400, {
    code: 'media_not_found',
    fields: { photo_ids: 'Gone.', 'photo_ids.1': 'Gone.' },
  });

  const { server } = await restartOnline(await queueReport({ photoCount: 2 }), {
    'POST /jobs': ({ body }) => (body.photo_ids.includes('media-2') ? removedError : body),
  });

  await screen.findByText(SENT_TEXT);
  expect(getBodies(server, 'POST /jobs')[1].photo_ids).toEqual(['media-1', 'media-3']);
});

test('holds a later draft until an earlier one has been sent', async () => {
  const platform = await queueReport({ title: 'First' });
  await queueReport({ platform, title: 'Second' });
  const { server } = await restartOnline(platform, {
    'POST /jobs': failOnCall(1, ({ body }) => body),
  });

  await pressButton('Try again');

  await waitFor(() => expect(screen.getAllByText(SENT_TEXT)).toHaveLength(2));
  expect(getBodies(server, 'POST /jobs').map(body => body.title)).toEqual([
    'First',
    'First',
    'Second',
  ]);
});

test('sends a later draft after the server refused an earlier one', async () => {
  const platform = await queueReport({ title: 'First' });
  await queueReport({ platform, title: 'Second' });

  await restartOnline(platform, {
    'POST /jobs': ({ body }) => (body.title === 'First' ? buildErrorResponse(400) : body),
  });

  expect(await screen.findByText(SENT_TEXT)).toBeOnTheScreen();
  expect(screen.getByText('Not sent')).toBeOnTheScreen();
});

test('retries at once when the app returns to the foreground', async () => {
  const platform = await queueReport();
  focusManager.setFocused(false);
  const { server } = await restartOnline(platform, { 'POST /media': buildErrorResponse(503) });
  await screen.findByRole('button', { name: 'Try again' });

  await act(async () => focusManager.setFocused(true));

  expect(server.getRequests('POST /media')).toHaveLength(2);
});

test('keeps a refused draft editable, with the reason', async () => {
  const platform = await queueReport();
  const message = 'We could not place that address.';
  const device = await restartOnline(platform, {
    'POST /jobs': buildErrorResponse(400, { message }),
  });
  await screen.findByText(message);

  await editDraft(device);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Address')).toHaveDisplayValue(ADDRESS);
});

test('sends a draft after the user signs in again following an expired session', async () => {
  const platform = await queueReport();
  platform.network.setOnline(true);
  await renderApp({ platform, responses: { 'POST /media': buildErrorResponse(401) } });
  await waitFor(() => expect(platform.secureStore.clearToken).toHaveBeenCalled());
  await screen.unmountAsync();

  await renderDrafts({ platform });

  expect(await screen.findByText(SENT_TEXT)).toBeOnTheScreen();
});

test("neither shows nor sends another user's draft", async () => {
  const platform = await queueReport();
  platform.network.setOnline(true);

  const { server } = await renderDrafts({ platform, user: buildUser({ id: 'other-user' }) });

  expect(await screen.findByText('Nothing waiting to send')).toBeOnTheScreen();
  expect(server.getRequests('POST /media')).toEqual([]);
});

test('does not post a draft that was discarded during its upload', async () => {
  const upload = createPendingResponse();
  const { server } = await restartOnline(await queueReport(), {
    'POST /media': () => upload.promise,
  });

  await pressButton('Discard');
  await pressButton('Yes, discard');
  await act(async () => upload.resolve(buildMedia()));

  await screen.findByText('Nothing waiting to send');
  expect(server.getRequests('POST /jobs')).toEqual([]);
});

test('still sends a queued draft that the user opened and did not change', async () => {
  const { platform } = await editDraft(await renderDrafts({ platform: await queueReport() }));

  await setOnline(platform, true);

  expect(await screen.findByText('Your report was sent.')).toBeOnTheScreen();
});

test('holds back a queued draft that the user changed', async () => {
  const { platform, server } = await editDraft(
    await renderDrafts({ platform: await queueReport() }),
  );
  await fillField('Title', 'Half a new title');

  await setOnline(platform, true);
  await pressButton('Back');

  expect(server.getRequests('POST /jobs')).toEqual([]);
});
