import { isOffice } from '@curbloop/domain/roles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  EmptyState,
  ListRow,
  Menu,
  Segmented,
  Sheet,
} from '../../../components/ui';
import { useMe } from '../../../hooks/data';
import { useTeam } from '../../../hooks/messages';
import { useDisclosure } from '../../../hooks/ui';
import { ROLE_LABELS } from '../../../utils/roleLabels';
import { CustomerPicker } from '../../customers/CustomerPicker';
import { GroupSheet } from './GroupSheet';

function Teammates({ onPick }) {
  const { t } = useTranslation();
  const { memberId } = useMe();
  const others = useTeam().filter(({ id }) => id !== memberId);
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
        {others.map(({ id, name, role, onShift }) => (
          <ListRow
            key={id}
            leading={<Avatar name={name} online={onShift} />}
            title={name}
            hint={onShift ? t('On shift') : t(ROLE_LABELS[role])}
            onPress={() => onPick({ memberId: id })}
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
        <Teammates onPick={pick} />
      )}
    </Sheet>
  );
}
