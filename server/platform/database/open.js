import { Kysely } from 'kysely';
import { Signals } from '../signals.js';
import { Dialect } from './dialect.js';
import { ownFolder } from './folder-owner.js';
import { migrate } from './migrate.js';
import { openPostgres } from './postgres.js';
import { learnColumnTypes } from './tables.js';
import { attachSignals } from './transaction.js';
import './value-types.js';

async function openEngine({ databaseUrl, dataDir, inMemory }, log) {
  if (databaseUrl) return { ...openPostgres(databaseUrl, log), jobs: [] };

  const owner = inMemory ? null : await ownFolder(dataDir);
  const { embeddedUpkeep, openEmbedded, openInMemory } = await import('./embedded.js');
  const { pool, close } = await (inMemory ? openInMemory() : openEmbedded(dataDir, log));
  return { pool, owner, jobs: [embeddedUpkeep], close: () => close().then(owner?.release) };
}

/** Opens PostgreSQL or the embedded database as it stands, with no migration. */
export async function connectDatabase(config, log) {
  const engine = await openEngine(config, log);
  const db = new Kysely({ dialect: new Dialect(engine.pool) });
  return { ...engine, db, close: () => db.destroy().then(engine.close) };
}

/** Opens and migrates the database. `jobs` is the upkeep that its engine needs. */
export async function openDatabase(config, log) {
  const { db, listen, jobs, owner, ...connection } = await connectDatabase(config, log);
  const signals = new Signals().setMaxListeners(0);
  attachSignals(db, signals);
  const close = () => signals.drained().then(connection.close);

  try {
    await migrate(db);
    await learnColumnTypes(db);
    if (listen) await signals.connect(db, listen, log);
  } catch (error) {
    await close();
    throw error;
  }
  return { db, signals, jobs, owner, close };
}
