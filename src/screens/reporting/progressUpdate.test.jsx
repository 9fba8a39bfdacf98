import { screen } from '@testing-library/react-native';

import { fillField, pressButton, renderScreen } from '../../testing';
import { setOnline } from '../../testing/reportIssue';
import { ProgressUpdateScreen } from './ProgressUpdateScreen';

const POST_ROUTE = 'POST /jobs/job-1/progress-updates';

async function renderProgressUpdate(status) {
  const device = await renderScreen(ProgressUpdateScreen, {
    params: { jobId: 'job-1' },
    responses: {
      'GET /jobs/job-1': { id: 'job-1', title: 'Leaking sink', status, allowed_actions: [] },
      [POST_ROUTE]: ({ body }) => body,
    },
  });
  await screen.findByText('Leaking sink');
  return device;
}

test('warns that the first update ends advances, before posting it', async () => {
  const { server } = await renderProgressUpdate('accepted');
  await pressButton('Take photo');

  await pressButton('Post update');

  expect(await screen.findByText(/you cannot request an advance/)).toBeOnTheScreen();
  expect(server.getRequests(POST_ROUTE)).toEqual([]);
});

test('queues an update offline and posts it on reconnect', async () => {
  const { server, platform } = await renderProgressUpdate('in_progress');
  await setOnline(platform, false);
  await pressButton('Take photo');
  await fillField('Note (optional)', ' Old pipe removed ');
  await pressButton('Post update');

  await setOnline(platform, true);

  await screen.findByText('Your progress update was posted.');
  expect(server.getRequests(POST_ROUTE).map(request => request.body)).toEqual([
    { id: expect.any(String), photo_id: 'media-1', note: 'Old pipe removed' },
  ]);
});
