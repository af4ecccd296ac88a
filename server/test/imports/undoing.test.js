import { describe, expect, it } from 'vitest';

import { addCustomer, openCompany } from '../support/company.js';
import { signInAs } from '../support/people.js';
import { useServer } from '../support/use-server.js';
import { ANN, cleanOn, customersOf, runImport } from './support.js';

const server = useServer();

describe('undoing an import', () => {
  it('removes its customers and visits, and restores what it changed', async () => {
    const company = await openCompany(server);
    const ann = await addCustomer(company, {
      name: 'Ann Lee',
      address: '5 Oak St 30301',
    });
    const { id } = await runImport(
      company,
      `${ANN.replace('Notes', 'Notes,Balance')}\nBo,,,6 Oak St,30301,,-5\nCy,,,7 Oak St,30301,,9`,
    );

    await company.owner.delete(`C/customer-imports/${id}`);

    expect(await customersOf(company)).toMatchObject([
      { id: ann.id, phone: null, notes: '' },
    ]);
    expect(
      (await company.owner.get('C/jobs', { date: '2027-01-12' })).items,
    ).toHaveLength(1);
    expect((await company.owner.get('C/invoices')).items).toEqual([]);
  });

  it.each([
    [
      'an edit',
      (owner, { id }) =>
        owner.patch(`C/customers/${id}`, { phone: '4045550109' }),
    ],
    [
      'a new note',
      (owner, { id }) =>
        owner.patch(`C/customers/${id}`, { notes: 'Typed here' }),
    ],
    ['a sign-in', (_, customer) => signInAs(server, customer)],
    ['a visit', (owner) => cleanOn({ owner }, '2027-01-12')],
  ])('is refused after %s', async (_, act) => {
    const company = await openCompany(server);
    const { id } = await runImport(company, ANN);
    const check = () => company.owner.get(`C/customer-imports/${id}/undo`);

    expect(await check()).toEqual({ obstacle: null });

    await act(company.owner, (await customersOf(company))[0]);

    const { status, body } = await company.owner.try.delete(
      `C/customer-imports/${id}`,
    );

    expect([status, body.message]).toEqual([
      409,
      expect.stringContaining('Ann Lee'),
    ]);
    expect(await check()).toEqual({ obstacle: body.message });
  });
});
