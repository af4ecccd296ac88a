import { msg } from '@curbloop/domain/language';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../data';
import { useConfirm } from '../ui';
import { useCancelJob } from './useJobs';

/** A customer's action that asks, and then skips one of their visits. */
export function useSkipOwnVisit(job) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const skip = useCancelJob(msg('Visit skipped'));
  const date = useFormat().date(job.date);

  async function onPress() {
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

  return { label: t('Skip this visit'), icon: 'debug-step-over', onPress };
}
