import { dotted } from '@curbloop/domain/facts';
import { useTranslation } from 'react-i18next';

import { PagedList } from '../../components/lists';
import { ThreadAvatar, useWords } from '../../components/messages';
import { Avatar, EmptyState, ListRow, Text } from '../../components/ui';
import { useMessageSearch } from '../../hooks/messages';
import { useDebounced } from '../../hooks/ui';

const SEARCH_DELAY_MS = 200;

/** A message out of its place. With its `thread`, it says where that is. */
export function FoundMessage({ message, thread, onPress, card }) {
  const words = useWords();

  // A thread may be named after the sender, who is then shown once.
  const facts = new Set([
    thread && words.titleOf(thread),
    words.senderOf(message),
    words.whenOf(message.sentAt),
  ]);

  return (
    <ListRow
      card={card}
      leading={
        thread ? (
          <ThreadAvatar thread={thread} />
        ) : (
          <Avatar name={message.senderName} />
        )
      }
      onPress={() => onPress(message)}
    >
      <Text variant="caption" tone="muted" numberOfLines={1}>
        {dotted(...facts)}
      </Text>
      <Text numberOfLines={3}>{words.summaryOf(message)}</Text>
    </ListRow>
  );
}

/** Finds text in all the reader's threads, or in the one with `threadId`. */
export function SearchResults({ text, threadId, header, onPick }) {
  const { t } = useTranslation();
  const found = useMessageSearch({
    q: useDebounced(text, SEARCH_DELAY_MS),
    threadId,
  });

  return (
    <PagedList
      query={found}
      label={t('Messages found')}
      header={header}
      renderItem={({ item }) => (
        <FoundMessage
          card
          message={item}
          thread={!threadId && item.thread}
          onPress={onPick}
        />
      )}
      empty={
        <EmptyState
          compact
          icon="magnify"
          title={t('No messages found')}
          message={t('Try fewer words, or just how one begins.')}
        />
      }
    />
  );
}
