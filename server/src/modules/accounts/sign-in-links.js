import { addDays } from 'date-fns/addDays';

import { digest, randomToken, t, unauthorized } from '#platform';

import { Login, SignInLink } from './models.js';

const LIFETIME_DAYS = 7;

/** An address that signs someone in once, and opens the app at `next`. */
export async function createSignInLink(ctx, userId, next) {
  const token = randomToken();

  await SignInLink.of(ctx).create({
    userId,
    next,
    tokenHash: digest(token),
    expiresAt: addDays(ctx.now(), LIFETIME_DAYS),
  });

  return ctx.appLink(`/link/${token}`);
}

export async function spendSignInLink(ctx, token) {
  const link = await SignInLink.acrossCompanies(ctx).findOne({
    where: { tokenHash: digest(token) },
    lock: true,
  });

  if (!link || link.expiresAt < ctx.now()) {
    throw unauthorized(
      t('This link was used or has expired. Sign in with an emailed code.'),
    );
  }

  await link.destroy();

  return {
    login: await Login.acrossCompanies(ctx).findByPk(link.userId),
    next: link.next,
  };
}
