import { Kysely } from 'kysely';
import { Signals } from '../signals.js';
import { Dialect } from './dialect.js';
import { behindRequests } from './embedded-pool.js';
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
  return {
    pool,
    jobPool: behindRequests(pool),
    owner,
    jobs: [embeddedUpkeep],
    close: () => close().then(owner?.release),
  };
}

const kyselyOn = (pool) => new Kysely({ dialect: new Dialect(pool) });

/** Opens PostgreSQL or the embedded database as it stands, with no migration. */
export async function connectDatabase(config, log) {
  const engine = await openEngine(config, log);
  const db = kyselyOn(engine.pool);
  return { ...engine, db, close: () => db.destroy().then(engine.close) };
}

/** Opens and migrates the database. `jobs` is the upkeep that its engine needs, and `jobDb` is what all jobs use. */
export async function openDatabase(config, log) {
  const { db, jobPool, listen, jobs, owner, ...connection } = await connectDatabase(config, log);
  const signals = new Signals().setMaxListeners(0);
  const jobDb = jobPool ? kyselyOn(jobPool) : db;
  for (const each of [db, jobDb]) attachSignals(each, signals);
  const close = () => signals.drained().then(connection.close);

  try {
    await migrate(db);
    await learnColumnTypes(db);
    if (listen) await signals.connect(db, listen, log);
  } catch (error) {
    await close();
    throw error;
  }
  return { db, jobDb, signals, jobs, owner, close };
}
