import { lockName, transact } from '../../platform/database/transaction.js';
import { conflict, forbidden } from '../../platform/errors.js';
import { SYSTEM } from '../../platform/events.js';
import { digest, newSecret } from '../../platform/ids.js';
import { changeSettings } from './network.js';
import { hashPassword } from './passwords.js';
import { startSignIn } from './sign-ins.js';
import { addUser, changeUser, findAccount, hasAdmin } from './users.js';

/** Whoever can run commands on the server has an admin's authority. */
const OPERATOR = { ...SYSTEM, role: 'admin' };

/** A token for the one-time set-up link, or null once there is an admin. */
export async function issueSetUpToken(db) {
  if (await hasAdmin(db)) return null;
  const token = newSecret();
  await db
    .insertInto('setUpLinks')
    .values({ tokenDigest: digest(token) })
    .execute();
  return token;
}

export async function setUp(tx, { token, account, name, passwordHash, country, currency, timeZone }) {
  await lockName(tx, 'admins');
  const links = await tx.deleteFrom('setUpLinks').returning('tokenDigest').execute();
  if (!links.some(({ tokenDigest }) => tokenDigest === digest(token)) || (await hasAdmin(tx))) {
    throw forbidden('This set-up link is wrong or has been used');
  }
  const admin = await addUser(tx, OPERATOR, { account, name, role: 'admin', passwordHash });
  await changeSettings(tx, { kind: 'user', ...admin }, { country, currency, timeZone });
  return startSignIn(tx, admin.id);
}

/** Creates an admin, or resets that admin's password and lets them in again. */
export async function createOrResetAdmin(db, { account, name, password }) {
  const passwordHash = await hashPassword(password);
  return transact(db, async (tx) => {
    const existing = await findAccount(tx, account);
    if (!existing) return addUser(tx, OPERATOR, { account, name, role: 'admin', passwordHash });
    if (existing.role !== 'admin') throw conflict('account_taken', `${account} is a ${existing.role}'s account`);
    return changeUser(tx, OPERATOR, existing.id, { name, passwordHash, active: true, suspended: false });
  });
}
