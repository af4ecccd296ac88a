import { useTranslation } from 'react-i18next';

import { ProfileRow } from '../../components/settings';
import { Screen } from '../../components/ui';
import { useMe } from '../../hooks/data';
import { MoreMenus } from './ScreenMenus';

export function More({ navigation }) {
  const { t } = useTranslation();
  const me = useMe();

  return (
    <Screen variant="home" eyebrow={me.company.name} title={t('More')}>
      <ProfileRow me={me} onPress={() => navigation.navigate('Profile')} />
      <MoreMenus />
    </Screen>
  );
}
