import { NAME_FIELD } from '@curbloop/domain/messaging/messages';
import { OFFICE } from '@curbloop/domain/roles';
import { listQuery } from '@curbloop/domain/schemas/fields';
import { savedReplyInput } from '@curbloop/domain/schemas/messaging';

import { route, t } from '#platform';

import { SavedReply } from '../models.js';

const UNFILLED = { firstName: NAME_FIELD };

export const addStarterReplies = (ctx) =>
  SavedReply.of(ctx).createMany([
    {
      title: t('Leave the bins out'),
      text: t(
        'Hi {{firstName}}, please leave your empty bins out after pickup and we will take it from there.',
        UNFILLED,
      ),
    },
    {
      title: t('Moving a visit'),
      text: t(
        'Hi {{firstName}}, you can move a visit under Reschedule until 6 pm the day before, or tell us a day and we will do it for you.',
        UNFILLED,
      ),
    },
    {
      title: t('Thank you'),
      text: t('Thank you, {{firstName}}! We will tell the crew.', UNFILLED),
    },
  ]);

const presentReply = ({ id, companyId, title, text }) => ({
  id,
  companyId,
  title,
  text,
});

async function announceReply(ctx, reply) {
  await ctx.changed(['saved-replies']);

  return presentReply(reply);
}

export const savedReplyRoutes = [
  route('GET /companies/:companyId/saved-replies', {
    summary: 'List saved replies',
    roles: OFFICE,
    query: listQuery({}, { limit: 200 }),

    async handle(ctx, { query }) {
      const page = await SavedReply.of(ctx).page({ ...query, by: ['title'] });

      return { ...page, items: page.items.map(presentReply) };
    },
  }),

  route('POST /companies/:companyId/saved-replies', {
    summary: 'Save a reply',
    roles: OFFICE,
    body: savedReplyInput,
    status: 201,

    async handle(ctx, { body }) {
      return announceReply(ctx, await SavedReply.of(ctx).create(body));
    },
  }),

  route('PUT /companies/:companyId/saved-replies/:id', {
    summary: 'Change a saved reply',
    roles: OFFICE,
    body: savedReplyInput,

    async handle(ctx, { params, body }) {
      const reply = await SavedReply.of(ctx).find(params.id);

      return announceReply(ctx, await reply.update(body));
    },
  }),

  route('DELETE /companies/:companyId/saved-replies/:id', {
    summary: 'Delete a saved reply',
    roles: OFFICE,

    async handle(ctx, { params }) {
      const reply = await SavedReply.of(ctx).find(params.id);

      await reply.destroy();

      return announceReply(ctx, reply);
    },
  }),
];
