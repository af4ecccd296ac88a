import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useOnline } from '../../hooks/data';
import { mediaUrl } from '../../utils/mediaUrl';
import { Icon, Stack } from '../ui';

/** An image that fills its parent, or a sign that it could not be loaded. */
export function Picture({ uri, label, fit = 'cover' }) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const [failed, setFailed] = useState(null);

  // A picture that failed is tried again when the connection changes.
  const attempt = `${uri} ${isOnline}`;

  if (!uri) return null;

  if (attempt === failed) {
    return (
      <Stack flex align="center" justify="center">
        <Icon
          name="image-off-outline"
          size={28}
          tone="muted"
          label={t("This photo didn't load")}
        />
      </Stack>
    );
  }

  // A link's signature changes, but the photo behind it never does.
  const [cacheKey] = uri.split('?');

  return (
    <Image
      source={{ uri: mediaUrl(uri), cacheKey }}
      recyclingKey={cacheKey}
      accessibilityLabel={label ?? t('Photo')}
      contentFit={fit}
      onError={() => setFailed(attempt)}
      style={StyleSheet.absoluteFill}
    />
  );
}
