import { flag, id, instant } from '@curbloop/domain/schemas/fields';
import { parseInput } from '@curbloop/server/platform/http/input';
import express from 'express';
import { z } from 'zod';

import { renderConsole } from './console-page.js';

const clockInput = z.object({ now: instant.optional() });

const inboundText = z.object({
  companyId: id,
  from: z.string(),
  text: z.string(),
});

const outages = z.partialRecord(
  z.enum(['payments', 'mail', 'texts']),
  z.boolean().or(flag),
);

/** The console's own forms go back to it, and other callers get JSON. */
const answer = (req, res, body) =>
  req.is('urlencoded') ? res.redirect(303, '/dev') : res.json(body);

export function createDevRoutes({
  server,
  clock,
  store,
  billing,
  mail,
  notifier,
}) {
  const services = { payments: billing, mail, texts: notifier };
  const router = express.Router();

  router.use('/dev', express.urlencoded());

  router.get('/dev', async (_req, res) => {
    res.send(await renderConsole({ clock, store, services }));
  });

  router.post('/dev/clock', async (req, res) => {
    const { now } = parseInput(clockInput, req.body);

    if (now) {
      await server.finishJobs();
      await store.set('state', 'clock', { offsetMs: now - Date.now() });

      clock.set(now);
    }

    await server.runDueWork();

    answer(req, res, { now: clock.now() });
  });

  router.get('/dev/outbox', (_req, res) => {
    const { texts, pushes } = notifier;

    res.json({ emails: mail.emails, texts, pushes });
  });

  router.get('/dev/charges', async (_req, res) => {
    res.json({ items: await billing.movements() });
  });

  router.post('/dev/inbound-sms', async (req, res) => {
    await notifier.reply(parseInput(inboundText, req.body));
    await server.finishJobs();

    answer(req, res, {});
  });

  router.post('/dev/outages', (req, res) => {
    const changes = parseInput(outages, req.body);

    for (const [name, isDown] of Object.entries(changes)) {
      services[name].isDown = isDown;
    }

    answer(req, res, {});
  });

  return router;
}
