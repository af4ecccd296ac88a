import { describe, expect, it } from 'vitest';

import { openCompany } from '../support/company.js';
import { useServer } from '../support/use-server.js';
import { ANN, cleanOn, runImport } from './support.js';

const server = useServer();

describe('going live', () => {
  const OWING =
    'Name,Email,Address,Balance\nAnn,ann@example.com,5 Oak St 30301,40';

  const issued = async ({ owner }) =>
    (await owner.get('C/invoices')).items
      .filter(({ status }) => status !== 'draft')
      .map(({ amountCents }) => amountCents)
      .sort();

  it('is when reminders and billing start, and can be put off', async () => {
    const company = await openCompany(server, {
      plan: { billingMode: 'monthly' },
    });
    const { id } = await runImport(company, OWING, {
      goLiveDate: '2027-01-10',
    });

    await company.owner.patch(`C/customer-imports/${id}`, {
      goLiveDate: '2027-02-01',
    });
    await server.travelTo('2027-01-11 15:30');
    await server.travelTo('2027-01-31 12:00');

    expect(await server.emailsTo('ann@example.com')).toEqual([]);
    expect(await issued(company)).toEqual([]);
    expect((await company.owner.get('C/onboarding')).items).toEqual([]);

    await server.travelTo('2027-02-01 15:30');

    expect(await issued(company)).toEqual([4000]);
    expect(await server.emailsTo('ann@example.com')).toHaveLength(2);

    await server.travelTo('2027-02-12 12:00');

    expect(await issued(company)).toEqual([1500, 4000]);
  });

  it('holds the invoices of earlier visits until the owner decides', async () => {
    const company = await openCompany(server);
    const { owner } = company;

    await runImport(company, ANN, { goLiveDate: '2027-02-01' });
    await cleanOn(company, '2027-01-12');

    expect(await server.emailsTo('ann@example.com')).toEqual([]);
    expect(await owner.get('C/early-visits')).toMatchObject({
      count: 1,
      totalCents: 1500,
    });

    await owner.post('C/early-visits/discard');
    await cleanOn(company, '2027-01-19');
    await Promise.all([1, 2].map(() => owner.post('C/early-visits/bill')));
    await cleanOn(company, '2027-01-26');
    await cleanOn(company, '2027-02-02');

    const { items } = await owner.get('C/invoices');

    expect(
      items.map((each) => [each.serviceDate, each.status, each.number]).sort(),
    ).toEqual([
      ['2027-01-12', 'void', null],
      ['2027-01-19', 'open', 1],
      ['2027-01-26', 'draft', null],
      ['2027-02-02', 'open', 2],
    ]);
  });

  it('holds no visit where no date was named, or the owner says not to', async () => {
    const company = await openCompany(server);

    await runImport(company, ANN);
    await cleanOn(company, '2027-01-12');
    await company.owner.patch('C/early-visits', { isHeld: false });
    await runImport(company, ANN, { goLiveDate: '2027-02-01' });
    await cleanOn(company, '2027-01-19');

    expect(await issued(company)).toEqual([1500, 1500]);
  });
});
