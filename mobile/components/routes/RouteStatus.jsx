import { dotted } from '@curbloop/domain/facts';
import { msg } from '@curbloop/domain/language';
import { isApproximate } from '@curbloop/domain/places/pins';
import { isFinished } from '@curbloop/domain/routing/stops';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../hooks/data';
import { size, space } from '../../styles';
import { Icon, Pill, ProgressBar, Row, Stack, Text, Touchable } from '../ui';

const STATUSES = {
  draft: { label: msg('Draft'), tone: 'muted' },
  published: { label: msg('Published'), tone: 'info' },
  in_progress: { label: msg('Under way'), tone: 'violet' },
  done: { label: msg('Finished'), tone: 'success' },
};

const CHANGED = { label: msg('Changed'), tone: 'warning' };

function orderOf({ needsReoptimize, orderedBy }) {
  if (!orderedBy) return { label: msg('Not optimized'), tone: 'warning' };
  if (needsReoptimize) return CHANGED;

  return orderedBy === 'hand'
    ? { label: msg('Ordered by hand'), tone: 'muted' }
    : { label: msg('Optimized'), tone: 'success' };
}

export function RouteStatus({ route, onFixPins }) {
  const { t } = useTranslation();
  const format = useFormat();

  const total = route.stops.length;
  const finished = route.stops.filter(isFinished).length;
  const approximate = route.stops.filter((stop) =>
    isApproximate(stop.pinSource),
  );
  const wasEmptied = total === 0 && route.needsReoptimize;
  const pills = [
    STATUSES[route.status],
    finished < total && orderOf(route),
    wasEmptied && CHANGED,
  ];
  const progress = t('{{finished}} of {{total}} finished', { finished, total });

  return (
    <Stack gap="sm">
      <Row gap="sm" wrap>
        {pills.filter(Boolean).map(({ label, tone }) => (
          <Pill key={label} label={t(label)} tone={tone} />
        ))}
      </Row>

      {finished > 0 && finished < total && (
        <Stack gap="xs">
          <ProgressBar
            value={finished}
            max={total}
            color={route.color}
            label={progress}
          />
          <Text variant="caption" tone="muted">
            {dotted(
              progress,
              route.finishAt &&
                t('back around {{time}}', {
                  time: format.time(route.finishAt),
                }),
            )}
          </Text>
        </Stack>
      )}

      {approximate.length > 0 && (
        <Touchable onPress={onFixPins} style={styles.pins}>
          <Icon name="map-marker-question-outline" size={18} tone="warning" />
          <Text variant="tag" tone="warning" flex style={styles.link}>
            {t('Fix {{count}} approximate pins', {
              count: approximate.length,
              defaultValue_one: 'Fix {{count}} approximate pin',
            })}
          </Text>
        </Touchable>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // As tall as a thumb, in the room of one line.
  pins: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.touch,
    marginVertical: -space.md,
  },
  link: { textDecorationLine: 'underline' },
});
