import {
  billBeforeNewPrices,
  billDueMonths,
  followSubscription,
  restartCycles,
  startCycles,
} from './invoicing/monthly.js';
import { billOpeningBalances } from './invoicing/opening-balances.js';
import {
  billSkips,
  billVisit,
  reconsiderVisit,
  refundCancelledVisits,
} from './invoicing/visits.js';
import { foldDailyRevenue } from './ledger/daily-revenue.js';
import { chaseAttempts } from './payments/attempts.js';
import {
  checkCardSetup,
  forgetAbandonedSetups,
  forgetCards,
  queueCardChecks,
} from './payments/card-setups.js';
import { warnOfExpiringCards } from './payments/cards.js';
import { queueDueCharges } from './payments/charge-queue.js';
import { chargeQueued } from './payments/charges.js';
import { PROCESSOR_JOB } from './payments/processor.js';
import { finishRefunds } from './payments/refunds.js';
import { carryPastDue } from './payments/standing.js';
import { foldInvoiceTotals } from './reports/invoice-totals.js';
import { bookRoutes } from './routes/books.js';
import { cardRoutes } from './routes/cards.js';
import { earlyVisitRoutes } from './routes/early-visits.js';
import { invoiceRoutes } from './routes/invoices.js';
import { paymentRoutes } from './routes/payments.js';
import { walletRoutes } from './routes/wallet.js';

export { holdEarlyVisitsByDefault } from './invoicing/early-visits.js';
export { restartCycles } from './invoicing/monthly.js';
export {
  bringAccountsForward,
  moveOpeningBalances,
} from './invoicing/opening-balances.js';
export { balancesOf } from './ledger/balances.js';
export { addGiftMoney, grantCredit } from './ledger/deposits.js';
export { Invoice } from './models.js';
export {
  attachCard,
  confirmCardSetup,
  startCardSetup,
} from './payments/card-setups.js';
export { cardsOf } from './payments/cards.js';
export { countHeldUpPayments } from './payments/held-up.js';
export { presentCard } from './presenters.js';
export { exportBalances } from './reports/exports.js';
export { totalInvoices } from './reports/invoice-totals.js';
export { revenueByMonth, revenueByZone } from './reports/revenue.js';
export { quoteFor } from './tax.js';

/** What follows from a visit is the system's doing, whoever was at the curb. */
const asSystem = (listener) => (ctx, event) =>
  listener(ctx.for(ctx.company), event);

export const billingModule = {
  name: 'billing',
  routes: [
    ...invoiceRoutes,
    ...paymentRoutes,
    ...walletRoutes,
    ...cardRoutes,
    ...bookRoutes,
    ...earlyVisitRoutes,
  ],
  emits: [
    'invoices.paid',
    'invoice.failed',
    'card.changed',
    'gift_money.changed',
  ],
  listeners: {
    'job.completed': asSystem(billVisit),
    'jobs.skipped': asSystem(billSkips),
    'job.reopened': asSystem(reconsiderVisit),
    'jobs.cancelled': asSystem(refundCancelledVisits),
    async 'subscriptions.started'(ctx, event) {
      await startCycles(ctx, event);
      await carryPastDue(ctx, event);
    },
    'subscriptions.repricing': billBeforeNewPrices,
    'subscriptions.reanchored': (ctx, { subscriptions }) =>
      restartCycles(ctx, subscriptions),
    'subscription.changed': followSubscription,
    'customer.erased': forgetCards,
  },
  jobs: {
    charge: { ...PROCESSOR_JOB, handle: chargeQueued },
    refund: { ...PROCESSOR_JOB, handle: finishRefunds },
    'card-check': { handle: checkCardSetup },
  },
  sweeps: [
    queueCardChecks,
    billOpeningBalances,
    billDueMonths,
    chaseAttempts,
    queueDueCharges,
    warnOfExpiringCards,
    forgetAbandonedSetups,
    foldDailyRevenue,
    foldInvoiceTotals,
  ],
};
