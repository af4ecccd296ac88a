import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PinEditor } from '../../components/map';
import { CoordinatesField } from '../../components/places';
import { Button, Sheet, Text } from '../../components/ui';
import { MAPS_KEY } from '../../config';
import { useMe } from '../../hooks/data';
import { useAddressDots, useMovePin } from '../../hooks/places';

const TOWN_ZOOM = 14.5;
const WHOLE_COUNTRY = { lat: 39, lng: -98, zoom: 4 };
const BLANK_MAP = { height: 180 };

/** Where the search for a home begins, and how closely. */
function startingPoint({ lat, lng, pinSource }, depot) {
  if (lat != null) {
    return { lat, lng, zoom: pinSource === 'postcode' ? TOWN_ZOOM : undefined };
  }

  return depot?.lat != null ? { ...depot, zoom: TOWN_ZOOM } : WHOLE_COUNTRY;
}

function OpenPinSheet({ customer, onClose }) {
  const { t } = useTranslation();
  const start = startingPoint(customer, useMe().company.depot);
  const [moved, setMoved] = useState(null);
  const pin = moved ?? start;
  const dots = useAddressDots(pin);
  const movePin = useMovePin();

  // The middle of a town is nobody's home, so it can't be confirmed as it is.
  const isChosen = Boolean(moved) || !start.zoom;

  const isBlank = !MAPS_KEY && dots?.length === 0;

  const save = () =>
    movePin.mutate(
      { customerId: customer.id, lat: pin.lat, lng: pin.lng },
      { onSuccess: onClose },
    );

  return (
    <Sheet
      title={t('Place the pin')}
      subtitle={customer.address}
      dirty={Boolean(moved)}
      onClose={onClose}
      footer={
        <Button
          label={t('Save pin')}
          disabled={!isChosen}
          loading={movePin.isPending}
          onPress={save}
        />
      }
    >
      <Text tone="muted">
        {isBlank
          ? t(
              'The map has no streets here yet. Find the home in a maps app, and paste its coordinates.',
            )
          : t(
              'Drag the map, or tap it, until the pin is where the bins stand.',
            )}
      </Text>
      <PinEditor
        value={pin}
        startZoom={start.zoom}
        dots={dots}
        onChange={setMoved}
        style={isBlank && BLANK_MAP}
      />
      <CoordinatesField
        value={moved ?? (isChosen ? customer : null)}
        onChange={setMoved}
      />
    </Sheet>
  );
}

/** Moves the pin of a `customer`: `{id, address, lat, lng, pinSource}`. */
export function PinSheet({ customer, visible = true, onClose }) {
  return visible && customer ? (
    <OpenPinSheet key={customer.id} customer={customer} onClose={onClose} />
  ) : null;
}
