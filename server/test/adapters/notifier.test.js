import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import { openNotifier } from './harness.js';

const ON_A_REAL_NETWORK = { timeout: 45_000 };

describe.runIf(openNotifier)('a Notifier adapter', () => {
  let harness;

  const sendSms = (to, text) =>
    harness.adapter.sendSms(randomUUID(), text, {
      companyId: harness.companyId,
      to,
    });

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
    const { adapter, companyId, email } = harness;
    const subject = `Receipt ${randomUUID()}`;

    skip(!adapter.sendEmail);

    await adapter.sendEmail(email, subject, 'Gracias, José', {
      companyId,
      senderName: 'Sparkle Bins',
    });

    await expect.poll(harness.sentEmails, ON_A_REAL_NETWORK).toContainEqual(
      expect.objectContaining({
        to: email,
        subject,
        text: expect.stringContaining('Gracias, José'),
      }),
    );
  });
});
