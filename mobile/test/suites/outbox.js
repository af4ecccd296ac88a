import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { company } from '../../services/api/client';
import { now } from '../../services/clock';
import { photoStore } from '../../services/device/photoStore';
import { queryClient } from '../../services/queryClient';
import { outbox, useOutbox } from '../../stores/outbox';
import { PASSWORD, TODAY, users } from '../fixtures/accounts';
import { moveDocuments } from '../support/memoryFiles';
import { killApp, renderApp, settle } from '../support/renderApp';

const COMPLETE = 'POST /companies/:companyId/jobs/:id/complete';

const queue = (id, more) =>
  act(() =>
    outbox.add({
      lane: `sample:${id}`,
      label: `Complete stop ${id}`,
      url: company(`/jobs/${id}/complete`),
      body: { photoPaths: [], completedAt: now().toISOString() },
      ...more,
    }),
  );

const queued = () => useOutbox.getState().items;
const emptied = () => waitFor(() => expect(queued()).toEqual([]));
const jobsIn = (requests) => requests.map(({ url }) => url.split('/').at(-2));

async function startOffline(complete = () => ({})) {
  const { server } = await renderApp({
    role: 'driver',
    path: '/more',
    routes: { [COMPLETE]: complete },
  });

  server.isReachable = false;

  return server;
}

async function reconnect(server) {
  await settle();
  server.isReachable = true;
  await act(outbox.sendNow);
}

async function signInAs({ email }) {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), PASSWORD);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  fireEvent.press(await screen.findByRole('button', { name: 'More' }));
  await settle();
}

test('a queued photo outlives an update that moves the documents folder', async () => {
  const server = await startOffline();
  const name = await photoStore.keep({ uri: 'file:///cache/after.jpg' });

  await queue('a', { photos: [{ name, field: 'photoPaths' }] });
  await screen.findByText('Offline – changes will sync');
  await killApp();

  moveDocuments('file:///updated/documents');
  Object.assign(server, { isReachable: true, now: '2027-01-13T13:00:00.000Z' });
  await renderApp({ server, path: '/more' });
  await emptied();

  expect(server.received(COMPLETE).map(({ body }) => body)).toEqual([
    { photoPaths: ['photo.jpg'], completedAt: expect.stringContaining(TODAY) },
  ]);
  expect(await photoStore.uriOf(name)).toBeNull();
});

test('a request cut off by a kill is repeated with the same key and body', async () => {
  const server = await startOffline(({ params }) =>
    params.id === 'b' ? new Promise(() => {}) : {},
  );

  for (const id of ['a', 'b', 'c']) {
    const name = await photoStore.keep({ uri: `file:///cache/${id}.jpg` });

    await queue(id, { photos: [{ name, field: 'photoPaths' }] });
  }

  await reconnect(server);
  await waitFor(() => expect(server.received(COMPLETE)).toHaveLength(2));
  await killApp();

  server.use({ [COMPLETE]: () => ({}) });
  await renderApp({ server, path: '/more' });
  await emptied();

  const requests = server.received(COMPLETE);

  expect(jobsIn(requests)).toEqual(['a', 'b', 'b', 'c']);
  expect(requests[2]).toEqual(requests[1]);
  expect(new Set(requests.map(({ key }) => key)).size).toBe(3);
  expect(server.received('POST /media')).toHaveLength(3);
});

test('queued stops survive a refused refresh, and replay for their driver only', async () => {
  const expired = ({ refuse }) => refuse(401, 'unauthorized', 'Sign in again');
  const stops = ['a', 'b', 'c', 'd', 'e'];
  const server = await startOffline(expired);

  for (const id of stops) await queue(id);

  server.use({ 'POST /auth/refresh': expired });
  await reconnect(server);
  await screen.findByLabelText('Password');

  const accepted = [];

  server.use({ [COMPLETE]: (request) => accepted.push(request) });
  await signInAs(users.staff);
  expect(accepted).toEqual([]);

  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  await signInAs(users.driver);
  await emptied();

  expect(jobsIn(accepted)).toEqual(stops);
  expect(accepted.every(({ me }) => me.role === 'driver')).toBe(true);
});

test.each([500, 429])(
  'an item that gets a %d holds up only its own lane',
  async (status) => {
    const server = await startOffline(({ params, refuse }) =>
      params.id === 'a' ? refuse(status, 'busy', 'Try again later') : {},
    );

    await queue('a');
    await queue('after-a', { lane: 'sample:a' });
    await queue('b');
    await reconnect(server);
    await waitFor(() => expect(queued()).toHaveLength(2));

    expect(jobsIn(server.received(COMPLETE))).not.toContain('after-a');

    server.use({ [COMPLETE]: () => ({}) });
    await emptied();

    expect(jobsIn(server.received(COMPLETE)).slice(-2)).toEqual([
      'a',
      'after-a',
    ]);
  },
);

test('a refused item is listed, to try again or discard, and the rest go on', async () => {
  const server = await startOffline(({ params, refuse }) =>
    params.id === 'c'
      ? {}
      : refuse(422, 'invalid', `Stop ${params.id} needs a photo`),
  );

  for (const id of ['a', 'b', 'c']) await queue(id, { lane: 'sample:all' });

  await reconnect(server);
  await screen.findByText('2 changes were not saved');
  fireEvent.press(screen.getByRole('button', { name: 'Review' }));
  await screen.findByText('Stop b needs a photo');

  server.use({ [COMPLETE]: () => ({}) });
  fireEvent.press(screen.getAllByRole('button', { name: 'Retry' })[0]);
  await waitFor(() => expect(queued()).toHaveLength(1));

  fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
  fireEvent.press(
    await screen.findByRole('button', { name: 'Discard change' }),
  );
  await screen.findByText('Everything is sent');

  expect(jobsIn(server.received(COMPLETE))).toEqual(['a', 'b', 'c', 'a']);
});

test('a sent item stays until the cache shows its effect', async () => {
  const server = await startOffline();
  const queryFn = jest.fn().mockResolvedValueOnce('scheduled');
  let answerRefetch;

  await queryClient.fetchQuery({ queryKey: ['samples'], queryFn });
  queryFn.mockReturnValue(new Promise((resolve) => (answerRefetch = resolve)));

  await queue('a', { refetch: ['samples'] });
  await reconnect(server);
  await waitFor(() => expect(queryFn).toHaveBeenCalledTimes(2));

  expect(queued()).toMatchObject([{ status: 'sent' }]);

  answerRefetch('done');
  await emptied();

  expect(queryClient.getQueryData(['samples'])).toBe('done');
});
