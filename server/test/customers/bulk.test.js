import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';

import { addCustomer, openCompany } from '../support/company.js';
import { useServer } from '../support/use-server.js';

const server = useServer();

describe('tagging in bulk', () => {
  it('covers a whole filter but for those left out, in the known spelling', async () => {
    const company = await openCompany(server);
    const { owner } = company;

    await addCustomer(company, { name: 'Ann', tags: ['VIP'] });
    await addCustomer(company, { name: 'Bob', tags: ['Old', 'HOA'] });
    await addCustomer(company, { name: 'Cy', planId: null });

    const spared = await addCustomer(company, { name: 'Di' });

    const answer = await owner.post('C/customer-tags', {
      filter: { status: 'active' },
      exceptIds: [spared.id],
      add: ['vip'],
      remove: ['OLD'],
    });
    const { items } = await owner.get('C/customers');

    expect(answer).toEqual({ updated: 1 });
    expect(items.map(({ tags }) => tags)).toEqual([
      ['VIP'],
      ['HOA', 'VIP'],
      [],
      [],
    ]);
  });

  it('never widens an empty, mistyped or foreign selection to everyone', async () => {
    const company = await openCompany(server);
    const stranger = await addCustomer(await openCompany(server));
    const tag = (selection) =>
      company.owner.try.post('C/customer-tags', { ...selection, add: ['VIP'] });

    await addCustomer(company);

    expect((await tag({})).status).toBe(422);
    expect((await tag({ filter: { zone: 'North' } })).status).toBe(422);
    expect((await tag({ customerIds: [] })).body).toEqual({ updated: 0 });
    expect((await tag({ customerIds: [stranger.id] })).status).toBe(404);
    expect((await company.owner.get('C/customer-tags')).items).toEqual([]);
  });
});

describe('the export', () => {
  it('has a row for each match, with formulas as text and no gate codes', async () => {
    const company = await openCompany(server);

    await addCustomer(company, { planId: null });
    await addCustomer(company, {
      name: '=1+1',
      phone: '4045550123',
      notes: 'Zoë says "hi",\nthen waves',
      gateCode: 'sesame',
    });

    const csv = await company.owner.post('C/customer-exports', {
      filter: { status: 'active' },
    });

    expect(csv).not.toContain('sesame');
    expect(parse(csv, { columns: true, bom: true })).toMatchObject([
      {
        Name: "'=1+1",
        Phone: '(404) 555-0123',
        Notes: 'Zoë says "hi",\nthen waves',
        Plan: 'Weekly',
        Price: '20.00',
        'Trash day': 'Tuesday',
        'Next visit': '2027-01-12',
      },
    ]);
  });
});
