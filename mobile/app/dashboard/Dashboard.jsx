import {
  AttentionCard,
  CancelReasonsCard,
  FirstPlanCard,
  KeyFigures,
  RevenueCard,
  TodayProgress,
  WaitlistCard,
  WorkCard,
  ZoneRevenueCard,
} from '../../components/dashboard';
import {
  Grid,
  QueryState,
  Row,
  Screen,
  Skeleton,
  Stack,
} from '../../components/ui';
import { useDashboard } from '../../hooks/dashboard';
import { useFormat, useMe, useToday } from '../../hooks/data';
import { useLayout } from '../../hooks/ui';
import { OwnerGuide } from '../onboarding/OwnerGuide';

const TWO_COLUMNS_FROM = 1100;

function Overview({ dashboard, onOpen }) {
  const { width } = useLayout();

  const revenue = (
    <RevenueCard revenueByMonth={dashboard.revenueByMonth} onOpen={onOpen} />
  );
  const attention = (
    <AttentionCard attention={dashboard.attention} onOpen={onOpen} />
  );
  const work = dashboard.hasPlans && <WorkCard work={dashboard.work30d} />;

  return width >= TWO_COLUMNS_FROM ? (
    <Row align="stretch">
      <Stack flex={3}>
        {revenue}
        {work}
      </Stack>
      <Stack flex={2}>{attention}</Stack>
    </Row>
  ) : (
    <>
      {revenue}
      {attention}
      {work}
    </>
  );
}

function Figures({ dashboard, onOpen }) {
  const isOwner = useMe().role === 'owner';

  return (
    <>
      {dashboard.hasPlans ? (
        <OwnerGuide />
      ) : (
        <FirstPlanCard onAdd={isOwner ? () => onOpen('Plans') : undefined} />
      )}

      <KeyFigures dashboard={dashboard} onOpen={onOpen} />
      <Overview dashboard={dashboard} onOpen={onOpen} />

      {dashboard.hasPlans && (
        <Grid minWidth={260} maxColumns={3}>
          <ZoneRevenueCard zones={dashboard.revenueByZone} onOpen={onOpen} />
          <CancelReasonsCard
            reasons={dashboard.cancelReasons}
            onOpen={onOpen}
          />
          <WaitlistCard
            postcodes={dashboard.waitlistByPostcode}
            onOpen={onOpen}
          />
        </Grid>
      )}
    </>
  );
}

export function Dashboard({ navigation }) {
  const format = useFormat();
  const today = useToday();
  const { company } = useMe();
  const dashboard = useDashboard();

  const open = (screen, params = {}) => navigation.navigate(screen, params);

  return (
    <Screen
      variant="home"
      width="wide"
      eyebrow={format.date(today)}
      title={company.name}
      onRefresh={dashboard.refetch}
      header={
        dashboard.data && (
          <TodayProgress
            jobs={dashboard.data.jobsToday}
            onOpen={(status) =>
              open('Jobs', { date: dashboard.data.date, status })
            }
          />
        )
      }
    >
      <QueryState
        query={dashboard}
        skeleton={
          <>
            <Skeleton height={96} />
            <Skeleton height={280} />
            <Skeleton rows={3} />
          </>
        }
      >
        {(data) => <Figures dashboard={data} onOpen={open} />}
      </QueryState>
    </Screen>
  );
}
