import { reloadAppAsync } from 'expo';
import { useEffect, useState } from 'react';

import { useOnline } from '../../hooks/data';
import { reloadOnce } from '../../services/reloadOnce';
import { Crashed } from './Crashed';

/** Stands in for code that didn't download. */
export function LoadFailed({ splash }) {
  const isOnline = useOnline();
  const [isReloading, setReloading] = useState(isOnline);

  useEffect(() => {
    if (isOnline) reloadOnce().catch(() => setReloading(false));
  }, [isOnline]);

  return isReloading ? splash : <Crashed onRetry={() => reloadAppAsync()} />;
}
