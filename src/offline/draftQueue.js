import { ApiError, getErrorMessage } from '../api/ApiError';

const MIN_RETRY_DELAY_MS = 3000;
const MAX_RETRY_DELAY_MS = 120_000;
// An expired session, a request timeout and a rate limit say nothing about the draft itself.
const TEMPORARY_STATUSES = [401, 408, 429];

function isRefusal({ status }) {
  return status >= 400 && status < 500 && !TEMPORARY_STATUSES.includes(status);
}

/**
 * Sends queued drafts. Those with the same `parentId` go one at a time, in order: the job reports,
 * each job's progress updates and each thread's messages. A chat never waits behind a report's photos.
 */
export function createDraftQueue({ store, sendDraft, crashReporter }) {
  const runsByParentId = new Map();
  const sentListeners = new Set();
  let isStarted = false;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retryTimeoutId;

  function listQueuedDrafts() {
    return store.listDrafts().filter(draft => draft.status === 'queued');
  }

  function sendAllDrafts() {
    listQueuedDrafts().forEach(draft => sendDraftsOf(draft.parentId));
  }

  function sendDraftsOf(parentId) {
    if (!runsByParentId.has(parentId)) {
      runsByParentId.set(
        parentId,
        sendInOrder(parentId).finally(() => runsByParentId.delete(parentId)),
      );
    }
    return runsByParentId.get(parentId);
  }

  async function sendInOrder(parentId) {
    while (isStarted) {
      const draft = listQueuedDrafts().find(queued => queued.parentId === parentId);
      if (!draft) {
        return;
      }
      const error = await attemptDraft(draft);
      if (error && !isRefusal(error)) {
        scheduleRetry();
        return;
      }
    }
  }

  /** Resolves to the error, if there was one. */
  async function attemptDraft(draft) {
    store.updateDraft(draft.id, { isSending: true });
    try {
      if (await sendDraft(draft.id)) {
        retryDelayMs = MIN_RETRY_DELAY_MS;
        sentListeners.forEach(listener => listener(draft));
        store.removeDraft(draft.id);
      }
      return undefined;
    } catch (error) {
      recordFailure(draft.id, error);
      return error;
    } finally {
      store.updateDraft(draft.id, { isSending: false });
    }
  }

  function recordFailure(draftId, error) {
    if (!(error instanceof ApiError)) {
      crashReporter.captureError(error);
    }
    const { status, code, fields } = error;
    store.updateDraft(draftId, {
      error: { status, code, fields, message: getErrorMessage(error) },
      ...(isRefusal(error) && { status: 'refused' }),
    });
  }

  function scheduleRetry() {
    clearTimeout(retryTimeoutId);
    if (isStarted) {
      retryTimeoutId = setTimeout(sendAllDrafts, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  return {
    /** Sends and retries until the returned function is called. */
    start() {
      isStarted = true;
      retryDelayMs = MIN_RETRY_DELAY_MS;
      sendAllDrafts();
      return () => {
        isStarted = false;
        clearTimeout(retryTimeoutId);
      };
    },

    /** Saves the draft as queued. Resolves once it is sent, refused or waiting for a retry. */
    enqueueDraft(fields) {
      store.saveDraft({ ...fields, status: 'queued' });
      return sendDraftsOf(fields.parentId);
    },

    /** Sends a queued or refused draft now, from the position that it has. */
    retryDraft({ id, parentId }) {
      store.updateDraft(id, { status: 'queued', error: undefined });
      return sendDraftsOf(parentId);
    },

    /** `listener` receives each draft that the server has saved. Returns a function that removes it. */
    addSentListener(listener) {
      sentListeners.add(listener);
      return () => sentListeners.delete(listener);
    },
  };
}
