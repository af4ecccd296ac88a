import { conflict, notFound, t } from '#platform';

import { emailSupport, forgetMailOf, tellAsker } from './mail.js';
import { Ticket, TicketReply } from './models.js';

const MAX_REPLIES = 100;

const announce = (ctx, { userId }) =>
  ctx.changed(['tickets'], { userIds: [userId] });

/** A ticket is between one person and support: not even the owner reads it. */
export async function loadOwnTicket(ctx, id, options) {
  const ticket = await Ticket.of(ctx).find(id, options);

  if (ticket.userId !== ctx.actor.userId) throw notFound();

  return ticket;
}

async function addReply(ctx, { id: ticketId }, reply) {
  const count = await TicketReply.of(ctx).count({ where: { ticketId } });

  if (count >= MAX_REPLIES) {
    throw conflict('ticket_full', t('This ticket is full. Open a new one.'));
  }

  await TicketReply.of(ctx).create({ ticketId, ...reply });
}

async function update(ctx, ticket, changes) {
  await ticket.update({ ...changes, activeAt: ctx.now() });
  await announce(ctx, ticket);
}

export async function openTicket(ctx, { subject, body }) {
  const ticket = await Ticket.of(ctx).create({
    userId: ctx.actor.userId,
    subject,
    body,
    activeAt: ctx.now(),
  });

  await emailSupport(ctx, ticket, body);
  await announce(ctx, ticket);

  return ticket;
}

/** Opens a closed ticket again. */
export async function replyToSupport(ctx, ticket, { body }) {
  await addReply(ctx, ticket, { body, fromSupport: false });
  await emailSupport(ctx, ticket, body, { isReply: true });
  await update(ctx, ticket, { status: 'open', isAnswered: false });
}

export const closeTicket = (ctx, ticket) =>
  update(ctx, ticket, { status: 'closed' });

export async function answerTicket(ctx, ticket, { body, close }) {
  if (!body && ticket.status === 'closed') return;

  if (body) await addReply(ctx, ticket, { body, fromSupport: true });

  await update(ctx, ticket, {
    status: close ? 'closed' : ticket.status,
    isAnswered: Boolean(body) || ticket.isAnswered,
  });
  await tellAsker(ctx, ticket, body);
}

export async function forgetTickets(ctx, { customer }) {
  const where = { userId: customer.userId };

  await forgetMailOf(ctx, await Ticket.of(ctx).findAll({ where }));
  await Ticket.of(ctx).destroy({ where });
}
