import { isReceipt } from '@curbloop/domain/billing/invoice-page';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AmountCard,
  InvoiceBanner,
  InvoiceHistory,
  InvoiceLines,
  InvoiceStatus,
} from '../../components/billing';
import {
  ActionMenu,
  Avatar,
  Columns,
  ListRow,
  Menu,
  QueryState,
  Screen,
} from '../../components/ui';
import { useInvoice } from '../../hooks/billing';
import { useFormat, useMe } from '../../hooks/data';
import { InvoiceButtons } from './InvoiceButtons';
import { InvoiceSheet } from './InvoiceSheet';

function OwnerMenu({ invoice, onSheet }) {
  const { t } = useTranslation();
  const format = useFormat();

  const actions = invoice.payments
    .filter(({ reversible }) => reversible)
    .map(({ id, cents }) => ({
      label: t('Take back the payment of {{amount}}', {
        amount: format.money(cents),
      }),
      hint: t('For a bounced check or a mistake'),
      icon: 'undo',
      onPress: () => onSheet({ name: 'reversal', paymentId: id }),
    }));

  if (invoice.dueCents > 0) {
    actions.push({
      label: t('Void invoice'),
      icon: 'cancel',
      danger: true,
      onPress: () => onSheet({ name: 'void' }),
    });
  }

  if (actions.length === 0 || invoice.collection === 'confirming') return null;

  return <ActionMenu label={t('More for this invoice')} actions={actions} />;
}

function Links({ invoice, onSheet }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useMe();
  const { customerId, customerName, jobIds } = invoice;

  // Only the office has a page for one visit.
  const openVisit = (id) =>
    role === 'customer'
      ? navigation.navigate('Visits')
      : navigation.navigate('Visit', { id });

  return (
    <Menu>
      {role !== 'customer' && (
        <ListRow
          leading={<Avatar name={customerName} />}
          title={customerName}
          hint={invoice.customerAddress}
          onPress={() => navigation.navigate('Customer', { id: customerId })}
        />
      )}

      {jobIds.map((id) => (
        <ListRow
          key={id}
          icon="calendar-check-outline"
          title={t('See the visit')}
          onPress={() => openVisit(id)}
        />
      ))}

      {!!invoice.number && (
        <ListRow
          icon="printer-outline"
          tone="info"
          title={
            isReceipt(invoice) ? t('Receipt as a PDF') : t('Invoice as a PDF')
          }
          onPress={() => onSheet({ name: 'print' })}
        />
      )}
    </Menu>
  );
}

function Headline({ invoice, onSheet }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { role, services, company } = useMe();
  const { status, dueCents, amountCents } = invoice;

  const paysByHand = role === 'customer' && dueCents > 0 && !services.billing;

  return (
    <AmountCard
      label={dueCents > 0 ? t('Amount due') : t('Total')}
      amount={format.money(dueCents || amountCents)}
      tone={status === 'paid' ? 'brand' : undefined}
      badge={<InvoiceStatus invoice={invoice} />}
      hint={
        paysByHand &&
        t('Please pay {{name}} by cash or check.', { name: company.name })
      }
    >
      <InvoiceButtons invoice={invoice} onSheet={onSheet} />
    </AmountCard>
  );
}

/** A whole screen, or the pane beside the office's list. */
export function InvoicePage({ id }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { role } = useMe();
  const query = useInvoice(id);
  const [sheet, setSheet] = useState(null);

  const invoice = query.data;
  const shared = { invoice, onSheet: setSheet };

  return (
    <Screen
      title={
        invoice?.number
          ? t('Invoice {{number}}', { number: invoice.number })
          : t('Invoice')
      }
      subtitle={
        invoice &&
        (role === 'customer'
          ? format.date(invoice.issueDate, 'full')
          : invoice.customerName)
      }
      actions={invoice && role === 'owner' && <OwnerMenu {...shared} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {() => (
          <>
            <InvoiceBanner invoice={invoice} />

            <Columns>
              <>
                <Headline {...shared} />
                <InvoiceLines invoice={invoice} />
              </>
              <>
                <Links {...shared} />
                <InvoiceHistory invoice={invoice} />
              </>
            </Columns>

            {sheet && (
              <InvoiceSheet
                {...sheet}
                invoice={invoice}
                onClose={() => setSheet(null)}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

export const Invoice = ({ route }) => <InvoicePage id={route.params.id} />;
