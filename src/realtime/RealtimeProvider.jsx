import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { useSession } from '../auth/SessionContext';
import { useIsForeground } from '../hooks/useIsForeground';
import { useIsOnline } from '../hooks/useIsOnline';
import { usePlatform } from '../platform/PlatformContext';
import { startLiveUpdates } from './liveUpdates';
import { addListeners, createSocket, keepConnected } from './socket';
import { SocketContext } from './SocketContext';

/** Holds the session's socket, which is open while the app is online and in the foreground. */
export function RealtimeProvider({ children }) {
  const { apiUrl } = usePlatform().config;
  const { token, expireSession } = useSession();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const socket = useMemo(() => createSocket(apiUrl, token), [apiUrl, token]);

  useEffect(() => startLiveUpdates(socket, queryClient), [socket, queryClient]);

  useEffect(
    () =>
      addListeners(socket, {
        connect_error: error => {
          // A password change revokes this token before its response brings the new one.
          if (error.data?.status === 401 && queryClient.isMutating() === 0) {
            expireSession();
          }
        },
      }),
    [socket, queryClient, expireSession],
  );

  useEffect(
    () => (isOnline && isForeground ? keepConnected(socket) : undefined),
    [socket, isOnline, isForeground],
  );

  return <SocketContext value={socket}>{children}</SocketContext>;
}
