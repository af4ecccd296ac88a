import { msg } from '@curbloop/domain/language';
import { ITEMS } from '@curbloop/domain/onboarding/checklist';
import { waiverInput } from '@curbloop/domain/schemas/onboarding';
import { useTranslation } from 'react-i18next';

import { Chip, FormSheet, Row, TextField } from '../../components/ui';
import { useWaive } from '../../hooks/onboarding';
import { useZodForm } from '../../hooks/ui';

const USUAL_REASONS = {
  card: [msg('Pays by check'), msg('Pays in cash')],
  placementNote: [msg('The driver knows the spot')],
  welcome: [msg('Welcomed by phone')],
  pin: [msg('The driver knows the spot')],
  firstPayment: [msg('The first clean was free')],
};

export function WaiveSheet({ checklist: { customerId, name }, item, onClose }) {
  const { t } = useTranslation();
  const waive = useWaive();
  const form = useZodForm(waiverInput, { reason: '' });

  return (
    <FormSheet
      title={t('Waive "{{item}}"', { item: t(ITEMS[item].label) })}
      subtitle={name}
      submitLabel={t('Waive')}
      form={form}
      onSubmit={({ reason }) => waive.mutateAsync({ customerId, item, reason })}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="reason"
        label={t('Reason')}
        hint={t('Only the office sees it.')}
      />

      {USUAL_REASONS[item] && (
        <Row wrap gap="xs">
          {USUAL_REASONS[item].map((reason) => (
            <Chip
              key={reason}
              label={t(reason)}
              onPress={() =>
                form.setValue('reason', t(reason), { shouldValidate: true })
              }
            />
          ))}
        </Row>
      )}
    </FormSheet>
  );
}
