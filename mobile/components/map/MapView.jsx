/**
 * The app's one map: Google's where there is a key and it loads, otherwise our
 * own plot. Every prop is optional, and anything without coordinates is left
 * off. Give it a `height` or `flex` in `style`.
 *
 * stops       [{id, lat, lng, label, number?, icon?, color?, isDone?,
 *             isApproximate?}]. With no number or icon, a stop is a small dot.
 *             Stops on one point are fanned out in the order given.
 * lines       [{id, stopIds, color?, isFaint?}], from the depot and back to it
 * depot       {lat, lng}
 * trucks      [{id, lat, lng, label, heading?, color?, isStale?}]
 * dots        [[lat, lng]], known addresses, which show the plot's streets
 * fitsDots    counts the dots as content to fit
 * selectedId  a stop or truck to enlarge, and to bring into view
 * fitKey      the map fits its content until someone moves it, and again once
 *             this value changes
 * label       its name for screen readers
 * onPressStop(id), onPressTruck(id), onPressMap({lat, lng})
 */
import { hasPin } from '@curbloop/domain/routing/stops';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MapFrame } from './MapFrame';
import { buildScene, fanOut, markerNear } from './scene';
import { useFittedView } from './useFittedView';

const NONE = [];

export function MapView({
  stops = NONE,
  lines = NONE,
  depot,
  trucks = NONE,
  dots = NONE,
  fitsDots,
  selectedId,
  fitKey,
  label,
  onPressStop,
  onPressTruck,
  onPressMap,
  style,
}) {
  const { t } = useTranslation();
  const [size, setSize] = useState(null);

  const scenery = fitsDots ? dots : NONE;
  const placed = useMemo(() => stops.filter(hasPin), [stops]);
  const offsets = useMemo(() => fanOut(placed, depot), [placed, depot]);

  const content = useMemo(
    () => ({
      stops: placed,
      trucks: trucks.filter(hasPin),
      scenery: scenery.map(([lat, lng]) => ({ lat, lng })),
      offsets,
      depot,
      lines,
      selectedId,
    }),
    [placed, trucks, scenery, offsets, depot, lines, selectedId],
  );

  const { view, setView, fit } = useFittedView(content, size, fitKey);
  const { zoom } = view;
  const scene = useMemo(
    () => buildScene({ ...content, zoom }),
    [content, zoom],
  );

  function onPress(point) {
    const handlers = { stop: onPressStop, truck: onPressTruck };
    const pressable = scene.markers.filter(({ kind }) => handlers[kind]);
    const marker = markerNear(pressable, point, zoom);

    if (marker) handlers[marker.kind](marker.id);
    else onPressMap?.(point);
  }

  return (
    <MapFrame
      label={label ?? t('Map')}
      scene={scene}
      dots={dots}
      view={view}
      size={size}
      onResize={setSize}
      onViewChange={setView}
      onFit={fit}
      onPress={onPress}
      style={style}
    />
  );
}
