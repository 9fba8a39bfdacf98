import { receiveMessage } from '../api/messages';
import { invalidateResources } from '../api/queries';
import { emitEvent } from '../realtime/socket';

async function postReport({ api, queryClient }, { id, body }, mediaIds) {
  const job = await api.post('/jobs', { body: { ...body, id, photo_ids: mediaIds } });
  const jobKey = ['jobs', 'detail', job.id];
  queryClient.setQueryData(jobKey, job);
  invalidateResources(queryClient, ['jobs', 'home', 'properties'], jobKey);
}

async function postProgressUpdate({ api, queryClient }, { id, parentId, body }, [mediaId]) {
  await api.post('/jobs/{id}/progress-updates', {
    path: { id: parentId },
    body: { ...body, id, photo_id: mediaId },
  });
  invalidateResources(queryClient, ['jobs', 'home']);
}

/** Uses HTTP while the socket is down, since some networks never let a WebSocket through. */
async function postMessage({ api, socket, queryClient }, draft, [mediaId]) {
  const body = { ...draft.body, id: draft.id, image_id: mediaId };
  const message = socket.connected
    ? await emitEvent(socket, 'message:send', { ...body, thread_id: draft.parentId })
    : await api.post('/threads/{id}/messages', { path: { id: draft.parentId }, body });
  receiveMessage(queryClient, message);
  invalidateResources(queryClient, ['threads']);
}

/** For each kind of draft, the function that creates its record and refreshes what shows it. */
export const REQUESTS_BY_KIND = {
  report: postReport,
  progress: postProgressUpdate,
  message: postMessage,
};
