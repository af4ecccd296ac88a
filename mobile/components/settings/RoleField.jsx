import { msg } from '@curbloop/domain/language';
import { useTranslation } from 'react-i18next';

import { useFormField } from '../../hooks/ui';
import { ROLE_LABELS } from '../../utils/roleLabels';
import { ChoiceCard, Stack, Text } from '../ui';

const TEAM_ROLES = [
  {
    role: 'driver',
    icon: 'truck-outline',
    hint: msg('Works their own routes. Sees no prices or invoices.'),
  },
  {
    role: 'staff',
    icon: 'headset',
    hint: msg('Runs customers, routes and billing. Changes no prices.'),
  },
];

export function RoleField({ control }) {
  const { t } = useTranslation();
  const { value, onChange } = useFormField(control, 'role');

  return (
    <Stack gap="sm" role="radiogroup" aria-label={t('Role')}>
      <Text variant="label">{t('Role')}</Text>

      {TEAM_ROLES.map(({ role, icon, hint }) => (
        <ChoiceCard
          key={role}
          icon={icon}
          title={t(ROLE_LABELS[role])}
          hint={t(hint)}
          selected={value === role}
          onPress={() => onChange(role)}
        />
      ))}
    </Stack>
  );
}
