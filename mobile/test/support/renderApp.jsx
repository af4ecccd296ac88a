import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import {
  act,
  cleanupAsync,
  render,
  screen,
} from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '../../App';
import { API_URL } from '../../config';
import { setCredentials } from '../../services/api/client';
import { setTransport } from '../../services/api/http';
import { queryClient } from '../../services/queryClient';
import { clearSavedQueries } from '../../services/savedQueries';
import { useDrafts } from '../../stores/drafts';
import { useFeedback } from '../../stores/feedback';
import { usePreferences } from '../../stores/preferences';
import { startSession, useSession } from '../../stores/session';
import { useSharing } from '../../stores/shift';
import { signInOf } from '../fixtures/accounts';
import { createMemoryRealtime } from './memoryRealtime';
import { createMemoryServer } from './memoryServer';

// Loaded now, so that no test's time goes on compiling it.
import '../../navigation/signedIn';

// An answer is drawn a turn after it comes, and its effects may take another.
const QUIET_TURNS = 3;

/** Waits until nothing is being fetched, and what came has been drawn. */
export async function settle() {
  let quietTurns = 0;

  const stop = queryClient.getQueryCache().subscribe(({ type }) => {
    if (type === 'updated') quietTurns = 0;
  });

  while (quietTurns < QUIET_TURNS) {
    quietTurns += 1;
    await act(() => new Promise((resolve) => setTimeout(resolve)));

    if (queryClient.isFetching() || queryClient.isMutating()) quietTurns = 0;
  }

  stop();
}

/**
 * Starts the whole app at a path, signed in as `role`'s fixed user or, with no
 * role, as whoever the device remembers. `routes` replace fixtures.
 */
export async function renderApp({
  role,
  path = '/',
  routes,
  server = createMemoryServer(routes),
} = {}) {
  const realtime = createMemoryRealtime();

  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`${API_URL}${path}`);

  if (role) {
    setTransport(server.transport);
    await startSession(signInOf(role));
  }

  render(<App transport={server.transport} realtime={realtime.open} />);

  do await settle();
  while (screen.queryByTestId('splash'));

  await settle();

  return { server, realtime };
}

/** Ends the app as the system would: memory goes, and storage stays. */
export async function killApp() {
  const saved = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  await cleanupAsync();
  setCredentials(null);
  useSession.setState({ me: null });
  useFeedback.setState(useFeedback.getInitialState());
  await clearSavedQueries();
  queryClient.clear();
  onlineManager.setOnline(true);

  await AsyncStorage.multiSet(saved);
}

/** Leaves the device as if the app had never been installed. */
export async function wipeApp() {
  await killApp();
  useDrafts.setState({}, true);
  usePreferences.setState(usePreferences.getInitialState());
  useSharing.setState(useSharing.getInitialState());
  await AsyncStorage.clear();
}
