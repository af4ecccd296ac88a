import { msg } from '@curbloop/domain/language';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { jobsApi } from '../../services/api/jobs';
import { onboardingApi } from '../../services/api/onboarding';
import { useAction, useFormat } from '../data';

const refetch = ['onboarding', 'customers'];

export const useChecklist = (customerId) =>
  useQuery({
    queryKey: ['onboarding', 'customer', customerId],
    queryFn: () => onboardingApi.get(customerId),
  });

export const useSaveNote = () =>
  useAction(onboardingApi.followUp, { refetch, done: msg('Note saved') });

export function useSnooze() {
  const { t } = useTranslation();
  const format = useFormat();

  return useAction(onboardingApi.followUp, {
    refetch,
    done: ({ snoozedUntil }) =>
      snoozedUntil
        ? t('Snoozed until {{date}}', { date: format.date(snoozedUntil) })
        : t('Back in the queue'),
  });
}

export const useWaive = () => useAction(onboardingApi.waive, { refetch });

export const useUnwaive = () => useAction(onboardingApi.unwaive, { refetch });

export const useSendWelcome = () =>
  useAction(onboardingApi.welcome, {
    refetch,
    done: msg('The welcome is on its way'),
  });

export const useRebook = () =>
  useAction(jobsApi.rebook, {
    refetch: [...refetch, 'jobs'],
    done: msg('First visit booked'),
  });
