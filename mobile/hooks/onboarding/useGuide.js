import { useQuery } from '@tanstack/react-query';

import { onboardingApi } from '../../services/api/onboarding';
import { useAction } from '../data';

/** Its steps are done on other screens, so it is read each time it shows. */
export const useGuide = (isShown) =>
  useQuery({
    queryKey: ['onboarding', 'guide'],
    queryFn: onboardingApi.guide,
    enabled: isShown,
    staleTime: 0,
  });

export const useChangeGuide = () =>
  useAction(onboardingApi.changeGuide, { refetch: [['onboarding', 'guide']] });
