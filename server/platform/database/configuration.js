/**
 * Caches what `load(db)` reads from the configuration tables. Triggers give every change to them a new version,
 * so each use costs one small query and is never stale, in any process. Callers must not change the result.
 */
export function cachedConfiguration(load) {
  let cached = {};
  return async (db) => {
    const { version } = await db.selectFrom('configurationVersion').select('version').executeTakeFirstOrThrow();
    if (cached.version === version) return cached.value;
    const value = await load(db);
    cached = { version, value };
    return value;
  };
}
