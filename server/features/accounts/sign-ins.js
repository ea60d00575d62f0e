import { sql } from 'kysely';
import { after, DAY, MINUTE } from '../../../domain/calendar.js';
import { clock } from '../../platform/clock.js';
import { indexBy } from '../../platform/collections.js';
import { findRow } from '../../platform/database/rows.js';
import { lockName, signalAfterCommit, transact } from '../../platform/database/transaction.js';
import { invalid, Refusal } from '../../platform/errors.js';
import { digest, newSecret } from '../../platform/ids.js';
import { onePer, shareRuns } from '../../platform/shared-runs.js';
import { loadNetwork } from './network.js';
import { hashPassword, matchesPassword } from './passwords.js';

const FAILURES_BEFORE_LOCK = 5;
const LOCK_MS = 15 * MINUTE;
const SIGN_IN_LASTS_MS = 30 * DAY;

export const USER_FIELDS = ['id', 'account', 'name', 'role', 'storeId', 'active', 'suspended'];
export const SIGN_INS_ENDED = 'sign-ins-ended';

/** Requests that arrive together share one look-up. Nothing is cached, so an ended sign-in fails its very next request. */
const lookUpOn = onePer((db) =>
  shareRuns(async (digests) => {
    // The subquery hides the list's length from the planner, which then keeps one plan for every length.
    const { rows } = await sql`
      select id, name, role, store_id, token_digest, (select version from configuration_version) as configuration_version
      from sign_ins join users on users.id = user_id
      where token_digest = any((select ${digests}::text[])::text[]) and expires_at > ${clock.now()}`.execute(db);
    const users = indexBy(rows, 'tokenDigest');
    return digests.map((tokenDigest) => users.get(tokenDigest));
  }),
);

/** The caller that a token stands for. A caller is also the actor of the events that they cause. */
export async function authenticateUser(db, token) {
  const user = await lookUpOn(db)(digest(token));
  return user && { kind: 'user', ...user };
}

/** Who a user is and where they work: what the app needs before it draws anything. */
export async function profileOf(db, userId) {
  const user = await db.selectFrom('users').select(USER_FIELDS).where('id', '=', userId).executeTakeFirstOrThrow();
  const { settings, stores } = await loadNetwork(db);
  return { role: user.role, store: stores.get(user.storeId) ?? null, user, settings };
}

export async function startSignIn(tx, userId) {
  const token = newSecret();
  const expiresAt = after(clock.now(), SIGN_IN_LASTS_MS);
  await tx
    .insertInto('signIns')
    .values({ tokenDigest: digest(token), userId, expiresAt })
    .execute();
  return { token, ...(await profileOf(tx, userId)) };
}

/** Ends a user's sign-ins and their sockets: all of them, `only` one, or all `except` one. */
export async function endSignIns(tx, userId, { only, except } = {}) {
  const ended = await tx
    .deleteFrom('signIns')
    .where('userId', '=', userId)
    .$if(Boolean(only), (query) => query.where('tokenDigest', '=', only))
    .$if(Boolean(except), (query) => query.where('tokenDigest', '!=', except))
    .returning('tokenDigest')
    .execute();
  signalAfterCommit(
    tx,
    SIGN_INS_ENDED,
    ended.map(({ tokenDigest }) => tokenDigest),
  );
}

export const forgetFailures = (tx, account) => tx.deleteFrom('signInFailures').where('account', '=', account).execute();

/** The failures that count against an account. While it is locked, answers 423. */
async function failuresSoFar(db, account) {
  const record = await db.selectFrom('signInFailures').selectAll().where('account', '=', account).executeTakeFirst();
  if (!record || record.failures < FAILURES_BEFORE_LOCK) return record?.failures ?? 0;
  const unlockAt = after(record.lastFailedAt, LOCK_MS);
  if (unlockAt <= clock.now()) return 0;
  throw new Refusal(423, 'locked', 'Too many failed attempts. This account is locked for now.', { unlockAt });
}

async function countFailure(tx, account, failures) {
  const row = { account, failures, lastFailedAt: clock.now() };
  await tx
    .insertInto('signInFailures')
    .values(row)
    .onConflict((conflict) => conflict.column('account').doUpdateSet(row))
    .execute();
}

export async function signIn(db, { account, password }) {
  await failuresSoFar(db, account);
  const claimed = await db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('account', '=', account)
    .executeTakeFirst();
  const isRight = await matchesPassword(password, claimed?.passwordHash);

  const signedIn = await transact(db, async (tx) => {
    // Guesses sent together are judged one at a time, so only five of them get an answer.
    await lockName(tx, `sign-in ${account}`);
    const failures = await failuresSoFar(tx, account);
    // Read again and held: the user may have been shut out while the password was being checked.
    const user =
      isRight && (await tx.selectFrom('users').selectAll().where('id', '=', claimed.id).forShare().executeTakeFirst());
    if (!user || !user.active || user.suspended || user.passwordHash !== claimed.passwordHash) {
      return countFailure(tx, account, failures + 1);
    }
    await forgetFailures(tx, account);
    return startSignIn(tx, user.id);
  });
  if (!signedIn) throw new Refusal(401, 'wrong_password', 'Wrong account or password');
  return signedIn;
}

export async function changeOwnPassword(db, caller, { currentPassword, newPassword }) {
  const user = await findRow(db, 'users', caller.id);
  if (!(await matchesPassword(currentPassword, user.passwordHash))) {
    throw invalid({ currentPassword: 'This is not your current password' });
  }
  const passwordHash = await hashPassword(newPassword);
  await transact(db, async (tx) => {
    await tx.updateTable('users').set({ passwordHash }).where('id', '=', caller.id).execute();
    await endSignIns(tx, caller.id, { except: caller.tokenDigest });
  });
  return {};
}

export const forgetOldSignIns = {
  name: 'forget-old-sign-ins',
  everyMs: 600_000,
  async run({ db }) {
    await db.deleteFrom('signIns').where('expiresAt', '<', clock.now()).execute();
    await db.deleteFrom('signInFailures').where('lastFailedAt', '<', after(clock.now(), -DAY)).execute();
  },
};
