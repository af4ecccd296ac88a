import { msg } from '@curbloop/domain/language';
import { useTranslation } from 'react-i18next';

import {
  ContactCard,
  EmailProofSheet,
  StepPage,
} from '../../../components/sign-up';
import { Banner, Card } from '../../../components/ui';
import {
  joinWaitlist,
  useEmailProof,
  useStepForm,
} from '../../../hooks/sign-up';
import { endOfPreview } from './endOfPreview';

const REASONS = {
  outside_zones: msg("We don't come to {{postcode}} yet"),
  zone_full: msg('Our route in {{postcode}} is full for now'),
  not_open: msg("We aren't taking sign-ups yet"),
};

export function WaitlistStep({ wizard }) {
  const { t } = useTranslation();
  const { home, isPhoneOrder, isPreview } = wizard;
  const form = useStepForm(wizard);
  const proof = useEmailProof(wizard, form);

  return (
    <StepPage
      wizard={wizard}
      form={form}
      title={isPhoneOrder ? t('Their details') : t('Be first to know')}
      subtitle={home.streetLine}
      submitLabel={
        isPhoneOrder ? t('Add to the waitlist') : t('Join the waitlist')
      }
      onSubmit={proof.guard(() => joinWaitlist(wizard))}
      {...(isPreview && endOfPreview(t))}
    >
      <Card
        icon="map-clock-outline"
        tone="info"
        title={t(REASONS[wizard.waitReason], { postcode: home.postcode })}
        subtitle={t("We'll write as soon as that changes. Waiting is free.")}
      />

      {!home.isKnownPostcode && !home.zone && (
        <Banner
          tone="warning"
          message={t("We couldn't find ZIP {{postcode}}. Is it typed right?", {
            postcode: home.postcode,
          })}
          action={{ label: t('Check it'), onPress: () => wizard.backTo(0) }}
        />
      )}

      <ContactCard wizard={wizard} form={form} />
      <EmailProofSheet {...proof.sheet} />
    </StepPage>
  );
}
