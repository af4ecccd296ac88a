import { TEAM } from '@curbloop/domain/roles';

import { conflict, currentLanguage, forbidden, notFound, t } from '#platform';

import { signOutDevices } from './devices.js';
import { closeLogin } from './logins.js';
import { Login, Member } from './models.js';
import { hashPassword } from './passwords.js';

export const alreadyOnTeam = () =>
  conflict('already_member', t('Someone on the team already has this email'));

export const activeMembers = (ctx, where) =>
  Member.of(ctx).findAll({
    where: { ...where, active: true },
    order: ['createdAt', 'id'],
  });

export async function lockActiveMember(ctx, id) {
  const member = await Member.of(ctx).find(id, { lock: true });

  if (!member.active) throw notFound();

  return member;
}

export async function addMember(ctx, { password, ...person }) {
  const { name, email, role } = person;

  const login = await Login.of(ctx).createOnce({
    name,
    email,
    role,
    passwordHash: await hashPassword(password),
    language: currentLanguage(),
  });

  if (!login) throw alreadyOnTeam();

  const member = await Member.of(ctx).create({ ...person, userId: login.id });

  await ctx.emit('member.joined', { member });

  return { login, member };
}

export async function changeMember(ctx, member, changes) {
  const previousRole = member.role;
  const { name = member.name, role = previousRole } = changes;

  if (role !== previousRole) {
    if (previousRole === 'owner') {
      throw forbidden(t("The owner's role can't be changed"));
    }

    // Their app and their socket were set up for the old role.
    await signOutDevices(ctx, { userId: member.userId });
  }

  await member.update(changes);
  await Login.of(ctx).update({ name, role }, { where: { id: member.userId } });
  await ctx.emit('member.updated', { member, previousRole });
  await ctx.changed(['members', 'me'], { roles: TEAM });

  return member;
}

export async function removeMember(ctx, member) {
  if (member.role === 'owner') {
    throw forbidden(t("The owner can't be removed"));
  }

  await member.update({ active: false, shiftStartedAt: null });
  await closeLogin(ctx, member.userId, { name: member.name });
  await ctx.emit('member.removed', { member });
  await ctx.changed(['members'], { roles: TEAM });

  return member;
}

/** Records when a member's shift started, or null once it has ended. */
export async function setShiftStart(ctx, memberId, shiftStartedAt) {
  await Member.of(ctx).update({ shiftStartedAt }, { where: { id: memberId } });
}
