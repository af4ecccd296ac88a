import { joinPath } from '@curbloop/domain/enrollment/signup';
import { useTranslation } from 'react-i18next';

import { AuthPage, CompanyCodeSheet } from '../../components/auth';
import {
  Button,
  Divider,
  Form,
  PasswordField,
  Row,
  Stack,
  TextField,
} from '../../components/ui';
import { usePasswordSignIn } from '../../hooks/auth';
import { useDisclosure, useServerForm } from '../../hooks/ui';
import { openPath } from '../../stores/destination';
import { useTypedEmail } from '../../stores/typedEmail';

export function SignIn({ navigation, route }) {
  const { t } = useTranslation();
  const signIn = usePasswordSignIn(route.params?.next);
  const form = useServerForm({ email: '', password: '' });
  const companyCode = useDisclosure();

  const carryOnIn = (screen) => () => {
    useTypedEmail.setState({ email: form.getValues('email') });
    navigation.navigate(screen, route.params);
  };

  return (
    <AuthPage
      title={t('Sign in')}
      subtitle={t('For owners, crews and customers.')}
      signIn={signIn}
    >
      <Form
        form={form}
        onSubmit={signIn.submit}
        submitLabel={t('Sign in')}
        gap="md"
      >
        <TextField
          control={form.control}
          name="email"
          kind="email"
          icon="email-outline"
          label={t('Email')}
        />

        <Stack gap="none">
          <PasswordField
            control={form.control}
            name="password"
            label={t('Password')}
          />

          <Row justify="end">
            <Button
              variant="quiet"
              size="small"
              label={t('Forgot your password?')}
              onPress={carryOnIn('ResetPassword')}
            />
          </Row>
        </Stack>
      </Form>

      <Button
        variant="outline"
        label={t('Email me a code instead')}
        onPress={carryOnIn('CodeSignIn')}
      />

      <Stack gap="sm">
        <Divider />

        <Row gap="none" justify="center" wrap>
          <Button
            variant="quiet"
            size="small"
            label={t('Have a company code?')}
            onPress={companyCode.open}
          />
          <Button
            variant="quiet"
            size="small"
            label={t('Create a company')}
            onPress={() => navigation.navigate('CreateCompany')}
          />
        </Row>
      </Stack>

      <CompanyCodeSheet
        visible={companyCode.visible}
        onClose={companyCode.close}
        onCode={(slug) => openPath(joinPath(slug))}
      />
    </AuthPage>
  );
}
