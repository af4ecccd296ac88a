import { SIGNED_IN } from '@curbloop/domain/roles';
import { findFocusedRoute, getPathFromState } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';

import { createLinking } from '../../navigation/linking';
import { publicScreens } from '../../navigation/publicScreens';
import { screensFor } from '../../navigation/registry';
import { queryClient } from '../../services/queryClient';
import { fixedId } from '../fixtures/accounts';
import { screenParams } from '../support/fixtures';
import { renderApp } from '../support/renderApp';

const API_PATHS =
  /^\/(auth|me|companies|public|media|geocode|health|dev|\w+-adapter)(\/|\?|$)/;

const MISSING_DATA = /undefined|NaN|\[object /;

/** Text that is outside a Text, which a phone can't draw, or lacks its data. */
function badTextIn({ type, children }) {
  return (children ?? []).flatMap((child) => {
    if (typeof child !== 'string') return badTextIn(child);

    return type === 'Text' && !MISSING_DATA.test(child) ? [] : child;
  });
}

const failedQueries = () =>
  queryClient
    .getQueryCache()
    .getAll()
    .flatMap(({ state }) => state.error ?? []);

function pathTo({ name, path }) {
  const required = [...path.matchAll(/:(\w+)(?![\w?])/g)].map(([, param]) => [
    param,
    fixedId(0),
  ]);
  const params = { ...Object.fromEntries(required), ...screenParams[name] };

  return getPathFromState(
    { routes: [{ name, params }] },
    { screens: { [name]: path } },
  );
}

const visits = [
  ...publicScreens.map((entry) => ({ ...entry, who: 'a visitor' })),
  ...SIGNED_IN.flatMap((role) =>
    screensFor(role).map((entry) => ({ ...entry, role, who: role })),
  ),
];

test.each(visits)('$name renders for $who', async ({ role, ...entry }) => {
  const path = pathTo(entry);
  const state = createLinking(role && screensFor(role)).getStateFromPath(path);

  expect(path).not.toMatch(API_PATHS);
  expect(findFocusedRoute(state).name).toBe(entry.name);

  await renderApp({ role, path });

  expect(screen.getAllByRole('heading').length).toBeGreaterThan(0);
  expect(failedQueries()).toEqual([]);
  expect(screen.queryAllByLabelText('Loading').length).toBe(0);
  expect(badTextIn(screen.toJSON())).toEqual([]);
});
