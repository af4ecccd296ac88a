import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { HeaderFigures } from '../ui';

export function QueueFigures({ summary = {} }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { firstVisitsSucceeded, firstVisitsDue } = summary;

  const average = (value) => (value == null ? null : format.number(value, 1));
  const successRate = firstVisitsDue
    ? format.percent(firstVisitsSucceeded / firstVisitsDue, 0)
    : null;

  return (
    <HeaderFigures
      figures={[
        {
          label: t('Days to first clean'),
          value: average(summary.daysToFirstClean),
        },
        { label: t('First visits that succeed'), value: successRate },
        {
          label: t('First clean rating'),
          value: average(summary.averageRating),
        },
      ]}
    />
  );
}
