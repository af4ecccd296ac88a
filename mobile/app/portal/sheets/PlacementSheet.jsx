import { useTranslation } from 'react-i18next';

import { PlacementFields } from '../../../components/onboarding';
import { FormSheet, IconButton } from '../../../components/ui';
import { usePlacementForm } from '../../../hooks/onboarding';
import { useChangeDetails } from '../../../hooks/portal';

export function PlacementSheet({ customer, onClose }) {
  const { t } = useTranslation();
  const change = useChangeDetails();
  const { form, save, isDirty, fields } = usePlacementForm(customer);

  const removeCode = customer.hasGateCode && (
    <IconButton
      icon="delete-outline"
      tone="error"
      label={t('Remove the saved gate code')}
      loading={change.isPending}
      onPress={() => change.mutate({ id: customer.id, gateCode: null })}
    />
  );

  return (
    <FormSheet
      title={t('Where the bins stand')}
      subtitle={customer.streetLine}
      form={form}
      dirty={isDirty}
      onSubmit={save}
      onClose={onClose}
    >
      <PlacementFields {...fields} gateCodeAction={removeCode} />
    </FormSheet>
  );
}
