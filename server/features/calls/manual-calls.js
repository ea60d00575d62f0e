import { sql } from 'kysely';
import { after, MINUTE } from '../../../domain/calendar.js';
import { barToCalling, canRequestCall } from '../../../domain/robot.js';
import { clock } from '../../platform/clock.js';
import { mapPage, pageOf } from '../../platform/database/paging.js';
import { isAny, whereGiven } from '../../platform/database/rows.js';
import { conflict } from '../../platform/errors.js';
import { loadNetwork } from '../accounts/network.js';
import { changeLeads } from '../leads/lead-batch.js';
import { phonesOf } from '../leads/lead-rows.js';
import { isOnDoNotCallList, nameFrom, readLead } from '../leads/queries.js';
import { hasCall, isPending } from './call-rows.js';
import { loadRobotState } from './console.js';
import { stopCalling } from './do-not-call.js';
import { applyFindings } from './findings.js';

const REFUSALS_BEFORE_MANUAL = 3;

/**
 * The leads that await a call which the robot is not about to make: the pool's for an admin, the store's for a manager.
 * One that was not reached returns after the usual wait, so that two quick tries cannot make it invalid.
 */
export async function awaitingManualCall(db, caller, robot) {
  const triedSince = after(clock.now(), -(await loadNetwork(db)).settings.retryUnreachableMinutes * MINUTE);
  const robotHasIt = robot.obstacleIn(caller.storeId)
    ? sql`state <> 'waiting' and refusals = 0`
    : sql`refusals < ${REFUSALS_BEFORE_MANUAL}`;
  return whereGiven(db.selectFrom('leads'), { storeId: caller.storeId })
    .where(isAny('status', ['cleansing', 'recalled']))
    .where(sql`not ${hasCall(sql`${isPending} and ${robotHasIt}`)}`)
    .where(
      sql`(unreachable_count = 0 or not exists (
        select from events where lead_id = leads.id and type = 'lead.cleansed' and at > ${triedSince}))`,
    );
}

const WHY_BY_LAST_CALL = { gave_up: 'gave_up', by_person: 'by_person', provider: 'provider_down' };

export async function listManualCalls(db, caller, page) {
  const robot = await loadRobotState(db, caller);
  const leads = (await awaitingManualCall(db, caller, robot))
    .select(['id', 'name', 'phone', 'email', 'model', 'budget', 'notes', 'status', 'score', 'rating', 'consent'])
    .select(['unreachableCount', 'createdAt', isOnDoNotCallList.as('doNotCall')])
    .select([
      nameFrom('sources', 'leads.sourceId').as('sourceName'),
      sql`(select name from stores where id = recalled_from[cardinality(recalled_from)])`.as('recalledFromName'),
      sql`(select reason from robot_calls where lead_id = leads.id order by id desc limit 1)`.as('lastReason'),
    ]);
  return mapPage(await pageOf(leads, page, { by: ['score', 'id'] }), ({ lastReason, ...lead }) => ({
    ...lead,
    why: barToCalling(lead) ?? robot.obstacleIn(caller.storeId) ?? WHY_BY_LAST_CALL[lastReason] ?? 'not_requested',
  }));
}

export async function recordManualCall(tx, caller, { leadId, note, doNotCall, ...finding }) {
  await changeLeads(tx, caller, async (batch) => {
    const lead = await batch.lockVisible(leadId);
    if (!canRequestCall(lead)) throw conflict('already_cleansed', 'This lead has been dealt with meanwhile');
    if (doNotCall) await stopCalling(batch, phonesOf(lead));
    await applyFindings(batch, [{ lead, summary: note, ...finding }]);
  });
  return readLead(tx, caller, leadId);
}
