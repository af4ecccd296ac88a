import { isOpen } from '@curbloop/domain/schedule/jobs';
import { useTranslation } from 'react-i18next';

import {
  ActionMenu,
  EmptyState,
  QueryState,
  Screen,
} from '../../components/ui';
import { useFormat, useMe, useToday } from '../../hooks/data';
import { useJob, useJobs } from '../../hooks/schedule';
import { NoVisitCard } from '../portal/NoVisitCard';
import { MoveVisit } from './MoveVisit';

function OwnVisit({ jobId, navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const upcoming = useJobs({ view: 'upcoming' });

  const jobs = upcoming.items.filter((job) => isOpen(job) && job.date >= today);
  const job = jobs.find(({ id }) => id === jobId) ?? jobs[0];

  if (!job) {
    return (
      <Screen title={t('Reschedule')}>
        <QueryState query={upcoming}>
          <NoVisitCard />
        </QueryState>
      </Screen>
    );
  }

  const picker = jobs.length > 1 && (
    <ActionMenu
      icon="chevron-down"
      label={t('Move another visit')}
      title={t('Which visit?')}
      actions={jobs.map(({ id, date }) => ({
        label: format.dateLabel(date),
        icon: id === job.id ? 'radiobox-marked' : 'radiobox-blank',
        onPress: () => navigation.setParams({ jobId: id }),
      }))}
    />
  );

  function finish() {
    navigation.setParams({ jobId: undefined });
    navigation.navigate('Visits');
  }

  return <MoveVisit job={job} picker={picker} onMoved={finish} />;
}

function AnyVisit({ jobId, navigation }) {
  const { t } = useTranslation();
  const job = useJob(jobId);

  return job.data ? (
    <MoveVisit job={job.data} onMoved={() => navigation.goBack()} />
  ) : (
    <Screen title={t('Reschedule')}>
      <QueryState query={job} />
    </Screen>
  );
}

export function Reschedule({ route, navigation }) {
  const { t } = useTranslation();
  const { role } = useMe();
  const { jobId } = route.params ?? {};

  if (role === 'customer')
    return <OwnVisit jobId={jobId} navigation={navigation} />;
  if (jobId) return <AnyVisit jobId={jobId} navigation={navigation} />;

  return (
    <Screen title={t('Reschedule')}>
      <EmptyState
        icon="calendar-search"
        title={t('Choose a visit to move')}
        action={{
          label: t('See visits'),
          onPress: () => navigation.navigate('Jobs'),
        }}
      />
    </Screen>
  );
}
