import { findRow } from '../../platform/database/rows.js';
import { forbidden, invalid } from '../../platform/errors.js';
import { loadNetwork } from '../accounts/network.js';
import { canSee } from '../accounts/scope.js';
import { catchUp } from './counting.js';

async function storeOfOwner(db, ownerId) {
  const storeId = (await findRow(db, 'users', ownerId))?.storeId;
  if (!storeId) throw invalid({ ownerId: 'Choose a member of a store' });
  return storeId;
}

/**
 * Narrows the filters to what the caller may see, and brings the counts up to date.
 * Gives `{ from, to, storeId, ownerId, level, timeZone }`, where `level` is `network`, `store` or `owner`.
 */
export async function openView(db, caller, { from, to, ...asked }) {
  const ownerId = asked.ownerId ?? (caller.role === 'consultant' ? caller.id : undefined);
  const storeId = asked.storeId ?? caller.storeId ?? (ownerId && (await storeOfOwner(db, ownerId)));
  if (!canSee(caller, { storeId, ownerId })) throw forbidden();

  const { stores, timeZoneOf } = await loadNetwork(db);
  if (storeId && !stores.has(storeId)) throw invalid({ storeId: 'No such store' });

  await catchUp(db);
  const level = ownerId ? 'owner' : storeId ? 'store' : 'network';
  return { from, to, storeId, ownerId, level, timeZone: timeZoneOf(storeId) };
}
