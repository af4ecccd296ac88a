import { Delivery } from '@curbloop/server/modules/notifications';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { backUp } from '../support/backups.js';
import { addCustomer, openCompany } from '../support/company.js';
import { useServer } from '../support/use-server.js';
import { PHONE, setUp } from './support.js';

const server = useServer();

afterEach(() => vi.restoreAllMocks());

const messageIdsOf = (emails) =>
  emails.map(({ headers }) => headers['message-id']);

describe('a message whose answer is never recorded', () => {
  /** Puts each delivery back as it stood while its channel had it. */
  async function dieWhileSending({ ctx, notify }) {
    const rows = [];

    for (const [channel, method] of [
      ['email', 'sendEmail'],
      ['sms', 'sendSms'],
    ]) {
      const send = ctx.notifier[method];

      vi.spyOn(ctx.notifier, method).mockImplementationOnce(async (...call) => {
        await send(...call);

        rows.push(
          await Delivery.of(ctx).findOne({ where: { channel }, raw: true }),
        );
      });
    }

    await notify();
    await server.finishJobs();
    await Delivery.of(ctx).updateEach(rows);
  }

  it('goes again only where its key stops a repeat, and else to the office', async () => {
    const story = await setUp(server, { smsConsent: true });
    const { owner, customer, outcomes } = story;

    await dieWhileSending(story);
    await server.travelTo('2027-01-08 10:06');

    expect(await outcomes()).toEqual(['email failed unconfirmed', 'sms sent']);
    expect(await server.emailsTo(customer.email)).toHaveLength(1);
    expect(await server.textsTo(PHONE)).toHaveLength(1);

    const [{ id }] = (await owner.get('C/deliveries/failed')).items;

    await owner.post(`C/deliveries/${id}/retry`);

    const [first, again] = messageIdsOf(await server.emailsTo(customer.email));

    expect(again).toBe(first);
  });

  it('is not sent again after the mail server hangs up on it', async () => {
    const { customer, notify, outcomes } = await setUp(server, { phone: null });

    server.mail.losesAnswers = true;
    await notify();
    await server.travelTo('2027-01-08 10:06');

    expect(await outcomes()).toEqual(['email failed unconfirmed']);
    expect(await server.emailsTo(customer.email)).toHaveLength(1);
  });

  it('holds back those behind it until the service answers again', async () => {
    const { ctx, customer, notify, outcomes } = await setUp(server, {
      phone: null,
    });

    server.mail.losesAnswers = true;

    await ctx.transaction(async () => {
      for (let copy = 0; copy < 8; copy += 1) await notify();
    });
    await server.finishJobs();

    expect(await outcomes()).toContain('email queued outage');

    server.mail.losesAnswers = false;
    await server.travelTo('2027-01-08 10:06');

    expect(await outcomes()).toContain('email sent');
    expect(await server.emailsTo(customer.email)).toHaveLength(8);
  });
});

describe('a reminder', () => {
  const bookVisit = async () =>
    addCustomer(await openCompany(server), { phone: PHONE, smsConsent: true });

  const remindersIn = (sent) =>
    sent.filter(({ text }) => /leave them out/.test(text));

  it('keeps its key when a restored database makes it again', async () => {
    const { email } = await bookVisit();
    const restore = await backUp(server);

    await server.travelTo('2027-01-11 15:00');
    await restore();
    await server.travelTo('2027-01-11 17:00');

    const [first, again] = messageIdsOf(
      remindersIn(await server.emailsTo(email)),
    );

    expect(again).toMatch(first);
    expect(remindersIn(await server.textsTo(PHONE))).toHaveLength(1);
  });

  it('is dropped once an outage has kept it until the visit', async () => {
    const { email } = await bookVisit();

    server.notifier.isDown = true;
    await server.travelTo('2027-01-11 15:00');

    server.notifier.isDown = false;
    await server.travelTo('2027-01-12 08:01');

    expect(remindersIn(await server.emailsTo(email))).toHaveLength(1);
    expect(remindersIn(await server.textsTo(PHONE))).toEqual([]);
  });
});
