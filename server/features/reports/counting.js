import { sql } from 'kysely';
import { pageOf } from '../../platform/database/paging.js';
import { insertRow, updateRow, whereGiven } from '../../platform/database/rows.js';
import { lockName, transact, tryLockName } from '../../platform/database/transaction.js';
import { newId } from '../../platform/ids.js';
import { loadNetwork } from '../accounts/network.js';
import { factsOfBatch } from './facts.js';
import { addToTallies, byQuarterHour } from './tallies.js';

const BATCH = 1000;
const LOCK = 'report tallies';

/** Turns the oldest uncounted events into facts and tallies them. An event that is noted twice still counts once. */
async function countBatch(tx, network) {
  const { rows } = await sql`
    with taken as (
      delete from uncounted_events where first_id < (select min(first_id) from uncounted_events) + ${sql.lit(BATCH)}
      returning event_ids
    ), batch as materialized (
      select * from events where id = any(array(select unnest(event_ids) from taken))
    ), added as (
      insert into report_facts (event_id, at, store_id, owner_id, fact, kind, amount) ${factsOfBatch}
      on conflict do nothing
      returning *
    ) ${byQuarterHour(sql.table('added'))}`.execute(tx);
  await addToTallies(tx, rows, network);
}

async function recountBatch(tx, network, { id, storeId, cursor }) {
  const onlyTally = storeId ?? undefined;
  if (!cursor) await whereGiven(tx.deleteFrom('reportTallies'), { tally: onlyTally }).execute();

  const facts = whereGiven(
    tx
      .selectFrom('reportFacts')
      .selectAll()
      .select(sql`1`.as('count')),
    { storeId: onlyTally },
  );
  const page = await pageOf(facts, { limit: BATCH, cursor }, { by: ['eventId', 'fact'], direction: 'asc' });
  await addToTallies(tx, page.items, { ...network, onlyTally });

  if (page.nextCursor) await updateRow(tx, 'reportRecounts', id, { cursor: page.nextCursor });
  else await tx.deleteFrom('reportRecounts').where('id', '=', id).execute();
}

/** Only the holder of the lock writes facts and tallies. A recount goes first, so it never meets a fact twice. */
async function doNextBatch(tx) {
  const network = await loadNetwork(tx);
  const recount = await tx.selectFrom('reportRecounts').selectAll().orderBy('id').limit(1).executeTakeFirst();
  await (recount ? recountBatch(tx, network, recount) : countBatch(tx, network));
}

async function readBacklog(db) {
  const { rows } = await sql`
    select min(first_id) as first, max(first_id) as last, exists (select from report_recounts) as is_recounting
    from uncounted_events`.execute(db);
  return rows[0];
}

/** Counts every event that has been committed so far, which makes a report exact at once after a write. */
export async function catchUp(db) {
  let backlog = await readBacklog(db);
  // Events that arrive meanwhile are left to the job, or steady intake would keep the reader waiting.
  const { last } = backlog;
  while (backlog.isRecounting || (backlog.first !== null && backlog.first <= last)) {
    await transact(db, (tx) => lockName(tx, LOCK).then(() => doNextBatch(tx)));
    await new Promise(setImmediate);
    backlog = await readBacklog(db);
  }
}

/** Keeps the backlog short, so that a report has little to catch up on. */
export const countEvents = {
  name: 'count-events',
  everyMs: 2000,
  async run({ db }) {
    const { first, last, isRecounting } = await readBacklog(db);
    if (first === null && !isRecounting) return false;
    return transact(db, async (tx) => {
      if (!(await tryLockName(tx, LOCK))) return false;
      await doNextBatch(tx);
      return isRecounting || last - first >= BATCH;
    });
  },
};

/** A new time zone moves the day boundaries of the past too. */
export async function recountInNewTimeZone(tx, events) {
  for (const {
    data: { table, before, after },
  } of events) {
    if (!['settings', 'stores'].includes(table) || !before || before.timeZone === after?.timeZone) continue;
    await insertRow(tx, 'reportRecounts', { id: newId(), storeId: table === 'stores' ? before.id : null });
  }
}
