import { cleanCode } from '@curbloop/domain/codes';
import { msg } from '@curbloop/domain/language';
import { shortName } from '@curbloop/domain/names';
import {
  isSameHousehold,
  referralPath,
} from '@curbloop/domain/rewards/referrals';

import { refused, t } from '#platform';

import {
  changeCustomers,
  Customer,
  recordActivity,
} from '../customers/index.js';
import { announce } from './announce.js';
import { Referral, referralRewards } from './models.js';
import { wasCustomer, wasRewarded } from './returning.js';

const notNew = () =>
  refused('not_new', t('Referral codes are only for new customers'));

export const referralLinkOf = (ctx, { referralCode }) =>
  ctx.appLink(referralPath(ctx.company.slug, referralCode));

/**
 * What a code offers a friend, of whom any of `{email, phone, addressKey}` is
 * known. Null where nobody has the code, and a refusal where they can't use it.
 */
export async function lookUpReferral(ctx, typed, friend = {}) {
  const code = cleanCode(typed);
  const referrer = await Customer.of(ctx).findOne({
    where: { referralCode: code, erasedAt: null },
  });

  if (!referrer) return null;

  if (isSameHousehold(friend, referrer)) {
    throw refused(
      'own_code',
      t("A referral code can't be used by its own household"),
    );
  }

  if ((await wasCustomer(ctx, friend)) || (await wasRewarded(ctx, friend))) {
    throw notNew();
  }

  const { referrerCents, refereeCents } = await referralRewards.read(ctx);

  return {
    code,
    referrerId: referrer.id,
    referrerName: shortName(referrer.name),
    rewardCents: refereeCents,
    referrerRewardCents: referrerCents,
  };
}

/** Notes who referred a customer. Until they pay, a later code replaces it. */
export async function recordReferral(ctx, customer, typed) {
  const offer = await lookUpReferral(ctx, typed, customer);

  if (!offer) {
    throw refused('unknown_code', t("We don't know that referral code"));
  }

  const { code, referrerId } = offer;
  const refereeId = customer.id;

  await Referral.of(ctx).destroy({ where: { refereeId, status: 'pending' } });

  const referral = await Referral.of(ctx).createOnce({
    referrerId,
    refereeId,
    rewardCents: offer.referrerRewardCents,
    refereeRewardCents: offer.rewardCents,
  });

  if (!referral) throw notNew();

  await changeCustomers(ctx, [
    { customer, changes: { referredBy: referrerId } },
  ]);
  await recordActivity(ctx, [
    {
      customerId: refereeId,
      text: msg('Used the referral code {{code}}'),
      values: { code },
    },
  ]);
  await announce(ctx, referral);

  return referral;
}

/** A friend keeps what they were promised when their referrer's account goes. */
export async function forgetReferrals(ctx, { customer: { id } }) {
  await Referral.of(ctx).destroy({
    where: { refereeId: id, status: 'pending' },
  });
  await Referral.of(ctx).update(
    { rewardCents: 0 },
    { where: { referrerId: id, status: 'pending' } },
  );
  await ctx.changed(['referrals', 'referrers']);
}
