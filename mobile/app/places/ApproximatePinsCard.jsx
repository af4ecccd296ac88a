import { PIN_SOURCE_LABELS } from '@curbloop/domain/places/pins';
import { useTranslation } from 'react-i18next';

import { ShowMore } from '../../components/lists';
import { Card, EmptyState, ListRow, Menu, Text } from '../../components/ui';

export function ApproximatePinsCard({ pins, onChoose }) {
  const { t } = useTranslation();

  if (pins.items.length === 0) {
    return (
      <Card>
        <EmptyState
          compact
          icon="map-marker-check-outline"
          title={t('No pins to fix')}
          message={t('Homes that we can place only roughly are listed here.')}
        />
      </Card>
    );
  }

  return (
    <Card
      icon="map-marker-question-outline"
      tone="warning"
      title={t('Homes that need a pin')}
      subtitle={t("Place them now, or the driver's first visit will")}
    >
      <Menu plain>
        {pins.items.map((home) => (
          <ListRow
            key={home.id}
            title={home.name}
            hint={home.address}
            onPress={() => onChoose(home)}
          >
            <Text variant="caption" tone="warning">
              {home.pinSource
                ? t(PIN_SOURCE_LABELS[home.pinSource])
                : t('No pin yet')}
            </Text>
          </ListRow>
        ))}
      </Menu>

      <ShowMore query={pins} />
    </Card>
  );
}
