import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { setTimeout as pause } from 'node:timers/promises';

import { createSmtpMail } from '@curbloop/server/ports/smtp-mail';
import { expect, it, onTestFinished, vi } from 'vitest';

const ANSWERS = {
  EHLO: '250-Hello\r\n250 AUTH PLAIN',
  AUTH: '235 Welcome',
  MAIL: '250 OK',
  RCPT: '250 OK',
  DATA: '354 Go on',
};

/** Sends to a server that hangs up at a message's first line. Gives the error. */
async function openFailingMail(changes) {
  const answers = { ...ANSWERS, ...changes };

  const server = createServer((socket) => {
    socket.write('220 Ready\r\n');

    createInterface(socket)
      .on('error', () => {})
      .on('line', (line) => {
        const answer = answers[line.slice(0, 4)];

        if (answer) socket.write(`${answer}\r\n`);
        else socket.destroy();
      });
  });

  await once(server.listen(0, '127.0.0.1'), 'listening');

  const mail = createSmtpMail({
    url: `smtp://user:password@127.0.0.1:${server.address().port}`,
    from: 'mail@example.com',
  });

  onTestFinished(() => {
    mail.close();
    server.close();
  });

  return (onHandOver) =>
    mail
      .sendEmail('ana@example.com', 'Hello', 'Hello', { key: 'k', onHandOver })
      .catch((error) => error);
}

it('can send again a message that was cut off before its end', async () => {
  const send = await openFailingMail();
  const onHandOver = vi.fn(() => pause(500));

  expect(await send(onHandOver)).toMatchObject({ kind: 'temporary' });
  expect(onHandOver).toHaveResolvedTimes(onHandOver.mock.calls.length);

  onHandOver.mockClear();

  expect(await send(onHandOver)).toMatchObject({ kind: 'temporary' });
  expect(onHandOver).not.toHaveBeenCalled();
});

it.each([
  ['454 Try again later', 'temporary'],
  ['535 Wrong password', 'settings'],
])('takes a sign-in answered with "%s" as %s', async (AUTH, kind) => {
  const send = await openFailingMail({ AUTH });

  expect(await send()).toMatchObject({ kind });
});
