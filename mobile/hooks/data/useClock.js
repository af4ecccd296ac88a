import { dateIn } from '@curbloop/domain/dates';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { now, watchClock } from '../../services/clock';
import { useSession } from '../../stores/session';

/** The company's time zone. A public page passes in its own company's. */
export const useTimeZone = (publicTimeZone) =>
  useSession(({ me }) => publicTimeZone ?? me?.company.timeZone);

/** The company's date by the server's clock, as `YYYY-MM-DD`. */
export function useToday(publicTimeZone) {
  const timeZone = useTimeZone(publicTimeZone);

  return useSyncExternalStore(watchClock, () => dateIn(now(), timeZone));
}

/** The server's time, renewed twice a minute. */
export function useNow() {
  const [time, setTime] = useState(now);

  useEffect(() => watchClock(() => setTime(now())), []);

  return time;
}
