import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { makeStyles } from '../../hooks/ui';
import { metresPerPoint } from './projection';

const MAX_WIDTH = 96;
const FEET_PER_METRE = 3.28084;
const FEET_PER_MILE = 5280;

/** The largest of 1, 2, 5, 10, 20… that fits. */
function roundDown(value) {
  const power = 10 ** Math.floor(Math.log10(value));

  return [5, 2, 1].find((digit) => digit * power <= value) * power;
}

export function ScaleBar({ view }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const feet = metresPerPoint(view) * FEET_PER_METRE * MAX_WIDTH;
  const inMiles = feet >= FEET_PER_MILE;
  const room = inMiles ? feet / FEET_PER_MILE : feet;
  const length = roundDown(room);

  return (
    <View style={styles.plate}>
      <Text style={styles.length}>
        {inMiles
          ? t('{{length}} mi', { length })
          : t('{{length}} ft', { length })}
      </Text>
      <View style={[styles.bar, { width: (MAX_WIDTH * length) / room }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space, type }) => ({
  plate: {
    position: 'absolute',
    left: space.md,
    bottom: space.md,
    padding: space.xs,
    borderRadius: radius.xs,
    backgroundColor: colors.fill,
    pointerEvents: 'none',
  },
  length: { ...type.caption, color: colors.muted },
  bar: {
    height: 5,
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: colors.muted,
  },
}));
