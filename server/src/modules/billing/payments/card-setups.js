import { addMinutes } from 'date-fns/addMinutes';
import { subDays } from 'date-fns/subDays';
import { Op } from 'sequelize';

import { fieldError, t, unavailable } from '#platform';

import { lockCustomer } from '../../customers/index.js';
import { Card, CardSetup } from '../models.js';
import { cardOf, putCardOnFile, removeCard } from './cards.js';
import { callProcessor, requireProcessor } from './processor.js';

const FIRST_CHECK_MINUTES = 3;
const ABANDONED_DAYS = 30;

async function askOrRefuse(ctx, ...call) {
  requireProcessor(ctx);

  try {
    return await callProcessor(ctx, ...call);
  } catch (error) {
    ctx.log.warn({ error }, 'The payment service did not answer');

    throw unavailable(
      t("The payment service isn't answering. Try again in a few minutes."),
    );
  }
}

/**
 * Opens a card page at the processor, outside any transaction. It leads back to
 * `returnPath`, with `cardSetupId` added to the query.
 */
export async function startCardSetup(ctx, { customer, returnPath }) {
  const card = customer && (await cardOf(ctx, customer.id));

  const { id } = await CardSetup.of(ctx).create({
    customerId: customer?.id,
    checkAt: customer && addMinutes(ctx.now(), FIRST_CHECK_MINUTES),
  });

  const returnUrl = new URL(ctx.appLink(returnPath));

  returnUrl.searchParams.set('cardSetupId', id);

  const { url } = await askOrRefuse(ctx, 'saveCard', {
    setupId: id,
    customerRef: card?.customerRef,
    returnUrl: returnUrl.href,
  });

  return { id, url };
}

/** The setup, once the processor says that it has a card, or else null. */
export async function confirmCardSetup(ctx, setupId) {
  const setup = await CardSetup.of(ctx).findOne({ where: { id: setupId } });

  if (!setup || setup.card) return setup;

  const card = await askOrRefuse(ctx, 'confirmCard', setupId, {});

  return card ? setup.update({ card }) : null;
}

/** Gives a confirmed setup's card to a customer. A repeat changes nothing. */
export async function attachCard(ctx, { id: customerId }, { id }) {
  const customer = await lockCustomer(ctx, customerId);
  const setup = await CardSetup.of(ctx).find(id, { lock: true });

  if (customer.erasedAt || (setup.customerId ?? customerId) !== customerId) {
    throw fieldError('cardSetupId', 'card_used', t('Enter the card again'));
  }

  if (setup.usedAt) return cardOf(ctx, customerId);

  await setup.update({ customerId, usedAt: ctx.now() });
  await stopChecking(ctx, customerId);

  return putCardOnFile(ctx, customerId, setup.card);
}

/** Keeps a page that was opened earlier from undoing a later choice. */
const stopChecking = (ctx, customerId) =>
  CardSetup.of(ctx).update({ checkAt: null }, { where: { customerId } });

/** Removes the card. A used setup with no card records that this was a choice. */
export async function detachCard(ctx, customerId) {
  await stopChecking(ctx, customerId);
  await CardSetup.of(ctx).create({ customerId, usedAt: ctx.now() });
  await removeCard(ctx, customerId);
}

/** Takes over `[{customerId, customerRef}]`, except from those who have chosen. */
export async function adoptCards(ctx, cards) {
  const choices = await CardSetup.of(ctx).findAll({
    attributes: ['customerId'],
    where: {
      customerId: cards.map(({ customerId }) => customerId),
      usedAt: { [Op.ne]: null },
    },
  });
  const hasChosen = new Set(choices.map(({ customerId }) => customerId));

  await Card.of(ctx).createManyOnce(
    cards.filter(({ customerId }) => !hasChosen.has(customerId)),
  );
}

/**
 * Sweep: someone may save a card and close the page before it leads back. Such
 * setups are checked for a day, each wait twice as long as the last.
 */
export async function queueCardChecks(ctx) {
  if (!ctx.billing) return;

  const due = await ctx.sql(
    `UPDATE card_setups SET check_at = CASE
       WHEN created_at > $now::timestamptz - interval '1 day'
       THEN $now::timestamptz + ($now::timestamptz - created_at)
     END
     WHERE company_id = $companyId AND check_at <= $now
     RETURNING id AS "setupId"`,
    { now: ctx.now() },
  );

  await ctx.enqueue('card-check', due);
}

export async function checkCardSetup(ctx, { setupId }) {
  const setup = await confirmCardSetup(ctx, setupId).catch((error) => {
    if (error.code !== 'unavailable') throw error;
  });

  if (!setup) return;

  await ctx.transaction(() => attachCard(ctx, { id: setup.customerId }, setup));
}

/** Sweep: drops the card pages of enrollments that were never finished. */
export const forgetAbandonedSetups = (ctx) =>
  CardSetup.of(ctx).destroy({
    where: {
      customerId: null,
      createdAt: { [Op.lt]: subDays(ctx.now(), ABANDONED_DAYS) },
    },
  });

/** The books need no card. */
export async function forgetCards(ctx, { customer }) {
  const where = { customerId: customer.id };

  await CardSetup.of(ctx).destroy({ where });
  await Card.of(ctx).destroy({ where });
}
