import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, View } from 'react-native';

import { makeStyles, useReducedMotion } from '../../../hooks/ui';
import { Stack } from '../layout/Stack';
import { Surface } from '../layout/Surface';

function usePulse() {
  const isStill = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isStill) return undefined;

    const fadeTo = (toValue) =>
      Animated.timing(opacity, {
        toValue,
        duration: 700,
        isInteraction: false,
        useNativeDriver: Platform.OS !== 'web',
      });

    const pulse = Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)]));

    pulse.start();

    return () => pulse.stop();
  }, [isStill, opacity]);

  return opacity;
}

export function Skeleton({ rows = 4, height }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = usePulse();

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('Loading')}
      style={[styles.rows, { opacity }]}
    >
      {height ? (
        <View style={[styles.bone, { height }]} />
      ) : (
        Array.from({ length: rows }, (_, index) => (
          <Surface key={index} style={styles.row}>
            <View style={[styles.bone, styles.disc]} />

            <Stack flex gap="sm">
              <View style={[styles.bone, styles.title]} />
              <View style={[styles.bone, styles.hint]} />
            </Stack>
          </Surface>
        ))
      )}
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  rows: { gap: space.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  bone: { borderRadius: radius.sm, backgroundColor: colors.border },
  disc: { width: 40, height: 40, borderRadius: radius.round },
  title: { width: '55%', height: 14 },
  hint: { width: '80%', height: 10 },
}));
