import { inviteInput } from '@curbloop/domain/schemas/accounts';
import { useTranslation } from 'react-i18next';

import { useZodForm } from '../../hooks/ui';
import { FormSheet, TextField } from '../ui';
import { RoleField } from './RoleField';

export function InviteSheet(sheet) {
  const { t } = useTranslation();
  const form = useZodForm(inviteInput, { name: '', email: '', role: 'driver' });

  return (
    <FormSheet
      {...sheet}
      title={t('Invite someone')}
      subtitle={t('They get an email with a link to choose a password.')}
      form={form}
      submitLabel={t('Send invite')}
    >
      <TextField
        control={form.control}
        name="name"
        kind="name"
        autoComplete="off"
        label={t('Name')}
      />
      <TextField
        control={form.control}
        name="email"
        kind="email"
        autoComplete="off"
        label={t('Email')}
      />
      <RoleField control={form.control} />
    </FormSheet>
  );
}
