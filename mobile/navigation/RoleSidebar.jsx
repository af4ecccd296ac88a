import { isOffice } from '@curbloop/domain/roles';

import { Sidebar, SidebarItem } from '../components/navigation';
import { useSignOut } from '../hooks/settings';
import { useMe } from '../hooks/data';
import { useScreenLink, useScreens } from '../hooks/navigation';
import { useLayout } from '../hooks/ui';
import { isInSidebar } from './registry';
import { TABS_BY_ROLE } from './tabs';

/** The office's list follows the areas. Other roles get their tabs first. */
function itemsFor(role, screens) {
  const items = screens.filter(isInSidebar);

  if (isOffice(role)) return items;

  return [
    ...TABS_BY_ROLE[role].flatMap((tab) =>
      items.filter(({ name }) => name === tab),
    ),
    ...items.filter(({ tab }) => !tab),
  ];
}

/** The item that a screen lies under: by name, path, menu or area. */
const itemAbove = (screen, items) =>
  items.find(({ name }) => name === screen.name) ??
  items.find(({ path }) => screen.path.startsWith(`${path}/`)) ??
  items.find(({ name, area }) =>
    screen.menu ? name === 'Settings' : area === screen.area,
  );

function ScreenItem({ screen, active, navigation }) {
  return <SidebarItem {...useScreenLink(screen, navigation)} active={active} />;
}

export function RoleSidebar({ screenName, navigation }) {
  const me = useMe();
  const screens = useScreens();
  const signOut = useSignOut();
  const { isWide } = useLayout();

  const current = screens.find(({ name }) => name === screenName);

  if (!isWide || !current) return null;

  const items = itemsFor(me.role, screens);
  const active = itemAbove(current, items);

  return (
    <Sidebar name={me.name} companyName={me.company.name} onSignOut={signOut}>
      {items.map((item) => (
        <ScreenItem
          key={item.name}
          screen={item}
          active={item === active}
          navigation={navigation}
        />
      ))}
    </Sidebar>
  );
}
