import { msg } from '@curbloop/domain/language';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { subscriptionsApi } from '../../services/api/subscriptions';
import { useMe } from '../data';
import { useScheduleAction } from './useScheduleAction';

/** A customer's latest subscription, or null. */
export const useSubscription = (customerId) =>
  useQuery({
    queryKey: ['subscriptions', { customerId }],
    queryFn: () => subscriptionsApi.list({ customerId, limit: 1 }),
    select: ({ items }) => items[0] ?? null,
  });

export const usePlanOptions = (customerId) =>
  useQuery({
    queryKey: ['subscriptions', 'options', customerId],
    queryFn: () => subscriptionsApi.options(customerId),
    staleTime: 0,
  });

export const useChoosePlan = () =>
  useScheduleAction(subscriptionsApi.choose, msg('Plan saved'));

export const usePausePlan = () =>
  useScheduleAction(subscriptionsApi.pause, msg('Plan paused'));

/** The Resume button's props. */
export function useResumeAction(customerId) {
  const { t } = useTranslation();
  const resume = useScheduleAction(
    subscriptionsApi.resume,
    msg('Plan resumed'),
  );

  return {
    label: t('Resume'),
    loading: resume.isPending,
    onPress: () => resume.mutate({ customerId }),
  };
}

/** A customer is told by the notice that confirms it. */
export const useCancelPlan = () =>
  useScheduleAction(
    subscriptionsApi.cancel,
    useMe().memberId ? msg('Plan cancelled') : undefined,
  );
