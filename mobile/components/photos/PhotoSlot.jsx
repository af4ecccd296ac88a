import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { makeStyles, useDisclosure } from '../../hooks/ui';
import { IconButton, IconDisc, Spinner, Text, Touchable } from '../ui';
import { Photo } from './Photo';
import { PhotoCapture } from './PhotoCapture';
import { usePhotoSource } from './usePhotoSource';

const HEIGHT = 160;

export function PhotoSlot({
  label,
  uri,
  onPhoto,
  onRemove,
  source = 'camera',
  invalid,
  loading,
  flex,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const capture = useDisclosure();
  const { busyWith, fromLibrary } = usePhotoSource(onPhoto);

  const usesCamera = source === 'camera';

  return (
    <View style={flex && styles.flex}>
      {uri ? (
        <Photo
          uri={uri}
          label={label}
          caption={label}
          height={HEIGHT}
          zoomable
        />
      ) : (
        <Touchable
          feedback="shrink"
          onPress={usesCamera ? capture.open : fromLibrary}
          style={[styles.slot, invalid && styles.invalid]}
        >
          {loading || busyWith ? (
            <Spinner aria-hidden style={styles.spinner} />
          ) : (
            <IconDisc
              icon={usesCamera ? 'camera-plus-outline' : 'image-plus'}
              tone={invalid ? 'error' : 'brand'}
              size={56}
            />
          )}

          <Text variant="strong" align="center">
            {label}
          </Text>
        </Touchable>
      )}

      {!!uri && onRemove && (
        <IconButton
          icon="close"
          label={t('Remove {{name}}', { name: label })}
          variant="tinted"
          tone="error"
          onPress={onRemove}
          style={styles.remove}
        />
      )}

      <PhotoCapture
        visible={capture.visible}
        title={label}
        onPhoto={onPhoto}
        onClose={capture.close}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  flex: { flex: 1 },
  slot: {
    minHeight: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.md,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.error },
  spinner: { height: 56 },
  remove: { position: 'absolute', top: 6, right: 6 },
}));
