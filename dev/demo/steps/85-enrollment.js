import { STEPS } from '@curbloop/domain/enrollment/signup';
import { Customer } from '@curbloop/server/modules/customers';

import {
  ownerChoices,
  Signup,
} from '../../../server/src/modules/enrollment/models.js';

const TERMS =
  "Please leave your bins empty and within reach of the street. We can't clean bins that hold paint, oil or concrete.";

const LAST_STEPS = { waitlist: 'address', lead: 'review' };

/** Where those who left no name stopped, in proportion. */
const EXITS = ['address', 'address', 'address', 'plan', 'plan', 'details'];

/** Each customer's own visit to the form, and a few by people who left. */
function visitsAround({ pick }, { id, status, source, referredBy, createdAt }) {
  const visit = (step) => ({
    source: source ?? (referredBy && 'referral'),
    step: STEPS.indexOf(step),
    isWaitlisted: false,
    createdAt,
  });

  const lost = pick(referredBy ? [0, 0, 1] : [0, 1, 2, 2, 3, 4]);

  return [
    {
      ...visit(LAST_STEPS[status] ?? 'done'),
      customerId: id,
      isWaitlisted: status === 'waitlist',
    },
    ...Array.from({ length: lost }, () => visit(pick(EXITS))),
  ];
}

export async function garnish(demo) {
  const { ctx } = demo;
  const customers = await Customer.of(ctx).findAll({
    where: { origin: 'online' },
    raw: true,
  });

  await ownerChoices.change(ctx, { terms: TERMS });
  await Signup.of(ctx).createMany(
    customers.flatMap((customer) => visitsAround(demo, customer)),
  );
}
