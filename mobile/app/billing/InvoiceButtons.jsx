import { useTranslation } from 'react-i18next';

import { Button, Grid } from '../../components/ui';
import {
  useCardUpdate,
  useChargeCard,
  useIssueDraft,
} from '../../hooks/billing';
import { useMe } from '../../hooks/data';

/** What most needs doing about an invoice. The last button is the main one. */
export function InvoiceButtons({ invoice, onSheet }) {
  const { t } = useTranslation();
  const { role, services } = useMe();
  const charge = useChargeCard();
  const issue = useIssueDraft();
  const cardUpdate = useCardUpdate(invoice.customerId);

  const { id, status, card, dueCents, collection, ridesNextCharge } = invoice;
  const isOwner = role === 'owner';
  const isConfirming = collection === 'confirming';

  const chargeCard = (label) =>
    card &&
    !ridesNextCharge && {
      label,
      loading: charge.isPending,
      onPress: () => charge.mutate({ id }),
    };

  function forCustomer() {
    if (dueCents === 0 || ridesNextCharge || !services.billing) return [];

    const newCard = {
      label: card ? t('Update card') : t('Pay by card'),
      loading: cardUpdate.isPending,
      onPress: cardUpdate.open,
    };

    return isConfirming ? [] : [newCard, chargeCard(t('Pay now'))];
  }

  function forOffice() {
    if (status === 'draft') {
      return [
        (isOwner || invoice.kind === 'visit') && {
          label: t('Discard'),
          onPress: () => onSheet({ name: 'void' }),
        },
        {
          label: t('Send invoice'),
          loading: issue.isPending,
          onPress: () => issue.mutate({ id }),
        },
      ];
    }

    if (isConfirming) return [chargeCard(t('Check again'))];

    if (dueCents > 0) {
      return [
        {
          label: t('Record a payment'),
          onPress: () => onSheet({ name: 'payment' }),
        },
        chargeCard(status === 'failed' ? t('Retry') : t('Charge card')),
      ];
    }

    return [
      isOwner &&
        invoice.payments.length > 0 && {
          label: t('Refund', { context: 'verb' }),
          icon: 'arrow-u-left-top',
          variant: 'outline',
          onPress: () => onSheet({ name: 'refund' }),
        },
    ];
  }

  const buttons = (role === 'customer' ? forCustomer() : forOffice()).filter(
    Boolean,
  );

  if (buttons.length === 0) return null;

  return (
    <Grid minWidth={152} maxColumns={buttons.length} gap="sm">
      {buttons.map((button) => (
        <Button
          key={button.label}
          variant={button === buttons.at(-1) ? 'filled' : 'outline'}
          size="small"
          {...button}
        />
      ))}
    </Grid>
  );
}
