import { isServed } from '@curbloop/domain/customers';
import { moveInput } from '@curbloop/domain/schemas/portal';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MoveOutcome } from '../../../components/portal';
import { FormSheet, Text, TextField } from '../../../components/ui';
import { useMove, useMoveCheck } from '../../../hooks/portal';
import { useZodForm } from '../../../hooks/ui';

/** The address is checked first, and nothing changes until they confirm. */
export function MoveSheet({ customer, onClose }) {
  const { t } = useTranslation();
  const check = useMoveCheck();
  const move = useMove();

  const form = useZodForm(moveInput, { address: '', zoneId: null });
  const { control } = form;
  const typed = useWatch({ control, name: 'address' }).trim();

  const checked = check.variables?.address === typed ? check.data : undefined;
  const isOutside = checked?.zones.length === 0;
  const hasPlan = isServed(customer);

  function submitLabel() {
    if (!checked) return t('Check this address');
    if (!isOutside) return t('Move to this address');

    return hasPlan ? t('End plan and join waitlist') : t('Join the waitlist');
  }

  const submit = ({ address, zoneId }) =>
    checked
      ? move.mutateAsync({ address, zoneId, joinWaitlist: isOutside })
      : check.mutateAsync({ address });

  return (
    <FormSheet
      title={t('Change address')}
      subtitle={t('Now at {{address}}', { address: customer.streetLine })}
      form={form}
      submitLabel={submitLabel()}
      danger={isOutside && hasPlan}
      staysOpen={!checked}
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="address"
        kind="street"
        icon="home-outline"
        label={t('New address')}
        hint={t('Street and ZIP code')}
        onChange={() => form.setValue('zoneId', null)}
      />

      {checked && (
        <MoveOutcome move={checked} hasPlan={hasPlan} control={control} />
      )}

      {hasPlan && (
        <Text tone="muted">
          {t(
            'This takes effect right away. For one more clean at the old address, come back after that visit.',
          )}
        </Text>
      )}
    </FormSheet>
  );
}
