import { idsOf } from '@curbloop/domain/routing/stops';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { MapView, stopMarker } from '../map';

const truckMarker = ({ id, shift, signal, color, truckName, driverName }) => ({
  ...shift?.position,
  id,
  color,
  label: truckName ?? driverName,
  isStale: signal !== 'live',
});

function drawRoutes(routes, selectedId) {
  const shown = routes.filter(
    ({ driverId }) => !selectedId || driverId === selectedId,
  );

  return {
    stops: shown.flatMap(({ stops, color }) =>
      stops.map((stop, index) =>
        stopMarker(stop, { color, number: selectedId && index + 1 }),
      ),
    ),
    lines: shown.map(({ id, stops, color }) => ({
      id,
      color,
      stopIds: idsOf(stops),
      isFaint: !selectedId,
    })),
  };
}

/** Every truck over its route, or the selected one alone with its stops numbered. */
export function FleetMap({ routes, trucks, selectedId, ...map }) {
  const { t } = useTranslation();

  // Trucks move far more often than their routes change.
  const drawn = useMemo(
    () => drawRoutes(routes, selectedId),
    [routes, selectedId],
  );
  const markers = useMemo(
    () =>
      trucks
        .filter(({ id }) => !selectedId || id === selectedId)
        .map(truckMarker),
    [trucks, selectedId],
  );

  return (
    <MapView
      {...map}
      {...drawn}
      trucks={markers}
      label={t('Map of the fleet')}
      selectedId={selectedId}
      fitKey={selectedId}
    />
  );
}
