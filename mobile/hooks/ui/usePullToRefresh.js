import { useState } from 'react';

/** Props for a refresh control that spins only for a pull, not a background fetch. */
export function usePullToRefresh(reload) {
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);

    try {
      await reload();
    } finally {
      setRefreshing(false);
    }
  }

  return { refreshing, onRefresh };
}
