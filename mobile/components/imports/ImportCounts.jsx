import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { Grid, StatTile } from '../ui';

export function ImportCounts({ created, updated, unchanged, leftOut }) {
  const { t } = useTranslation();
  const { number } = useFormat();

  return (
    <Grid minWidth={136}>
      <StatTile
        icon="account-plus-outline"
        value={number(created)}
        label={t('New')}
      />
      <StatTile
        icon="account-edit-outline"
        tone="info"
        value={number(updated)}
        label={t('Updated')}
      />
      <StatTile
        icon="account-check-outline"
        tone="muted"
        value={number(unchanged)}
        label={t('Already here')}
      />
      <StatTile
        icon="account-off-outline"
        tone={leftOut > 0 ? 'error' : 'muted'}
        value={number(leftOut)}
        label={t('Left out')}
      />
    </Grid>
  );
}
