import {
  commonValues,
  renderTemplate,
} from '@curbloop/domain/notices/templates';
import { withSender } from '@curbloop/domain/notices/texts';
import { v7 as newId } from 'uuid';

import { ringBells } from './alerts.js';
import { Notice } from './models.js';
import {
  addressedTo,
  queueDeliveries,
  withdrawDeliveries,
} from './queueing.js';
import { readersOf, wordFor } from './readers.js';
import { isOn, ownerChoices, wordingOf } from './templates.js';

function compose(ctx, { definition, wordings, reader }, recipient) {
  const { customer, key, path, signIn, postscript, expiresAt } = recipient;
  const { subject, body, action } = wordings.get(reader);

  const photoPaths = recipient.photoPaths ?? [];
  const values = {
    ...commonValues(customer, ctx.company, reader.format),
    ...wordFor(reader, recipient.values),
  };
  const text = renderTemplate(body, values);

  const notice = {
    id: newId(),
    userId: customer.userId,
    customerId: customer.id,
    kind: definition.kind,
    title: renderTemplate(subject, values),
    body: [text, wordFor(reader, postscript)].filter(Boolean).join('\n\n'),
    path,
    photoPaths,
    key,
  };

  const copyFor = (channel) => ({
    ...addressedTo(customer, channel),
    noticeId: notice.id,
    key: key && `${notice.kind} ${key}`,
    expiresAt,
  });

  const deliveries = [
    {
      ...copyFor('email'),
      subject: notice.title,
      body: notice.body,
      extras: { path, signIn, action, photoPaths },
    },
  ];

  if (customer.phone && ctx.notifier.sendSms) {
    deliveries.push({
      ...copyFor('sms'),
      body: withSender(text, ctx.company.name),
      extras: { path, signIn },
    });
  }

  return { notice, deliveries };
}

/**
 * Sends an automatic message in the app, by email, and by text with consent,
 * to `[{customer, values, key, path, signIn, photoPaths, postscript,
 * expiresAt}]`. A `key` makes it once for that customer, a `postscript` stays
 * out of the text, and what has not gone by `expiresAt` is skipped.
 * Gives the notices that it made, which is none where it is switched off.
 */
export async function notifyCustomers(ctx, definition, recipients) {
  if (recipients.length === 0) return [];

  const choices = await ownerChoices.read(ctx);

  if (!isOn(choices, definition)) return [];

  const readers = await readersOf(ctx, {
    userIds: recipients.map(({ customer }) => customer.userId),
  });

  const wordings = new Map(
    [...new Set(readers.values())].map((reader) => [
      reader,
      wordingOf(choices, definition, reader),
    ]),
  );

  const drafts = recipients.flatMap((recipient) => {
    const reader = readers.get(recipient.customer.userId);

    return reader
      ? compose(ctx, { definition, wordings, reader }, recipient)
      : [];
  });

  return ctx.transaction(async () => {
    const notices = await Notice.of(ctx).createManyOnce(
      drafts.map(({ notice }) => notice),
      { raw: true },
    );

    if (notices.length === 0) return [];

    const made = new Set(notices.map(({ id }) => id));
    const deliveries = await queueDeliveries(
      ctx,
      drafts
        .filter(({ notice }) => made.has(notice.id))
        .flatMap((draft) => draft.deliveries),
    );

    await ctx.emit('notices.created', { notices, deliveries });
    await ringBells(ctx, notices);

    return notices;
  });
}

/** Stops the queued copies of notices, by key, that are no longer true. */
export async function withdrawNotices(ctx, { kind }, keys) {
  if (keys.length === 0) return;

  const waiting = await ctx.sql(
    `SELECT deliveries.id FROM deliveries
     JOIN notices ON notices.id = deliveries.notice_id
     WHERE deliveries.company_id = $companyId AND deliveries.status = 'queued'
       AND notices.kind = $kind AND notices.key = ANY($keys::text[])`,
    { kind, keys },
  );

  if (waiting.length === 0) return;

  await withdrawDeliveries(ctx, { id: waiting.map(({ id }) => id) });
}
