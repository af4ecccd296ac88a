import { useTranslation } from 'react-i18next';

import { HeaderButton } from '../../components/navigation';
import { Columns, QueryState, Screen, Stack } from '../../components/ui';
import { usePlans, useZones } from '../../hooks/catalog';
import { useMe } from '../../hooks/data';
import { refetchResources } from '../../services/queryClient';
import { FunnelCard } from './FunnelCard';
import { ReadinessCard } from './ReadinessCard';
import { ShareCard } from './ShareCard';
import { WaitlistCard } from './WaitlistCard';

export function Enrollment({ navigation }) {
  const { t } = useTranslation();
  const isOwner = useMe().role === 'owner';
  const plans = usePlans({ archived: false });
  const zones = useZones({ archived: false });

  const actions = (
    <>
      {isOwner && (
        <HeaderButton
          variant="onHeader"
          icon="tune-variant"
          label={t('Sign-up settings')}
          onPress={() => navigation.navigate('EnrollmentSettings')}
        />
      )}
      <HeaderButton
        icon="phone-plus-outline"
        label={t('Take a phone order')}
        onPress={() => navigation.navigate('PhoneOrder')}
      />
    </>
  );

  return (
    <Screen
      title={t('Enrollment')}
      width="wide"
      actions={actions}
      onRefresh={() =>
        refetchResources(['enrollment', 'customers', 'plans', 'zones'])
      }
    >
      <QueryState query={plans.data ? zones : plans}>
        {() => (
          <Columns>
            <Stack>
              <ReadinessCard
                plans={plans.data.items}
                zones={zones.data.items}
              />
              <ShareCard
                plans={plans.data.items.filter(({ soldOnline }) => soldOnline)}
              />
              <WaitlistCard />
            </Stack>
            <FunnelCard />
          </Columns>
        )}
      </QueryState>
    </Screen>
  );
}
