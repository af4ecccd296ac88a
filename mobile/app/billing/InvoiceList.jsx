import { useTranslation } from 'react-i18next';

import { InvoiceRow } from '../../components/billing';
import { PagedList } from '../../components/lists';
import { Button, EmptyState, Row, Text } from '../../components/ui';
import { useInvoiceTotals } from '../../hooks/billing';
import { useFormat } from '../../hooks/data';

function Totals({ filter }) {
  const { t } = useTranslation();
  const format = useFormat();
  const totals = useInvoiceTotals(filter).data;

  if (!totals?.count) return null;

  const { count, billedCents, dueCents } = totals;
  const isAboutDebt = ['unpaid', 'open', 'failed'].includes(filter.status);

  return (
    <Row justify="between" wrap>
      <Text tone="muted">
        {t('{{count}} invoices', {
          count,
          defaultValue_one: '{{count}} invoice',
        })}
      </Text>

      {billedCents > 0 && (
        <Text variant="label">
          {isAboutDebt
            ? t('{{amount}} due', { amount: format.money(dueCents) })
            : t('{{amount}} billed', { amount: format.money(billedCents) })}
        </Text>
      )}
    </Row>
  );
}

export function InvoiceList({ query, list, openId, retryAll, onOpen }) {
  const { t } = useTranslation();
  const { status, ...narrowing } = list.filter;

  const isWholeStatus = !Object.values(narrowing).some(Boolean);
  const isAllClear = isWholeStatus && ['unpaid', 'failed'].includes(status);

  const empty = isAllClear
    ? {
        icon: 'check-all',
        title: t('Nothing to chase'),
        message: t('No invoice is in this state right now.'),
      }
    : {
        icon: 'text-box-search-outline',
        title: t('No invoices match'),
        message: t('Try fewer words, or another filter.'),
      };

  return (
    <PagedList
      key={JSON.stringify(list.filter)}
      query={query}
      label={t('Invoices')}
      header={
        <>
          <Totals filter={list.filter} />
          {retryAll && isWholeStatus && status === 'failed' && (
            <Button variant="outline" size="small" {...retryAll} />
          )}
        </>
      }
      empty={
        <EmptyState
          {...empty}
          action={{ label: t('Show all invoices'), onPress: list.clear }}
        />
      }
      renderItem={({ item }) => (
        <InvoiceRow
          card
          byCustomer
          invoice={item}
          selected={item.id === openId}
          onPress={() => onOpen(item)}
        />
      )}
    />
  );
}
