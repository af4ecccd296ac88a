import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  ActionMenu,
  Button,
  Columns,
  Screen,
  Stack,
} from '../../components/ui';
import { useFormat } from '../../hooks/data';
import { useHome } from '../../hooks/portal';
import {
  useCutoffDate,
  useJobs,
  useReopenJob,
  useSkipOwnVisit,
} from '../../hooks/schedule';
import { useLayout } from '../../hooks/ui';
import { NoVisitCard } from '../portal/NoVisitCard';
import { PlanCard } from './PlanCard';
import { UpcomingVisits } from './UpcomingVisits';
import { VisitHistory } from './VisitHistory';

function VisitChoices({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const skip = useSkipOwnVisit(job);
  const restore = useReopenJob();
  const format = useFormat();

  if (job.status === 'cancelled') {
    return (
      <Button
        variant="quiet"
        size="small"
        label={t('Undo')}
        loading={restore.isPending}
        onPress={() => restore.mutate({ id: job.id })}
      />
    );
  }

  return (
    <ActionMenu
      label={t('Change the visit on {{date}}', { date: format.date(job.date) })}
      title={format.dateLabel(job.date)}
      actions={[
        {
          label: t('Reschedule'),
          icon: 'calendar-sync-outline',
          onPress: () => navigation.navigate('Reschedule', { jobId: job.id }),
        },
        skip,
      ]}
    />
  );
}

/** The customer's own visits. */
export function Visits() {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const customer = useHome().data?.customer;
  const cutoffDate = useCutoffDate();
  const upcoming = useJobs({ view: 'upcoming', limit: 4 });
  const history = useJobs({ view: 'history', limit: 6 });

  return (
    <Screen
      title={t('Visits')}
      subtitle={t('Change one until 6 pm the day before')}
      width="wide"
      onRefresh={() => Promise.all([upcoming.refetch(), history.refetch()])}
    >
      <Columns>
        <Stack gap="lg">
          <UpcomingVisits
            query={upcoming}
            empty={<NoVisitCard />}
            rowProps={(job) => ({
              action: job.date >= cutoffDate && <VisitChoices job={job} />,
            })}
          />

          {isWide && customer && upcoming.items.length > 0 && (
            <PlanCard customer={customer} empty={<NoVisitCard />} />
          )}
        </Stack>

        <VisitHistory query={history} />
      </Columns>
    </Screen>
  );
}
