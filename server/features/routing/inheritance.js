import { sql } from 'kysely';
import { isOpenInStore } from '../../../domain/lifecycle.js';
import { distinct, idsOf, indexBy } from '../../platform/collections.js';
import { findRow, isAny, updateRows } from '../../platform/database/rows.js';
import { conflict, forbidden, invalid } from '../../platform/errors.js';
import { SYSTEM } from '../../platform/events.js';
import { canSee, visible } from '../accounts/scope.js';
import { holdActiveUsers } from '../leads/assigning.js';
import { actOnLeads } from '../leads/bulk-actions.js';
import { releaseFromLeavers } from '../leads/closing.js';
import { changeLeads } from '../leads/lead-batch.js';
import { toUser } from '../notices/audiences.js';
import { pushRefresh } from '../notices/notify.js';

const IS_OPEN_WORK = sql`(next_follow_up_at is not null or open_orders > 0)`;
const isOpenWork = (lead) => isOpenInStore(lead) || lead.openOrders > 0;

/** Follow-up tasks go wherever their lead goes, so only these need moving. */
const openManualTasks = (query) => query.where('kind', '=', 'manual').where('done', '=', false);

/** What must go to a colleague before the user can leave, as counts of `{ leads, tasks, orders }`. */
function countOpenWork(db, userId) {
  const tasks = openManualTasks(db.selectFrom('tasks')).where('userId', '=', userId);
  return db
    .selectFrom('leads')
    .where('ownerId', '=', userId)
    .select([
      sql`count(next_follow_up_at)`.as('leads'),
      sql`coalesce(sum(open_orders), 0)`.as('orders'),
      tasks.select(sql`count(*)`.as('count')).as('tasks'),
    ])
    .executeTakeFirstOrThrow();
}

const readColleague = async (db, caller, id) => visible(caller, await findRow(db, 'users', id), 'user');

export const readOpenWork = async (db, caller, userId) =>
  countOpenWork(db, (await readColleague(db, caller, userId)).id);

export async function refuseLeavingWithWork(tx, events) {
  for (const { ownerId } of events) {
    const work = await countOpenWork(tx, ownerId);
    if (Object.values(work).some((count) => count > 0))
      throw conflict('work_remains', 'Their open leads, tasks and orders must go to a colleague first', { work });
  }
}

async function holdHeirs(tx, caller, { toUserId, toUserIds = [toUserId] }) {
  const ids = distinct(toUserIds);
  const heirs = await holdActiveUsers(tx, ids);
  if (heirs.length < ids.length || distinct(heirs.map(({ storeId }) => storeId)).length > 1)
    throw invalid({ toUserId: 'Choose active colleagues of one store' });
  if (!canSee(caller, heirs[0])) throw forbidden('That person works at another store');
  return heirs;
}

function refusalOfInheritance(lead, heirs, from) {
  if (!isOpenWork(lead)) return conflict('no_open_work', 'This lead has no open work to hand over');
  if (lead.storeId !== heirs[0].storeId) return conflict('other_store', `${heirs[0].name} works at another store`);
  if (!lead.ownerId) return conflict('no_owner', 'This lead has no owner: assign it instead');
  if (from && lead.ownerId !== from.id) return conflict('other_owner', `This lead does not belong to ${from.name}`);
  return heirs.every(({ id }) => id === lead.ownerId) && conflict('same_owner', 'They already own this lead');
}

/** Deals the leads out best first, so that each heir gets a fair share of the good ones. Deadlines stay as they are. */
function dealOut(batch, leads, heirs) {
  for (const [turn, lead] of leads.toSorted((a, b) => b.score - a.score).entries()) {
    const fromUserId = lead.ownerId;
    const others = heirs.filter(({ id }) => id !== fromUserId);
    lead.ownerId = others[turn % others.length].id;
    batch.note(lead, 'work.inherited', { fromUserId });
  }
}

const handOver = (tx, caller, leadIds, heirs, from) =>
  actOnLeads(tx, caller, leadIds, {
    refusalOf: (lead) => refusalOfInheritance(lead, heirs, from),
    act: (batch, leads) => dealOut(batch, leads, heirs),
  });

export const inheritLeads = async (tx, caller, { leadIds, ...to }) =>
  handOver(tx, caller, leadIds, await holdHeirs(tx, caller, to));

/** A task about a lead goes to that lead's owner, who can open it. The others are dealt out. */
async function handOverOtherTasks(tx, from, heirs) {
  const tasks = await openManualTasks(tx.selectFrom('tasks'))
    .where('tasks.userId', '=', from.id)
    .select('id')
    .select(
      sql`(select owner_id from leads join users on users.id = owner_id and users.active and users.id <> ${from.id}
        where leads.id = tasks.lead_id and users.store_id = tasks.store_id)`.as('leadOwnerId'),
    )
    .orderBy('dueAt')
    .forUpdate()
    .execute();
  const moved = tasks.map(({ id, leadOwnerId }, turn) => ({
    id,
    userId: leadOwnerId ?? heirs[turn % heirs.length].id,
  }));
  await updateRows(tx, 'tasks', moved, ['userId']);
  pushRefresh(tx, [from.id, ...moved.map(({ userId }) => userId)].map(toUser));
}

/** Moves the given leads of a user, or all their open work, to one colleague or several. */
export async function inheritWork(tx, caller, userId, { leadIds, ...to }) {
  const from = await readColleague(tx, caller, userId);
  const heirs = await holdHeirs(tx, caller, to);
  if (heirs[0].storeId !== from.storeId || idsOf(heirs).includes(from.id))
    throw invalid({ toUserId: 'Choose someone else in the same store' });

  const everything = tx.selectFrom('leads').select('id').where('ownerId', '=', from.id).where(IS_OPEN_WORK);
  const { results } = await handOver(tx, caller, leadIds ?? idsOf(await everything.execute()), heirs, from);
  if (!leadIds) await handOverOtherTasks(tx, from, heirs);
  return { results, remaining: await countOpenWork(tx, from.id) };
}

/** When a lead changes hands, the reminders that its former owner kept about it go along. */
export async function moveTasksWithLeads(tx, events) {
  const formerOwnerOf = ({ data }) => data.fromUserId ?? data.previousOwnerId;
  const handovers = indexBy(events.filter(formerOwnerOf), 'leadId');
  if (handovers.size === 0) return;
  const tasks = await openManualTasks(tx.selectFrom('tasks').select(['id', 'leadId', 'userId']))
    .where(isAny('leadId', [...handovers.keys()]))
    .execute();
  const moved = tasks
    .filter(({ leadId, userId }) => userId === formerOwnerOf(handovers.get(leadId)))
    .map(({ id, leadId }) => ({ id, userId: handovers.get(leadId).ownerId }));
  await updateRows(tx, 'tasks', moved, ['userId']);
}

/** An order can be made, and cancelled, for a customer whose consultant has since left. */
export function releaseUnsoldLeads(tx, events) {
  const leadIds = events.map(({ leadId }) => leadId);
  return changeLeads(tx, SYSTEM, async (batch) => releaseFromLeavers(batch, await batch.lock(leadIds)));
}
