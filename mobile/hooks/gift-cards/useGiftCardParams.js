import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';

import { useDebounced } from '../ui';

/** The list's state. Its URL may start a search, and holds all the rest. */
export function useGiftCardParams() {
  const { setParams } = useNavigation();
  const { id, stage, batchId, q: firstText = '' } = useRoute().params ?? {};
  const [text, setText] = useState(firstText);

  const q = useDebounced(text) || undefined;

  return {
    filter: { stage, batchId, q },
    openId: id,
    text,
    setText,
    change: setParams,

    clear() {
      setText('');
      setParams({ stage: undefined, batchId: undefined, q: undefined });
    },
  };
}
