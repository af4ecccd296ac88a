import { shortName } from '@curbloop/domain/names';
import { progressOf } from '@curbloop/domain/rewards/referrals';
import { isOffice } from '@curbloop/domain/roles';

async function peopleIn(ctx, referrals) {
  const people = await ctx.sql(
    `SELECT id, name, status, (
       SELECT true FROM jobs
       WHERE company_id = $companyId AND customer_id = customers.id
         AND status = 'done'
       LIMIT 1
     ) AS "wasCleaned"
     FROM customers WHERE company_id = $companyId AND id = ANY($ids)`,
    { ids: referrals.flatMap((each) => [each.referrerId, each.refereeId]) },
  );

  return new Map(people.map((person) => [person.id, person]));
}

/** A customer gets a friend's first name and progress, and nothing else. */
export async function presentReferrals(ctx, referrals) {
  const people = await peopleIn(ctx, referrals);

  const nameOf = ({ name }) =>
    isOffice(ctx.actor.role) ? name : shortName(name);

  return referrals.map((referral) => {
    const referee = people.get(referral.refereeId);

    return {
      id: referral.id,
      companyId: referral.companyId,
      referrerId: referral.referrerId,
      referrerName: nameOf(people.get(referral.referrerId)),
      refereeId: referral.refereeId,
      refereeName: nameOf(referee),
      status: referral.status,
      progress: progressOf({
        status: referral.status,
        refereeStatus: referee.status,
        wasCleaned: referee.wasCleaned,
      }),
      rewardCents: referral.rewardCents,
      refereeRewardCents: referral.refereeRewardCents,
      qualifiedAt: referral.qualifiedAt,
      createdAt: referral.createdAt,
    };
  });
}

export const presentReferral = async (ctx, referral) =>
  (await presentReferrals(ctx, [referral]))[0];
