import { changeCustomer } from '../customers/index.js';
import { recordConsents } from '../notifications/index.js';

export async function changeConsent(ctx, customer, changes) {
  const { smsConsent, marketingEmail } = changes;

  await changeCustomer(ctx, customer, { smsConsent });

  if (marketingEmail === undefined) return;

  await recordConsents(ctx, [
    { customer, channel: 'email', granted: marketingEmail, source: 'portal' },
  ]);
  await ctx.changed(['customers']);
}
