import { msg } from '@curbloop/domain/language';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { referralsApi } from '../../services/api/referrals';
import { useAction, usePagedQuery } from '../data';

export const useReferrals = (filter) =>
  usePagedQuery(['referrals', 'list', filter], (page) =>
    referralsApi.list({ ...filter, ...page }),
  );

export const useReferralSummary = () =>
  useQuery({
    queryKey: ['referrals', 'summary'],
    queryFn: referralsApi.summary,
  });

export const useReferrers = (q) =>
  usePagedQuery(
    ['referrers', 'list', q],
    (page) => referralsApi.referrers({ q, ...page }),
    { placeholderData: keepPreviousData },
  );

export const useReferrer = (customerId) =>
  useQuery({
    queryKey: ['referrers', customerId],
    queryFn: () => referralsApi.referrer(customerId),
  });

export const useSaveRewards = () =>
  useAction(referralsApi.saveRewards, {
    refetch: ['referrals', 'referrers'],
    done: msg('Rewards saved'),
  });

export const useRecordReferral = () =>
  useAction(referralsApi.create, {
    refetch: ['referrals', 'referrers', 'customers'],
    done: msg('Referral recorded'),
  });
