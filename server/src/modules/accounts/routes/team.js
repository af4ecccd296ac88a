import { OWNER, TEAM } from '@curbloop/domain/roles';
import { inviteInput, memberChanges } from '@curbloop/domain/schemas/accounts';
import { listQuery } from '@curbloop/domain/schemas/fields';

import { route } from '#platform';

import { invite } from '../invites.js';
import { changeMember, lockActiveMember, removeMember } from '../members.js';
import { Invite, Member } from '../models.js';
import { presentInvite, presentMember } from '../presenters.js';

export const teamRoutes = [
  route('GET /companies/:companyId/members', {
    summary: 'List the team',
    roles: TEAM,
    query: listQuery({}, { limit: 200 }),

    async handle(ctx, { query }) {
      const page = await Member.of(ctx).page({
        ...query,
        where: { active: true },
        by: ['createdAt'],
      });

      return { ...page, items: page.items.map(presentMember) };
    },
  }),

  route('PATCH /companies/:companyId/members/:id', {
    summary: "Change a member's name, phone, role or truck",
    roles: OWNER,
    body: memberChanges,

    async handle(ctx, { params, body }) {
      const member = await lockActiveMember(ctx, params.id);

      return presentMember(await changeMember(ctx, member, body));
    },
  }),

  route('DELETE /companies/:companyId/members/:id', {
    summary: 'Remove a member, ending their access at once',
    roles: OWNER,

    async handle(ctx, { params }) {
      const member = await lockActiveMember(ctx, params.id);

      return presentMember(await removeMember(ctx, member));
    },
  }),

  route('GET /companies/:companyId/invites', {
    summary: 'List the invites that have not been accepted',
    roles: OWNER,
    query: listQuery({}, { limit: 200 }),

    async handle(ctx, { query }) {
      const page = await Invite.of(ctx).page({ ...query, by: ['createdAt'] });

      return {
        ...page,
        items: page.items.map((each) => presentInvite(ctx, each)),
      };
    },
  }),

  route('POST /companies/:companyId/invites', {
    summary: 'Invite staff or a driver by email',
    roles: OWNER,
    body: inviteInput,
    status: 201,

    async handle(ctx, { body }) {
      return presentInvite(ctx, await invite(ctx, body));
    },
  }),

  route('POST /companies/:companyId/invites/:id/resend', {
    summary: 'Replace an invite with a new one',
    roles: OWNER,

    async handle(ctx, { params }) {
      const earlier = await Invite.of(ctx).find(params.id, { lock: true });

      return presentInvite(ctx, await invite(ctx, earlier));
    },
  }),

  route('DELETE /companies/:companyId/invites/:id', {
    summary: 'Withdraw an invite',
    roles: OWNER,

    async handle(ctx, { params }) {
      const found = await Invite.of(ctx).find(params.id);

      await found.destroy();
    },
  }),
];
