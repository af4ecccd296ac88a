import { msg } from '@curbloop/domain/language';
import { shortName } from '@curbloop/domain/names';

import { translatorFor } from '#platform';

import { Login } from '../accounts/index.js';
import { grantCredit } from '../billing/index.js';
import { Customer, recordActivity } from '../customers/index.js';
import { notifyCustomers } from '../notifications/index.js';
import { announce } from './announce.js';
import { Referral } from './models.js';
import { REFEREE_REWARD, REFERRER_REWARD } from './notices.js';
import { wasRewarded } from './returning.js';

async function credit(
  ctx,
  referral,
  { customer, friend, cents, notice, path },
) {
  if (cents === 0) return;

  const { language } = await Login.of(ctx).find(customer.userId);
  const t = translatorFor(language);

  await grantCredit(ctx, customer.id, cents, {
    reason: t('Referral reward'),
    key: `referral:${referral.id}`,
  });
  await recordActivity(ctx, [
    {
      customerId: customer.id,
      text: msg('Earned a referral reward of {{cents}}'),
      values: { cents },
    },
  ]);
  await notifyCustomers(ctx, notice, [
    {
      customer,
      path,
      key: referral.id,
      values: ({ format }) => ({
        amount: format.price(cents),
        friendName: friend.erasedAt ? t('a friend') : shortName(friend.name),
      }),
    },
  ]);
}

async function payOut(ctx, referral) {
  const { referrerId, refereeId, rewardCents, refereeRewardCents } = referral;

  const people = await Customer.of(ctx).byIds([referrerId, refereeId]);
  const referrer = people.get(referrerId);
  const referee = people.get(refereeId);

  // Two homes of one person may pay their first invoices at the same moment.
  await ctx.lock('referral-rewards');

  if (await wasRewarded(ctx, referee)) {
    await referral.update({ rewardCents: 0, refereeRewardCents: 0 });

    return;
  }

  await credit(ctx, referral, {
    customer: referrer,
    friend: referee,
    cents: rewardCents,
    notice: REFERRER_REWARD,
    path: '/refer',
  });
  await credit(ctx, referral, {
    customer: referee,
    friend: referrer,
    cents: refereeRewardCents,
    notice: REFEREE_REWARD,
    path: '/wallet?view=balance',
  });
  await referral.update({ status: 'rewarded' });
}

/** The first invoice that a referred customer pays earns both sides' credit. */
export async function qualifyReferrals(ctx, { invoices }) {
  const refereeId = invoices.map(({ customerId }) => customerId);
  const referrals = await Referral.of(ctx).update(
    { status: 'qualified', qualifiedAt: ctx.now() },
    { where: { refereeId, status: 'pending' } },
  );

  for (const referral of referrals) {
    // The credit is the company's doing, whoever recorded the payment.
    if (referral.rewardCents + referral.refereeRewardCents > 0) {
      await payOut(ctx.for(ctx.company), referral);
    }

    await announce(ctx, referral);
  }
}
