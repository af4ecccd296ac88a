import { mentionedIn } from '@curbloop/domain/messaging/mentions';
import { isOffice } from '@curbloop/domain/roles';

import { conflict, forbidden, notFound, refused, t } from '#platform';

import { Customer } from '../customers/index.js';
import { requirePhotos } from '../media/index.js';
import { sendToCustomers } from '../notifications/index.js';
import { teamIn, visibleMessages } from './access.js';
import { postFromCustomer, setNeedsReply } from './inbox.js';
import { Message } from './models.js';
import { postMessage } from './posting.js';
import { presentMessage } from './present-messages.js';
import { asText } from './texting.js';
import { emailTimeFor } from './unread-emails.js';

function requireRightToSend({ actor }, thread, { kind, channel }) {
  if ((kind !== 'text' || channel === 'sms') && !isOffice(actor.role)) {
    throw forbidden();
  }

  if (kind === 'announcement' && thread.customerId) {
    throw refused('team_only', t('Announcements are for the team'));
  }

  if (kind === 'note' && !thread.customerId) {
    throw refused('customers_only', t("Notes belong in a customer's thread"));
  }

  if (channel === 'sms' && (kind !== 'text' || !thread.customerId)) {
    throw refused(
      'not_textable',
      t('Only a message to a customer can go by text'),
    );
  }
}

async function requireQuotable(ctx, thread, { kind, replyToId }) {
  const quoted = await Message.of(ctx).findOne({
    where: { id: replyToId, threadId: thread.id, ...visibleMessages(ctx) },
  });

  if (!quoted) throw notFound();

  if (quoted.kind === 'note' && kind !== 'note') {
    throw refused('quotes_note', t('Only another note can quote a note'));
  }
}

export async function mentionsOf(ctx, thread, { kind, text }) {
  const isAmongTeam = !thread.customerId || kind === 'note';

  if (!isAmongTeam || !text.includes('@')) return [];

  return mentionedIn(text, await othersIn(ctx, thread));
}

async function othersIn(ctx, thread) {
  const team = await teamIn(ctx, thread);

  return team.filter(({ userId }) => userId !== ctx.actor.userId);
}

async function sendToTeam(ctx, thread, fields) {
  const isAnnouncement = fields.kind === 'announcement';
  const isDirect = thread.type === 'direct';
  const others = isAnnouncement || isDirect ? await othersIn(ctx, thread) : [];

  if (isDirect && others.length === 0) {
    throw conflict('closed', t('This person has left the team'));
  }

  return postMessage(ctx, thread, {
    ...fields,
    mentionIds: await mentionsOf(ctx, thread, fields),
    awaitingIds: isAnnouncement ? others.map(({ userId }) => userId) : [],
  });
}

async function sendToCustomer(ctx, thread, fields) {
  const customer = await Customer.of(ctx).find(thread.customerId);

  if (customer.erasedAt) {
    throw conflict('closed', t('This account was deleted'));
  }

  const texts = await sendToCustomers(
    ctx,
    fields.channel === 'sms' ? [asText(ctx, customer, fields)] : [],
  );

  await thread.update({
    emailAt: thread.emailAt ?? emailTimeFor(ctx, 'reply'),
  });
  await setNeedsReply(ctx, thread, false);

  return postMessage(ctx, thread, {
    ...fields,
    deliveryIds: texts.map(({ id }) => id),
  });
}

/**
 * Sends the caller's message to a thread that they have locked. One with an
 * `id` of the sender's making arrives once, however late it is sent again.
 */
export async function sendMessage(ctx, thread, input) {
  const senderId = ctx.actor.userId;
  const fields = { ...input, senderId };

  const earlier =
    input.id &&
    (await Message.of(ctx).findOne({
      where: { id: input.id, threadId: thread.id, senderId },
    }));

  if (earlier) return presentMessage(ctx, earlier);

  requireRightToSend(ctx, thread, input);

  await requirePhotos(ctx, [input.photoPath]);

  if (input.replyToId) await requireQuotable(ctx, thread, input);
  if (ctx.actor.customerId) return postFromCustomer(ctx, thread, fields);

  return thread.customerId && input.kind !== 'note'
    ? sendToCustomer(ctx, thread, fields)
    : sendToTeam(ctx, thread, fields);
}
