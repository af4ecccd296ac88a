import { useTranslation } from 'react-i18next';

import { PasswordField } from '../../components/ui';
import { usePasswordReset } from '../../hooks/auth';
import { useServerForm } from '../../hooks/ui';
import { EmailedCodePage } from './EmailedCodePage';

export function ResetPassword({ route }) {
  const { t } = useTranslation();
  const signIn = usePasswordReset(route.params?.next);
  const form = useServerForm({
    email: '',
    code: '',
    password: '',
  });

  return (
    <EmailedCodePage
      title={t('Reset your password')}
      form={form}
      signIn={signIn}
      submitLabel={t('Save and sign in')}
    >
      <PasswordField
        control={form.control}
        name="password"
        label={t('New password')}
        hint={t('At least 8 characters')}
        isNew
      />
    </EmailedCodePage>
  );
}
