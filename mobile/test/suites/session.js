import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { invitesApi } from '../../services/api/invites';
import { meApi } from '../../services/api/me';
import { KEEP_OFFLINE, queryClient } from '../../services/queryClient';
import { members, signInOf } from '../fixtures/accounts';
import { killApp, renderApp } from '../support/renderApp';

const REFRESH = 'POST /auth/refresh';
const INVITE = 'POST /companies/:companyId/invites';

const expired = ({ refuse }) => refuse(401, 'unauthorized', 'Sign in again');
const savedQueries = async () =>
  (await AsyncStorage.getItem('curbloop.queries')) ?? '';

test('requests whose token has expired share one refresh', async () => {
  const { server } = await renderApp({ role: 'owner', path: '/more' });

  server.use({
    'GET /me/devices': (request) =>
      request.me ? expired(request) : { items: [] },
    [REFRESH]: () => ({ ...signInOf('owner'), accessToken: 'renewed' }),
  });

  await Promise.all([meApi.devices(), meApi.devices(), meApi.devices()]);

  expect(server.received(REFRESH)).toHaveLength(1);
});

test('losing the connection during a refresh signs no one out', async () => {
  const { server } = await renderApp({ role: 'owner', path: '/more' });

  server.use({
    'GET /me/devices': expired,
    [REFRESH]: () => (server.isReachable = false),
  });

  await expect(meApi.devices()).rejects.toThrow('This needs a connection');
  await screen.findByText('Offline – changes need a connection');
  expect(screen.getByRole('heading', { name: 'More' })).toBeOnTheScreen();
});

test('a write tried again after a lost answer keeps its key', async () => {
  const { server } = await renderApp({ role: 'owner', path: '/more' });
  const invite = () => invitesApi.create({ name: 'Noor' });

  server.use({ [INVITE]: () => (server.isReachable = false) });
  await expect(invite()).rejects.toMatchObject({ code: 'offline' });

  server.isReachable = true;
  server.use({ [INVITE]: () => ({}) });
  await invite();
  await invite();

  const [lost, repeated, another] = server
    .received(INVITE)
    .map(({ key }) => key);

  expect(repeated).toBe(lost);
  expect(another).not.toBe(lost);
});

test('the identity and opted-in queries outlive an offline restart, but not a sign-out', async () => {
  const { server } = await renderApp({ role: 'driver', path: '/more' });

  await queryClient.fetchQuery({
    queryKey: ['passing'],
    queryFn: () => 'prices',
  });
  await queryClient.fetchQuery({
    queryKey: ['kept'],
    queryFn: () => 'gate code',
    ...KEEP_OFFLINE,
  });
  await waitFor(async () =>
    expect(await savedQueries()).toContain('gate code'),
  );
  await killApp();

  server.isReachable = false;
  await renderApp({ server, path: '/more' });

  expect(screen.getByText('Dana Whitfield')).toBeOnTheScreen();
  expect(queryClient.getQueryData(['kept'])).toBe('gate code');
  expect(queryClient.getQueryData(['passing'])).toBeUndefined();

  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  await screen.findByLabelText('Password');

  await waitFor(async () =>
    expect(await savedQueries()).not.toContain('gate code'),
  );
  expect(queryClient.getQueryData(['kept'])).toBeUndefined();
});

test('a change announced by the server refetches what is on screen', async () => {
  const { server, realtime } = await renderApp({
    role: 'owner',
    path: '/settings/staff',
  });
  const items = [{ ...members[0], name: 'Olivia Reyes-Park' }];

  server.use({ 'GET /companies/:companyId/members': () => ({ items }) });
  await realtime.emit('changed', { resources: ['members'] });

  expect(await screen.findByText('Olivia Reyes-Park')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test("the phone's Back goes from the code to the email that was typed", async () => {
    await renderApp({
      path: '/sign-in/code',
      routes: { 'POST /auth/codes': () => ({}) },
    });

    fireEvent.changeText(screen.getByLabelText('Email'), 'ann@example.com');
    fireEvent.press(screen.getByRole('button', { name: 'Send the code' }));
    await screen.findByText(/a code is on its way/);
    await act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.getByRole('button', { name: 'Send the code' })).toBeTruthy();
    expect(screen.getByDisplayValue('ann@example.com')).toBeTruthy();
  });
}
