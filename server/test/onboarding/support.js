import { giveCard } from '../support/cards.js';
import { addCustomer, openCompany, uploadPhoto } from '../support/company.js';

const PIN = { lat: 33.8444, lng: -84.474 };

export const checklistPath = ({ id }) => `C/customers/${id}/onboarding`;

/** A customer with nothing on file, whose first visit is on January 12. */
export async function newCustomer(server, details) {
  const company = await openCompany(server);
  const { owner } = company;
  const customer = await addCustomer(company, details);

  const firstJob = async () =>
    (await owner.get('C/jobs', { customerId: customer.id })).items[0];

  return {
    ...company,
    company,
    customer,
    firstJob,
    path: checklistPath(customer),

    async checklist() {
      await server.finishJobs();

      return owner.get(checklistPath(customer));
    },

    async finishSetup() {
      await giveCard(owner, customer);
      await owner.patch(`C/customers/${customer.id}`, { placement: 'curb' });
      await owner.put(`C/customers/${customer.id}/pin`, PIN);
    },

    async clean() {
      await owner.post(`C/jobs/${(await firstJob()).id}/complete`, {
        photoPaths: [await uploadPhoto(owner)],
      });
      await server.finishJobs();
    },
  };
}
