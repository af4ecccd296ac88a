import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderButton } from '../../components/navigation';
import { InviteSheet, MemberSheet, PersonRow } from '../../components/settings';
import { EmptyState, Menu, QueryState, Screen } from '../../components/ui';
import {
  useInvites,
  useMembers,
  useRemoveMember,
  useResendInvite,
  useSendInvite,
  useUpdateMember,
  useWithdrawInvite,
} from '../../hooks/settings';
import { useConfirm, useDisclosure, useLinks } from '../../hooks/ui';

function Members({ members }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { callPhone } = useLinks();
  const updateMember = useUpdateMember();
  const removeMember = useRemoveMember();
  const [editing, setEditing] = useState(null);

  async function remove({ id, name }) {
    const agreed = await confirm({
      title: t('Remove {{name}}?', { name }),
      message: t(
        'They are signed out at once, and their open stops need a new route. Their messages stay.',
      ),
      confirmLabel: t('Remove'),
      danger: true,
    });

    if (agreed) removeMember.mutate(id);
  }

  const actionsFor = (member) => [
    {
      label: t('Edit'),
      icon: 'pencil-outline',
      onPress: () => setEditing(member),
    },
    member.phone && {
      label: t('Call'),
      icon: 'phone-outline',
      onPress: () => callPhone(member.phone),
    },
    member.role !== 'owner' && {
      label: t('Remove from the team'),
      icon: 'account-remove-outline',
      danger: true,
      onPress: () => remove(member),
    },
  ];

  return (
    <>
      <Menu title={t('Team')}>
        {members.map((member) => (
          <PersonRow
            key={member.id}
            person={member}
            actions={actionsFor(member)}
            onPress={() => setEditing(member)}
          />
        ))}
      </Menu>

      {editing && (
        <MemberSheet
          member={editing}
          onSubmit={(changes) =>
            updateMember.mutateAsync({ id: editing.id, ...changes })
          }
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}

function Invites({ invites }) {
  const { t } = useTranslation();
  const resend = useResendInvite();
  const withdraw = useWithdrawInvite();

  const actionsFor = ({ id }) => [
    {
      label: t('Send again'),
      icon: 'email-sync-outline',
      onPress: () => resend.mutate(id),
    },
    {
      label: t('Withdraw invite'),
      icon: 'email-remove-outline',
      danger: true,
      onPress: () => withdraw.mutate(id),
    },
  ];

  return (
    <Menu title={t('Waiting to accept')}>
      {invites.map((invite) => (
        <PersonRow
          key={invite.id}
          person={invite}
          actions={actionsFor(invite)}
        />
      ))}
    </Menu>
  );
}

export function Staff() {
  const { t } = useTranslation();
  const members = useMembers();
  const invites = useInvites();
  const sendInvite = useSendInvite();
  const sheet = useDisclosure();

  const isAlone =
    members.data?.items.length === 1 && invites.data?.items.length === 0;

  return (
    <Screen
      title={t('Staff')}
      subtitle={t('Your office and drivers')}
      actions={
        <HeaderButton icon="plus" label={t('Invite')} onPress={sheet.open} />
      }
      onRefresh={() => Promise.all([members.refetch(), invites.refetch()])}
    >
      <QueryState query={members}>
        {({ items }) => <Members members={items} />}
      </QueryState>

      {members.data && (
        <QueryState query={invites} compact>
          {({ items }) => <Invites invites={items} />}
        </QueryState>
      )}

      {isAlone && (
        <EmptyState
          compact
          icon="account-multiple-plus-outline"
          title={t("It's just you so far")}
          message={t(
            'You can drive your own routes, and invite help when you need it.',
          )}
          action={{ label: t('Invite someone'), onPress: sheet.open }}
        />
      )}

      <InviteSheet
        visible={sheet.visible}
        onSubmit={sendInvite.mutateAsync}
        onClose={sheet.close}
      />
    </Screen>
  );
}
