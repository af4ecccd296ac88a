import { PLACEMENTS } from '@curbloop/domain/customers';
import { useTranslation } from 'react-i18next';

import { useLayout } from '../../hooks/ui';
import { Photo } from '../photos';
import { IconDisc, Row, Stack, Text } from '../ui';

/** Where the bins stand, as the customer described and photographed it. */
export function Placement({ stop, photoUri, zoomable }) {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const { placement, placementNote, placementPhoto } = stop;

  if (!placement && !placementNote && !placementPhoto) return null;

  const label = t('Where the bins stand');

  return (
    <Row>
      {!(isNarrow && placementPhoto) && (
        <IconDisc icon="map-marker-outline" tone="info" />
      )}

      <Stack flex gap="none">
        <Text variant="strong">
          {placement ? t(PLACEMENTS[placement].label) : label}
        </Text>
        {!!placementNote && <Text>{placementNote}</Text>}
      </Stack>

      {placementPhoto && (
        <Photo
          zoomable={zoomable}
          uri={photoUri}
          label={label}
          width={80}
          height={64}
        />
      )}
    </Row>
  );
}
