import { isOffice } from '@curbloop/domain/roles';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { KeyboardFrame } from '../../components/messages';
import { HeaderButton } from '../../components/navigation';
import { EmptyState, Screen, SearchBar, SplitView } from '../../components/ui';
import { useMe } from '../../hooks/data';
import { useFindThread, useThread } from '../../hooks/messages';
import { useDisclosure, useLayout } from '../../hooks/ui';
import { LoadedThread } from './Conversation';
import { SearchResults } from './SearchResults';
import { NewMessageSheet } from './sheets/NewMessageSheet';
import { INBOX_FILTERS, ThreadList } from './ThreadList';

const NO_TARGET = {
  threadId: undefined,
  seq: undefined,
  customerId: undefined,
  memberId: undefined,
};

/**
 * Opens `{threadId, seq}`, `{customerId}` or `{memberId}`: beside the list where
 * there is room, and otherwise over it. A link's params are opened the same way.
 */
function useOpenThread(params, navigation) {
  const { isWide } = useLayout();
  const findThread = useFindThread();

  function open({ threadId, seq, customerId, memberId }) {
    if (customerId || memberId) {
      findThread.mutate(
        { customerId, memberId },
        { onSuccess: ({ id }) => open({ threadId: id }) },
      );
    } else if (isWide) {
      navigation.setParams({ ...NO_TARGET, threadId, seq });
    } else {
      navigation.setParams(NO_TARGET);
      navigation.navigate('Conversation', { id: threadId, seq });
    }
  }

  const linked =
    params.customerId ?? params.memberId ?? (!isWide && params.threadId);
  const followLink = useEffectEvent(() => open(params));

  useEffect(() => {
    if (linked) followLink();
  }, [linked]);

  return open;
}

function filterOf(asked, thread) {
  if (asked) return Object.hasOwn(INBOX_FILTERS, asked) ? asked : 'team';

  return thread?.customerId ? 'conversations' : 'team';
}

export function Messages({ route: { params = {} }, navigation }) {
  const { t } = useTranslation();
  const { role } = useMe();
  const { isWide } = useLayout();
  const open = useOpenThread(params, navigation);
  const newMessage = useDisclosure();
  const [search, setSearch] = useState('');

  const selectedId = isWide ? params.threadId : undefined;
  const selected = useThread(selectedId);
  const filter = isOffice(role)
    ? filterOf(params.filter, selected.data)
    : 'team';

  const list = (
    <>
      <SearchBar
        value={search}
        onChange={setSearch}
        maxLength={200}
        placeholder={t('Search messages')}
      />

      {search.trim() ? (
        <SearchResults
          text={search}
          onPick={({ threadId, seq }) => open({ threadId, seq })}
        />
      ) : (
        <ThreadList
          filter={filter}
          onFilter={(next) => navigation.setParams({ filter: next })}
          selectedId={selectedId}
          onOpen={open}
        />
      )}
    </>
  );

  return (
    <KeyboardFrame>
      <Screen
        title={t('Messages')}
        width="full"
        scroll={false}
        avoidKeyboard={false}
        actions={
          <HeaderButton
            icon="square-edit-outline"
            label={t('New message')}
            onPress={newMessage.open}
          />
        }
      >
        <SplitView
          list={list}
          listWidth={360}
          detail={
            selectedId && (
              <LoadedThread
                isPane
                query={selected}
                seq={params.seq}
                onLeft={() => navigation.setParams(NO_TARGET)}
              />
            )
          }
          placeholder={
            <EmptyState
              icon="forum-outline"
              title={t('Choose a conversation')}
              message={t('Or start one with New message.')}
            />
          }
        />

        {newMessage.visible && (
          <NewMessageSheet
            startsWithCustomers={filter !== 'team'}
            onPick={open}
            onClose={newMessage.close}
          />
        )}
      </Screen>
    </KeyboardFrame>
  );
}
