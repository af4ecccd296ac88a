import { useEffect, useEffectEvent } from 'react';

import { onRealtime } from '../../services/realtime';

/** Hears a server event while mounted. `connect` follows every gap. */
export function useRealtime(event, handler) {
  const onEvent = useEffectEvent(handler);

  useEffect(() => onRealtime(event, (payload) => onEvent(payload)), [event]);
}
