import { screen } from '@testing-library/react-native';

import { renderApp, settle } from '../support/renderApp';

const HELD_UP = 'GET /companies/:companyId/held-up';

const renderDuringOutage = (path) =>
  renderApp({
    role: 'owner',
    path,
    routes: { [HELD_UP]: () => ({ charges: 1, emails: 3, texts: 0 }) },
  });

test('the dashboard says what is waiting', async () => {
  await renderDuringOutage('/dashboard');

  expect(await screen.findByText('1 charge is waiting')).toBeTruthy();
  expect(screen.getByText('3 emails are waiting')).toBeTruthy();
  expect(screen.queryByText('Texting is interrupted')).toBeNull();

  await settle();
});

test('a service shows as interrupted until nothing waits for it', async () => {
  const { server, realtime } = await renderDuringOutage('/settings/services');

  expect(await screen.findAllByText('Interrupted')).toHaveLength(2);
  expect(screen.getByText(/^3 emails are waiting\. We keep/)).toBeTruthy();

  server.use({ [HELD_UP]: () => ({ charges: 0, emails: 0, texts: 0 }) });

  await realtime.emit('changed', { resources: ['dashboard'] });
  await screen.findByText(/notices go by email/);
  await settle();

  expect(screen.queryByText('Interrupted')).toBeNull();
});
