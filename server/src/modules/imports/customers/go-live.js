/** The day on which an import's reminders and monthly billing start. */
import { addDays, addMonths } from '@curbloop/domain/dates';

import { conflict, t } from '#platform';

import {
  holdEarlyVisitsByDefault,
  moveOpeningBalances,
  restartCycles,
} from '../../billing/index.js';
import { moveGoLive, refuseIfPast } from '../../schedule/index.js';
import { ImportedCustomer } from './models.js';

/** The first of a month that is at least a week away. */
export const suggestedGoLive = (today) =>
  addMonths(`${addDays(today, 7).slice(0, 8)}01`, 1);

export async function changeGoLive(ctx, record, goLiveDate) {
  refuseIfPast(ctx, goLiveDate, 'goLiveDate');

  if (record.goLiveDate <= ctx.today()) {
    throw conflict('already_live', t('These customers have already gone live'));
  }

  const opened = await ImportedCustomer.of(ctx).findAll({
    where: { importId: record.id, openedAccount: true },
    attributes: ['customerId'],
    raw: true,
  });
  const customerIds = opened.map(({ customerId }) => customerId);

  await restartCycles(ctx, await moveGoLive(ctx, customerIds, goLiveDate));
  await moveOpeningBalances(ctx, customerIds, goLiveDate);
  await holdEarlyVisitsByDefault(ctx);
  await ctx.changed(['customer-imports', 'customers', 'invoices']);

  return record.update({ goLiveDate });
}
