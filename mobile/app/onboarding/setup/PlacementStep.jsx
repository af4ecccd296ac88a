import { useTranslation } from 'react-i18next';

import { PlacementFields } from '../../../components/onboarding';
import { Form } from '../../../components/ui';
import { useLeaveGuard } from '../../../hooks/navigation';
import { usePlacementForm } from '../../../hooks/onboarding';
import { StepScreen } from './StepScreen';

export function PlacementStep({ wizard, customer }) {
  const { t } = useTranslation();
  const { form, save, isDirty, fields } = usePlacementForm(customer);

  useLeaveGuard(isDirty);

  return (
    <StepScreen
      wizard={wizard}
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
