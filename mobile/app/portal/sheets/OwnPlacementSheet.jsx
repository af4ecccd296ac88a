import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/ui';
import { useChangeDetails } from '../../../hooks/portal';
import { PlacementSheet } from '../../onboarding/PlacementSheet';

/** Customers never see their saved gate code, so a button removes it. */
export function OwnPlacementSheet({ customer, onClose }) {
  const { t } = useTranslation();
  const change = useChangeDetails();

  const removeCode = customer.hasGateCode && (
    <IconButton
      icon="trash-can-outline"
      tone="error"
      label={t('Remove the saved gate code')}
      loading={change.isPending}
      onPress={() => change.mutate({ id: customer.id, gateCode: null })}
    />
  );

  return (
    <PlacementSheet
      customer={customer}
      subtitle={customer.streetLine}
      gateCodeAction={removeCode}
      onClose={onClose}
    />
  );
}
