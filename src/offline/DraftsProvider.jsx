import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useApi } from '../api/ApiContext';
import { useUserStorage } from '../auth/SessionContext';
import { useToast } from '../components/overlay/ToastProvider';
import { useIsForeground } from '../hooks/useIsForeground';
import { useIsOnline } from '../hooks/useIsOnline';
import { usePlatform } from '../platform/PlatformContext';
import { useSocket } from '../realtime/SocketContext';
import { createDraftQueue } from './draftQueue';
import { DraftsContext } from './DraftsContext';
import { createDraftSender } from './draftSender';
import { createDraftStore } from './draftStore';
import { createPhotoUploader } from './photoUploader';

const SENT_MESSAGES = {
  report: 'Your report was sent.',
  progress: 'Your progress update was posted.',
};

/** Keeps the user's drafts, and sends the queued ones at start, on reconnect and in the foreground. */
export function DraftsProvider({ children }) {
  const platform = usePlatform();
  const userStorage = useUserStorage();
  const toast = useToast();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  // The API client and the socket are replaced when the token changes, and the queue outlives them.
  const clients = { api: useApi(), socket: useSocket(), queryClient: useQueryClient() };
  const clientsRef = useRef(clients);
  useEffect(() => {
    clientsRef.current = clients;
  });
  const [services] = useState(() =>
    createServices(platform, userStorage, () => clientsRef.current),
  );
  const { queue } = services;

  // Sending continues in the background. `isForeground` only restarts it, without the retry delay.
  useEffect(() => (isOnline ? queue.start() : undefined), [queue, isOnline, isForeground]);

  useEffect(
    () =>
      queue.addSentListener(({ kind }) => {
        if (kind in SENT_MESSAGES) {
          toast.showSuccess(SENT_MESSAGES[kind]);
        }
      }),
    [queue, toast],
  );

  return <DraftsContext value={services}>{children}</DraftsContext>;
}

function createServices(platform, userStorage, getClients) {
  const { photoStore, crashReporter } = platform;
  const store = createDraftStore(userStorage, platform);
  const uploader = createPhotoUploader({ store, photoStore, getClients });
  const sendDraft = createDraftSender({ store, uploader, getClients });
  return { store, uploader, queue: createDraftQueue({ store, sendDraft, crashReporter }) };
}
