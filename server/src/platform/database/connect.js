import { AsyncLocalStorage } from 'node:async_hooks';
import { Socket } from 'node:net';
import { userInfo } from 'node:os';

import pg from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';
import { Sequelize } from 'sequelize';

const DEADLOCK = '40P01';
const TRANSACTION_TRIES = 3;

const SESSION_OPTIONS = [
  // Compiling a query just in time costs more than any of ours takes to run.
  '-c jit=off',
  // The default suits spinning disks, and reads every customer to join a few.
  '-c random_page_cost=1.1',
  // A machine that dies frees its locks in a minute, and not in two hours.
  '-c tcp_keepalives_idle=30',
  '-c tcp_keepalives_interval=10',
  '-c tcp_keepalives_count=3',
].join(' ');

// Sequelize finds the open transaction here, so no query has to be handed it.
const scope = new AsyncLocalStorage();

Sequelize.useCLS({
  run: (work) => scope.run(new Map(), work),
  bind: AsyncLocalStorage.bind,
  get: (key) => scope.getStore()?.get(key),

  set(key, value) {
    const store = scope.getStore();

    // Work that outlives a rollback, such as the rest of a `Promise.all`, must
    // fail on the finished transaction. With none, it would write by itself.
    if (store?.get(key)?.finished !== 'rollback') store?.set(key, value);
  },
});

// Counts and sums of cents are far below 2^53, so they can be numbers.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

/** The options for a `pg` client. Like psql, it defaults to the current user. */
export function connectionOptions(url) {
  const options = parseIntoClientConfig(url);

  return {
    ...options,
    user: options.user || userInfo().username,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
  };
}

export function connectDatabase(url, log) {
  const sockets = new Set();

  function openSocket() {
    const socket = new Socket();

    sockets.add(socket);

    return socket.once('close', () => sockets.delete(socket));
  }

  const options = {
    ...connectionOptions(url),
    options: SESSION_OPTIONS,
    stream: openSocket,
  };

  const sequelize = new Sequelize({
    dialect: 'postgres',
    dialectModule: pg,
    host: options.host,
    port: options.port,
    database: options.database,
    username: options.user,
    password: options.password,
    dialectOptions: options,
    pool: { max: 12, acquire: 30_000 },
    logging: false,
    define: { underscored: true, timestamps: false },
  });

  // The queue, rate limits and locks work outside the caller's transaction.
  // With a pool of their own, they never wait for a connection that it holds.
  const sidePool = new pg.Pool({ ...options, max: 4 });

  const reportLoss = (error) => log.warn({ error }, 'Lost the database');

  sidePool.on('error', reportLoss);

  // Told that it is a SELECT, Sequelize would copy every row.
  async function sql(text, bind) {
    const [rows] = await sequelize.query(text, { bind });

    return rows;
  }

  async function transaction(work, triesLeft = TRANSACTION_TRIES) {
    if (scope.getStore()?.get('transaction')) return work();

    try {
      return await sequelize.transaction(() => work());
    } catch (error) {
      if (error.parent?.code !== DEADLOCK || triesLeft === 1) throw error;

      return transaction(work, triesLeft - 1);
    }
  }

  /** Runs `work` while no other process runs work under this name. */
  async function exclusively(name, work) {
    const client = await sidePool.connect();

    client.on('error', reportLoss);

    try {
      await client.query('SELECT pg_advisory_lock(hashtext($1))', [name]);

      return await work();
    } finally {
      const isBroken = await client
        .query('SELECT pg_advisory_unlock_all()')
        .then(() => false)
        .catch(() => true);

      if (!isBroken) client.off('error', reportLoss);

      // A broken connection is closed, which frees the lock too.
      client.release(isBroken);
    }
  }

  return {
    options,
    sequelize,
    sidePool,
    transaction,
    exclusively,
    sql,

    /** Fails every query in flight. Later ones open new connections. */
    dropConnections: () => sockets.forEach((socket) => socket.destroy()),

    close: () => Promise.all([sequelize.close(), sidePool.end()]),
  };
}
