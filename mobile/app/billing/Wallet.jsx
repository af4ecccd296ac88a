import { useTranslation } from 'react-i18next';

import {
  AmountCard,
  BalanceChangeRow,
  InvoiceRow,
} from '../../components/billing';
import { PagedList } from '../../components/lists';
import {
  Banner,
  Button,
  EmptyState,
  Grid,
  QueryState,
  Screen,
  Segmented,
  StatTile,
} from '../../components/ui';
import {
  useBalanceChanges,
  useCardUpdate,
  useInvoices,
  usePayAll,
  useWallet,
} from '../../hooks/billing';
import { useFormat, useMe } from '../../hooks/data';
import { useLayout } from '../../hooks/ui';
import { RedeemButton } from '../gift-cards/RedeemButton';
import { WalletCard } from './WalletCard';

function Owed({ wallet, cardUpdate }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { services, company } = useMe();
  const payAll = usePayAll();
  const { customerId, card, owedCents, minChargeCents, isCharging } = wallet;

  function whyNothingToDo() {
    if (owedCents === 0) return t("You're all paid up. Thank you!");
    if (!services.billing)
      return t('Please pay {{name}} by cash or check.', { name: company.name });
    if (owedCents < minChargeCents)
      return t('This joins your next card payment.');

    return isCharging && !payAll.isPending && t('The payment is on its way');
  }

  const hint = whyNothingToDo();

  return (
    <AmountCard
      label={t('Amount due')}
      amount={format.money(owedCents)}
      tone={owedCents === 0 ? 'brand' : undefined}
      hint={hint}
    >
      {!hint && wallet.hasFailed && (
        <Banner
          tone="error"
          message={t(
            'Your card was declined. Update it or try again to keep your visits coming.',
          )}
        />
      )}

      {!hint && (
        <Button
          label={card ? t('Pay now') : t('Pay by card')}
          loading={card ? payAll.isPending : cardUpdate.isPending}
          onPress={card ? () => payAll.mutate(customerId) : cardUpdate.open}
        />
      )}
    </AmountCard>
  );
}

function Overview({ wallet, cardUpdate }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isNarrow } = useLayout();

  return (
    <>
      <Owed wallet={wallet} cardUpdate={cardUpdate} />
      <WalletCard wallet={wallet} cardUpdate={cardUpdate} />

      <Grid columns={2}>
        <StatTile
          stacked={isNarrow}
          icon="gift-outline"
          tone="warning"
          value={format.money(wallet.giftBalanceCents)}
          label={t('Gift money')}
          hint={t('Spent first')}
        />
        <StatTile
          stacked={isNarrow}
          icon="wallet-outline"
          value={format.money(wallet.creditBalanceCents)}
          label={t('Credit')}
          hint={t('Spent next')}
        />
      </Grid>

      <RedeemButton icon="gift-outline" customerId={wallet.customerId} />
    </>
  );
}

export function Wallet({ navigation, route }) {
  const { t } = useTranslation();
  const { customerId } = useMe();
  const wallet = useWallet(customerId);
  const cardUpdate = useCardUpdate(customerId);

  const lists = {
    invoices: {
      label: t('Invoices'),
      query: useInvoices({ customerId }),
      renderItem: ({ item }) => (
        <InvoiceRow
          card
          invoice={item}
          onPress={() => navigation.navigate('Invoice', { id: item.id })}
        />
      ),
      empty: (
        <EmptyState
          compact
          icon="receipt-text-outline"
          title={t('No invoices yet')}
          message={t('Your invoices and receipts will be kept here.')}
        />
      ),
    },
    balance: {
      label: t('Gifts and credit'),
      query: useBalanceChanges(customerId),
      renderItem: ({ item }) => <BalanceChangeRow card change={item} />,
      empty: (
        <EmptyState
          compact
          icon="gift-outline"
          title={t('No gifts or credit yet')}
          message={t(
            'Gift cards and referral rewards land here, and pay your next invoices.',
          )}
        />
      ),
    },
  };

  const view = route.params?.view === 'balance' ? 'balance' : 'invoices';

  return (
    <Screen
      title={t('Wallet')}
      subtitle={t('Invoices, payments and balances')}
      scroll={false}
    >
      <QueryState query={wallet}>
        {(data) => (
          <PagedList
            {...lists[view]}
            header={
              <>
                <Overview wallet={data} cardUpdate={cardUpdate} />
                <Segmented
                  label={t('Show')}
                  options={Object.entries(lists).map(([value, { label }]) => ({
                    value,
                    label,
                  }))}
                  value={view}
                  onChange={(value) => navigation.setParams({ view: value })}
                />
              </>
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
