import { profileChanges } from '@curbloop/domain/schemas/accounts';
import { useTranslation } from 'react-i18next';

import { PasswordSheet } from '../../components/settings';
import {
  Card,
  Form,
  ListRow,
  Menu,
  Screen,
  TextField,
} from '../../components/ui';
import { useFormat, useMe } from '../../hooks/data';
import { useLeaveGuard } from '../../hooks/navigation';
import { useChangePassword, useUpdateProfile } from '../../hooks/settings';
import { useDisclosure, useZodForm } from '../../hooks/ui';

function MemberDetails() {
  const { t } = useTranslation();
  const me = useMe();
  const format = useFormat();
  const updateProfile = useUpdateProfile();

  const form = useZodForm(profileChanges, {
    name: me.name,
    phone: format.phone(me.phone ?? ''),
  });

  useLeaveGuard(form.isDirty);

  async function save(changes) {
    await updateProfile.mutateAsync(changes);
    form.reset(form.getValues());
  }

  return (
    <Card>
      <Form form={form} onSubmit={save} submitLabel={t('Save')}>
        <TextField
          control={form.control}
          name="name"
          kind="name"
          icon="account-outline"
          label={t('Your name')}
        />
        <TextField
          control={form.control}
          name="phone"
          kind="phone"
          icon="phone-outline"
          label={t('Mobile phone')}
        />
      </Form>
    </Card>
  );
}

export function Profile({ navigation }) {
  const { t } = useTranslation();
  const me = useMe();
  const changePassword = useChangePassword();
  const passwordSheet = useDisclosure();

  return (
    <Screen title={t('Profile and password')}>
      {me.memberId ? (
        <MemberDetails />
      ) : (
        <Menu>
          <ListRow
            icon="account-outline"
            title={t('Contact details')}
            hint={t('Your name, email and phone')}
            onPress={() => navigation.navigate('Account', { edit: 'contact' })}
          />
        </Menu>
      )}

      <Menu title={t('Signing in')}>
        <ListRow
          icon="email-outline"
          tone="info"
          title={t('Email')}
          hint={me.email}
        />
        <ListRow
          icon="lock-outline"
          tone="violet"
          title={me.hasPassword ? t('Change password') : t('Set a password')}
          hint={t('You can always sign in with an emailed code')}
          onPress={passwordSheet.open}
        />
      </Menu>

      <PasswordSheet
        visible={passwordSheet.visible}
        hasPassword={me.hasPassword}
        onSubmit={changePassword.mutateAsync}
        onClose={passwordSheet.close}
      />
    </Screen>
  );
}
