import { msg } from '@curbloop/domain/language';

import { fieldError, Refusal, t } from '#platform';

import { claimGiftCard, lookUpGiftCard } from '../gift-cards/index.js';
import { lookUpReferral, recordReferral } from '../referrals/index.js';
import { CODE_GUESSES } from './limits.js';

const KINDS = {
  referralCode: {
    lookUp: lookUpReferral,
    apply: recordReferral,
    unknown: msg("We don't know that referral code"),
  },
  giftCode: {
    // A gift card is good whoever holds it, so it isn't told of the friend.
    lookUp: (ctx, code) => lookUpGiftCard(ctx, code),
    apply: claimGiftCard,
    unknown: msg("We don't know that gift code"),
  },
};

const kindsIn = (input) =>
  Object.entries(KINDS).filter(([field]) => input[field]);

/** Puts a refusal beside the field that holds the code. */
const beside = (field) => (error) => {
  throw error instanceof Refusal
    ? fieldError(field, error.code, error.message)
    : error;
};

/** Only a code that doesn't work counts against the limit. */
async function guess(count, { field, unknown }, lookUp) {
  const forgive = await count(CODE_GUESSES);
  const found = await lookUp().catch(beside(field));

  if (!found) throw fieldError(field, 'unknown_code', t(unknown));

  await forgive();

  return found;
}

async function describeCode(ctx, typed) {
  const gift = await lookUpGiftCard(ctx, typed);

  if (gift)
    return { field: 'giftCode', code: gift.code, cents: gift.balanceCents };

  const referral = await lookUpReferral(ctx, typed);

  return (
    referral && {
      field: 'referralCode',
      code: referral.code,
      cents: referral.rewardCents,
    }
  );
}

/** What a code is worth, and the enrollment's `field` that it belongs in. */
export const recognizeCode = (ctx, { code }, count) =>
  guess(
    count,
    {
      field: 'code',
      unknown: msg("We don't know that code. Check it and try again."),
    },
    () => describeCode(ctx, code),
  );

export async function checkCodes(ctx, input, place, count) {
  const friend = {
    email: input.email,
    phone: input.phone,
    addressKey: place.key,
  };

  for (const [field, { lookUp, unknown }] of kindsIn(input)) {
    await guess(count, { field, unknown }, () =>
      lookUp(ctx, input[field], friend),
    );
  }
}

export async function applyCodes(ctx, customer, input) {
  for (const [field, { apply }] of kindsIn(input)) {
    await apply(ctx, customer, input[field]).catch(beside(field));
  }
}
