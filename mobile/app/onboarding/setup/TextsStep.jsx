import { SMS_CONSENT } from '@curbloop/domain/notices/consent';
import { textChoice } from '@curbloop/domain/schemas/onboarding';
import { useTranslation } from 'react-i18next';

import {
  Card,
  CheckboxField,
  EmptyState,
  Form,
  TextField,
} from '../../../components/ui';
import { useFormat, useMe } from '../../../hooks/data';
import { useSaveDetails } from '../../../hooks/onboarding';
import { useZodForm } from '../../../hooks/ui';
import { StepScreen } from './StepScreen';

export function TextsStep({ wizard, customer }) {
  const { t } = useTranslation();
  const { company } = useMe();
  const format = useFormat();
  const saveDetails = useSaveDetails();
  const form = useZodForm(textChoice, {
    phone: format.phone(customer.phone ?? ''),
    smsConsent: false,
  });

  async function save(choice) {
    if (choice.phone)
      await saveDetails.mutateAsync({ id: customer.id, ...choice });

    wizard.next();
  }

  return (
    <StepScreen
      wizard={wizard}
      title={t('Want reminders by text?')}
      action={{
        label: t('Continue'),
        loading: form.isSubmitting,
        onPress: form.submit(save),
      }}
    >
      <Card>
        <EmptyState
          compact
          icon="message-text-outline"
          message={t(
            'We can text you the day before a clean, and again when it is done. You get both by email either way.',
          )}
        />

        <Form form={form} onSubmit={save}>
          <TextField
            control={form.control}
            name="phone"
            kind="phone"
            label={t('Mobile number')}
          />
          <CheckboxField
            control={form.control}
            name="smsConsent"
            label={t(SMS_CONSENT, { companyName: company.name })}
          />
        </Form>
      </Card>
    </StepScreen>
  );
}
