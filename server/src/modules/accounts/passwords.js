import { hash, verify } from '@node-rs/argon2';

import { fieldError, t, unauthorized } from '#platform';

import { loginsWithEmail, revokeOtherAccess } from './logins.js';
import { Login } from './models.js';

const WRONG_FROM_ONE_PLACE = { name: 'passwords', points: 10, seconds: 900 };
const WRONG_IN_ALL = { name: 'all-passwords', points: 100, seconds: 3600 };

export const hashPassword = (password) => hash(password.normalize());

const matches = (login, password) =>
  verify(login.passwordHash, password.normalize());

/** The logins of this email that the password opens. */
export async function proveByPassword(ctx, { email, password }, address) {
  const forgivers = [
    await ctx.limit(WRONG_FROM_ONE_PLACE, `${email} ${address}`),
    await ctx.limit(WRONG_IN_ALL, email),
  ];

  const logins = await loginsWithEmail(ctx, email);
  const candidates = logins.filter((login) => login.passwordHash);
  const proved = [];

  // An unknown email takes as long to refuse as a known one.
  if (candidates.length === 0) await hashPassword(password);

  for (const login of candidates) {
    if (await matches(login, password)) proved.push(login);
  }

  if (proved.length === 0) {
    throw unauthorized(t("That email and password don't match"));
  }

  await Promise.all(forgivers.map((forgive) => forgive()));

  return proved;
}

export async function setPassword(ctx, login, password) {
  await login.update({ passwordHash: await hashPassword(password) });
  await revokeOtherAccess(ctx, login.id);
}

export async function changeOwnPassword(ctx, { currentPassword, password }) {
  const login = await Login.of(ctx).find(ctx.actor.userId);

  await ctx.limit(WRONG_FROM_ONE_PLACE, login.id);

  if (login.passwordHash && !(await matches(login, currentPassword ?? ''))) {
    throw fieldError(
      'currentPassword',
      'wrong_password',
      t("That isn't your current password"),
    );
  }

  await setPassword(ctx, login, password);
}
