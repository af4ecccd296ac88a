import { useTranslation } from 'react-i18next';

import { PhotoGrid } from '../photos';

export function VisitPhotos({ job }) {
  const { t } = useTranslation();

  function describe({ url, isBefore }) {
    if (job.status === 'skipped')
      return { uri: url, label: t('What the driver found') };

    return isBefore
      ? { uri: url, caption: t('Before'), label: t('The bins before cleaning') }
      : { uri: url, caption: t('After'), label: t('The bins after cleaning') };
  }

  return <PhotoGrid photos={job.photos.map(describe)} />;
}
