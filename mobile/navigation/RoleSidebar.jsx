import { isOffice } from '@curbloop/domain/roles';

import { Sidebar, SidebarItem } from '../components/navigation';
import { useSignOut } from '../hooks/settings';
import { useMe } from '../hooks/data';
import { useScreenLink, useScreens } from '../hooks/navigation';
import { useLayout } from '../hooks/ui';
import { isInSidebar } from './registry';
import { TABS_BY_ROLE } from './tabs';

const PINNED = ['Settings', 'Help'];

/** A rule stands above each: the office's people, and then its growth. */
const GROUP_STARTS = ['Customers', 'Enrollment'];

const isPinned = ({ name }) => PINNED.includes(name);

function inGroups(items) {
  const groups = [[]];

  for (const item of items) {
    if (GROUP_STARTS.includes(item.name)) groups.push([]);

    groups.at(-1).push(item);
  }

  return groups;
}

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

function ScreenItem({ screen, navigation, ...look }) {
  return <SidebarItem {...useScreenLink(screen, navigation)} {...look} />;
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

  const renderItem = (item) => (
    <ScreenItem
      key={item.name}
      screen={item}
      active={item === active}
      compact={isPinned(item)}
      navigation={navigation}
    />
  );

  const groups = inGroups(items.filter((item) => !isPinned(item)));

  return (
    <Sidebar
      name={me.name}
      companyName={me.company.name}
      groups={groups.map((group) => group.map(renderItem))}
      pinned={items.filter(isPinned).map(renderItem)}
      onSignOut={signOut}
    />
  );
}
