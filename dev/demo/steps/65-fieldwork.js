import { estimateArrivals } from '@curbloop/domain/routing/estimates';
import { centreOf, idsOf } from '@curbloop/domain/routing/stops';
import { Customer } from '@curbloop/server/modules/customers';
import { Subscription } from '@curbloop/server/modules/schedule';

import { recordPosition } from '../../../server/src/modules/fieldwork/positions.js';
import {
  endForgottenShifts,
  endShift,
  latestShift,
  startShift,
} from '../../../server/src/modules/fieldwork/shifts.js';
import { findItineraries } from '../../../server/src/modules/routing/itineraries.js';
import { settle } from '../../../server/src/modules/schedule/subscriptions/settle.js';
import { storeBinPhotos } from '../bin-photos.js';
import { catchUp as billVisits } from './50-billing.js';
import { timeOn } from '../times.js';

/** How far each truck has got, as a share of its stops. */
const PROGRESS = [0.4, 0.6, 0.3];

const SKIPPED_PLACE = 4;
const LOADING_MS = 15 * 60_000;

/** Stops short of a first visit where one lies ahead, so that it is the next stop. */
function countFinished(stops, share) {
  const usual = Math.floor(stops.length * share);
  const first = stops.findIndex(
    (stop, place) => stop.isFirst && place >= usual,
  );

  return first < 0 ? usual : first;
}

/** When the shift began and each stop was finished, had the drive led up to now. */
function timeDrive({ ctx, today }, itinerary, count) {
  const now = ctx.now().getTime();
  const { arrivals } = estimateArrivals(itinerary, new Date(LOADING_MS));
  const offsets = [...arrivals.values()].map(Number);

  // Soon after midnight, the drive is squeezed into what there is of the day.
  const sinceMidnight = now - timeOn(today, '00:00');
  const pace = Math.min(1, sinceMidnight / offsets[count]);
  const timeAt = (offset) => new Date(now - (offsets[count] - offset) * pace);

  return { startedAt: timeAt(0), times: offsets.map(timeAt) };
}

async function finishStops({ ctx, pick }, driverId, stops, times, photos) {
  const visits = stops.map(({ id, isFirst }, place) => {
    const { before, after } = pick(photos);
    const visit = { id, at: times[place] };

    return place === SKIPPED_PLACE && !isFirst
      ? { ...visit, status: 'skipped', reason: 'Bins not out', paths: [] }
      : { ...visit, status: 'done', paths: [before, after] };
  });

  const finished = await ctx.sql(
    `UPDATE jobs SET status = visit.status, skip_reason = reason,
       photo_paths = paths, before_photo_paths = paths[1:1],
       completed_by = $driverId, edited_at = at,
       completed_at = CASE visit.status WHEN 'done' THEN at END
     FROM json_to_recordset($visits) AS visit (
       id uuid, status text, reason text, paths text[], at timestamptz
     )
     WHERE company_id = $companyId AND jobs.id = visit.id
     RETURNING subscription_id AS id, jobs.status`,
    { driverId, visits: JSON.stringify(visits) },
  );

  const served = finished.filter(({ status }) => status === 'done');

  await Subscription.of(ctx).update(
    { awaitsFirstVisit: false },
    { where: { id: idsOf(served) } },
  );
  await settle(ctx, idsOf(finished));
}

/** Puts the driver on shift, between two stops. Gives where the truck stands. */
async function park(ctx, driverId, startedAt, [from, to]) {
  const radians = Math.atan2(to.lng - from.lng, to.lat - from.lat);
  const heading = ((radians * 180) / Math.PI + 360) % 360;
  const spot = centreOf([from, to]);

  await endShift(ctx, driverId);
  await startShift(ctx, driverId, { at: startedAt, locationOff: false });
  await recordPosition(ctx, driverId, { ...spot, heading });

  return { id: (await latestShift(ctx, driverId)).id, ...spot };
}

const describeHome = (ctx, { customerId }, placementPhotoPath) =>
  Customer.of(ctx).update(
    {
      placement: 'side',
      placementNote: 'Left of the garage. Please latch the gate.',
      placementPhotoPath,
      gateCode: '4412',
      hasDog: true,
    },
    { where: { id: customerId } },
  );

/** Whatever the hour, each truck is on shift and part of the way along. */
export async function catchUp(demo) {
  const { ctx, today } = demo;
  const photos = await storeBinPhotos(ctx);
  const homePhoto = photos.pop().before;
  const itineraries = await findItineraries(ctx, {
    date: today,
    status: 'published',
  });
  const parked = [];

  await endForgottenShifts(ctx);

  for (const [index, itinerary] of itineraries.entries()) {
    const { route, driverId, stops } = itinerary;
    const count = countFinished(stops, PROGRESS[index % PROGRESS.length]);

    if (count === 0) continue;

    const { startedAt, times } = timeDrive(demo, itinerary, count);

    await finishStops(demo, driverId, stops.slice(0, count), times, photos);
    await route.update({ status: 'in_progress' });

    if (index === 0) await describeHome(ctx, stops[count], homePhoto);

    parked.push(await park(ctx, driverId, startedAt, stops.slice(count - 1)));
  }

  await billVisits({ ...demo, since: today });
  await demo.server.store.set('state', 'trucks', { parked });
}
