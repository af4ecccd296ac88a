import { PLACEMENTS } from '@curbloop/domain/customers';
import { dotted } from '@curbloop/domain/facts';
import { describeBins } from '@curbloop/domain/plans';
import { useTranslation } from 'react-i18next';

import { Button, Card, Pill, Row, Stack, Text } from '../ui';
import { Placement } from './Placement';
import { Cautions, VisitBadge } from './StopFlags';

export function NextStopCard({ stop, photoUri, onOpen, onNavigate, onStart }) {
  const { t } = useTranslation();
  const placement = stop.placement && t(PLACEMENTS[stop.placement].label);
  const hasDirections = Boolean(stop.placementNote || stop.placementPhoto);

  const buttons = (
    <Row>
      <Button
        flex
        size="large"
        variant="outline"
        icon="navigation-variant"
        label={t('Navigate')}
        onPress={onNavigate}
      />
      <Button
        flex
        size="large"
        icon="camera"
        label={stop.status === 'in_progress' ? t('Continue') : t('Start')}
        onPress={onStart}
      />
    </Row>
  );

  return (
    <Card onPress={onOpen} footer={buttons}>
      <Row justify="between" gap="sm" wrap>
        <Pill label={t('Next stop · {{number}}', { number: stop.sequence })} />
        <VisitBadge stop={stop} />
      </Row>

      <Stack gap="xs">
        <Text variant="title">{stop.streetLine}</Text>
        <Text variant="lead" tone="muted">
          {dotted(describeBins(stop.bins, t), !hasDirections && placement)}
        </Text>
      </Stack>

      {hasDirections && <Placement brief stop={stop} photoUri={photoUri} />}
      <Cautions stop={stop} />
    </Card>
  );
}
