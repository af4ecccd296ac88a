import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/ui';
import { usePlans, useZones } from '../../hooks/catalog';

/** Shows wherever customers come in, until there is a plan and a zone. */
export function CatalogFirstBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plans = usePlans({ archived: false });
  const zones = useZones({ archived: false });

  if (![plans, zones].some(({ data }) => data?.items.length === 0)) return null;

  return (
    <Banner
      tone="warning"
      title={t('Set up plans and zones first')}
      message={t('Customers need both to get their visits.')}
      action={{
        label: t('Plans & Zones'),
        onPress: () => navigation.navigate('Plans'),
      }}
    />
  );
}
