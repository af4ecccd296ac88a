import { SMS_CONSENT } from '@curbloop/domain/notices/consent';
import { useTranslation } from 'react-i18next';

import { useDebounced } from '../../hooks/ui';
import { LANGUAGE_OPTIONS } from '../../localization';
import { likelyEmail } from '../../utils/likelyEmail';
import { Banner, Card, CheckboxField, ChipsField, TextField } from '../ui';

const PAUSE_MS = 700;

function EmailHint({ email, onAccept }) {
  const { t } = useTranslation();
  const likely = likelyEmail(useDebounced(email.trim(), PAUSE_MS));

  if (!likely || likely === email) return null;

  return (
    <Banner
      tone="warning"
      message={t('Did you mean {{email}}?', { email: likely })}
      action={{ label: t('Yes, fix it'), onPress: () => onAccept(likely) }}
    />
  );
}

export function ContactCard({ wizard, form }) {
  const { t } = useTranslation();
  const { draft, company, sendsTexts, isPhoneOrder } = wizard;

  // The office's own details must not be filled in for a caller.
  const field = {
    control: form.control,
    ...(isPhoneOrder && { autoComplete: 'off' }),
  };

  return (
    <Card gap="lg">
      <TextField
        {...field}
        name="name"
        kind="name"
        icon="account-outline"
        label={t('Name')}
      />
      <TextField
        {...field}
        name="email"
        kind="email"
        icon="email-outline"
        label={t('Email')}
        hint={isPhoneOrder && t('Without one, a mobile number is enough.')}
      />
      <EmailHint
        email={draft.email}
        onAccept={(email) => form.setValue('email', email)}
      />
      <TextField
        {...field}
        name="phone"
        kind="phone"
        icon="cellphone"
        label={t('Mobile number (optional)')}
      />

      {isPhoneOrder && (
        <ChipsField
          control={form.control}
          name="language"
          label={t("Customer's language")}
          options={LANGUAGE_OPTIONS}
        />
      )}

      {sendsTexts && (
        <CheckboxField
          control={form.control}
          name="smsConsent"
          label={
            isPhoneOrder
              ? t('They agreed to texts, in these words')
              : t('Keep me posted by text')
          }
          hint={t(SMS_CONSENT, { companyName: company.name })}
        />
      )}
    </Card>
  );
}
