import { PHONE_RETURN_LINK } from '@curbloop/domain/billing/cards';
import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import { API_URL } from '../config';
import { publicScreens } from './publicScreens';
import { TABS } from './tabs';

const pathsOf = (screens) =>
  Object.fromEntries(screens.map(({ name, path }) => [name, path]));

const publicScreen = (route) =>
  publicScreens.find(({ name }) => name === route.name);

const segmentsOf = (path) => path.split('?')[0].split('/').filter(Boolean);

/** "customers/7/edit" lies under "customers" and "customers/7". */
function pathsAbove(path) {
  const segments = segmentsOf(path);

  return segments
    .slice(1)
    .map((_, index) => segments.slice(0, index + 1).join('/'));
}

/** Linking for the public pages and, once signed in, a role's `screens`. */
export function createLinking(screens) {
  const config = { screens: pathsOf(publicScreens) };

  if (screens) {
    Object.assign(config.screens, pathsOf(screens.filter(({ tab }) => !tab)), {
      [TABS]: { screens: pathsOf(screens.filter(({ tab }) => tab)) },
    });
  }

  function routeAt(path) {
    // The route keeps this path for the address bar, so it must be absolute.
    const state = getStateFromPath(path.replace(/^[/\\]*/, '/'), config);

    return state?.routes[0] ?? { name: 'NotFound' };
  }

  function signedOutRoutes(path) {
    if (segmentsOf(path).length === 0) return [{ name: 'SignIn' }];

    const route = routeAt(path);

    return [
      route.name === 'NotFound'
        ? { name: 'SignIn', params: { next: path } }
        : route,
    ];
  }

  /** The screen, over those above it in its path, so that Back leads up. */
  function signedInRoutes(path) {
    if (segmentsOf(path).length === 0) return [{ name: TABS }];

    const route = routeAt(path);

    if (route.name === TABS) return [route];
    if (publicScreen(route)?.signedOutOnly)
      return signedInRoutes(route.params?.next ?? '/');

    const above = pathsAbove(path)
      .map(routeAt)
      .filter((each) => !publicScreen(each));
    const tabs = above.findLast(({ name }) => name === TABS) ?? { name: TABS };

    return [
      tabs,
      ...above.filter(
        ({ name }) => ![TABS, 'NotFound', route.name].includes(name),
      ),
      route,
    ];
  }

  return {
    config,
    prefixes: [createURL('/'), API_URL].filter(Boolean),

    // The card page's return is for the screen that opened it.
    filter: (url) => !url.startsWith(PHONE_RETURN_LINK),

    getStateFromPath(path) {
      const routes = screens ? signedInRoutes(path) : signedOutRoutes(path);

      return { routes, index: routes.length - 1 };
    },

    /** A link that arrives while the app is open goes on top of what is there. */
    getActionFromState(state) {
      const { name, params } = findFocusedRoute(state);

      return { type: 'NAVIGATE', payload: { name, params } };
    },
  };
}
