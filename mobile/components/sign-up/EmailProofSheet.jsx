import { useTranslation } from 'react-i18next';

import { useServerForm } from '../../hooks/ui';
import { Button, FormSheet, Text, TextField } from '../ui';

export function EmailProofSheet({ email, resend, ...sheet }) {
  const { t } = useTranslation();
  const form = useServerForm({ code: '' });

  return (
    <FormSheet
      {...sheet}
      size="small"
      dirty={false}
      title={t('Welcome back')}
      form={form}
      submitLabel={t('Carry on')}
    >
      <Text>
        {t(
          "We know this email, so we sent a code to {{email}} to check that it's you.",
          { email },
        )}
      </Text>
      <TextField
        control={form.control}
        name="code"
        kind="otp"
        icon="shield-key-outline"
        label={t('6-digit code')}
        autoFocus
      />
      <Button
        variant="quiet"
        label={t('Send a new code')}
        loading={resend.isPending}
        onPress={() => resend.mutate()}
      />
    </FormSheet>
  );
}
