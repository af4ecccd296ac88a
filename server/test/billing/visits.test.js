import { describe, expect, it } from 'vitest';

import { uploadPhoto } from '../support/company.js';
import { hire, signInAs } from '../support/people.js';
import { useServer } from '../support/use-server.js';
import {
  APPROVED,
  DECLINING,
  joinStory,
  loseTouchAfterNextCall,
  processorLog,
  startStory,
} from './story.js';

const server = useServer();

const reopen = ({ owner }, { jobIds: [id] }) =>
  owner.post(`C/jobs/${id}/reopen`);

describe('a finished visit', () => {
  it('is invoiced by line, charged, and receipted', async () => {
    const story = await startStory(server, { card: APPROVED });

    expect(await story.visit()).toMatchObject({
      number: 1,
      status: 'paid',
      amountCents: 2000,
      attempts: 1,
      paymentRef: expect.any(String),
      lines: [
        { description: 'Bin cleaning, Weekly', cents: 1500 },
        { description: 'Extra bin', quantity: 1, cents: 500 },
      ],
    });
    expect(await processorLog(server)).toEqual(['charge 2000 succeeded']);
    expect(await server.emailsTo(story.customer.email)).toContainEqual(
      expect.objectContaining({
        subject: 'Your receipt from Sparkle Bins',
        text: expect.stringContaining('Total: $20.00'),
      }),
    );
  });

  it('is charged once when 50 completions race', async () => {
    const story = await startStory(server, { card: APPROVED });
    const [job] = await story.jobs();
    const photoPaths = [await uploadPhoto(story.owner)];

    await Promise.all(
      Array.from({ length: 50 }, () =>
        story.owner.post(`C/jobs/${job.id}/complete`, { photoPaths }),
      ),
    );

    expect(await story.invoices()).toHaveLength(1);
    expect(await processorLog(server)).toEqual(['charge 2000 succeeded']);
  });

  it('is invoiced once when a killed app sends its queue again', async () => {
    const first = await startStory(server);
    const { owner } = first;
    const queue = [];

    for (const story of [
      first,
      await joinStory(server, first),
      await joinStory(server, first),
    ]) {
      const [{ id }] = await story.jobs();

      queue.push({ id, photoPaths: [await uploadPhoto(owner)] });
    }

    for (const { id, photoPaths } of [queue[0], queue[1], queue[1], queue[2]]) {
      await owner.post(
        `C/jobs/${id}/complete`,
        { photoPaths },
        { 'Idempotency-Key': id },
      );
    }

    const { items } = await owner.get('C/invoices');

    expect(items.map(({ amountCents }) => amountCents)).toEqual([
      2000, 2000, 2000,
    ]);
  });

  it('with no card is open, emailed, in view and payable in cash', async () => {
    const story = await startStory(server);
    const invoice = await story.visit();
    const emails = await server.emailsTo(story.customer.email);
    const unpaid = await story.owner.get('C/invoices', { status: 'unpaid' });

    expect(unpaid.items).toMatchObject([{ id: invoice.id, status: 'open' }]);
    expect(emails.map(({ subject }) => subject)).toContain(
      'Invoice 1 from Sparkle Bins',
    );

    const cash = { method: 'cash', cents: 2000 };

    expect((await story.act(invoice, 'payments', cash)).body.status).toBe(
      'paid',
    );
    expect(await processorLog(server)).toEqual([]);
  });

  it('takes the next number when many finish at once', async () => {
    const first = await startStory(server);
    const others = await Promise.all(
      Array.from({ length: 5 }, () => joinStory(server, first)),
    );
    const invoices = await Promise.all(
      [first, ...others].map((story) => story.visit()),
    );

    expect(invoices.map(({ number }) => number).sort()).toEqual([
      1, 2, 3, 4, 5, 6,
    ]);
    expect((await (await startStory(server)).visit()).number).toBe(1);
  });
});

describe('work on a cancelled visit', () => {
  async function doCancelledVisit() {
    const story = await startStory(server, { card: APPROVED });
    const [job] = await story.jobs();

    await story.post('pause');

    return { story, draft: await story.visit(job.id) };
  }

  it('waits, hidden from the customer, until the office sends it', async () => {
    const { story, draft } = await doCancelledVisit();
    const customer = await signInAs(server, story.customer);

    expect(draft).toMatchObject({ status: 'draft', number: null });
    expect((await customer.get('C/invoices')).items).toEqual([]);
    expect((await customer.try.get(`C/invoices/${draft.id}`)).status).toBe(404);
    expect(await processorLog(server)).toEqual([]);

    await Promise.all([story.act(draft, 'issue'), story.act(draft, 'issue')]);

    expect(await story.read(draft)).toMatchObject({
      status: 'paid',
      number: 1,
    });
  });

  it('uses up no number when it is discarded', async () => {
    const { story, draft } = await doCancelledVisit();

    await story.act(draft, 'void');
    await story.post('resume');

    expect((await story.visit()).number).toBe(1);
  });
});

describe('a skipped visit', () => {
  async function skip(reason) {
    const story = await startStory(server, { card: APPROVED });
    const [job] = await story.jobs();

    await story.owner.put('C/skip-reasons', {
      items: [
        { label: 'Bins not out', feeCents: 700, photoRequired: false },
        { label: 'Weather', feeCents: 0, photoRequired: false },
      ],
    });
    await story.owner.post(`C/jobs/${job.id}/skip`, { reason });

    return { story, job };
  }

  it('costs nothing unless its reason has a fee', async () => {
    const { story } = await skip('Weather');

    expect(await story.invoices()).toEqual([]);
  });

  it('has its fee refunded when the driver goes back and does it', async () => {
    const { story, job } = await skip('Bins not out');

    expect(await processorLog(server)).toEqual(['charge 700 succeeded']);

    await story.visit(job.id);

    expect(await story.invoices()).toMatchObject([
      { kind: 'skip_fee', status: 'refunded' },
      { kind: 'visit', status: 'paid' },
    ]);
  });

  it('has its fee refunded when it turns out to have been done before a move', async () => {
    const { story, job } = await skip('Weather');
    const { owner } = story;
    const driver = await hire(server, owner, 'driver');
    const act = (action, body) =>
      owner.post(`C/jobs/${job.id}/${action}`, body);

    await act('reopen');
    await owner.post('C/routes/auto-assign', { date: job.date });

    const [route] = (await owner.get('C/routes')).items;

    await owner.post(`C/routes/${route.id}/publish`);
    await act('reschedule', { date: '2027-01-13' });
    await act('skip', { reason: 'Bins not out' });
    await server.finishJobs();
    await driver.post(`C/jobs/${job.id}/complete`, {
      photoPaths: [await uploadPhoto(driver)],
    });

    expect(await story.invoices()).toMatchObject([
      { kind: 'skip_fee', status: 'refunded' },
      { kind: 'visit', status: 'paid' },
    ]);
  });
});

describe('a reopened visit', () => {
  it('has its unpaid invoice voided, and is billed afresh', async () => {
    const story = await startStory(server, { card: DECLINING });
    const invoice = await story.visit();

    await reopen(story, invoice);

    expect((await story.read(invoice)).status).toBe('void');
    expect((await story.subscription()).status).toBe('active');
    expect((await story.visit(invoice.jobIds[0])).number).toBe(2);
  });

  it('that was paid for is not charged again', async () => {
    const story = await startStory(server, { card: APPROVED });
    const invoice = await story.visit();

    await reopen(story, invoice);

    expect((await story.read(invoice)).jobReopened).toBe(true);
    expect(await story.visit(invoice.jobIds[0])).toEqual(invoice);
    expect(await processorLog(server)).toEqual(['charge 2000 succeeded']);
  });

  it('is refunded when it ends up skipped', async () => {
    const story = await startStory(server, { card: APPROVED });
    const invoice = await story.visit();

    await reopen(story, invoice);
    await story.owner.post(`C/jobs/${invoice.jobIds[0]}/skip`, {
      reason: 'Weather',
    });

    expect((await story.read(invoice)).status).toBe('refunded');
  });

  it('is refunded when a charge that was undecided went through', async () => {
    const story = await startStory(server, { card: APPROVED });

    loseTouchAfterNextCall(server);

    const invoice = await story.visit();

    await reopen(story, invoice);

    expect((await story.read(invoice)).status).toBe('open');

    server.billing.isDown = false;
    await server.travelTo('2027-01-08 10:10');

    expect(await processorLog(server)).toEqual([
      'charge 2000 succeeded',
      'refund 2000 succeeded',
    ]);
  });
});
