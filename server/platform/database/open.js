import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { Signals } from '../signals.js';
import { ownFolder } from './folder-owner.js';
import { migrate } from './migrate.js';
import { openPostgres } from './postgres.js';
import { attachSignals } from './transaction.js';

const { INT8, NUMERIC, DATE } = pg.types.builtins;
pg.types.setTypeParser(INT8, Number);
pg.types.setTypeParser(NUMERIC, Number);
// A calendar day has no time zone, so it stays text.
pg.types.setTypeParser(DATE, String);

async function openEngine({ databaseUrl, dataDir, inMemory }, log) {
  if (databaseUrl) return { ...openPostgres(databaseUrl, log), jobs: [] };

  const owner = inMemory ? null : await ownFolder(dataDir);
  const { embeddedUpkeep, openEmbedded, openInMemory } = await import('./embedded.js');
  const { pool, close } = await (inMemory ? openInMemory() : openEmbedded(dataDir));
  return { pool, owner, jobs: [embeddedUpkeep], close: () => close().then(owner?.release) };
}

/** Opens and migrates PostgreSQL or the embedded database. `jobs` is the upkeep that the engine needs. */
export async function openDatabase(config, log) {
  const engine = await openEngine(config, log);
  const db = new Kysely({
    dialect: new PostgresDialect({ pool: engine.pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  const signals = new Signals().setMaxListeners(0);
  attachSignals(db, signals);

  async function close() {
    await signals.drained();
    await db.destroy();
    await engine.close();
  }

  try {
    await migrate(db);
    if (engine.listen) await signals.connect(db, engine.listen, log);
  } catch (error) {
    await close();
    throw error;
  }
  return { db, signals, jobs: engine.jobs, owner: engine.owner, close };
}
