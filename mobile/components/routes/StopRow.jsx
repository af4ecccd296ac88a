import { dotted } from '@curbloop/domain/facts';
import { isApproximate } from '@curbloop/domain/places/pins';
import { describeBins } from '@curbloop/domain/plans';
import { isFinished } from '@curbloop/domain/routing/stops';
import { JOB_KINDS } from '@curbloop/domain/schedule/jobs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/data';
import { makeStyles, useLayout } from '../../hooks/ui';
import { keepCountsWhole } from '../../utils/keepCountsWhole';
import { Icon, IconButton, IconDisc, Pill, Row, Text, Touchable } from '../ui';
import { SMALL_PHONE } from './ViewToggle';

function tagOf({ status, isFirst, kind = 'regular' }, t) {
  if (status === 'done') return { label: t('Done'), tone: 'success' };
  if (status === 'skipped') return { label: t('Skipped'), tone: 'warning' };
  if (status === 'in_progress') return { label: t('Cleaning'), tone: 'violet' };
  if (isFirst) return { label: t('First visit'), tone: 'info' };

  return kind !== 'regular' && { label: t(JOB_KINDS[kind]), tone: 'info' };
}

/** An outline has none yet. */
const binsOf = ({ bins }, t) =>
  bins ? keepCountsWhole(describeBins(bins, t)) : '…';

/** `before` and `after` are controls of their own, such as a drag handle. */
export function StopRow({
  stop,
  number,
  color,
  isFocused,
  before,
  after,
  onPress,
  onMenu,
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();

  const isCramped = useLayout().width < SMALL_PHONE;
  const tag = tagOf(stop, t);
  const time = stop.finishedAt ?? stop.arrivesAt;

  return (
    <Row gap="none" style={[styles.row, isFocused && styles.focused]}>
      {before}

      <Touchable
        onPress={onPress}
        style={[styles.body, !before && styles.inset]}
      >
        <IconDisc
          size={30}
          tone="muted"
          text={number}
          icon={number ? undefined : 'map-marker-outline'}
          color={number && !isFinished(stop) ? color : undefined}
        />

        <View style={styles.words}>
          <Row gap="xs">
            <Text variant="label" numberOfLines={2} style={styles.street}>
              {stop.streetLine}
            </Text>

            {isApproximate(stop.pinSource) && (
              <Icon
                name="map-marker-question-outline"
                size={16}
                tone="warning"
                label={t('Approximate pin')}
              />
            )}
            {stop.placedByHand && (
              <Icon
                name="pin-outline"
                size={16}
                tone="muted"
                label={t('Placed by hand')}
              />
            )}
          </Row>

          <Text variant="caption" tone="muted" numberOfLines={2}>
            {dotted(
              isCramped && tag.label,
              time && format.time(time),
              binsOf(stop, t),
            )}
          </Text>
        </View>

        {tag && !isCramped && <Pill {...tag} />}
      </Touchable>

      <IconButton
        icon="dots-vertical"
        label={t('Actions for {{name}}', { name: stop.streetLine })}
        aria-haspopup="dialog"
        onPress={onMenu}
      />
      {after}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  row: { borderRadius: radius.sm, backgroundColor: colors.card },
  focused: { backgroundColor: colors.fill },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 52,
    paddingVertical: space.xs,
    outlineOffset: -2,
  },
  inset: { paddingLeft: space.lg },
  words: { flex: 1 },
  street: { flexShrink: 1 },
}));
