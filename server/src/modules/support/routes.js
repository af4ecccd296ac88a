import { SIGNED_IN } from '@curbloop/domain/roles';
import {
  answerInput,
  replyInput,
  ticketInput,
  ticketLinkParams,
  ticketsQuery,
} from '@curbloop/domain/schemas/support';

import { PUBLIC, route } from '#platform';

import { ticketBehind } from './links.js';
import { takesTickets } from './mail.js';
import { Ticket } from './models.js';
import {
  presentConversation,
  presentForSupport,
  presentTicket,
} from './presenters.js';
import {
  answerTicket,
  closeTicket,
  loadOwnTicket,
  openTicket,
  replyToSupport,
} from './tickets.js';

const QUESTIONS = { name: 'ticket-questions', points: 20, seconds: 3600 };
const ANSWERS = { name: 'ticket-answers', points: 300, seconds: 3600 };

export const supportRoutes = [
  route('GET /companies/:companyId/support', {
    summary: 'Say whether tickets are taken, and what is known of support',
    roles: SIGNED_IN,

    handle: (ctx) => ({
      takesTickets: takesTickets(ctx),
      note: ctx.settings.support.note ?? null,
    }),
  }),

  route('GET /companies/:companyId/tickets', {
    summary: 'List your own support tickets, the last active first',
    roles: SIGNED_IN,
    query: ticketsQuery,

    async handle(ctx, { query: { cursor, limit, ...filters } }) {
      const page = await Ticket.of(ctx).page({
        where: { ...filters, userId: ctx.actor.userId },
        by: ['activeAt'],
        descending: true,
        cursor,
        limit,
      });

      return { ...page, items: page.items.map(presentTicket) };
    },
  }),

  route('POST /companies/:companyId/tickets', {
    summary: 'Open a support ticket, which is emailed to support',
    roles: SIGNED_IN,
    body: ticketInput,
    status: 201,

    async handle(ctx, { body }) {
      await ctx.limit(QUESTIONS, ctx.actor.userId);

      return presentConversation(ctx, await openTicket(ctx, body));
    },
  }),

  route('GET /companies/:companyId/tickets/:id', {
    summary: 'Read one of your tickets, with its replies',
    roles: SIGNED_IN,

    handle: async (ctx, { params }) =>
      presentConversation(ctx, await loadOwnTicket(ctx, params.id)),
  }),

  route('POST /companies/:companyId/tickets/:id/replies', {
    summary: 'Write to support again. A closed ticket reopens',
    roles: SIGNED_IN,
    body: replyInput,

    async handle(ctx, { params, body }) {
      const ticket = await loadOwnTicket(ctx, params.id, { lock: true });

      await ctx.limit(QUESTIONS, ctx.actor.userId);
      await replyToSupport(ctx, ticket, body);

      return presentConversation(ctx, ticket);
    },
  }),

  route('POST /companies/:companyId/tickets/:id/close', {
    summary: 'Close one of your tickets',
    roles: SIGNED_IN,

    async handle(ctx, { params }) {
      const ticket = await loadOwnTicket(ctx, params.id, { lock: true });

      await closeTicket(ctx, ticket);

      return presentConversation(ctx, ticket);
    },
  }),

  route('GET /public/:slug/tickets/:token', {
    summary: 'Read the ticket behind a link that support was emailed',
    roles: PUBLIC,
    params: ticketLinkParams,

    handle: async (ctx, { params }) =>
      presentForSupport(ctx, await ticketBehind(ctx, params.token)),
  }),

  route('POST /public/:slug/tickets/:token', {
    summary: 'Answer a ticket as support, close it, or both',
    roles: PUBLIC,
    params: ticketLinkParams,
    body: answerInput,
    limit: ANSWERS,

    async handle(ctx, { params, body }) {
      const ticket = await ticketBehind(ctx, params.token, { lock: true });

      await answerTicket(ctx, ticket, body);

      return presentForSupport(ctx, ticket);
    },
  }),
];
