import { msg } from '@curbloop/domain/language';
import { isGoodRating } from '@curbloop/domain/onboarding/checklist';
import { OFFICE } from '@curbloop/domain/roles';

import { conflict, t } from '#platform';

import { Customer, recordActivity } from '../customers/index.js';
import { alertUsers, notifyCustomers } from '../notifications/index.js';
import { Job } from '../schedule/index.js';
import { Onboarding } from './models.js';
import { FIRST_CLEAN } from './notices.js';
import { announce, lockOnboarding, reviewCompletion } from './records.js';

export const firstCleanOf = (ctx, customerId) =>
  Job.of(ctx).findOne({
    where: { customerId, status: 'done', isFirst: true },
    order: [['date', 'DESC']],
  });

export async function followClean(ctx, { job }) {
  if (!job.isFirst) return;

  await notifyCustomers(ctx, FIRST_CLEAN, [
    {
      customer: await Customer.of(ctx).find(job.customerId),
      key: job.id,
      photoPaths: job.photoPaths,
      path: '/first-clean',
      signIn: true,
    },
  ]);

  await reviewCompletion(ctx, { customerId: job.customerId });
}

/** The miss is kept here, since rescheduling the visit wipes it from the job. */
async function noteMissedVisit(ctx, job) {
  const { id, name } = await Customer.of(ctx).find(job.customerId);

  await Onboarding.of(ctx).update(
    { missedOn: job.date, snoozedUntil: null },
    { where: { customerId: id, missedOn: null } },
  );

  await alertUsers(
    ctx,
    { roles: OFFICE },
    {
      kind: 'first_visit_missed',
      about: [id],
      key: `${job.id} ${job.date}`,
      title: (reader) =>
        reader.t("{{name}}'s first visit was missed", { name }),
      body: (reader) => reader.t('Get in touch and book another day.'),
      path: `/onboarding/${id}`,
    },
  );
  await announce(ctx, [id]);
}

export async function followSkips(ctx, { skips }) {
  for (const { job } of skips) {
    if (job.isFirst) await noteMissedVisit(ctx, job);
  }
}

const reportPoorRating = (ctx, { id, name }, { rating, ratingComment }) =>
  alertUsers(
    ctx,
    { roles: OFFICE },
    {
      kind: 'poor_rating',
      about: [id],
      topic: `rating ${id}`,
      title: (reader) =>
        reader.t('{{name}} rated their first clean {{rating}} of 5', {
          name,
          rating,
        }),
      body: (reader) =>
        ratingComment ?? reader.t('Get in touch to put it right.'),
      path: `/onboarding/${id}`,
    },
  );

export async function rateFirstClean(ctx, customer, { rating, comment }) {
  const job = await firstCleanOf(ctx, customer.id);

  if (!job) {
    throw conflict('not_cleaned', t('You can rate us after your first clean'));
  }

  const onboarding = await lockOnboarding(ctx, customer.id);

  onboarding.set({
    rating,
    ...(comment !== undefined && { ratingComment: comment }),
  });

  if (!onboarding.changed()) return;

  await onboarding.save();
  await recordActivity(ctx, [
    {
      customerId: customer.id,
      jobId: job.id,
      text: comment
        ? msg('Rated the first clean {{rating}} of 5: {{comment}}')
        : msg('Rated the first clean {{rating}} of 5'),
      values: { rating, comment },
    },
  ]);

  if (!isGoodRating(rating)) await reportPoorRating(ctx, customer, onboarding);

  await announce(ctx, [customer.id]);
}
