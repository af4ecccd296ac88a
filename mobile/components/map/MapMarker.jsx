import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { makeStyles, useTheme } from '../../hooks/ui';
import { Icon } from '../ui';
import { WIDEST_TAG } from './truckTags';

/** Each marker is centred in its box, and the box on its point. */
export const markerBox = ({ kind, isSelected, isLarge }) => {
  if (kind === 'truck') return { width: WIDEST_TAG, height: 92 };

  const side = isSelected ? 48 : isLarge || kind === 'depot' ? 32 : 14;

  return { width: side, height: side };
};

function Stop({
  number,
  icon,
  color,
  isLarge,
  isSelected,
  isDone,
  isApproximate,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isHollow = isDone || isApproximate;
  const ink = isHollow ? color : colors.onBrand;
  const symbol = isDone ? 'check' : number == null && (icon ?? 'home');

  return (
    <View
      style={[
        styles.disc,
        isLarge ? styles.large : styles.small,
        isSelected && styles.selected,
        isHollow ? { borderColor: color } : { backgroundColor: color },
        isApproximate && !isDone && styles.approximate,
      ]}
    >
      {isLarge && symbol && <Icon name={symbol} size={15} color={ink} />}
      {isLarge && !symbol && (
        <Text
          allowFontScaling={false}
          style={[
            styles.number,
            number > 99 && styles.longNumber,
            { color: ink },
          ]}
        >
          {number}
        </Text>
      )}
    </View>
  );
}

function Depot() {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={[styles.disc, styles.depot]}>
      <Icon name="warehouse" size={17} color={colors.card} />
    </View>
  );
}

function Truck({ label, tagSide, tagSlide, heading, color, isStale }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const hasHeading = heading != null && heading >= 0 && !isStale;

  return (
    <>
      {hasHeading && (
        <View
          style={[styles.compass, { transform: [{ rotate: `${heading}deg` }] }]}
        >
          <View style={[styles.arrow, { borderBottomColor: color }]} />
        </View>
      )}
      <View
        style={[
          styles.disc,
          styles.truck,
          isStale ? styles.stale : { backgroundColor: color },
        ]}
      >
        <Icon
          name="truck"
          size={19}
          color={isStale ? colors.muted : colors.onBrand}
        />
      </View>
      {label && tagSide ? (
        <View
          style={[
            styles.tag,
            { [tagSide]: 0, transform: [{ translateX: -tagSlide }] },
            !isStale && { borderColor: color },
          ]}
        >
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            style={[styles.tagText, isStale && { color: colors.muted }]}
          >
            {label}
          </Text>
        </View>
      ) : null}
    </>
  );
}

const SHAPES = { stop: Stop, depot: Depot, truck: Truck };

export function MapMarker({ marker, tagSlide = 0, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const Shape = SHAPES[marker.kind];
  const color = marker.color ?? colors.brand;

  const name = [
    marker.kind === 'depot' && t('Depot'),
    marker.number != null && t('Stop {{number}}', { number: marker.number }),
    marker.label,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={name || t('Stop')}
      style={[styles.box, markerBox(marker), style]}
    >
      {marker.isSelected && (
        <View
          style={[
            styles.halo,
            marker.kind === 'truck' && styles.wideHalo,
            { backgroundColor: color },
          ]}
        />
      )}
      <Shape {...marker} color={color} tagSlide={tagSlide} />
    </View>
  );
}

const square = (side) => ({ width: side, height: side });

const useStyles = makeStyles(({ colors, radius, shadow, space, type }) => ({
  box: { alignItems: 'center', justifyContent: 'center' },
  halo: {
    ...square(48),
    position: 'absolute',
    borderRadius: radius.round,
    opacity: 0.22,
  },
  wideHalo: square(62),
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  small: square(13),
  large: square(26),
  selected: { ...square(32), ...shadow.raised },
  approximate: { borderStyle: 'dashed' },
  number: { fontSize: 11, fontWeight: '700' },
  longNumber: { fontSize: 9.5 },
  depot: {
    ...square(32),
    borderRadius: radius.sm - 2,
    backgroundColor: colors.text,
  },
  truck: { ...square(38), ...shadow.raised, borderWidth: 3 },
  stale: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.outline },
  compass: { ...square(56), position: 'absolute', alignItems: 'center' },
  arrow: {
    borderWidth: 8,
    borderTopWidth: 0,
    borderBottomWidth: 11,
    borderColor: 'transparent',
  },
  tag: {
    ...shadow.card,
    position: 'absolute',
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  tagText: { ...type.tag, color: colors.text },
}));
