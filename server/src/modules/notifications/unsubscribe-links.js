import { digest, notFound, t } from '#platform';

import { Login } from '../accounts/index.js';

// It never expires, since people unsubscribe from mail that is years old.
const tokenFor = (ctx, userId) =>
  `${userId}_${ctx.signer.mac('unsubscribe', userId)}`;

export const unsubscribeLink = (ctx, userId) =>
  ctx.appLink(
    `/public/${ctx.company.slug}/unsubscribe/${tokenFor(ctx, userId)}`,
  );

export async function loginToUnsubscribe(ctx, token) {
  const [id] = token.split('_');
  const login =
    digest(token) === digest(tokenFor(ctx, id)) &&
    (await Login.of(ctx).findOne({ where: { id } }));

  if (!login?.email) throw notFound(t('This link no longer works'));

  return login;
}
