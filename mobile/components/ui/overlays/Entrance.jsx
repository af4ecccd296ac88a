import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';

import { useReducedMotion } from '../../../hooks/ui';

/** A view that rises into place when it appears. */
export function Entrance({ distance, style, ...rest }) {
  const isStill = useReducedMotion();
  const [translateY] = useState(
    () => new Animated.Value(isStill ? 0 : distance),
  );

  useEffect(() => {
    const rise = Animated.timing(translateY, {
      toValue: 0,
      duration: 220,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });

    rise.start();

    return () => rise.stop();
  }, [translateY]);

  return (
    <Animated.View {...rest} style={[style, { transform: [{ translateY }] }]} />
  );
}
