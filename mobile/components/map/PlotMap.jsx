import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { projector } from './projection';
import { ScaleBar } from './ScaleBar';
import { SceneLayer } from './SceneLayer';
import { usePlotGestures } from './usePlotGestures';

const MARGIN = 200;
const MAX_STRETCH_STEPS = 0.6;

/**
 * Our own map. During a gesture it slides and stretches the picture that it
 * has, and draws a new one only when that runs out or the gesture ends.
 */
export function PlotMap({
  scene,
  dots,
  view,
  size,
  keepsCentre,
  onViewChange,
  onPress,
}) {
  const [moving, setMoving] = useState(null);

  const gestures = usePlotGestures({
    view,
    keepsCentre,
    onPress,

    onMove(next) {
      const { x, y } = projector(next)(view);
      const hasRunOut =
        Math.max(Math.abs(x), Math.abs(y)) > MARGIN ||
        Math.abs(next.zoom - view.zoom) > MAX_STRETCH_STEPS;

      setMoving(next);
      if (hasRunOut) onViewChange(next);
    },

    onRest(next) {
      setMoving(null);
      onViewChange(next);
    },
  });

  const shown = moving ?? view;
  const drift = projector(shown)(view);
  const transform = [
    { translateX: drift.x },
    { translateY: drift.y },
    { scale: 2 ** (shown.zoom - view.zoom) },
  ];

  return (
    <View
      testID="map-plot"
      style={[StyleSheet.absoluteFill, styles.plot]}
      {...gestures}
    >
      <View
        style={[
          StyleSheet.absoluteFill,
          moving && styles.moving,
          { transform },
        ]}
      >
        <SceneLayer
          scene={scene}
          dots={dots}
          view={view}
          size={size}
          margin={MARGIN}
        />
      </View>
      <ScaleBar view={shown} />
    </View>
  );
}

const styles = StyleSheet.create({
  plot: Platform.select({
    web: { cursor: 'grab', touchAction: 'none', userSelect: 'none' },
    default: {},
  }),
  moving: Platform.select({ web: { willChange: 'transform' }, default: {} }),
});
