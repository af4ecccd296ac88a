import { countStops } from '@curbloop/domain/routing/words';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/data';
import { makeStyles, useLayout, useTheme } from '../../hooks/ui';
import { Icon, Text, Touchable } from '../ui';
import { CLOSURE_KINDS } from './closureKinds';

function toneOf({ pending }, isPast) {
  if (!isPast) return 'brand';

  return pending > 0 ? 'error' : 'muted';
}

export function DayCell({
  date,
  today,
  day,
  closure,
  isLoading,
  selected,
  onPress,
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const { isWide } = useLayout();

  const isToday = date === today;
  const dayNumber = Number(date.slice(8));
  const kind = closure && CLOSURE_KINDS[closure.kind];
  const tone = day && tones[kind?.tone ?? toneOf(day, date < today)];
  const stops = countStops(day?.stops ?? 0, t);
  const mark = kind && (
    <Icon name={kind.icon} tone={kind.tone} size={14} style={styles.mark} />
  );

  return (
    <Touchable
      aria-label={[format.date(date), !isLoading && stops, closure?.name]
        .filter(Boolean)
        .join(', ')}
      aria-current={selected ? 'date' : undefined}
      feedback="fill"
      onPress={onPress}
      style={[styles.cell, isWide && styles.roomy, selected && styles.selected]}
    >
      <View style={[styles.number, isToday && styles.today]}>
        <Text
          variant={isWide ? 'label' : 'tag'}
          numberOfLines={1}
          color={
            isToday ? colors.onBrand : colors[date < today ? 'muted' : 'text']
          }
        >
          {dayNumber === 1
            ? format.dateLabel(date, isWide ? 'short' : 'month')
            : dayNumber}
        </Text>
      </View>

      {isLoading && <View style={styles.bone} />}

      {day && (
        <View style={[styles.stops, { backgroundColor: tone.tint }]}>
          <Text
            variant="tag"
            color={tone.color}
            align="center"
            numberOfLines={1}
          >
            {isWide ? stops : day.stops}
          </Text>
        </View>
      )}

      {mark}

      {day && isWide && (
        <Text variant="caption" tone="muted" align="center" numberOfLines={2}>
          {day.zones.map(({ name }) => name).join(', ')}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  cell: {
    flex: 1,
    minHeight: 60,
    padding: 2,
    gap: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.sm,
  },
  roomy: { minHeight: 104, padding: space.xs, gap: space.xs },
  selected: { borderColor: colors.brand },
  number: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: 24,
    minHeight: 24,
    borderRadius: radius.round,
  },
  today: { backgroundColor: colors.brand, paddingHorizontal: 3 },
  mark: { alignSelf: 'center' },
  stops: { paddingVertical: 3, borderRadius: radius.xs },
  bone: { height: 22, borderRadius: radius.xs, backgroundColor: colors.border },
}));
