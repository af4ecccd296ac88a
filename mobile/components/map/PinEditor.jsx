/**
 * A pin that stays in the middle while the map moves under it, by drag, tap or
 * arrow key.
 *
 * value     {lat, lng}, where the pin is. It must have coordinates.
 * onChange  gets the new {lat, lng} after each move
 * dots      [[lat, lng]], known addresses nearby
 * startZoom 17, which shows a few houses, unless this says otherwise
 * label     its name for screen readers
 * style     its `height` is 320 unless this says otherwise
 */
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { makeStyles, useTheme } from '../../hooks/ui';
import { Icon } from '../ui';
import { MapFrame } from './MapFrame';

const STREET_ZOOM = 17;
const PIN_SIZE = 48;

const rounded = (degrees) => Number(degrees.toFixed(6));

export function PinEditor({
  value,
  onChange,
  dots,
  startZoom = STREET_ZOOM,
  label,
  style,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [size, setSize] = useState(null);
  const [zoom, setZoom] = useState(startZoom);
  const { lat, lng } = value;
  const [start] = useState({ lat, lng });

  const view = useMemo(() => ({ lat, lng, zoom }), [lat, lng, zoom]);

  const scene = useMemo(
    () => ({
      paths: [],
      markers: [
        {
          ...start,
          id: 'start',
          kind: 'stop',
          color: colors.muted,
          label: t('Where the pin was'),
        },
      ],
    }),
    [start, colors, t],
  );

  function moveTo(point) {
    if (point.lat !== lat || point.lng !== lng) {
      onChange({ lat: rounded(point.lat), lng: rounded(point.lng) });
    }
  }

  return (
    <MapFrame
      label={label ?? t('Map. Move the pin with the arrow keys.')}
      scene={scene}
      dots={dots}
      view={view}
      size={size}
      keepsCentre
      keyStep={8}
      onResize={setSize}
      onPress={moveTo}
      onViewChange={(next) => {
        setZoom(next.zoom);
        moveTo(next);
      }}
      style={[styles.frame, style]}
    >
      <View style={[StyleSheet.absoluteFill, styles.centre]}>
        <View style={styles.ground} />
        <View style={styles.pin}>
          <Icon name="map-marker" size={PIN_SIZE} color={colors.brand} />
        </View>
      </View>
    </MapFrame>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  frame: { height: 320 },
  centre: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  ground: {
    position: 'absolute',
    width: 28,
    height: 28,
    borderRadius: radius.round,
    backgroundColor: colors.brand,
    opacity: 0.2,
  },

  // The glyph's tip is a twelfth of its size above its lower edge.
  pin: { transform: [{ translateY: -PIN_SIZE * (1 / 2 - 1 / 12) }] },
}));
