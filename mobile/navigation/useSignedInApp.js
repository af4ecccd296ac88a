import { useEffect, useMemo, useState } from 'react';

import { useSession } from '../stores/session';

/**
 * The signed-in app for the current user. It is null while signed out, and
 * until its code, which the public pages do without, has loaded.
 */
export function useSignedInApp() {
  const userId = useSession(({ me }) => me?.userId);
  const role = useSession(({ me }) => me?.role);
  const [{ appFor, hasFailed }, setLoaded] = useState({});

  useEffect(() => {
    if (!userId) return;

    import('./signedIn').then(setLoaded, (error) => {
      setLoaded({ hasFailed: true });

      // Left unhandled, the cause reaches the console.
      throw error;
    });
  }, [userId]);

  const app = useMemo(
    () =>
      userId && appFor ? { key: `${userId}:${role}`, ...appFor(role) } : null,
    [appFor, role, userId],
  );

  return { app, isLoading: Boolean(userId) && !app, hasFailed };
}
