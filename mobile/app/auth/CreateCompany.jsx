import { useTranslation } from 'react-i18next';

import { AuthPage, deviceTimeZone, TimeZoneField } from '../../components/auth';
import { Form, KeyValue, PasswordField, TextField } from '../../components/ui';
import { useCreateCompany } from '../../hooks/auth';
import { useServerForm } from '../../hooks/ui';

export function CreateCompany({ navigation }) {
  const { t } = useTranslation();
  const signIn = useCreateCompany();

  const form = useServerForm({
    companyName: '',
    timeZone: deviceTimeZone(),
    currency: 'USD',
    name: '',
    email: '',
    password: '',
  });
  const { control } = form;

  return (
    <AuthPage
      title={t('Create your company')}
      subtitle={t('Next you add a plan, then your first customers.')}
      signIn={signIn}
      onBack={() => navigation.popTo('SignIn')}
    >
      <Form
        form={form}
        onSubmit={signIn.submit}
        submitLabel={t('Create company')}
        gap="md"
      >
        <TextField
          control={control}
          name="companyName"
          icon="storefront-outline"
          label={t('Company name')}
          autoCapitalize="words"
        />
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
        <PasswordField
          control={control}
          name="password"
          label={t('Password')}
          hint={t('At least 8 characters')}
          isNew
        />
        <TimeZoneField control={control} />
        <KeyValue label={t('Currency')} value={t('US dollars (USD)')} />
      </Form>
    </AuthPage>
  );
}
