import { conflict, t, translatorFor } from '#platform';

import { Login } from '../accounts/index.js';
import {
  alertUsers,
  Delivery,
  emailAnyone,
  forgetDeliveries,
} from '../notifications/index.js';
import { createTicketLink } from './links.js';

const questionRef = ({ id }) => `ticket:${id}`;
const answerRef = ({ id }) => `ticket-answer:${id}`;

export const takesTickets = ({ settings, notifier }) =>
  Boolean(settings.support.email && notifier.sendEmail);

/** Support's language is not known, so it is written to in English. */
export async function emailSupport(ctx, ticket, text, { isReply } = {}) {
  if (!takesTickets(ctx)) {
    throw conflict('no_support', t("Support tickets aren't set up here"));
  }

  const { name, role, email } = await Login.of(ctx).find(ticket.userId);
  const sender = [name, `${role} at ${ctx.company.name}`, email];

  await emailAnyone(ctx, {
    to: ctx.settings.support.email,
    replyTo: email,
    ref: questionRef(ticket),
    subject: `${isReply ? 'Re: ' : ''}Ticket: ${ticket.subject}`,
    body: [
      `From ${sender.filter(Boolean).join(', ')}:`,
      text,
      'Only an answer sent from the link below shows in their app.',
    ].join('\n\n'),
    action: {
      label: 'Answer or close',
      url: await createTicketLink(ctx, ticket),
    },
  });
}

/** Of the latest email to support: `queued`, `sent`, `failed` or `skipped`. */
export async function deliveryStatusOf(ctx, ticket) {
  const latest = await Delivery.of(ctx).findOne({
    where: { ref: questionRef(ticket) },
    order: [['id', 'DESC']],
  });

  return latest?.status ?? null;
}

/** With no `answer`, the news is that the ticket was closed. */
export async function tellAsker(ctx, ticket, answer) {
  const {
    id: userId,
    email,
    language,
  } = await Login.of(ctx).find(ticket.userId);
  const reader = { t: translatorFor(language) };
  const { subject } = ticket;
  const path = `/help/${ticket.id}`;

  const title = answer
    ? reader.t('Support answered: {{subject}}', { subject })
    : reader.t('Support closed your ticket: {{subject}}', { subject });

  await alertUsers(
    ctx,
    { userIds: [userId] },
    { kind: 'ticket', topic: ticket.id, title, body: answer, path },
  );

  if (!email) return;

  await emailAnyone(ctx, {
    to: email,
    replyTo: ctx.settings.support.email,
    ref: answerRef(ticket),
    subject: title,
    body: answer ?? reader.t('Reply in the app to open it again.'),
    action: { label: reader.t('Open the ticket'), url: ctx.appLink(path) },
  });
}

export const forgetMailOf = (ctx, tickets) =>
  forgetDeliveries(ctx, [
    ...tickets.map(questionRef),
    ...tickets.map(answerRef),
  ]);
