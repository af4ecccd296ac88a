import { PUBLIC, route } from '#platform';

import { access, sendEmailedCode } from '../../accounts/index.js';
import {
  EMAIL_GUESSES,
  limiterFor,
  LOOKUPS,
  refuseIfSpent,
} from '../limits.js';

/**
 * A route of the sign-up form. Anyone may call it, and a token of the same
 * company says who: a returning customer, or the office on the phone. Its
 * handler also gets `count(limit)`, and runs outside any transaction.
 */
export const visitorRoute = (address, { limit = LOOKUPS, handle, ...rest }) =>
  route(address, {
    roles: PUBLIC,
    signInIfAble: true,
    transaction: false,
    ...rest,

    async handle(callerCtx, input) {
      const { slug } = input.params;
      const ctx =
        callerCtx.company.slug === slug.toLowerCase()
          ? callerCtx
          : await access.visit(callerCtx, slug);
      const count = limiterFor(ctx, input.req);

      await count(limit);

      return handle(ctx, { ...input, count });
    },
  });

/** Signing up online signs its caller in, so there the team is the public too. */
export const asVisitor = (ctx) =>
  ctx.actor?.customerId ? ctx : ctx.for(ctx.company);

/** Runs `work`, and where it finds the email known, sends the sign-in code. */
export async function askingForProof(ctx, { body, count }, work) {
  await refuseIfSpent(count, EMAIL_GUESSES);

  try {
    return await work();
  } catch (error) {
    if (error.code === 'known_email') {
      await count(EMAIL_GUESSES);
      await ctx.transaction(() => sendEmailedCode(ctx, body.email));
    }

    throw error;
  }
}
