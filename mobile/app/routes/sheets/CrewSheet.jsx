import { dotted } from '@curbloop/domain/facts';
import { idsOf } from '@curbloop/domain/routing/stops';
import { autoAssignInput } from '@curbloop/domain/schemas/routing';
import { useTranslation } from 'react-i18next';

import { Banner, ChoiceCard, FormSheet } from '../../../components/ui';
import { useFormat } from '../../../hooks/data';
import { hasStopsLeft, useAutoAssign } from '../../../hooks/routes';
import { useFormField, useZodForm } from '../../../hooks/ui';
import { ROLE_LABELS } from '../../../utils/roleLabels';
import { toggled } from '../../../utils/toggled';

export function CrewSheet({ day, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const autoAssign = useAutoAssign();

  const form = useZodForm(autoAssignInput, {
    date: day.date,
    driverIds: idsOf(day.team.filter((member) => member.isDriving)),
  });
  const { value, onChange, error } = useFormField(form.control, 'driverIds');

  const committedIds = day.routes
    .filter((route) => route.publishedAt && hasStopsLeft(route))
    .map((route) => route.driverId);

  return (
    <FormSheet
      title={t('Who is driving')}
      subtitle={format.dateLabel(day.date)}
      submitLabel={t('Auto-assign')}
      form={form}
      dirty={false}
      onSubmit={autoAssign.mutateAsync}
      onClose={onClose}
    >
      {!!error && <Banner tone="error" message={error} />}

      {committedIds.length > 0 && (
        <Banner
          message={t(
            'To take off a driver whose route is published, hand that route over.',
          )}
        />
      )}

      {day.team.map(({ id, name, role, truckName }) => (
        <ChoiceCard
          key={id}
          multiple
          title={name}
          hint={dotted(t(ROLE_LABELS[role]), truckName)}
          selected={value.includes(id)}
          disabled={committedIds.includes(id)}
          onPress={() => onChange(toggled(value, id))}
        />
      ))}
    </FormSheet>
  );
}
