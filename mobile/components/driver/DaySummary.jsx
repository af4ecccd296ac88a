import { summarizeDay } from '@curbloop/domain/fieldwork/day';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { Card, Divider, Icon, IconDisc, Row, Stack, Text } from '../ui';

function Figure({ value, label }) {
  return (
    <Stack flex gap="none" align="center">
      <Text variant="display">{value}</Text>
      <Text variant="caption" tone="muted" align="center">
        {label}
      </Text>
    </Stack>
  );
}

function SyncLine({ unsentCount }) {
  const { t } = useTranslation();
  const tone = unsentCount > 0 ? 'warning' : 'muted';

  return (
    <Row gap="sm" justify="center">
      <Icon
        name={unsentCount > 0 ? 'cloud-sync-outline' : 'cloud-check-outline'}
        size={18}
        tone={tone}
      />
      <Text tone={tone}>
        {unsentCount > 0
          ? t('{{count}} stops still to send', {
              count: unsentCount,
              defaultValue_one: '{{count}} stop still to send',
            })
          : t('The office has everything')}
      </Text>
    </Row>
  );
}

/** A route with at least one finished stop: its figures so far, or at its end. */
export function DaySummary({ stops, unsentCount, footer }) {
  const { t } = useTranslation();
  const format = useFormat();
  const day = summarizeDay(stops);

  const [from, to] = [day.firstAt, day.lastAt].map(format.time);
  const hours = from === to ? to : t('{{from}} to {{to}}', { from, to });

  return (
    <Card
      gap="lg"
      title={day.left > 0 ? t('So far') : undefined}
      subtitle={hours}
      icon="progress-check"
      footer={footer}
    >
      {day.left === 0 && (
        <Stack gap="sm" align="center" padding="sm">
          <IconDisc icon="check-bold" size={72} solid />
          <Text variant="title" level={2} align="center">
            {t('Route finished')}
          </Text>
          <Text tone="muted">{hours}</Text>
        </Stack>
      )}

      <Row align="start" gap="xs">
        <Figure value={day.done} label={t('Stops done')} />
        <Figure value={day.binCount} label={t('Bins cleaned')} />
        <Figure value={day.skipped} label={t('Stops skipped')} />
      </Row>

      <Divider />
      <SyncLine unsentCount={unsentCount} />
    </Card>
  );
}
