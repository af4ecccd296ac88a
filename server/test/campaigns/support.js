import { addCustomer, openCompany } from '../support/company.js';

export const PHONE = '+14045550142';

export const email = (delayDays, name) => ({
  delayDays,
  channel: 'email',
  template: `Drip: ${name}.`,
});

export const text = (delayDays, name) => ({
  ...email(delayDays, name),
  channel: 'sms',
});

const namesIn = (messages) =>
  messages.flatMap((message) => /Drip: (.+?)\./.exec(message.text)?.[1] ?? []);

export async function setUp(server) {
  const company = await openCompany(server);
  const { owner } = company;

  return {
    ...company,

    add: (details) =>
      addCustomer(company, { phone: PHONE, smsConsent: true, ...details }),

    start: (trigger, steps, audienceFilter = {}) =>
      owner.post('C/campaigns', {
        name: 'Drip',
        kind: 'drip',
        trigger,
        steps,
        audienceFilter,
        status: 'active',
      }),

    change: ({ id }, changes) => owner.patch(`C/campaigns/${id}`, changes),

    async read({ id }, part = '') {
      await server.finishJobs();

      return owner.get(`C/campaigns/${id}${part}`);
    },

    /** The names of the steps that reached someone. */
    emailed: async (customer) => namesIn(await server.emailsTo(customer.email)),
    texted: async (phone = PHONE) => namesIn(await server.textsTo(phone)),
  };
}
