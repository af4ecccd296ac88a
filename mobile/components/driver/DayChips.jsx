import { addDays } from '@curbloop/domain/dates';
import { useTranslation } from 'react-i18next';

import { useFormat, useToday } from '../../hooks/data';
import { Chips } from '../ui';

/** The days that have a published route, where there is more than one. */
export function DayChips({ dates, value, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();

  if (dates.length < 2) return null;

  const nearby = { [today]: t('Today'), [addDays(today, 1)]: t('Tomorrow') };

  return (
    <Chips
      label={t('Day')}
      value={value}
      onChange={onChange}
      options={dates.map((date) => ({
        value: date,
        label: nearby[date] ?? format.dateLabel(date, 'medium'),
      }))}
    />
  );
}
