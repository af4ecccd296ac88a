import { msg } from '@curbloop/domain/language';
import { useQuery } from '@tanstack/react-query';

import { campaignsApi } from '../../services/api/campaigns';
import { serverFailed } from '../../services/queryClient';
import { useAction, usePagedQuery } from '../data';

const refetch = ['campaigns'];

// The server doesn't announce each message of a large send, so screens look.
const LOOK_AGAIN_MS = 3000;

const isSending = (campaign) =>
  Boolean(campaign?.steps.some(({ counts }) => counts.queued > 0));

export const useCampaigns = (kind) =>
  usePagedQuery(['campaigns', { kind }], (page) =>
    campaignsApi.list({ kind, ...page }),
  );

export const useCampaign = (id) =>
  useQuery({
    queryKey: ['campaigns', id],
    queryFn: () => campaignsApi.get(id),
    refetchInterval: (query) =>
      (isSending(query.state.data) || serverFailed(query)) && LOOK_AGAIN_MS,
  });

export const useCreateCampaign = () =>
  useAction(campaignsApi.create, { refetch });

export const useUpdateCampaign = (done = msg('Campaign saved')) =>
  useAction(campaignsApi.update, { refetch, done });

export const useDeleteCampaign = (onSuccess) =>
  useAction(campaignsApi.remove, {
    refetch,
    onSuccess,
    done: msg('Campaign deleted'),
  });
