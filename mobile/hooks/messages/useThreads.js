import { msg } from '@curbloop/domain/language';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { messagesApi } from '../../services/api/messages';
import { threadsApi } from '../../services/api/threads';
import { KEEP_OFFLINE, queryClient } from '../../services/queryClient';
import { useAction, useMe, usePagedQuery } from '../data';

const refetch = ['threads'];

/** The filter is `team`, or one of the customer inbox's. */
export const useThreads = (filter) =>
  usePagedQuery(
    ['threads', 'list', filter],
    (page) =>
      threadsApi.list({
        ...page,
        ...(filter === 'team' ? { kind: 'team' } : { filter }),
      }),
    filter === 'team' ? KEEP_OFFLINE : {},
  );

const listedCopyOf = (id) =>
  queryClient
    .getQueriesData({ queryKey: ['threads', 'list'] })
    .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? [])
    .find((thread) => thread.id === id);

/** Starts from the list's copy, so that a thread opens at once and offline. */
export const useThread = (id) =>
  useQuery({
    queryKey: ['threads', id],
    queryFn: () => threadsApi.get(id),
    enabled: Boolean(id),
    initialData: () => listedCopyOf(id),
    initialDataUpdatedAt: 0,
    gcTime: 0,
  });

export function useCustomerThread(customerId) {
  const isOwn = useMe().customerId === customerId;

  return useQuery({
    queryKey: ['threads', 'customer', customerId],
    queryFn: () => threadsApi.ofCustomer(customerId),
    ...(isOwn && KEEP_OFFLINE),
  });
}

/** Takes `{customerId}` or `{memberId}`, and gives the thread with them. */
export const useFindThread = () =>
  useAction(({ customerId, memberId }) =>
    memberId
      ? threadsApi.openDirect(memberId)
      : threadsApi.ofCustomer(customerId),
  );

/** Counts of `messages`, `customers` and `needsReply`, once they are known. */
export const useUnread = () =>
  useQuery({
    queryKey: ['threads', 'unread'],
    queryFn: threadsApi.unread,
    ...KEEP_OFFLINE,
  }).data ?? {};

export function useMessagesBadge() {
  const { messages = 0, customers = 0 } = useUnread();

  return messages + customers;
}

export const useMessageSearch = (filters) =>
  usePagedQuery(
    ['messages', 'search', filters],
    (page) => messagesApi.search({ ...filters, ...page }),
    { placeholderData: keepPreviousData, gcTime: 0 },
  );

export const useSaveGroup = () =>
  useAction(
    (group) =>
      group.id ? threadsApi.changeGroup(group) : threadsApi.createGroup(group),
    { refetch },
  );

export const useLeaveGroup = (onSuccess) =>
  useAction(threadsApi.leave, {
    refetch: [['threads', 'list']],
    onSuccess,
    done: msg('You left the group'),
  });

export const useMute = () => useAction(threadsApi.mute, { refetch });

export const useSetNeedsReply = () =>
  useAction(threadsApi.setNeedsReply, { refetch });
