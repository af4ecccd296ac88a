import { fireEvent, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

import { users } from '../fixtures/accounts';
import { everyone, messageAt } from '../fixtures/messages';
import { killApp, renderApp, settle } from '../support/renderApp';
import { press } from '../support/renderKit';

const LIST = 'GET /companies/:companyId/threads/:id/messages';
const SEND = 'POST /companies/:companyId/threads/:id/messages';

const inEveryone = { role: 'driver', path: `/messages/${everyone.id}` };

const type = (text) =>
  fireEvent.changeText(screen.getByPlaceholderText('Message'), text);

test('an unsent message and a draft outlive a restart, and the message goes once', async () => {
  const { server } = await renderApp(inEveryone);

  server.isReachable = false;
  type('Flat tire');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await screen.findByText('Flat tire');
  type('Half a thought');
  await settle();
  await killApp();

  server.isReachable = true;
  server.use({ [SEND]: ({ body }) => messageAt(5, users.driver, body) });
  await renderApp({ ...inEveryone, server });

  expect(server.received(SEND)).toMatchObject([
    { body: { text: 'Flat tire' } },
  ]);
  expect(screen.getByDisplayValue('Half a thought')).toBeTruthy();
});

test('a message that skips ahead makes the app fetch the one that it missed', async () => {
  const { server, realtime } = await renderApp(inEveryone);
  const missed = messageAt(5, users.staff, { text: 'Missed' });
  const heard = messageAt(6, users.staff, { text: 'Heard' });

  server.use({ [LIST]: () => ({ items: [missed, heard], revision: 6 }) });
  await realtime.emit('message.new', heard);
  await screen.findByText('Missed');

  expect(screen.getAllByText('Heard')).toHaveLength(1);
  expect(Number(server.received(LIST).at(-1).query.afterRevision)).toBe(4);
});

test('a new group opens, and on iOS its two sheets close one at a time', async () => {
  await renderApp({
    role: 'driver',
    path: '/messages',
    routes: { 'POST /companies/:companyId/threads': () => everyone },
  });

  await press('New message');
  await press(/New group/);
  fireEvent.changeText(screen.getByLabelText('Group name'), 'East side');
  fireEvent.press(screen.getAllByRole('checkbox')[0]);
  await press('Start the group');
  await settle();

  if (Platform.OS === 'ios') {
    const [outer, inner] = screen.UNSAFE_getAllByType(Modal);

    expect([outer.props.visible, inner.props.visible]).toEqual([true, false]);
    fireEvent(inner, 'dismiss');
  }

  await screen.findByPlaceholderText('Message');
  await settle();

  expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);
});
