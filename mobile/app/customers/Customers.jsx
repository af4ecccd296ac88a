import { useTranslation } from 'react-i18next';

import { CustomerRow } from '../../components/customers';
import { PagedList } from '../../components/lists';
import {
  Button,
  EmptyState,
  Screen,
  ScrollArea,
  SplitView,
} from '../../components/ui';
import {
  useCustomerParams,
  useCustomers,
  useSelection,
} from '../../hooks/customers';
import { useDisclosure, useLayout } from '../../hooks/ui';
import { CatalogFirstBanner } from '../catalog/CatalogFirstBanner';
import { AddCustomerSheet } from './AddCustomerSheet';
import { BulkActions } from './BulkActions';
import { CustomerPage } from './Customer';
import { CustomerToolbar, LIST_WIDTH } from './CustomerToolbar';
import { ListActions } from './ListActions';

function NoCustomers({ list, onAdd, onImport }) {
  const { t } = useTranslation();

  if (list.isFiltered) {
    return (
      <EmptyState
        icon="account-search-outline"
        title={t('No customers match')}
        message={t('Try fewer words, or another filter.')}
        action={{ label: t('Show everyone'), onPress: list.clear }}
      />
    );
  }

  return (
    <EmptyState
      icon="account-group-outline"
      title={t('No customers yet')}
      message={t(
        'Add them here, bring them from a spreadsheet, or let them sign up online.',
      )}
      action={{ label: t('Add your first customer'), onPress: onAdd }}
    >
      <Button
        variant="quiet"
        label={t('Import customers')}
        onPress={onImport}
      />
    </EmptyState>
  );
}

export function Customers({ navigation }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const addSheet = useDisclosure();

  const list = useCustomerParams();
  const { filter, sort, openId } = list;
  const customers = useCustomers({ ...filter, sort });
  const summary = customers.data?.pages[0];
  const selection = useSelection(filter, summary?.total);

  const open = (id) =>
    isWide ? list.change({ id }) : navigation.navigate('Customer', { id });
  const ways = {
    onAdd: addSheet.open,
    onImport: () => navigation.navigate('Import'),
  };
  const hasNobody =
    summary?.total === 0 && !customers.isPlaceholderData && !list.isFiltered;

  function describeTotal(count) {
    return list.isFiltered
      ? t('{{count}} matches', {
          count,
          defaultValue_one: '{{count}} match',
        })
      : t('{{count}} customers', {
          count,
          defaultValue_one: '{{count}} customer',
        });
  }

  const rows = (
    <PagedList
      key={JSON.stringify([filter, sort])}
      query={customers}
      label={t('Customers')}
      empty={<NoCustomers list={list} {...ways} />}
      renderItem={({ item }) => (
        <CustomerRow
          customer={item}
          isOpen={isWide && item.id === openId}
          selection={selection}
          onOpen={open}
        />
      )}
    />
  );

  return (
    <Screen
      title={t('Customers')}
      subtitle={summary && !hasNobody && describeTotal(summary.total)}
      width="full"
      scroll={false}
      actions={
        <ListActions
          filter={filter}
          hasRows={summary?.total > 0}
          selection={selection}
          {...ways}
        />
      }
      footer={selection.isPicking && <BulkActions selection={selection} />}
    >
      {hasNobody ? (
        <ScrollArea>
          <CatalogFirstBanner />
          <NoCustomers list={list} {...ways} />
        </ScrollArea>
      ) : (
        <>
          <CustomerToolbar list={list} summary={summary} />

          <SplitView
            listWidth={LIST_WIDTH}
            list={rows}
            isEmpty={customers.isEmpty}
            detail={
              openId && (
                <CustomerPage
                  key={openId}
                  id={openId}
                  isPane
                  tab={list.tab}
                  onTab={(tab) => list.change({ tab })}
                  onOpenCustomer={open}
                />
              )
            }
            placeholder={
              <EmptyState
                icon="card-account-details-outline"
                title={t('Choose a customer')}
                message={t(
                  'Their plan, visits, invoices and messages open here.',
                )}
              />
            }
          />
        </>
      )}

      {addSheet.visible && (
        <AddCustomerSheet onOpen={open} onClose={addSheet.close} />
      )}
    </Screen>
  );
}
