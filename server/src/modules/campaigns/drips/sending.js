import { stillMatches, writeStep } from '@curbloop/domain/campaigns/drips';
import { joinPath } from '@curbloop/domain/enrollment/signup';
import { createFormat } from '@curbloop/domain/format';
import { addHours } from 'date-fns/addHours';

import { refused, t } from '#platform';

import { Member } from '../../accounts/index.js';
import {
  emailAnyone,
  sendToCustomers,
  textMember,
} from '../../notifications/index.js';
import { Campaign } from '../models.js';
import { passDueSteps, planRuns, refOf, stopRuns } from './runs.js';

/** Few enough that writing their messages holds up no request. */
const RUNS_A_TURN = 250;

/** A step that an outage has made later than this is skipped. */
const LATEST_DAYS = 7;

export const letterhead = (ctx) => ({
  company: ctx.company,
  format: createFormat('en', ctx.company.timeZone),
  signUpLink: ctx.appLink(joinPath(ctx.company.slug)),
});

const customersDue = (ctx, campaignId) =>
  ctx.sql(
    `SELECT id, user_id AS "userId", name, email, phone, status,
       street_line AS "streetLine", referral_code AS "referralCode",
       (SELECT started_at FROM campaign_runs
        WHERE company_id = $companyId AND campaign_id = $campaignId
          AND customer_id = customers.id) AS "startedAt"
     FROM customers WHERE id = ANY(ARRAY(
       SELECT customer_id FROM campaign_runs
       WHERE company_id = $companyId AND campaign_id = $campaignId
         AND status = 'running' AND next_at <= $now
       ORDER BY next_at LIMIT ${RUNS_A_TURN}))`,
    { campaignId, now: ctx.now() },
  );

async function sendSteps(ctx, campaign, customers) {
  const due = await passDueSteps(ctx, campaign, campaign.steps, customers);
  const sender = letterhead(ctx);

  const messagesTo = (customer) =>
    campaign.steps
      .filter(({ id }) => due.get(customer.id)?.includes(id))
      .map((step) => ({
        ...writeStep(step, customer, sender),
        customer,
        channel: step.channel,
        marketing: true,
        atOnce: campaign.trigger === 'enrolled' && step.delayDays === 0,
        expiresAt: addHours(
          customer.startedAt,
          (step.delayDays + LATEST_DAYS) * 24,
        ),
        key: refOf(campaign, step),
        ref: refOf(campaign, step),
      }));

  await sendToCustomers(ctx, customers.flatMap(messagesTo));
  await planRuns(ctx, campaign, customers);
}

/** Queues a turn of due steps. The lock keeps an edit or a stop from crossing it. */
export const sendDueSteps = (ctx, { campaignId }) =>
  ctx.transaction(async () => {
    const campaign = await Campaign.of(ctx).findOne({
      where: { id: campaignId },
      lock: true,
    });
    const customers = await customersDue(ctx, campaignId);

    if (customers.length === 0) return;

    const stays = (customer) =>
      campaign.status === 'active' && stillMatches(campaign, customer);
    const leavers = customers.filter((customer) => !stays(customer));

    await stopRuns(ctx, campaign, leavers);
    await sendSteps(ctx, campaign, customers.filter(stays));

    if (customers.length < RUNS_A_TURN) await ctx.changed(['campaigns']);
    else await ctx.enqueue('send-drip-steps', { campaignId });
  });

export async function wakeDueDrips(ctx) {
  const due = await ctx.sql(
    `SELECT id AS "campaignId" FROM campaigns
     WHERE company_id = $companyId AND EXISTS (
       SELECT FROM campaign_runs
       WHERE company_id = $companyId AND campaign_id = campaigns.id
         AND status = 'running' AND next_at <= $now)`,
    { now: ctx.now() },
  );

  await ctx.enqueue('send-drip-steps', due);
}

/** Sends a step to whoever asks, as if they were a customer. Gives `{to}`. */
export async function sendTest(ctx, step) {
  const member = await Member.of(ctx).find(ctx.actor.memberId);
  const { subject, text } = writeStep(
    step,
    { name: member.name, address: '418 Maple Ave', referralCode: 'SAMPLE' },
    letterhead(ctx),
  );

  if (step.channel === 'email') {
    await emailAnyone(ctx, {
      to: member.email,
      subject: t('Test: {{subject}}', { subject }),
      body: text,
    });

    return { to: member.email };
  }

  if (!ctx.notifier.sendSms) {
    throw refused('not_connected', t("Texting isn't connected"));
  }

  if (!member.phone) {
    throw refused(
      'no_phone',
      t('Add your mobile number to your profile to get a test text'),
    );
  }

  await textMember(ctx, member, text);

  return { to: member.phone };
}
