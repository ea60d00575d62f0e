import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';

const ATTEMPTS = 8;
// A deadlock, or a unique index that a rival filled first. The next attempt sees the rival's rows and decides again.
const LOST_A_RACE = new Set(['40001', '40P01', '23505']);

const signalsByDatabase = new WeakMap();
const pendingByTransaction = new WeakMap();

export const attachSignals = (db, signals) => signalsByDatabase.set(db, signals);

/**
 * Runs `work(tx)` in one transaction, and again if it lost a race, so `work` must change nothing but the database.
 * Never use `db` or await the network inside it: the embedded database has one connection.
 */
export async function transact(db, work) {
  for (let attempt = 1; ; attempt += 1) {
    const pending = [];
    try {
      const result = await db.transaction().execute((tx) => {
        pendingByTransaction.set(tx, pending);
        return work(tx);
      });
      for (const [topic, message] of pending) signalsByDatabase.get(db).send(topic, message);
      return result;
    } catch (error) {
      if (!LOST_A_RACE.has(error.code) || attempt === ATTEMPTS) throw error;
      await sleep(Math.random() * 2 ** attempt);
    }
  }
}

/** Sends a signal to every process once the transaction has committed, and not at all if it rolls back. */
export function signalAfterCommit(tx, topic, message) {
  pendingByTransaction.get(tx).push([topic, message]);
}

/** Waits for the transactions that hold the same name, for a rule that no single row can guard. */
export const lockName = (tx, name) => sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(tx);

/** Takes the name only if no other transaction holds it, and says whether it did. */
export async function tryLockName(tx, name) {
  const { rows } = await sql`select pg_try_advisory_xact_lock(hashtextextended(${name}, 0)) as is_taken`.execute(tx);
  return rows[0].isTaken;
}
