import { INVOICE_STATUSES } from '@curbloop/domain/billing/words';
import { useTranslation } from 'react-i18next';

import { DateRangeFields } from '../../components/billing';
import {
  Button,
  Chip,
  Chips,
  IconButton,
  Row,
  SearchBar,
  Sheet,
  Stack,
} from '../../components/ui';
import { useCustomer } from '../../hooks/customers';
import { useFormat } from '../../hooks/data';
import { useDisclosure, useLayout } from '../../hooks/ui';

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

function AppliedFilter({ label, ...chip }) {
  const { t } = useTranslation();

  return (
    <Chip
      {...chip}
      selected
      label={label}
      aria-label={t('Remove the filter {{label}}', { label })}
      trailingIcon="close"
    />
  );
}

function CustomerFilter({ id, onPress }) {
  const { t } = useTranslation();
  const name = useCustomer(id).data?.name ?? t('Customer');

  return (
    <AppliedFilter icon="account-outline" label={name} onPress={onPress} />
  );
}

function DatesFilter({ filter, onPress }) {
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
      onPress={onPress}
    />
  );
}

export function InvoiceFilters({ list, summary }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const dates = useDisclosure();

  const { filter, change } = list;
  const hasDates = Boolean(filter.from || filter.to);
  const Bar = isWide ? Row : Stack;

  return (
    <>
      <Bar gap={isWide ? 'xl' : 'md'}>
        <Row gap="sm" style={isWide && { width: LIST_WIDTH }}>
          <Stack flex>
            <SearchBar
              value={list.text}
              onChange={list.setText}
              placeholder={t('Customer or invoice number')}
            />
          </Stack>
          <IconButton
            icon="calendar-range-outline"
            variant="tinted"
            label={t('Filter by date')}
            onPress={dates.open}
          />
        </Row>

        <StatusChips
          summary={summary}
          value={filter.status}
          onChange={(status) => change({ status })}
        />
      </Bar>

      {(hasDates || !!filter.customerId) && (
        <Row gap="sm" wrap>
          {!!filter.customerId && (
            <CustomerFilter
              id={filter.customerId}
              onPress={() => change({ customerId: undefined })}
            />
          )}
          {hasDates && (
            <DatesFilter
              filter={filter}
              onPress={() => change({ from: undefined, to: undefined })}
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
