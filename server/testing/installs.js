import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after } from 'node:test';
import { sql } from 'kysely';
import { listTables } from '../platform/database/tables.js';
import { freePort } from '../platform/free-port.js';
import { runCommand } from './command.js';
import { createTestDatabase, POSTGRES_URL } from './database.js';
import { remoteClient } from './remote.js';
import { PASSWORD } from './world.js';

/** A folder that goes when the tests' process ends. */
export function scratchFolder() {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'forecourt-test-'));
  process.once('exit', () => fs.rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** The settings of an empty install that outlives a process: on PostgreSQL where the tests have it, else a folder. */
export async function newInstall() {
  if (!POSTGRES_URL) return { DATA_DIR: scratchFolder() };
  const { config, drop } = await createTestDatabase();
  after(drop);
  return { DATABASE_URL: config.databaseUrl };
}

/** `forecourt serve` in a process of its own, until it is stopped or the test ends. */
export async function serveInstall(t, install) {
  const env = { PORT: await freePort(), ALLOW_PRIVATE_URLS: '1', LOG_LEVEL: 'error', ...install };
  const command = runCommand(['serve'], env);
  t.after(() => command.stop());
  await command.printed(/is at (\S+)/);
  const url = `http://127.0.0.1:${env.PORT}`;
  const as = (token) => remoteClient(url, token);

  async function signIn(account, password = PASSWORD) {
    const { token, user } = await as().post('/auth/login', { account, password });
    return { ...user, ...as(token) };
  }
  return { ...command, url, env, as, signIn };
}

/** Sets a new server up through its link, with one store, its staff, a source and an outside system. */
export async function setUpNetwork(server, integrationFields) {
  const token = await server.printed(/token=(\S+)/);
  const locale = { country: 'US', currency: 'USD', timeZone: 'UTC' };
  await server.as().post('/setup', { token, account: 'admin', name: 'Ada Admin', password: PASSWORD, ...locale });
  const admin = await server.signIn('admin');
  const source = await admin.post('/sources', { name: 'Website', channel: 'online', weight: 50 });
  const store = await admin.post('/stores', { name: 'Lakeside', region: 'North', discountThreshold: 5000 });
  for (const role of ['manager', 'consultant']) {
    await admin.post('/users', { account: role, name: `Test ${role}`, password: PASSWORD, role, storeId: store.id });
    store[role] = await server.signIn(role);
  }
  const { key, ...system } = await admin.post('/integrations', {
    name: 'Forms',
    sourceId: source.id,
    ...integrationFields,
  });
  return { admin, source, store, system: { ...system, ...server.as(key) } };
}

/** Every row of every table as text, in a fixed order. */
export async function everyRowOf(db) {
  const tables = {};
  await db.transaction().execute(async (tx) => {
    await sql`set local time zone 'UTC'`.execute(tx);
    for (const { name } of await listTables(tx)) {
      const { rows } = await sql`select whole::text as text from ${sql.id(name)} as whole`.execute(tx);
      tables[name] = rows.map(({ text }) => text).sort();
    }
  });
  return tables;
}
