import { passwordChangeInput } from '@curbloop/domain/schemas/accounts';
import { useTranslation } from 'react-i18next';

import { useZodForm } from '../../hooks/ui';
import { FormSheet, PasswordField } from '../ui';

export function PasswordSheet({ hasPassword, ...sheet }) {
  const { t } = useTranslation();
  const form = useZodForm(passwordChangeInput, {
    currentPassword: '',
    password: '',
  });

  return (
    <FormSheet
      {...sheet}
      size="small"
      title={hasPassword ? t('Change password') : t('Set a password')}
      form={form}
      submitLabel={t('Save password')}
    >
      {hasPassword && (
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t('Current password')}
        />
      )}

      <PasswordField
        control={form.control}
        name="password"
        label={t('New password')}
        hint={t('At least 8 characters')}
        isNew
      />
    </FormSheet>
  );
}
