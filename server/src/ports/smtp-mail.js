import { Readable } from 'node:stream';

import { createTransport } from 'nodemailer';

const TIMEOUT_MS = 30_000;

function kindOf(error, isWritten) {
  // The whole message went, and the line died before the server's verdict.
  if (isWritten && !error.responseCode) return 'unknown';

  // A refused sign-in or sender would refuse every message, not just this one.
  const isOurFault =
    ['EAUTH', 'ENOAUTH'].includes(error.code) ||
    error.responseCode === 530 ||
    (error.command === 'MAIL FROM' && error.responseCode >= 500);

  if (isOurFault) return 'settings';

  const isAboutMessage = ['RCPT TO', 'DATA'].includes(error.command);

  return isAboutMessage && error.responseCode >= 500 ? 'refused' : 'temporary';
}

/** The Notifier's `sendEmail`, over SMTP. */
export function createSmtpMail({ url, from }) {
  const transport = createTransport({
    url,
    pool: true,
    maxConnections: 10,
    connectionTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  transport.use('stream', ({ message, data }, done) => {
    message.processFunc((stream) => Readable.from(data.relay(stream)));
    done();
  });

  return {
    async sendEmail(to, subject, body, options) {
      const {
        key,
        onHandOver,
        senderName = 'Curbloop',
        replyTo,
        html,
        headers,
        attachments,
      } = options;

      let isWritten = false;

      // This is read only once the server has accepted the recipient.
      async function* relay(stream) {
        await onHandOver?.();
        yield* stream;

        isWritten = true;
      }

      try {
        await transport.sendMail({
          messageId: `<${key}@${from.split('@').at(-1)}>`,
          from: { name: senderName, address: from },
          to: { address: to },
          replyTo,
          subject,
          text: body,
          html,
          headers,
          attachments,
          relay,
        });
      } catch (error) {
        throw Object.assign(error, { kind: kindOf(error, isWritten) });
      }
    },

    close: () => transport.close(),
  };
}
