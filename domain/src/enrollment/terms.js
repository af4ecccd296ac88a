import { FREQUENCIES } from '../plans.js';

function renewalWording({ frequency, billingMode }, values, t) {
  if (frequency === 'one_time') {
    return t(
      '{{company}} will clean your bins once, on {{date}}, and charge {{price}} for it. Nothing renews. You can cancel online before the visit, from your account.',
      values,
    );
  }

  return billingMode === 'monthly'
    ? t(
        '{{company}} will clean your bins {{frequency}}, starting {{date}}, and charge {{price}} on that day and every month after. The plan renews until you cancel. You can cancel online at any time, from your account.',
        values,
      )
    : t(
        '{{company}} will clean your bins {{frequency}}, starting {{date}}, and charge {{price}} after each visit. The plan renews until you cancel. You can cancel online at any time, from your account.',
        values,
      );
}

/** What a customer agrees to: shown before the card, stored, and emailed. */
export function termsWording(order, { t, format }) {
  const { companyName, plan, totalCents, firstDate, ownTerms } = order;

  const values = {
    company: companyName,
    frequency: t(FREQUENCIES[plan.frequency].label).toLowerCase(),
    date: format.date(firstDate),
    price: format.money(totalCents),
  };

  return [renewalWording(plan, values, t), ownTerms]
    .filter(Boolean)
    .join('\n\n');
}
