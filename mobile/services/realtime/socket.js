import { io } from 'socket.io-client';

import { API_URL } from '../../config';

const REOPEN_MS = 3000;

/**
 * The realtime connection. `getToken(expired)` gives an access token.
 * `onConnect` runs on the first connection and after every gap, and `onLost`
 * once in a gap that the first try doesn't close.
 */
export function openSocket({ getToken, onConnect, onLost, onEvent }) {
  let token;
  let expired;
  let timer;
  let wasConnected = false;

  const socket = io(API_URL || undefined, {
    transports: ['websocket'],
    forceNew: true,

    // Without a fresh token the server refuses, which leads to another try.
    async auth(send) {
      token = await getToken(expired).catch(() => token);
      send({ token });
    },
  });

  // Socket.IO reconnects by itself, except after the server has said no.
  function reopen() {
    if (socket.active) return;

    clearTimeout(timer);
    timer = setTimeout(() => socket.connect(), REOPEN_MS);
  }

  /** Asking for a new token is also how a signed-out device finds out. */
  function renewToken() {
    expired = token;
    getToken(expired).catch(() => {});
  }

  socket.onAny(onEvent);

  socket.on('connect', () => {
    wasConnected = true;
    onConnect();
  });

  socket.on('connect_error', (error) => {
    if (error.data?.code === 'unauthorized') {
      renewToken();
    } else if (wasConnected) {
      wasConnected = false;
      onLost();
    }

    reopen();
  });

  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') renewToken();

    reopen();
  });

  return {
    emit(event, payload) {
      if (socket.connected) socket.emit(event, payload);

      return socket.connected;
    },

    close() {
      socket.off().disconnect();
      clearTimeout(timer);
    },
  };
}
