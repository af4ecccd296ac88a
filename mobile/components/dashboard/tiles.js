/** The key figures in words. A `list` is the screen and params that it opens. */
export function describeTiles(dashboard, { t, format }) {
  const { churn, failedPayments, recurringCustomers } = dashboard;

  return [
    {
      icon: 'account-group-outline',
      tone: 'brand',
      title: t('Active customers'),
      value: format.number(dashboard.activeCustomers),
      method: t(
        'Everyone whose plan is running, even if a payment is past due. A one-time customer counts until their clean is over. Paused and cancelled customers, leads and the waitlist are left out.',
      ),
      list: ['Customers', { segment: 'current' }],
    },
    {
      icon: 'cash-sync',
      tone: 'info',
      title: t('Monthly recurring'),
      value: format.wholeDollars(dashboard.mrrCents),
      working: t('{{amount}} a month from {{count}} customers', {
        amount: format.money(dashboard.mrrCents),
        count: recurringCustomers,
        defaultValue_one: '{{amount}} a month from {{count}} customer',
      }),
      method: t(
        "Each running plan's price before tax, times its charges in a year, divided by 12. So $20 a week counts as $86.67. Paused and one-time plans are left out.",
      ),
      list: ['Customers', { segment: 'recurring' }],
    },
    {
      icon: 'credit-card-off-outline',
      tone: failedPayments > 0 ? 'error' : 'muted',
      title: t('Failed payments'),
      value: format.number(failedPayments),
      working: t('{{amount}} to collect', {
        amount: format.money(dashboard.failedCents),
      }),
      method: t(
        'Invoices whose card was declined and that are still unpaid. A charge held up by an outage is not a failure.',
      ),
      list: ['Billing', { status: 'failed' }],
    },
    {
      icon: 'gift-outline',
      tone: 'warning',
      title: t('Referral sign-ups'),
      value: format.number(dashboard.referralSignups),
      method: t(
        "Everyone who has ever signed up with another customer's code, whether or not the reward has been earned yet.",
      ),
      list: ['Customers', { segment: 'referred' }],
    },
    {
      icon: 'account-plus-outline',
      tone: 'brand',
      title: t('New in 30 days'),
      value: format.number(dashboard.newCustomers),
      method: t(
        'Customers who were added in the last 30 days and took a plan. Those imported from a file are left out.',
      ),
      list: ['Customers', { segment: 'new' }],
    },
    {
      icon: 'account-minus-outline',
      tone: 'violet',
      title: t('Churn in 30 days'),
      value: format.percent(dashboard.churn30d),
      working: t('{{gone}} of {{total}} cancelled', {
        gone: format.number(churn.cancelled + churn.deleted),
        total: format.number(churn.activeBefore),
      }),
      method: t(
        'Of the customers who were active on a recurring plan 30 days ago, the share who have cancelled since. A pause or a closure is not churn. Anyone who also deleted their account counts, but is no longer listed.',
      ),
      list: ['Customers', { segment: 'churned' }],
    },
  ];
}
