import { msg } from '@curbloop/domain/language';
import { useQuery } from '@tanstack/react-query';

import { invitesApi } from '../../services/api/invites';
import { membersApi } from '../../services/api/members';
import { useAction } from '../data';

export const useMembers = () =>
  useQuery({ queryKey: ['members'], queryFn: membersApi.list });

export const useUpdateMember = () =>
  useAction(membersApi.update, {
    refetch: ['members', 'me'],
    done: msg('Changes saved'),
  });

export const useRemoveMember = () =>
  useAction(membersApi.remove, {
    refetch: ['members', 'routes', 'jobs'],
    done: msg('Removed from the team'),
  });

export const useInvites = () =>
  useQuery({ queryKey: ['invites'], queryFn: invitesApi.list });

export const useSendInvite = () =>
  useAction(invitesApi.create, {
    refetch: ['invites'],
    done: msg('Invite sent'),
  });

export const useResendInvite = () =>
  useAction(invitesApi.resend, {
    refetch: ['invites'],
    done: msg('Invite sent again'),
  });

export const useWithdrawInvite = () =>
  useAction(invitesApi.withdraw, {
    refetch: ['invites'],
    done: msg('Invite withdrawn'),
  });
