import { audienceOf } from '@curbloop/domain/campaigns/drips';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { campaignsApi } from '../../services/api/campaigns';
import { useAction, useFormat, usePagedQuery } from '../data';

export function useAudienceCount(drip) {
  const filter = audienceOf(drip);

  return useQuery({
    queryKey: ['customers', 'audience', filter],
    queryFn: () => campaignsApi.countAudience(filter),
    placeholderData: keepPreviousData,
  });
}

/** The step's counts are in the key, so the list moves when they do. */
export const useStepMessages = (campaignId, step, status) =>
  usePagedQuery(
    ['campaigns', campaignId, 'messages', step.id, status, step.counts],
    (page) =>
      campaignsApi.messages(campaignId, { stepId: step.id, status, ...page }),
    { placeholderData: keepPreviousData },
  );

export function useSendTest() {
  const { t } = useTranslation();
  const format = useFormat();

  return useAction(campaignsApi.sendTest, {
    done: ({ to }) =>
      t('A test is on its way to {{to}}', { to: format.phone(to) }),
  });
}
