/** What development keeps between starts: JSON by collection and key. */
export async function openStore(database) {
  const query = async (text, values) =>
    (await database.sidePool.query(text, values)).rows.map((row) => row.value);

  await database.exclusively('dev-store', async () => {
    await query('CREATE SCHEMA IF NOT EXISTS dev');
    await query(
      `CREATE TABLE IF NOT EXISTS dev.store (
         collection text, key text, value jsonb NOT NULL, position bigserial,
         PRIMARY KEY (collection, key)
       )`,
    );
  });

  const insert = (onConflict) => (collection, key, value) =>
    query(
      `INSERT INTO dev.store VALUES ($1, $2, $3)
       ON CONFLICT (collection, key) DO ${onConflict}`,
      [collection, key, JSON.stringify(value)],
    );

  return {
    add: insert('NOTHING'),

    set: insert('UPDATE SET value = excluded.value'),

    async get(collection, key) {
      const [value] = await query(
        'SELECT value FROM dev.store WHERE collection = $1 AND key = $2',
        [collection, key],
      );

      return value;
    },

    list: (collection, matching = {}) =>
      query(
        `SELECT value FROM dev.store WHERE collection = $1 AND value @> $2
         ORDER BY position`,
        [collection, JSON.stringify(matching)],
      ),
  };
}
