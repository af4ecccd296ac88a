import { SIGNED_IN } from '@curbloop/domain/roles';
import { typingInput } from '@curbloop/domain/schemas/messaging';

import { loadThread } from './access.js';
import { onlookersOf } from './reading.js';

export const typing = {
  roles: SIGNED_IN,
  body: typingInput,

  async handle(ctx, { body: { threadId } }) {
    const { userId, name } = ctx.actor;
    const audience = onlookersOf(await loadThread(ctx, threadId));

    await ctx.publish(audience, 'typing', { threadId, userId, name });
  },
};
