import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Banner } from '../ui';

const IS_WEB = Platform.OS === 'web';

/** Says why the office can't see a truck that is on shift, and how to mend it. */
export function LocationBanner({ trouble, onShare }) {
  const { t } = useTranslation();

  if (!trouble) return null;

  const words = {
    other_device: {
      message: t("This device isn't sharing your truck's location."),
      action: { label: t('Share it'), onPress: onShare },
    },
    blocked: {
      title: t('Location off'),
      message: t('Allow location so that the office sees your truck.'),
      action: IS_WEB
        ? { label: t('Try again'), onPress: onShare }
        : { label: t('Settings'), onPress: () => openSettings() },
    },
  };

  return (
    <Banner tone="warning" icon="map-marker-off-outline" {...words[trouble]} />
  );
}
