const CARD_TRIES = { name: 'card-tries', points: 20, seconds: 3600 };

/** Keeps a customer's login from being used to try out stolen cards. */
export async function limitCardTries(ctx) {
  if (ctx.actor.customerId) await ctx.limit(CARD_TRIES, ctx.actor.customerId);
}
