import { canManageGroup } from '@curbloop/domain/messaging/threads';
import { useTranslation } from 'react-i18next';

import {
  PeopleList,
  THREAD_PURPOSES,
  useWords,
} from '../../../components/messages';
import { ListRow, Menu, Sheet, SwitchField } from '../../../components/ui';
import { useMe } from '../../../hooks/data';
import { useLeaveGroup, useMute } from '../../../hooks/messages';
import { useConfirm, useDisclosure } from '../../../hooks/ui';
import { GroupSheet } from './GroupSheet';

function GroupActions({ thread, onLeft }) {
  const { t } = useTranslation();
  const me = useMe();
  const confirm = useConfirm();
  const editor = useDisclosure();
  const leaveGroup = useLeaveGroup(onLeft);

  async function leave() {
    const isSure = await confirm({
      title: t('Leave {{name}}?', { name: thread.name }),
      message: t("You won't see its messages unless someone adds you again."),
      confirmLabel: t('Leave'),
      danger: true,
    });

    if (isSure) leaveGroup.mutate(thread.id);
  }

  return (
    <>
      <Menu plain>
        {canManageGroup(thread, me) && (
          <ListRow
            icon="pencil-outline"
            title={t('Edit the group')}
            onPress={editor.open}
          />
        )}
        <ListRow
          danger
          icon="logout"
          title={t('Leave the group')}
          onPress={leave}
        />
      </Menu>

      <GroupSheet
        thread={thread}
        visible={editor.visible}
        onClose={editor.close}
      />
    </>
  );
}

export function DetailsSheet({ thread, people, onLeft, visible, onClose }) {
  const { t } = useTranslation();
  const words = useWords();
  const mute = useMute();

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={words.titleOf(thread)}
      subtitle={t(THREAD_PURPOSES[thread.type])}
    >
      <SwitchField
        icon="bell-off-outline"
        label={t('Mute')}
        hint={t('Mentions and announcements still alert you.')}
        value={mute.isPending ? mute.variables.on : thread.muted}
        onChange={(on) => mute.mutate({ id: thread.id, on })}
      />

      <PeopleList title={t('People')} people={people} />

      {thread.type === 'group' && (
        <GroupActions thread={thread} onLeft={onLeft} />
      )}
    </Sheet>
  );
}
