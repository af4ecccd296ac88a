import { isApproximate } from '@curbloop/domain/places/pins';
import { idsOf, isFinished } from '@curbloop/domain/routing/stops';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { MapView } from '../map';

const markerOf = ({ id, shift, signal, color, truckName, driverName }) => ({
  ...shift?.position,
  id,
  color,
  label: truckName ?? driverName,
  isStale: signal !== 'live',
});

const stopsOf = ({ route, color }, isNumbered) =>
  route.stops.map((stop, index) => ({
    id: stop.id,
    lat: stop.lat,
    lng: stop.lng,
    label: stop.streetLine,
    number: isNumbered ? index + 1 : undefined,
    isDone: isFinished(stop),
    isApproximate: isApproximate(stop.pinSource),
    color,
  }));

/** Every truck over its route, or the selected one alone with its stops numbered. */
export function FleetMap({ trucks, selectedId, ...map }) {
  const { t } = useTranslation();

  const content = useMemo(() => {
    const selected = trucks.find(({ id }) => id === selectedId);
    const shown = selected ? [selected] : trucks;
    const routed = shown.filter(({ route }) => route);

    return {
      trucks: shown.map(markerOf),
      stops: routed.flatMap((truck) => stopsOf(truck, Boolean(selected))),
      lines: routed.map(({ id, route, color }) => ({
        id,
        color,
        stopIds: idsOf(route.stops),
        isFaint: !selected,
      })),
    };
  }, [trucks, selectedId]);

  return (
    <MapView
      {...map}
      {...content}
      label={t('Map of the fleet')}
      selectedId={selectedId}
      fitKey={selectedId}
    />
  );
}
