import { View } from 'react-native';

import { makeStyles } from '../../hooks/ui';
import { IconDisc, Row } from '../ui';

const MOST_DOTS = 12;

/** The truck, a dot for each stop before theirs, and home. It is no map. */
export function StopsAhead({ count }) {
  const styles = useStyles();

  return (
    <Row aria-hidden gap="xs">
      <IconDisc solid icon="truck-outline" size={44} />

      <View style={styles.track}>
        <View style={styles.road} />

        {Array.from({ length: Math.min(count, MOST_DOTS) }, (_, index) => (
          <View key={index} style={styles.stop} />
        ))}
      </View>

      <IconDisc icon="home-outline" size={44} />
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    height: 12,
  },
  road: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    backgroundColor: colors.brand,
    opacity: 0.35,
  },
  stop: {
    width: 12,
    height: 12,
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.brand,
    backgroundColor: colors.card,
  },
}));
