import { useTranslation } from 'react-i18next';

import { Banner } from '../ui';

export function OutsideZonesBanner({ postcode }) {
  const { t } = useTranslation();

  return (
    <Banner
      tone="warning"
      title={t('None of your zones has ZIP {{postcode}}', { postcode })}
      message={t('To serve it, the owner adds it to a zone in Plans & Zones.')}
    />
  );
}
