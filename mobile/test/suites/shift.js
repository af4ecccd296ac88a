import '../../app/driver/tasks';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { renderApp, settle } from '../support/renderApp';

const POSITIONS = 'POST /companies/:companyId/positions';

const [[, runTask]] = defineTask.mock.calls;

async function press(name) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
  await settle();
}

async function reportEachSecond(from, seconds) {
  const coords = { latitude: 33.77, longitude: -84.38, heading: 90, speed: 8 };

  for (let second = 0; second < seconds; second++) {
    const timestamp = from + second * 1000;

    await runTask({ data: { locations: [{ coords, timestamp }] } });
  }
}

test('of a position a second for two minutes four are sent, and none after End shift', async () => {
  const { server, realtime } = await renderApp({
    role: 'driver',
    path: '/today',
    routes: {
      [POSITIONS]: ({ body }) => body,
      'POST /companies/:companyId/shifts/start': ({ body }) => {
        server.use({
          'GET /companies/:companyId/shifts/latest': () => ({
            shift: { startedAt: body.at, endedAt: null },
          }),
        });

        return {};
      },
      'POST /companies/:companyId/shifts/end': () => ({}),
    },
  });

  // Behind the maps app, the socket is down.
  realtime.isConnected = false;

  await press('Start shift');
  await waitFor(() =>
    expect(Location.startLocationUpdatesAsync).toHaveBeenCalled(),
  );
  await act(() => reportEachSecond(Date.now(), 120));

  expect(server.received(POSITIONS)).toHaveLength(4);

  await press('End shift');
  await press('End shift');
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalled();

  await act(() => reportEachSecond(Date.now() + 120_000, 60));

  expect(server.received(POSITIONS)).toHaveLength(4);
});
