import { addCustomer, openCompany, uploadPhoto } from '../support/company.js';
import { hire, signInAs } from '../support/people.js';

const short = (date) => date.replace(/^2027-/, '');

/** A customer and ways to look at their visits. Dates in 2027 are "01-12". */
export async function addHome(server, company, details) {
  const { owner } = company;
  const customer = await addCustomer(company, details);
  const path = `C/customers/${customer.id}`;

  const list = async (resource, query) =>
    (
      await owner.get(resource, {
        customerId: customer.id,
        limit: 200,
        ...query,
      })
    ).items;

  const visits = (query) => list('C/jobs', query);

  return {
    ...company,
    customer,
    path,
    visits,
    self: await signInAs(server, customer),
    read: () => owner.get(path),
    invoices: () => list('C/invoices'),

    visitOn: async (day) => (await visits({ date: `2027-${day}` }))[0],

    /** The next `count` dates that are still to be served. */
    dates: async (count) =>
      (await visits({ status: 'pending' }))
        .slice(0, count)
        .map(({ date }) => short(date)),

    mail: async (pattern) =>
      (await server.emailsTo(customer.email)).filter(({ subject }) =>
        pattern.test(subject),
      ),
  };
}

export const openHome = async (server, options) =>
  addHome(server, await openCompany(server, options));

export const complete = async (client, job, details) =>
  client.post(`C/jobs/${job.id}/complete`, {
    photoPaths: [await uploadPhoto(client)],
    ...details,
  });

/** Hires a driver and publishes their route for January 12. */
export async function sendDriver(server, { owner }) {
  const driver = await hire(server, owner, 'driver');
  const { items } = await owner.post('C/routes/auto-assign', {
    date: '2027-01-12',
  });

  await owner.post(`C/routes/${items[0].id}/publish`);

  return driver;
}
