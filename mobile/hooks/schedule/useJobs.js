import { msg } from '@curbloop/domain/language';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { jobsApi } from '../../services/api/jobs';
import { useFormat, usePagedQuery } from '../data';
import { useScheduleAction } from './useScheduleAction';

export const useJobs = (filters) =>
  usePagedQuery(['jobs', filters], (page) =>
    jobsApi.list({ ...filters, ...page }),
  );

export const useJob = (id) =>
  useQuery({ queryKey: ['jobs', id], queryFn: () => jobsApi.get(id) });

export const useRescheduleOptions = (id) =>
  useQuery({
    queryKey: ['jobs', id, 'reschedule-options'],
    queryFn: () => jobsApi.rescheduleOptions(id),
  });

export function useRescheduleJob() {
  const { t } = useTranslation();
  const format = useFormat();

  return useScheduleAction(jobsApi.reschedule, ({ date }) =>
    t('Moved to {{date}}', { date: format.date(date) }),
  );
}

export const useAddVisit = () =>
  useScheduleAction(jobsApi.add, msg('Visit added'));

export const useCompleteJob = () =>
  useScheduleAction(jobsApi.complete, msg('Visit completed'));

export const useSkipJob = () =>
  useScheduleAction(jobsApi.skip, msg('Visit skipped'));

export const useCancelJob = (done) => useScheduleAction(jobsApi.cancel, done);

export const useReopenJob = () =>
  useScheduleAction(jobsApi.reopen, msg('The visit is back on the schedule'));
