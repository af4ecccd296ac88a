import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { IconButton, Text } from '../ui';
import { Darkroom } from './Darkroom';
import { Picture } from './Picture';

export function PhotoViewer({ photos, startAt = 0, onClose }) {
  const { t } = useTranslation();
  const [wanted, setWanted] = useState(startAt);

  const total = photos.length;
  const index = Math.min(wanted, total - 1);
  const { uri, label, caption } = photos[index] ?? {};
  const turn = (step) => setWanted((index + step + total) % total);

  const controls = total > 1 && (
    <>
      <IconButton
        icon="chevron-left"
        label={t('Previous photo')}
        size={48}
        onPress={() => turn(-1)}
      />
      <Text variant="label" aria-live="polite">
        {t('{{number}} of {{total}}', { number: index + 1, total })}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('Next photo')}
        size={48}
        onPress={() => turn(1)}
      />
    </>
  );

  return (
    <Darkroom
      title={caption ?? label ?? t('Photo')}
      onClose={onClose}
      controls={controls}
    >
      <ScrollView
        key={index}
        maximumZoomScale={4}
        contentContainerStyle={styles.zoom}
      >
        <Picture uri={uri} label={label} fit="contain" />
      </ScrollView>
    </Darkroom>
  );
}

const styles = StyleSheet.create({
  zoom: { flex: 1 },
});
