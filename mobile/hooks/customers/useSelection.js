import { useState } from 'react';

import { toggled } from '../../utils/toggled';

const NOBODY = { isAll: false, ids: [] };

/**
 * Customers picked from a filtered list of `total`. After "select all", `ids`
 * are those left out, and the choice lapses when the filter changes.
 */
export function useSelection(filter, total = 0) {
  const [state, setState] = useState(null);

  const filterKey = JSON.stringify(filter);

  if (state?.isAll && state.filterKey !== filterKey) setState(NOBODY);

  const { isAll, ids } = state ?? NOBODY;

  return {
    isPicking: Boolean(state),
    isEveryone: isAll && ids.length === 0,
    count: isAll ? Math.max(0, total - ids.length) : ids.length,

    /** As the bulk routes take it. */
    request: isAll ? { filter, exceptIds: ids } : { customerIds: ids },

    has: (id) => ids.includes(id) !== isAll,
    toggle: (id) => setState({ isAll, filterKey, ids: toggled(ids, id) }),
    pickAll: () => setState({ isAll: true, ids: [], filterKey }),
    pickNone: () => setState(NOBODY),
    finish: () => setState(null),
  };
}
