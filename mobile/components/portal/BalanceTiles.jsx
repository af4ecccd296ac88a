import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { Grid, StatTile } from '../ui';

export function BalanceTiles({ balances, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { owedCents, giftBalanceCents, creditBalanceCents } = balances;

  return (
    <Grid columns={2}>
      <StatTile
        icon={owedCents > 0 ? 'receipt-text-outline' : 'check'}
        tone={owedCents > 0 ? 'warning' : 'brand'}
        value={format.money(owedCents)}
        label={t('Amount due')}
        onPress={onPress}
      />
      <StatTile
        icon="gift-outline"
        tone="violet"
        value={format.money(giftBalanceCents + creditBalanceCents)}
        label={t('Gifts and credit')}
        onPress={onPress}
      />
    </Grid>
  );
}
