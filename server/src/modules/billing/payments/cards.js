import {
  cardLabel,
  expiryOf,
  warningDateOf,
} from '@curbloop/domain/billing/cards';
import { isServed } from '@curbloop/domain/customers';
import { addDays, timeIn } from '@curbloop/domain/dates';
import { msg } from '@curbloop/domain/language';
import { Op } from 'sequelize';

import { Customer, recordActivity } from '../../customers/index.js';
import { notifyCustomers } from '../../notifications/index.js';
import { announce } from '../customers.js';
import { Card, PaymentAttempt } from '../models.js';
import { CARD_EXPIRING } from '../notices.js';
import { queueCharges } from './charge-queue.js';

const WARNING_TIME = '10:00';

/** Cards by customer. With no processor connected, nobody has one. */
export async function cardsOf(ctx, customerIds, options) {
  const cards = ctx.billing
    ? await Card.of(ctx).findAll({
        ...options,
        where: { customerId: customerIds },
      })
    : [];

  return new Map(cards.map((card) => [card.customerId, card]));
}

export const cardOf = async (ctx, customerId) =>
  (await cardsOf(ctx, [customerId])).get(customerId);

async function announceCard(ctx, customerId, activity) {
  await recordActivity(ctx, [{ customerId, ...activity }]);
  await ctx.emit('card.changed', { customerId });
  await announce(ctx, [customerId]);
}

/** Puts a confirmed card on file, and tries it on whatever is unpaid. */
export async function putCardOnFile(ctx, customerId, details) {
  const { customerRef, brand, last4, expMonth, expYear } = details;

  await Card.of(ctx).destroy({ where: { customerId } });

  const card = await Card.of(ctx).create({
    customerId,
    customerRef,
    brand,
    last4,
    expMonth,
    expYear,
    warnOn: warningDateOf(details),
  });

  // A charge that the old card never lets through would hold up all the rest.
  await PaymentAttempt.of(ctx).update(
    { customerRef },
    { where: { customerId, kind: 'charge', status: 'pending' } },
  );

  await queueCharges(ctx, { customerId });
  await announceCard(ctx, customerId, {
    text: msg('Saved a card: {{card}}'),
    values: { card: cardLabel(card) },
  });

  return card;
}

export async function removeCard(ctx, customerId) {
  if (await Card.of(ctx).destroy({ where: { customerId } })) {
    await announceCard(ctx, customerId, { text: msg('Removed the card') });
  }
}

/** Sweep: warns, once and not at night, of cards that are about to expire. */
export async function warnOfExpiringCards(ctx) {
  if (!ctx.billing) return;
  if (timeIn(ctx.now(), ctx.company.timeZone) < WARNING_TIME) return;

  const where = { warnOn: { [Op.lte]: ctx.today() } };

  if (!(await Card.of(ctx).findOne({ where }))) return;

  await ctx.transaction(async () => {
    const cards = await Card.of(ctx).update({ warnOn: null }, { where });
    const customers = await Customer.of(ctx).byIds(
      cards.map(({ customerId }) => customerId),
    );

    const warnings = cards.map((card) => ({
      customer: customers.get(card.customerId),
      path: '/wallet',
      signIn: true,
      values: ({ format }) => ({
        card: cardLabel(card),
        month: format.date(addDays(expiryOf(card), -1), 'monthYear'),
      }),
    }));

    await notifyCustomers(
      ctx,
      CARD_EXPIRING,
      warnings.filter(({ customer }) => isServed(customer)),
    );
  });
}
