import { PLACEMENTS } from '@curbloop/domain/customers';
import { useTranslation } from 'react-i18next';

import { useLayout } from '../../hooks/ui';
import { Photo } from '../photos';
import { IconDisc, Row, Stack, Text } from '../ui';

/**
 * Where the bins stand, as the customer described and photographed it. In a
 * `brief` one, a long note is cut and the photo does not open.
 */
export function Placement({ stop, photoUri, brief }) {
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
        {!!placementNote && (
          <Text numberOfLines={brief ? 3 : undefined}>{placementNote}</Text>
        )}
      </Stack>

      {placementPhoto && (
        <Photo
          zoomable={!brief}
          uri={photoUri}
          label={label}
          width={80}
          height={64}
        />
      )}
    </Row>
  );
}
