import { addDays } from 'date-fns/addDays';

import { digest, notFound, randomToken, t } from '#platform';

import { access } from './access.js';
import { queueAccountEmail } from './account-emails.js';
import { activeMembers, addMember, alreadyOnTeam } from './members.js';
import { Invite } from './models.js';

const LIFETIME_DAYS = 7;
const INVITES_SENT = { name: 'invites', points: 300, seconds: 3600 };

/** Inviting someone again replaces their earlier link. */
export async function invite(ctx, { name, email, role }) {
  await ctx.limit(INVITES_SENT, ctx.company.id);

  if ((await activeMembers(ctx, { email })).length > 0) throw alreadyOnTeam();

  const token = randomToken();
  const values = { name, company: ctx.company.name, days: LIFETIME_DAYS };

  await queueAccountEmail(ctx, {
    to: email,
    subject: t('Join {{company}} on Curbloop', values),
    body: t(
      'Hi {{name}},\n\n{{company}} has invited you to its team on Curbloop. Choose a password to get started. The link works for {{days}} days.',
      values,
    ),
    action: { label: t('Join the team'), url: ctx.appLink(`/invite/${token}`) },
  });

  await Invite.of(ctx).destroy({ where: { email } });

  return Invite.of(ctx).create({
    name,
    email,
    role,
    tokenHash: digest(token),
    expiresAt: addDays(ctx.now(), LIFETIME_DAYS),
  });
}

/** The invite that a token names, with its company's context. */
export async function openInvite(rootCtx, token) {
  const found = await Invite.acrossCompanies(rootCtx).findOne({
    where: { tokenHash: digest(token) },
    lock: true,
  });

  if (!found || found.expiresAt < rootCtx.now()) {
    throw notFound(
      t('This invite was used or has expired. Ask for a new one.'),
    );
  }

  return { invite: found, ctx: await access.enter(rootCtx, found.companyId) };
}

export async function acceptInvite(rootCtx, { token, password }) {
  const { ctx, invite } = await openInvite(rootCtx, token);
  const { name, email, role } = invite;

  await invite.destroy();
  await ctx.changed(['members', 'invites']);

  return addMember(ctx, { name, email, role, password });
}
