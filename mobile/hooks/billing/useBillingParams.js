import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';

import { useDebounced } from '../ui';

const SEARCH_DELAY_MS = 150;

const filterIn = ({ status, customerId, from, to } = {}) => ({
  status,
  customerId,
  from,
  to,
});

/** The invoice list's state. All but the typed search lives in its URL. */
export function useBillingParams() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const [text, setText] = useState('');

  const q = useDebounced(text, SEARCH_DELAY_MS) || undefined;
  const filter = { ...filterIn(params), q };

  return {
    filter,
    isFiltered: Object.values(filter).some(Boolean),
    openId: params?.id,
    text,
    setText,
    change: (changes) => navigation.setParams(changes),

    clear() {
      setText('');
      navigation.setParams(filterIn());
    },
  };
}
