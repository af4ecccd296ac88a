import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthPage } from '../../components/auth';
import { Button, Form, TextField } from '../../components/ui';
import { useSendCode } from '../../hooks/auth';
import { useToast, useServerForm } from '../../hooks/ui';
import { useTypedEmail } from '../../stores/typedEmail';

/** Asks for an email, sends it a code, then submits `form` with both. */
export function EmailedCodePage({
  title,
  form,
  signIn,
  submitLabel,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { params } = useRoute();
  const toast = useToast();
  const sendCode = useSendCode();
  const emailForm = useServerForm(useTypedEmail());
  const [sentTo, setSentTo] = useState(null);

  async function send({ email }) {
    await sendCode.mutateAsync({ email });
    form.setValue('email', email);
    setSentTo(email);
  }

  const sendAgain = () =>
    sendCode.mutate(
      { email: sentTo },
      { onSuccess: () => toast.success(t('New code sent')) },
    );

  if (!sentTo) {
    return (
      <AuthPage
        key="email"
        title={title}
        subtitle={t("We'll email you a 6-digit code.")}
        signIn={signIn}
        onBack={() => navigation.popTo('SignIn', params)}
      >
        <Form form={emailForm} onSubmit={send} submitLabel={t('Send the code')}>
          <TextField
            control={emailForm.control}
            name="email"
            kind="email"
            icon="email-outline"
            label={t('Email')}
            autoFocus
          />
        </Form>
      </AuthPage>
    );
  }

  return (
    <AuthPage
      key="code"
      title={title}
      subtitle={t('If {{email}} has an account, a code is on its way there.', {
        email: sentTo,
      })}
      signIn={signIn}
      onBack={() => setSentTo(null)}
    >
      <Form form={form} onSubmit={signIn.submit} submitLabel={submitLabel}>
        <TextField
          control={form.control}
          name="code"
          kind="otp"
          icon="shield-key-outline"
          label={t('6-digit code')}
          autoFocus
        />
        {children}
      </Form>

      <Button
        variant="quiet"
        label={t('Send a new code')}
        loading={sendCode.isPending}
        onPress={sendAgain}
      />
    </AuthPage>
  );
}
