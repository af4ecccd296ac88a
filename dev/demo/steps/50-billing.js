import { warningDateOf } from '@curbloop/domain/billing/cards';
import { nextRetry } from '@curbloop/domain/billing/dunning';
import { addDays } from '@curbloop/domain/dates';
import { activeMembers } from '@curbloop/server/modules/accounts';
import { openZones } from '@curbloop/server/modules/catalog';
import { Customer } from '@curbloop/server/modules/customers';
import { Subscription } from '@curbloop/server/modules/schedule';

import { restartCycles } from '../../../server/src/modules/billing/invoicing/monthly.js';
import { grantCredit } from '../../../server/src/modules/billing/ledger/deposits.js';
import {
  entriesOf,
  post,
  returnOf,
} from '../../../server/src/modules/billing/ledger/entries.js';
import {
  Card,
  Invoice,
  PaymentAttempt,
} from '../../../server/src/modules/billing/models.js';
import { reviewStanding } from '../../../server/src/modules/billing/payments/standing.js';
import { salesTax } from '../../../server/src/modules/billing/tax.js';
import { APPROVED_CARD, DECLINED_CARD } from '../../stand-ins/card-page.js';
import { DEMO, isTestLogin, testEmailOf } from '../logins.js';
import { writePastInvoices } from '../past-invoices.js';
import { timeOn } from '../times.js';

const DECLINING_CARDS = 5;
const DECLINING = DECLINED_CARD.slice(-4);

const BRANDS = ['Visa', 'Visa', 'Visa', 'Mastercard', 'Mastercard', 'Amex'];

const REFUNDS = [
  { daysAgo: 3, reason: 'A lid was still dirty' },
  { daysAgo: 12, reason: 'One bin was not out', cents: 500 },
  { daysAgo: 26, reason: 'Cleaned the wrong bins' },
  { daysAgo: 61, reason: 'Water left in the bin', cents: 1000 },
];

function drawCard({ random, pick, today }, customer, declines) {
  const digits = String(1000 + Math.floor(random() * 9000));
  const testNumber = declines
    ? DECLINED_CARD
    : isTestLogin(customer) && APPROVED_CARD;

  const card = {
    customerId: customer.id,
    customerRef: `cus_${customer.id.slice(-12)}`,
    brand: testNumber ? 'Visa' : pick(BRANDS),
    last4: (testNumber || digits).slice(-4),
    expMonth: 1 + Math.floor(random() * 12),
    expYear: Number(today.slice(0, 4)) + pick([2, 3, 4]),
  };

  return { ...card, warnOn: warningDateOf(card) };
}

/** Most customers have a card. Newcomers are the likeliest not to. */
export async function seed(demo) {
  const { ctx, random, today } = demo;
  const subscriptions = await Subscription.of(ctx).findAll({
    order: ['id'],
    raw: true,
  });
  const customers = await Customer.of(ctx).byIds(
    subscriptions.map(({ customerId }) => customerId),
    { attributes: ['id', 'email'], raw: true },
  );

  const cards = [];

  for (const { customerId, anchorDate, status, frequency } of subscriptions) {
    const customer = customers.get(customerId);
    const isNew = anchorDate > addDays(today, -14);

    if (random() < (isNew ? 0.3 : 0.05) && !isTestLogin(customer)) continue;

    const mayDecline =
      !isNew &&
      status === 'active' &&
      frequency === 'weekly' &&
      !isTestLogin(customer);

    cards.push({ customer, mayDecline });
  }

  const declining = cards
    .filter((each) => each.mayDecline)
    .slice(-DECLINING_CARDS);

  await Card.of(ctx).createMany(
    cards.map((each) =>
      drawCard(demo, each.customer, declining.includes(each)),
    ),
  );

  await ctx.sql(
    `INSERT INTO dev.store (collection, key, value)
     SELECT 'cards', customer_ref, jsonb_build_object('declines', last4 = $declining)
     FROM cards WHERE company_id = $companyId`,
    { declining: DECLINING },
  );

  const taxedZone = (await openZones(ctx)).at(-1);

  await salesTax.change(ctx, { zonePercents: { [taxedZone.id]: 6 } });
}

/** Declines an invoice on the day, and at each retry since. */
async function replayDeclines(ctx, invoice) {
  const declinedAt = invoice.issuedAt;
  const reason = 'Insufficient funds';

  let retryAt = declinedAt;
  let attempts = 0;

  while (retryAt && retryAt <= ctx.now()) {
    await PaymentAttempt.of(ctx).create({
      customerId: invoice.customerId,
      invoiceId: invoice.id,
      key: `${invoice.number}-${attempts}`,
      kind: 'charge',
      status: 'declined',
      cents: invoice.amountCents,
      reason,
      checkAt: null,
      createdAt: retryAt,
    });

    attempts += 1;
    retryAt = nextRetry(declinedAt, retryAt, DEMO.timeZone);
  }

  await invoice.update({
    status: 'failed',
    attempts,
    declinedAt,
    declineReason: reason,
    retryAt,
    chargeAt: retryAt,
  });
  await reviewStanding(ctx, invoice.customerId);
}

export async function catchUp(demo) {
  const { ctx, today } = demo;

  await writePastInvoices(demo);

  const monthly = await Subscription.of(ctx).findAll({
    where: { billingMode: 'monthly' },
    raw: true,
  });

  await demo.at(timeOn(addDays(today, 1), '00:00'), () =>
    restartCycles(ctx, monthly),
  );

  const cards = await Card.of(ctx).findAll({ where: { last4: DECLINING } });
  const unpaid = await Invoice.of(ctx).findAll({
    where: {
      customerId: cards.map(({ customerId }) => customerId),
      status: 'open',
      pendingAttemptId: null,
    },
  });

  for (const invoice of unpaid) await replayDeclines(ctx, invoice);
}

async function refund(
  { server },
  ctx,
  invoice,
  { reason, cents = invoice.amountCents },
) {
  const [payment] = await entriesOf(ctx, invoice);
  const { id: invoiceId, paymentRef } = invoice;

  await post(ctx, invoice, [
    { ...returnOf('refund', { payment, cents }), note: reason },
  ]);

  if (cents === invoice.amountCents) invoice.set({ status: 'refunded' });

  await invoice.save();
  await server.store.add('movements', `refund ${paymentRef}`, {
    kind: 'refund',
    status: 'succeeded',
    invoiceId,
    cents,
    paymentRef,
  });
}

export async function garnish(demo) {
  const [owner] = await activeMembers(demo.ctx, { role: 'owner' });
  const ctx = demo.as(owner);

  for (const { daysAgo, ...details } of REFUNDS) {
    const date = addDays(demo.today, -daysAgo);
    const invoice = await Invoice.of(ctx).findOne({
      where: {
        status: 'paid',
        kind: 'visit',
        attempts: 1,
        paidDate: [1, 2, 3].map((days) => addDays(date, -days)),
      },
      order: [['number', 'DESC']],
    });

    if (!invoice) continue;

    await demo.at(timeOn(date, '09:20'), () =>
      refund(demo, ctx, invoice, details),
    );
  }

  const customer = await Customer.of(ctx).findOne({
    where: { email: testEmailOf('customer') },
  });

  await grantCredit(ctx, customer.id, 500, {
    reason: 'Thank you for a great year',
  });
}
