import { nextMarketingTime } from '@curbloop/domain/notices/texts';
import { addMinutes } from 'date-fns/addMinutes';

import { latestConsents } from './consents.js';
import { handOver, leaveUnconfirmed, putOff } from './handing-over.js';
import { SENDERS_BY_LANE, settleDeliveries, wakeLane } from './queueing.js';

const SENDS_A_TURN = 50;
const CLAIM_MINUTES = 5;

// A claim only puts off the next try, so one whose process dies comes back.
const CLAIM = `
  UPDATE deliveries SET next_try_at = $until, attempts = attempts + 1
  WHERE id = (
    SELECT id FROM deliveries
    WHERE company_id = $companyId AND lane = $lane
      AND status = 'queued' AND next_try_at <= $now
    ORDER BY marketing, next_try_at, id
    LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED)
  RETURNING id, user_id AS "userId", customer_id AS "customerId", channel,
    recipient, subject, body, extras, sealed, marketing, attempts, key,
    keeps_hours AS "keepsHours", in_flight AS "wasCutOff",
    expires_at <= $now AS "hasExpired",
    (SELECT json_build_object('email', email, 'language', language, 'active', active)
     FROM logins WHERE logins.id = deliveries.user_id) AS login`;

async function reasonToSkip(ctx, delivery, to) {
  const { channel, userId, login, marketing, hasExpired } = delivery;
  const isText = channel === 'sms';

  if (hasExpired) return 'outdated';
  if (login && !login.active) return 'closed';
  if (!to) return isText ? 'no_phone' : 'no_email';
  if (isText && !ctx.notifier.sendSms) return 'not_connected';
  if (!login || (!isText && !marketing)) return null;

  const [{ granted }] = await latestConsents(ctx, [{ userId, address: to }]);

  if (granted === false) return isText ? 'opted_out' : 'unsubscribed';

  return isText && !granted ? 'no_consent' : null;
}

async function attempt(ctx, delivery) {
  const { id, channel, login } = delivery;

  // A corrected address gets the mail, and its sign-in link, not the old one.
  const to = channel === 'email' && login ? login.email : delivery.recipient;

  if (delivery.wasCutOff && !ctx.notifier.dropsRepeats[channel]) {
    return leaveUnconfirmed(ctx, delivery, to);
  }

  const reason = await reasonToSkip(ctx, delivery, to);

  if (reason)
    return settleDeliveries(ctx, { id }, { status: 'skipped', reason });

  if (delivery.keepsHours) {
    const now = ctx.now();
    const opening = nextMarketingTime(now, ctx.company.timeZone);

    if (opening > now) return putOff(ctx, delivery, 'hours', opening);
  }

  return handOver(ctx, delivery, to);
}

/** Sends what is due, a turn at a time so that companies share the lane. */
export async function workLane(ctx, { lane }) {
  for (let sends = 0; sends < SENDS_A_TURN; sends += 1) {
    const now = ctx.now();
    const until = addMinutes(now, CLAIM_MINUTES);
    const [delivery] = await ctx.sql(CLAIM, { lane, now, until });

    if (!delivery) return;

    await attempt(ctx, delivery);
  }

  await wakeLane(ctx, lane, 1);
}

export async function wakeDueLanes(ctx) {
  const due = await ctx.sql(
    `SELECT name FROM unnest($lanes::text[]) AS name
     WHERE EXISTS (
       SELECT FROM deliveries
       WHERE company_id = $companyId AND lane = name
         AND status = 'queued' AND next_try_at <= $now)`,
    { lanes: Object.keys(SENDERS_BY_LANE), now: ctx.now() },
  );

  for (const { name } of due) await wakeLane(ctx, name);
}
