import { useTranslation } from 'react-i18next';

import {
  ActiveFilters,
  FilterFields,
  StatusChips,
} from '../../components/customers';
import { ListToolbar } from '../../components/lists';
import { Button, ChipsField, Row, Sheet } from '../../components/ui';
import { useFilterFields } from '../../hooks/customers';
import { useDisclosure, useLayout } from '../../hooks/ui';

export const LIST_WIDTH = 360;

function FilterSheet({ list, fields, total, ...sheet }) {
  const { t } = useTranslation();

  return (
    <Sheet
      {...sheet}
      title={t('Filter and sort')}
      size="small"
      footer={
        <Row>
          <Button variant="outline" label={t('Clear')} onPress={list.clear} />
          <Button
            flex
            label={
              total === undefined
                ? t('Show customers')
                : t('Show {{count}} customers', {
                    count: total,
                    defaultValue_one: 'Show {{count}} customer',
                  })
            }
            onPress={sheet.onClose}
          />
        </Row>
      }
    >
      <FilterFields
        fields={fields}
        filter={list.filter}
        onChange={list.change}
      />

      <ChipsField
        label={t('Sort')}
        options={[
          { value: undefined, label: t('By name') },
          { value: 'newest', label: t('Newest first') },
        ]}
        value={list.sort}
        onChange={(sort) => list.change({ sort })}
      />
    </Sheet>
  );
}

/** Search and filters. `summary` is the list's first page, with its counts. */
export function CustomerToolbar({ list, summary }) {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const { filter, change } = list;
  const fields = useFilterFields(filter);
  const sheet = useDisclosure();

  return (
    <>
      <ListToolbar
        list={list}
        listWidth={LIST_WIDTH}
        placeholder={
          isNarrow ? t('Search customers') : t('Name, address, phone, email')
        }
        action={{
          icon: 'tune-variant',
          label: t('Filter and sort'),
          onPress: sheet.open,
        }}
      >
        <StatusChips
          counts={summary?.statusCounts}
          value={filter.status}
          onChange={(status) => change({ status })}
        />
      </ListToolbar>

      <ActiveFilters fields={fields} filter={filter} onChange={change} />

      <FilterSheet
        visible={sheet.visible}
        list={list}
        fields={fields}
        total={summary?.total}
        onClose={sheet.close}
      />
    </>
  );
}
