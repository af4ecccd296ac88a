import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { threadsApi } from '../../services/api/threads';
import { refetchResources } from '../../services/queryClient';
import { useMe, useOnline } from '../data';

const useIsAppInView = () =>
  useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

/** Marks a thread read up to `seq`, but only while someone can be seeing it. */
export function useReadMark(thread, seq) {
  const isFocused = useIsFocused();
  const isInView = useIsAppInView();
  const isOnline = useOnline();
  const readSeq = thread.reads[useMe().userId] ?? 0;

  const isDue = isFocused && isInView && isOnline && seq > readSeq;

  useEffect(() => {
    if (!isDue) return;

    // One that fails is sent again when the connection is back.
    threadsApi.markRead(thread.id, seq).then(
      () => refetchResources([['threads', 'unread']]),
      () => {},
    );
  }, [isDue, thread.id, seq]);
}
