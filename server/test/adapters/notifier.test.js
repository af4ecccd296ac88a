import { randomUUID } from 'node:crypto';

import { digest } from '@curbloop/server/platform/secrets';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import { openNotifier } from './harness.js';

const ON_A_REAL_NETWORK = { timeout: 45_000 };

const newKey = () => digest(randomUUID());

describe.runIf(openNotifier)('a Notifier adapter', () => {
  let harness;

  const sendSms = (to, text, key = newKey()) =>
    harness.adapter.sendSms(randomUUID(), text, {
      companyId: harness.companyId,
      key,
      to,
    });

  const sendEmail = (subject, key = newKey()) =>
    harness.adapter.sendEmail(harness.email, subject, 'Gracias, José', {
      companyId: harness.companyId,
      key,
      senderName: 'Sparkle Bins',
    });

  /** A last message shows that any repeat has had its time to arrive. */
  async function expectOnePerKey(send, readSent) {
    const [repeated, last, key] = [randomUUID(), randomUUID(), newKey()];

    await send(repeated, key);
    await send(repeated, key);
    await send(last, newKey());

    await expect.poll(readSent, ON_A_REAL_NETWORK).toContain(last);

    expect((await readSent()).filter((each) => each === repeated)).toHaveLength(
      1,
    );
  }

  beforeAll(async () => {
    harness = await openNotifier();
  });

  afterAll(() => harness?.close?.());

  it('sends a text exactly as it was written', async ({ skip }) => {
    skip(!harness.adapter.sendSms);

    const text = `¡Hola, José! <b>&"${randomUUID()}"\nSee you Tuesday.`;

    await sendSms(harness.phone, text);

    await expect
      .poll(harness.sentTexts, ON_A_REAL_NETWORK)
      .toContainEqual(expect.objectContaining({ to: harness.phone, text }));
  });

  it('sends one text for a key, if it claims to', async ({ skip }) => {
    skip(!harness.adapter.sendSms || !harness.adapter.dropsRepeats);

    await expectOnePerKey(
      (text, key) => sendSms(harness.phone, text, key),
      async () => (await harness.sentTexts()).map(({ text }) => text),
    );
  });

  it('sends one email for a key, if it claims to', async ({ skip }) => {
    skip(!harness.adapter.sendEmail || !harness.adapter.dropsRepeats);

    await expectOnePerKey(sendEmail, async () =>
      (await harness.sentEmails()).map(({ subject }) => subject),
    );
  });

  it('refuses for good a number that can never be texted', async ({ skip }) => {
    skip(!harness.adapter.sendSms);

    await expect(sendSms(harness.refusedPhone, 'Hello')).rejects.toMatchObject({
      kind: 'refused',
    });
  });

  it('passes on a reply, with its company and sender', async ({ skip }) => {
    const { adapter, companyId, phone } = harness;
    const receive = vi.fn(async () => {});

    skip(!adapter.sendSms);

    adapter.onText(receive);
    await harness.reply('Thanks!');

    await expect
      .poll(() => receive.mock.calls, ON_A_REAL_NETWORK)
      .toEqual([[{ companyId, from: phone, text: 'Thanks!' }]]);
  });

  it('accepts a push for someone who has no device', async ({ skip }) => {
    const { adapter, companyId } = harness;

    skip(!adapter.send);

    await expect(
      adapter.send(randomUUID(), 'Route published', '12 stops', {
        companyId,
        path: '/today',
      }),
    ).resolves.not.toBeInstanceOf(Error);
  });

  it('sends an email with its subject and text', async ({ skip }) => {
    const { adapter, email } = harness;
    const subject = `Receipt ${randomUUID()}`;

    skip(!adapter.sendEmail);

    await sendEmail(subject);

    await expect.poll(harness.sentEmails, ON_A_REAL_NETWORK).toContainEqual(
      expect.objectContaining({
        to: email,
        subject,
        text: expect.stringContaining('Gracias, José'),
      }),
    );
  });
});
