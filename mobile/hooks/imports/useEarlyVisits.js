import { msg } from '@curbloop/domain/language';
import { useQuery } from '@tanstack/react-query';

import { earlyVisitsApi } from '../../services/api/earlyVisits';
import { useAction } from '../data';

const refetch = ['invoices'];

/** The held invoices of visits before go-live, and what can be done to them. */
export const useEarlyVisits = () => ({
  summary: useQuery({
    queryKey: ['invoices', 'early-visits'],
    queryFn: earlyVisitsApi.get,
  }).data,
  choose: useAction(earlyVisitsApi.update, { refetch }),
  bill: useAction(earlyVisitsApi.bill, { refetch, done: msg('Visits billed') }),
  discard: useAction(earlyVisitsApi.discard, {
    refetch,
    done: msg('Drafts discarded'),
  }),
});
