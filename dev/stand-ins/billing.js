import { randomUUID } from 'node:crypto';

import { createCardPage } from './card-page.js';

const MIN_CHARGE_CENTS = 50;

const newRef = (prefix) => `${prefix}_${randomUUID().slice(-12)}`;

const toResult = ({ kind, status, cents, ref, reason }) => ({
  status,
  cents,
  [kind === 'charge' ? 'paymentRef' : 'refundRef']: ref,
  reason,
});

/**
 * A payment processor that keeps its books in the store, so that they outlive
 * a restart and several server processes share them.
 *
 * While `isDown`, it takes nothing. Where `losesAnswer()` says so, it takes the
 * money and answers `unknown`.
 */
export class BillingStandIn {
  minChargeCents = MIN_CHARGE_CENTS;
  isDown = false;
  losesAnswer = () => false;

  #store;
  #settings;

  constructor(store, settings) {
    this.#store = store;
    this.#settings = settings;

    this.routes = createCardPage({
      findSetup: (id) => store.get('setups', id),

      finishSetup: async (id, setup, card) => {
        const saved = await this.addCard(card, setup.customerRef);

        await store.set('setups', id, { ...setup, card: saved });
      },
    });
  }

  /** Puts a card on file directly, as the card page does. */
  async addCard({ declines = false, ...details }, knownRef) {
    const customerRef = knownRef ?? newRef('cus');

    await this.#store.set('cards', customerRef, { declines });

    return { customerRef, ...details };
  }

  async saveCard({ setupId, customerRef, returnUrl }) {
    this.#requireService();

    await this.#store.add('setups', setupId, { customerRef, returnUrl });

    return { url: `${this.#settings.appUrl}/billing-adapter/cards/${setupId}` };
  }

  async confirmCard(setupId) {
    this.#requireService();

    return (await this.#store.get('setups', setupId))?.card ?? null;
  }

  async charge(invoiceId, { key, cents, customerRef }) {
    const card = await this.#store.get('cards', customerRef);
    const reason =
      (!card && 'No card is on file') ||
      (cents < MIN_CHARGE_CENTS && 'The amount is below the minimum') ||
      (card.declines && 'Insufficient funds');

    return this.#record(key, { kind: 'charge', invoiceId, cents }, reason);
  }

  async refund(invoiceId, cents, { key, paymentRef }) {
    const status = 'succeeded';
    const [charge] = await this.movements({ ref: paymentRef, status });
    const refunds = await this.movements({ paymentRef, status });
    const refunded = refunds.reduce((total, each) => total + each.cents, 0);

    const reason =
      (!charge && 'There is no such payment') ||
      (refunded + cents > charge.cents && 'That is more than was paid');

    const refund = { kind: 'refund', invoiceId, cents, paymentRef };

    return this.#record(key, refund, reason);
  }

  async lookup(key) {
    if (this.isDown) return { status: 'unknown' };

    const movement = await this.#store.get('movements', key);

    return movement ? toResult(movement) : { status: 'not_found' };
  }

  /** Charges and refunds as the processor saw them, oldest first. */
  movements(matching) {
    return this.#store.list('movements', matching);
  }

  /** A key that was seen before gets its first result, and moves nothing. */
  async #record(key, movement, refusalReason) {
    if (this.isDown) return { status: 'unavailable' };

    const outcome = refusalReason
      ? { status: 'declined', reason: refusalReason }
      : { status: 'succeeded', ref: newRef(movement.kind) };

    await this.#store.add('movements', key, { ...movement, ...outcome });

    return this.losesAnswer() ? { status: 'unknown' } : this.lookup(key);
  }

  #requireService() {
    if (this.isDown) throw new Error('The payment service is down');
  }
}
