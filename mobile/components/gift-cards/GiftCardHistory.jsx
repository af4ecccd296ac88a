import { dotted } from '@curbloop/domain/facts';
import { msg } from '@curbloop/domain/language';
import { DELIVERY_REASONS } from '@curbloop/domain/notices/deliveries';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { Card, Timeline } from '../ui';

const EVENTS = {
  issued: { title: msg('Issued'), icon: 'gift-outline', tone: 'info' },
  activated: { title: msg('Sold and activated'), icon: 'cash-register' },
  claimed: {
    title: msg('Redeemed for {{customerName}}'),
    icon: 'wallet-outline',
  },
  spent: {
    title: msg('{{amount}} spent on invoice {{number}}'),
    icon: 'receipt-text-outline',
  },
  returned: {
    title: msg('{{amount}} returned from invoice {{number}}'),
    icon: 'arrow-u-left-top',
    tone: 'violet',
  },
  voided: { title: msg('Voided'), icon: 'cancel', tone: 'error' },
};

const EMAILS = {
  queued: {
    title: msg('Email on its way'),
    icon: 'timer-sand',
    tone: 'warning',
  },
  sent: { title: msg('Email sent'), icon: 'email-outline', tone: 'info' },
  failed: {
    title: msg('Email not delivered'),
    icon: 'alert-circle-outline',
    tone: 'error',
  },
};

const lookOf = ({ kind, status }) =>
  EVENTS[kind] ?? EMAILS[status] ?? EMAILS.failed;

export function GiftCardHistory({ card: { history, customerName } }) {
  const { t } = useTranslation();
  const format = useFormat();

  const items = history.map((event) => {
    const {
      id,
      at,
      cents = 0,
      invoiceNumber: number,
      reason,
      actorName,
    } = event;
    const { title, ...look } = lookOf(event);

    const facts = [
      event.recipient,
      reason && t(DELIVERY_REASONS[reason]),
      event.note,
      actorName && t('by {{name}}', { name: actorName }),
    ];

    return {
      ...look,
      id,
      title: t(title, { customerName, number, amount: format.money(cents) }),
      hint: dotted(...facts),
      time: format.dateTime(at, 'full'),
    };
  });

  return (
    <Card title={t('History')}>
      <Timeline items={items} />
    </Card>
  );
}
