import { tallyStops } from './day.js';
import { signalOf } from './shifts.js';

/** A truck for each of the day's routes, then for anyone else on shift. */
export function trucksOf({ routes, shifts, members }, now) {
  const drivenBy = (records, id) =>
    records.find(({ driverId }) => driverId === id);

  const working = [
    ...routes.filter(({ stops }) => stops.length > 0),
    ...shifts,
  ];

  return [...new Set(working.map(({ driverId }) => driverId))].map((id) => {
    const member = members.find((each) => each.id === id);
    const route = drivenBy(routes, id);
    const shift = drivenBy(shifts, id);

    return {
      id,
      member,
      route,
      shift,
      driverName: member?.name ?? route?.driverName,
      truckName: route?.truckName ?? member?.truckName,
      progress: tallyStops(route?.stops ?? []),
      signal: signalOf(shift, now),
    };
  });
}
