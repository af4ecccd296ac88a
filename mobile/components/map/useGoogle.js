import { useEffect, useState } from 'react';

import { MAPS_KEY } from '../../config';

const PATIENCE_MS = 8000;

/**
 * Whether Google draws this map. A refused key or a lost connection raises no
 * error on a phone, so a map whose tiles don't come in time has failed too.
 */
export function useGoogle() {
  const [status, setStatus] = useState(MAPS_KEY ? 'loading' : 'failed');

  const [handlers] = useState({
    onReady: () => setStatus('ready'),
    onFail: () => setStatus('failed'),
  });

  useEffect(() => {
    if (status !== 'loading') return undefined;

    const timer = setTimeout(handlers.onFail, PATIENCE_MS);

    return () => clearTimeout(timer);
  }, [status, handlers]);

  return { isAvailable: status !== 'failed', ...handlers };
}
