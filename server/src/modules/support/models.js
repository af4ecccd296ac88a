import { DataTypes } from 'sequelize';

import { defineTable } from '#platform';

const { BOOLEAN, DATE, TEXT, UUID } = DataTypes;

export const Ticket = defineTable('tickets', {
  userId: UUID,
  subject: TEXT,
  body: TEXT,
  status: TEXT,
  isAnswered: BOOLEAN,
  activeAt: DATE,
});

export const TicketReply = defineTable('ticket_replies', {
  ticketId: UUID,
  fromSupport: BOOLEAN,
  body: TEXT,
});

export const TicketLink = defineTable('ticket_links', {
  ticketId: UUID,
  tokenHash: TEXT,
  expiresAt: DATE,
});
