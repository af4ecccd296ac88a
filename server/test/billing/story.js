import { giveCard } from '../support/cards.js';
import { addCustomer, openCompany, uploadPhoto } from '../support/company.js';
import { signInAs } from '../support/people.js';

export const APPROVED = { declines: false };
export const DECLINING = { declines: true };

/** One customer's dealings with a company, through the API and the processor. */
export async function joinStory(server, company, { card, details } = {}) {
  const customer = await addCustomer(company, details);
  const customerId = customer.id;

  const story = {
    ...company,
    customer,

    /** Posts to one of the customer's own routes, such as `pause`. */
    post: (action, body) =>
      story.owner.post(`C/customers/${customerId}/${action}`, body),

    /** Lets so long pass that the owner has to sign in again. */
    async returnOn(wallTime) {
      await server.travelTo(wallTime);

      story.owner = await signInAs(server, story.owner);
    },

    wallet: () => story.owner.get(`C/customers/${customerId}/wallet`),

    subscription: async () =>
      (await story.owner.get('C/subscriptions', { customerId })).items[0],

    jobs: async (status = 'scheduled') =>
      (await story.owner.get('C/jobs', { customerId, status })).items,

    async giveCard(newCard) {
      await giveCard(story.owner, customer, newCard);
      await server.finishJobs();
    },

    async giveGift(initialCents) {
      const { code } = await story.owner.post('C/gift-cards', {
        kind: 'physical',
        initialCents,
      });

      return story.owner.post('C/gift-cards/redeem', { code, customerId });
    },

    giveCredit: (cents) => story.post('credits', { cents, reason: 'Goodwill' }),

    /** Oldest first, once the queue is idle. */
    async invoices() {
      await server.finishJobs();

      return (
        await story.owner.get('C/invoices', { customerId })
      ).items.reverse();
    },

    async read({ id }) {
      await server.finishJobs();

      return story.owner.get(`C/invoices/${id}`);
    },

    /** Completes a visit, by default the next, and gives the newest invoice. */
    async visit(jobId) {
      const id = jobId ?? (await story.jobs())[0].id;

      story.photoPath ??= await uploadPhoto(story.owner);

      await story.owner.post(`C/jobs/${id}/complete`, {
        photoPaths: [story.photoPath],
      });

      return (await story.invoices()).at(-1);
    },

    /** Acts on an invoice, and gives `{status, body}`. */
    act: ({ id }, action, body, headers) =>
      story.owner.try.post(`C/invoices/${id}/${action}`, body, headers),
  };

  if (card) await story.giveCard(card);

  return story;
}

export const startStory = async (server, { plan, zone, ...customer } = {}) =>
  joinStory(server, await openCompany(server, { plan, zone }), customer);

/** What the processor saw, as lines such as "charge 2000 succeeded". */
export async function processorLog(server) {
  await server.finishJobs();

  return (await server.billing.movements()).map(
    ({ kind, cents, status }) => `${kind} ${cents} ${status}`,
  );
}

/** The processor acts on the next call, and is then not heard from. */
export function loseTouchAfterNextCall({ billing }) {
  billing.losesAnswer = () => {
    billing.losesAnswer = () => false;
    billing.isDown = true;

    return true;
  };
}
