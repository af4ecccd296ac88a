import { resendInput } from '@curbloop/domain/schemas/rewards';
import { useTranslation } from 'react-i18next';

import { useZodForm } from '../../hooks/ui';
import { FormSheet, TextField } from '../ui';

export function ResendSheet({ card: { recipientEmail }, ...sheet }) {
  const { t } = useTranslation();
  const form = useZodForm(resendInput, {
    recipientEmail: recipientEmail ?? '',
  });

  return (
    <FormSheet
      {...sheet}
      size="small"
      title={recipientEmail ? t('Resend the email') : t('Email this card')}
      form={form}
      submitLabel={t('Send')}
    >
      <TextField
        control={form.control}
        name="recipientEmail"
        kind="email"
        autoComplete="off"
        label={t("Recipient's email")}
        hint={
          recipientEmail &&
          t(
            'The code stays the same. If a stranger got it, void this card and issue another.',
          )
        }
      />
    </FormSheet>
  );
}
