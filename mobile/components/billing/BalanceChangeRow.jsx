import { METHODS } from '@curbloop/domain/billing/words';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { ListRow } from '../ui';
import { METHOD_ICONS } from './looks';

function titleOf({ kind, source, reason, invoiceNumber: number }, t) {
  if (source === 'gift_card') return t('Gift card redeemed');
  if (source === 'company') return reason ?? t('Credit added');
  if (source === 'invoice')
    return t('Returned from invoice {{number}}', { number });
  if (kind === 'payment') return t('Spent on invoice {{number}}', { number });
  if (kind === 'deposit')
    return t('Left over from invoice {{number}}', { number });

  return t('Payment taken back');
}

export function BalanceChangeRow({ change, ...row }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { balance, cents, date } = change;
  const isGain = cents > 0;

  return (
    <ListRow
      {...row}
      icon={METHOD_ICONS[balance]}
      tone={isGain ? 'success' : 'muted'}
      title={titleOf(change, t)}
      hint={`${t(METHODS[balance])} · ${format.date(date, 'full')}`}
      value={`${isGain ? '+' : '−'}${format.money(Math.abs(cents))}`}
      valueTone={isGain ? 'success' : undefined}
    />
  );
}
