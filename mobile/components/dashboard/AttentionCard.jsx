import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { ListRow, Menu } from '../ui';
import { describeAttention, describeOutages } from './attentionRows';
import { FigureCard } from './FigureCard';
import { NothingYet } from './NothingYet';

export function AttentionCard({ attention, heldUp, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const rows = [
    ...describeOutages(heldUp, t),
    ...describeAttention(attention, { t, format }),
  ];

  return (
    <FigureCard title={t('Needs attention')}>
      <Menu plain>
        {rows.map(({ list, ...row }) => (
          <ListRow key={row.hint} {...row} onPress={() => onOpen(...list)} />
        ))}
      </Menu>

      {rows.length === 0 && (
        <NothingYet
          icon="check-all"
          tone="success"
          title={t('All caught up')}
          message={t(
            'Overdue visits, unpaid invoices and waiting messages show up here.',
          )}
        />
      )}
    </FigureCard>
  );
}
