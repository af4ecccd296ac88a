import { readdir } from 'node:fs/promises';

import { addDays } from '@curbloop/domain/dates';
import { seededRandom } from '@curbloop/domain/random';
import { access } from '@curbloop/server/modules/accounts';

import { foundCompany } from './company.js';
import { dayOf, timeOn } from './times.js';

const STEPS = new URL('steps/', import.meta.url);

/** So few customers fill three trucks only if most are cleaned every week. */
const DEMO_SIZE = {
  customers: 400,
  historyDays: 365,
  foundingShare: 0.3,
  trucks: 3,
  worksWeekends: true,
  weeklyShare: 0.76,
  otherFrequencies: { biweekly: 5, every_4_weeks: 3, quarterly: 1 },
};

async function loadSteps() {
  const names = (await readdir(STEPS)).sort();

  return Promise.all(names.map((name) => import(new URL(name, STEPS).href)));
}

function createHelpers(server) {
  const random = seededRandom(30301);

  return {
    random,

    pick: (items) => items[Math.floor(random() * items.length)],

    /** Runs work with the clock set back to an instant. */
    async at(instant, work) {
      const offsetMs = server.clock.now() - Date.now();

      server.clock.set(instant);

      try {
        return await work();
      } finally {
        server.clock.set(Date.now() + offsetMs);
      }
    },
  };
}

/** The context in which a member or a customer acts. */
function actingAs(ctx, { id, userId, name, role = 'customer' }) {
  const ids = role === 'customer' ? { customerId: id } : { memberId: id };

  return ctx.for(ctx.company, { userId, name, role, ...ids });
}

/**
 * Runs the files in `steps/`, in name order, in one transaction. A step exports
 * any of three phases, and each phase runs through every step before the next:
 *
 * - `seed(demo)`: on the first start, what the company is made of.
 * - `catchUp(demo)`: on the first start of each day, what happened from
 *   `demo.since` up to now, leaving today's work under way.
 * - `garnish(demo)`: on the first start, what rests on that history.
 *
 * Tests and benchmarks change any part of its size.
 */
export async function bringDemoUpToDate(server, sizeChanges) {
  const size = { ...DEMO_SIZE, ...sizeChanges };
  const saved = await server.store.get('state', 'demo');
  const today = dayOf(server.clock.now());

  if (saved?.day >= today) return;

  const steps = await loadSteps();
  const helpers = createHelpers(server);
  const since = saved?.day ?? addDays(today, -size.historyDays);
  const phases = saved ? ['catchUp'] : ['seed', 'catchUp', 'garnish'];

  const found = () =>
    helpers.at(timeOn(since, '08:00'), () => foundCompany(server.ctx, size));

  const companyId = await server.ctx.transaction(async () => {
    const id = saved?.companyId ?? (await found()).id;
    const ctx = await access.enter(server.ctx, id);
    const as = (person) => actingAs(ctx, person);
    const demo = { ...helpers, server, ctx, as, size, since, today };

    for (const phase of phases) {
      for (const step of steps) await step[phase]?.(demo);

      // The planner would otherwise take these tables to be empty.
      await ctx.database.sql('ANALYZE');
    }

    return id;
  });

  await server.store.set('state', 'demo', { companyId, day: today });
}
