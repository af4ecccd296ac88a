import { SMS_CONSENT } from '@curbloop/domain/notices/consent';
import { parsePhone } from '@curbloop/domain/schemas/fields';
import { contactForm } from '@curbloop/domain/schemas/portal';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  CheckboxField,
  FormSheet,
  TextField,
} from '../../../components/ui';
import { useFormat, useMe } from '../../../hooks/data';
import { useChangeDetails } from '../../../hooks/portal';
import { useZodForm } from '../../../hooks/ui';

export function ContactSheet({ customer, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { company, services } = useMe();
  const change = useChangeDetails();

  const form = useZodForm(contactForm(customer), {
    name: customer.name,
    email: customer.email ?? '',
    phone: format.phone(customer.phone ?? ''),
    smsConsent: false,
  });
  const { control } = form;
  const [email, phone] = useWatch({ control, name: ['email', 'phone'] });

  const replacesEmail =
    Boolean(customer.email) && email.trim().toLowerCase() !== customer.email;

  // Consent is given for one number, so a new number is asked again.
  const asksConsent =
    services.sms && ![null, customer.phone].includes(parsePhone(phone));

  const save = ({ smsConsent, ...details }) =>
    change.mutateAsync({
      id: customer.id,
      ...details,
      ...(asksConsent && { smsConsent }),
    });

  return (
    <FormSheet
      title={t('Contact details')}
      form={form}
      onSubmit={save}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        kind="name"
        icon="account-outline"
        label={t('Your name')}
      />
      <TextField
        control={control}
        name="email"
        kind="email"
        icon="email-outline"
        label={t('Email')}
      />

      {replacesEmail && (
        <Banner
          tone="warning"
          message={t(
            "Check the spelling: you'll sign in with this email, and your other devices will be signed out.",
          )}
        />
      )}

      <TextField
        control={control}
        name="phone"
        kind="phone"
        icon="phone-outline"
        label={t('Mobile phone')}
        placeholder={t('Optional')}
      />

      {asksConsent && (
        <CheckboxField
          control={control}
          name="smsConsent"
          label={t(SMS_CONSENT, { companyName: company.name })}
        />
      )}
    </FormSheet>
  );
}
