import { cardLabel } from '@curbloop/domain/billing/cards';
import { useTranslation } from 'react-i18next';

import { Banner, Icon, Row, Text } from '../ui';

/** What became of the card page, once it has been tried. */
export function CardOutcome({ card, onChange }) {
  const { t } = useTranslation();

  if (card.saved) {
    return (
      <Banner
        tone="success"
        icon="credit-card-check-outline"
        title={t('{{card}} is ready', {
          card: cardLabel(card.saved) ?? t('Your card'),
        })}
        message={t('Confirm below to book.')}
        action={{ label: t('Change card'), onPress: onChange }}
      />
    );
  }

  if (card.isDown) {
    return (
      <Banner
        tone="warning"
        title={t("We can't take cards right now")}
        message={t(
          "You can still book. We'll email you a link to add your card.",
        )}
        action={{ label: t('Retry'), onPress: onChange }}
      />
    );
  }

  return (
    card.wasLeft && (
      <Banner
        tone="warning"
        icon="credit-card-off-outline"
        title={t('No card was saved')}
        message={t('Your answers are all here. Add a card to finish booking.')}
      />
    )
  );
}

/** How payment will be taken. */
export function PaymentNote({ takesCards, isPhoneOrder }) {
  const { t } = useTranslation();

  const byCard = isPhoneOrder
    ? t("Don't take their card number. Their welcome has a link for it.")
    : t('Nothing is charged today.');

  return (
    <Row gap="sm" justify="center">
      <Icon
        name={takesCards ? 'lock-outline' : 'receipt-text-outline'}
        size={16}
        tone="muted"
      />
      <Text variant="caption" tone="muted" style={{ flexShrink: 1 }}>
        {takesCards ? byCard : t('No card is needed. Invoices come by email.')}
      </Text>
    </Row>
  );
}
