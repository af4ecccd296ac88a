import { addDays } from '@curbloop/domain/dates';
import { dayMoveInput } from '@curbloop/domain/schemas/schedule';
import { useTranslation } from 'react-i18next';

import { VisitsPreview } from '../../../components/schedule';
import { DateField, FormSheet, TextField } from '../../../components/ui';
import { useFormat, useToday } from '../../../hooks/data';
import { useDayMovePreview, useMoveDay } from '../../../hooks/schedule';
import { useZodForm } from '../../../hooks/ui';
import { ZonesField } from './ZonesField';

export function MoveDaySheet({ day: { date, zones }, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const move = useMoveDay();

  const form = useZodForm(dayMoveInput, {
    date,
    toDate: date < today ? today : addDays(date, 1),
    zoneIds: [],
    reason: '',
  });
  const preview = useDayMovePreview(form);

  return (
    <FormSheet
      title={t('Move this day')}
      subtitle={format.dateLabel(date)}
      form={form}
      submitLabel={t('Move and notify')}
      onSubmit={move.mutateAsync}
      onClose={onClose}
    >
      <DateField
        control={form.control}
        name="toDate"
        label={t('Move to')}
        min={today}
      />
      <ZonesField control={form.control} zones={zones} />
      <TextField
        control={form.control}
        name="reason"
        label={t('Tell customers why (optional)')}
        placeholder={t('It will be too cold to wash.')}
      />
      <VisitsPreview query={preview} />
    </FormSheet>
  );
}
