import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ticketLinksApi } from '../../services/api/ticketLinks';
import { useAction } from '../data';

export function useTicketLink(link) {
  const { t } = useTranslation();
  const queryKey = ['public', 'tickets', link.token];

  return {
    query: useQuery({ queryKey, queryFn: () => ticketLinksApi.get(link) }),
    answer: useAction((input) => ticketLinksApi.answer(link, input), {
      refetch: [queryKey],
      done: (_ticket, { close }) =>
        close ? t('Ticket closed') : t('Answer sent'),
    }),
  };
}
