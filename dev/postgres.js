import { existsSync } from 'node:fs';

import { connectionOptions } from '@curbloop/server/platform/database/connect';
import pg from 'pg';

const DEBIAN_SOCKETS = '/var/run/postgresql';
const NO_SUCH_DATABASE = '3D000';
const NO_PERMISSION = '42501';

/** A fault in the developer's own setup, told in a few lines with no stack. */
export class SetupError extends Error {}

/** `DATABASE_URL`, or else the local server as the current user. */
export function databaseUrl(name) {
  const local = existsSync(DEBIAN_SOCKETS)
    ? `postgres:///curbloop_dev?host=${DEBIAN_SOCKETS}`
    : 'postgres://localhost/curbloop_dev';
  const url = process.env.DATABASE_URL || local;

  return name ? url.replace(/^([^/]*\/\/[^/?]*)[^?]*/, `$1/${name}`) : url;
}

export async function withClient(url, work) {
  const client = new pg.Client(connectionOptions(url));

  try {
    await client.connect();

    return await work(client);
  } catch (error) {
    throw explain(error, client);
  } finally {
    await client.end();
  }
}

/** Runs work that needs no database of ours, such as creating one. */
export const withServer = (work) => withClient(databaseUrl('postgres'), work);

function explain(error, { user, host, port }) {
  const say = (...lines) =>
    new SetupError(
      [
        ...lines,
        'Or name another server: DATABASE_URL=postgres://user:password@host/curbloop_dev',
      ].join('\n'),
    );

  if (['ECONNREFUSED', 'ENOENT', 'ENOTFOUND'].includes(error.code)) {
    return say(
      `PostgreSQL is not answering at ${host}, port ${port}. Start it:`,
      '  sudo service postgresql start     (Debian, Ubuntu)',
      '  brew services start postgresql    (macOS)',
    );
  }

  if (error.code === NO_PERMISSION) {
    return say(
      `The PostgreSQL user "${user}" may not create databases. Allow it:`,
      `  sudo -u postgres psql -c 'ALTER ROLE "${user}" CREATEDB'`,
    );
  }

  if (/password/.test(error.message)) {
    return say(
      `PostgreSQL refused the user "${user}": the password in DATABASE_URL is missing or wrong.`,
      'Correct it there, or create the user with one:',
      `  sudo -u postgres createuser --createdb --pwprompt ${user}`,
    );
  }

  if (/^28/.test(error.code)) {
    return say(
      `PostgreSQL refused the user "${user}": ${error.message}. Create it:`,
      `  sudo -u postgres createuser --createdb ${user}`,
    );
  }

  return error;
}

async function refuseProduction(client) {
  const { rows } = await client.query(`SELECT to_regclass('production_use')`);
  const isMigrated = rows[0].to_regclass !== null;

  if (isMigrated && (await client.query('TABLE production_use')).rowCount) {
    throw new SetupError(
      `The production server has used the database "${client.database}", so ` +
        'test logins and stand-ins stay out of it.\n' +
        'Point DATABASE_URL at another one.',
    );
  }
}

/** Creates the development database where it is missing. */
export async function prepareDatabase(url) {
  try {
    await withClient(url, refuseProduction);
  } catch (error) {
    if (error.code !== NO_SUCH_DATABASE) throw error;

    const name = pg.escapeIdentifier(connectionOptions(url).database);

    await withServer((client) =>
      client.query(
        `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`,
      ),
    );
  }
}
