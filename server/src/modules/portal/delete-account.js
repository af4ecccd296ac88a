import { mustPayBeforeLeaving } from '@curbloop/domain/portal';

import { conflict, t } from '#platform';

import { balancesOf } from '../billing/index.js';
import { eraseCustomer } from '../customers/index.js';
import { endAnyPlan } from './plan.js';

export async function deleteAccount(ctx, customer) {
  // First, as it may bill a month that has begun. A refusal undoes it.
  await endAnyPlan(ctx, customer);

  const { owedCents } = (await balancesOf(ctx, [customer.id])).get(customer.id);
  const minChargeCents = ctx.billing?.minChargeCents;

  if (mustPayBeforeLeaving({ owedCents, minChargeCents })) {
    throw conflict(
      'unpaid',
      t(
        'Pay what is owed before deleting your account. You can cancel your plan meanwhile.',
      ),
    );
  }

  await eraseCustomer(ctx, customer);
}
