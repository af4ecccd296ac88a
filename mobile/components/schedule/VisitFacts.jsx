import { isOpen } from '@curbloop/domain/schedule/jobs';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { Banner, KeyValue } from '../ui';
import { useVisitWords } from './useVisitWords';

export function VisitFacts({ job }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { pill, summary } = useVisitWords(job);
  const isOff = !isOpen(job) && job.status !== 'done';
  const noCharge =
    job.kind === 'regular' ? t('Included in the plan') : t('No charge');

  const facts = [
    [t('Bins'), String(job.binCount)],
    [
      t('Price'),
      !isOff && (job.amountCents ? format.money(job.amountCents) : noCharge),
    ],
    [t('Moved from'), job.movedFrom && format.dateLabel(job.movedFrom)],
    [isOpen(job) ? t('Driver') : t('By'), job.workerName],
    [t('Started'), job.startedAt && format.dateTime(job.startedAt)],
    [t('Completed'), job.completedAt && format.dateTime(job.completedAt)],
  ];

  return (
    <>
      {isOff && (
        <Banner
          tone={pill.tone}
          icon="information-outline"
          title={summary}
          message={job.skipNote}
        />
      )}

      {facts
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <KeyValue key={label} label={label} value={value} />
        ))}
    </>
  );
}
