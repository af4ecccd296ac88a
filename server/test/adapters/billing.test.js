import { randomBytes, randomUUID } from 'node:crypto';

import { checkBilling } from '@curbloop/server/ports/billing';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { openBilling } from './harness.js';

const RETURN_URL = 'https://app.example.com/wallet?view=balance&cardSetupId=1';

const newKey = () => randomBytes(10).toString('hex');

describe.runIf(openBilling)('a Billing adapter', () => {
  let harness;
  let adapter;
  let companyId;
  let card;

  async function openCardPage(customerRef) {
    const setupId = randomUUID();
    const { url } = await adapter.saveCard({
      setupId,
      customerRef,
      returnUrl: RETURN_URL,
      companyId,
    });

    return {
      url,
      setupId,
      confirm: () => adapter.confirmCard(setupId, { companyId }),
    };
  }

  async function saveCard({ declines = false, customerRef } = {}) {
    const page = await openCardPage(customerRef);

    expect(await harness.enterCard(page, { declines })).toContain(RETURN_URL);

    return page.confirm();
  }

  const charge = (
    { customerRef },
    { invoiceId = randomUUID(), key = newKey() } = {},
  ) => adapter.charge(invoiceId, { key, cents: 2000, customerRef, companyId });

  /** Charges $20, and gives a function that refunds from that charge. */
  async function pay(details = { invoiceId: randomUUID() }) {
    const { paymentRef } = await charge(card, details);

    return (cents, key = newKey()) =>
      adapter.refund(details.invoiceId, cents, { key, paymentRef, companyId });
  }

  const lookup = (key) => adapter.lookup(key, { companyId });

  beforeAll(async () => {
    harness = await openBilling();
    adapter = checkBilling(harness.adapter);
    companyId = harness.companyId;
    card = await saveCard();
  });

  afterAll(() => harness?.close?.());

  it('describes a saved card, without its number', () => {
    expect(card).toEqual({
      customerRef: expect.any(String),
      brand: expect.any(String),
      last4: expect.stringMatching(/^\d{4}$/),
      expMonth: expect.any(Number),
      expYear: expect.any(Number),
    });
    expect(card.expYear).toBeGreaterThan(2000);
  });

  it('confirms no card for a page that was only opened', async () => {
    expect(await (await openCardPage()).confirm()).toBeNull();
  });

  it('charges, and finds the charge by its key', async () => {
    const key = newKey();

    expect(await lookup(key)).toMatchObject({ status: 'not_found' });

    const { status, paymentRef } = await charge(card, { key });

    expect([status, paymentRef]).toEqual(['succeeded', expect.any(String)]);
    expect(await lookup(key)).toMatchObject({
      status,
      paymentRef,
      cents: 2000,
    });
  });

  it('makes one payment of a key that is sent twice at once, and again', async () => {
    const details = { invoiceId: randomUUID(), key: newKey() };
    const racing = await Promise.all([
      charge(card, details),
      charge(card, details),
    ]);
    const { status, paymentRef } = await charge(card, details);

    expect(status).toBe('succeeded');

    for (const result of racing.filter((each) => each.status !== 'unknown')) {
      expect(result).toMatchObject({ status, paymentRef });
    }
  });

  it('reports a decline with its reason, and then uses the card that replaces it', async () => {
    const key = newKey();
    const declining = await saveCard({ declines: true });
    const declined = { status: 'declined', reason: expect.any(String) };

    expect(await charge(declining, { key })).toMatchObject(declined);
    expect(await lookup(key)).toMatchObject(declined);

    const replacement = await saveCard({ customerRef: declining.customerRef });

    expect((await charge(replacement)).status).toBe('succeeded');
  });

  it('refunds once for a key, and finds the refund by it', async () => {
    const refund = await pay();
    const key = newKey();
    const { status, refundRef } = await refund(2000, key);

    expect([status, refundRef]).toEqual(['succeeded', expect.any(String)]);
    expect(await refund(2000, key)).toMatchObject({ status, refundRef });
    expect(await lookup(key)).toMatchObject({ status, refundRef, cents: 2000 });
  });

  it('declines a refund of more than was paid', async () => {
    const refund = await pay();

    expect((await refund(2001)).status).toBe('declined');
  });
});
