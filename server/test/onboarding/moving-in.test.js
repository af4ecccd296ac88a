import { Customer } from '@curbloop/server/modules/customers';
import { startSubscriptions } from '@curbloop/server/modules/schedule';
import { describe, expect, it } from 'vitest';

import { giveCard } from '../support/cards.js';
import { addCustomer, openCompany } from '../support/company.js';
import { signInAs } from '../support/people.js';
import { useServer } from '../support/use-server.js';
import { checklistPath } from './support.js';

const server = useServer();

async function importCustomers(company, people) {
  const ctx = await server.contextOf(company.owner);
  const leads = [];

  for (const person of people) {
    leads.push(await addCustomer(company, { planId: null, ...person }));
  }

  await ctx.transaction(async () => {
    const customers = await Customer.of(ctx).update({ origin: 'import' });
    const entries = customers.map((customer) => ({
      customer,
      plan: company.plan,
    }));

    await startSubscriptions(ctx, entries, { origin: 'import' });
  });

  return leads;
}

describe('imported customers', () => {
  it('hear nothing until the owner tells them, who then sees who added a card', async () => {
    const company = await openCompany(server);
    const { owner } = company;
    const [ana] = await importCustomers(company, [
      { name: 'Ana' },
      { name: 'Ben', email: 'ben@example.invalid' },
      { name: 'Cy', email: null },
    ]);

    const tell = (body) => owner.post('C/onboarding/imported/notices', body);

    await server.travelTo('2027-01-09 12:00');

    expect((await owner.get('C/onboarding')).items).toEqual([]);
    expect(await server.emailsTo(ana.email)).toEqual([]);

    expect(await tell()).toMatchObject({ sent: 2, unreachable: 1 });
    expect(await tell()).toMatchObject({ sent: 0 });
    expect(await tell({ state: 'waiting' })).toMatchObject({
      sent: 0,
      alreadyToday: 2,
    });
    expect(await server.emailsTo(ana.email)).toHaveLength(1);

    const portal = await signInAs(server, ana);

    expect((await portal.get(checklistPath(ana))).tasks).toEqual(['card']);

    await giveCard(portal, ana);

    const first = await owner.get('C/onboarding/imported', { limit: 2 });
    const second = await owner.get('C/onboarding/imported', {
      cursor: first.nextCursor,
    });

    expect([...first.items, ...second.items]).toMatchObject([
      { name: 'Ana', state: 'done' },
      { name: 'Ben', state: 'waiting', hasFailed: true },
      { name: 'Cy', state: 'untold', isReachable: false },
    ]);
    expect(await owner.get('C/onboarding/imported/summary')).toEqual({
      untold: 1,
      waiting: 1,
      done: 1,
      unreachable: { untold: 1, waiting: 0 },
    });
  });
});

describe("the owner's guide", () => {
  it("is ticked off by the company's records, or by the owner", async () => {
    const company = await openCompany(server);
    const { owner } = company;

    expect((await owner.get('C/onboarding/guide')).steps).toEqual({
      plan: true,
      zone: true,
      depot: false,
      addressFile: false,
      customers: false,
      driver: false,
      signUpLink: false,
    });

    await addCustomer(company);
    await owner.patch('C', {
      depot: { address: '1 Depot St, Atlanta, GA 30301' },
    });

    const { steps } = await owner.patch('C/onboarding/guide', {
      skipsAddressFile: true,
      drivesAlone: true,
      sharedLink: true,
    });

    expect(Object.values(steps)).not.toContain(false);
  });
});
