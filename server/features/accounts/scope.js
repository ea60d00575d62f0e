import { forbidden, found } from '../../platform/errors.js';

/**
 * The one statement of who sees what: an admin everything, a manager their store, a consultant what they own.
 * With no `owner` column the records belong to the whole store.
 */
export function inScope(query, caller, { store, owner }) {
  if (caller.role === 'admin') return query;
  const inStore = query.where(store, '=', caller.storeId);
  return caller.role === 'consultant' && owner ? inStore.where(owner, '=', caller.id) : inStore;
}

/** `inScope` for a record in hand. One with no `ownerId` property belongs to its whole store. */
export function canSee(caller, record) {
  if (caller.role === 'admin') return true;
  const isTheirs = caller.role === 'manager' || record.ownerId === undefined || record.ownerId === caller.id;
  return record.storeId === caller.storeId && isTheirs;
}

/** Gives the record, or answers 404 where there is none and 403 where it is outside the caller's scope. */
export function visible(caller, record, noun) {
  if (!canSee(caller, found(record, noun))) throw forbidden();
  return record;
}
