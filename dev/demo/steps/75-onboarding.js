import { SMS_CONSENT } from '@curbloop/domain/notices/consent';
import { renderTemplate } from '@curbloop/domain/notices/templates';
import { Customer } from '@curbloop/server/modules/customers';
import {
  Delivery,
  Notice,
  recordConsents,
} from '@curbloop/server/modules/notifications';
import { Job } from '@curbloop/server/modules/schedule';

import { rateFirstClean } from '../../../server/src/modules/onboarding/first-clean.js';
import { Onboarding } from '../../../server/src/modules/onboarding/models.js';
import { progressUnderWay } from '../../../server/src/modules/onboarding/progress.js';
import { isTestLogin } from '../logins.js';
import { addNewcomers } from '../newcomers.js';
import { dayOf } from '../times.js';

const TEXT_SHARE = 0.7;
const RATINGS = [null, null, 4, 5, 5, 5];

async function writeWelcomes(ctx, customers) {
  const title = `Welcome to ${ctx.company.name}`;

  const notices = await Notice.of(ctx).createMany(
    customers.map(({ id, userId, name, streetLine, createdAt }) => ({
      userId,
      customerId: id,
      kind: 'welcome',
      title,
      body: `${title}, ${name.split(' ')[0]}! Your first clean at ${streetLine} is booked.`,
      readAt: createdAt,
      createdAt,
    })),
  );

  await Delivery.of(ctx).createMany(
    notices.map(({ id, userId, customerId, createdAt }) => ({
      userId,
      customerId,
      noticeId: id,
      channel: 'email',
      lane: 'email',
      status: 'sent',
      settledAt: createdAt,
      createdAt,
    })),
  );

  return notices;
}

export async function seed({ ctx, random }) {
  const customers = await Customer.of(ctx).findAll({
    where: {
      status: ['active', 'paused'],
      origin: ['online', 'phone', 'office'],
    },
    order: ['id'],
    raw: true,
  });
  const wording = renderTemplate(SMS_CONSENT, {
    companyName: ctx.company.name,
  });

  await recordConsents(
    ctx,
    customers
      .filter((customer) => isTestLogin(customer) || random() < TEXT_SHARE)
      .map((customer) => ({
        customer,
        granted: true,
        source: 'enrollment',
        wording,
      })),
  );

  await Onboarding.of(ctx).createMany(
    (await writeWelcomes(ctx, customers)).map(
      ({ id, customerId, createdAt }) => ({
        customerId,
        welcomeId: id,
        startedOn: dayOf(createdAt),
        createdAt,
      }),
    ),
  );
}

/** Today counts as checked, so that starting the demo sends no reminders. */
const markChecked = ({ ctx, today }) =>
  Onboarding.of(ctx).update(
    { checkedOn: today },
    { where: { completedAt: null } },
  );

/** History is written without events, so nothing has closed these yet. */
export async function catchUp(demo) {
  const { ctx, pick } = demo;

  await ctx.database.sql('ANALYZE invoices');

  const finished = (await progressUnderWay(ctx))
    .filter(({ stage }) => stage === 'complete')
    .map(({ id, cleanedOn }) => ({ id, day: cleanedOn, stars: pick(RATINGS) }));

  await ctx.sql(
    `UPDATE onboardings SET completed_at = day + time '17:00', rating = stars, checked_on = NULL
     FROM json_to_recordset($finished) AS finished (id uuid, day date, stars int)
     WHERE company_id = $companyId AND customer_id = finished.id`,
    { finished: JSON.stringify(finished) },
  );
  await markChecked(demo);
}

/** A middling rating of the latest first clean, which alerts the office. */
async function leaveCriticism({ ctx, at, as }) {
  const job = await Job.of(ctx).findOne({
    where: { isFirst: true, status: 'done' },
    order: [['date', 'DESC']],
  });

  if (!job) return;

  const critic = await Customer.of(ctx).find(job.customerId);
  const comment = 'The inside is spotless, but the lid is still sticky.';

  await at(job.completedAt, () =>
    rateFirstClean(as(critic), critic, { rating: 3, comment }),
  );
}

export async function garnish(demo) {
  await addNewcomers(demo);
  await markChecked(demo);
  await leaveCriticism(demo);
}
