import { useTranslation } from 'react-i18next';

import { Banner, Button, Card, EmptyState } from '../../../components/ui';
import { usePinFromHere } from '../../../hooks/onboarding';
import { useDisclosure } from '../../../hooks/ui';
import { PinSheet } from '../../places/PinSheet';
import { StepScreen } from './StepScreen';

export function PinStep({ wizard, customer }) {
  const { t } = useTranslation();
  const fromHere = usePinFromHere();
  const map = useDisclosure();

  // A failure stays in view beside the other way, instead of in a toast.
  const locate = () => fromHere.mutate(customer.id, { onError() {} });

  return (
    <StepScreen
      wizard={wizard}
      title={t('Help us find your home')}
      action={{
        label: t("I'm at home now"),
        icon: 'crosshairs-gps',
        loading: fromHere.isPending,
        onPress: locate,
      }}
    >
      {fromHere.error && (
        <Banner tone="warning" message={fromHere.error.message} />
      )}

      <Card>
        <EmptyState
          icon="map-marker-radius-outline"
          title={customer.streetLine}
          message={t(
            "We know your neighborhood, but not the exact spot. If you're at home, your phone can mark it. We read its location just this once.",
          )}
        >
          <Button
            variant="tinted"
            icon="map-outline"
            label={t('Place it on the map')}
            onPress={map.open}
          />
        </EmptyState>
      </Card>

      <PinSheet customer={customer} visible={map.visible} onClose={map.close} />
    </StepScreen>
  );
}
