import { minutesUntilRetry } from '@curbloop/domain/notices/deliveries';
import { OWNER } from '@curbloop/domain/roles';
import { addMinutes } from 'date-fns/addMinutes';

import { throughOutage, translatorFor } from '#platform';

import { alertUsers } from './alerts.js';
import { CHANNELS } from './channels.js';
import { Delivery } from './models.js';
import { settleDeliveries } from './queueing.js';

const HOLD_MINUTES = 5;

export const putOff = (ctx, { id }, reason, nextTryAt) =>
  Delivery.of(ctx).update(
    { reason, nextTryAt, inFlight: false },
    { where: { id, status: 'queued' } },
  );

/** Nothing can go on this channel, so the rest aren't tried one by one. */
const holdChannel = (ctx, { id, channel }, reason) =>
  ctx.transaction(async () => {
    const now = ctx.now();

    await ctx.lock('hold-deliveries');
    await ctx.sql(
      `UPDATE deliveries SET reason = $reason, next_try_at = $until,
         in_flight = in_flight AND id <> $id
       WHERE company_id = $companyId AND status = 'queued'
         AND channel = $channel AND (id = $id OR next_try_at <= $now)`,
      { id, channel, reason, now, until: addMinutes(now, HOLD_MINUTES) },
    );
  });

const holdForSettings = (ctx, delivery) =>
  ctx.transaction(async () => {
    const { channel } = delivery;

    await holdChannel(ctx, delivery, 'settings');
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

/**
 * Sending it again could double it, and dropping it could lose it, so it goes on
 * the office's list, from which a person can send it again.
 */
export const leaveUnconfirmed = (ctx, { id }, recipient) =>
  settleDeliveries(
    ctx,
    { id },
    { status: 'failed', reason: 'unconfirmed', recipient },
  );

async function recordFailure(ctx, delivery, to, error) {
  const { id, channel, attempts } = delivery;

  ctx.log.warn({ error, channel }, 'A message was not accepted');

  if (error.kind === 'settings') return holdForSettings(ctx, delivery);

  if (error.kind === 'refused') {
    return settleDeliveries(
      ctx,
      { id },
      { status: 'failed', reason: `${channel}_refused`, recipient: to },
    );
  }

  if (error.kind === 'unknown' && !ctx.notifier.dropsRepeats[channel]) {
    await leaveUnconfirmed(ctx, delivery, to);

    // A service that has gone silent would leave the whole queue in doubt.
    return holdChannel(ctx, delivery, 'outage');
  }

  const nextTryAt = addMinutes(ctx.now(), minutesUntilRetry(attempts));

  return putOff(ctx, delivery, 'outage', nextTryAt);
}

const markInFlight = (ctx, id) =>
  ctx.sql(
    `UPDATE deliveries SET in_flight = true
     WHERE company_id = $companyId AND id = $id AND status = 'queued'`,
    { id },
  );

/** Gives a message to its channel, and records what came of it. */
export async function handOver(ctx, delivery, to) {
  const { id, channel, login } = delivery;

  try {
    await CHANNELS[channel](ctx, delivery, {
      to,
      t: translatorFor(login?.language ?? 'en'),
      onHandOver: () => throughOutage(() => markInFlight(ctx, id)),
    });
  } catch (error) {
    return throughOutage(() => recordFailure(ctx, delivery, to, error));
  }

  // An answer that outlasted its claim still settles the doubt.
  await throughOutage(() =>
    settleDeliveries(
      ctx,
      { id, status: ['queued', 'failed'] },
      { status: 'sent', recipient: to, sealed: null },
    ),
  );
}
