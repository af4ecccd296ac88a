import { msg } from '@curbloop/domain/language';
import { firstChangeableDate } from '@curbloop/domain/schedule/calendar';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  ActionMenu,
  Button,
  Columns,
  Screen,
  Stack,
} from '../../components/ui';
import { useFormat, useMe, useNow } from '../../hooks/data';
import { useCancelJob, useJobs, useReopenJob } from '../../hooks/schedule';
import { useConfirm, useLayout } from '../../hooks/ui';
import { PlanCard } from './PlanCard';
import { UpcomingVisits } from './UpcomingVisits';
import { VisitHistory } from './VisitHistory';

function VisitChoices({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const skip = useCancelJob(msg('Visit skipped'));
  const restore = useReopenJob();
  const date = useFormat().date(job.date);

  async function askToSkip() {
    const agreed = await confirm({
      title: t('Skip {{date}}?', { date }),
      message: job.amountCents
        ? t(
            "You won't be charged for it, and your other visits stay as they are.",
          )
        : t('Your other visits and what you pay stay as they are.'),
      confirmLabel: t('Skip it'),
      cancelLabel: t('Keep it'),
    });

    if (agreed) skip.mutate({ id: job.id });
  }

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
      label={t('Change the visit on {{date}}', { date })}
      title={date}
      actions={[
        {
          label: t('Reschedule'),
          icon: 'calendar-sync-outline',
          onPress: () => navigation.navigate('Reschedule', { jobId: job.id }),
        },
        {
          label: t('Skip this visit'),
          icon: 'debug-step-over',
          onPress: askToSkip,
        },
      ]}
    />
  );
}

/** The customer's own visits. */
export function Visits() {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { customerId, company } = useMe();
  const cutoffDate = firstChangeableDate(useNow(), company.timeZone);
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
            rowProps={(job) => ({
              action: job.date >= cutoffDate && <VisitChoices job={job} />,
            })}
          />

          {upcoming.isSuccess && (isWide || upcoming.items.length === 0) && (
            <PlanCard customer={{ id: customerId }} />
          )}
        </Stack>

        <VisitHistory query={history} />
      </Columns>
    </Screen>
  );
}
