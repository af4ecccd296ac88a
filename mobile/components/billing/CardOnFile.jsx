import { useTranslation } from 'react-i18next';

import { Button, Card, Pill, Row } from '../ui';

export function CardOnFile({ card, isUpdating, onUpdate, onRemove }) {
  const { t } = useTranslation();

  if (!card) {
    return (
      <Card
        icon="credit-card-plus-outline"
        tone="warning"
        title={t('No card on file')}
        subtitle={t('With a card, invoices are paid by themselves.')}
      >
        <Button
          variant="tinted"
          size="small"
          label={t('Add a card')}
          loading={isUpdating}
          onPress={onUpdate}
        />
      </Card>
    );
  }

  const { brand, last4, expMonth, expYear, expired } = card;
  const expiry = `${String(expMonth).padStart(2, '0')}/${expYear}`;

  return (
    <Card
      icon="credit-card-outline"
      tone="info"
      title={last4 ? `${brand} •••• ${last4}` : t('Card on file')}
      subtitle={expYear && t('Good through {{expiry}}', { expiry })}
      action={expired && <Pill tone="error" label={t('Expired')} />}
    >
      <Row>
        <Button
          flex
          variant="outline"
          size="small"
          label={t('Remove')}
          onPress={onRemove}
        />
        <Button
          flex
          variant="tinted"
          size="small"
          label={t('Update card')}
          loading={isUpdating}
          onPress={onUpdate}
        />
      </Row>
    </Card>
  );
}
