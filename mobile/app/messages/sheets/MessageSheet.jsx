import {
  canDelete,
  canEdit,
  REACTIONS,
} from '@curbloop/domain/messaging/messages';
import { readersOf } from '@curbloop/domain/messaging/rows';
import { useTranslation } from 'react-i18next';

import { Quote, ReactionPicker } from '../../../components/messages';
import { ActionSheet, Stack, Text } from '../../../components/ui';
import { useFormat, useMe } from '../../../hooks/data';
import {
  useCopyMessage,
  useMessageChanges,
  useTeam,
} from '../../../hooks/messages';
import { useConfirm } from '../../../hooks/ui';

/** Who has read a message, and who reacted how. */
function Audience({ message, thread }) {
  const { t } = useTranslation();
  const people = [...useTeam(), { userId: thread.personId, name: thread.name }];

  const namesOf = (ids) =>
    ids
      .flatMap((id) => people.find(({ userId }) => userId === id)?.name ?? [])
      .join(', ');
  const readers = namesOf(
    readersOf(message, thread).filter(
      (id) => message.kind !== 'note' || id !== thread.personId,
    ),
  );

  return (
    <Stack gap="xs">
      <Text tone="muted">
        {readers
          ? t('Read by {{names}}', { names: readers })
          : t('Nobody has read this yet')}
      </Text>

      {Object.entries(message.reactions).map(([name, ids]) => (
        <Text key={name} tone="muted">
          {`${t(REACTIONS[name])}: ${namesOf(ids)}`}
        </Text>
      ))}
    </Stack>
  );
}

export function MessageSheet({ message, thread, onReply, onEdit, ...sheet }) {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const copy = useCopyMessage();
  const confirm = useConfirm();
  const changes = useMessageChanges();

  async function remove() {
    const isSure = await confirm({
      title: t('Delete this message?'),
      message: t('Everyone will see that a message was deleted.'),
      confirmLabel: t('Delete'),
      danger: true,
    });

    if (isSure) changes.remove(message);
  }

  function react(reaction) {
    changes.toggleReaction(message, reaction);
    sheet.onClose();
  }

  const actions = [
    !thread.isClosed && {
      label: t('Reply'),
      icon: 'reply',
      onPress: () => onReply(message),
    },
    Boolean(message.text) && {
      label: t('Copy'),
      icon: 'content-copy',
      onPress: () => copy(message),
    },
    me.memberId && {
      label: message.pinnedAt ? t('Unpin') : t('Pin to the top'),
      icon: message.pinnedAt ? 'pin-off-outline' : 'pin-outline',
      onPress: () => changes.togglePin(message),
    },
    !thread.isClosed &&
      canEdit(message, me) && {
        label: t('Edit'),
        icon: 'pencil-outline',
        onPress: () => onEdit(message),
      },
    canDelete(message, me, thread) && {
      label: t('Delete'),
      icon: 'trash-can-outline',
      danger: true,
      onPress: remove,
    },
  ];

  return (
    <ActionSheet
      {...sheet}
      title={t('Message')}
      subtitle={format.dateTime(message.sentAt)}
      actions={actions}
    >
      <Quote message={message} />
      <ReactionPicker reactions={message.reactions} onToggle={react} />
      {!!me.memberId && <Audience message={message} thread={thread} />}
    </ActionSheet>
  );
}
