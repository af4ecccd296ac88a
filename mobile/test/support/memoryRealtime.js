import { act } from '@testing-library/react-native';
import { EventEmitter } from 'node:events';

/** Stands in for the socket. `sent` has what the app emitted. */
export function createMemoryRealtime() {
  const server = new EventEmitter();
  const sent = [];

  const realtime = {
    isConnected: true,
    sent,
    emit: (event, payload) =>
      act(async () => server.emit('event', event, payload)),
    reconnect: () => act(async () => server.emit('connect')),

    open({ onConnect, onEvent }) {
      server.on('connect', onConnect).on('event', onEvent);

      return {
        emit: (event, payload) =>
          realtime.isConnected && sent.push({ event, payload }) > 0,
        close: () => server.removeAllListeners(),
      };
    },
  };

  return realtime;
}
