import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';

import { useDebounced } from '../ui';

export const SEARCH_DELAY_MS = 150;

/** The named params. One that is missing is undefined, which clears it. */
export const pickParams = (names, params = {}) =>
  Object.fromEntries(names.map((name) => [name, params[name]]));

/**
 * A searchable list's state. Its URL holds the filters and the open row, and
 * may start a search. What is typed, such as a gift code, stays out of it.
 */
export function useListParams(filterNames) {
  const navigation = useNavigation();
  const { params = {} } = useRoute();
  const [text, setText] = useState(params.q ?? '');

  const q = useDebounced(text, SEARCH_DELAY_MS) || undefined;
  const filter = { ...pickParams(filterNames, params), q };

  return {
    filter,
    isFiltered: Object.values(filter).some(Boolean),
    openId: params.id,
    text,
    setText,
    change: (changes) => navigation.setParams(changes),

    clear() {
      setText('');
      navigation.setParams(pickParams([...filterNames, 'q']));
    },
  };
}
