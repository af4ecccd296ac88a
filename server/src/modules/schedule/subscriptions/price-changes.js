import { addDays } from '@curbloop/domain/dates';
import { monthlyRecurringCents } from '@curbloop/domain/figures';
import { msg } from '@curbloop/domain/language';
import { BILLING_MODES, priceFor } from '@curbloop/domain/plans';
import { PRICE_NOTICE_DAYS } from '@curbloop/domain/schedule/calendar';

import { conflict, fieldError, t } from '#platform';

import { Plan } from '../../catalog/index.js';
import { Customer, recordActivity } from '../../customers/index.js';
import { isNoticeOn } from '../../notifications/index.js';
import { PriceChange, Subscription } from '../models.js';
import { priceChangeNotice, priceKeptNotice } from '../notices.js';
import { tellCustomers } from '../tell-customers.js';
import { LIVE, lockSubscriptions } from './find.js';
import { settle } from './settle.js';

const PREVIEW_ROWS = 50;

function requireNoticePeriod(ctx, date) {
  const { min, max } = PRICE_NOTICE_DAYS;

  if (date < addDays(ctx.today(), min) || date > addDays(ctx.today(), max)) {
    throw fieldError(
      'date',
      'notice_period',
      t('Choose a day {{min}} to {{max}} days from now', { min, max }),
    );
  }
}

/** Those who can't be sent the notice yet keep their price. */
async function findAffected(ctx, input, subscriptions) {
  const { priceCents, extraBinCents, includeOwnPrices } = input;
  const { binsIncluded } = await Plan.of(ctx).find(input.planId);
  const terms = { priceCents, extraBinCents, binsIncluded };
  const today = ctx.today();

  requireNoticePeriod(ctx, input.date);

  if (subscriptions.some(({ comingPrice }) => comingPrice)) {
    throw conflict(
      'price_change_pending',
      t(
        'This plan already has a price change coming. Call that one off first.',
      ),
    );
  }

  const customers = await Customer.of(ctx).byIds(
    subscriptions.map(({ customerId }) => customerId),
    { attributes: ['id', 'name', 'email', 'bins'], raw: true },
  );

  const affected = subscriptions
    .filter(({ frequency }) => frequency !== 'one_time')
    .filter(({ goLiveDate }) => !goLiveDate || goLiveDate <= today)
    .filter(({ hasOwnPrice }) => includeOwnPrices || !hasOwnPrice)
    .map((subscription) => {
      const customer = customers.get(subscription.customerId);

      return {
        subscription,
        customer,
        toCents: priceFor(terms, customer.bins),
      };
    })
    .filter(({ subscription, toCents }) => toCents !== subscription.totalCents);

  return { terms, affected };
}

const gainFrom = ({ subscription, toCents }) => ({
  frequency: subscription.frequency,
  billingMode: subscription.billingMode,
  cents: toCents - subscription.totalCents,
});

export async function previewPriceChange(ctx, input) {
  const subscriptions = await Subscription.of(ctx).findAll({
    where: { planId: input.planId, ...LIVE },
    raw: true,
  });
  const { affected } = await findAffected(ctx, input, subscriptions);

  return {
    customerCount: affected.length,
    unchangedCount: subscriptions.length - affected.length,
    noEmailCount: affected.filter(({ customer }) => !customer.email).length,
    monthlyGainCents: monthlyRecurringCents(affected.map(gainFrom)),
    customers: affected
      .slice(0, PREVIEW_ROWS)
      .map(({ customer, subscription, toCents }) => ({
        id: customer.id,
        name: customer.name,
        fromCents: subscription.totalCents,
        toCents,
      })),
  };
}

const planInWords = ({ planName, billingMode }, reader) => ({
  plan: planName,
  unit: reader.t(BILLING_MODES[billingMode].unit),
});

/** Sends the notice now. Visits from `date` on take the new price. */
export async function announcePriceChange(ctx, input) {
  const { planId, date } = input;
  const onPlan = await lockSubscriptions(
    ctx,
    { planId, ...LIVE },
    { raw: true },
  );
  const { terms, affected } = await findAffected(ctx, input, onPlan);
  const ids = affected.map(({ subscription }) => subscription.id);

  if (ids.length === 0) {
    throw conflict('nobody_affected', t("This changes nobody's price"));
  }

  if (!(await isNoticeOn(ctx, priceChangeNotice))) {
    throw conflict(
      'notice_off',
      t('Customers must be told. Switch on the Price change message first.'),
    );
  }

  const change = await PriceChange.of(ctx).create({
    ...input,
    customerCount: ids.length,
  });

  await Subscription.of(ctx).update(
    { comingPrice: { id: change.id, date, ...terms } },
    { where: { id: ids } },
  );
  await settle(ctx, ids);

  await tellCustomers(
    ctx,
    priceChangeNotice,
    affected.map(({ subscription, toCents }) => ({
      customerId: subscription.customerId,
      path: '/account',
      values: (reader) => ({
        ...planInWords(subscription, reader),
        date: reader.format.date(date),
        oldPrice: reader.format.money(subscription.totalCents),
        newPrice: reader.format.money(toCents),
      }),
    })),
  );
  await recordActivity(
    ctx,
    affected.map(({ customer, toCents }) => ({
      customerId: customer.id,
      text: msg('Gave notice of a price of {{toCents}} from {{date}}'),
      values: { toCents, date },
    })),
  );
  await ctx.changed(['price-changes']);

  return change;
}

export async function withdrawPriceChange(ctx, change) {
  if (change.date <= ctx.today()) {
    throw conflict('in_force', t('This price is already in force'));
  }

  const waiting = await Subscription.of(ctx).update(
    { comingPrice: null },
    { where: { planId: change.planId, comingPrice: { id: change.id } } },
  );

  await change.destroy();
  await settle(
    ctx,
    waiting.map(({ id }) => id),
  );

  await tellCustomers(
    ctx,
    priceKeptNotice,
    waiting.map((subscription) => ({
      customerId: subscription.customerId,
      path: '/account',
      values: (reader) => ({
        ...planInWords(subscription, reader),
        price: reader.format.money(subscription.totalCents),
      }),
    })),
  );
  await ctx.changed(['price-changes']);
}
