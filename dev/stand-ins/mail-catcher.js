import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const refusal = (responseCode, message) =>
  Object.assign(new Error(message), { responseCode });

/**
 * A real SMTP server that keeps what it is sent. It refuses for good any
 * address that ends in `.invalid`, and everything for now while `isDown`.
 * While it `losesAnswers`, it keeps a message and then hangs up.
 */
export async function startMailCatcher() {
  const catcher = { emails: [], isDown: false, losesAnswers: false };
  const sockets = new Map();

  async function keep(stream, { envelope, remotePort }) {
    const mail = await simpleParser(stream, { skipTextToHtml: true });

    catcher.emails.push({
      to: envelope.rcptTo[0].address,
      from: mail.from.text,
      subject: mail.subject,
      text: mail.text,
      html: mail.html,
      headers: Object.fromEntries(
        mail.headerLines.map(({ key, line }) => [
          key,
          line
            .slice(key.length + 1)
            .replace(/\s+/g, ' ')
            .trim(),
        ]),
      ),
      attachments: mail.attachments.map(({ filename }) => filename),
    });

    if (catcher.losesAnswers) sockets.get(remotePort).destroy();
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    greetingDelay: 0,
    closeTimeout: 1,

    onRcptTo({ address }, _session, answer) {
      if (catcher.isDown) return answer(refusal(451, 'Try again later'));

      answer(
        address.endsWith('.invalid') ? refusal(550, 'No such mailbox') : null,
      );
    },

    onData: (stream, session, answer) =>
      keep(stream, session).then(answer, answer),
  });

  // A sender that is killed mid-message is not the catcher's failure.
  smtp.on('error', () => {});
  smtp.server.on('connection', (socket) =>
    sockets.set(socket.remotePort, socket),
  );

  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(catcher, {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  });
}
