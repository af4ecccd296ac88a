import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { onboardingApi } from '../../services/api/onboarding';
import { useAction, usePagedQuery } from '../data';
import { useToast } from '../ui';

export const useQueue = (stage) =>
  usePagedQuery(
    ['onboarding', 'queue', stage],
    (page) => onboardingApi.list({ stage, ...page }),
    {
      placeholderData: keepPreviousData,
    },
  );

export const useQueueSummary = () =>
  useQuery({
    queryKey: ['onboarding', 'summary'],
    queryFn: onboardingApi.summary,
  });

export function useUrgentCount() {
  const counts = useQueueSummary().data?.counts;

  return counts ? counts.at_risk + counts.missed : 0;
}

/** A send to several people, which then says who got it and who didn't. */
function useBulkSend(send) {
  const { t } = useTranslation();
  const toast = useToast();

  function report({ sent, alreadyToday, unreachable, nothingToDo }) {
    const lines = [
      sent &&
        t('Sent to {{count}} customers.', {
          count: sent,
          defaultValue_one: 'Sent to {{count}} customer.',
        }),
      alreadyToday &&
        t('{{count}} already got one today.', {
          count: alreadyToday,
          defaultValue_one: '{{count}} already got one today.',
        }),
      unreachable &&
        t("{{count}} can't be reached by email or text.", {
          count: unreachable,
          defaultValue_one: "{{count}} can't be reached by email or text.",
        }),
      nothingToDo &&
        t('{{count}} had nothing left to do.', {
          count: nothingToDo,
          defaultValue_one: '{{count}} had nothing left to do.',
        }),
    ].filter(Boolean);

    if (lines.length > 0) toast[sent ? 'success' : 'info'](lines.join(' '));
  }

  return useAction(send, { refetch: ['onboarding'], onSuccess: report });
}

export const useRemind = () => useBulkSend(onboardingApi.remind);

export const useImported = (state) =>
  usePagedQuery(
    ['onboarding', 'imported', state],
    (page) => onboardingApi.listImported({ state, ...page }),
    {
      placeholderData: keepPreviousData,
    },
  );

export const useImportedCounts = () =>
  useQuery({
    queryKey: ['onboarding', 'imported-counts'],
    queryFn: onboardingApi.countImported,
    staleTime: 0,
  });

export const useTellImported = () => useBulkSend(onboardingApi.tellImported);
