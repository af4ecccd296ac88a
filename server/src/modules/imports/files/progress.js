import { AsyncLocalStorage } from 'node:async_hooks';

const SMALLEST_STEP = 0.02;

/**
 * Gives a function that tells the uploader how far along their file is, from 0
 * to 1. Make it before the transaction, which would hold every report back.
 */
export function progressReporter(ctx, kind) {
  const audience = { userIds: [ctx.actor.userId] };
  let reported = 0;

  return AsyncLocalStorage.bind((share) => {
    if (share < reported + SMALLEST_STEP) return;

    reported = share;

    ctx
      .publish(audience, 'import.progress', { kind, share })
      .catch((error) => ctx.log.warn({ error }, 'Progress was not reported'));
  });
}
