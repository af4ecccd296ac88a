/**
 * Visits to imported customers before their go-live date. The old system may
 * bill those too, so their invoices can wait as drafts for the owner.
 */
import { sumCents } from '@curbloop/domain/billing/bills';
import { OWNER } from '@curbloop/domain/roles';

import { defineSettings, t } from '#platform';

import { alertUsers } from '../../notifications/index.js';
import { actorName, announce, lockCustomers } from '../customers.js';
import { Invoice } from '../models.js';
import { draftInvoices, openDrafts } from './issue.js';

/** `isHeld` is null until someone names a go-live date, or the owner chooses. */
export const earlyVisitChoices = defineSettings('early-visits', {
  isHeld: null,
});

export async function holdEarlyVisitsByDefault(ctx) {
  const { isHeld } = await earlyVisitChoices.read(ctx);

  if (isHeld === null) await earlyVisitChoices.change(ctx, { isHeld: true });
}

export const waitsForOwner = async (ctx, job, { goLiveDate }) =>
  job.date < goLiveDate && (await earlyVisitChoices.read(ctx)).isHeld;

export async function holdForOwner(ctx, bill) {
  const customers = await lockCustomers(ctx, [bill.customerId]);
  const [draft] = await draftInvoices(ctx, customers, [bill]);

  if (!draft) return;

  await announce(ctx, []);
  await alertUsers(
    ctx,
    { roles: OWNER },
    {
      kind: 'invoice',
      key: `early ${ctx.today()}`,
      title: (reader) => reader.t('Visits were made before go-live'),
      body: (reader) =>
        reader.t('Bill them here, unless your old system has billed them.'),
      path: '/import',
    },
  );
}

const heldDrafts = (ctx) =>
  ctx.sql(
    `SELECT invoices.id, invoices.customer_id AS "customerId",
       invoices.amount_cents AS cents
     FROM invoices
     JOIN jobs ON jobs.id = invoices.job_id
     JOIN subscriptions ON subscriptions.id = jobs.subscription_id
     WHERE invoices.company_id = $companyId AND invoices.status = 'draft'
       AND service_date < go_live_date
     ORDER BY service_date, invoices.id`,
  );

export async function summarizeEarlyVisits(ctx) {
  const { isHeld } = await earlyVisitChoices.read(ctx);
  const drafts = await heldDrafts(ctx);
  const moving = await ctx.sql(
    `SELECT id FROM subscriptions
     WHERE company_id = $companyId AND go_live_date > $today
       AND billing_mode = 'per_visit' AND status <> 'cancelled'
     LIMIT 1`,
    { today: ctx.today() },
  );

  return {
    isHeld: Boolean(isHeld),
    isBeforeGoLive: moving.length > 0,
    count: drafts.length,
    totalCents: sumCents(drafts),
  };
}

/** Another request may settle a draft before its customer's lock is won. */
async function lockHeldDrafts(ctx) {
  const customers = await lockCustomers(
    ctx,
    (await heldDrafts(ctx)).map(({ customerId }) => customerId),
  );
  const drafts = (await heldDrafts(ctx)).filter(({ customerId }) =>
    customers.has(customerId),
  );

  return { customers, drafts, where: { id: drafts.map(({ id }) => id) } };
}

export async function billEarlyVisits(ctx) {
  const { customers, drafts, where } = await lockHeldDrafts(ctx);

  await Invoice.of(ctx).update({ dueDate: ctx.today() }, { where });
  await openDrafts(ctx, customers, drafts);
}

export async function discardEarlyVisits(ctx) {
  const { where } = await lockHeldDrafts(ctx);

  await Invoice.of(ctx).update(
    {
      status: 'void',
      voidedAt: ctx.now(),
      voidedBy: actorName(ctx),
      voidReason: t('Billed in the old system'),
    },
    { where },
  );
  await announce(ctx, []);
}
