import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionMenu, IconButton } from '../../components/ui';
import { useMe } from '../../hooks/data';
import { useMute, useSetNeedsReply } from '../../hooks/messages';
import { useDisclosure, useLinks } from '../../hooks/ui';
import { DetailsSheet } from './sheets/DetailsSheet';
import { SearchSheet } from './sheets/SearchSheet';

function CustomerMenu({ thread }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { callPhone } = useLinks();
  const setNeedsReply = useSetNeedsReply();
  const mute = useMute();
  const { id, name, phone, customerId, needsReply, muted } = thread;

  const actions = [
    {
      label: t('Open the customer'),
      icon: 'account-outline',
      onPress: () => navigation.navigate('Customer', { id: customerId }),
    },
    phone && {
      label: t('Call'),
      icon: 'phone-outline',
      onPress: () => callPhone(phone),
    },
    {
      label: needsReply ? t('No reply needed') : t('Mark as needing a reply'),
      icon: needsReply ? 'message-check-outline' : 'message-alert-outline',
      onPress: () => setNeedsReply.mutate({ id, on: !needsReply }),
    },
    {
      label: muted ? t('Unmute') : t('Mute'),
      icon: muted ? 'bell-outline' : 'bell-off-outline',
      onPress: () => mute.mutate({ id, on: !muted }),
    },
  ];

  return <ActionMenu title={name} actions={actions} />;
}

/** The buttons in a conversation's header, and what they open. */
export function ThreadActions({ thread, people, onJump, onLeft }) {
  const { t } = useTranslation();
  const { callPhone } = useLinks();
  const me = useMe();
  const search = useDisclosure();
  const details = useDisclosure();

  return (
    <>
      <IconButton
        icon="magnify"
        label={t('Search this conversation')}
        onPress={search.open}
      />
      <SearchSheet
        threadId={thread.id}
        onJump={onJump}
        visible={search.visible}
        onClose={search.close}
      />

      {thread.kind === 'team' && (
        <>
          <IconButton
            icon="information-outline"
            label={t('People and settings')}
            onPress={details.open}
          />
          <DetailsSheet
            thread={thread}
            people={people}
            onLeft={onLeft}
            visible={details.visible}
            onClose={details.close}
          />
        </>
      )}

      {thread.kind === 'customer' && !me.customerId && (
        <CustomerMenu thread={thread} />
      )}

      {!!me.customerId && !!thread.phone && (
        <IconButton
          icon="phone-outline"
          label={t('Call {{name}}', { name: thread.name })}
          onPress={() => callPhone(thread.phone)}
        />
      )}
    </>
  );
}
