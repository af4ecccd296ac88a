import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';

const KEY = 'curbloop.reloadedAt';
const LEAST_GAP_MS = 60_000;

/**
 * A page left open through a release asks for files that are gone, and a reload
 * finds the new ones. This fails where one has just been tried.
 */
export async function reloadOnce() {
  const last = Number(await AsyncStorage.getItem(KEY));

  if (Date.now() - last < LEAST_GAP_MS) throw new Error('Already reloaded');

  await AsyncStorage.setItem(KEY, String(Date.now()));
  await reloadAppAsync();
}
