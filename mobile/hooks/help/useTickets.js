import { msg } from '@curbloop/domain/language';
import { useQuery } from '@tanstack/react-query';

import { ticketsApi } from '../../services/api/tickets';
import { useAction, usePagedQuery } from '../data';

const refetch = ['tickets'];

export const useSupport = () =>
  useQuery({ queryKey: ['support'], queryFn: ticketsApi.support });

export const useTickets = () =>
  usePagedQuery(['tickets', 'list'], (page) =>
    ticketsApi.list({ ...page, limit: 5 }),
  );

export const useTicket = (id) =>
  useQuery({ queryKey: ['tickets', id], queryFn: () => ticketsApi.get(id) });

export const useOpenTicket = () =>
  useAction(ticketsApi.open, { refetch, done: msg('Ticket opened') });

export const useReplyToTicket = () => useAction(ticketsApi.reply, { refetch });

export const useCloseTicket = () =>
  useAction(ticketsApi.close, { refetch, done: msg('Ticket closed') });
