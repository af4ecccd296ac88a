import { hash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';

const FOLDER = new URL('../../server/migrations/', import.meta.url);

export const migrations = readdirSync(FOLDER)
  .sort()
  .map((name) => ({ name, sql: readFileSync(new URL(name, FOLDER), 'utf8') }));

export const hashMigrations = () =>
  Object.fromEntries(
    migrations.map(({ name, sql }) => [name, hash('sha256', sql)]),
  );
