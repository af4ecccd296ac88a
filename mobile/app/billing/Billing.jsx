import { useTranslation } from 'react-i18next';

import { HeaderButton } from '../../components/navigation';
import {
  ActionMenu,
  Button,
  EmptyState,
  HeaderFigures,
  Screen,
  SplitView,
} from '../../components/ui';
import {
  useBillingSummary,
  useInvoices,
  useRetryAll,
} from '../../hooks/billing';
import { useFormat, useMe } from '../../hooks/data';
import { useListParams } from '../../hooks/lists';
import { useDisclosure, useLayout } from '../../hooks/ui';
import { ChargeSheet } from './ChargeSheet';
import { ExportSheet } from './ExportSheet';
import { InvoicePage } from './Invoice';
import { InvoiceFilters, LIST_WIDTH } from './InvoiceFilters';
import { InvoiceList } from './InvoiceList';

function Figures({ summary }) {
  const { t } = useTranslation();
  const format = useFormat();

  const figures = [
    [t('Revenue this month'), summary?.revenueThisMonthCents],
    [t('Owed to you'), summary?.unpaid.dueCents],
  ];

  return (
    <HeaderFigures
      figures={figures.map(([label, cents]) => ({
        label,
        value: summary && format.money(cents),
      }))}
    />
  );
}

function HeaderActions({ retryAll, onCharge, onExport, onSalesTax }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const isOwner = useMe().role === 'owner';

  const charge = {
    label: t('One-off charge'),
    icon: 'plus',
    onPress: onCharge,
  };
  const books = {
    label: t('Export'),
    icon: 'tray-arrow-down',
    onPress: onExport,
  };

  const more = [
    !isWide && books,
    retryAll,
    isOwner && {
      label: t('Sales tax'),
      icon: 'percent-outline',
      onPress: onSalesTax,
    },
  ];

  return (
    <>
      {isWide && <Button size="small" variant="onHeader" {...books} />}
      {isOwner && <HeaderButton {...charge} />}
      {more.some(Boolean) && (
        <ActionMenu
          label={t('More for billing')}
          title={t('Billing')}
          actions={more}
        />
      )}
    </>
  );
}

export function Billing({ navigation }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const chargeSheet = useDisclosure();
  const exportSheet = useDisclosure();

  const list = useListParams(['status', 'customerId', 'from', 'to']);
  const invoices = useInvoices(list.filter);
  const summary = useBillingSummary().data;
  const retryAll = useRetryAll(summary);

  const openId = isWide ? list.openId : undefined;
  const open = ({ id }) =>
    isWide ? list.change({ id }) : navigation.navigate('Invoice', { id });

  const hasNone =
    invoices.isSuccess &&
    !invoices.isPlaceholderData &&
    invoices.items.length === 0 &&
    !list.isFiltered;

  return (
    <Screen
      title={t('Billing')}
      width="full"
      scroll={false}
      header={<Figures summary={summary} />}
      actions={
        <HeaderActions
          retryAll={retryAll}
          onCharge={chargeSheet.open}
          onExport={exportSheet.open}
          onSalesTax={() => navigation.navigate('SalesTax')}
        />
      }
    >
      {hasNone ? (
        <EmptyState
          icon="receipt-text-outline"
          title={t('No invoices yet')}
          message={t(
            'Each finished visit, and each month of a monthly plan, is invoiced here by itself.',
          )}
          action={{
            label: t('Plan a route'),
            onPress: () => navigation.navigate('Routes'),
          }}
        />
      ) : (
        <>
          <InvoiceFilters list={list} summary={summary} />

          <SplitView
            listWidth={LIST_WIDTH}
            isEmpty={invoices.isEmpty}
            list={
              <InvoiceList
                query={invoices}
                list={list}
                openId={openId}
                retryAll={retryAll}
                onOpen={open}
              />
            }
            detail={openId && <InvoicePage key={openId} id={openId} />}
            placeholder={
              <EmptyState
                icon="receipt-text-outline"
                title={t('Choose an invoice')}
                message={t('Its lines, payments and retries open here.')}
              />
            }
          />
        </>
      )}

      {chargeSheet.visible && (
        <ChargeSheet onCharged={open} onClose={chargeSheet.close} />
      )}
      {exportSheet.visible && <ExportSheet onClose={exportSheet.close} />}
    </Screen>
  );
}
