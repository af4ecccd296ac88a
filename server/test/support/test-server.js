import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createDevServer } from '@curbloop/dev/dev-server';
import { instantAt } from '@curbloop/domain/dates';
import { access } from '@curbloop/server/modules/accounts';

import { createClient } from './client.js';
import { createDatabase } from './databases.js';

export const TIME_ZONE = 'America/New_York';

/** Every test starts at 10 in the morning on Friday, January 8. */
const START = '2027-01-08 10:00';

const FORGET_ALL = `
  DELETE FROM pgboss.job; DELETE FROM companies; DELETE FROM emailed_codes;
  DELETE FROM rate_limits; DELETE FROM answers; DELETE FROM dev.store`;

const toInstant = (wallTime, timeZone = TIME_ZONE) =>
  instantAt(...wallTime.split(' '), timeZone);

/** The real server on a database of its own, with the stand-ins at hand. */
export async function startTestServer({
  database: given,
  beforeListening,
  sweepsOnTimer,
  ...options
} = {}) {
  const database = given ?? (await createDatabase());
  const filesDir = await mkdtemp(join(tmpdir(), 'curbloop-'));
  const loggedErrors = [];

  const server = await createDevServer({
    url: database.url,
    filesDir,
    log: {
      info() {},
      warn() {},
      error: ({ error }, message) =>
        loggedErrors.push(`${message}: ${error?.message}\n${error?.stack}`),
    },
    ...options,
  });

  server.clock.set(toInstant(START));

  await beforeListening?.(server);

  const url = await server.listen({ sweepsOnTimer });

  await server.runDueWork();

  return {
    ...server,
    url,
    databaseUrl: database.url,
    filesDir,
    nobody: createClient(url),

    /** The system's context in a company, for calling a module directly. */
    contextOf: ({ companyId }) => access.enter(server.ctx, companyId),

    /** Moves the clock to a time such as "2027-01-12 09:00", and catches up. */
    async travelTo(wallTime, timeZone) {
      await server.finishJobs();

      server.clock.set(toInstant(wallTime, timeZone));

      await server.runDueWork();
    },

    async emailsTo(address) {
      await server.finishJobs();

      return server.mail.emails.filter(({ to }) => to === address);
    },

    async textsTo(phone) {
      await server.finishJobs();

      return server.notifier.texts.filter(({ to }) => to === phone);
    },

    /** Errors logged by requests, jobs and sweeps since the last call. */
    takeErrors: () => loggedErrors.splice(0),

    /** Forgets every company, and puts the stand-ins back as they began. */
    async reset() {
      const { billing, mail, notifier, ctx } = server;

      for (const standIn of [billing, mail, notifier]) standIn.isDown = false;

      billing.losesAnswer = () => false;
      mail.losesAnswers = false;

      await ctx.database.exclusively('sweeps', async () => {
        await server.finishJobs();

        // A transaction tries again if it deadlocks with a last request.
        await ctx.transaction(() => ctx.database.sequelize.query(FORGET_ALL));
      });

      for (const sent of [mail.emails, notifier.texts, notifier.pushes]) {
        sent.length = 0;
      }

      server.clock.set(toInstant(START));
    },

    async close() {
      await server.close();
      await database.drop();
      await rm(filesDir, { recursive: true, force: true });
    },
  };
}
