import { Readable } from 'node:stream';
import { setTimeout as pause } from 'node:timers/promises';

import { createTransport } from 'nodemailer';

const TIMEOUT_MS = 30_000;

/** Long enough to hear that a distant server has hung up. */
const HANG_UP_MS = 1000;

function kindOf(error, isWritten) {
  // The whole message went, and the line died before the server's verdict.
  if (isWritten && !error.responseCode) return 'unknown';

  if (error.responseCode < 500) return 'temporary';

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

  let isLineInDoubt = false;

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

      let handingOver;
      let hasFailed = false;
      let isWritten = false;

      // A server keeps nothing until the closing dot, which goes when this ends.
      async function* relay(stream) {
        yield* stream;

        if (isLineInDoubt) await pause(HANG_UP_MS);
        if (hasFailed) return;

        handingOver = onHandOver?.();
        await handingOver;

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

        isLineInDoubt = false;
      } catch (error) {
        error.kind = kindOf(error, isWritten);
        hasFailed = true;
        isLineInDoubt = !error.responseCode;

        // Recorded after its failure, the message would seem to be on its way.
        await Promise.allSettled([handingOver]);

        throw error;
      }
    },

    close: () => transport.close(),
  };
}
