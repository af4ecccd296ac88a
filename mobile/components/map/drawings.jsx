/** What a map has thousands of is drawn as a few SVG paths, and not as views. */
import { groupsOf } from '@curbloop/domain/routing/stops';
import { memo } from 'react';
import { G, Path } from 'react-native-svg';

import { useTheme } from '../../hooks/ui';
import { isWithin, projector } from './projection';

const DOT_WIDTH = 13;
const SMALLEST_DOT_WIDTH = 5;

/** Stops' dots shrink so as to cover no more than this share of the picture. */
const MOST_COVERED = 0.1;

const coordinates = ({ x, y }) =>
  `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;

const ring = ({ x, y }, radius) =>
  `M${coordinates({ x, y: y - radius })}a${radius} ${radius} 0 1 0 .01 0z`;

/** Very short strokes, which round ends turn into discs. */
const Discs = ({ offsets, color, width, opacity }) => (
  <Path
    d={offsets.map((at) => `M${coordinates(at)}h.01`).join('')}
    stroke={color}
    strokeOpacity={opacity}
    strokeWidth={width}
    strokeLinecap="round"
  />
);

export const KnownAddresses = memo(function KnownAddresses({
  dots,
  width,
  height,
  ...view
}) {
  const { colors } = useTheme();
  const project = projector(view);

  return (
    <Discs
      offsets={dots
        .map(([lat, lng]) => project({ lat, lng }))
        .filter((at) => isWithin(at, { width, height }))}
      color={colors.outline}
      opacity={0.45}
      width={Math.min(9, Math.max(1.6, 2.6 * 1.42 ** (view.zoom - 14)))}
    />
  );
});

export function RouteLine({ offsets, color, isFaint }) {
  const { colors } = useTheme();

  return (
    <Path
      d={offsets
        .map((at, index) => (index ? 'L' : 'M') + coordinates(at))
        .join('')}
      fill="none"
      stroke={color ?? colors.brand}
      strokeOpacity={isFaint ? 0.6 : 1}
      strokeWidth={isFaint ? 1.5 : 3}
      strokeLinejoin="round"
    />
  );
}

function AlikeDots({ stops, width }) {
  const { colors } = useTheme();
  const { color = colors.brand, isDone, isApproximate } = stops[0].marker;
  const offsets = stops.map(({ at }) => at);
  const rim = Math.max(1, (2 * width) / DOT_WIDTH);

  if (isApproximate && !isDone) {
    return (
      <Path
        d={offsets.map((at) => ring(at, (width - rim) / 2)).join('')}
        fill={colors.card}
        stroke={color}
        strokeWidth={rim}
        strokeDasharray={[1.8 * rim, 1.1 * rim]}
      />
    );
  }

  const [outer, inner] = isDone ? [color, colors.card] : [colors.card, color];

  return (
    <G>
      <Discs offsets={offsets} color={outer} width={width} />
      <Discs offsets={offsets} color={inner} width={width - 2 * rim} />
    </G>
  );
}

const lookOf = ({ marker }) =>
  `${marker.color} ${marker.isDone} ${marker.isApproximate}`;

/** Takes `{marker, at}` for each stop that shows no number or icon. */
export function StopDots({ stops, size }) {
  const room = Math.sqrt(
    (MOST_COVERED * size.width * size.height) / stops.length,
  );
  const width = Math.max(SMALLEST_DOT_WIDTH, Math.min(DOT_WIDTH, room));

  return groupsOf(stops, lookOf).map((alike) => (
    <AlikeDots key={lookOf(alike[0])} stops={alike} width={width} />
  ));
}
