import { useTranslation } from 'react-i18next';

import { useCodeSignIn } from '../../hooks/auth';
import { useServerForm } from '../../hooks/ui';
import { EmailedCodePage } from './EmailedCodePage';

export function CodeSignIn({ route }) {
  const { t } = useTranslation();
  const signIn = useCodeSignIn(route.params?.next);
  const form = useServerForm({ email: '', code: '' });

  return (
    <EmailedCodePage
      title={t('Sign in with a code')}
      form={form}
      signIn={signIn}
      submitLabel={t('Sign in')}
    />
  );
}
