import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';

const RECONNECT_MS = 1000;
// A new connection must prepare each statement again, so a short lull should not close one.
const KEEP_IDLE_MS = 300_000;
export const APPLICATION_NAME = 'forecourt';

/** A PostgreSQL server, shared by any number of API processes. */
export function openPostgres(connectionString, log) {
  const settings = {
    connectionString,
    application_name: APPLICATION_NAME,
    // Compiling a query takes longer than any of ours runs.
    options: '-c jit=off -c timezone=UTC -c datestyle=ISO',
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
  const pool = new pg.Pool({ ...settings, max: 10, idleTimeoutMillis: KEEP_IDLE_MS });
  const onLostConnection = (err) => log.warn({ err }, 'A database connection was lost');
  pool.on('error', onLostConnection);
  pool.on('connect', (client) => client.on('error', onLostConnection));
  let listener, closed;

  /** Hears a channel on a connection of its own. `onGap` runs after a reconnection, since messages were missed. */
  async function listen(channel, onMessage, onGap) {
    const client = new pg.Client(settings);
    client.on('error', onLostConnection);
    client.on('notification', ({ payload }) => onMessage(payload));
    await client.connect();
    await client.query(`listen ${channel}`);
    listener = client;
    if (closed) return client.end();

    client.once('end', async () => {
      while (!closed) {
        await sleep(RECONNECT_MS, null, { ref: false });
        const isBack = await listen(channel, onMessage, onGap).then(() => true, onLostConnection);
        if (isBack) return onGap();
      }
    });
  }

  async function close() {
    closed = true;
    await listener?.end();
  }

  return { pool, listen, close };
}
