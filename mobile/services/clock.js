/** The server's clock, kept as an offset from this device's. */
import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'curbloop.clockOffset';
const TICK_MS = 30_000;

const listeners = new Set();
let offsetMs = 0;

export const now = () => new Date(Date.now() + offsetMs);

export async function restoreClock() {
  offsetMs = Number(await AsyncStorage.getItem(KEY));
}

/**
 * The server read its clock between the request leaving and the answer
 * arriving. The offset moves only when it falls outside that window, so a slow
 * answer doesn't disturb it.
 */
export function syncClock(serverTime, sentAt) {
  const serverMs = Date.parse(serverTime);
  const least = serverMs - Date.now();
  const most = serverMs - sentAt;

  if (offsetMs >= least && offsetMs <= most) return;

  offsetMs = offsetMs < least ? least : most;
  AsyncStorage.setItem(KEY, String(offsetMs));
  listeners.forEach((listener) => listener());
}

/** Calls back as time passes and when the clock is corrected. */
export function watchClock(listener) {
  const timer = setInterval(listener, TICK_MS);

  listeners.add(listener);

  return () => {
    clearInterval(timer);
    listeners.delete(listener);
  };
}
