import { consentsOf } from '@curbloop/server/modules/notifications';
import { describe, expect, it } from 'vitest';

import { useServer } from '../support/use-server.js';
import { PHONE, setUp } from './support.js';

const server = useServer();

const reply = ({ companyId }, text) =>
  server.notifier.reply({ companyId, from: '(404) 555-0142', text });

const textsSoFar = async () =>
  (await server.textsTo(PHONE)).map(({ text }) => text);

const getsTexts = async (ctx, customer) =>
  (await consentsOf(ctx, [customer])).get(customer.id).sms;

describe('consent to texts', () => {
  it('is needed for every text', async () => {
    const { notify, outcomes } = await setUp(server);

    await notify();

    expect(await outcomes()).toEqual(['email sent', 'sms skipped no_consent']);
  });

  it('is checked as a text goes, so STOP ends queued ones too', async () => {
    const { owner, send, outcomes } = await setUp(server, { smsConsent: true });

    await server.travelTo('2027-01-10 12:00');
    await send({ channel: 'sms', marketing: true });
    await reply(owner, 'Stop.');
    await reply(owner, 'STOP');
    await server.travelTo('2027-01-11 11:00');
    await send({ channel: 'sms' });

    expect(await textsSoFar()).toEqual([
      expect.stringContaining('no more texts'),
    ]);
    expect(await outcomes()).toEqual([
      'sms skipped opted_out',
      'sms sent',
      'sms skipped opted_out',
    ]);
  });

  it('is not restored by the office after STOP', async () => {
    const { ctx, owner, customer } = await setUp(server, {
      smsConsent: true,
    });

    await reply(owner, 'STOP');

    const { status } = await owner.try.patch(`C/customers/${customer.id}`, {
      smsConsent: true,
    });

    expect(status).toBe(422);
    expect(await getsTexts(ctx, customer)).toBe(false);
  });

  it('is restored by START only for those who had given it', async () => {
    const { ctx, owner, customer, addLead } = await setUp(server, {
      smsConsent: true,
    });
    const neverAgreed = await addLead();

    await reply(owner, 'STOP');
    await reply(owner, 'start');

    expect(await getsTexts(ctx, customer)).toBe(true);
    expect(await getsTexts(ctx, neverAgreed)).toBe(false);
  });

  it("answers HELP with the company's contact details", async () => {
    const { owner } = await setUp(server);

    await owner.patch('C', { phone: '404-555-0100' });
    await reply(owner, 'help');

    expect(await textsSoFar()).toEqual([
      expect.stringContaining('(404) 555-0100'),
    ]);
  });
});

describe('unsubscribing', () => {
  async function receiveOffer() {
    const company = await setUp(server, { smsConsent: true });

    await company.owner.patch('C', {
      postalAddress: 'PO Box 12, Atlanta, GA 30301',
    });
    await company.send({ channel: 'email', marketing: true });

    const [email] = await server.emailsTo(company.customer.email);

    return {
      ...company,
      email,
      link: email.headers['list-unsubscribe'].slice(1, -1),
    };
  }

  it('is offered in marketing email, and opening the link changes nothing', async () => {
    const { email, link, send, outcomes } = await receiveOffer();

    const opened = await fetch(link, {
      headers: { Accept: 'text/html' },
      redirect: 'manual',
    });

    await send({ channel: 'email', marketing: true });

    expect(email.text).toContain('PO Box 12');
    expect(email.text).toContain(link);
    expect(email.headers['list-unsubscribe-post']).toBe(
      'List-Unsubscribe=One-Click',
    );
    expect(opened.headers.get('Location')).toMatch(/^\/unsubscribe\//);
    expect(await outcomes()).toEqual(['email sent', 'email sent']);
  });

  it.each([URLSearchParams, FormData])(
    'takes one click sent as %o, and stops only marketing email',
    async (Body) => {
      const { link, send, outcomes } = await receiveOffer();
      const body = new Body();

      body.set('List-Unsubscribe', 'One-Click');

      const { status } = await fetch(link, {
        method: 'POST',
        body,
        redirect: 'manual',
      });

      await send({ channel: 'email', marketing: true });
      await send({ channel: 'sms', marketing: true });
      await send({ channel: 'email' });

      expect(status).toBe(200);
      expect((await outcomes()).slice(1)).toEqual([
        'email skipped unsubscribed',
        'sms sent',
        'email sent',
      ]);
    },
  );

  it('refuses a link that was cut short', async () => {
    const { link } = await receiveOffer();

    expect((await fetch(link.slice(0, -3), { method: 'POST' })).status).toBe(
      404,
    );
  });
});
