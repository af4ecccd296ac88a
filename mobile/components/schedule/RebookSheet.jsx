import {
  rebookInput,
  rescheduleInput,
} from '@curbloop/domain/schemas/schedule';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/data';
import { useZodForm } from '../../hooks/ui';
import { ChoiceCard, DateField, FormSheet, Text } from '../ui';

const NO_DATE = rebookInput.pick({});

export function RebookSheet({ subtitle, onSubmit, onClose }) {
  const { t } = useTranslation();
  const today = useToday();
  const [isOneDay, setOneDay] = useState(true);
  const form = useZodForm(isOneDay ? rescheduleInput : NO_DATE, {
    date: today,
  });

  return (
    <FormSheet
      title={t('Rebook')}
      subtitle={subtitle}
      form={form}
      submitLabel={t('Rebook and notify')}
      dirty={false}
      onSubmit={onSubmit}
      onClose={onClose}
    >
      <ChoiceCard
        title={t('On one day')}
        hint={t('A catch-up run, today or later')}
        selected={isOneDay}
        onPress={() => setOneDay(true)}
      />
      <ChoiceCard
        title={t('On their next service day')}
        hint={t("When the truck is in each home's zone")}
        selected={!isOneDay}
        onPress={() => setOneDay(false)}
      />

      {isOneDay && (
        <DateField
          control={form.control}
          name="date"
          label={t('New date')}
          min={today}
        />
      )}

      <Text tone="muted">
        {t(
          'Where a home already has a visit on its new day, the two become one.',
        )}
      </Text>
    </FormSheet>
  );
}
