import {
  AttentionCard,
  CancelReasonsCard,
  FirstPlanCard,
  KeyFigures,
  RevenueCard,
  TodayProgress,
  WaitlistByZipCard,
  WorkCard,
  ZoneRevenueCard,
} from '../../components/dashboard';
import { Grid, QueryState, Screen, Skeleton, Stack } from '../../components/ui';
import { useDashboard, useHeldUp } from '../../hooks/dashboard';
import { useFormat, useMe, useToday } from '../../hooks/data';
import { useLayout } from '../../hooks/ui';
import { OwnerGuide } from '../onboarding/OwnerGuide';

const TWO_COLUMNS_FROM = 1200;

function Figures({ dashboard, onOpen }) {
  const isOwner = useMe().role === 'owner';
  const sideBySide = useLayout().width >= TWO_COLUMNS_FROM;
  const heldUp = useHeldUp();

  return (
    <>
      {dashboard.hasPlans ? (
        <OwnerGuide />
      ) : (
        <FirstPlanCard
          onAdd={isOwner ? () => onOpen('Plans', { add: 'plan' }) : undefined}
        />
      )}

      <KeyFigures dashboard={dashboard} onOpen={onOpen} />

      <Stack style={sideBySide && { flexDirection: 'row' }}>
        <Stack flex={sideBySide && 3}>
          <RevenueCard
            revenueByMonth={dashboard.revenueByMonth}
            onOpen={onOpen}
          />
        </Stack>
        <Stack flex={sideBySide && 2}>
          <AttentionCard
            attention={dashboard.attention}
            heldUp={heldUp}
            onOpen={onOpen}
          />
        </Stack>
      </Stack>

      {dashboard.hasPlans && (
        <Stack>
          <WorkCard work={dashboard.work30d} sideBySide={sideBySide} />

          <Grid minWidth={260} maxColumns={3}>
            <ZoneRevenueCard zones={dashboard.revenueByZone} onOpen={onOpen} />
            <CancelReasonsCard
              reasons={dashboard.cancelReasons}
              onOpen={onOpen}
            />
            <WaitlistByZipCard
              postcodes={dashboard.waitlistByPostcode}
              onOpen={onOpen}
            />
          </Grid>
        </Stack>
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
      eyebrow={format.dateLabel(today)}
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
