import { isApproximate } from '@curbloop/domain/places/pins';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  EmptyState,
  ListRow,
  Menu,
  Sheet,
} from '../../../components/ui';
import { isOutline, useFullStops } from '../../../hooks/routes';
import { PinSheet } from '../../places/PinSheet';

/** The list refills as pins are fixed, and a longer one wants an address file. */
const MOST_LISTED = 150;

/** The approximate pins of one route, or with no `subject` of the whole day. */
export function PinsSheet({ board, subject: route, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [customer, setCustomer] = useState(null);

  const stops = board.groups
    .filter((group) => !route || group.id === route.id)
    .flatMap((group) => group.stops)
    .filter((stop) => isApproximate(stop.pinSource))
    .slice(0, MOST_LISTED);
  const { inFull } = useFullStops(stops);

  function openAddresses() {
    onClose();
    navigation.navigate('Addresses');
  }

  return (
    <Sheet
      title={t('Pins to fix')}
      subtitle={route?.truckName}
      onClose={onClose}
    >
      {stops.length === 0 ? (
        <EmptyState
          compact
          icon="map-marker-check-outline"
          title={t('Every pin is exact')}
          message={t(
            'After moving pins, optimize again for the shortest order.',
          )}
        />
      ) : (
        <>
          <Banner
            message={t(
              "Your county's address file can place these all at once.",
            )}
            action={{ label: t('Upload a file'), onPress: openAddresses }}
          />

          <Menu plain>
            {stops.map(inFull).map((stop) => (
              <ListRow
                key={stop.id}
                icon="map-marker-question-outline"
                tone="warning"
                title={stop.streetLine}
                hint={stop.name}
                disabled={isOutline(stop)}
                onPress={() => setCustomer({ ...stop, id: stop.customerId })}
              />
            ))}
          </Menu>
        </>
      )}

      <PinSheet customer={customer} onClose={() => setCustomer(null)} />
    </Sheet>
  );
}
