import { changeCustomers, Customer } from '@curbloop/server/modules/customers';

import { giveCard } from '../support/cards.js';
import {
  addCustomer,
  openCompany,
  uploadPhoto,
  WEEKLY,
} from '../support/company.js';
import { hire, signInAs } from '../support/people.js';

export const TODAY = '2027-02-16';

const ONE_BIN = [{ type: 'trash', count: 1 }];

/**
 * Six weeks of a small company with 10% sales tax, up to 1 pm on February 16.
 *
 *   Ada  weekly, $20. Paid on January 12, and $5.50 was refunded in February.
 *   Bo   weekly, $15. Today's charge was declined.
 *   Cy   $40 a month, in the Wednesday zone. Paid twice.
 *   Di   weekly, $20. No card. Cleaned today, and waits for a reply.
 *   Ed   one time, $69. Cleaned and paid in January.
 *   Flo  weekly, $20. Paused on January 8, and resumed in February.
 *   Gus, Hal  cancelled in February.
 *   Ivy  paused on January 8, and cancelled in February.
 *   Jo   paused in February.
 *   Kit  every 2 weeks, $25. Referred by Ada today, with a mistyped email.
 *   Three more are on the waitlist.
 */
export async function runSmallCompany(server) {
  const company = await openCompany(server);
  const homes = {};

  let { owner } = company;
  let driver = await hire(server, owner, 'driver');

  async function at(wallTime) {
    await server.travelTo(wallTime);

    owner = await signInAs(server, owner);
    driver = await signInAs(server, driver);
  }

  async function join(name, { plan, card, ...details } = {}) {
    const chosen = plan
      ? await owner.post('C/plans', { ...WEEKLY, binsIncluded: 2, ...plan })
      : company.plan;

    homes[name] = await addCustomer(
      { owner, plan: chosen },
      { name, ...details },
    );

    if (card) await giveCard(owner, homes[name], card);
  }

  const act = (name, action, body) =>
    owner.post(`C/customers/${homes[name].id}/${action}`, body);

  async function visitOf(name, date) {
    const query = { customerId: homes[name].id, date };

    return (await owner.get('C/jobs', query)).items[0].id;
  }

  const complete = async (client, name, date) =>
    client.post(`C/jobs/${await visitOf(name, date)}/complete`, {
      photoPaths: [await uploadPhoto(client)],
    });

  async function planRoute(date) {
    const { items } = await owner.post('C/routes/auto-assign', { date });

    await owner.post(`/routes/${items[0].id}/optimize`);

    return owner.post(`C/routes/${items[0].id}/publish`);
  }

  await owner.put('C/sales-tax', { percent: 10 });
  await owner.post('C/zones', {
    name: 'Wednesday zone',
    postcodes: ['30305'],
    serviceWeekday: 3,
  });

  await join('Ada', { card: {} });
  await join('Bo', { card: { declines: true }, bins: ONE_BIN });
  await join('Cy', {
    card: {},
    address: '5 Oak St, Atlanta, GA 30305',
    plan: { name: 'By the month', billingMode: 'monthly', priceCents: 4000 },
  });
  await join('Ed', {
    card: {},
    plan: { name: 'Once', frequency: 'one_time', priceCents: 6900 },
  });

  for (const name of ['Di', 'Flo', 'Gus', 'Hal', 'Ivy', 'Jo']) await join(name);

  for (const [number, zip] of ['30030', '30030', '30060'].entries()) {
    await owner.post('C/customers', {
      name: 'Waiting',
      address: `${number + 1} Far Rd, GA ${zip}`,
    });
  }

  await act('Flo', 'pause');
  await act('Ivy', 'pause');

  await at('2027-01-13 12:00');
  await complete(owner, 'Ada', '2027-01-12');
  await complete(owner, 'Ed', '2027-01-12');

  await at('2027-02-12 09:00');
  await act('Flo', 'resume');
  await act('Gus', 'cancel', { reason: 'Too expensive' });
  await act('Hal', 'cancel', { reason: 'Bought a hose' });
  await act('Ivy', 'cancel');
  await act('Jo', 'pause');

  const overdue = await owner.get('C/jobs', { status: 'overdue', limit: 200 });

  await owner.post('C/overdue-jobs/cancel', {
    jobIds: overdue.items.slice(2).map(({ id }) => id),
  });

  const paid = await owner.get('C/invoices', { customerId: homes.Ada.id });

  await owner.post(`C/invoices/${paid.items[0].id}/refund`, { cents: 550 });

  const route = await planRoute(TODAY);

  await planRoute('2027-02-23');
  await owner.post(`C/jobs/${await visitOf('Ada', '2027-02-23')}/reschedule`, {
    date: '2027-02-25',
  });

  await at(`${TODAY} 09:00`);
  await complete(driver, 'Ada', TODAY);
  await complete(driver, 'Bo', TODAY);

  await at(`${TODAY} 13:00`);
  await complete(driver, 'Di', TODAY);

  await join('Kit', {
    email: 'kit@mail.invalid',
    address: '7 Oak St, Atlanta, GA 30305',
    plan: { name: 'Every 2 weeks', frequency: 'biweekly', priceCents: 2500 },
  });

  const ctx = await server.contextOf(owner);
  const kit = await Customer.of(ctx).find(homes.Kit.id);

  await ctx.transaction(() =>
    changeCustomers(ctx, [
      { customer: kit, changes: { referredBy: homes.Ada.id } },
    ]),
  );

  const di = await signInAs(server, homes.Di);
  const [thread] = (await di.get('C/threads')).items;
  const lastStop = await visitOf('Flo', TODAY);

  await di.post(`C/threads/${thread.id}/messages`, { text: 'Can I pay cash?' });
  await driver.post('C/stop-reports', {
    reason: 'bins_not_out',
    jobId: lastStop,
    routeId: route.id,
  });
  await server.finishJobs();

  return { owner, driver, homes, lastStop };
}
