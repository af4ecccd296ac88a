import { createTransport } from 'nodemailer';

const TIMEOUT_MS = 30_000;

function kindOf(error) {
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

  return {
    async sendEmail(to, subject, body, options = {}) {
      const {
        senderName = 'Curbloop',
        replyTo,
        html,
        headers,
        attachments,
      } = options;

      try {
        await transport.sendMail({
          from: { name: senderName, address: from },
          to: { address: to },
          replyTo,
          subject,
          text: body,
          html,
          headers,
          attachments,
        });
      } catch (error) {
        throw Object.assign(error, { kind: kindOf(error) });
      }
    },

    close: () => transport.close(),
  };
}
