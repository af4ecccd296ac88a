import { unsubscribeParams } from '@curbloop/domain/schemas/notifications';

import { PUBLIC, route } from '#platform';

import { latestConsents } from '../consents.js';
import { Consent } from '../models.js';
import { loginToUnsubscribe } from '../unsubscribe-links.js';

async function isSubscribed(ctx, login) {
  const [{ granted }] = await latestConsents(ctx, [
    { userId: login.id, address: login.email },
  ]);

  return granted !== false;
}

async function setSubscribed(ctx, token, subscribed) {
  const login = await loginToUnsubscribe(ctx, token);

  if ((await isSubscribed(ctx, login)) !== subscribed) {
    await Consent.of(ctx).create({
      channel: 'email',
      address: login.email,
      granted: subscribed,
      source: 'link',
    });
  }

  return { companyName: ctx.company.name, subscribed };
}

export const unsubscribeRoutes = [
  route('GET /public/:slug/unsubscribe/:token', {
    summary: 'Say whether marketing email is on. A browser is sent to the page',
    roles: PUBLIC,
    params: unsubscribeParams,

    async handle(ctx, { params }) {
      const login = await loginToUnsubscribe(ctx, params.token);

      return {
        companyName: ctx.company.name,
        subscribed: await isSubscribed(ctx, login),
      };
    },

    deliver(ctx, answer, { req, res }) {
      if (req.accepts('json', 'html') === 'html') {
        res
          .status(303)
          .location(`/unsubscribe/${ctx.company.slug}/${req.params.token}`);
      }

      return answer;
    },
  }),

  route('POST /public/:slug/unsubscribe/:token', {
    summary: 'Stop marketing email, also in one click from a mail program',
    roles: PUBLIC,
    params: unsubscribeParams,

    handle: (ctx, { params }) => setSubscribed(ctx, params.token, false),
  }),

  route('DELETE /public/:slug/unsubscribe/:token', {
    summary: 'Get marketing email again',
    roles: PUBLIC,
    params: unsubscribeParams,

    handle: (ctx, { params }) => setSubscribed(ctx, params.token, true),
  }),
];
