/** A row for each service that is down. `heldUp` comes from `useHeldUp`. */
export const describeOutages = (heldUp, t) =>
  [
    {
      icon: 'credit-card-clock-outline',
      title: heldUp.charges,
      hint: t('Card payments are interrupted'),
      list: ['Billing', { status: 'unpaid' }],
    },
    {
      icon: 'email-sync-outline',
      title: heldUp.emails,
      hint: t('Email is interrupted'),
      list: ['Undelivered'],
    },
    {
      icon: 'message-text-clock-outline',
      title: heldUp.texts,
      hint: t('Texting is interrupted'),
      list: ['Undelivered'],
    },
  ]
    .filter(({ title }) => title)
    .map((row) => ({ ...row, tone: 'error' }));

/** What needs attention in words, most urgent first, less what is at zero. */
export function describeAttention(attention, { t, format }) {
  const row = (count, describe) => count > 0 && describe(count);

  return [
    row(attention.openStopReports, (count) => ({
      icon: 'truck-alert-outline',
      tone: 'error',
      title: t('{{count}} open stop reports', {
        count,
        defaultValue_one: '{{count}} open stop report',
      }),
      hint: t('A driver is waiting to hear back'),
      list: ['Messages', { filter: 'reports' }],
    })),

    row(attention.overdueVisits, (count) => ({
      icon: 'calendar-alert-outline',
      tone: 'error',
      title: t('{{count}} overdue visits', {
        count,
        defaultValue_one: '{{count}} overdue visit',
      }),
      hint: t('Rebook, skip or cancel'),
      list: ['Overdue'],
    })),

    row(attention.unansweredCustomers, (count) => ({
      icon: 'message-reply-text-outline',
      tone: 'violet',
      title: t('{{count}} unanswered customers', {
        count,
        defaultValue_one: '{{count}} unanswered customer',
      }),
      hint: t('Waiting for your reply'),
      list: ['Messages', { filter: 'needsReply' }],
    })),

    row(attention.firstVisitsAtRisk, (count) => ({
      icon: 'clipboard-alert-outline',
      tone: 'warning',
      title: t('{{count}} first visits at risk', {
        count,
        defaultValue_one: '{{count}} first visit at risk',
      }),
      hint: t('Due soon, with details missing'),
      list: ['Onboarding', { stage: 'at_risk' }],
    })),

    ...attention.routesToOptimize.map(({ date, count }) => ({
      icon: 'map-marker-path',
      tone: 'info',
      title: t('{{count}} routes to optimize', {
        count,
        defaultValue_one: '{{count}} route to optimize',
      }),
      hint: t('Stops changed for {{date}}', {
        date: format.date(date, 'medium'),
      }),
      list: ['Routes', { date }],
    })),

    row(attention.unpaidInvoices, (count) => ({
      icon: 'receipt-text-clock-outline',
      tone: 'warning',
      title: t('{{count}} unpaid invoices', {
        count,
        defaultValue_one: '{{count}} unpaid invoice',
      }),
      hint: t('{{amount}} to collect', {
        amount: format.money(attention.unpaidCents),
      }),
      list: ['Billing', { status: 'unpaid' }],
    })),

    row(attention.failedMessages, (count) => ({
      icon: 'email-alert-outline',
      tone: 'muted',
      title: t('{{count}} failed messages', {
        count,
        defaultValue_one: '{{count}} failed message',
      }),
      hint: t('See why, and send again'),
      list: ['Undelivered'],
    })),
  ].filter(Boolean);
}
