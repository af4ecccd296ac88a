/** A driver's day, worked out from a route's stops in their order. */
import { countBins } from '../plans.js';
import { isFinished } from '../routing/stops.js';
import { mergeEdit } from '../schedule/job-merge.js';

function stopsAfter(stops, edit) {
  const stop = stops.find(({ id }) => id === edit.jobId);

  if (!stop) return stops;

  if (edit.action !== 'come-back') {
    return stops.map((each) => (each === stop ? mergeEdit(stop, edit) : each));
  }

  if (isFinished(stop)) return stops;

  return [
    ...stops.filter((each) => each !== stop),
    { ...stop, status: 'scheduled' },
  ].map((each, index) => ({ ...each, sequence: index + 1 }));
}

/**
 * The stops as they will be once the server has these edits. Each is a job's
 * edit with its `jobId`, or has the action `come-back`.
 */
export const withEdits = (stops, edits) => edits.reduce(stopsAfter, stops);

/** How far a route has got. A stop that is under way is the next one. */
export function tallyStops(stops) {
  const having = (status) => stops.filter((stop) => stop.status === status);
  const left = stops.filter((stop) => !isFinished(stop));

  return {
    total: stops.length,
    done: having('done').length,
    skipped: having('skipped').length,
    left: left.length,
    nextStop: having('in_progress')[0] ?? left[0] ?? null,
  };
}

export const finishTimeOf = (stop) =>
  new Date(stop.completedAt ?? stop.editedAt);

/** The latest comes first. */
export const finishedStops = (stops) =>
  stops.filter(isFinished).sort((a, b) => finishTimeOf(b) - finishTimeOf(a));

export function summarizeDay(stops) {
  const times = finishedStops(stops).map(finishTimeOf);
  const cleaned = stops.filter(({ status }) => status === 'done');

  return {
    ...tallyStops(stops),
    binCount: countBins(cleaned.flatMap(({ bins }) => bins)),
    firstAt: times.at(-1),
    lastAt: times[0],
  };
}
