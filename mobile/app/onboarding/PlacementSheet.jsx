import { useTranslation } from 'react-i18next';

import { PlacementFields } from '../../components/onboarding';
import { FormSheet } from '../../components/ui';
import { usePlacementForm } from '../../hooks/onboarding';

export function PlacementSheet({ customer, gateCodeAction, ...sheet }) {
  const { t } = useTranslation();
  const { form, save, isDirty, fields } = usePlacementForm(customer);

  return (
    <FormSheet
      {...sheet}
      title={t('Where the bins stand')}
      form={form}
      dirty={isDirty}
      onSubmit={save}
    >
      <PlacementFields {...fields} gateCodeAction={gateCodeAction} />
    </FormSheet>
  );
}
