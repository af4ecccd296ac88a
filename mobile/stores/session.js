import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { authApi } from '../services/api/auth';
import { setCredentials } from '../services/api/client';
import { createCredentials } from '../services/api/credentials';
import { meApi } from '../services/api/me';
import { restoreClock } from '../services/clock';
import { refreshToken } from '../services/device/refreshToken';
import { clearSavedQueries, openSavedQueries } from '../services/savedQueries';
import { forgetDrafts } from './drafts';

const KEY = 'curbloop.me';

/** `me` is what `GET /me` last gave, or null when no one is signed in. */
export const useSession = create(() => ({ me: null }));

const currentUserId = () => useSession.getState().me?.userId;

async function show(me) {
  await AsyncStorage.setItem(KEY, JSON.stringify(me));
  useSession.setState({ me });
}

async function enter(me, accessToken) {
  await openSavedQueries(me.userId);

  setCredentials(
    createCredentials(
      { userId: me.userId, companyId: me.company.id, accessToken },
      { onRefused: leave, onReplaced: startSession },
    ),
  );

  await show(me);
}

async function leave() {
  await show(null);
  setCredentials(null);
  await Promise.all([refreshToken.forget(), clearSavedQueries()]);
}

/** Picks up where the last run left off, without needing the server. */
export async function restoreSession() {
  const [saved] = await Promise.all([
    AsyncStorage.getItem(KEY),
    restoreClock(),
  ]);
  const me = JSON.parse(saved);

  if (me && !currentUserId()) await enter(me);
}

/** Takes up a sign-in that the server gave, in place of any other. */
export async function startSession(signIn) {
  const me = await meApi.behind(signIn);

  await refreshToken.save(signIn.refreshToken);
  await clearSavedQueries();
  await enter(me, signIn.accessToken);
}

export async function reloadMe() {
  const me = await meApi.get();
  const shown = useSession.getState().me;

  if (
    me.userId === shown?.userId &&
    JSON.stringify(me) !== JSON.stringify(shown)
  ) {
    await show(me);
  }

  return me;
}

export async function signOut() {
  const token = await refreshToken.read();

  forgetDrafts(currentUserId());
  await leave();

  // Offline, the device has still forgotten the login, which then expires.
  await authApi.signOut({ refreshToken: token }).catch(() => {});
}
