import { msg } from '@curbloop/domain/language';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { customersApi } from '../../services/api/customers';
import { portalApi } from '../../services/api/portal';
import { KEEP_OFFLINE, refetchResources } from '../../services/queryClient';
import { signOut } from '../../stores/session';
import { useAction } from '../data';

const refetch = ['portal', 'customers', 'subscriptions', 'jobs', 'onboarding'];

export const useHome = () =>
  useQuery({ queryKey: ['portal'], queryFn: portalApi.home, ...KEEP_OFFLINE });

export const useChangeBins = () =>
  useAction(portalApi.changeBins, {
    refetch,
    done: msg('Bins saved'),
    // A refusal may be over a new price, which the sheet must then show.
    onError() {
      refetchResources(['customers']);
    },
  });

export const useChangeConsent = () =>
  useAction(portalApi.changeConsent, { refetch, done: msg('Changes saved') });

export const useChangeDetails = () =>
  useAction(customersApi.update, {
    refetch: [...refetch, 'me'],
    done: msg('Changes saved'),
  });

export const useMoveCheck = () => useAction(portalApi.checkMove);

export function useMove() {
  const { t } = useTranslation();

  return useAction(portalApi.move, {
    refetch,
    done: ({ customer }) =>
      t('Your address is now {{address}}', { address: customer.streetLine }),
  });
}

export const useDeleteAccount = () =>
  useAction(portalApi.deleteAccount, {
    onSuccess: signOut,
    done: msg('Your account was deleted'),
  });
