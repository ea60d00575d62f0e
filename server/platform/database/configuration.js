import { sql } from 'kysely';
import { onePer, shareRuns } from '../shared-runs.js';

const readVersion = async (db) => (await sql`select version from configuration_version`.execute(db)).rows[0].version;

/** Outside a transaction, callers that arrive together share one reading. */
const sharedReading = onePer((db) => shareRuns(async (callers) => callers.fill(await readVersion(db))));

const heldVersions = new WeakMap();

/** Lets a transaction that changes no configuration read its version once. */
export async function holdConfiguration(tx) {
  heldVersions.set(tx, await readVersion(tx));
}

/**
 * Caches what `load(db)` reads from the configuration tables. Triggers give every change to them a new version,
 * so each use costs one small query and is never stale, in any process. Callers must not change the result.
 * A caller who has just read the version with something else gives it, and is spared that query.
 */
export function cachedConfiguration(load) {
  let cached = {};
  return async (db, versionJustRead) => {
    const version =
      versionJustRead ?? heldVersions.get(db) ?? (await (db.isTransaction ? readVersion(db) : sharedReading(db)()));
    if (cached.version === version) return cached.value;
    const value = await load(db);
    cached = { version, value };
    return value;
  };
}
