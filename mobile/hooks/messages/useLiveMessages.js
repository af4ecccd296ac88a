import { queryClient, refetchResources } from '../../services/queryClient';
import { takeLiveMessage } from '../../services/transcripts';
import { useRealtime } from '../realtime';

function takeMessage(message, alsoChanged = []) {
  takeLiveMessage(message);
  refetchResources([
    ['threads', 'list'],
    ['threads', 'unread'],
    ...(message.kind === 'announcement' ? ['announcements'] : []),
    ...alsoChanged,
  ]);
}

const takeReadMark = ({ threadId, userId, seq }) =>
  queryClient.setQueryData(
    ['threads', threadId],
    (thread) =>
      thread && { ...thread, reads: { ...thread.reads, [userId]: seq } },
  );

/** The one place where the socket's message events reach the cache. */
export function useLiveMessages() {
  useRealtime('message.new', takeMessage);
  useRealtime('message.updated', (message) =>
    takeMessage(message, [['pins', message.threadId]]),
  );
  useRealtime('thread.read', takeReadMark);
}
