import { addDays } from '@curbloop/domain/dates';
import { isOffice } from '@curbloop/domain/roles';

import { presentCustomer } from '../customers/index.js';
import { consentsOf } from '../notifications/index.js';
import { Job, presentJobPhotos } from '../schedule/index.js';
import { firstCleanOf } from './first-clean.js';
import { progressOf, tasksOf } from './progress.js';
import { canBeReminded } from './reminders.js';

const ASK_FOR_RATING_DAYS = 14;

export const presentQueueRow = (progress) => ({
  id: progress.id,
  customerId: progress.id,
  name: progress.name,
  streetLine: progress.streetLine,
  phone: progress.phone,
  stage: progress.startedOn && progress.stage,
  blockers: progress.blockers,
  states: progress.states,
  startedOn: progress.startedOn,
  firstVisitDate: progress.firstVisitDate,
  remindedOn: progress.remindedOn,
  canBeReminded: canBeReminded(progress),
  snoozedUntil: progress.snoozedUntil,
  note: progress.note,
  rating: progress.rating,
});

const presentClean = (ctx, job) => ({
  jobId: job.id,
  date: job.date,
  photos: presentJobPhotos(ctx, job),
});

const visitToMove = (ctx, { id, firstVisitDate }) =>
  Job.of(ctx).findOne({
    where: {
      customerId: id,
      date: firstVisitDate,
      status: ['scheduled', 'in_progress', 'skipped'],
    },
  });

/** One customer's checklist. They never see what the office wrote on it. */
export async function presentOnboarding(ctx, customer) {
  const [progress] = await progressOf(ctx, [customer.id]);
  const clean = await firstCleanOf(ctx, customer.id);
  const consent = (await consentsOf(ctx, [customer])).get(customer.id);

  const shared = {
    customerId: customer.id,
    companyId: customer.companyId,
    customer: presentCustomer(ctx, customer),
    isNew: Boolean(progress.startedOn),
    states: progress.states,
    tasks: tasksOf(progress),
    offersTexts:
      Boolean(ctx.notifier.sendSms) && !consent.sms && !consent.smsOptedOut,
    nextVisit: progress.nextVisit,
    cleanedOn: progress.cleanedOn,
    firstClean: clean && presentClean(ctx, clean),
    rating: progress.rating,
    ratingComment: progress.ratingComment,
    asksForRating:
      !progress.rating &&
      clean?.date >= addDays(ctx.today(), -ASK_FOR_RATING_DAYS),
  };

  if (!isOffice(ctx.actor.role)) return shared;

  return {
    ...presentQueueRow(progress),
    ...shared,
    waivers: progress.waivers,
    visitId: (await visitToMove(ctx, progress))?.id ?? null,
  };
}
