import { memo } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { KnownAddresses, RouteLine, StopDots } from './drawings';
import { MapMarker, markerBox } from './MapMarker';
import { isWithin, projector } from './projection';
import { tagSlide } from './truckTags';

const isDot = ({ marker }) => marker.kind === 'stop' && !marker.isLarge;

/** Draws a scene as one view shows it, and `margin` points beyond each edge. */
export const SceneLayer = memo(function SceneLayer({
  scene,
  dots,
  view,
  size,
  margin = 0,
}) {
  const project = projector(view);
  const width = size.width + 2 * margin;
  const height = size.height + 2 * margin;

  const visible = scene.markers
    .map((marker) => ({ marker, at: project(marker) }))
    .filter(({ at }) => isWithin(at, { width, height }));

  function renderMarker({ marker, at }) {
    const box = markerBox(marker);

    return (
      <MapMarker
        key={`${marker.kind} ${marker.id}`}
        marker={marker}
        tagSlide={tagSlide(marker, at, size)}
        style={{
          position: 'absolute',
          left: at.x + (width - box.width) / 2,
          top: at.y + (height - box.height) / 2,
          zIndex: marker.layer,
        }}
      />
    );
  }

  return (
    <View
      style={{
        position: 'absolute',
        left: -margin,
        top: -margin,
        width,
        height,
      }}
    >
      <Svg
        aria-hidden
        width={width}
        height={height}
        viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
      >
        {dots && (
          <KnownAddresses dots={dots} width={width} height={height} {...view} />
        )}

        {scene.paths.map(({ id, points, ...look }) => (
          <RouteLine key={id} offsets={points.map(project)} {...look} />
        ))}

        <StopDots stops={visible.filter(isDot)} size={size} />
      </Svg>

      {visible.filter((each) => !isDot(each)).map(renderMarker)}
    </View>
  );
});
