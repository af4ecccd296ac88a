import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { Card, DateField, SelectField, Stepper, Text } from '../ui';

export function DefaultsStep({ defaults, plans, zones, today, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const weekdays = [...new Set(zones.map((zone) => zone.serviceWeekday))];

  const field = (name) => ({
    value: defaults[name],
    onChange: (value) => onChange({ ...defaults, [name]: value }),
  });

  return (
    <>
      <Card icon="playlist-edit" title={t("Where a row doesn't say")} gap="lg">
        <SelectField
          label={t('Plan')}
          hint={
            defaults.planId
              ? undefined
              : t(
                  'Customers without a plan are added as leads, with no visits.',
                )
          }
          options={[
            { value: null, label: t('No plan') },
            ...plans.map((plan) => ({
              value: plan.id,
              label: `${plan.name} · ${format.price(plan.priceCents)}`,
            })),
          ]}
          {...field('planId')}
        />
        <SelectField
          label={t('Trash day')}
          hint={t('Used only in ZIP codes that have more than one.')}
          options={[
            { value: null, label: t('Leave the row out') },
            ...weekdays.map((value) => ({
              value,
              label: format.weekdayLabel(value),
            })),
          ]}
          {...field('trashDay')}
        />
        <Stepper
          label={t('Trash bins')}
          icon="trash-can-outline"
          min={1}
          max={20}
          {...field('trashBins')}
        />
      </Card>

      <Card icon="calendar-start" tone="info" title={t('Going live')} gap="lg">
        <Text>
          {t(
            'Visits are scheduled at once. Reminders, monthly billing and opening balances start on this date, so choose the day after your old system stops.',
          )}
        </Text>
        <DateField
          label={t('Go-live date')}
          hint={t('You decide whether visits before it are billed here.')}
          min={today}
          {...field('goLiveDate')}
        />
      </Card>
    </>
  );
}
