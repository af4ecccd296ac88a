import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { Umzug } from 'umzug';

const FOLDER = fileURLToPath(new URL('../../../migrations', import.meta.url));

/** Applies every new migration, or none, while other processes wait. */
export function migrate(database) {
  const umzug = new Umzug({
    migrations: {
      glob: ['*.sql', { cwd: FOLDER }],
      resolve: ({ name, path }) => ({
        name,
        up: async () => database.sequelize.query(await readFile(path, 'utf8')),
      }),
    },
    storage: {
      async executed() {
        const rows = await database.sql('SELECT name FROM migrations');

        return rows.map((row) => row.name);
      },
      logMigration: ({ name }) =>
        database.sql('INSERT INTO migrations VALUES ($name)', { name }),
      unlogMigration: ({ name }) =>
        database.sql('DELETE FROM migrations WHERE name = $name', { name }),
    },
    logger: undefined,
  });

  return database.exclusively('migrations', () =>
    database.transaction(async () => {
      await database.sql(
        'CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)',
      );

      await umzug.up();
    }),
  );
}
