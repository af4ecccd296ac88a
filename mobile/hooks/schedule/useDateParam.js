import { date } from '@curbloop/domain/schemas/fields';

import { useToday } from '../data';

/** The `date` in a screen's address, or today where it has none that is real. */
export function useDateParam(route) {
  const today = useToday();

  return date.safeParse(route.params?.date).data ?? today;
}
