import {
  Delivery,
  emailAnyone,
  Notice,
  sendToCustomers,
  withdrawNotices,
} from '@curbloop/server/modules/notifications';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { uploadPhoto } from '../support/company.js';
import { signInAs } from '../support/people.js';
import { useServer } from '../support/use-server.js';
import { NOTE, PHONE, setUp } from './support.js';

const server = useServer();

afterEach(() => vi.restoreAllMocks());

describe('an automatic message', () => {
  it('goes in the app, by email and by text, once for its key', async () => {
    const { owner, customer, notify } = await setUp(server, {
      name: 'Ana <b>& Co',
      smsConsent: true,
    });
    const photoPaths = [await uploadPhoto(owner)];

    await Promise.all(
      [1, 2, 3].map(() => notify({ key: 'decline', photoPaths })),
    );

    const emails = await server.emailsTo(customer.email);
    const bell = await (
      await signInAs(server, customer)
    ).get('C/notifications');

    expect(emails).toMatchObject([
      { subject: 'A note for Ana', attachments: ['photo-1.jpg'] },
    ]);
    expect(emails[0].html).toContain('Ana &lt;b&gt;&amp; Co');
    expect(await server.textsTo(PHONE)).toMatchObject([
      { text: 'Sparkle Bins: Hi Ana <b>& Co, we come on Tuesday.' },
    ]);
    expect(bell).toMatchObject({
      unreadCount: 1,
      items: [{ title: 'A note for Ana' }],
    });
  });

  it('keeps its sign-in link out of every stored copy', async () => {
    const { ctx, customer, notify } = await setUp(server);

    await notify({ path: '/setup', signIn: true });

    const [{ text }] = await server.emailsTo(customer.email);
    const [, token] = /\/link\/(\S+)/.exec(text);
    const stored = [
      await Notice.of(ctx).findAll(),
      await Delivery.of(ctx).findAll(),
    ];

    expect(JSON.stringify(stored)).not.toContain(token);
    expect(
      await server.nobody.post('/auth/links/redeem', { token }),
    ).toMatchObject({
      customerId: customer.id,
      next: '/setup',
    });
  });

  it('is not sent once it has been withdrawn', async () => {
    const { ctx, notify, outcomes } = await setUp(server, { phone: null });

    server.mail.isDown = true;
    await notify({ key: 'visit' });
    await server.finishJobs();
    await withdrawNotices(ctx, NOTE, ['visit']);

    server.mail.isDown = false;
    await server.travelTo('2027-01-08 11:00');

    expect(await outcomes()).toEqual(['email skipped outdated']);
  });
});

describe('delivery', () => {
  it('shows a refusal as failed, and retries to the corrected address', async () => {
    const { owner, customer, notify, outcomes } = await setUp(server, {
      email: 'ana@example.invalid',
      phone: '404-555-0000',
      smsConsent: true,
    });

    await notify();

    expect(await outcomes()).toEqual([
      'email failed email_refused',
      'sms failed sms_refused',
    ]);

    const { items } = await owner.get('C/deliveries/failed');
    const { id } = items.find(({ channel }) => channel === 'email');

    await owner.patch(`C/customers/${customer.id}`, {
      email: 'ana@example.com',
    });
    await owner.post(`C/deliveries/${id}/retry`);

    expect(await server.emailsTo('ana@example.com')).toHaveLength(1);
    expect((await owner.try.post(`C/deliveries/${id}/retry`)).status).toBe(409);
    expect(await owner.post('C/deliveries/dismiss')).toEqual({ dismissed: 1 });
  });

  it('loses and doubles nothing in an outage of weeks', async () => {
    const { customer, notify, outcomes } = await setUp(server, {
      smsConsent: true,
    });

    server.mail.isDown = true;
    server.notifier.isDown = true;

    await notify();
    await server.travelTo('2027-01-09 10:00');
    await server.travelTo('2027-02-01 10:00');

    expect(await outcomes()).toEqual([
      'email queued outage',
      'sms queued outage',
    ]);

    server.mail.isDown = false;
    server.notifier.isDown = false;

    await server.travelTo('2027-02-01 10:16');
    await server.travelTo('2027-02-01 11:00');

    expect(await outcomes()).toEqual(['email sent', 'sms sent']);
    expect(await server.emailsTo(customer.email)).toHaveLength(1);
  });

  it('holds mail while the settings are refused, and tells the owner once', async () => {
    const { owner, send, outcomes } = await setUp(server);

    vi.spyOn(server.ctx.notifier, 'sendEmail').mockRejectedValue(
      Object.assign(new Error('Bad password'), { kind: 'settings' }),
    );

    await send({ channel: 'email' });
    await send({ channel: 'email' });
    await server.travelTo('2027-01-08 12:00');

    expect((await owner.get('C/deliveries/failed')).heldUp).toEqual([
      { channel: 'email', reason: 'settings', count: 2 },
    ]);
    expect((await owner.get('C/notifications')).items).toMatchObject([
      { title: 'Email is on hold' },
    ]);

    vi.restoreAllMocks();
    await server.travelTo('2027-01-08 12:10');

    expect(await outcomes()).toEqual(['email sent', 'email sent']);
  });

  it('sends a notice while a large send is stalled', async () => {
    const { ctx, customer, notify } = await setUp(server);
    const { sendEmail } = server.ctx.notifier;

    let noticeWent;

    const afterNotice = new Promise((resolve) => (noticeWent = resolve));

    vi.spyOn(server.ctx.notifier, 'sendEmail').mockImplementation(
      async (to, subject, ...rest) => {
        if (subject === 'Offer') await afterNotice;

        await sendEmail(to, subject, ...rest);
        noticeWent();
      },
    );

    const offers = Array.from({ length: 40 }, (_, key) => ({
      customer,
      channel: 'email',
      subject: 'Offer',
      text: 'Hello',
      key: String(key),
    }));

    await sendToCustomers(ctx, offers);
    await sendToCustomers(ctx, offers);
    await notify();

    const emails = await server.emailsTo(customer.email);

    expect(emails[0].subject).toBe('A note for Customer');
    expect(emails).toHaveLength(41);
  });

  it('keeps mail to anyone sealed while it waits', async () => {
    const { ctx } = await setUp(server);
    const to = 'friend@example.com';

    const queued = await emailAnyone(ctx, {
      to,
      subject: 'A gift',
      body: 'Code ABCD-EFGH',
    });

    expect(JSON.stringify(queued)).not.toContain('ABCD-EFGH');
    expect((await server.emailsTo(to))[0].text).toContain('ABCD-EFGH');
  });

  it('keeps marketing texts to their hours, and sends service texts at once', async () => {
    const { send, outcomes } = await setUp(server, { smsConsent: true });

    await server.travelTo('2027-01-09 17:30');
    await send({ channel: 'sms', marketing: true });
    await send({ channel: 'sms', marketing: true, atOnce: true });
    await send({ channel: 'sms' });
    await server.travelTo('2027-01-11 21:00');

    expect(await outcomes()).toEqual([
      'sms queued hours',
      'sms sent',
      'sms sent',
    ]);

    await server.travelTo('2027-01-12 10:00');

    expect(await server.textsTo(PHONE)).toHaveLength(3);
  });
});
