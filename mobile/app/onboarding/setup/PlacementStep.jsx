import { useTranslation } from 'react-i18next';

import { PlacementFields } from '../../../components/onboarding';
import { Form } from '../../../components/ui';
import { useLeaveGuard } from '../../../hooks/navigation';
import { usePlacementForm } from '../../../hooks/onboarding';
import { useAgreesToDiscard } from '../../../hooks/ui';
import { StepScreen } from './StepScreen';

export function PlacementStep({ wizard, customer }) {
  const { t } = useTranslation();
  const { form, save, isDirty, fields } = usePlacementForm(customer);
  const agreesToDiscard = useAgreesToDiscard();

  useLeaveGuard(isDirty);

  async function back() {
    if (!isDirty || (await agreesToDiscard())) wizard.back();
  }

  return (
    <StepScreen
      wizard={{ ...wizard, back: wizard.back && back }}
      title={t('Where will your bins be?')}
      action={{
        label: t('Continue'),
        loading: form.isSubmitting,
        onPress: form.submit(save),
      }}
    >
      <Form form={form} onSubmit={save}>
        <PlacementFields {...fields} />
      </Form>
    </StepScreen>
  );
}
