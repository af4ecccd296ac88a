import { addDays, addMonths } from '@curbloop/domain/dates';
import { pauseInput } from '@curbloop/domain/schemas/schedule';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Chips,
  DateField,
  FormSheet,
  Text,
} from '../../../components/ui';
import { useFormat, useMe, useToday } from '../../../hooks/data';
import {
  useCutoffDate,
  usePausePlan,
  useSubscription,
} from '../../../hooks/schedule';
import { useFormField, useZodForm } from '../../../hooks/ui';

export function PauseSheet({ customer, ...sheet }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { role } = useMe();
  const cutoffDate = useCutoffDate();
  const { nextVisit, pausedUntil, billingMode } =
    useSubscription(customer.id).data ?? {};
  const pause = usePausePlan();

  const form = useZodForm(pauseInput, {
    until: pausedUntil ?? addMonths(today, 1),
  });
  const until = useFormField(form.control, 'until');

  return (
    <FormSheet
      title={t('Pause visits')}
      form={form}
      dirty={false}
      submitLabel={t('Pause')}
      onSubmit={(input) =>
        pause.mutateAsync({ customerId: customer.id, ...input })
      }
      {...sheet}
    >
      <Text tone="muted">
        {t(
          'There are no visits or new charges during a pause, and the price is kept.',
        )}
      </Text>

      {billingMode === 'monthly' && (
        <Text tone="muted">
          {t('If it ends before a visit is missed, the month is still billed.')}
        </Text>
      )}

      <Chips
        wrap
        label={t('How long')}
        value={until.value ?? ''}
        onChange={(date) => until.onChange(date || null)}
        options={[
          { value: addMonths(today, 1), label: t('1 month') },
          { value: addMonths(today, 3), label: t('3 months') },
          { value: '', label: t('No end date') },
        ]}
      />

      <DateField
        clearable
        control={form.control}
        name="until"
        label={t('Visits start again on')}
        min={addDays(today, 1)}
        max={addMonths(today, 12)}
      />

      {role === 'customer' && Boolean(nextVisit) && nextVisit < cutoffDate && (
        <Banner
          tone="warning"
          message={t(
            'It is too late to change the visit on {{date}}, so that one goes ahead.',
            {
              date: format.date(nextVisit),
            },
          )}
        />
      )}
    </FormSheet>
  );
}
