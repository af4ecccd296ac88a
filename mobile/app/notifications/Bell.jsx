import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/ui';
import { useUnreadCount } from '../../hooks/notifications';

export function Bell() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      icon="bell-outline"
      label={t('Notifications')}
      badge={useUnreadCount()}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
