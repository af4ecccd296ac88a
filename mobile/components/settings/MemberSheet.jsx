import { memberChanges } from '@curbloop/domain/schemas/accounts';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { useZodForm } from '../../hooks/ui';
import { FormSheet, TextField } from '../ui';
import { RoleField } from './RoleField';

export function MemberSheet({ member, ...sheet }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isOwner = member.role === 'owner';

  const form = useZodForm(memberChanges, {
    name: member.name,
    phone: format.phone(member.phone ?? ''),
    truckName: member.truckName ?? '',
    role: isOwner ? undefined : member.role,
  });
  const { control } = form;

  return (
    <FormSheet
      {...sheet}
      title={member.name}
      subtitle={member.email}
      form={form}
      submitLabel={t('Save')}
    >
      <TextField
        control={control}
        name="name"
        kind="name"
        autoComplete="off"
        label={t('Name')}
      />
      <TextField
        control={control}
        name="phone"
        kind="phone"
        autoComplete="off"
        label={t('Mobile phone')}
      />
      <TextField
        control={control}
        name="truckName"
        label={t('Truck name')}
        hint={t('Their routes go by this name.')}
      />
      {!isOwner && <RoleField control={control} />}
    </FormSheet>
  );
}
