import { msg } from '@curbloop/domain/language';
import { useQuery } from '@tanstack/react-query';

import { messagesApi } from '../../services/api/messages';
import { KEEP_OFFLINE } from '../../services/queryClient';
import { useAction } from '../data';
import { usePending } from '../outbox';

/** The announcements that wait for whoever is signed in. */
export function useOpenAnnouncements() {
  const pending = usePending('thread');
  const { data } = useQuery({
    queryKey: ['announcements'],
    queryFn: messagesApi.announcements,
    ...KEEP_OFFLINE,
  });

  const isAcknowledged = ({ id }) =>
    pending.some(
      (item) => item.kind === 'acknowledge' && item.messageId === id,
    );

  return data?.items.filter((message) => !isAcknowledged(message)) ?? [];
}

export const useRemind = () =>
  useAction(messagesApi.remind, {
    refetch: ['messages'],
    done: msg('Reminder sent'),
  });
