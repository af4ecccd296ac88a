import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { messagesApi } from '../../services/api/messages';
import { KEEP_OFFLINE } from '../../services/queryClient';
import {
  extendTranscript,
  fetchTranscript,
  transcriptKey,
  trimTranscript,
} from '../../services/transcripts';
import { useMe } from '../data';
import { usePending, useRefused } from '../outbox';
import { withUnsent } from './unsent';

/**
 * A thread's messages, oldest first, with what is still in the outbox. They
 * start at the latest, or at the one numbered `startSeq`. `place` says where
 * the last `jumpTo` led, and counts the jumps. The reader `isAway` while
 * scrolled up from the end.
 */
export function useTranscript(thread, startSeq) {
  const me = useMe();
  const pending = usePending(`thread:${thread.id}`);
  const refused = useRefused(`thread:${thread.id}`);
  const [isAway, setAway] = useState(false);
  const [place, setPlace] = useState({
    seq: startSeq,
    around: startSeq,
    jumps: 0,
  });

  const queryKey = transcriptKey(thread.id, place.around);
  const isOwnThread = !thread.customerId || Boolean(me.customerId);

  const query = useQuery({
    queryKey,
    queryFn: fetchTranscript,
    refetchOnMount: 'always',
    ...(place.around ? { gcTime: 0 } : isOwnThread && KEEP_OFFLINE),
  });
  const extension = useMutation({
    mutationFn: (end) => extendTranscript(queryKey, end),
  });

  useEffect(() => () => trimTranscript(transcriptKey(thread.id)), [thread.id]);

  const { items, hasOlder, hasNewer } = query.data ?? {};
  const messages = useMemo(
    () => withUnsent(items ?? [], [...refused, ...pending], me),
    [items, refused, pending, me],
  );

  // One's own messages are never unread, so sending one moves no mark.
  const lastToRead =
    items?.findLast(({ senderId }) => senderId !== me.userId) ?? items?.[0];

  const extend = (end) => () => {
    if (query.data?.[end] && !extension.isPending) extension.mutate(end);
  };

  /** With no `seq`, goes to the latest. */
  function jumpTo(seq) {
    const isLoaded = items?.some((message) => message.seq === seq);

    setAway(false);
    setPlace({
      seq,
      around: isLoaded ? place.around : seq,
      jumps: place.jumps + 1,
    });
  }

  return {
    query,
    messages,
    seqToRead: lastToRead?.seq ?? 0,
    hasOlder,
    hasNewer,
    isExtending: extension.isPending,
    loadOlder: extend('hasOlder'),
    loadNewer: extend('hasNewer'),
    place,
    jumpTo,
    isAway,
    setAway,
    showLatest: () => (isAway || hasNewer || place.seq) && jumpTo(),
  };
}

export const usePins = (thread) =>
  useQuery({
    queryKey: ['pins', thread.id],
    queryFn: () => messagesApi.list(thread.id, { pinned: true, limit: 200 }),
    enabled: Boolean(useMe().memberId),
    ...(!thread.customerId && KEEP_OFFLINE),
  }).data?.items ?? [];
