import { useTranslation } from 'react-i18next';

import { Banner, Button, Row, Screen, Stack, Text, WizardSteps } from '../ui';
import { SubmitContext } from '../ui/contexts';

/** The frame of a step: progress above, and a price and the button below. */
export function StepPage({
  wizard,
  form,
  onSubmit,
  submitLabel,
  isBusy,
  isBlocked,
  price,
  children,
  ...heading
}) {
  const { t } = useTranslation();
  const { company, index, backTo, waitReason, isOpen } = wizard;

  const submit = form.submit(async () => {
    try {
      await onSubmit();
    } catch (error) {
      throw error.status >= 500
        ? new Error(
            t(
              'Something went wrong. Your answers are saved, so try again in a minute.',
            ),
          )
        : error;
    }
  });

  const steps =
    waitReason || !isOpen
      ? [t('Address'), t('Waitlist')]
      : [t('Address'), t('Bins and plan'), t('Details'), t('Review')];
  const current = Math.min(index, steps.length - 1);

  // A refusal stands by the button, where it is seen however long the page is.
  const footer = (
    <>
      {form.formError && <Banner tone="error" message={form.formError} />}

      <Row>
        {price && (
          <Stack gap="none" flex role="status">
            <Text variant="heading">{price.amount}</Text>
            <Text variant="caption" tone="muted">
              {price.when}
            </Text>
          </Stack>
        )}

        <Button
          label={submitLabel ?? t('Continue')}
          flex
          loading={form.isSubmitting || isBusy}
          disabled={isBlocked}
          onPress={submit}
        />
      </Row>
    </>
  );

  return (
    <Screen
      {...heading}
      centered
      eyebrow={wizard.isPhoneOrder ? t('Phone order') : company.name}
      onBack={index > 0 ? () => backTo(current - 1) : undefined}
      header={<WizardSteps steps={steps} current={current} onSelect={backTo} />}
      footer={footer}
    >
      {wizard.isPreview && (
        <Banner
          icon="eye-outline"
          message={t('This is a preview. Nothing is booked or counted.')}
        />
      )}

      <SubmitContext value={submit}>{children}</SubmitContext>
    </Screen>
  );
}
