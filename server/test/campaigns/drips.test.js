import { describe, expect, it } from 'vitest';

import { sendDueSteps } from '../../src/modules/campaigns/drips/sending.js';
import { runImport } from '../imports/support.js';
import { useServer } from '../support/use-server.js';
import { email, PHONE, setUp, text } from './support.js';

const server = useServer();

const OUT_OF_AREA = { address: '5 Elm St, Burlington, VT 05401', planId: null };

describe('triggers', () => {
  it('greets a sign-up at once, and holds later texts for sending hours', async () => {
    const { add, start, read, texted } = await setUp(server);

    await add({ phone: '+14045550199' });

    const campaign = await start('enrolled', [
      text(0, 'hi {{firstName}}'),
      text(1, 'tips'),
    ]);

    await server.travelTo('2027-01-09 21:00');

    const customer = await add({ name: 'Ana Ruiz' });

    expect(await texted()).toEqual(['hi Ana']);
    expect((await read(campaign, '/runs')).items).toMatchObject([
      {
        customerId: customer.id,
        stepIndex: 1,
        nextAt: expect.stringContaining('2027-01-11T02:0'),
      },
    ]);

    await server.travelTo('2027-01-11 09:30');
    expect(await texted()).toEqual(['hi Ana']);

    await server.travelTo('2027-01-11 10:00');
    expect(await texted()).toEqual(['hi Ana', 'tips']);
  });

  it('skips the steps that downtime has made over a week late', async () => {
    const { add, start, emailed } = await setUp(server);

    await start('enrolled', [email(1, 'tips'), email(14, 'offer')]);

    const customer = await add();

    await server.travelTo('2027-01-25 12:00');

    expect(await emailed(customer)).toEqual(['offer']);
  });

  it('stops at a pause, and resuming starts nothing', async () => {
    const { owner, add, start, read, emailed } = await setUp(server);
    const campaign = await start('enrolled', [email(2, 'tips')]);
    const customer = await add();

    await owner.post(`C/customers/${customer.id}/pause`);
    await owner.post(`C/customers/${customer.id}/resume`);
    await server.travelTo('2027-01-15 12:00');

    expect(await emailed(customer)).toEqual([]);
    expect((await read(campaign)).runs).toEqual({
      running: 0,
      finished: 0,
      stopped: 1,
    });
  });

  it('takes back a waiting win-back text when the customer returns', async () => {
    const { owner, plan, add, start, emailed, texted } = await setUp(server);
    const customer = await add();

    await start('cancelled', [email(0, 'sorry'), text(0, 'come back')]);
    await server.travelTo('2027-01-10 12:00');
    await owner.post(`C/customers/${customer.id}/cancel`);

    expect(await emailed(customer)).toEqual(['sorry']);

    await owner.post(`C/customers/${customer.id}/subscription`, {
      planId: plan.id,
    });
    await server.travelTo('2027-01-11 12:00');

    expect(await texted()).toEqual([]);
  });

  it('writes to someone who joins the waitlist, and to nobody imported', async () => {
    const company = await setUp(server);
    const { add, start, read, emailed } = company;
    const waiting = await start('waitlist', [email(0, 'soon')]);
    const welcome = await start('enrolled', [email(0, 'hello')]);

    const { created } = await runImport(
      company,
      'Name,Email,Address\nAl Bo,al@example.com,"9 Oak St, Atlanta, GA 30301"\nCy Do,cy@example.com,"7 Elm St, Burlington, VT 05401"',
    );

    expect(created).toBe(2);
    expect(await emailed(await add(OUT_OF_AREA))).toEqual(['soon']);
    expect((await read(waiting, '/runs')).items).toHaveLength(1);
    expect((await read(welcome, '/runs')).items).toEqual([]);
  });

  it('sends a manual drip once to those its filter counts, however often it runs', async () => {
    const { owner, add, start, change, emailed } = await setUp(server);
    const filter = { status: 'active', tag: 'hoa' };
    const [inside, outside] = [await add({ tags: ['hoa'] }), await add()];
    const campaign = await start(
      'manual',
      [email(0, 'one'), email(2, 'two')],
      filter,
    );
    const ctx = await server.contextOf(owner);

    expect(await owner.get('C/campaign-audience', filter)).toEqual({
      count: 1,
    });

    await Promise.all(
      [1, 2, 3].map(() => sendDueSteps(ctx, { campaignId: campaign.id })),
    );
    await server.finishJobs();
    await change(campaign, { status: 'stopped' });
    await server.travelTo('2027-01-11 12:00');

    expect(await emailed(inside)).toEqual(['one']);

    await change(campaign, { status: 'active' });
    await server.travelTo('2027-01-14 12:00');

    expect(await emailed(inside)).toEqual(['one', 'two']);
    expect(await emailed(outside)).toEqual([]);
  });
});

describe('editing', () => {
  it('resends nothing, and adds only the steps that are still ahead', async () => {
    const { add, start, change, emailed, texted } = await setUp(server);
    const campaign = await start('enrolled', [
      email(0, 'hello'),
      email(7, 'tips'),
    ]);
    const [hello, tips] = campaign.steps;
    const customer = await add();

    await server.travelTo('2027-01-12 12:00');
    await change(campaign, {
      steps: [
        { ...hello, ...text(5, 'hello again') },
        { ...tips, ...email(7, 'better tips') },
        email(1, 'too late'),
        email(6, 'in time'),
      ],
    });
    await server.travelTo('2027-01-14 12:00');
    await server.travelTo('2027-01-15 12:00');

    expect(await emailed(customer)).toEqual([
      'hello',
      'in time',
      'better tips',
    ]);
    expect(await texted()).toEqual([]);
  });

  it('refuses an unknown field, an unknown condition and no steps', async () => {
    const { start } = await setUp(server);

    await expect(start('manual', [email(0, '{{nickname}}')])).rejects.toThrow(
      'steps.0.template',
    );
    await expect(
      start('manual', [email(0, 'hi')], { tags: ['hoa'] }),
    ).rejects.toThrow('audienceFilter');
    await expect(start('manual', [])).rejects.toThrow('no_steps');
  });

  it("sends a test to the owner's own email and phone", async () => {
    const { owner, emailed, texted } = await setUp(server);
    const tryText = () => owner.try.post('C/campaign-tests', text(0, 'hi'));

    await owner.post('C/campaign-tests', email(0, 'hi {{firstName}}'));

    expect(await emailed(owner)).toEqual(['hi Olive']);
    expect((await tryText()).body.code).toBe('no_phone');

    await owner.patch('/me', { phone: PHONE });
    await tryText();

    expect(await texted()).toEqual(['hi']);
  });
});

describe('consent', () => {
  it('sends no text after STOP, from the campaign or from staff', async () => {
    const { owner, add, start, read, texted } = await setUp(server);
    const campaign = await start('enrolled', [text(3, 'offer')]);
    const customer = await add();

    await server.travelTo('2027-01-10 12:00');
    await server.nobody.post('/dev/inbound-sms', {
      companyId: owner.companyId,
      from: PHONE,
      text: 'STOP',
    });
    await server.travelTo('2027-01-11 12:00');

    const { items } = await owner.get('C/threads', { customerId: customer.id });

    await owner.try.post(`C/threads/${items[0].id}/messages`, {
      text: 'Drip: by hand.',
      channel: 'sms',
    });

    expect(await texted()).toEqual([]);
    expect((await read(campaign, '/messages')).items).toMatchObject([
      { customerId: customer.id, status: 'skipped', reason: 'opted_out' },
    ]);
  });

  async function startWithLink() {
    const company = await setUp(server);
    const campaign = await company.start('enrolled', [
      email(0, 'hello'),
      email(3, 'tips'),
      text(7, 'offer'),
    ]);
    const customer = await company.add();

    await server.travelTo('2027-01-09 12:00');

    const emails = await server.emailsTo(customer.email);
    const hello = emails.find((message) => message.text.includes('Drip'));
    const [link] = /\/public\/\S+\/unsubscribe\/\S+/.exec(hello.text);

    return { ...company, campaign, customer, link };
  }

  it('skips an email once after unsubscribing, and still sends the text', async () => {
    const { campaign, customer, link, read, emailed, texted } =
      await startWithLink();

    await server.nobody.post(link);

    for (const day of [11, 12, 15])
      await server.travelTo(`2027-01-${day} 12:00`);

    expect(await emailed(customer)).toEqual(['hello']);
    expect(await texted()).toEqual(['offer']);
    expect(
      (await read(campaign)).steps.map(({ counts }) => counts),
    ).toMatchObject([
      { sent: 1, skipped: 0 },
      { sent: 0, skipped: 1 },
      { sent: 1, skipped: 0 },
    ]);
  });

  it('carries on when a mail filter only opens the unsubscribe link', async () => {
    const { customer, link, emailed } = await startWithLink();

    await server.nobody.try.get(link, undefined, { Accept: 'text/html' });
    await server.nobody.try.get(link);
    await server.travelTo('2027-01-11 12:00');

    expect(await emailed(customer)).toEqual(['hello', 'tips']);
  });

  it('counts an email that the mail server refuses as failed', async () => {
    const { add, start, read } = await setUp(server);
    const campaign = await start('enrolled', [email(0, 'hello')]);

    await add({ email: 'ana@mistyped.invalid' });

    expect((await read(campaign)).steps[0].counts).toMatchObject({
      sent: 0,
      failed: 1,
    });
  });
});
