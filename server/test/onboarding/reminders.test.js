import { describe, expect, it } from 'vitest';

import { addCustomer } from '../support/company.js';
import { useServer } from '../support/use-server.js';
import { newCustomer } from './support.js';

const server = useServer();

const remindersTo = async ({ email }) =>
  (await server.emailsTo(email)).filter(({ subject }) =>
    subject.startsWith('Finish setting up'),
  );

describe('setup reminders', () => {
  it('go on days 1 and 3, and two days before the visit as it then stands', async () => {
    const { owner, customer, firstJob } = await newCustomer(server, {
      firstDate: '2027-01-19',
    });
    const counts = [];

    await owner.post(`C/jobs/${(await firstJob()).id}/reschedule`, {
      date: '2027-01-20',
    });

    for (const time of [
      '09 08:00',
      '09 09:00',
      '10 12:00',
      '11 12:00',
      '17 12:00',
      '18 12:00',
    ]) {
      await server.travelTo(`2027-01-${time}`);

      counts.push((await remindersTo(customer)).length);
    }

    expect(counts).toEqual([0, 1, 1, 2, 2, 3]);
    expect((await remindersTo(customer))[2].text).toContain(
      'Wednesday, January 20',
    );
  });

  it('stop when the setup is done, even one that an outage kept waiting', async () => {
    const { customer, finishSetup } = await newCustomer(server);

    server.mail.isDown = true;
    await server.travelTo('2027-01-09 10:00');
    await finishSetup();

    server.mail.isDown = false;
    await server.travelTo('2027-01-11 10:00');

    expect(await remindersTo(customer)).toEqual([]);
  });

  it('never name a date that the visit left during an outage', async () => {
    const { owner, customer, firstJob } = await newCustomer(server);
    const { id } = await firstJob();

    server.mail.isDown = true;
    await server.travelTo('2027-01-09 10:00');
    await owner.post(`C/jobs/${id}/reschedule`, { date: '2027-01-14' });

    server.mail.isDown = false;
    await server.travelTo('2027-01-09 11:00');
    await server.travelTo('2027-01-11 10:00');

    expect(await remindersTo(customer)).toMatchObject([
      { text: expect.stringContaining('January 14') },
    ]);
  });

  it('go once a day at most, whoever sends them', async () => {
    const { owner, company, customer } = await newCustomer(server);
    const unreachable = await addCustomer(company, { email: null });

    const remind = () =>
      owner.post('C/onboarding/reminders', {
        customerIds: [customer.id, unreachable.id],
      });

    await server.travelTo('2027-01-09 08:00');

    expect(await remind()).toMatchObject({ sent: 1, unreachable: 1 });
    expect(await remind()).toMatchObject({ sent: 0, alreadyToday: 1 });

    await server.travelTo('2027-01-09 10:00');

    expect(await remindersTo(customer)).toHaveLength(1);
  });
});
