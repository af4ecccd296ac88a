import { onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { deviceLanguage, i18n, showLanguage } from '../../localization';
import { offlineError } from '../../services/api/apiError';
import { setTransport } from '../../services/api/http';
import { watchConnection } from '../../services/connection';
import { reloadOnce } from '../../services/reloadOnce';
import { useDrafts } from '../../stores/drafts';
import { toast } from '../../stores/feedback';
import { usePreferences } from '../../stores/preferences';
import { restoreSession, useSession } from '../../stores/session';

const reloadIfOnline = (error) =>
  onlineManager.isOnline() ? reloadOnce() : Promise.reject(error);

const sayLoadFailed = () =>
  toast.error(
    onlineManager.isOnline()
      ? i18n.t('Something went wrong on our side. Try again later.')
      : offlineError(),
  );

const restoreDevice = () =>
  Promise.allSettled([
    usePreferences.persist.rehydrate(),
    useDrafts.persist.rehydrate(),
    restoreSession(),
  ]);

/** Reads what the device has saved, and says when the app can be drawn. */
export function useStartup(transport) {
  const [isRestored, setRestored] = useState(false);
  const [isReady, setReady] = useState(false);

  const chosen = usePreferences((preferences) => preferences.language);
  const choices = usePreferences(({ languageChoices }) => languageChoices);
  const isSignedIn = useSession(({ me }) => me !== null);
  const language = useSession(
    ({ me }) => chosen ?? me?.language ?? deviceLanguage(),
  );

  useEffect(() => {
    setTransport(transport);
    restoreDevice().then(() => setRestored(true));

    return watchConnection();
  }, [transport]);

  useEffect(() => {
    if (!isRestored) return;

    // A browser fetches a language's words the first time that it is chosen.
    showLanguage(language, { isSignedIn })
      .catch(reloadIfOnline)
      .catch(sayLoadFailed)
      .then(() => setReady(true));
  }, [isRestored, isSignedIn, language, choices]);

  return isReady;
}
