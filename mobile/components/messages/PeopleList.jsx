import { useTranslation } from 'react-i18next';

import { useMe } from '../../hooks/data';
import { useLinks } from '../../hooks/ui';
import { ROLE_LABELS } from '../../utils/roleLabels';
import { Avatar, IconButton, ListRow, Menu, Stack, Text } from '../ui';

export function PersonRow({ person: { name, role, onShift }, ...row }) {
  const { t } = useTranslation();

  return (
    <ListRow
      {...row}
      leading={<Avatar name={name} online={onShift} />}
      title={name}
      hint={onShift ? t('On shift') : t(ROLE_LABELS[role])}
    />
  );
}

/** Members of the team under a heading, each with a button to call them. */
export function PeopleList({ title, people }) {
  const { t } = useTranslation();
  const { callPhone } = useLinks();
  const { memberId } = useMe();

  if (people.length === 0) return null;

  const callButton = ({ id, name, phone }) =>
    Boolean(phone) &&
    id !== memberId && (
      <IconButton
        icon="phone-outline"
        variant="tinted"
        label={t('Call {{name}}', { name })}
        onPress={() => callPhone(phone)}
      />
    );

  return (
    <Stack gap="none">
      <Text variant="label" tone="muted">
        {title}
      </Text>

      <Menu plain>
        {people.map((person) => (
          <PersonRow
            key={person.id}
            person={person}
            action={callButton(person)}
          />
        ))}
      </Menu>
    </Stack>
  );
}
