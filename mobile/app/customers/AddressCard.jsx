import { PIN_SOURCE_LABELS } from '@curbloop/domain/places/pins';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailLine, EditableCard } from '../../components/customers';
import { MapView } from '../../components/map';
import { Button } from '../../components/ui';
import { useAddressDots } from '../../hooks/places';
import { useDisclosure } from '../../hooks/ui';
import { PinSheet } from '../places/PinSheet';

function HomeMap({ customer: { id, lat, lng, streetLine, isPinApproximate } }) {
  const { t } = useTranslation();
  const dots = useAddressDots({ lat, lng });

  const stops = useMemo(
    () => [
      {
        id,
        lat,
        lng,
        label: streetLine,
        icon: 'home',
        isApproximate: isPinApproximate,
      },
    ],
    [id, lat, lng, streetLine, isPinApproximate],
  );

  return (
    <MapView
      stops={stops}
      dots={dots}
      fitKey={`${lat} ${lng}`}
      label={t('Map of this home')}
      style={{ height: 180 }}
    />
  );
}

export function AddressCard({ customer, onEdit }) {
  const { t } = useTranslation();
  const pinSheet = useDisclosure();
  const { address, pinSource, isPinApproximate } = customer;

  return (
    <EditableCard
      title={t('Address')}
      editLabel={t('Edit address')}
      onEdit={onEdit}
    >
      <DetailLine icon="map-marker-outline" text={address} />

      {pinSource && <HomeMap customer={customer} />}

      <DetailLine
        icon={isPinApproximate ? 'crosshairs-question' : 'crosshairs-gps'}
        tone={isPinApproximate ? 'warning' : 'muted'}
        text={pinSource ? t(PIN_SOURCE_LABELS[pinSource]) : t('No pin yet')}
      />

      <Button
        size="small"
        variant={isPinApproximate ? 'filled' : 'tinted'}
        label={isPinApproximate ? t('Place the pin') : t('Move pin')}
        onPress={pinSheet.open}
      />

      <PinSheet
        customer={customer}
        visible={pinSheet.visible}
        onClose={pinSheet.close}
      />
    </EditableCard>
  );
}
