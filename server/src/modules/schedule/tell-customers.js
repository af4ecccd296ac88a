import { addDays } from '@curbloop/domain/dates';
import { msg } from '@curbloop/domain/language';

import { Customer } from '../customers/index.js';
import { notifyCustomers } from '../notifications/index.js';
import { Closure } from './models.js';
import { movedNotice } from './notices.js';

async function notYetLive(ctx, customerIds) {
  const rows = await ctx.sql(
    `SELECT customer_id AS id FROM subscriptions
     WHERE company_id = $companyId AND customer_id = ANY($customerIds)
       AND status <> 'cancelled' AND go_live_date > $today`,
    { customerIds, today: ctx.today() },
  );

  return rows.map(({ id }) => id);
}

/**
 * Sends `{customerId, values, …}` letters: each customer's first, and none to
 * an imported customer before their go-live date.
 */
export async function tellCustomers(ctx, notice, letters) {
  if (letters.length === 0) return;

  const letterTo = new Map(
    letters
      .toReversed()
      .map(({ customerId, ...letter }) => [customerId, letter]),
  );

  for (const id of await notYetLive(ctx, [...letterTo.keys()])) {
    letterTo.delete(id);
  }

  const customers = await Customer.of(ctx).byIds(letterTo.keys(), {
    raw: true,
  });

  await notifyCustomers(
    ctx,
    notice,
    [...customers.values()].map((customer) => ({
      customer,
      path: '/visits',
      ...letterTo.get(customer.id),
    })),
  );
}

export const tellOfMoves = (ctx, moves, reason) =>
  tellCustomers(
    ctx,
    movedNotice,
    moves.map(({ job, fromDate }) => ({
      customerId: job.customerId,
      values: (reader) => ({
        oldDate: reader.format.date(fromDate),
        date: reader.format.date(job.date),
        reason: reason?.(reader) ?? '',
      }),
    })),
  );

/** Tells of visits that a holiday week has made late, once for each holiday. */
export async function tellOfDelays(ctx, visits) {
  const closures = await Closure.of(ctx).byIds(
    visits.map(({ closureId }) => closureId),
  );

  await tellCustomers(
    ctx,
    movedNotice,
    visits.map(({ customerId, closureId, date }) => ({
      customerId,
      key: closureId,
      values: ({ format, t }) => ({
        oldDate: format.date(addDays(date, -1)),
        date: format.date(date),
        reason: t(msg('We are running a day late for {{name}}.'), {
          name: closures.get(closureId).name,
        }),
      }),
    })),
  );
}
