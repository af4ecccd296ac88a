import { enterCard } from '../support/cards.js';
import { createClient } from '../support/client.js';
import { openCompany } from '../support/company.js';
import { emailedCodeFor } from '../support/people.js';

export const ANA = {
  name: 'Ana Ruiz',
  email: 'ana@example.com',
  address: '418 Maple Ave, Atlanta, GA 30301',
};

export const BEN = {
  name: 'Ben Okafor',
  email: 'ben@example.com',
  address: '77 Laurel Ct, Atlanta, GA 30301',
};

/** A company, and someone at its sign-up form, who is Ana unless told otherwise. */
export async function openForm(server, options) {
  const company = await openCompany(server, options);
  const { owner, plan } = company;
  const at = (path) => `/public/${owner.slug}/${path}`;

  const order = (changes) => ({
    ...ANA,
    planId: plan.id,
    bins: [{ type: 'trash', count: 2 }],
    acceptTerms: true,
    ...changes,
  });

  return {
    ...company,
    at,
    order,

    enroll: (changes, client = server.nobody) =>
      client.post(at('enrollments'), order(changes)),

    tryEnroll: (changes, client = server.nobody) =>
      client.try.post(at('enrollments'), order(changes)),

    customers: async () => (await owner.get('C/customers')).items,

    async saveCard() {
      const setup = await server.nobody.post(at('card-setups'));

      await enterCard(setup);

      return setup.id;
    },

    /** Signs in with the code that was last emailed, and gives their client. */
    async proveEmail({ email, address }) {
      const code = await emailedCodeFor(server, email);
      const signIn = await server.nobody.post(at('sign-ins'), {
        email,
        code,
        address,
      });

      return createClient(server.url, signIn);
    },
  };
}

/** The link in the latest email to someone. */
export const emailedLink = async (server, { email }) =>
  /\S+\/link\/\S+/.exec((await server.emailsTo(email)).at(-1).text)[0];

export const issueGift = (owner, initialCents = 2500) =>
  owner.post('C/gift-cards', {
    kind: 'digital',
    initialCents,
    recipientEmail: 'gift@example.com',
  });
