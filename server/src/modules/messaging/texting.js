import { withSender } from '@curbloop/domain/notices/texts';
import { OFFICE } from '@curbloop/domain/roles';

import { conflict, t } from '#platform';

import { alertUsers, retryDeliveries } from '../notifications/index.js';
import { postFromCustomer } from './inbox.js';
import { Thread } from './models.js';
import { reviseMessage } from './posting.js';

/** A text can't hold a photo, so it links to the thread instead. */
export const asText = (ctx, customer, { text, photoPath }) => ({
  customer,
  channel: 'sms',
  text: withSender(text || t('We sent you a photo.'), ctx.company.name),
  ...(photoPath && { path: '/messages', signIn: true }),
});

export async function retryMessage(ctx, locked) {
  const retried = await retryDeliveries(ctx, locked.message.deliveryIds);

  if (retried.length === 0) {
    throw conflict('not_failed', t('Only a failed message can be retried'));
  }

  return reviseMessage(ctx, locked, {});
}

// Of several homes with one number, the reply is about the one last texted.
const THREAD_OF_NUMBER = `
  SELECT threads.id FROM customers
  JOIN threads ON threads.company_id = $companyId AND customer_id = customers.id
  WHERE customers.company_id = $companyId AND phone = $from
  ORDER BY (
      SELECT max(settled_at) FROM deliveries
      WHERE company_id = $companyId AND user_id = customers.user_id
        AND channel = 'sms' AND status = 'sent'
    ) DESC NULLS LAST,
    customers.status = 'active' DESC, active_at DESC
  LIMIT 1`;

export async function receiveText(ctx, { from, text, keyword }) {
  const [found] = await ctx.sql(THREAD_OF_NUMBER, { from });
  const words = text.trim() || t('(A text with no words, perhaps a picture)');

  if (found) {
    const thread = await Thread.of(ctx).find(found.id, { lock: true });
    const details = keyword && { keyword };

    await postFromCustomer(ctx, thread, {
      text: words,
      channel: 'sms',
      details,
    });
  } else if (!keyword) {
    await alertUsers(
      ctx,
      { roles: OFFICE },
      {
        kind: 'message',
        title: (reader) =>
          reader.t('Text from {{phone}}, who is not a customer', {
            phone: reader.format.phone(from),
          }),
        body: words,
      },
    );
  }
}
