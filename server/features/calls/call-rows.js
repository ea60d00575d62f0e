import { sql } from 'kysely';
import { after, MINUTE } from '../../../domain/calendar.js';
import { clock } from '../../platform/clock.js';
import { idsOf } from '../../platform/collections.js';
import { insertQuery, isAny } from '../../platform/database/rows.js';
import { newId } from '../../platform/ids.js';
import { wakeJob } from '../../platform/scheduler.js';
import { toWatchers } from '../notices/audiences.js';
import { pushRefresh } from '../notices/notify.js';

export const ROBOT = { kind: 'robot', id: null };
export const PLACE_CALLS = 'place-calls';

// Cancelling cannot hang up a call that the provider has, so its seat stays taken for about as long as a call lasts.
const CANCELLED_CALL_LASTS_MS = 3 * MINUTE;

// Literals, not parameters, so that the planner can use the partial indexes.
export const isPending = sql`robot_calls.result = 'pending'`;
export const isReady = sql`robot_calls.state = 'waiting' and robot_calls.due_at is null`;
export const placeOfCall = sql`coalesce(robot_calls.store_id::text, 'pool')`;

/**
 * Whether a call of the `leads` row in hand meets the condition. Unlike `exists`, a subquery with a limit is always one
 * index look-up, even when a burst of leads has outrun the planner's statistics.
 */
export const hasCall = (condition) =>
  sql`(select true from robot_calls where lead_id = leads.id and (${condition}) limit 1) is not null`;

/** Tells open consoles and lead screens, and lets the next calls go out. */
export function callsChanged(tx, calls) {
  if (calls.length === 0) return;
  pushRefresh(tx, calls.flatMap(toWatchers));
  wakeJob(tx, PLACE_CALLS);
}

/** Adds waiting calls, except for a lead that has a pending one. */
export async function insertCalls(tx, wanted) {
  if (wanted.length === 0) return;
  const requestedAt = clock.now();
  const calls = wanted.map(({ leadId, storeId, sourceId, score, purpose, dueAt, reason, earlierFailures = 0 }) => ({
    id: newId(),
    leadId,
    storeId,
    sourceId,
    score,
    purpose,
    state: 'waiting',
    dueAt,
    reason,
    earlierFailures,
    requestedAt,
  }));
  await insertQuery(tx, 'robotCalls', calls)
    .onConflict((conflict) => conflict.column('leadId').where(isPending).doNothing())
    .execute();
  callsChanged(tx, wanted);
}

/** Locks the leads' calls whose result would still count: the pending ones, and those that timed out in silence. */
export const lockOpenCalls = (tx, leadIds) =>
  tx
    .selectFrom('robotCalls')
    .selectAll()
    .where(isAny('leadId', leadIds))
    .where('state', '!=', 'finished')
    .orderBy('id')
    .forUpdate()
    .execute();

/** Ends open calls. A result that still arrives is billed, and changes no lead. */
export async function cancelCalls(tx, calls, reason) {
  if (calls.length === 0) return;
  const now = clock.now();
  await tx
    .updateTable('robotCalls')
    .set({
      state: 'finished',
      result: sql`case when ${isPending} then 'cancelled' else result end`,
      reason: sql`case when ${isPending} then ${reason} else reason end`,
      finishedAt: sql`coalesce(finished_at, ${now})`,
      dueAt: null,
      seatHeldUntil: sql`case when seat_held_until is not null
        then least(seat_held_until, ${after(now, CANCELLED_CALL_LASTS_MS)}) end`,
    })
    .where(isAny('id', idsOf(calls)))
    .execute();
  callsChanged(tx, calls);
}
