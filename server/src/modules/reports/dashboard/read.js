import { Plan } from '../../catalog/index.js';
import { attentionFigures } from './attention.js';
import { customerFigures, leaverFigures } from './customers.js';
import { moneyFigures } from './money.js';
import { visitFigures } from './visits.js';

// They run side by side, each a query at a time, which leaves most of the
// database's connections to other requests.
const PARTS = [
  customerFigures,
  leaverFigures,
  moneyFigures,
  visitFigures,
  attentionFigures,
];

export async function readDashboard(ctx) {
  const [plans, ...parts] = await Promise.all([
    Plan.of(ctx).count(),
    ...PARTS.map((read) => read(ctx)),
  ]);

  return Object.assign({ date: ctx.today(), hasPlans: plans > 0 }, ...parts);
}
