import { addressTo } from '@curbloop/domain/messaging/messages';

import { notFound } from '#platform';

import { Customer } from '../customers/index.js';
import { consentsOf, sendToCustomers } from '../notifications/index.js';
import { postToCustomers } from './customer-threads.js';
import { searchTextOf } from './posting.js';
import { asText } from './texting.js';
import { emailTimeFor } from './unread-emails.js';

async function loadRecipients(ctx, customerIds) {
  const customers = await Customer.of(ctx).byIds(customerIds, {
    attributes: ['id', 'userId', 'name', 'email', 'phone', 'erasedAt'],
    raw: true,
  });

  if (customers.size < new Set(customerIds).size) throw notFound();

  return [...customers.values()].filter(({ erasedAt }) => !erasedAt);
}

/** Texts those who agreed to it, and gives delivery ids by customer. */
async function textWhoAgreed(ctx, customers, textFor) {
  const consents = await consentsOf(ctx, customers);
  const texts = await sendToCustomers(
    ctx,
    customers
      .filter(({ id }) => consents.get(id)?.sms)
      .map((customer) => asText(ctx, customer, { text: textFor(customer) })),
  );

  return new Map(texts.map(({ id, customerId }) => [customerId, id]));
}

/** Sends one message to many, each in their own thread. */
export async function messageCustomers(ctx, { customerIds, text, channel }) {
  const customers = await loadRecipients(ctx, customerIds);
  const textFor = ({ name }) => addressTo(text, name);

  const texted =
    channel === 'sms' && ctx.notifier.sendSms
      ? await textWhoAgreed(ctx, customers, textFor)
      : new Map();

  await postToCustomers(
    ctx,
    customers.map((customer, index) => ({
      customerId: customer.id,
      kind: 'text',
      senderId: ctx.actor.userId,
      text: textFor(customer),
      // A search finds it once, not once for each customer.
      searchText: index === 0 ? searchTextOf(textFor(customer)) : null,
      channel: texted.has(customer.id) ? 'sms' : 'app',
      deliveryIds: texted.has(customer.id) ? [texted.get(customer.id)] : [],
    })),
    { emailAt: emailTimeFor(ctx, 'bulk') },
  );
  await ctx.changed(['threads'], { customerIds });

  return { customers: customers.length, texts: texted.size };
}
