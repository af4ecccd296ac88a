import { addDays } from '@curbloop/domain/dates';
import { dayQuery } from '@curbloop/domain/schemas/routing';
import { useTranslation } from 'react-i18next';

import { useZodForm } from '../../hooks/ui';
import { Chip, DateField, FormSheet, Row } from '../ui';

export function DateSheet({ date, today, onChange, onClose }) {
  const { t } = useTranslation();
  const form = useZodForm(dayQuery, { date });

  function jump(days) {
    onChange(addDays(today, days));
    onClose();
  }

  return (
    <FormSheet
      size="small"
      title={t('Go to a day')}
      submitLabel={t('Show routes')}
      form={form}
      dirty={false}
      onSubmit={(values) => onChange(values.date)}
      onClose={onClose}
    >
      <Row gap="sm" wrap>
        <Chip label={t('Today')} onPress={() => jump(0)} />
        <Chip label={t('Tomorrow')} onPress={() => jump(1)} />
      </Row>

      <DateField control={form.control} name="date" label={t('Date')} />
    </FormSheet>
  );
}
