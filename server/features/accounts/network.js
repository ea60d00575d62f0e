import { DEFAULT_SETTINGS } from '../../../domain/schemas/settings.js';
import { indexBy } from '../../platform/collections.js';
import { cachedConfiguration } from '../../platform/database/configuration.js';
import { insertQuery } from '../../platform/database/rows.js';
import { recordChange } from '../../platform/http/editable-table.js';

export async function readSettings(db) {
  const rows = await db.selectFrom('settings').selectAll().execute();
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(rows.map(({ name, value }) => [name, value])) };
}

export async function changeSettings(tx, actor, changes) {
  const before = await readSettings(tx);
  const rows = Object.entries(changes).map(([name, value]) => ({ name, value }));
  if (rows.length === 0) return before;
  await insertQuery(tx, 'settings', rows)
    .onConflict((conflict) => conflict.column('name').doUpdateSet((eb) => ({ value: eb.ref('excluded.value') })))
    .execute();
  const after = { ...before, ...changes };
  await recordChange(tx, actor, 'settings', before, after);
  return after;
}

/** The settings and the stores by id, each store with the time zone that it really follows. */
export const loadNetwork = cachedConfiguration(async (db) => {
  const settings = await readSettings(db);
  const rows = await db.selectFrom('stores').selectAll().execute();
  const stores = indexBy(rows.map((store) => ({ ...store, timeZone: store.timeZone ?? settings.timeZone })));
  return { settings, stores, timeZoneOf: (storeId) => stores.get(storeId)?.timeZone ?? settings.timeZone };
});
