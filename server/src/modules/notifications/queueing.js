import { nextMarketingTime } from '@curbloop/domain/notices/texts';

import { Delivery } from './models.js';

/**
 * Each lane has senders of its own, so neither a large send nor a stalled
 * channel holds up the rest. Email leaves mail connections for sign-in codes.
 */
export const SENDERS_BY_LANE = {
  email: 3,
  sms: 3,
  'bulk-email': 4,
  'bulk-sms': 2,
};

const BULK_FROM = 30;

export const jobOf = (lane) => `deliver-${lane}`;

export const wakeLane = (ctx, lane, waiting = Infinity) =>
  ctx.enqueue(
    jobOf(lane),
    Array(Math.min(waiting, SENDERS_BY_LANE[lane])).fill({ lane }),
  );

async function wakeLanesOf(ctx, deliveries) {
  for (const lane of Object.keys(SENDERS_BY_LANE)) {
    const waiting = deliveries.filter((delivery) => delivery.lane === lane);

    await wakeLane(ctx, lane, waiting.length);
  }
}

export async function queueDeliveries(ctx, drafts) {
  const now = ctx.now();
  const opening = nextMarketingTime(now, ctx.company.timeZone);

  const rows = drafts.map(({ marketing = false, atOnce, ...draft }) => {
    const canWait = marketing && !atOnce;
    const isBulk = canWait || drafts.length >= BULK_FROM;
    const keepsHours = canWait && draft.channel === 'sms';

    return {
      ...draft,
      marketing,
      keepsHours,
      lane: isBulk ? `bulk-${draft.channel}` : draft.channel,
      nextTryAt: keepsHours ? opening : now,
      reason: keepsHours && opening > now ? 'hours' : null,
    };
  });

  const deliveries = await Delivery.of(ctx).createManyOnce(rows, { raw: true });

  await wakeLanesOf(ctx, deliveries);

  return deliveries;
}

export const addressedTo = (customer, channel) => ({
  userId: customer.userId,
  customerId: customer.id,
  channel,
  recipient: channel === 'sms' ? customer.phone : customer.email,
});

/**
 * Queues `[{customer, channel, subject, text, marketing, atOnce, key, ref,
 * path, signIn, expiresAt}]`, and gives the deliveries, less those whose `key`
 * was used for that customer before. `atOnce` frees a marketing text from its
 * hours.
 */
export const sendToCustomers = (ctx, messages) =>
  queueDeliveries(
    ctx,
    messages.map(({ customer, channel, text, path, signIn, ...rest }) => ({
      ...rest,
      ...addressedTo(customer, channel),
      body: text,
      extras: path ? { path, signIn } : null,
    })),
  );

/** Such mail may hold a code, so it waits sealed. `action` is `{label, url}`. */
export async function emailAnyone(ctx, { to, subject, ref, ...contents }) {
  const sealed = await ctx.signer.seal(contents);
  const [delivery] = await queueDeliveries(ctx, [
    { channel: 'email', recipient: to, subject, ref, sealed },
  ]);

  return delivery;
}

/** A text to a member's own phone, which needs no customer's consent. */
export const textMember = (ctx, member, text) =>
  queueDeliveries(ctx, [
    { channel: 'sms', recipient: member.phone, body: text },
  ]);

/** Erases the mail with these refs, whether or not it has gone. */
export const forgetDeliveries = (ctx, refs) =>
  Delivery.of(ctx).destroy({ where: { ref: refs } });

/** Queues again those that failed or were skipped, and gives them. */
export async function retryDeliveries(ctx, ids) {
  const deliveries = await Delivery.of(ctx).update(
    {
      status: 'queued',
      reason: null,
      attempts: 0,
      nextTryAt: ctx.now(),
      settledAt: null,
      dismissed: false,
    },
    { where: { id: ids, status: ['failed', 'skipped'] } },
  );

  await wakeLanesOf(ctx, deliveries);
  await ctx.changed(['deliveries', 'dashboard']);

  return deliveries;
}

/** Ends queued deliveries as `sent`, `failed` or `skipped`. */
export const settleDeliveries = (ctx, where, outcome) =>
  ctx.transaction(async () => {
    const deliveries = await Delivery.of(ctx).update(
      {
        reason: null,
        ...outcome,
        inFlight: false,
        nextTryAt: null,
        settledAt: ctx.now(),
      },
      { where: { status: 'queued', ...where } },
    );

    if (deliveries.length === 0) return;

    await ctx.emit('deliveries.settled', { deliveries });

    if (outcome.status === 'failed') {
      await ctx.changed(['deliveries', 'dashboard']);
    }
  });

/** Skips those that match and have yet to go. */
export const withdrawDeliveries = (ctx, where) =>
  settleDeliveries(ctx, where, { status: 'skipped', reason: 'outdated' });
