import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState, IconButton, Spinner } from '../ui';
import { Darkroom } from './Darkroom';
import { usePhotoSource } from './usePhotoSource';

/** `asking`, then `allowed` or `off`. */
function useCameraAccess() {
  const [access, setAccess] = useState('asking');
  const [, ask] = useCameraPermissions({ get: false });

  useEffect(() => {
    ask().then(
      ({ granted }) => setAccess(granted ? 'allowed' : 'off'),
      () => setAccess('off'),
    );
  }, [ask]);

  return [access, () => setAccess('off')];
}

function Viewfinder({ title, onPhoto, onClose }) {
  const { t } = useTranslation();
  const camera = useRef(null);
  const [access, giveUpOnCamera] = useCameraAccess();
  const [isReady, setReady] = useState(false);
  const [isLit, setLit] = useState(false);

  const source = usePhotoSource(async (photo) => {
    await onPhoto(photo);
    onClose();
  });

  const library = {
    icon: 'image-multiple-outline',
    label: t('Choose from library'),
    loading: source.busyWith === 'library',
    onPress: source.fromLibrary,
  };

  const controls = access !== 'off' && (
    <>
      <IconButton {...library} size={52} />

      <IconButton
        icon="camera"
        label={t('Take photo')}
        variant="filled"
        size={76}
        disabled={!isReady}
        loading={source.busyWith === 'camera'}
        onPress={() => source.fromCamera(camera.current)}
      />

      <IconButton
        icon={isLit ? 'flashlight' : 'flashlight-off'}
        label={isLit ? t('Turn the light off') : t('Turn the light on')}
        size={52}
        disabled={!isReady}
        onPress={() => setLit(!isLit)}
      />
    </>
  );

  return (
    <Darkroom
      title={title ?? t('Take a photo')}
      onClose={onClose}
      controls={controls}
    >
      {access === 'asking' && <Spinner size="large" />}

      {access === 'allowed' && (
        <CameraView
          ref={camera}
          facing="back"
          enableTorch={isLit}
          onCameraReady={() => setReady(true)}
          onMountError={giveUpOnCamera}
          style={StyleSheet.absoluteFill}
        />
      )}

      {access === 'off' && (
        <EmptyState
          icon="camera-off-outline"
          title={t("The camera isn't available")}
          message={t(
            'Choose a photo from your library, or allow the camera in your settings.',
          )}
          action={library}
        />
      )}
    </Darkroom>
  );
}

export function PhotoCapture({ visible = true, ...viewfinder }) {
  return visible ? <Viewfinder {...viewfinder} /> : null;
}
