import { pick } from '../../platform/collections.js';
import { pageOf } from '../../platform/database/paging.js';
import { findRow, insertRow, lockRow, updateRow, whereGiven } from '../../platform/database/rows.js';
import { lockName } from '../../platform/database/transaction.js';
import { conflict, forbidden, invalid } from '../../platform/errors.js';
import { recordEvents } from '../../platform/events.js';
import { recordChange } from '../../platform/http/editable-table.js';
import { newId } from '../../platform/ids.js';
import { inScope, visible } from './scope.js';
import { endSignIns, forgetFailures, USER_FIELDS } from './sign-ins.js';

const present = (user) => pick(user, USER_FIELDS);

export function listUsers(db, caller, { storeId, role, active, ...page }) {
  const users = inScope(db.selectFrom('users').select(USER_FIELDS), caller, { store: 'storeId' });
  return pageOf(whereGiven(users, { storeId, role, active }), page, { by: ['name', 'id'], direction: 'asc' });
}

export const readUser = async (db, caller, id) => present(visible(caller, await findRow(db, 'users', id), 'user'));

/** A manager keeps the consultants of their own store, and nobody else. */
function requireAuthorityOver(caller, user) {
  if (caller.role === 'manager' && (user.role !== 'consultant' || user.storeId !== caller.storeId)) {
    throw forbidden('Managers can only manage the consultants of their own store');
  }
}

async function requireFittingStore(tx, { role, storeId }) {
  if (role === 'admin') return;
  if (!storeId) throw invalid({ storeId: 'Choose a store' });
  if (!(await findRow(tx, 'stores', storeId))) throw invalid({ storeId: 'No such store' });
}

export const findAccount = (db, account) =>
  db.selectFrom('users').selectAll().where('account', '=', account).executeTakeFirst();

export async function addUser(tx, caller, { account, name, role, storeId, passwordHash }) {
  const user = { id: newId(), account, name, role, storeId: role === 'admin' ? null : (storeId ?? caller.storeId) };
  requireAuthorityOver(caller, user);
  await requireFittingStore(tx, user);
  if (await findAccount(tx, account)) {
    throw conflict('account_taken', 'This account is taken', { fields: { account: 'This account is taken' } });
  }
  const saved = present(await insertRow(tx, 'users', { ...user, passwordHash }));
  await forgetFailures(tx, account);
  await recordChange(tx, caller, 'users', null, saved);
  return saved;
}

const workingAdmins = (db) =>
  db
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'admin')
    .where('active', '=', true)
    .where('suspended', '=', false);

export const hasAdmin = async (db) => Boolean(await workingAdmins(db).executeTakeFirst());

export async function changeUser(tx, caller, id, { passwordHash, ...changes }) {
  await lockName(tx, 'admins');
  const before = present(visible(caller, await lockRow(tx, 'users', id), 'user'));
  const user = { ...before, ...changes };
  if (user.role === 'admin') user.storeId = null;
  requireAuthorityOver(caller, before);
  requireAuthorityOver(caller, user);
  await requireFittingStore(tx, user);

  const leavesStore = user.storeId !== before.storeId || (before.active && !user.active);
  // Features that give people work subscribe to this, and refuse while any remains.
  if (leavesStore)
    await recordEvents(tx, [{ type: 'user.leaving', actor: caller, storeId: before.storeId, ownerId: id }]);

  await updateRow(tx, 'users', id, { ...user, passwordHash });
  if (before.role === 'admin' && !(await hasAdmin(tx))) throw conflict('last_admin', 'Keep at least one active admin');
  if (leavesStore || user.suspended || user.role !== before.role || passwordHash) await endSignIns(tx, id);
  if (passwordHash) await forgetFailures(tx, user.account);
  await recordChange(tx, caller, 'users', before, user);
  return user;
}
