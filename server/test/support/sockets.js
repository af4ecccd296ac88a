import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

export const nextEvent = (socket, event) =>
  new Promise((resolve) => socket.once(event, resolve));

/** A connected socket. `heard` collects every `[event, payload]` it gets. */
export async function connectSocket(server, { accessToken }) {
  const socket = io(server.url, {
    transports: ['websocket'],
    auth: { token: accessToken },
    reconnection: false,
    forceNew: true,
  });

  socket.heard = [];
  socket.onAny((...event) => socket.heard.push(event));
  onTestFinished(() => socket.close());

  await new Promise((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  });

  return socket;
}
