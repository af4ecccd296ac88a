import { useEffect, useLayoutEffect } from 'react';

import { useMe } from '../hooks/data';
import { useProfileSync } from '../hooks/settings';
import { keepAppForOffline } from '../services/device/offlineCopy';
import { startRealtime } from '../services/realtime';
import { openSocket } from '../services/realtime/socket';
import { startOutbox } from '../stores/outbox';
import { extensions } from './registry';

const areaBackgrounds = extensions('Background');

/** All that runs for as long as someone is signed in. */
export function Background({ realtime = openSocket }) {
  const { userId } = useMe();

  useProfileSync();

  // A layout effect, so that the outbox is there for every screen's effects.
  useLayoutEffect(() => startOutbox(userId), [userId]);
  useEffect(() => startRealtime(realtime), [realtime]);

  useEffect(() => {
    keepAppForOffline();
  }, []);

  return areaBackgrounds.map((AreaBackground, index) => (
    <AreaBackground key={index} />
  ));
}
