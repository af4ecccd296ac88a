import { postMessage } from './posting.js';

export async function setNeedsReply(ctx, thread, needsReply) {
  if (thread.needsReply === needsReply) return;

  await thread.update({ needsReply });
  await ctx.changed(['threads', 'dashboard']);
}

/** Adds what a customer wrote, in the app or by text, to their locked thread. */
export async function postFromCustomer(ctx, thread, fields) {
  const message = await postMessage(ctx, thread, {
    ...fields,
    kind: 'text',
    senderId: thread.userIds[0],
  });

  await thread.update({ inboundSeq: message.seq });

  // "Cancel" only stops texts, so someone should ask what was meant.
  if (fields.details?.keyword !== 'start') {
    await setNeedsReply(ctx, thread, true);
  }

  return message;
}
