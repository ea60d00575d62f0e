import { transact } from './transaction.js';

const ITEMS_A_COMMIT = 200;

/**
 * Gives `submit(db, item)`. Items that arrive while a commit is under way share the next one, and each is answered only
 * after it. `work(tx, items)` gives one answer an item, in order.
 */
export function sharedCommit(work) {
  const queues = new WeakMap();

  async function commit(db, entries) {
    try {
      const items = entries.map(({ item }) => item);
      const answers = await transact(db, (tx) => work(tx, items));
      entries.forEach(({ resolve }, index) => resolve(answers[index]));
    } catch (error) {
      if (entries.length === 1) return entries[0].reject(error);
      // One bad item must not fail the others.
      for (const entry of entries) await commit(db, [entry]);
    }
  }

  async function drain(db) {
    const queue = queues.get(db);
    do {
      // The embedded database answers without yielding, so this is when other requests get to join.
      await new Promise(setImmediate);
      await commit(db, queue.splice(0, ITEMS_A_COMMIT));
    } while (queue.length > 0);
    queues.delete(db);
  }

  return (db, item) =>
    new Promise((resolve, reject) => {
      const entry = { item, resolve, reject };
      if (queues.has(db)) return void queues.get(db).push(entry);
      queues.set(db, [entry]);
      drain(db);
    });
}
