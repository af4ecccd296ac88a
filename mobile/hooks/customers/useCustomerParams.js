import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { pickParams, SEARCH_DELAY_MS } from '../lists';
import { useDebounced } from '../ui';

const FILTER_NAMES = [
  'q',
  'status',
  'segment',
  'zoneId',
  'planId',
  'tag',
  'postcode',
  'cancelReason',
];

/** The customer list's state, all of it in its URL. `text` runs ahead of `q`. */
export function useCustomerParams() {
  const navigation = useNavigation();
  const { params = {} } = useRoute();
  const { q = '' } = params;

  const [text, setText] = useState(q);
  const [seenQ, setSeenQ] = useState(q);
  const settled = useDebounced(text, SEARCH_DELAY_MS);

  // A link or Back changed the search.
  if (q !== seenQ) {
    setSeenQ(q);

    if (q !== settled) setText(q);
  }

  const search = useEffectEvent((typed) => {
    if (typed !== q) navigation.setParams({ q: typed || undefined });
  });

  useEffect(() => search(settled), [settled]);

  return {
    filter: pickParams(FILTER_NAMES, params),
    isFiltered: FILTER_NAMES.some((name) => params[name]),
    sort: params.sort,
    openId: params.id,
    tab: params.tab,
    text,
    setText,
    change: (changes) => navigation.setParams(changes),
    clear: () => navigation.setParams(pickParams(FILTER_NAMES)),
  };
}
