import { describe, expect, it } from 'vitest';

import { sendToCustomers } from '../../src/modules/notifications/index.js';
import { Delivery } from '../../src/modules/notifications/models.js';
import { addCustomer, openCompany, TUESDAYS } from '../support/company.js';
import { hire } from '../support/people.js';
import { useServer } from '../support/use-server.js';
import { ANN, customersOf, runImport } from './support.js';

const server = useServer();

const home = (number) => `Person ${number},${number} Oak St,30301`;
const homes = (count) =>
  [
    'Name,Street,ZIP',
    ...Array.from({ length: count }, (_, index) => home(index + 1)),
  ].join('\n');

describe('an import', () => {
  it('carries everything that the file has', async () => {
    const company = await openCompany(server);
    const fridays = await company.owner.post('C/zones', {
      ...TUESDAYS,
      serviceWeekday: 5,
    });

    const { problems } = await runImport(
      company,
      `Name,Address,Plan,Price,Bins,Recycling,Trash day,Next visit,Status,Tags,Notes,Lat,Lng,Balance,Processor reference
Ann,5 Oak St 30301,weekly,$18.50,2,1,Fri,1/22/2027,Active,VIP; Corner,Side gate,33.85,-84.47,$40,cus_1
Bo,6 Oak St 30301,,,,,Tuesday,,On hold,vip,,,,(5.00),
Cy,7 Oak St 30301,,,,,,,Canceled,,,,,,`,
    );

    expect(problems).toEqual([]);
    expect(await customersOf(company)).toMatchObject([
      {
        status: 'active',
        zoneId: fridays.id,
        bins: [
          { type: 'trash', count: 2 },
          { type: 'recycling', count: 1 },
        ],
        tags: ['VIP', 'Corner'],
        notes: 'Side gate',
        lat: 33.85,
        pinSource: 'manual',
        paymentCustomerRef: 'cus_1',
        subscription: { totalCents: 1850, nextVisit: '2027-01-22' },
      },
      { status: 'paused', tags: ['VIP'], creditBalanceCents: 500 },
      { status: 'cancelled', subscription: null },
    ]);
  });

  it('previews without saving, reports a repeated person, and can be run again', async () => {
    const company = await openCompany(server);
    const file = `${homes(24)}\nPERSON 3,3 Oak Street,30301`;
    const expected = {
      created: 24,
      problems: [{ row: 26, message: expect.stringContaining('as row 4') }],
    };

    expect(await runImport(company, file, { dryRun: true })).toMatchObject(
      expected,
    );
    expect(await runImport(company, file)).toMatchObject(expected);
    expect(await runImport(company, file)).toMatchObject({
      created: 0,
      updated: 0,
      unchanged: 24,
    });
  });

  it('keeps the current row of someone who is also there as archived', async () => {
    const company = await openCompany(server);
    const { problems } = await runImport(
      company,
      `Name,Street,ZIP,Archived\n${home(1)},true\n${home(1)},false`,
    );

    expect(problems).toMatchObject([{ row: 2 }]);
    expect(await customersOf(company)).toMatchObject([{ status: 'active' }]);
  });

  it('creates each customer once when sent twice at the same time', async () => {
    const company = await openCompany(server);
    const results = await Promise.all(
      [1, 2].map(() => runImport(company, homes(5))),
    );

    expect(results.map(({ created }) => created).sort()).toEqual([0, 5]);
  });

  it("takes a corrected file's changes, and keeps the office's own", async () => {
    const company = await openCompany(server);

    await runImport(company, ANN);

    const [{ id }] = await customersOf(company);

    await company.owner.patch(`C/customers/${id}`, { notes: 'Typed here' });

    expect(
      (
        await runImport(
          company,
          ANN.replace('0101', '0102').replace('Old', 'New'),
        )
      ).updated,
    ).toBe(1);
    expect(await customersOf(company)).toMatchObject([
      { phone: '+14045550102', notes: 'Typed here' },
    ]);
  });

  it('sends a waiting text to the number that a file corrects', async () => {
    const company = await openCompany(server);
    const { owner } = company;

    await runImport(company, ANN);

    const [{ id }] = await customersOf(company);
    const customer = await owner.patch(`C/customers/${id}`, {
      smsConsent: true,
    });
    const ctx = await server.contextOf(owner);

    server.notifier.isDown = true;
    await sendToCustomers(ctx, [{ customer, channel: 'sms', text: 'Hello' }]);
    await server.finishJobs();
    await runImport(company, ANN.replace('0101', '0102'));

    expect(
      await Delivery.of(ctx).findAll({ where: { channel: 'sms' } }),
    ).toMatchObject([{ recipient: '+14045550102' }]);
  });

  it('says who is outside every zone, and schedules them once it is added', async () => {
    const company = await openCompany(server);
    const file = ANN.replace('30301', '30305');

    expect((await runImport(company, file)).problems).toMatchObject([
      {
        row: 2,
        isLeftOut: false,
        message: expect.stringContaining('waitlist'),
      },
    ]);

    await company.owner.post('C/zones', { ...TUESDAYS, postcodes: ['30305'] });
    await runImport(company, file);

    expect(await customersOf(company)).toMatchObject([{ status: 'active' }]);
  });

  it('lets only the owner bring in prices and balances', async () => {
    const company = await openCompany(server);
    const staff = await hire(server, company.owner, 'staff');

    const { created, problems } = await runImport(
      { ...company, owner: staff },
      `Name,Street,ZIP,Price,Balance\n${home(1)},15,0\n${home(2)},9,\n${home(3)},,-50`,
    );

    expect(created).toBe(1);
    expect(problems).toMatchObject(
      [3, 4].map((row) => ({
        row,
        message: expect.stringContaining('Only the owner'),
      })),
    );
  });

  it('never overrides a STOP, even for a new customer with that number', async () => {
    const company = await openCompany(server);
    const phone = '+14045550101';

    await addCustomer(company, {
      name: 'Ann',
      address: '5 Oak St 30301',
      phone,
      smsConsent: true,
    });
    await server.nobody.post('/dev/inbound-sms', {
      companyId: company.owner.companyId,
      from: phone,
      text: 'STOP',
    });
    await runImport(
      company,
      [
        'Name,Phone,Address,SMS consent',
        `Ann,${phone},5 Oak St 30301,yes`,
        'Bo,4045550102,6 Oak St 30301,yes',
        `Cy,${phone},7 Oak St 30301,yes`,
      ].join('\n'),
    );

    expect(await customersOf(company)).toMatchObject([
      { name: 'Ann', smsConsent: false },
      { name: 'Bo', smsConsent: true },
      { name: 'Cy', smsConsent: false },
    ]);
  });
});
