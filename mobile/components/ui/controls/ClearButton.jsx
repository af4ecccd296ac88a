import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

export function ClearButton({ onPress }) {
  const { t } = useTranslation();

  return (
    <IconButton icon="close-circle" label={t('Clear')} onPress={onPress} />
  );
}
