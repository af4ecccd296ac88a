import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  BalanceChangeRow,
  CreditSheet,
  InvoiceRow,
} from '../../components/billing';
import { ShowMore } from '../../components/lists';
import {
  Button,
  Card,
  Grid,
  KeyValue,
  Menu,
  QueryState,
  Text,
} from '../../components/ui';
import {
  useBalanceChanges,
  useCardUpdate,
  useGrantCredit,
  useInvoices,
  useWallet,
} from '../../hooks/billing';
import { useFormat, useMe } from '../../hooks/data';
import { useDisclosure } from '../../hooks/ui';
import { RedeemButton } from '../gift-cards/RedeemButton';
import { ChargeSheet } from './ChargeSheet';
import { WalletCard } from './WalletCard';

const ROWS = 5;

function OwnerActions({ customerId }) {
  const { t } = useTranslation();
  const grantCredit = useGrantCredit(customerId);
  const credit = useDisclosure();
  const charge = useDisclosure();

  return (
    <>
      <Grid minWidth={140} maxColumns={2}>
        <Button
          variant="outline"
          size="small"
          label={t('Give credit')}
          onPress={credit.open}
        />
        <Button
          variant="outline"
          size="small"
          label={t('One-off charge')}
          onPress={charge.open}
        />
      </Grid>

      {credit.visible && (
        <CreditSheet
          onSubmit={grantCredit.mutateAsync}
          onClose={credit.close}
        />
      )}
      {charge.visible && (
        <ChargeSheet customerId={customerId} onClose={charge.close} />
      )}
    </>
  );
}

function Invoices({ customerId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const invoices = useInvoices({ customerId, limit: ROWS });

  return (
    <Card
      title={t('Invoices')}
      action={
        invoices.hasNextPage && (
          <Button
            variant="quiet"
            size="small"
            label={t('See all')}
            onPress={() => navigation.navigate('Billing', { customerId })}
          />
        )
      }
    >
      <QueryState query={invoices} compact>
        <Menu plain>
          {invoices.items.map((invoice) => (
            <InvoiceRow
              key={invoice.id}
              invoice={invoice}
              onPress={() => navigation.navigate('Invoice', { id: invoice.id })}
            />
          ))}
        </Menu>

        {invoices.items.length === 0 && (
          <Text tone="muted">{t('No invoices yet')}</Text>
        )}
      </QueryState>
    </Card>
  );
}

function BalanceChanges({ customerId }) {
  const { t } = useTranslation();
  const changes = useBalanceChanges(customerId, ROWS);

  if (changes.items.length === 0) return null;

  return (
    <Card title={t('Gifts and credit')}>
      <Menu plain>
        {changes.items.map((change) => (
          <BalanceChangeRow key={change.id} change={change} />
        ))}
      </Menu>

      <ShowMore query={changes} />
    </Card>
  );
}

/** A customer's money, for their page in the office. */
export function BillingPanel({ customer: { id, erasedAt } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { role } = useMe();
  const query = useWallet(id);
  const cardUpdate = useCardUpdate(id);

  return (
    <QueryState query={query} compact>
      {(wallet) => (
        <>
          <Card>
            <KeyValue
              strong
              label={t('Amount due')}
              value={format.money(wallet.owedCents)}
              tone={wallet.hasFailed ? 'error' : undefined}
            />
            <KeyValue
              label={t('Gift money')}
              value={format.money(wallet.giftBalanceCents)}
            />
            <KeyValue
              label={t('Credit')}
              value={format.money(wallet.creditBalanceCents)}
            />
            {role === 'owner' && !erasedAt && <OwnerActions customerId={id} />}
            {!erasedAt && <RedeemButton size="small" customerId={id} />}
          </Card>

          <Invoices customerId={id} />
          {!erasedAt && <WalletCard wallet={wallet} cardUpdate={cardUpdate} />}
          <BalanceChanges customerId={id} />
        </>
      )}
    </QueryState>
  );
}
