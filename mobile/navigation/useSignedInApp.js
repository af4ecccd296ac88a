import { useEffect, useMemo, useState } from 'react';

import { useSession } from '../stores/session';

/**
 * The signed-in app for the current user. It is null while signed out, and
 * until its code, which the public pages do without, has loaded.
 */
export function useSignedInApp() {
  const userId = useSession(({ me }) => me?.userId);
  const role = useSession(({ me }) => me?.role);
  const [{ appFor, error }, setLoaded] = useState({});

  useEffect(() => {
    if (!userId) return;

    import('./signedIn').then(setLoaded, (failure) =>
      setLoaded({ error: failure }),
    );
  }, [userId]);

  const app = useMemo(
    () =>
      userId && appFor ? { key: `${userId}:${role}`, ...appFor(role) } : null,
    [appFor, role, userId],
  );

  if (error) throw error;

  return { app, isLoading: Boolean(userId) && !app };
}
