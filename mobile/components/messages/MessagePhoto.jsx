import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useKeptPhoto } from '../../hooks/outbox';
import { radius } from '../../styles';
import { Photo } from '../photos';

/** A message's photo: the device's own copy until it has been sent. */
export function MessagePhoto({ message: { photo, unsent } }) {
  const { t } = useTranslation();
  const keptUri = useKeptPhoto(unsent?.photos[0]?.name);
  const uri = photo?.url ?? keptUri;

  if (!uri) return null;

  return (
    <Photo
      zoomable
      uri={uri}
      width={240}
      label={t('Photo')}
      style={styles.photo}
    />
  );
}

const styles = StyleSheet.create({
  photo: { maxWidth: '100%', marginVertical: 2, borderRadius: radius.sm },
});
