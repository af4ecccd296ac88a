import { msg } from '@curbloop/domain/language';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { meApi } from '../../services/api/me';
import { usePreferences } from '../../stores/preferences';
import { reloadMe } from '../../stores/session';
import { useAction, useMe, useOnline } from '../data';

/** Keeps `useMe()` fresh, and emails in the language chosen on this device. */
export function useProfileSync() {
  const language = usePreferences((preferences) => preferences.language);
  const saved = useMe().language;
  const isOnline = useOnline();
  const save = useAction(meApi.update, { refetch: ['me'] });

  useQuery({ queryKey: ['me'], queryFn: reloadMe });

  // This doesn't follow `saved`, or two devices would overrule each other.
  const saveLanguage = useEffectEvent(() => {
    if (language !== saved) save.mutate({ language }, { onError: () => {} });
  });

  useEffect(() => {
    if (language && isOnline) saveLanguage();
  }, [language, isOnline]);
}

export const useUpdateProfile = () =>
  useAction(meApi.update, {
    refetch: ['me', 'members'],
    done: msg('Profile saved'),
  });

export const useChangePassword = () =>
  useAction(meApi.changePassword, {
    refetch: ['me', 'devices'],
    done: msg('Password saved'),
  });

export const useDevices = () =>
  useQuery({ queryKey: ['devices'], queryFn: meApi.devices, staleTime: 0 });

export const useSignOutDevice = () =>
  useAction(meApi.signOutDevice, {
    refetch: ['devices'],
    done: msg('Device signed out'),
  });
