import { Customer } from '../../customers/index.js';
import { findMerges } from '../visits/move.js';

const PREVIEW_ROWS = 50;

/** Who some `{job, date}` changes would affect. A null date drops the visit. */
export async function previewChanges(ctx, changes, alsoTold = []) {
  const { merged } = await findMerges(
    ctx,
    changes.filter(({ date }) => date),
  );
  const told = changes.filter(({ cancelCause }) => !cancelCause);
  const customerIds = [
    ...new Set([...told.map(({ job }) => job.customerId), ...alsoTold]),
  ];
  const shown = changes.slice(0, PREVIEW_ROWS);

  const customers = await Customer.of(ctx).byIds(
    shown.map(({ job }) => job.customerId),
  );

  return {
    visitCount: changes.length,
    customerCount: customerIds.length,
    mergedCount: merged.length,
    noEmailCount: await Customer.of(ctx).count({
      where: { id: customerIds, email: null },
    }),
    visits: shown.map(({ job, date }) => ({
      id: job.id,
      name: customers.get(job.customerId).name,
      streetLine: customers.get(job.customerId).streetLine,
      date: job.date,
      toDate: date,
    })),
  };
}
