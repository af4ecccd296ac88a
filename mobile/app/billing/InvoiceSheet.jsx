import { isReceipt } from '@curbloop/domain/billing/invoice-page';
import { useTranslation } from 'react-i18next';

import {
  PaymentSheet,
  ReasonSheet,
  RefundSheet,
} from '../../components/billing';
import { PrintSheet } from '../../components/print';
import {
  useInvoicePage,
  useRecordPayment,
  useRefund,
  useReversePayment,
  useVoidInvoice,
} from '../../hooks/billing';

function Print({ invoice, onClose }) {
  const { t } = useTranslation();
  const { number } = invoice;

  return (
    <PrintSheet
      title={
        isReceipt(invoice)
          ? t('Receipt {{number}}', { number })
          : t('Invoice {{number}}', { number })
      }
      html={useInvoicePage(invoice)}
      onClose={onClose}
    />
  );
}

function Payment({ invoice, onClose }) {
  const record = useRecordPayment();

  return (
    <PaymentSheet
      invoice={invoice}
      onSubmit={(input) => record.mutateAsync({ id: invoice.id, ...input })}
      onClose={onClose}
    />
  );
}

function Refund({ invoice, onClose }) {
  const refund = useRefund();

  return (
    <RefundSheet
      invoice={invoice}
      onSubmit={(input) => refund.mutateAsync({ id: invoice.id, ...input })}
      onClose={onClose}
    />
  );
}

function Void({ invoice: { id, number }, onClose }) {
  const { t } = useTranslation();
  const voidInvoice = useVoidInvoice();

  const words = number
    ? {
        title: t('Void invoice {{number}}?', { number }),
        message: t(
          "Nothing more will be collected. Any part that was paid goes back to the customer's gift money or credit.",
        ),
        submitLabel: t('Void invoice'),
      }
    : {
        title: t('Discard this draft?'),
        message: t('The customer is not charged, and never sees it.'),
        submitLabel: t('Discard'),
      };

  return (
    <ReasonSheet
      {...words}
      onSubmit={(input) => voidInvoice.mutateAsync({ id, ...input })}
      onClose={onClose}
    />
  );
}

function Reversal({ invoice: { id }, paymentId, onClose }) {
  const { t } = useTranslation();
  const reverse = useReversePayment();

  return (
    <ReasonSheet
      title={t('Take back this payment?')}
      message={t(
        'The invoice is unpaid again, and the payment leaves your revenue. To return money, refund it instead.',
      )}
      submitLabel={t('Take it back')}
      onSubmit={(input) => reverse.mutateAsync({ id, paymentId, ...input })}
      onClose={onClose}
    />
  );
}

const SHEETS = {
  print: Print,
  payment: Payment,
  refund: Refund,
  void: Void,
  reversal: Reversal,
};

export function InvoiceSheet({ name, ...props }) {
  const NamedSheet = SHEETS[name];

  return <NamedSheet {...props} />;
}
