import sumBy from 'lodash/sumBy.js';

import { countHeldUpPayments } from '../billing/index.js';
import { countHeldUp } from '../notifications/index.js';

/** What waits for a service that is down. No service is asked how it is. */
export async function readHeldUp(ctx) {
  const messages = await countHeldUp(ctx);

  const countOn = (channel) =>
    sumBy(
      messages.filter((group) => group.channel === channel),
      'count',
    );

  return {
    ...(await countHeldUpPayments(ctx)),
    emails: countOn('email'),
    texts: countOn('sms'),
  };
}
