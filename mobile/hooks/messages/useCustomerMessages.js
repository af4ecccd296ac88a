import { msg } from '@curbloop/domain/language';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { messagesApi } from '../../services/api/messages';
import { savedRepliesApi } from '../../services/api/savedReplies';
import { useAction, useFormat } from '../data';

const refetch = ['saved-replies'];

export const useSavedReplies = () =>
  useQuery({ queryKey: ['saved-replies'], queryFn: savedRepliesApi.list });

export const useSaveReply = () =>
  useAction(savedRepliesApi.save, { refetch, done: msg('Reply saved') });

export const useRemoveReply = () =>
  useAction(savedRepliesApi.remove, { refetch, done: msg('Reply deleted') });

/** How many customers on a route or a day are still to be served. */
export const useWaitingCount = ({ routeId, date }) =>
  useQuery({
    queryKey: ['jobs', 'waiting', routeId, date],
    queryFn: () => messagesApi.countStops({ routeId, date }),
    enabled: Boolean(routeId || date),
  }).data?.customers;

export function useMessageCustomers() {
  const { t } = useTranslation();
  const format = useFormat();

  return useAction(
    (body) =>
      body.routeId || body.date
        ? messagesApi.sendToStops(body)
        : messagesApi.sendToCustomers(body),
    {
      done: ({ customers }) =>
        t('Sent to {{number}} customers', {
          count: customers,
          number: format.number(customers),
          defaultValue_one: 'Sent to {{number}} customer',
        }),
    },
  );
}
