import { isServed } from '@curbloop/domain/customers';
import { greetingName } from '@curbloop/domain/names';
import { useTranslation } from 'react-i18next';

import {
  BalanceTiles,
  LastCleanCard,
  MissedVisitBanner,
  NextVisitCard,
  PlanRow,
  ReferCard,
} from '../../components/portal';
import { PauseBanner } from '../../components/schedule';
import {
  Banner,
  Columns,
  ListRow,
  Menu,
  QueryState,
  Screen,
} from '../../components/ui';
import { useMe } from '../../hooks/data';
import { useHome } from '../../hooks/portal';
import { useCutoffDate, useResumeAction } from '../../hooks/schedule';
import { SetupCard } from '../onboarding/SetupCard';
import { NoVisitCard } from './NoVisitCard';

function WhatIsNext({ home, navigation }) {
  const { t } = useTranslation();
  const cutoffDate = useCutoffDate();
  const resume = useResumeAction(home.customer.id);
  const { subscription, nextVisit, missedVisit } = home;

  // Where the debt is why nothing is booked, the card below says so itself.
  const isStoppedByDebt =
    !nextVisit &&
    (subscription?.pauseCause === 'payment' ||
      subscription?.status === 'cancelled');

  const message = () => navigation.navigate('Messages');
  const reschedule = () =>
    navigation.navigate('Reschedule', { jobId: nextVisit.id });

  return (
    <>
      {home.isPastDue && !isStoppedByDebt && (
        <Banner
          tone="error"
          title={t("A payment didn't go through")}
          action={{
            label: t('Fix it'),
            onPress: () => navigation.navigate('Wallet'),
          }}
        />
      )}

      {missedVisit && (
        <MissedVisitBanner visit={missedVisit} onMessage={message} />
      )}

      {nextVisit && subscription?.status === 'paused' && (
        <PauseBanner subscription={subscription} action={resume} />
      )}

      {nextVisit ? (
        <NextVisitCard
          visit={nextVisit}
          stopsAhead={home.stopsAhead}
          onReschedule={nextVisit.date >= cutoffDate ? reschedule : undefined}
          onMessage={message}
        />
      ) : (
        <NoVisitCard />
      )}
    </>
  );
}

function Overview({ home, navigation }) {
  const { t } = useTranslation();
  const { customer, subscription, nextVisit, lastClean } = home;
  const goTo = (screen, params) => () => navigation.navigate(screen, params);

  return (
    <Columns weights={[3, 2]}>
      <>
        <WhatIsNext home={home} navigation={navigation} />

        {isServed(customer) && <SetupCard />}

        {(lastClean || nextVisit) && (
          <LastCleanCard visit={lastClean} onSeeAll={goTo('Visits')} />
        )}
      </>

      <>
        <BalanceTiles balances={home} onPress={goTo('Wallet')} />

        <ReferCard rewards={home.referralRewards} onPress={goTo('Refer')} />

        <Menu>
          {isServed(customer) && subscription && (
            <PlanRow
              subscription={subscription}
              bins={customer.bins}
              onPress={goTo('Account')}
            />
          )}
          <ListRow
            icon="gift-open-outline"
            tone="violet"
            title={t('Redeem a gift card')}
            hint={t('It pays toward your cleans')}
            onPress={goTo('Wallet', { redeem: '1' })}
          />
          <ListRow
            icon="help-circle-outline"
            tone="info"
            title={t('Questions?')}
            hint={t('Quick answers about visits and paying')}
            onPress={goTo('Help')}
          />
        </Menu>
      </>
    </Columns>
  );
}

export function Home({ navigation }) {
  const { t } = useTranslation();
  const { name, company } = useMe();
  const home = useHome();

  return (
    <Screen
      variant="home"
      width="wide"
      eyebrow={company.name}
      title={t('Hi, {{name}}', { name: greetingName(name) })}
      subtitle={home.data?.customer.streetLine}
      onRefresh={home.refetch}
    >
      <QueryState query={home}>
        {(data) => <Overview home={data} navigation={navigation} />}
      </QueryState>
    </Screen>
  );
}
