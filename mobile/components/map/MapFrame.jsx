import { View } from 'react-native';

import { makeStyles } from '../../hooks/ui';
import { GoogleMap } from './GoogleMap';
import { MapControls } from './MapControls';
import { PlotMap } from './PlotMap';
import { panned, zoomed } from './projection';
import { useGoogle } from './useGoogle';

const ARROWS = {
  ArrowLeft: [-1, 0],
  ArrowRight: [1, 0],
  ArrowUp: [0, -1],
  ArrowDown: [0, 1],
};
const ZOOM_KEYS = { '+': 1, '=': 1, '-': -1 };

/** The card that holds Google's map or our own, with its buttons and keys. */
export function MapFrame({
  label,
  keyStep = 80,
  onResize,
  onFit,
  style,
  children,
  ...map
}) {
  const styles = useStyles();
  const { isAvailable, ...google } = useGoogle();
  const { view, size, onViewChange } = map;

  const zoomBy = (steps) => onViewChange(zoomed(view, steps));

  function onKeyDown(event) {
    const { key, shiftKey, ctrlKey, metaKey, altKey } = event;

    if (ctrlKey || metaKey || altKey) return;

    if (key in ZOOM_KEYS) zoomBy(ZOOM_KEYS[key]);

    if (key in ARROWS) {
      const [x, y] = ARROWS[key].map(
        (way) => way * keyStep * (shiftKey ? 5 : 1),
      );

      event.preventDefault();
      onViewChange(panned(view, { x, y }));
    }
  }

  // A hidden screen reports no size, and keeps the one it had.
  function onLayout({ nativeEvent: { layout } }) {
    if (layout.width && layout.height) {
      onResize({ width: layout.width, height: layout.height });
    }
  }

  return (
    <View
      role="application"
      aria-label={label}
      tabIndex={0}
      onKeyDown={onKeyDown}
      onLayout={onLayout}
      style={[styles.frame, style]}
    >
      {size &&
        (isAvailable ? (
          <GoogleMap {...map} {...google} />
        ) : (
          <PlotMap {...map} />
        ))}
      {children}
      <MapControls onZoom={zoomBy} onFit={onFit} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  frame: {
    minHeight: 180,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.lg,
    backgroundColor: colors.fill,
    overflow: 'hidden',
  },
}));
