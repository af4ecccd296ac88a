import { DEFAULT_REWARDS } from '@curbloop/domain/rewards/referrals';
import { Customer } from '@curbloop/server/modules/customers';

import { grantOf } from '../../server/src/modules/billing/ledger/deposits.js';
import { Referral } from '../../server/src/modules/referrals/models.js';
import { isTestLogin } from './logins.js';
import { writePastDeposits } from './past-deposits.js';

const REFERRED_SHARE = 0.45;

/** Has some of those who came by no advertisement referred by an older customer. */
export async function writeReferrals({ ctx, random }) {
  const customers = await Customer.of(ctx).findAll({
    where: { status: ['active', 'paused', 'cancelled'] },
    attributes: ['id', 'email', 'origin', 'source', 'createdAt'],
    order: ['createdAt', 'sortName'],
    raw: true,
  });

  const founders = customers.filter(({ origin }) => origin === 'import');
  const online = customers.filter(({ origin }) => origin === 'online');
  const testAt = online.findIndex(isTestLogin);
  const later = online.slice(testAt + 1);

  // A few customers bring most of the friends.
  const advocate = () => founders[Math.floor(random() ** 4 * founders.length)];

  const referrers = new Map([
    ...online
      .filter(({ source }) => !source && random() < REFERRED_SHARE)
      .map((friend) => [friend, advocate()]),
    ...[...later.slice(0, 2), ...later.slice(-1)].map((friend) => [
      friend,
      online[testAt],
    ]),
  ]);

  await Referral.of(ctx).createManyOnce(
    [...referrers].map(([friend, referrer]) => ({
      referrerId: referrer.id,
      refereeId: friend.id,
      rewardCents: DEFAULT_REWARDS.referrerCents,
      refereeRewardCents: DEFAULT_REWARDS.refereeCents,
      createdAt: friend.createdAt,
    })),
  );

  await ctx.sql(
    `UPDATE customers SET referred_by = referrer_id FROM referrals
     WHERE referrals.company_id = $companyId AND customers.id = referee_id`,
  );
}

/** History is written without events, so nothing has paid these out yet. */
export async function rewardPastReferrals({ ctx }) {
  const rewarded = await ctx.sql(
    `WITH firsts AS (
       SELECT id, (
         SELECT min(created_at) FROM ledger_entries
         WHERE company_id = $companyId AND customer_id = referee_id
           AND kind = 'payment'
       ) AS paid_at
       FROM referrals WHERE company_id = $companyId AND status = 'pending'
     )
     UPDATE referrals SET status = 'rewarded', qualified_at = paid_at
     FROM firsts WHERE referrals.id = firsts.id AND paid_at IS NOT NULL
     RETURNING referrals.id`,
  );

  const referrals = await Referral.of(ctx).byIds(rewarded.map(({ id }) => id));

  const grant = ({ id, qualifiedAt }, customerId, cents) => ({
    ...grantOf(cents, 'Referral reward', `referral:${id}`),
    customerId,
    createdAt: qualifiedAt,
  });

  await writePastDeposits(
    ctx,
    [...referrals.values()]
      .flatMap((referral) => [
        grant(referral, referral.referrerId, referral.rewardCents),
        grant(referral, referral.refereeId, referral.refereeRewardCents),
      ])
      .filter(({ cents }) => cents > 0),
  );
}
