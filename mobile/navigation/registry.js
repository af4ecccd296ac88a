import { areas } from './areas';
import { TAB_LOOKS, TABS_BY_ROLE } from './tabs';

const allScreens = Object.entries(areas).flatMap(([area, { screens }]) =>
  screens.map((screen) => ({ ...screen, area })),
);

function placeFor(role, { menu, ...screen }) {
  if (TABS_BY_ROLE[role].includes(screen.name)) {
    return { ...screen, tab: TAB_LOOKS[screen.name] };
  }

  const isListed = menu && (menu.roles ?? screen.roles).includes(role);

  if (!isListed) return screen;

  const hint = menu.hintFor?.[role] ?? menu.hint;

  return { ...screen, menu: { label: screen.title, ...menu, hint } };
}

/** A role's screens. Each has a `tab`, a `menu`, or neither. */
export const screensFor = (role) =>
  allScreens
    .filter(({ roles }) => roles.includes(role))
    .map((screen) => placeFor(role, screen));

/** What the areas export under a name, such as `Bell`. */
export const extensions = (name) =>
  Object.values(areas)
    .map((area) => area[name])
    .filter(Boolean);

export const isInSidebar = ({ name, tab, menu }) =>
  tab ? name !== 'More' : Boolean(menu) && !menu.group.endsWith('Settings');
