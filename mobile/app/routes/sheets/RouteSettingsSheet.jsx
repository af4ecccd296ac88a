import { instantAt } from '@curbloop/domain/dates';
import { routeSettingsChanges } from '@curbloop/domain/schemas/routing';
import { useTranslation } from 'react-i18next';

import { FormSheet, SelectField, SwitchField } from '../../../components/ui';
import { useFormat, useMe } from '../../../hooks/data';
import { useChangeRouteSettings } from '../../../hooks/routes';
import { useZodForm } from '../../../hooks/ui';

/** Every half hour from 5:00 to 16:30. */
const START_TIMES = Array.from({ length: 12 }, (_, index) =>
  String(5 + index).padStart(2, '0'),
).flatMap((hour) => [`${hour}:00`, `${hour}:30`]);

export function RouteSettingsSheet({ day, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { timeZone } = useMe().company;
  const save = useChangeRouteSettings();
  const form = useZodForm(routeSettingsChanges, day.settings);

  return (
    <FormSheet
      title={t('Route settings')}
      form={form}
      onSubmit={save.mutateAsync}
      onClose={onClose}
    >
      <SelectField
        control={form.control}
        name="startTime"
        label={t('Trucks leave the depot at')}
        hint={t('Arrival times are estimated from this.')}
        options={START_TIMES.map((time) => ({
          value: time,
          label: format.time(instantAt(day.date, time, timeZone)),
        }))}
      />

      <SwitchField
        control={form.control}
        name="plansTomorrow"
        label={t("Draft tomorrow's routes each evening")}
        hint={t(
          'After 6 pm, unless you have planned the day. You still publish them.',
        )}
      />
    </FormSheet>
  );
}
