import { useTranslation } from 'react-i18next';

import { Banner, Columns, Screen } from '../../components/ui';
import { useCustomerCounts } from '../../hooks/customers';
import { useMe } from '../../hooks/data';
import { useLayout } from '../../hooks/ui';
import { refetchResources } from '../../services/queryClient';
import { DepotSection } from './DepotSection';
import { PlanSection } from './PlanSection';
import { ZoneSection } from './ZoneSection';

export function Plans() {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { role } = useMe();
  const counts = useCustomerCounts().data;

  return (
    <Screen
      title={t('Plans & Zones')}
      subtitle={t('What you sell, where and when')}
      width="wide"
      onRefresh={() => refetchResources(['plans', 'zones', 'customers'])}
    >
      {role !== 'owner' && (
        <Banner
          tone="info"
          icon="lock-outline"
          message={t('Only the owner can change plans, prices and zones.')}
        />
      )}

      <Columns gap="xl">
        <>
          <PlanSection customerCounts={counts?.byPlan} />
          {isWide && <DepotSection />}
        </>
        <>
          <ZoneSection customerCounts={counts?.byZone} />
          {!isWide && <DepotSection />}
        </>
      </Columns>
    </Screen>
  );
}
