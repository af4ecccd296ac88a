import { Op } from 'sequelize';

import { conflict, t } from '#platform';

import { signOutDevices } from './devices.js';
import { Company, Login, SignInLink } from './models.js';

const MAX_LOGINS_PER_EMAIL = 200;

export const loginsWithEmail = (ctx, email) =>
  Login.acrossCompanies(ctx).findAll({
    where: { email, active: true },
    order: ['createdAt', 'id'],
    limit: MAX_LOGINS_PER_EMAIL,
  });

/** Picks among logins that are all proved, and asks where it can't tell. */
export async function chooseLogin(ctx, logins, loginId) {
  const chosen = logins.find((login) => login.id === loginId);

  if (chosen || logins.length === 1) return chosen ?? logins[0];

  const companies = await Company.of(ctx).findAll({
    where: { id: logins.map((login) => login.companyId) },
  });

  throw conflict('choose_login', t('Choose which account to open'), {
    logins: logins.map((login) => ({
      loginId: login.id,
      companyName: companies.find(({ id }) => id === login.companyId).name,
      role: login.role,
      name: login.label ?? login.name,
    })),
  });
}

/** Ends a login's unused links, and its devices other than the caller's. */
export async function revokeOtherAccess(ctx, userId) {
  const others = ctx.actor?.deviceId && { id: { [Op.ne]: ctx.actor.deviceId } };

  await signOutDevices(ctx, { userId, ...others });
  await SignInLink.of(ctx).destroy({ where: { userId } });
}

/**
 * A login for each `{customerId, name, email, label, language}`, in the same
 * order. The label is their street address. One with no email opens by link.
 */
export const createCustomerLogins = (ctx, customers) =>
  Login.of(ctx).createMany(
    customers.map(({ language, ...customer }) => ({
      ...customer,
      role: 'customer',
      language: language ?? 'en',
    })),
  );

/**
 * Takes `{userId, name, email, label, language?}` for each. A corrected email
 * shuts out whoever read the mail at the old one.
 */
export async function updateCustomerLogins(ctx, edits) {
  if (edits.length === 0) return;

  const logins = await ctx.sql(
    `UPDATE logins
     SET name = edit.name, email = edit.email, label = edit.label,
         language = coalesce(edit.language, logins.language)
     FROM json_to_recordset($edits)
       AS edit ("userId" uuid, name text, email text, label text, language text)
     JOIN logins AS before ON before.id = edit."userId"
     WHERE logins.company_id = $companyId AND logins.id = before.id
     RETURNING logins.id, before.email AS "oldEmail", logins.email`,
    { edits: JSON.stringify(edits) },
  );

  const correctedIds = logins
    .filter(({ oldEmail, email }) => oldEmail && oldEmail !== email)
    .map(({ id }) => id);

  if (correctedIds.length === 0) return;

  await revokeOtherAccess(ctx, correctedIds);
  await Login.of(ctx).update(
    { passwordHash: null },
    { where: { id: correctedIds.filter((id) => id !== ctx.actor?.userId) } },
  );
}

/** A code is kept by email, and stays while another login could use it. */
const forgetEmailedCodes = (ctx, userIds) =>
  ctx.sql(
    `DELETE FROM emailed_codes AS codes USING logins
     WHERE logins.company_id = $companyId AND logins.id = ANY($userIds)
       AND codes.email = logins.email
       AND NOT EXISTS (
         SELECT FROM logins AS other
         WHERE other.email = codes.email AND other.id <> ALL($userIds))`,
    { userIds },
  );

/** Ends a login for good. What they wrote keeps `name` as its author. */
export async function closeLogin(ctx, userId, { name }) {
  await forgetEmailedCodes(ctx, [userId].flat());
  await Login.of(ctx).update(
    { active: false, name, email: null, label: null, passwordHash: null },
    { where: { id: userId } },
  );

  await signOutDevices(ctx, { userId });
  await SignInLink.of(ctx).destroy({ where: { userId } });
}
