import { randomUUID } from 'node:crypto';

import { startMailCatcher } from '@curbloop/dev/stand-ins/mail-catcher';
import { NotifierStandIn } from '@curbloop/dev/stand-ins/notifier';
import { createSmtpMail } from '@curbloop/server/ports/smtp-mail';

import { enterCard } from '../support/cards.js';
import { startTestServer } from '../support/test-server.js';

const companyId = randomUUID();

export async function openBilling() {
  const { billing, close } = await startTestServer();

  return { adapter: billing, companyId, enterCard, close };
}

export async function openNotifier() {
  const standIn = new NotifierStandIn();
  const catcher = await startMailCatcher();
  const mail = createSmtpMail({ url: catcher.url, from: 'mail@curbloop.test' });
  const phone = '+14045550142';

  // Like a vendor with no keys of its own, whose sent mail can be searched.
  standIn.sendEmail = async (to, subject, body, options) => {
    const isRepeat = catcher.emails.some(({ headers }) =>
      headers['message-id'].includes(options.key),
    );

    if (!isRepeat) await mail.sendEmail(to, subject, body, options);
  };

  return {
    adapter: standIn,
    companyId,
    phone,
    refusedPhone: '+14045550000',
    email: 'customer@curbloop.test',
    sentTexts: () => standIn.texts,
    sentEmails: () => catcher.emails,
    reply: (text) => standIn.reply({ companyId, from: phone, text }),

    async close() {
      mail.close();

      await catcher.close();
    },
  };
}
