import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchBar, Sheet } from '../../../components/ui';
import { SearchResults } from '../SearchResults';

export function SearchSheet({ threadId, onJump, visible, onClose }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');

  function pick({ seq }) {
    onClose();
    onJump(seq);
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      scroll={false}
      title={t('Search this conversation')}
    >
      <SearchBar autoFocus maxLength={200} value={text} onChange={setText} />
      <SearchResults text={text} threadId={threadId} onPick={pick} />
    </Sheet>
  );
}
