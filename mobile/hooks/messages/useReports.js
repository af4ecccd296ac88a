import { REPORT_REASONS } from '@curbloop/domain/messaging/reports';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { reportRequest, stopReportsApi } from '../../services/api/stopReports';
import { haptics } from '../../services/device/haptics';
import { photoStore } from '../../services/device/photoStore';
import { outbox } from '../../stores/outbox';
import { newId } from '../../utils/newId';
import { useAction, useOnline } from '../data';
import { usePending } from '../outbox';
import { useToast } from '../ui';

export const useReports = (filters) =>
  useQuery({
    queryKey: ['stop-reports', filters],
    queryFn: () => stopReportsApi.list(filters),
  }).data?.items ?? [];

/** The reports on `{jobId}` or `{routeId}`, with those still in the outbox. */
export function useReportsOn(subject) {
  const filed = useReports(subject);
  const unsent = usePending(`report:${subject.jobId ?? subject.routeId}`)
    .filter(({ body }) => !filed.some(({ id }) => id === body.id))
    .map(({ body }) => ({ ...body, status: 'unsent', steps: [] }));

  return [...unsent, ...filed];
}

export function useFileReport() {
  const { t } = useTranslation();
  const toast = useToast();
  const isOnline = useOnline();

  return async ({ photo, ...report }) => {
    await outbox.add({
      ...reportRequest({ ...report, id: newId() }),
      label: t('Report: {{reason}}', {
        reason: t(REPORT_REASONS[report.reason].label),
      }),
      photos: photo
        ? [{ name: await photoStore.keep(photo), field: 'photoPath' }]
        : [],
    });

    haptics.done();
    toast.success(
      isOnline
        ? t('Sent to the office')
        : t('The office gets this once you are back online'),
    );
  };
}

export const useReportAction = () =>
  useAction(stopReportsApi.act, { refetch: ['messages', 'stop-reports'] });
