import { isOffice } from '@curbloop/domain/roles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonRow } from '../../../components/messages';
import {
  EmptyState,
  ListRow,
  Menu,
  QueryState,
  Segmented,
  Sheet,
} from '../../../components/ui';
import { useMe } from '../../../hooks/data';
import { useTeamQuery } from '../../../hooks/messages';
import { useDisclosure } from '../../../hooks/ui';
import { CustomerPicker } from '../../customers/CustomerPicker';
import { GroupSheet } from './GroupSheet';

function Teammates({ team, onPick }) {
  const { t } = useTranslation();
  const { memberId } = useMe();
  const others = team.filter(({ id }) => id !== memberId);
  const group = useDisclosure();

  if (others.length === 0) {
    return (
      <EmptyState
        compact
        icon="account-multiple-plus-outline"
        title={t("It's just you so far")}
        message={t('People you invite under Staff will show up here.')}
      />
    );
  }

  return (
    <>
      <Menu plain>
        <ListRow
          icon="account-multiple-plus-outline"
          tone="violet"
          title={t('New group')}
          onPress={group.open}
        />
        {others.map((person) => (
          <PersonRow
            key={person.id}
            person={person}
            onPress={() => onPick({ memberId: person.id })}
          />
        ))}
      </Menu>

      <GroupSheet
        visible={group.visible}
        onClose={group.close}
        onSaved={({ id }) => onPick({ threadId: id })}
      />
    </>
  );
}

/** `onPick` gets `{threadId}`, `{memberId}` or `{customerId}`. */
export function NewMessageSheet({ startsWithCustomers, onPick, onClose }) {
  const { t } = useTranslation();
  const { role } = useMe();
  const team = useTeamQuery();
  const [isForCustomer, setForCustomer] = useState(startsWithCustomers);

  function pick(target) {
    onClose();
    onPick(target);
  }

  return (
    <Sheet title={t('New message')} onClose={onClose}>
      {isOffice(role) && (
        <Segmented
          label={t('Who it is for')}
          options={[
            { value: false, label: t('Team') },
            { value: true, label: t('Customer') },
          ]}
          value={isForCustomer}
          onChange={setForCustomer}
        />
      )}

      {isForCustomer ? (
        <CustomerPicker onPick={({ id }) => pick({ customerId: id })} />
      ) : (
        <QueryState query={team} compact>
          {({ items }) => <Teammates team={items} onPick={pick} />}
        </QueryState>
      )}
    </Sheet>
  );
}
