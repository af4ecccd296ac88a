import { CUSTOMER_STATUSES } from '@curbloop/domain/customers';
import { dotted } from '@curbloop/domain/facts';
import { describeBins } from '@curbloop/domain/plans';
import { IMPORT_FIELDS } from '@curbloop/domain/schemas/imports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { Button, ListRow, Menu, Text } from '../ui';

const ROWS_AT_A_TIME = 25;

function useDetails() {
  const { t } = useTranslation();
  const format = useFormat();

  return (row) =>
    dotted(
      row.status &&
        row.status !== 'active' &&
        t(CUSTOMER_STATUSES[row.status].label),
      row.planName,
      row.totalCents != null && format.price(row.totalCents),
      row.bins && describeBins(row.bins, t),
      row.firstDate && format.date(row.firstDate, 'medium'),
      row.balanceCents > 0 &&
        t('Owes {{amount}}', { amount: format.money(row.balanceCents) }),
      row.balanceCents < 0 &&
        t('{{amount}} in credit', { amount: format.money(-row.balanceCents) }),
      row.changed?.length > 0 &&
        t('Changes: {{fields}}', {
          fields: row.changed
            .map((field) => t(IMPORT_FIELDS[field]))
            .join(', '),
        }),
    );
}

/** Rows of the file, each with what will become of it. */
export function PreviewRows({ rows, total, tone }) {
  const { t } = useTranslation();
  const format = useFormat();
  const detailsOf = useDetails();
  const [count, setCount] = useState(ROWS_AT_A_TIME);

  return (
    <>
      <Menu>
        {rows.slice(0, count).map((row) => (
          <ListRow
            key={row.row}
            title={row.name || t('No name')}
            hint={dotted(t('Row {{row}}', { row: row.row }), row.address)}
          >
            <Text tone={tone} variant={row.message ? 'body' : 'caption'}>
              {row.message ?? detailsOf(row)}
            </Text>
          </ListRow>
        ))}
      </Menu>

      {count < rows.length && (
        <Button
          variant="quiet"
          label={t('Show more')}
          onPress={() => setCount(count + ROWS_AT_A_TIME)}
        />
      )}
      {count >= rows.length && total > rows.length && (
        <Text tone="muted" align="center">
          {t('And {{number}} more', {
            number: format.number(total - rows.length),
          })}
        </Text>
      )}
    </>
  );
}
