import { useTranslation } from 'react-i18next';

import { useMe } from '../../hooks/data';
import { useLinks } from '../../hooks/ui';
import { ROLE_LABELS } from '../../utils/roleLabels';
import { Avatar, IconButton, ListRow, Menu, Stack, Text } from '../ui';

/** Members of the team under a heading, each with a button to call them. */
export function PeopleList({ title, people }) {
  const { t } = useTranslation();
  const { callPhone } = useLinks();
  const { memberId } = useMe();

  if (people.length === 0) return null;

  return (
    <Stack gap="none">
      <Text variant="label" tone="muted">
        {title}
      </Text>

      <Menu plain>
        {people.map(({ id, name, role, phone, onShift }) => (
          <ListRow
            key={id}
            leading={<Avatar name={name} online={onShift} />}
            title={name}
            hint={onShift ? t('On shift') : t(ROLE_LABELS[role])}
            action={
              Boolean(phone) &&
              id !== memberId && (
                <IconButton
                  icon="phone-outline"
                  variant="tinted"
                  label={t('Call {{name}}', { name })}
                  onPress={() => callPhone(phone)}
                />
              )
            }
          />
        ))}
      </Menu>
    </Stack>
  );
}
