import { useTranslation } from 'react-i18next';

import * as links from '../../services/device/links';
import { toast } from '../../stores/feedback';

/** Hands over to the phone, mail or maps app, and says so if there is none. */
export function useLinks() {
  const { t } = useTranslation();

  const explained = (open) => (target) =>
    open(target).catch(() =>
      toast.error(t('No app on this device can open that.')),
    );

  return {
    callPhone: explained(links.callPhone),
    writeEmail: explained(links.writeEmail),
    openLink: explained(links.openLink),
    navigateTo: explained(links.navigateTo),
  };
}
