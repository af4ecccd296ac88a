import { useTranslation } from 'react-i18next';

import { ShowMore } from '../../components/lists';
import { ListRow, Menu, Pill, QueryState, Section } from '../../components/ui';
import { useFormat } from '../../hooks/data';
import { useCustomerImports } from '../../hooks/imports';

export function PastImports({ onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const imports = useCustomerImports();

  if (imports.data && imports.items.length === 0) return null;

  return (
    <Section title={t('Past imports')}>
      <QueryState query={imports} compact>
        <Menu>
          {imports.items.map((record) => (
            <ListRow
              key={record.id}
              icon="file-table-outline"
              tone={record.undoneAt ? 'muted' : 'info'}
              title={record.fileName}
              lines={3}
              hint={t('{{created}} new, {{updated}} updated · {{time}}', {
                created: format.number(record.created),
                updated: format.number(record.updated),
                time: format.dateTime(record.createdAt, 'full'),
              })}
              trailing={
                record.undoneAt && <Pill tone="muted" label={t('Undone')} />
              }
              onPress={() => onOpen(record)}
            />
          ))}
        </Menu>

        <ShowMore query={imports} />
      </QueryState>
    </Section>
  );
}
