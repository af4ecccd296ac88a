import { dotted } from '@curbloop/domain/facts';
import { isFinished } from '@curbloop/domain/routing/stops';
import { countStops } from '@curbloop/domain/routing/words';
import { handOverInput } from '@curbloop/domain/schemas/routing';
import { useTranslation } from 'react-i18next';

import { Banner, ChoiceCard, FormSheet, Stack } from '../../../components/ui';
import { useHandOver } from '../../../hooks/routes';
import { useFormField, useZodForm } from '../../../hooks/ui';
import { ROLE_LABELS } from '../../../utils/roleLabels';

export function HandOverSheet({ day, subject: route, onClose }) {
  const { t } = useTranslation();
  const handOver = useHandOver();
  const form = useZodForm(handOverInput, { driverId: null });
  const { value, onChange, error } = useFormField(form.control, 'driverId');

  const others = day.team.filter(({ id }) => id !== route.driverId);

  function describe(member) {
    const own = day.routes.find(({ driverId }) => driverId === member.id);

    return own
      ? dotted(own.truckName, countStops(own.stops.length, t))
      : dotted(t(ROLE_LABELS[member.role]), t('No route on this day'));
  }

  return (
    <FormSheet
      title={t('Hand over {{truck}}', { truck: route.truckName })}
      subtitle={t('Who takes the {{count}} stops that {{name}} has left?', {
        count: route.stops.filter((stop) => !isFinished(stop)).length,
        name: route.driverName,
        defaultValue_one: 'Who takes the stop that {{name}} has left?',
      })}
      submitLabel={t('Hand over')}
      form={form}
      dirty={false}
      onSubmit={(values) => handOver.mutateAsync({ id: route.id, ...values })}
      onClose={onClose}
    >
      {!!error && <Banner tone="error" message={error} />}

      <Stack role="radiogroup" aria-label={t('Driver')}>
        {others.map((member) => (
          <ChoiceCard
            key={member.id}
            title={member.name}
            hint={describe(member)}
            selected={value === member.id}
            onPress={() => onChange(member.id)}
          />
        ))}
      </Stack>
    </FormSheet>
  );
}
