import { METHODS, PAID_WITH } from '@curbloop/domain/billing/words';
import { dotted } from '@curbloop/domain/facts';
import { msg } from '@curbloop/domain/language';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { Card, Timeline } from '../ui';
import { METHOD_ICONS, STATUS_LOOKS } from './looks';

const WAITING = { icon: 'timer-sand', tone: 'warning' };

const EVENTS = {
  issued: { title: msg('Issued'), icon: 'receipt-text-outline', tone: 'info' },
  voided: { title: msg('Voided'), ...STATUS_LOOKS.void },
  deposit: { title: msg('Kept as credit'), icon: METHOD_ICONS.credit },
  refund: { title: msg('Refunded'), ...STATUS_LOOKS.refunded },
  reversal: { title: msg('Taken back'), icon: 'undo', tone: 'muted' },
  charge_declined: { title: msg('Card declined'), ...STATUS_LOOKS.failed },
  charge_pending: { title: msg('Charge sent'), ...WAITING },
  charge_unavailable: { title: msg('Payment service down'), ...WAITING },
  refund_pending: { title: msg('Refund on its way'), ...WAITING },
  refund_declined: { title: msg('Refund refused'), ...STATUS_LOOKS.failed },
};

const lookOf = ({ kind, method }) =>
  EVENTS[kind] ?? { title: PAID_WITH[method], icon: METHOD_ICONS[method] };

export function InvoiceHistory({ invoice: { history, nextRetryAt } }) {
  const { t } = useTranslation();
  const format = useFormat();

  const items = history.map((event) => {
    const { id, kind, at, cents, method, reason, note, by } = event;
    const { title, ...look } = lookOf(event);

    const details = [
      cents && format.money(cents),
      method && kind !== 'payment' && t(METHODS[method]),
      reason,
      note,
      by && t('by {{name}}', { name: by }),
    ];

    return {
      ...look,
      id,
      title: t(title),
      hint: dotted(...details),
      time: format.dateTime(at, 'full'),
    };
  });

  if (nextRetryAt) {
    items.push({
      id: 'retry',
      title: t('Next retry'),
      icon: 'update',
      tone: 'muted',
      time: format.dateTime(nextRetryAt, 'full'),
    });
  }

  return (
    items.length > 0 && (
      <Card title={t('History')}>
        <Timeline items={items} />
      </Card>
    )
  );
}
