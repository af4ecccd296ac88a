import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { deviceNotifications } from '../../services/device/notifications';
import { fixedId } from '../fixtures/accounts';
import { notification } from '../fixtures/notifications';
import { renderApp, settle } from '../support/renderApp';

const {
  default: notifee,
  AuthorizationStatus,
  EventType,
} = require('@notifee/react-native');

const LIST = 'GET /companies/:companyId/notifications';
const READ = 'POST /companies/:companyId/notifications/read';

const news = {
  ...notification,
  id: fixedId(602),
  title: 'Your route changed',
  createdAt: '2027-01-12T15:05:00.000Z',
};

async function receiveNews(authorizationStatus) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });

  const app = await renderApp({
    role: 'driver',
    path: '/settings',
    routes: { [READ]: () => ({ unreadCount: 1 }) },
  });

  app.server.use({
    [LIST]: () => ({
      items: [news, notification],
      nextCursor: null,
      unreadCount: 2,
    }),
  });

  await app.realtime.emit('changed', { resources: ['notifications'] });

  return app;
}

test('a new notification shows once on the device, and opens its screen', async () => {
  const { server, realtime } = await receiveNews(
    AuthorizationStatus.AUTHORIZED,
  );

  await waitFor(() => expect(notifee.displayNotification).toHaveBeenCalled());
  await realtime.emit('changed', { resources: ['notifications'] });

  const [shown] = notifee.displayNotification.mock.lastCall;
  const [onEvent] = notifee.onForegroundEvent.mock.lastCall;

  await act(() =>
    onEvent({ type: EventType.PRESS, detail: { notification: shown } }),
  );
  await screen.findByRole('heading', { name: 'Signed-in devices' });
  await settle();

  expect(shown.title).toBe(news.title);
  expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
  expect(server.received(READ)).toMatchObject([{ body: { ids: [news.id] } }]);
});

test('without permission it shows in the app instead', async () => {
  await receiveNews(AuthorizationStatus.DENIED);

  await screen.findByText(news.title);
  fireEvent.press(screen.getByRole('button', { name: 'Open' }));
  await screen.findByRole('heading', { name: 'Signed-in devices' });
  await settle();

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('the press that started the app is not missed', async () => {
  const open = jest.fn();
  const data = { id: news.id, path: news.path };

  notifee.getInitialNotification.mockResolvedValue({ notification: { data } });
  await deviceNotifications.onOpenInBackground(open);

  expect(open.mock.calls).toEqual([[data]]);
});
