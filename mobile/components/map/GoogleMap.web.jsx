import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAPS_KEY } from '../../config';
import { useTheme } from '../../hooks/ui';
import { isSameView } from './projection';
import { SceneLayer } from './SceneLayer';

/**
 * Google's streets, under our own markers: the projection is the same, and
 * Google's custom markers would need a map id besides the key.
 */
export function GoogleMap({
  scene,
  view,
  size,
  onViewChange,
  onPress,
  onReady,
  onFail,
}) {
  const { isDark } = useTheme();
  const [library, setLibrary] = useState(null);

  // Fetched here, so that an app with no Maps key never loads it.
  useEffect(() => {
    import('@vis.gl/react-google-maps').then(setLibrary, onFail);
  }, [onFail]);

  // Google calls a global of this name when it refuses the key.
  useEffect(() => {
    window.gm_authFailure = onFail;
  }, [onFail]);

  function onCameraChanged({ detail: { center, zoom } }) {
    const next = { ...center, zoom };

    if (!isSameView(next, view)) onViewChange(next);
  }

  if (!library) return null;

  const { APIProvider, Map } = library;

  return (
    <APIProvider apiKey={MAPS_KEY} onError={onFail}>
      <Map
        style={{ position: 'absolute', inset: 0 }}
        center={{ lat: view.lat, lng: view.lng }}
        zoom={view.zoom}
        colorScheme={isDark ? 'DARK' : 'LIGHT'}
        gestureHandling="greedy"
        isFractionalZoomEnabled
        disableDefaultUI
        clickableIcons={false}
        keyboardShortcuts={false}
        onCameraChanged={onCameraChanged}
        onClick={({ detail }) => detail.latLng && onPress(detail.latLng)}
        onTilesLoaded={onReady}
      />
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        <SceneLayer scene={scene} view={view} size={size} />
      </View>
    </APIProvider>
  );
}

const styles = StyleSheet.create({ overlay: { pointerEvents: 'none' } });
