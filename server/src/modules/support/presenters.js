import { Login } from '../accounts/index.js';
import { deliveryStatusOf } from './mail.js';
import { TicketReply } from './models.js';

export const presentTicket = (ticket) => ({
  id: ticket.id,
  companyId: ticket.companyId,
  userId: ticket.userId,
  subject: ticket.subject,
  body: ticket.body,
  status: ticket.status,
  isAnswered: ticket.isAnswered,
  activeAt: ticket.activeAt,
  createdAt: ticket.createdAt,
});

const presentReply = ({ id, fromSupport, body, createdAt }) => ({
  id,
  fromSupport,
  body,
  createdAt,
});

export async function presentConversation(ctx, ticket) {
  const replies = await TicketReply.of(ctx).findAll({
    where: { ticketId: ticket.id },
    order: ['createdAt', 'id'],
  });

  return {
    ...presentTicket(ticket),
    replies: replies.map(presentReply),
    deliveryStatus: await deliveryStatusOf(ctx, ticket),
  };
}

export async function presentForSupport(ctx, ticket) {
  const { name } = await Login.of(ctx).find(ticket.userId);

  return {
    ...(await presentConversation(ctx, ticket)),
    askerName: name,
    companyName: ctx.company.name,
    timeZone: ctx.company.timeZone,
  };
}
