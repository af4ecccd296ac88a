import { minutesUntilRetry } from '@curbloop/domain/notices/deliveries';
import { nextMarketingTime } from '@curbloop/domain/notices/texts';
import { OWNER } from '@curbloop/domain/roles';
import { addMinutes } from 'date-fns/addMinutes';

import { throughOutage, translatorFor } from '#platform';

import { alertUsers } from './alerts.js';
import { CHANNELS } from './channels.js';
import { latestConsents } from './consents.js';
import { Delivery } from './models.js';
import { SENDERS_BY_LANE, settleDeliveries, wakeLane } from './queueing.js';

const SENDS_A_TURN = 50;
const CLAIM_MINUTES = 5;
const HOLD_MINUTES = 5;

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
    recipient, subject, body, extras, sealed, marketing, attempts,
    keeps_hours AS "keepsHours",
    (SELECT json_build_object('email', email, 'language', language, 'active', active)
     FROM logins WHERE logins.id = deliveries.user_id) AS login`;

async function reasonToSkip(ctx, { channel, userId, login, marketing }, to) {
  const isText = channel === 'sms';

  if (login && !login.active) return 'closed';
  if (!to) return isText ? 'no_phone' : 'no_email';
  if (isText && !ctx.notifier.sendSms) return 'not_connected';
  if (!login || (!isText && !marketing)) return null;

  const [{ granted }] = await latestConsents(ctx, [{ userId, address: to }]);

  if (granted === false) return isText ? 'opted_out' : 'unsubscribed';

  return isText && !granted ? 'no_consent' : null;
}

const putOff = (ctx, { id }, reason, nextTryAt) =>
  Delivery.of(ctx).update(
    { reason, nextTryAt },
    { where: { id, status: 'queued' } },
  );

/** Nothing can go on this channel, so the rest aren't tried one by one. */
const holdChannel = (ctx, { id, channel }) =>
  ctx.transaction(async () => {
    const now = ctx.now();

    await ctx.lock('hold-deliveries');
    await ctx.sql(
      `UPDATE deliveries SET reason = 'settings', next_try_at = $until
       WHERE company_id = $companyId AND status = 'queued'
         AND channel = $channel AND (id = $id OR next_try_at <= $now)`,
      { id, channel, now, until: addMinutes(now, HOLD_MINUTES) },
    );

    await alertUsers(
      ctx,
      { roles: OWNER },
      {
        kind: 'delivery_held',
        key: `${channel} ${ctx.today()}`,
        title: ({ t }) =>
          channel === 'sms' ? t('Texts are on hold') : t('Email is on hold'),
        body: ({ t }) =>
          t(
            "The service refused this server's settings. Nothing is lost: it all goes out once they are fixed.",
          ),
        path: '/undelivered',
      },
    );
  });

function recordFailure(ctx, delivery, to, error) {
  const { id, channel, attempts } = delivery;

  ctx.log.warn({ error, channel }, 'A message was not accepted');

  if (error.kind === 'settings') return holdChannel(ctx, delivery);

  if (error.kind === 'refused') {
    return settleDeliveries(
      ctx,
      { id },
      { status: 'failed', reason: `${channel}_refused`, recipient: to },
    );
  }

  const nextTryAt = addMinutes(ctx.now(), minutesUntilRetry(attempts));

  return putOff(ctx, delivery, 'outage', nextTryAt);
}

async function attempt(ctx, delivery) {
  const { id, channel, login } = delivery;
  const settle = (outcome) => settleDeliveries(ctx, { id }, outcome);

  // A corrected address gets the mail, and its sign-in link, not the old one.
  const to = channel === 'email' && login ? login.email : delivery.recipient;
  const reason = await reasonToSkip(ctx, delivery, to);

  if (reason) return settle({ status: 'skipped', reason });

  if (delivery.keepsHours) {
    const now = ctx.now();
    const opening = nextMarketingTime(now, ctx.company.timeZone);

    if (opening > now) return putOff(ctx, delivery, 'hours', opening);
  }

  try {
    const t = translatorFor(login?.language ?? 'en');

    await CHANNELS[channel](ctx, delivery, { to, t });
  } catch (error) {
    return recordFailure(ctx, delivery, to, error);
  }

  return throughOutage(() =>
    settle({ status: 'sent', recipient: to, sealed: null }),
  );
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
