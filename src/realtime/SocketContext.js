import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';

import { addListeners } from './socket';

export const SocketContext = createContext(null);

export function useSocket() {
  return useContext(SocketContext);
}

export function useIsSocketConnected() {
  const socket = useSocket();
  const subscribe = useCallback(
    listener => addListeners(socket, { connect: listener, disconnect: listener }),
    [socket],
  );
  return useSyncExternalStore(subscribe, () => socket.connected);
}
