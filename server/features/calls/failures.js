import { after, MINUTE } from '../../../domain/calendar.js';
import { FAILURE_LIMIT } from '../../../domain/robot.js';
import { clock } from '../../platform/clock.js';
import { updateRows } from '../../platform/database/rows.js';
import { recordEvents } from '../../platform/events.js';
import { retryDelayMs } from '../../platform/outbound.js';
import { callsChanged, insertCalls, ROBOT } from './call-rows.js';

export const nextTryAt = (failures, longestGapMs = MINUTE) => after(clock.now(), retryDelayMs(failures, longestGapMs));

const isLastTry = (call) => call.earlierFailures + 1 >= FAILURE_LIMIT;

/**
 * Ends accepted calls that failed on our side, for `reason` `provider` or `silence`. None counts against its lead: each
 * is tried again as a new call, until the lead is left to a person.
 */
export async function failCalls(tx, calls, reason) {
  if (calls.length === 0) return;
  const ending = { result: 'failed', dueAt: null, seatHeldUntil: null, finishedAt: clock.now() };
  const state = reason === 'silence' ? 'silent' : 'finished';
  await updateRows(
    tx,
    'robotCalls',
    calls.map((call) => ({ id: call.id, ...ending, state, reason: isLastTry(call) ? 'gave_up' : reason })),
    [...Object.keys(ending), 'state', 'reason'],
  );

  const retries = calls
    .filter((call) => !isLastTry(call))
    .map((call) => ({ ...call, earlierFailures: call.earlierFailures + 1 }))
    .map((call) => ({ ...call, reason: 'failure', dueAt: nextTryAt(call.earlierFailures) }));
  await insertCalls(tx, retries);
  await recordEvents(
    tx,
    calls.filter(isLastTry).map(({ leadId, storeId }) => ({ type: 'robot.gave_up', actor: ROBOT, leadId, storeId })),
  );
  callsChanged(tx, calls);
}
