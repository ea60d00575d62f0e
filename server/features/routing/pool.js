import { sql } from 'kysely';
import { after, MINUTE } from '../../../domain/calendar.js';
import { FOLLOWED_UP_IN_TIME } from '../../../domain/dispatch.js';
import { canMove, OPEN_STATUSES } from '../../../domain/lifecycle.js';
import { clock } from '../../platform/clock.js';
import { groupBy, idsOf, indexBy } from '../../platform/collections.js';
import { countUpTo } from '../../platform/database/counting.js';
import { isAny } from '../../platform/database/rows.js';
import { conflict } from '../../platform/errors.js';
import { loadNetwork } from '../accounts/network.js';
import { assignLead, holdActiveUsers } from '../leads/assigning.js';
import { actOnLeads } from '../leads/bulk-actions.js';
import { moveToStores } from '../leads/dispatching.js';
import { illegalMove } from '../leads/lead-batch.js';
import { listedLeads, withNames } from '../leads/queries.js';

const COUNT_LIMIT = 1000;

/** The pool leads that have waited too long for a person, and the oldest. One that the robot will call soon is not waiting. */
export async function readWaitingLeads(db, caller) {
  const { poolAlertMinutes } = (await loadNetwork(db)).settings;
  const longAgo = after(clock.now(), -poolAlertMinutes * MINUTE);
  const waiting = listedLeads(db, caller)
    .where('leads.storeId', 'is', null)
    .where(isAny('leads.status', OPEN_STATUSES))
    .where('statusSince', '<=', longAgo)
    .where(
      sql`not exists (select from robot_calls where lead_id = leads.id and result = 'pending' and coalesce(due_at, requested_at) > ${longAgo})`,
    )
    .orderBy('leads.statusSince');
  const { count } = await db.selectNoFrom(countUpTo(waiting, COUNT_LIMIT).as('count')).executeTakeFirstOrThrow();
  const [oldest = null] = await withNames(db, caller, await waiting.limit(1).execute());
  return { count, countLimit: COUNT_LIMIT, minutes: poolAlertMinutes, oldest };
}

/** The store that the rules wanted for the lead, else the last one that it was recalled from. */
function storeToReturnTo({ rules }, lead) {
  const wanted = rules.findStore(lead).passedOver.find(({ reason }) => reason === 'recalled_from_store');
  return (lead.poolReason === 'recalled_from_store' && wanted?.storeId) || lead.recalledFrom.at(-1);
}

/** Whoever followed up in time, though the news came late, gets the lead back. */
async function restoreOwners(batch, leads) {
  const recalls = await batch.tx
    .selectFrom('events')
    .select(['leadId', 'storeId', 'ownerId'])
    .where(isAny('leadId', idsOf(leads)))
    .where('type', '=', 'lead.recalled')
    .orderBy('id')
    .execute();
  const recallsByLead = groupBy(recalls, ({ leadId }) => leadId);
  const ownerIds = recalls.flatMap(({ ownerId }) => ownerId ?? []);
  const owners = indexBy(await holdActiveUsers(batch.tx, ownerIds));
  for (const lead of leads) {
    const recall = recallsByLead.get(lead.id)?.findLast(({ storeId }) => storeId === lead.storeId);
    const owner = owners.get(recall?.ownerId);
    if (lead.storeId && owner?.storeId === lead.storeId) assignLead(batch, lead, owner, { how: 'returned' });
  }
}

export const returnMany = (tx, caller, { leadIds }) =>
  actOnLeads(tx, caller, leadIds, {
    refusalOf(lead, batch) {
      if (!canMove(lead, 'dispatch')) return illegalMove(lead);
      const store = batch.rules.stores.get(storeToReturnTo(batch, lead));
      if (!store) return conflict('never_recalled', 'This lead was not recalled from a store');
      return !store.active && conflict('store_inactive', `${store.name} is inactive`);
    },
    async act(batch, leads) {
      const followedUpInTime = leads.filter(({ poolReason }) => poolReason === FOLLOWED_UP_IN_TIME);
      const moves = leads.map((lead) => ({ lead, storeId: storeToReturnTo(batch, lead), why: { returned: true } }));
      await moveToStores(batch, moves);
      await restoreOwners(batch, followedUpInTime);
    },
  });
