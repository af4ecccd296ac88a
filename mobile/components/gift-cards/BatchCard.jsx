import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { ActionMenu, Button, Card, ProgressBar, Row, Stack, Text } from '../ui';

export function BatchCard({ batch, onOpen, onPrint, onVoid }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, count, stockCount, startsInactive } = batch;

  const stock = startsInactive
    ? t('{{left}} of {{total}} not sold yet', {
        left: stockCount,
        total: count,
      })
    : t('{{left}} of {{total}} not redeemed', {
        left: stockCount,
        total: count,
      });

  const voidStock = {
    label: startsInactive
      ? t('Void the unsold cards')
      : t('Void the unredeemed cards'),
    hint: t('For a lost box or a misprint'),
    icon: 'cancel',
    danger: true,
    onPress: onVoid,
  };

  return (
    <Card
      icon="cards-outline"
      title={name}
      subtitle={t('{{count}} cards of {{amount}}', {
        count,
        amount: format.price(batch.initialCents),
        defaultValue_one: '{{count}} card of {{amount}}',
      })}
      action={
        stockCount > 0 && (
          <ActionMenu
            label={t('More for {{name}}', { name })}
            title={name}
            actions={[voidStock]}
          />
        )
      }
    >
      <Stack gap="xs">
        <ProgressBar value={stockCount} max={count} label={stock} />
        <Text tone="muted">{stock}</Text>
      </Stack>

      <Row gap="sm">
        <Button
          flex
          size="small"
          variant="outline"
          label={t('See cards')}
          onPress={onOpen}
        />
        {stockCount > 0 && (
          <Button
            flex
            size="small"
            variant="tinted"
            icon="printer-outline"
            label={t('Print')}
            onPress={onPrint}
          />
        )}
      </Row>
    </Card>
  );
}
