import { useTranslation } from 'react-i18next';

import { useLayout } from '../../hooks/ui';
import { Button, IconButton } from '../ui';

export const SMALL_PHONE = 380;

/** Swaps a phone between the list and the map. */
export function ViewToggle({ showsMap, onChange }) {
  const { t } = useTranslation();
  const Control = useLayout().width < SMALL_PHONE ? IconButton : Button;

  return (
    <Control
      variant="tinted"
      icon={showsMap ? 'format-list-numbered' : 'map-outline'}
      label={showsMap ? t('List') : t('Map')}
      onPress={() => onChange(showsMap ? 'list' : 'map')}
    />
  );
}
