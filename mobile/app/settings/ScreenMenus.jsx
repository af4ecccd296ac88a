import { msg } from '@curbloop/domain/language';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow, Menu } from '../../components/ui';
import { useScreenLink, useScreens } from '../../hooks/navigation';
import { useSignOut } from '../../hooks/settings';

const MORE_GROUPS = {
  work: msg('Daily work'),
  money: msg('Money'),
  growth: msg('Growth'),
  general: msg('General'),
};

function ScreenRow({ screen }) {
  const { t } = useTranslation();
  const { label, icon, badge, onPress } = useScreenLink(
    screen,
    useNavigation(),
  );
  const { hint, tone } = screen.menu;

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={label}
      hint={hint && t(hint)}
      trailing={badge > 0 && <Badge count={badge} />}
      onPress={onPress}
    />
  );
}

/** The screens whose `menu` names a group, as one card of rows. */
export function ScreenMenu({ group, title }) {
  const screens = useScreens()
    .filter(({ menu }) => menu?.group === group)
    .sort((a, b) => (a.menu.order ?? 0) - (b.menu.order ?? 0));

  return (
    <Menu title={title}>
      {screens.map((screen) => (
        <ScreenRow key={screen.name} screen={screen} />
      ))}
    </Menu>
  );
}

/** Everything that has no tab, then Sign out. */
export function MoreMenus() {
  const { t } = useTranslation();
  const signOut = useSignOut();

  return (
    <>
      {Object.entries(MORE_GROUPS).map(([group, title]) => (
        <ScreenMenu key={group} group={group} title={t(title)} />
      ))}

      <Menu>
        <ListRow
          icon="logout"
          title={t('Sign out')}
          chevron={false}
          danger
          onPress={signOut}
        />
      </Menu>
    </>
  );
}
