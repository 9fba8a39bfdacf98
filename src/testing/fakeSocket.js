import { EventEmitter } from 'node:events';

import { act } from '@testing-library/react-native';

let latestSocket;

/** Builds the part of a socket.io-client socket that the app uses. It connects only when told to. */
export function createFakeSocket() {
  const serverEvents = new EventEmitter();

  function receiveEvent(eventName, payload) {
    return act(async () => {
      serverEvents.emit(eventName, payload);
    });
  }

  const socket = {
    connected: false,
    active: false,
    on: (eventName, listener) => serverEvents.on(eventName, listener),
    off: (eventName, listener) => serverEvents.off(eventName, listener),
    connect: jest.fn(() => Object.assign(socket, { active: true })),
    disconnect: jest.fn(() => {
      Object.assign(socket, { active: false, connected: false });
      serverEvents.emit('disconnect', 'io client disconnect');
    }),
    timeout: () => socket,
    emit: jest.fn(),
    emitWithAck: jest.fn(async () => ({})),

    // The rest exist only on the fake, and play the server's part.
    receiveEvent,
    acceptConnection() {
      socket.connected = true;
      return receiveEvent('connect');
    },
    refuseConnection(data) {
      socket.active = false;
      return receiveEvent('connect_error', { data });
    },
    closeFromServer() {
      Object.assign(socket, { active: false, connected: false });
      return receiveEvent('disconnect', 'io server disconnect');
    },
  };
  latestSocket = socket;
  return socket;
}

/** Returns the socket of the rendered app. */
export function getFakeSocket() {
  return latestSocket;
}
