import { io } from 'socket.io-client';

import { createConnectionError, createResponseError } from '../api/ApiError';

const ACK_TIMEOUT_MS = 15_000;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

export function createSocket(apiUrl, token) {
  return io(apiUrl, {
    transports: ['websocket'],
    auth: { token },
    autoConnect: false,
    forceNew: true,
    reconnectionDelay: MIN_RECONNECT_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });
}

/**
 * Connects `socket`, and keeps it connected until the returned function is called. The library
 * reconnects after a network failure, but not after the server has closed or refused the socket.
 */
export function keepConnected(socket) {
  let delayMs = MIN_RECONNECT_DELAY_MS;
  let timeoutId;

  function scheduleReconnect() {
    if (!socket.active) {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(() => socket.connect(), delayMs * (0.5 + Math.random()));
      delayMs = Math.min(delayMs * 2, MAX_RECONNECT_DELAY_MS);
    }
  }

  const removeListeners = addListeners(socket, {
    connect: () => {
      delayMs = MIN_RECONNECT_DELAY_MS;
    },
    connect_error: scheduleReconnect,
    disconnect: scheduleReconnect,
  });
  socket.connect();

  return () => {
    removeListeners();
    clearTimeout(timeoutId);
    socket.disconnect();
  };
}

/** Returns a function that removes the listeners. */
export function addListeners(socket, listenersByEvent) {
  const entries = Object.entries(listenersByEvent);
  entries.forEach(([eventName, listener]) => socket.on(eventName, listener));
  return () => entries.forEach(([eventName, listener]) => socket.off(eventName, listener));
}

/** Resolves to the data of the server's acknowledgement, and rejects with an `ApiError`. */
export async function emitEvent(socket, eventName, payload) {
  const { data, error } = await socket
    .timeout(ACK_TIMEOUT_MS)
    .emitWithAck(eventName, payload)
    .catch(cause => {
      throw createConnectionError('network_failure', cause);
    });
  if (error) {
    throw createResponseError(error.status, error);
  }
  return data;
}
