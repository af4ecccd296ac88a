import { lockCustomer } from '../../customers/index.js';
import { announce } from '../customers.js';
import { payDebtsFromBalances } from '../payments/settle.js';
import { append } from './entries.js';

export const grantOf = (cents, note, key) => ({
  kind: 'deposit',
  source: 'company',
  target: 'credit',
  cents,
  note,
  key,
});

/**
 * Adds credit, which goes toward the customer's next charge. A `key` makes it
 * once for that customer. Says whether it was added.
 */
export async function grantCredit(ctx, customerId, cents, { reason, key }) {
  if (cents === 0) return false;

  const added = await append(ctx, customerId, [grantOf(cents, reason, key)]);

  await announce(ctx, [customerId]);

  return added.length > 0;
}

/** Takes in a gift card's value, and puts it toward whatever is unpaid. */
export async function addGiftMoney(ctx, customerId, cents, { giftCardId }) {
  const customer = await lockCustomer(ctx, customerId);

  await append(ctx, customerId, [
    {
      kind: 'deposit',
      source: 'gift_card',
      target: 'gift',
      cents,
      giftCardId,
      key: `gift:${giftCardId}`,
    },
  ]);

  await payDebtsFromBalances(ctx, customer);
  await announce(ctx, [customerId]);
}
