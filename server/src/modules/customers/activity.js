import { describeBins } from '@curbloop/domain/plans';
import { describeCancelReason } from '@curbloop/domain/schedule/cancel-reasons';
import { describeSkipReason } from '@curbloop/domain/schedule/jobs';

import { callerFormat, t } from '#platform';

import { Activity } from './models.js';

/**
 * Adds `{customerId, jobId?, text, values?, at?}` lines to timelines, in the
 * caller's name. Values named `…Date`, `…Cents`, `…Phone`, `…Bins`, `…Label`,
 * `skipReason` or `cancelReason` are put in the reader's words when read.
 */
export async function recordActivity(ctx, entries) {
  await Activity.of(ctx).createMany(
    entries.map(({ customerId, jobId = null, text, values = {}, at }) => ({
      customerId,
      jobId,
      text,
      details: values,
      actorName: ctx.actor?.name ?? null,
      actorRole: ctx.actor?.role ?? null,
      createdAt: at,
    })),
    { raw: true },
  );
}

function inWords(name, value, format) {
  if (value == null) return '';
  if (/date$/i.test(name)) return format.date(value, 'medium');
  if (/cents$/i.test(name)) return format.money(value);
  if (/phone$/i.test(name)) return format.phone(value);
  if (/label$/i.test(name)) return t(value);
  if (name === 'skipReason') return describeSkipReason(value, t);
  if (name === 'cancelReason') return describeCancelReason(value, t);
  if (/bins$/i.test(name) && Array.isArray(value))
    return describeBins(value, t);

  return value;
}

function presentActivity(activity, format) {
  const values = Object.entries(activity.details).map(([name, value]) => [
    name,
    inWords(name, value, format),
  ]);

  return {
    id: activity.id,
    customerId: activity.customerId,
    jobId: activity.jobId,
    text: t(activity.text, Object.fromEntries(values)),
    actorName: activity.actorName,
    actorRole: activity.actorRole,
    createdAt: activity.createdAt,
  };
}

/** A page of a customer's timeline, or of one visit's, newest first. */
export async function listActivity(ctx, { cursor, limit = 50, ...where }) {
  const format = callerFormat(ctx);

  const page = await Activity.of(ctx).page({
    where,
    by: ['createdAt'],
    descending: true,
    cursor,
    limit,
  });

  return {
    ...page,
    items: page.items.map((activity) => presentActivity(activity, format)),
  };
}
