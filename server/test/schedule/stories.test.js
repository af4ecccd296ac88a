import { addDays, daysBetween, weekdayOf } from '@curbloop/domain/dates';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { uploadPhoto } from '../support/company.js';
import { useServer } from '../support/use-server.js';
import { openHome } from './home.js';

const server = useServer();

const RUNS = Number(process.env.STORY_RUNS ?? 8);

const weekOfMonth = (date) => Math.ceil(date.slice(8) / 7);
const monthOf = (date) => date.slice(0, 4) * 12 + Number(date.slice(5, 7));

const everyWeeks = (weeks) => (first, day) =>
  daysBetween(first, day) % (7 * weeks) === 0;

const everyMonths = (months) => (first, day) =>
  (monthOf(day) - monthOf(first)) % months === 0 &&
  (weekOfMonth(first) === 5
    ? monthOf(addDays(day, 7)) !== monthOf(day)
    : weekOfMonth(day) === weekOfMonth(first));

/** Whether a visit is owed on a zone's day, worked out apart from the product. */
const IS_OWED = {
  weekly: everyWeeks(1),
  biweekly: everyWeeks(2),
  every_4_weeks: everyWeeks(4),
  every_8_weeks: everyWeeks(8),
  monthly: everyMonths(1),
  quarterly: everyMonths(3),
  one_time: (first, day) => first === day,
};

const isOpen = (job) => job.status === 'scheduled';

/** Each takes the story and two small numbers. The server may refuse any. */
const STEPS = {
  async wait(story, days, hour) {
    story.today = story.after(days + 1);

    await server.travelTo(`${story.today} ${hour % 24}:30`, story.timeZone);
  },

  move: (story, pick, days) =>
    story.onVisit(pick, 'reschedule', { date: story.after(days) }),

  async moveOntoAnother(story, pick, other) {
    const open = story.jobs.filter(isOpen);

    await story.onVisit(pick, 'reschedule', {
      date: open[other % open.length]?.date,
    });
  },

  complete: (story) =>
    story.onVisit(0, 'complete', { photoPaths: [story.photo] }),

  callOff: (story, pick) => story.onVisit(pick, 'cancel'),

  async moveDay(story, days) {
    const open = story.jobs.filter(isOpen);
    const move = { date: open[0]?.date, toDate: story.after(days) };

    if (!(await story.post('C/day-moves', move))) return;

    const { status } = (await story.read()).subscription;
    const now = new Map((await story.visits()).map((job) => [job.id, job]));

    if (status !== 'paused') {
      expect(now.get(open[0].id)).toMatchObject({
        date: move.toDate,
        status: 'scheduled',
      });
    }

    for (const { id, date } of open.slice(1)) {
      expect(now.get(id)).toMatchObject({
        date,
        cancelCause: date === move.toDate ? 'merged' : null,
      });
    }

    if (move.date > story.today) story.movedDays.push(move);
  },

  pause: (story, days) =>
    story.post(`${story.path}/pause`, {
      until: days % 3 ? story.after(days * 3) : null,
    }),

  resume: (story) => story.post(`${story.path}/resume`),

  holiday: (story, start, days) => story.close('late', start, days % 6),

  shutDown: (story, start, days) => story.close('dropped', start, days * 2),

  async removeClosure({ owner }, pick) {
    const { items } = await owner.get('C/closures');

    if (items.length > 0)
      await owner.try.delete(`C/closures/${items[pick % items.length].id}`);
  },
};

async function beginStory({ timeZone, today, frequency, serviceWeekday }) {
  await server.reset();
  await server.travelTo(`${today} 23:30`, timeZone);

  const home = await openHome(server, {
    company: { timeZone },
    plan: { frequency },
    zone: { serviceWeekday },
  });

  const story = {
    ...home,
    timeZone,
    today,
    frequency,
    jobs: await home.visits(),
    movedDays: [],
    photo: await uploadPhoto(home.owner),
    after: (days) => addDays(story.today, days),

    /** Says whether the server agreed. */
    async post(path, body) {
      const { status } = await home.owner.try.post(path, body);

      expect(status).toBeLessThan(500);

      return status < 400;
    },

    async onVisit(pick, action, body) {
      const open = story.jobs.filter(isOpen);

      if (open.length > 0)
        await story.post(
          `C/jobs/${open[pick % open.length].id}/${action}`,
          body,
        );
    },

    close: (kind, start, days) =>
      story.post('C/closures', {
        name: kind,
        kind,
        fromDate: story.after(start),
        toDate: story.after(start + days),
      }),
  };

  story.first = story.jobs[0].date;

  expect(weekdayOf(story.first)).toBe(serviceWeekday);
  expect([1, 2, 3, 4, 5, 6, 7]).toContain(daysBetween(today, story.first));

  return story;
}

function expectNoneDoubled({ jobs }) {
  const openDates = jobs.filter(isOpen).map(({ date }) => date);

  expect(openDates).toEqual([...new Set(openDates)]);
  expect(new Set(jobs.map(({ madeFor }) => madeFor)).size).toBe(jobs.length);
}

/** Every visit owed in the next eight weeks is booked, or has a reason not to be. */
async function expectNoneLost({
  owner,
  read,
  jobs,
  today,
  first,
  frequency,
  movedDays,
}) {
  const { status, pausedUntil, nextVisit } = (await read()).subscription;
  const { items: closures } = await owner.get('C/closures');

  const closureOn = (day) =>
    closures.find(({ fromDate, toDate }) => fromDate <= day && day <= toDate)
      ?.kind;
  const usualDayOf = (day) =>
    closureOn(day) === 'late' ? addDays(day, 1) : day;
  const holdsItsDay = (job) =>
    job.status !== 'cancelled' || job.cancelCause === 'office';

  // A moved day is no excuse by itself: the day that it went to needs one.
  const isExcused = (day, moves = movedDays) =>
    day <= today ||
    moves.some(
      ({ date, toDate }, index) =>
        date === day && isExcused(usualDayOf(toDate), moves.slice(index + 1)),
    ) ||
    closureOn(day) === 'dropped' ||
    (status === 'paused' && (!pausedUntil || day < pausedUntil)) ||
    jobs.some((job) => job.date === day && holdsItsDay(job));

  for (let day = first; day <= addDays(today, 56); day = addDays(day, 7)) {
    const job = jobs.find(({ madeFor }) => madeFor === day);

    if (!IS_OWED[frequency](first, day)) {
      expect(job, `no visit is owed on ${day}`).toBeUndefined();
    } else if (!job || !holdsItsDay(job)) {
      const hasReason =
        isExcused(usualDayOf(day)) ||
        Boolean(job?.movedFrom && isExcused(job.date));

      expect(hasReason, `the visit for ${day} has a reason to be missing`).toBe(
        true,
      );
    }
  }

  const coming = jobs.filter((job) => isOpen(job) && job.date >= today);

  expect(coming.filter(({ date }) => closureOn(date) === 'dropped')).toEqual(
    [],
  );
  expect(nextVisit).toBe(coming[0]?.date ?? null);

  if (
    status !== 'paused' &&
    (frequency !== 'one_time' || !jobs.some(holdsItsDay))
  ) {
    expect(nextVisit).not.toBeNull();
  }
}

const beginnings = fc.record({
  timeZone: fc.constantFrom(
    'America/New_York',
    'America/Los_Angeles',
    'America/Phoenix',
    'Pacific/Honolulu',
    'Pacific/Guam',
  ),
  // Shortly before both clock changes, a month's fifth week and a leap day.
  today: fc.constantFrom(
    '2027-03-06',
    '2027-03-27',
    '2027-10-30',
    '2028-02-22',
  ),
  frequency: fc.constantFrom('weekly', ...Object.keys(IS_OWED)),
  serviceWeekday: fc.nat(6),
});

const steps = fc.array(
  fc.tuple(
    fc.constantFrom('wait', ...Object.keys(STEPS)),
    fc.nat(24),
    fc.nat(24),
  ),
  {
    minLength: 8,
    maxLength: 14,
  },
);

test(
  'no visit is lost or doubled, whatever happens to the calendar',
  { timeout: RUNS * 30_000 },
  async () => {
    await fc.assert(
      fc.asyncProperty(beginnings, steps, async (beginning, plot) => {
        const story = await beginStory(beginning);

        for (const [name, ...numbers] of plot) {
          const known = story.jobs.map(({ id }) => id);

          await STEPS[name](story, ...numbers);

          story.jobs = await story.visits();

          expect(story.jobs.map(({ id }) => id)).toEqual(
            expect.arrayContaining(known),
          );
          expectNoneDoubled(story);

          await expectNoneLost(story);
        }
      }),
      { seed: 2027, numRuns: RUNS, endOnFailure: true },
    );
  },
);
