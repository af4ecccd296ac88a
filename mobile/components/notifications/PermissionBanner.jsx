import { useTranslation } from 'react-i18next';

import { Banner } from '../ui';

/** For a device whose alerts are `askable` or `blocked`. */
export function PermissionBanner({ state, ask, openSettings }) {
  const { t } = useTranslation();

  if (state === 'askable') {
    return (
      <Banner
        icon="bell-ring-outline"
        message={t('Get an alert on this device when something new comes in.')}
        action={{ label: t('Turn on alerts'), onPress: ask }}
      />
    );
  }

  return (
    <Banner
      tone="muted"
      icon="bell-off-outline"
      message={t(
        "Alerts are off on this device, so we check for what's new each time you open the app.",
      )}
      action={
        openSettings && { label: t('Open settings'), onPress: openSettings }
      }
    />
  );
}
