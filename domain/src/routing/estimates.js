/** With no road map to ask, distances and times come from straight lines. */
import { isFinished, latestStop, legsTo } from './stops.js';

/** Between close stops, roads run about this much longer than the line. */
const ROAD_FACTOR = 2.1;

/** When a truck is taken to leave the depot, on the company's clock. */
export const DEFAULT_START_TIME = '08:00';

// Each drive begins on side streets, and a long one reaches a main road.
const SIDE_STREET_M = 800;
const SIDE_STREET_M_PER_S = 7;
const MAIN_ROAD_M_PER_S = 18;

const SECONDS_PER_STOP = 120;
const SECONDS_PER_BIN = 60;

// A ZIP code's homes are visited street by street in alphabetical order. These
// are the usual straight lines between them, measured on real addresses.
const ALONG_A_STREET_M = 250;
const ACROSS_A_POSTCODE_M = 1500;

/** A home with no pin, or one that only says which ZIP code it is in. */
const isUnplaced = (place) => [null, 'postcode'].includes(place?.pinSource);

/** Pins that coincide for want of better ones still have a drive between them. */
function shortestLikelyM(from, to) {
  if (!isUnplaced(from) && !isUnplaced(to)) return 0;

  return isUnplaced(from) && isUnplaced(to) && from.street === to.street
    ? ALONG_A_STREET_M
    : ACROSS_A_POSTCODE_M;
}

/** The straight-line metres from each place to the next. */
const legsBetween = (places) =>
  legsTo(places)
    .slice(1)
    .map((metres, index) =>
      Math.max(metres, shortestLikelyM(places[index], places[index + 1])),
    );

function drivingSeconds(straightM) {
  const roadM = straightM * ROAD_FACTOR;
  const slowM = Math.min(roadM, SIDE_STREET_M);

  return slowM / SIDE_STREET_M_PER_S + (roadM - slowM) / MAIN_ROAD_M_PER_S;
}

const cleaningSeconds = ({ binCount }) =>
  SECONDS_PER_STOP + SECONDS_PER_BIN * (binCount || 1);

const total = (numbers) => numbers.reduce((sum, number) => sum + number, 0);

/** The whole route, from the depot and back, cleaning included. */
export function estimateRoute({ depot, stops }) {
  const legs = legsBetween([depot, ...stops, depot]);

  return {
    distanceM: Math.round(total(legs) * ROAD_FACTOR),
    durationS: Math.round(
      total(legs.map(drivingSeconds)) + total(stops.map(cleaningSeconds)),
    ),
  };
}

/**
 * When a truck that sets off at `leavesAt`, from the depot or from its latest
 * stop, reaches each unfinished stop (by id) and is back at the depot.
 */
export function estimateArrivals({ depot, stops }, leavesAt) {
  const left = stops.filter((stop) => !isFinished(stop));
  const legs = legsBetween([latestStop(stops) ?? depot, ...left, depot]);
  const after = (seconds) =>
    new Date(leavesAt.getTime() + Math.round(seconds) * 1000);

  const arrivals = new Map();
  let elapsed = 0;

  left.forEach((stop, index) => {
    elapsed += drivingSeconds(legs[index]);
    arrivals.set(stop.id, after(elapsed));
    elapsed += cleaningSeconds(stop);
  });

  return { arrivals, finishAt: after(elapsed + drivingSeconds(legs.at(-1))) };
}
