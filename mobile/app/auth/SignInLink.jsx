import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthPage } from '../../components/auth';
import { Banner, Button } from '../../components/ui';
import { useRedeemLink } from '../../hooks/auth';
import { useMe } from '../../hooks/data';
import { openPath } from '../../stores/destination';

/** Mail filters open every link, so only a tap on the button uses this one. */
export function SignInLink({ route }) {
  const { t } = useTranslation();
  const me = useMe();
  const signIn = useRedeemLink();
  const [error, setError] = useState(null);

  const redeem = () =>
    signIn.submit({ token: route.params.token }).catch(setError);

  if (error?.isRefusal || error?.status === 401) {
    return (
      <AuthPage
        title={t('This link no longer works')}
        subtitle={t('Each link works once, and only for a while.')}
        signIn={signIn}
      >
        <Button
          label={me ? t('Open your account') : t('Email me a code instead')}
          onPress={() => openPath('/sign-in/code', { replace: true })}
        />
      </AuthPage>
    );
  }

  return (
    <AuthPage
      title={t('Open your account')}
      subtitle={t('This link signs you in, with no password.')}
      signIn={signIn}
    >
      {error && <Banner tone="error" message={error.message} />}
      <Button
        label={t('Continue')}
        loading={signIn.isPending}
        onPress={redeem}
      />
    </AuthPage>
  );
}
