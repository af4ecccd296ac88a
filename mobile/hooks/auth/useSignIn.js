import { useNavigation, useRoute } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { authApi } from '../../services/api/auth';
import { openPath } from '../../stores/destination';
import { startSession } from '../../stores/session';
import { useAction } from '../data';

const openInPlace = (path) => openPath(path, { replace: true });

/**
 * Sends a proof, takes up the sign-in and opens `next`. Where the proof fits
 * several logins, `logins` lists them until one is chosen.
 */
function useProof(prove, next = '/', open = openInPlace) {
  const [choice, setChoice] = useState(null);
  const [isEntering, setEntering] = useState(false);

  const attempt = useAction(async (input) => {
    try {
      const signIn = await prove(input);

      await startSession(signIn);
      setEntering(true);
      open(signIn.next ?? next);
    } catch (error) {
      if (error.code !== 'choose_login') throw error;

      setChoice({ input, logins: error.details.logins });
    }
  });

  return {
    submit: attempt.mutateAsync,
    isPending: attempt.isPending,
    isEntering,
    logins: choice?.logins,
    choose: (loginId) => attempt.mutate({ ...choice.input, loginId }),
    cancelChoice: () => setChoice(null),
  };
}

export const usePasswordSignIn = (next) => useProof(authApi.signIn, next);
export const useCodeSignIn = (next) => useProof(authApi.verifyCode, next);
export const usePasswordReset = (next) => useProof(authApi.resetPassword, next);
export const useCreateCompany = () => useProof(authApi.createCompany);
export const useAcceptInvite = () => useProof(authApi.acceptInvite);

/**
 * A link works once, so where it leads goes into the address. A reload while the
 * signed-in code downloads then still arrives there.
 */
export function useRedeemLink() {
  const navigation = useNavigation();
  const { next } = useRoute().params;

  useEffect(() => {
    if (next) openInPlace(next);
  }, [next]);

  return useProof(authApi.redeemLink, '/', (path) =>
    navigation.setParams({ next: path }),
  );
}

export const useSendCode = () => useAction(authApi.sendCode);

export const useInvite = (token) =>
  useQuery({
    queryKey: ['public', 'invites', token],
    queryFn: () => authApi.invite(token),
    staleTime: 'static',
  });
