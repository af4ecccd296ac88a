import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { useEffect, useState } from 'react';

import { useOnline } from '../../hooks/data';
import { Crashed } from './Crashed';

const KEY = 'curbloop.reloadedAt';
const LEAST_GAP_MS = 60_000;

/** Says whether it did, which it won't twice in a row. */
async function reloadOnce() {
  const last = Number(await AsyncStorage.getItem(KEY));

  if (Date.now() - last < LEAST_GAP_MS) return false;

  await AsyncStorage.setItem(KEY, String(Date.now()));
  await reloadAppAsync();

  return true;
}

/**
 * Stands in for code that didn't download. A page left open through a release
 * asks for files that are gone, and a reload finds the new ones.
 */
export function LoadFailed({ splash }) {
  const isOnline = useOnline();
  const [isReloading, setReloading] = useState(isOnline);

  useEffect(() => {
    if (isOnline) reloadOnce().then(setReloading, () => setReloading(false));
  }, [isOnline]);

  return isReloading ? splash : <Crashed onRetry={() => reloadAppAsync()} />;
}
