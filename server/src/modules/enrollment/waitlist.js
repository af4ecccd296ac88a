import { subDays } from 'date-fns/subDays';

import { openZones } from '../catalog/index.js';
import { Customer } from '../customers/index.js';
import {
  notifyCustomers,
  refuseIfSwitchedOff,
} from '../notifications/index.js';
import { filledInLink, INVITATION } from './notices.js';
import { offeredDatesIn } from './offer.js';

/** As long as its link works. After that, they can be invited again. */
const INVITATION_DAYS = 7;

const WAITING = `
  SELECT id, postcode, city, state, zone_id, invited_at
  FROM customers
  LEFT JOIN (
    SELECT user_id, max(created_at) AS invited_at FROM notices
    WHERE company_id = $companyId AND kind = $kind AND key IS NOT NULL
    GROUP BY user_id
  ) AS invitations USING (user_id)
  WHERE company_id = $companyId AND status = 'waitlist' AND erased_at IS NULL`;

const IS_FULL = 'zone_id = ANY($fullZoneIds::uuid[])';

const CAN_INVITE = `zone_id IS NOT NULL AND NOT ${IS_FULL}
  AND (invited_at > $lapsed) IS NOT TRUE`;

/** An invitation to one of these would lead straight back to the waitlist. */
async function findFullZones(ctx) {
  const awaited = await Customer.of(ctx).count({
    where: { status: 'waitlist' },
    group: ['zoneId'],
  });

  const limited = (await openZones(ctx)).filter(
    ({ id, dailyCapacity }) =>
      dailyCapacity && awaited.some(({ zoneId }) => zoneId === id),
  );

  if (limited.length === 0) return [];

  const visitor = ctx.for(ctx.company);
  const offered = await offeredDatesIn(visitor, limited);

  return limited.filter((_, index) => offered[index].length === 0);
}

const invitationValues = async (ctx) => ({
  kind: INVITATION.kind,
  lapsed: subDays(ctx.now(), INVITATION_DAYS),
  fullZoneIds: (await findFullZones(ctx)).map(({ id }) => id),
});

/** ZIPs that a zone now serves come first, and then the most wanted. */
export const waitlistByPostcode = async (ctx) =>
  ctx.sql(
    `SELECT postcode, min(city) AS city, min(state) AS state,
       bool_or(zone_id IS NOT NULL) AS "isServed",
       bool_or(${IS_FULL}) IS TRUE AS "isFull",
       count(*)::int AS waiting, count(invited_at)::int AS invited,
       count(*) FILTER (WHERE ${CAN_INVITE})::int AS invitable
     FROM (${WAITING}) AS people
     GROUP BY postcode ORDER BY "isServed" DESC, waiting DESC, postcode
     LIMIT 200`,
    await invitationValues(ctx),
  );

export async function inviteWaitlist(ctx, { postcodes }) {
  await refuseIfSwitchedOff(ctx, INVITATION);

  const rows = await ctx.sql(
    `SELECT id FROM (${WAITING}) AS people
     WHERE postcode = ANY($postcodes) AND ${CAN_INVITE}`,
    { ...(await invitationValues(ctx)), postcodes },
  );
  const customers = await Customer.of(ctx).byIds(rows.map(({ id }) => id));

  const notices = await notifyCustomers(
    ctx,
    INVITATION,
    [...customers.values()].map((customer) => ({
      ...filledInLink(ctx),
      customer,
      key: ctx.today(),
    })),
  );

  await ctx.changed(['customers']);

  return {
    invited: notices.length,
    withoutEmail: notices.filter(
      ({ customerId }) => !customers.get(customerId).email,
    ).length,
  };
}
