import { addDays } from 'date-fns/addDays';
import { Op } from 'sequelize';

import { digest, notFound, randomToken, t } from '#platform';

import { Ticket, TicketLink } from './models.js';

const LIFETIME_DAYS = 30;

export async function createTicketLink(ctx, ticket) {
  const token = randomToken();

  await TicketLink.of(ctx).create({
    ticketId: ticket.id,
    tokenHash: digest(token),
    expiresAt: addDays(ctx.now(), LIFETIME_DAYS),
  });

  return ctx.appLink(`/support/${ctx.company.slug}/${token}`);
}

export async function ticketBehind(ctx, token, options) {
  const link = await TicketLink.of(ctx).findOne({
    where: { tokenHash: digest(token), expiresAt: { [Op.gt]: ctx.now() } },
  });

  if (!link) throw notFound(t('This link no longer works'));

  return Ticket.of(ctx).find(link.ticketId, options);
}
