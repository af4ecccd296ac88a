import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { Pill, Row } from '../ui';
import { CustomerStatus } from './CustomerStatus';

/** A customer's status, day and balances at a glance. */
export function Standing({ customer }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { owedCents, creditBalanceCents, giftBalanceCents, zone } = customer;

  const amount = (cents) => ({ amount: format.money(cents) });

  return (
    <Row wrap gap="xs">
      <CustomerStatus customer={customer} />

      {owedCents > 0 && (
        <Pill tone="error" label={t('Owes {{amount}}', amount(owedCents))} />
      )}
      {creditBalanceCents > 0 && (
        <Pill
          tone="info"
          label={t('{{amount}} credit', amount(creditBalanceCents))}
        />
      )}
      {giftBalanceCents > 0 && (
        <Pill
          tone="violet"
          label={t('{{amount}} gift balance', amount(giftBalanceCents))}
        />
      )}

      {zone && (
        <Pill
          tone="muted"
          label={`${format.weekdayLabel(zone.serviceWeekday)} · ${zone.name}`}
        />
      )}
    </Row>
  );
}
