import { INVOICE_STATUSES } from '@curbloop/domain/billing/words';
import { useTranslation } from 'react-i18next';

import { DateRangeFields } from '../../components/billing';
import { AppliedFilter, ListToolbar } from '../../components/lists';
import { Button, Chips, Row, Sheet } from '../../components/ui';
import { useCustomer } from '../../hooks/customers';
import { useFormat } from '../../hooks/data';
import { useDisclosure } from '../../hooks/ui';

export const LIST_WIDTH = 340;

function StatusChips({ summary, value, onChange }) {
  const { t } = useTranslation();

  const option = (status, label = t(INVOICE_STATUSES[status])) => ({
    value: status,
    label,
    count: summary?.[status]?.count || undefined,
  });

  const options = [
    option(undefined, t('All')),
    option('unpaid', t('Unpaid')),
    option('failed'),
    (summary?.draft.count > 0 || value === 'draft') && option('draft'),
    option('paid'),
    option('refunded'),
    option('void'),
  ];

  return (
    <Chips
      label={t('Status')}
      options={options.filter(Boolean)}
      value={value}
      onChange={onChange}
    />
  );
}

function CustomerFilter({ id, onRemove }) {
  const { t } = useTranslation();
  const name = useCustomer(id).data?.name ?? t('Customer');

  return (
    <AppliedFilter icon="account-outline" label={name} onRemove={onRemove} />
  );
}

function DatesFilter({ filter, onRemove }) {
  const { t } = useTranslation();
  const format = useFormat();

  const [from, to] = [filter.from, filter.to].map(
    (date) => date && format.date(date, 'full'),
  );
  const oneEnd = from
    ? t('From {{from}}', { from })
    : t('Up to {{to}}', { to });

  return (
    <AppliedFilter
      icon="calendar-outline"
      label={from && to ? t('{{from}} to {{to}}', { from, to }) : oneEnd}
      onRemove={onRemove}
    />
  );
}

export function InvoiceFilters({ list, summary }) {
  const { t } = useTranslation();
  const dates = useDisclosure();

  const { filter, change } = list;
  const hasDates = Boolean(filter.from || filter.to);

  return (
    <>
      <ListToolbar
        list={list}
        listWidth={LIST_WIDTH}
        placeholder={t('Name or invoice no.')}
        action={{
          icon: 'calendar-range-outline',
          label: t('Filter by date'),
          onPress: dates.open,
        }}
      >
        <StatusChips
          summary={summary}
          value={filter.status}
          onChange={(status) => change({ status })}
        />
      </ListToolbar>

      {(hasDates || !!filter.customerId) && (
        <Row gap="sm" wrap>
          {!!filter.customerId && (
            <CustomerFilter
              id={filter.customerId}
              onRemove={() => change({ customerId: undefined })}
            />
          )}
          {hasDates && (
            <DatesFilter
              filter={filter}
              onRemove={() => change({ from: undefined, to: undefined })}
            />
          )}
        </Row>
      )}

      <Sheet
        visible={dates.visible}
        title={t('Filter by date')}
        size="small"
        footer={<Button label={t('Show invoices')} onPress={dates.close} />}
        onClose={dates.close}
      >
        <DateRangeFields value={filter} onChange={change} />
      </Sheet>
    </>
  );
}
