import { useTranslation } from 'react-i18next';

import { CardOnFile } from '../../components/billing';
import { useRemoveCard } from '../../hooks/billing';
import { useMe } from '../../hooks/data';
import { useConfirm } from '../../hooks/ui';

/** The card on file. With no processor connected, there is none to offer. */
export function WalletCard({ wallet, cardUpdate }) {
  const { t } = useTranslation();
  const { services } = useMe();
  const confirm = useConfirm();
  const removeCard = useRemoveCard();

  async function remove() {
    const agreed = await confirm({
      title: t('Remove this card?'),
      message: t(
        'New invoices will be sent to be paid by hand. Anything unpaid is still owed.',
      ),
      confirmLabel: t('Remove card'),
      danger: true,
    });

    if (agreed) removeCard.mutate(wallet.customerId);
  }

  if (!services.billing) return null;

  return (
    <CardOnFile
      card={wallet.card}
      isUpdating={cardUpdate.isPending}
      onUpdate={cardUpdate.open}
      onRemove={remove}
    />
  );
}
