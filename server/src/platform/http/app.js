import { LANGUAGES } from '@curbloop/domain/language';
import compression from 'compression';
import cookieParser from 'cookie-parser';
import express from 'express';

import { notFound } from '../errors.js';
import { withLanguage } from '../language.js';
import { answerErrors } from './error-answers.js';
import { createRouter } from './router.js';
import { securityHeaders } from './security-headers.js';

/** Logs the route's pattern. Its address can hold tokens and search text. */
const logRequests = (log) => (req, res, next) => {
  const started = performance.now();

  res.on('finish', () =>
    log.info({
      method: req.method,
      route: req.route?.path,
      status: res.statusCode,
      ms: Math.round(performance.now() - started),
    }),
  );

  next();
};

/** `pages` are routers for whatever else this address serves: the web app. */
export function createApp({ ctx, routes, access, pages }) {
  const app = express();

  app.set('trust proxy', ctx.settings.trustedProxies);
  app.set('etag', false);
  app.use(logRequests(ctx.log));

  // An adapter sets its own headers, and needs raw bodies to check webhooks.
  if (ctx.billing?.routes) app.use('/billing-adapter', ctx.billing.routes);
  if (ctx.notifier.routes) app.use('/notifier-adapter', ctx.notifier.routes);

  app.use((req, res, next) => {
    res.set('X-Server-Time', ctx.now().toISOString());

    withLanguage(req.acceptsLanguages(...LANGUAGES) || 'en', next);
  });

  app.use(
    securityHeaders(ctx.settings.appUrl),
    // Gzip's usual level takes twice as long over JSON, to save a tenth.
    compression({ level: 1 }),
    cookieParser(),
    express.json({ limit: '2mb' }),
    createRouter({ ctx, routes, access }),
    pages,
    () => {
      throw notFound();
    },
    answerErrors(ctx.log),
  );

  return app;
}
