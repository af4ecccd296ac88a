import { useQuery } from '@tanstack/react-query';

import { membersApi } from '../../services/api/members';
import { KEEP_OFFLINE } from '../../services/queryClient';
import { useMe } from '../data';

const NOBODY = [];

/** The team's members, offline too. A customer gets none. */
export function useTeam() {
  const { data } = useQuery({
    queryKey: ['members', 'team'],
    queryFn: membersApi.list,
    enabled: Boolean(useMe().memberId),
    ...KEEP_OFFLINE,
  });

  return data?.items ?? NOBODY;
}
