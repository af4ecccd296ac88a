import { useTranslation } from 'react-i18next';

import { jobsApi } from '../../services/api/jobs';
import { useScheduleAction } from './useScheduleAction';

export function useOverdueActions() {
  const { t } = useTranslation();

  return {
    rebook: useScheduleAction(jobsApi.rebookOverdue, ({ visitCount: count }) =>
      t('{{count}} visits rebooked', {
        count,
        defaultValue_one: '{{count}} visit rebooked',
      }),
    ),
    skip: useScheduleAction(jobsApi.skipOverdue, ({ visitCount: count }) =>
      t('{{count}} visits skipped', {
        count,
        defaultValue_one: '{{count}} visit skipped',
      }),
    ),
    cancel: useScheduleAction(jobsApi.cancelOverdue, ({ visitCount: count }) =>
      t('{{count}} visits cancelled', {
        count,
        defaultValue_one: '{{count}} visit cancelled',
      }),
    ),
  };
}
