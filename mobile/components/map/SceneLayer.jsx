import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../hooks/ui';
import { MapMarker, markerBox } from './MapMarker';
import { projector } from './projection';

const dotWidth = (zoom) =>
  Math.min(9, Math.max(1.6, 2.6 * 1.42 ** (zoom - 14)));

const coordinates = ({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`;

/** Draws a scene as one view shows it, and `margin` points beyond each edge. */
export const SceneLayer = memo(function SceneLayer({
  scene,
  dots = [],
  view,
  size,
  margin = 0,
}) {
  const { colors } = useTheme();
  const project = projector(view);
  const width = size.width + 2 * margin;
  const height = size.height + 2 * margin;

  const isInside = ({ x, y }) =>
    Math.abs(x) < width / 2 && Math.abs(y) < height / 2;

  // Thousands of dots are one path of very short strokes with round ends.
  const dotPath = dots
    .map(([lat, lng]) => project({ lat, lng }))
    .filter(isInside)
    .map((at) => `M${coordinates(at)}h.01`)
    .join('');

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
        <Path
          d={dotPath}
          stroke={colors.outline}
          strokeOpacity={0.45}
          strokeWidth={dotWidth(view.zoom)}
          strokeLinecap="round"
        />
        {scene.paths.map(({ id, points, color = colors.brand, isFaint }) => (
          <Path
            key={id}
            d={points
              .map(
                (point, index) =>
                  (index ? 'L' : 'M') + coordinates(project(point)),
              )
              .join('')}
            fill="none"
            stroke={color}
            strokeOpacity={isFaint ? 0.6 : 1}
            strokeWidth={isFaint ? 1.5 : 3}
            strokeLinejoin="round"
          />
        ))}
      </Svg>

      {scene.markers.map((marker) => {
        const at = project(marker);
        const box = markerBox(marker);

        return (
          isInside(at) && (
            <MapMarker
              key={`${marker.kind} ${marker.id}`}
              marker={marker}
              style={{
                position: 'absolute',
                left: at.x + (width - box.width) / 2,
                top: at.y + (height - box.height) / 2,
                zIndex: marker.layer,
              }}
            />
          )
        );
      })}
    </View>
  );
});
