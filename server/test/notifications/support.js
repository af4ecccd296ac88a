import {
  defineNotice,
  Delivery,
  notifyCustomers,
  sendToCustomers,
} from '@curbloop/server/modules/notifications';

import { addCustomer, openCompany } from '../support/company.js';

export const PHONE = '+14045550142';

export const NOTE = defineNotice({
  kind: 'test_note',
  title: 'Note',
  subject: 'A note for {{firstName}}',
  body: 'Hi {{name}}, we come on {{day}}.',
  fields: { day: 'Day' },
  sample: { day: 'Tuesday' },
  action: 'See more',
});

/** A company, and a lead: someone to whom nothing has been sent yet. */
export async function setUp(server, details) {
  const company = await openCompany(server);
  const ctx = await server.contextOf(company.owner);

  const addLead = (lead) =>
    addCustomer(company, { planId: null, phone: PHONE, ...lead });
  const customer = await addLead(details);

  return {
    ...company,
    ctx,
    customer,
    addLead,

    notify: (extras) =>
      notifyCustomers(ctx, NOTE, [
        { customer, values: { day: 'Tuesday' }, ...extras },
      ]),

    send: (message) =>
      sendToCustomers(ctx, [
        { customer, subject: 'Offer', text: 'Hello', ...message },
      ]),

    /** Each delivery so far, as "channel status reason". */
    async outcomes() {
      await server.finishJobs();

      const deliveries = await Delivery.of(ctx).findAll({ order: ['id'] });

      return deliveries.map(({ channel, status, reason }) =>
        [channel, status, reason].filter(Boolean).join(' '),
      );
    },
  };
}
