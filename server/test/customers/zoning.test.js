import { describe, expect, it } from 'vitest';

import { fileForm } from '../support/client.js';
import { addCustomer, openCompany } from '../support/company.js';
import { useServer } from '../support/use-server.js';

const server = useServer();

async function withTwoZones() {
  const company = await openCompany(server, {
    zone: { postcodes: ['30301', '30305'] },
  });
  const { owner, zone: tuesdays } = company;

  return {
    ...company,
    tuesdays,
    thursdays: await owner.post('C/zones', {
      name: 'Thursday zone',
      postcodes: ['30306'],
      serviceWeekday: 4,
    }),
    customer: await addCustomer(company),
    edit: (zone, changes) => owner.try.patch(`C/zones/${zone.id}`, changes),
    read: ({ id }) => owner.get(`C/customers/${id}`),
  };
}

describe('when zones change', () => {
  it.each(['added', 'removed'])(
    'customers and visits follow a ZIP that is %s first',
    async (first) => {
      const { tuesdays, thursdays, customer, edit, read } =
        await withTwoZones();
      const add = () => edit(thursdays, { postcodes: ['30306', '30301'] });
      const remove = () => edit(tuesdays, { postcodes: ['30305'] });
      const [begin, finish] = first === 'added' ? [add, remove] : [remove, add];

      await begin();

      expect(await read(customer)).toMatchObject({
        zoneId: tuesdays.id,
        subscription: { nextVisit: '2027-01-12' },
      });

      await finish();

      expect(await read(customer)).toMatchObject({
        zoneId: thursdays.id,
        subscription: { nextVisit: '2027-01-14' },
      });
    },
  );

  it('a zone is archived only once its customers have another', async () => {
    const { owner, tuesdays, thursdays, customer, edit, read } =
      await withTwoZones();

    const { body } = await edit(tuesdays, { archived: true });

    expect(body.message).toBe(
      '1 customer is still served here. Add 30301 to another zone first.',
    );
    expect((await owner.get(`C/zones/${tuesdays.id}`)).archived).toBe(false);

    await edit(thursdays, { postcodes: ['30301'] });
    await edit(tuesdays, { archived: true });

    expect((await read(customer)).zoneId).toBe(thursdays.id);
  });

  it('someone waiting gains and loses a zone, and is not started unasked', async () => {
    const { thursdays, edit, read, ...company } = await withTwoZones();
    const waiting = await addCustomer(company, { address: '1 Oak St, 30316' });

    await edit(thursdays, { postcodes: ['30316'] });

    expect(await read(waiting)).toMatchObject({
      status: 'waitlist',
      zoneId: thursdays.id,
      subscription: null,
    });

    await edit(thursdays, { archived: true });

    expect((await read(waiting)).zoneId).toBeNull();
  });

  it('a home keeps its chosen day in a ZIP that has two', async () => {
    const { tuesdays, thursdays, edit, read, ...company } =
      await withTwoZones();

    await edit(thursdays, { postcodes: ['30301'] });

    const customer = await addCustomer(company, { zoneId: thursdays.id });

    await edit(tuesdays, { name: 'Renamed' });

    expect(await read(customer)).toMatchObject({
      zoneId: thursdays.id,
      subscription: { nextVisit: '2027-01-14' },
    });
  });
});

describe('an address file', () => {
  it('places existing customers, and leaves a pin that a person placed', async () => {
    const company = await openCompany(server);
    const { owner } = company;

    await addCustomer(company, {
      name: 'Ann',
      address: '10 Oak Street, 30301',
    });
    await addCustomer(company, {
      name: 'Bob',
      address: '20 Oak St, 30301',
      lat: 33.9,
      lng: -84.5,
    });

    const file = [
      'LON,LAT,NUMBER,STREET,POSTCODE',
      '-84.471,33.841,10,OAK ST,30301',
      '-84.472,33.842,20,OAK ST,30301',
    ];

    await owner.post(
      'C/address-points',
      fileForm(file.join('\n'), 'county.csv'),
    );
    await server.finishJobs();

    expect((await owner.get('C/customers')).items).toMatchObject([
      { lat: 33.841, pinSource: 'address_point' },
      { lat: 33.9, pinSource: 'manual' },
    ]);
  });
});
