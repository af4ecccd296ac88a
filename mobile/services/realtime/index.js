import { onlineManager } from '@tanstack/react-query';
import mitt from 'mitt';

import { accessToken } from '../api/client';
import { refetchEverything, refetchResources } from '../queryClient';

const BATCH_MS = 150;

const events = mitt();
let connection = null;

/** Hears a server event, or `connect` after every gap. Returns a stop. */
export function onRealtime(event, handler) {
  events.on(event, handler);

  return () => events.off(event, handler);
}

/** Sends now or never, and says which. */
export const emitRealtime = (event, payload) =>
  connection?.emit(event, payload) ?? false;

/** Answers a burst of `changed` events with one refetch. */
function refetchChanges() {
  const changed = new Set();
  let timer = null;

  function flush() {
    refetchResources([...changed]);
    changed.clear();
    timer = null;
  }

  const stop = onRealtime('changed', ({ resources }) => {
    resources.forEach((resource) => changed.add(resource));
    timer ??= setTimeout(flush, BATCH_MS);
  });

  return () => {
    stop();
    clearTimeout(timer);
  };
}

/** Connects as whoever is signed in. Returns a stop. */
export function startRealtime(connect) {
  const stopRefetching = refetchChanges();

  connection = connect({
    getToken: async (expired) => accessToken(expired),
    onEvent: events.emit,

    onConnect() {
      onlineManager.setOnline(true);
      refetchEverything();
      events.emit('connect');
    },

    // A screen that is only being watched would go stale without a word.
    onLost() {
      if (onlineManager.isOnline()) refetchEverything();
    },
  });

  return () => {
    stopRefetching();
    connection.close();
    connection = null;
  };
}
