import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import NativeMap, {
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
} from 'react-native-maps';

import { useTheme } from '../../hooks/ui';
import { MapMarker } from './MapMarker';

const MIDDLE = { x: 0.5, y: 0.5 };
const TIME_TO_DRAW_MS = 600;

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const toPoint = ({ latitude, longitude }) => ({
  lat: latitude,
  lng: longitude,
});

const toCamera = (view) => ({
  center: toCoordinate(view),
  zoom: view.zoom,
  heading: 0,
  pitch: 0,
});

/** A marker is drawn again when anything but its place changes. */
const lookOf = ({ lat, lng, ...look }) => JSON.stringify(look);

/** Google copies a marker's view on every frame until it is told to stop. */
function StillMarker({ marker, onPress }) {
  const [isDrawing, setDrawing] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setDrawing(false), TIME_TO_DRAW_MS);

    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={toCoordinate(marker)}
      anchor={MIDDLE}
      zIndex={marker.layer}
      tracksViewChanges={isDrawing}
      stopPropagation
      onPress={() => onPress({ lat: marker.lat, lng: marker.lng })}
    >
      <MapMarker marker={marker} />
    </Marker>
  );
}

export function GoogleMap({
  scene,
  view,
  keepsCentre,
  onViewChange,
  onPress,
  onReady,
}) {
  const { colors, isDark } = useTheme();
  const map = useRef(null);
  const shown = useRef(view);

  useEffect(() => {
    const { lat, lng, zoom } = shown.current;

    if (view.lat === lat && view.lng === lng && view.zoom === zoom) return;

    shown.current = view;
    map.current?.animateCamera(toCamera(view), { duration: 250 });
  }, [view]);

  async function onRegionChangeComplete(_region, { isGesture }) {
    if (!isGesture) return;

    const { center, zoom } = await map.current.getCamera();

    shown.current = { ...toPoint(center), zoom };
    onViewChange(shown.current);
  }

  return (
    <NativeMap
      key={isDark}
      ref={map}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      initialCamera={toCamera(view)}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      scrollDuringRotateOrZoomEnabled={!keepsCentre}
      onMapLoaded={onReady}
      onRegionChangeComplete={onRegionChangeComplete}
      onPress={({ nativeEvent }) => onPress(toPoint(nativeEvent.coordinate))}
    >
      {scene.paths.map(({ id, points, color = colors.brand, isFaint }) => (
        <Polyline
          key={id}
          coordinates={points.map(toCoordinate)}
          strokeColor={color}
          strokeWidth={isFaint ? 1.5 : 3}
        />
      ))}
      {scene.markers.map((marker) => (
        <StillMarker key={lookOf(marker)} marker={marker} onPress={onPress} />
      ))}
    </NativeMap>
  );
}
