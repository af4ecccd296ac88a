import { useTranslation } from 'react-i18next';

import { usePhotoSource } from '../../../components/photos/usePhotoSource';
import { Button, Row, SwitchField } from '../../../components/ui';
import { useMe } from '../../../hooks/data';
import { useChooseLogo } from '../../../hooks/settings';

export function PictureFields({ control, hasPhoto, upload, onPhoto }) {
  const { t } = useTranslation();
  const { company } = useMe();
  const chooseLogo = useChooseLogo();

  const { fromLibrary } = usePhotoSource((photo) =>
    upload.mutate(photo, { onSuccess: ({ path }) => onPhoto(path) }),
  );

  return (
    <>
      <Row gap="sm" wrap>
        <Button
          variant="tinted"
          size="small"
          icon="image-plus"
          label={hasPhoto ? t('Change photo') : t('Add a photo')}
          loading={upload.isPending}
          onPress={() => fromLibrary()}
        />

        {hasPhoto && (
          <Button
            variant="dangerQuiet"
            size="small"
            label={t('Remove photo')}
            onPress={() => onPhoto(null)}
          />
        )}

        {!company.logoUrl && (
          <Button
            variant="tinted"
            size="small"
            icon="shape-plus-outline"
            label={t('Add a logo')}
            loading={chooseLogo.isPending}
            onPress={() => chooseLogo.mutate()}
          />
        )}
      </Row>

      {!!company.logoUrl && (
        <SwitchField
          control={control}
          name="showLogo"
          label={t('Show your logo')}
        />
      )}
    </>
  );
}
