import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { isAccessError } from '../api/ApiError';
import { catchUpMessages, useMessages } from '../api/messages';
import { emitEvent } from './socket';
import { useIsSocketConnected, useSocket } from './SocketContext';

const POLL_INTERVAL_MS = 10_000;

/** The query of a thread's messages. It polls while the socket cannot keep it complete. */
export function useLiveMessages(threadId) {
  const isFocused = useIsFocused();
  const isInRoom = useThreadRoom(threadId, isFocused);
  return useMessages(threadId, {
    refetchInterval: ({ state }) => {
      const isComplete = isInRoom && !state.error;
      return isComplete || !isFocused || isAccessError(state.error) ? false : POLL_INTERVAL_MS;
    },
  });
}

/** Joins the room on each connection, and only then catches up, so no message falls between the two. */
function useThreadRoom(threadId, isFocused) {
  const socket = useSocket();
  const isConnected = useIsSocketConnected();
  const queryClient = useQueryClient();
  const [isInRoom, setIsInRoom] = useState(false);

  useEffect(() => {
    if (!isConnected || !isFocused) {
      return undefined;
    }
    const room = { thread_id: threadId };
    emitEvent(socket, 'thread:join', room)
      .then(
        () => setIsInRoom(true),
        () => setIsInRoom(false),
      )
      .then(() => catchUpMessages(queryClient, threadId));

    return () => {
      setIsInRoom(false);
      if (socket.connected) {
        socket.emit('thread:leave', room);
      }
    };
  }, [socket, isConnected, isFocused, queryClient, threadId]);

  return isInRoom;
}
