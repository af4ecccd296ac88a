import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReasonSheet } from '../../components/billing';
import { ResendSheet } from '../../components/gift-cards';
import { ListRow, Menu } from '../../components/ui';
import { useMe } from '../../hooks/data';
import { useCopyLink } from '../../hooks/files';
import { useResendGiftCard, useVoidGiftCard } from '../../hooks/gift-cards';
import { CardsPrintSheet } from './CardsPrintSheet';
import { RedeemSheet } from './RedeemSheet';

function useActions(card, { resend, openSheet }) {
  const { t } = useTranslation();
  const copyLink = useCopyLink();
  const isOwner = useMe().role === 'owner';

  const { recipientEmail, link } = card;
  const isUnclaimed = card.status === 'issued';
  const isRedeemable = card.stage === 'issued';

  return [
    isRedeemable &&
      (isOwner || recipientEmail) && {
        icon: 'email-outline',
        tone: 'info',
        title: recipientEmail ? t('Resend the email') : t('Email this card'),
        hint: recipientEmail,
        disabled: resend.isPending,
        onPress: () => (isOwner ? openSheet('resend') : resend.mutate({})),
      },
    isRedeemable &&
      isOwner && {
        icon: 'content-copy',
        tone: 'violet',
        title: t('Copy its link'),
        chevron: false,
        onPress: () => copyLink(link),
      },
    isRedeemable && {
      icon: 'wallet-outline',
      title: t('Redeem for a customer'),
      onPress: () => openSheet('redeem'),
    },
    isUnclaimed &&
      isOwner && {
        icon: 'printer-outline',
        tone: 'muted',
        title: t('Print this card'),
        onPress: () => openSheet('print'),
      },
    isUnclaimed &&
      isOwner && {
        icon: 'cancel',
        danger: true,
        title: t('Void this card'),
        onPress: () => openSheet('void'),
      },
  ].filter(Boolean);
}

/** What can still be done with a card, which is nothing once it is redeemed. */
export function GiftCardActions({ card }) {
  const { t } = useTranslation();
  const [sheet, openSheet] = useState(null);
  const resend = useResendGiftCard(card.id);
  const voidCard = useVoidGiftCard(card.id);
  const actions = useActions(card, { resend, openSheet });
  const cards = useMemo(() => [card], [card]);

  const close = () => openSheet(null);

  return (
    <>
      {actions.length > 0 && (
        <Menu>
          {actions.map((action) => (
            <ListRow key={action.icon} {...action} />
          ))}
        </Menu>
      )}

      {sheet === 'resend' && (
        <ResendSheet
          card={card}
          onSubmit={resend.mutateAsync}
          onClose={close}
        />
      )}
      {sheet === 'redeem' && (
        <RedeemSheet code={card.link && card.code} onClose={close} />
      )}
      {sheet === 'print' && (
        <CardsPrintSheet title={t('Gift card')} cards={cards} onClose={close} />
      )}
      {sheet === 'void' && (
        <ReasonSheet
          title={t('Void this card?')}
          message={t(
            'Its code stops working for good. Refund the buyer yourself, if they paid for it.',
          )}
          submitLabel={t('Void card')}
          onSubmit={voidCard.mutateAsync}
          onClose={close}
        />
      )}
    </>
  );
}
