/** The searches that run off the main thread. Each answers with stops' ids. */
import { assignStops } from '@curbloop/domain/routing/assign/assign-stops';
import { orderStops } from '@curbloop/domain/routing/order';
import { idsOf } from '@curbloop/domain/routing/stops';

/** @public The pool calls it by name. */
export const order = (route) => idsOf(orderStops(route));

/** @public The pool calls it by name. */
export function assign({ alsoOptimize, ...day }) {
  return assignStops(day).routes.map((stops) =>
    alsoOptimize ? order({ depot: day.depot, stops }) : idsOf(stops),
  );
}
