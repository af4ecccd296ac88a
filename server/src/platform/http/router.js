import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { Router } from 'express';

import { forbidden, notFound } from '../errors.js';
import { actOnce } from './idempotency.js';
import { parseInput, parseParams, requireJson } from './input.js';
import { Download } from './route.js';
import { withUpload } from './uploads.js';

const ALL_REQUESTS = {
  name: 'requests',
  points: 20_000,
  seconds: 60,
  perProcess: true,
};

async function admit(rootCtx, access, route, req) {
  const token = /^Bearer (.+)$/i.exec(req.get('Authorization') ?? '')?.[1];

  if (route.isPublic && !(route.signInIfAble && token)) {
    const { slug } = parseParams(route.params, req.params);

    return slug ? access.visit(rootCtx, slug) : rootCtx;
  }

  const ctx = await access.authenticate(rootCtx, token);
  const { companyId = ctx.company.id } = req.params;

  if (companyId !== ctx.company.id) throw notFound();

  if (!route.isPublic && !route.roles.includes(ctx.actor.role)) {
    throw forbidden();
  }

  return ctx;
}

function act(ctx, route, req, file) {
  const input = {
    params: parseParams(route.params, req.params),
    query: parseInput(route.query, req.query),
    body: parseInput(route.body, req.body),
    file,
    req,
  };

  const handle = async () => (await route.handle(ctx, input)) ?? {};
  const handleOnce = () =>
    route.remembered && !route.knowsRepeats?.(input)
      ? actOnce(ctx, input, handle, { inTransaction: route.transaction })
      : handle();

  return route.transaction ? ctx.transaction(handleOnce) : handleOnce();
}

async function send(res, answer) {
  if (!(answer instanceof Download)) return res.json(answer);

  if (!res.get('Content-Disposition')) res.attachment(answer.filename);

  return answer.body instanceof Readable
    ? pipeline(answer.body, res)
    : res.send(answer.body);
}

/** Serves declared routes: authenticate, limit, validate, act, answer. */
export function createRouter({ ctx: rootCtx, routes, access }) {
  const router = Router();

  // `/jobs/overdue` goes ahead of `/jobs/:id`, whichever module declares it.
  const countParams = ({ path }) => path.split(':').length;
  const ordered = routes.toSorted((a, b) => countParams(a) - countParams(b));

  for (const route of ordered) {
    router[route.method.toLowerCase()](route.path, async (req, res) => {
      const ctx = await admit(rootCtx, access, route, req);
      const caller = ctx.actor?.userId ?? req.ip;

      await ctx.limit(ALL_REQUESTS, caller);

      if (route.limit) await ctx.limit(route.limit, caller);

      if (route.body && !route.upload) requireJson(req);

      const run = (file) => act(ctx, route, req, file);
      const answer = route.upload
        ? await withUpload(req, res, route.upload, run)
        : await run();

      res.status(route.status).set('Cache-Control', 'no-store');

      await send(res, route.deliver?.(ctx, answer, { req, res }) ?? answer);
    });
  }

  return router;
}
