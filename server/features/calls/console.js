import { sql } from 'kysely';
import { after, DAY } from '../../../domain/calendar.js';
import { CALL_RESULTS } from '../../../domain/lifecycle.js';
import { clock } from '../../platform/clock.js';
import { idsOf } from '../../platform/collections.js';
import { mapPage, pageOf } from '../../platform/database/paging.js';
import { isAny } from '../../platform/database/rows.js';
import { loadNetwork } from '../accounts/network.js';
import { inScope, visible } from '../accounts/scope.js';
import { currentLeadId } from '../leads/lead-rows.js';
import { leadsInScope, nameFrom } from '../leads/queries.js';
import { packagesInService } from '../packages/in-service.js';
import { loadProviders } from '../packages/providers.js';

/** The console's lists. A call is shown to whoever may see its lead today. */
export const CALL_VIEWS = {
  waiting: { where: sql`robot_calls.state = 'waiting'`, by: ['score', 'id'] },
  calling: {
    where: sql`robot_calls.state in ('sending', 'calling') and robot_calls.seat_held_until is not null`,
    by: ['score', 'id'],
  },
  finished: { where: sql`robot_calls.finished_at is not null`, by: ['finishedAt', 'id'] },
};

/** The robot packages in service that the caller may see, and `obstacleIn(storeId)`: what stops all calls there. */
export async function loadRobotState(db, caller) {
  const { settings, stores } = await loadNetwork(db);
  const inService = await packagesInService(db, 'robot');
  const inView = caller.role === 'admin' ? [...inService.values()].flat() : (inService.get(caller.storeId) ?? []);
  const providers = await loadProviders(db, idsOf(inView));
  const paused = Boolean(settings.robotPaused);

  function obstacleIn(storeId) {
    if (!inService.has(storeId)) return 'no_package';
    if (paused) return 'paused';
    return inService.get(storeId).every(({ id }) => providers.get(id)?.downSince) ? 'provider_down' : null;
  }
  return { paused, stores, providers: [...providers.values()], obstacleIn };
}

export function callsInScope(db, caller) {
  const calls = db.selectFrom('robotCalls');
  if (caller.role === 'admin') return calls;
  return calls.where('leadId', 'in', leadsInScope(db.selectFrom('leads').select('leads.id'), caller));
}

const selectCalls = (calls) =>
  calls
    .innerJoin('leads', 'leads.id', 'robotCalls.leadId')
    .select(['robotCalls.id', 'robotCalls.score', 'leadId', 'purpose', 'state', 'result', 'reason', 'dueAt'])
    .select(['transcriptSummary', 'durationSec', 'earlierFailures', 'requestedAt', 'finishedAt'])
    .select(['leads.name as leadName', 'leads.status as leadStatus', 'leads.rating', 'leads.storeId', 'leads.ownerId'])
    .select([nameFrom('stores', 'leads.storeId').as('storeName')])
    .select([nameFrom('sources', 'robotCalls.sourceId').as('sourceName')]);

const SHOWN_STATES = { sending: 'calling', silent: 'finished' };

function present({ obstacleIn }, { dueAt, ...call }) {
  if (call.state !== 'waiting') return { ...call, state: SHOWN_STATES[call.state] ?? call.state, waitsUntil: null };
  const obstacle = obstacleIn(call.storeId);
  return { ...call, reason: obstacle ?? call.reason ?? 'seat', waitsUntil: obstacle ? null : dueAt };
}

export async function readCall(db, caller, id) {
  const call = await selectCalls(db.selectFrom('robotCalls')).where('robotCalls.id', '=', id).executeTakeFirst();
  return present(await loadRobotState(db, caller), visible(caller, call, 'call'));
}

export async function listCalls(db, caller, { leadId, view, ...page }) {
  const { where, by = ['id'] } = CALL_VIEWS[view] ?? {};
  const calls = leadsInScope(selectCalls(db.selectFrom('robotCalls')), caller)
    .$if(Boolean(where), (query) => query.where(where))
    .$if(Boolean(leadId), (query) => query.where('leadId', '=', currentLeadId(leadId)));
  const state = await loadRobotState(db, caller);
  const found = await pageOf(calls, page, { by: by.map((column) => `robotCalls.${column}`) });
  return mapPage(found, (call) => present(state, call));
}

const countWhere = (condition, name) => sql`count(*) filter (where ${condition})`.as(name);

/** Over the last `days`: the robot's results by source, and by store what recalled customers said of it. */
export async function readResults(db, caller, { days }) {
  const since = after(clock.now(), -days * DAY);
  const results = [...CALL_RESULTS, 'failed'];
  const bySource = await callsInScope(db, caller)
    .select(['sourceId', nameFrom('sources', 'robotCalls.sourceId').as('sourceName'), sql`count(*)`.as('calls')])
    .select(
      sql`json_build_object(${sql.join(results.map((result) => sql`${sql.lit(result)}, count(*) filter (where result = ${result})`))})`.as(
        'results',
      ),
    )
    .where('finishedAt', '>=', since)
    .where(isAny('result', results))
    .groupBy('sourceId')
    .orderBy('calls', 'desc')
    .execute();

  const byStore = await inScope(db.selectFrom('recallChecks'), caller, { store: 'storeId' })
    .select(['storeId', nameFrom('stores', 'recallChecks.storeId').as('storeName'), sql`count(*)`.as('asked')])
    .select([
      countWhere(sql`store_contacted`, 'contacted'),
      countWhere(sql`not store_contacted`, 'notContacted'),
      countWhere(sql`not store_contacted and follow_ups > 0`, 'disputed'),
      sql`sum(follow_ups)`.as('followUps'),
    ])
    .where('at', '>=', since)
    .groupBy('storeId')
    .orderBy('notContacted', 'desc')
    .execute();
  return { bySource, byStore };
}
