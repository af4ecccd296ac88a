import { View } from 'react-native';

import { useFormat } from '../../hooks/data';
import { makeStyles, useTheme } from '../../hooks/ui';
import { Text } from '../ui';

/** A leaf of a tear-off calendar. The row beside it says the date in words. */
export function DateTile({ date, tone = 'brand' }) {
  const styles = useStyles();
  const format = useFormat();
  const { color, tint } = useTheme().tones[tone];

  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: tint }]}>
      <Text variant="tag" color={color} style={styles.month}>
        {format.date(date, 'month')}
      </Text>
      <Text variant="heading" color={color}>
        {Number(date.slice(8))}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ radius, size, space }) => ({
  tile: {
    minWidth: size.control,
    minHeight: size.control,
    padding: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
  month: { textTransform: 'uppercase', marginBottom: -2 },
}));
