import { PLACEMENTS } from '@curbloop/domain/customers';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CodeNotes,
  ContactCard,
  EmailProofSheet,
  StepPage,
} from '../../../components/sign-up';
import {
  Banner,
  Button,
  Card,
  ChipsField,
  TextField,
} from '../../../components/ui';
import {
  useCodes,
  useDetails,
  useEmailProof,
  useStepForm,
} from '../../../hooks/sign-up';
import { openPath } from '../../../stores/destination';
import { optionsOf } from '../../../utils/optionsOf';

export function DetailsStep({ wizard }) {
  const { t } = useTranslation();
  const { draft, format, isPhoneOrder } = wizard;
  const form = useStepForm(wizard);
  const codes = useCodes(wizard);
  const proof = useEmailProof(wizard, form);
  const { addCode, submit } = useDetails(wizard, form);

  const scroller = useRef(null);
  const applyCode = form.submit(addCode);
  const [firstCount] = useState(codes.length);
  const answer = form.formState.errors.code ?? codes.length - firstCount;

  // The code's box comes last, so its answer would lie under the footer.
  useEffect(() => {
    if (answer) scroller.current?.scrollToEnd();
  }, [answer]);

  return (
    <StepPage
      wizard={wizard}
      form={form}
      title={isPhoneOrder ? t('Their details') : t('Your details')}
      subtitle={t('First visit: {{date}}', {
        date: format.date(draft.firstDate, 'short'),
      })}
      scrollRef={scroller}
      onSubmit={proof.guard(submit)}
    >
      {wizard.isReturning && (
        <Banner
          icon="account-check-outline"
          message={t("You're signed in.")}
          action={{
            label: t('Open your account'),
            onPress: () => openPath('/', { replace: true }),
          }}
        />
      )}

      <ContactCard wizard={wizard} form={form} />

      <Card gap="lg">
        <ChipsField
          control={form.control}
          name="placement"
          label={t('Where will the bins be?')}
          options={optionsOf(PLACEMENTS, t)}
        />
        <TextField
          control={form.control}
          name="placementNote"
          label={t('Note for the driver (optional)')}
          placeholder={t('Left of the garage')}
        />
      </Card>

      <Card>
        <TextField
          control={form.control}
          name="code"
          kind="code"
          icon="ticket-percent-outline"
          label={t('Referral or gift code')}
          onSubmitEditing={applyCode}
          trailing={
            <Button
              variant="quiet"
              size="small"
              label={t('Apply')}
              onPress={applyCode}
            />
          }
        />
        <CodeNotes codes={codes} format={format} isRemovable />
      </Card>

      <EmailProofSheet {...proof.sheet} />
    </StepPage>
  );
}
