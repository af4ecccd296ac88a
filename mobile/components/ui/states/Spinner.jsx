import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useInk } from '../display/useInk';

export function Spinner({ label, ...rest }) {
  const { t } = useTranslation();
  const ink = useInk('brand');

  return (
    <ActivityIndicator
      aria-label={label ?? t('Loading')}
      color={ink}
      {...rest}
    />
  );
}
