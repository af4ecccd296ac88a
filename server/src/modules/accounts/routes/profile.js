import { SIGNED_IN } from '@curbloop/domain/roles';
import {
  passwordChangeInput,
  profileChanges,
} from '@curbloop/domain/schemas/accounts';
import { listQuery } from '@curbloop/domain/schemas/fields';

import { notFound, route } from '#platform';

import { signOutDevices } from '../devices.js';
import { changeMember } from '../members.js';
import { Device, Login, Member } from '../models.js';
import { changeOwnPassword } from '../passwords.js';
import { presentDevice, presentProfile } from '../presenters.js';

const loadProfile = (ctx) =>
  Promise.all([
    Login.of(ctx).find(ctx.actor.userId),
    Member.of(ctx).findOne({ where: { userId: ctx.actor.userId } }),
  ]);

export const profileRoutes = [
  route('GET /me', {
    summary: 'Read your profile, your company and what is connected',
    roles: SIGNED_IN,

    handle: async (ctx) => presentProfile(ctx, ...(await loadProfile(ctx))),
  }),

  route('PATCH /me', {
    summary: "Change your language, and a team member's own name and phone",
    roles: SIGNED_IN,
    body: profileChanges,

    async handle(ctx, { body: { language, ...details } }) {
      const [login, member] = await loadProfile(ctx);

      if (language) await login.update({ language });
      if (member) await changeMember(ctx, member, details);

      return presentProfile(ctx, await login.reload(), member);
    },
  }),

  route('POST /me/password', {
    summary: 'Set your password, and sign your other devices out',
    roles: SIGNED_IN,
    body: passwordChangeInput,

    handle: (ctx, { body }) => changeOwnPassword(ctx, body),
  }),

  route('GET /me/devices', {
    summary: 'List the devices that you are signed in on',
    roles: SIGNED_IN,
    query: listQuery(),

    async handle(ctx, { query }) {
      const page = await Device.of(ctx).page({
        ...query,
        where: { userId: ctx.actor.userId },
        by: ['lastSeenAt'],
        descending: true,
      });

      return {
        ...page,
        items: page.items.map((device) => presentDevice(ctx, device)),
      };
    },
  }),

  route('DELETE /me/devices/:id', {
    summary: 'Sign one of your devices out',
    roles: SIGNED_IN,

    async handle(ctx, { params: { id } }) {
      const count = await signOutDevices(ctx, { id, userId: ctx.actor.userId });

      if (count === 0) throw notFound();
    },
  }),
];
