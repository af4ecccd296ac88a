import { MAX_ONLINE_BINS } from '@curbloop/domain/enrollment/signup';
import { termsWording } from '@curbloop/domain/enrollment/terms';
import { countBins } from '@curbloop/domain/plans';

import { callerFormat, conflict, fieldError, t } from '#platform';

import { quoteFor } from '../billing/index.js';
import { chooseZone } from '../customers/index.js';
import { geocode } from '../places/index.js';
import { ownerChoices } from './models.js';
import { isPhoneOrder, offeredDates, offeredPlans } from './offer.js';

export async function locateHome(ctx, { address, zoneId }) {
  const place = await geocode(ctx, address);
  const zone = await chooseZone(ctx, place.postcode, { askedId: zoneId });

  return { place, zone };
}

async function requirePlan(ctx, planId) {
  if (!planId) throw fieldError('planId', 'invalid', t('Choose a plan'));

  const plan = (await offeredPlans(ctx)).find(({ id }) => id === planId);

  if (!plan) {
    throw fieldError(
      'planId',
      'not_offered',
      t('That plan is no longer offered'),
    );
  }

  return plan;
}

function refuseLargeJob(ctx, bins) {
  if (isPhoneOrder(ctx) || countBins(bins) <= MAX_ONLINE_BINS) return;

  throw fieldError(
    'bins',
    'too_many_bins',
    t('For more than {{most}} bins, contact us for a price.', {
      most: MAX_ONLINE_BINS,
    }),
  );
}

/** The day that was asked for, or else the nearest after it that is on offer. */
async function settleDate(ctx, zone, asked) {
  const dates = zone ? await offeredDates(ctx, zone) : [];

  if (dates.length === 0) {
    throw conflict(
      'zone_full',
      t(
        'We have no room left in this area. Join the waitlist to hear when we do.',
      ),
    );
  }

  return dates.find((date) => date >= asked) ?? dates[0];
}

/** The price, first date and terms, which only the server ever sets. */
export async function quoteOrder(ctx, zone, { planId, bins, ...asked }) {
  const plan = await requirePlan(ctx, planId);

  refuseLargeJob(ctx, bins);

  const firstDate = await settleDate(ctx, zone, asked.firstDate);
  const bill = await quoteFor(ctx, { terms: plan, bins, zoneId: zone.id });

  const terms = termsWording(
    {
      companyName: ctx.company.name,
      plan,
      totalCents: bill.totalCents,
      firstDate,
      ownTerms: (await ownerChoices.read(ctx)).terms,
    },
    { t, format: callerFormat(ctx) },
  );

  return { plan, quote: { ...bill, firstDate, terms } };
}

/** Refuses, with the new quote, where it is not what the customer was shown. */
export function requireAgreement(ctx, quote, input) {
  const format = callerFormat(ctx);
  const { totalCents, firstDate, terms } = quote;

  if ((input.quotedCents ?? totalCents) !== totalCents) {
    throw conflict(
      'price_changed',
      t('The price has changed to {{price}}. Check it and agree again.', {
        price: format.money(totalCents),
      }),
      { quote },
    );
  }

  if ((input.firstDate ?? firstDate) !== firstDate) {
    throw conflict(
      'date_changed',
      t('That day is no longer available. We can start on {{date}}.', {
        date: format.date(firstDate),
      }),
      { quote },
    );
  }

  if ((input.quotedTerms ?? terms) !== terms) {
    throw conflict(
      'terms_changed',
      t('The terms have changed. Read them and agree again.'),
      { quote },
    );
  }

  if (!input.acceptTerms) {
    throw fieldError('acceptTerms', 'invalid', t('Agree to the terms to book'));
  }
}
