import { SMS_CONSENT } from '@curbloop/domain/notices/consent';
import { consentChanges } from '@curbloop/domain/schemas/portal';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Divider,
  FormSheet,
  SwitchField,
  Text,
} from '../../../components/ui';
import { useFormat, useMe } from '../../../hooks/data';
import { useChangeConsent } from '../../../hooks/portal';
import { useZodForm } from '../../../hooks/ui';

export function ConsentSheet({ customer, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { company, services } = useMe();
  const change = useChangeConsent();

  const { phone, email, smsConsent, marketingEmail } = customer;
  const form = useZodForm(consentChanges, { smsConsent, marketingEmail });
  const { dirtyFields } = form.formState;

  // An untouched switch must not undo a STOP that was sent meanwhile.
  const save = (choices) =>
    change.mutateAsync(
      Object.fromEntries(
        Object.entries(choices).filter(([name]) => dirtyFields[name]),
      ),
    );

  return (
    <FormSheet
      title={services.sms ? t('Texts and emails') : t('Emails')}
      form={form}
      onSubmit={save}
      onClose={onClose}
    >
      {services.sms && (
        <>
          <SwitchField
            control={form.control}
            name="smsConsent"
            icon="message-text-outline"
            label={t('Texts')}
            hint={phone ? format.phone(phone) : t('Add a mobile number first')}
            disabled={!phone}
          />
          <Text variant="caption" tone="muted">
            {t(SMS_CONSENT, { companyName: company.name })}
          </Text>
          <Divider />
        </>
      )}

      <SwitchField
        control={form.control}
        name="marketingEmail"
        icon="email-outline"
        tone="info"
        label={t('Offers and news by email')}
        hint={email ?? t('Add an email address first')}
        disabled={!email}
      />

      <Banner
        message={t(
          'Visit reminders, receipts and replies reach you either way.',
        )}
      />
    </FormSheet>
  );
}
