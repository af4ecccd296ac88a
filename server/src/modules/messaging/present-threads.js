import { belongsTo } from '@curbloop/domain/messaging/threads';

import { activeMembers } from '../accounts/index.js';
import { Customer } from '../customers/index.js';
import { consentsOf } from '../notifications/index.js';
import { Message } from './models.js';
import { namesOf, presentBrief } from './present-messages.js';
import { standingsIn } from './unread.js';

/** The person whom a direct, route or customer thread is named after. */
function personOf({ actor }, { type, userIds }) {
  if (type === 'direct') return userIds.find((id) => id !== actor.userId);

  return ['route', 'customer'].includes(type) ? userIds[0] : null;
}

/** Why a text would not go, as one of the delivery reasons, or null. */
function textBarrierOf(ctx, customer, consents) {
  if (!ctx.notifier.sendSms) return 'not_connected';
  if (!customer.phone) return 'no_phone';

  const { sms, smsOptedOut } = consents.get(customer.id);

  if (sms) return null;

  return smsOptedOut ? 'opted_out' : 'no_consent';
}

async function contactsOf(ctx, threads) {
  const found = await Customer.of(ctx).byIds(
    threads.map(({ customerId }) => customerId),
  );
  const customers = [...found.values()];
  const consents = found.size > 0 && (await consentsOf(ctx, customers));

  return new Map(
    customers.map((customer) => [
      customer.id,
      {
        streetLine: customer.streetLine,
        phone: customer.phone,
        textBarrier: textBarrierOf(ctx, customer, consents),
        isClosed: Boolean(customer.erasedAt),
      },
    ]),
  );
}

const presentBasics = (thread, standing) => ({
  id: thread.id,
  companyId: thread.companyId,
  kind: thread.kind,
  type: thread.type,
  customerId: thread.customerId,
  readSeq: standing.readSeq,
  unreadCount: standing.unreadCount,
  mentionCount: standing.mentionCount,
  muted: standing.muted,
});

/** A customer sees the company, and nothing of how its office works. */
const presentToCustomer = (ctx, thread, standing) => ({
  ...presentBasics(thread, standing),
  name: ctx.company.name,
  phone: ctx.company.phone,
  participantIds: thread.userIds,
  reads: {
    [ctx.actor.userId]: standing.readSeq,
    office: Math.min(thread.officeReadSeq, thread.inboundSeq),
  },
});

export async function presentThreads(ctx, threads) {
  const standings = await standingsIn(ctx, threads);

  if (ctx.actor.customerId) {
    return threads.map((thread) =>
      presentToCustomer(ctx, thread, standings.get(thread.id)),
    );
  }

  const team = await activeMembers(ctx);
  const contacts = await contactsOf(ctx, threads);
  const previews = await Message.of(ctx).byIds(
    [...standings.values()].map(({ previewId }) => previewId),
  );
  const logins = await namesOf(ctx, [
    ...threads.map((thread) => personOf(ctx, thread)),
    ...[...previews.values()].map(({ senderId }) => senderId),
  ]);

  return threads.map((thread) => {
    const standing = standings.get(thread.id);
    const preview = previews.get(standing.previewId);
    const personId = personOf(ctx, thread);
    const participantIds = team
      .filter((member) => belongsTo(thread, member))
      .map(({ userId }) => userId)
      .concat(thread.customerId ? thread.userIds : []);

    return {
      ...presentBasics(thread, standing),
      name: thread.name ?? logins.get(personId).name,
      personId,
      creatorId: thread.creatorId,
      participantIds,
      reads: standing.reads,
      lastMessage: preview ? presentBrief(preview, logins) : null,
      needsReply: thread.needsReply,
      isClosed: Boolean(personId) && !participantIds.includes(personId),
      ...contacts.get(thread.customerId),
    };
  });
}

export const presentThread = async (ctx, thread) =>
  (await presentThreads(ctx, [thread]))[0];
