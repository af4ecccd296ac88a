import { access } from '@curbloop/server/modules/accounts';

import { Shift } from '../../server/src/modules/fieldwork/models.js';
import { recordPosition } from '../../server/src/modules/fieldwork/positions.js';

const REPORT_EVERY_MS = 30_000;

async function report(server) {
  const { companyId } = await server.store.get('state', 'demo');
  const { parked = [] } = (await server.store.get('state', 'trucks')) ?? {};
  const ctx = await access.enter(server.ctx, companyId);

  // A truck that someone has since moved, or taken off shift, is theirs.
  for (const truck of parked) {
    const shift = await Shift.of(ctx).findOne({ where: truck });

    if (shift) await recordPosition(ctx, shift.driverId, shift);
  }
}

/** Stands in for the demo drivers' phones, so that their trucks stay in sight. */
export async function keepTrucksReporting(server) {
  await report(server);

  setInterval(
    () => report(server).catch(console.error),
    REPORT_EVERY_MS,
  ).unref();
}
