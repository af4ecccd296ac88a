import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../hooks/ui';
import { pickPhoto, shrinkPhoto } from '../../services/device/photos';

/** Gets a photo from the library or a camera, and says so if that fails. */
export function usePhotoSource(onPhoto) {
  const { t } = useTranslation();
  const toast = useToast();
  const [busyWith, setBusyWith] = useState(null);

  async function deliver(source, getPhoto, failure) {
    setBusyWith(source);

    try {
      const photo = await getPhoto().catch(() => toast.error(failure));

      if (photo) await onPhoto(photo);
    } catch (error) {
      toast.error(error);
    } finally {
      setBusyWith(null);
    }
  }

  return {
    busyWith,

    fromLibrary: () =>
      deliver(
        'library',
        pickPhoto,
        t("We couldn't read that picture. Choose a JPEG or PNG."),
      ),

    fromCamera: (camera) =>
      deliver(
        'camera',
        async () =>
          shrinkPhoto(await camera.takePictureAsync({ imageType: 'jpg' })),
        t("The camera wasn't ready. Try again."),
      ),
  };
}
