import { useQuery } from '@tanstack/react-query';

import { membersApi } from '../../services/api/members';
import { KEEP_OFFLINE } from '../../services/queryClient';
import { useMe } from '../data';

const NOBODY = [];

export const useTeamQuery = () =>
  useQuery({
    queryKey: ['members', 'team'],
    queryFn: membersApi.list,
    enabled: Boolean(useMe().memberId),
    ...KEEP_OFFLINE,
  });

/** The team's members, offline too. A customer gets none. */
export const useTeam = () => useTeamQuery().data?.items ?? NOBODY;
