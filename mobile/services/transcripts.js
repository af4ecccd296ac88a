import {
  isBehind,
  latestOf,
  withChanges,
  withLiveMessage,
  withPage,
} from '@curbloop/domain/messaging/transcript';

import { messagesApi } from './api/messages';
import { queryClient } from './queryClient';

const PAGE_SIZE = 50;
const MOST_CHANGES = 200;

/** Photos' links last an hour, and catching up doesn't renew them. */
const RELOAD_AFTER_MS = 50 * 60_000;

/** A thread's latest messages, or those around the one numbered `seq`. */
export const transcriptKey = (threadId, seq) => [
  'messages',
  threadId,
  seq ?? 'latest',
];

async function load([, threadId, seq]) {
  const isLatest = seq === 'latest';
  const afterSeq = isLatest ? undefined : Math.max(0, seq - PAGE_SIZE / 2);
  const page = await messagesApi.list(threadId, { afterSeq, limit: PAGE_SIZE });
  const hasMore = Boolean(page.nextCursor);

  return {
    items: [...page.items].sort((a, b) => a.seq - b.seq),
    revision: page.revision,
    hasOlder: isLatest ? hasMore : afterSeq > 0,
    hasNewer: !isLatest && hasMore,
    loadedAt: Date.now(),
  };
}

/** Opening a thread, reconnecting and noticing a gap all come here. */
export async function fetchTranscript({ queryKey }) {
  const held = queryClient.getQueryData(queryKey);

  if (!held || Date.now() - held.loadedAt > RELOAD_AFTER_MS) {
    return load(queryKey);
  }

  const changes = await messagesApi.list(queryKey[1], {
    afterRevision: held.revision,
    limit: MOST_CHANGES,
  });

  if (changes.nextCursor) return load(queryKey);

  return withChanges(queryClient.getQueryData(queryKey) ?? held, changes);
}

const catchUp = (queryKey) => queryClient.invalidateQueries({ queryKey });

/** Changes the copy without passing off a stale one as fresh. */
function amend(queryKey, change) {
  const { isInvalidated, dataUpdatedAt } =
    queryClient.getQueryState(queryKey) ?? {};

  queryClient.setQueryData(queryKey, (held) => held && change(held), {
    updatedAt: dataUpdatedAt,
  });

  if (isInvalidated) {
    queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
  }
}

/** Loads one more page at the `hasOlder` or `hasNewer` end. */
export async function extendTranscript(queryKey, end) {
  const edgeOf = (transcript) =>
    transcript?.items.at(end === 'hasOlder' ? 0 : -1)?.seq;

  const edge = edgeOf(queryClient.getQueryData(queryKey));
  const page = await messagesApi.list(queryKey[1], {
    [end === 'hasOlder' ? 'beforeSeq' : 'afterSeq']: edge,
    limit: PAGE_SIZE,
  });
  const held = queryClient.getQueryData(queryKey);

  // It was reloaded or trimmed meanwhile, and the page would leave a hole.
  if (edgeOf(held) !== edge) return;

  amend(queryKey, () => withPage(held, end, page));

  if (page.revision !== held.revision) await catchUp(queryKey);
}

/** Keeps what is saved for offline use small. */
export const trimTranscript = (queryKey) =>
  amend(queryKey, (held) => latestOf(held, PAGE_SIZE));

async function takeInto({ queryKey, state }, message) {
  // A load that is under way may have been read before this message.
  if (state.fetchStatus === 'fetching') {
    await queryClient.refetchQueries({ queryKey }, { cancelRefetch: false });
  }

  const held = queryClient.getQueryData(queryKey);

  if (!held) return;

  if (isBehind(held, message)) await catchUp(queryKey);
  else amend(queryKey, () => withLiveMessage(held, message));
}

/** Puts a new or changed message from the socket into its transcripts. */
export function takeLiveMessage(message) {
  const queryKey = ['messages', message.threadId];

  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    takeInto(query, message);
  }
}
