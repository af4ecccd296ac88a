import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { exchange } from './api/http';
import { watchNetwork } from './device/network';

const PROBE_MS = 3000;

async function probeServer() {
  if (onlineManager.isOnline()) return;

  const isReachable = await exchange({ url: '/health', timeout: 10_000 }).then(
    () => true,
    (error) => !error.isOffline,
  );

  onlineManager.setOnline(isReachable);
}

/**
 * Keeps TanStack Query's `onlineManager` and `focusManager` true. A device can
 * have a network and no way to the server, so an unanswered request counts as
 * offline too, until the server answers a probe. Returns a stop.
 */
export function watchConnection() {
  const probe = setInterval(probeServer, PROBE_MS);

  const foreground = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );

  onlineManager.setEventListener(watchNetwork);

  return () => {
    clearInterval(probe);
    foreground.remove();
  };
}
