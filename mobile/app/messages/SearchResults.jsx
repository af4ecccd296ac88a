import { useTranslation } from 'react-i18next';

import { PagedList } from '../../components/lists';
import { FoundMessage } from '../../components/messages';
import { EmptyState } from '../../components/ui';
import { useMessageSearch } from '../../hooks/messages';
import { useDebounced } from '../../hooks/ui';

const SEARCH_DELAY_MS = 200;

/** Finds text in all the reader's threads, or in the one with `threadId`. */
export function SearchResults({ text, threadId, onPick }) {
  const { t } = useTranslation();
  const found = useMessageSearch({
    q: useDebounced(text, SEARCH_DELAY_MS),
    threadId,
  });

  return (
    <PagedList
      query={found}
      label={t('Messages found')}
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
