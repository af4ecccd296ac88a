import { zoneInput } from '@curbloop/domain/schemas/catalog';
import { enrollmentChoices } from '@curbloop/domain/schemas/enrollment';
import { useTranslation } from 'react-i18next';

import { FormSheet, NumberField, TextField } from '../../components/ui';
import { useSaveZone } from '../../hooks/catalog';
import { useChangeEnrollment } from '../../hooks/enrollment';
import { useZodForm } from '../../hooks/ui';

const capacityInput = zoneInput.pick({ dailyCapacity: true });

export function TermsSheet({ terms, onClose }) {
  const { t } = useTranslation();
  const form = useZodForm(enrollmentChoices, { terms });
  const change = useChangeEnrollment();

  return (
    <FormSheet
      title={t('Your own terms')}
      form={form}
      onSubmit={change.mutateAsync}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="terms"
        multiline
        rows={8}
        label={t('Terms')}
        hint={t(
          'Those who have signed up keep the wording that they agreed to.',
        )}
        placeholder={t("We can't clean bins that hold paint, oil or concrete.")}
      />
    </FormSheet>
  );
}

export function CapacitySheet({ zone, onClose }) {
  const { t } = useTranslation();
  const form = useZodForm(capacityInput, { dailyCapacity: zone.dailyCapacity });
  const saveZone = useSaveZone();

  return (
    <FormSheet
      size="small"
      title={zone.name}
      form={form}
      onSubmit={(values) => saveZone.mutateAsync({ ...values, id: zone.id })}
      onClose={onClose}
    >
      <NumberField
        control={form.control}
        name="dailyCapacity"
        label={t('Most stops a day')}
        hint={t('Leave it blank for no limit.')}
      />
    </FormSheet>
  );
}
