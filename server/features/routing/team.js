import { sql } from 'kysely';
import { endOfLocalDay } from '../../../domain/calendar.js';
import { takeTurn } from '../../../domain/dispatch.js';
import { clock } from '../../platform/clock.js';
import { groupBy, idsOf, indexBy } from '../../platform/collections.js';
import { findRow, insertQuery, isAny, lockRow, updateRow } from '../../platform/database/rows.js';
import { lockName } from '../../platform/database/transaction.js';
import { forbidden, invalid } from '../../platform/errors.js';
import { recordChange } from '../../platform/http/editable-table.js';
import { wakeJob } from '../../platform/scheduler.js';
import { loadNetwork } from '../accounts/network.js';
import { visible } from '../accounts/scope.js';
import { assignLead, holdActiveUsers } from '../leads/assigning.js';
import { leadSweep } from '../leads/lead-sweep.js';
import { toStoreSide } from '../notices/audiences.js';
import { pushRefresh } from '../notices/notify.js';

const WEIGHT = sql`coalesce(shares.weight, 1)`;
const isHereToday = () => sql`(shares.away_until is null or shares.away_until <= ${clock.now()})`;

const consultants = (db) =>
  db
    .selectFrom('users')
    .leftJoin('assignmentShares as shares', 'shares.id', 'users.id')
    .where('role', '=', 'consultant')
    .where('users.active', '=', true);

const availableConsultants = (db) =>
  consultants(db).where('suspended', '=', false).where(isHereToday()).where(WEIGHT, '>', 0);

function saveShares(tx, shares) {
  const fields = Object.keys(shares[0]);
  const incoming = ({ ref }) => Object.fromEntries(fields.map((field) => [field, ref(`excluded.${field}`)]));
  return insertQuery(tx, 'assignmentShares', shares)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(incoming))
    .execute();
}

async function assignInTurn(batch, leads) {
  const { tx } = batch;
  const leadsByStore = groupBy(leads, ({ storeId }) => storeId);
  if (leadsByStore.size === 0) return;
  // Two processes would otherwise both start from the same credits.
  await lockName(tx, 'automatic assignment');
  const available = await availableConsultants(tx)
    .where(isAny('storeId', [...leadsByStore.keys()]))
    .select(['users.id', 'storeId', WEIGHT.as('weight'), sql`coalesce(credit, 0)`.as('credit')])
    .orderBy('users.id')
    .execute();
  const held = indexBy(await holdActiveUsers(tx, idsOf(available)));
  const takers = available.filter(({ id, storeId }) => held.get(id)?.storeId === storeId);

  for (const [storeId, team] of groupBy(takers, (member) => member.storeId))
    for (const lead of leadsByStore.get(storeId)) assignLead(batch, lead, takeTurn(team), { how: 'automatic' });
  const credits = takers.map(({ id, credit }) => ({ id, credit }));
  if (credits.length > 0) await saveShares(tx, credits);
}

/** Empties the Unassigned queue of each store that asked for it. With nobody available, its leads wait. */
export const assignAutomatically = leadSweep({
  name: 'assign-automatically',
  due(leads, _settings, tx) {
    const readyStores = availableConsultants(tx)
      .innerJoin('stores', 'stores.id', 'users.storeId')
      .where('autoAssign', '=', true)
      .select('stores.id');
    return leads
      .where('ownerId', 'is', null)
      .where('nextFollowUpAt', 'is not', null)
      .where('leads.storeId', 'in', readyStores)
      .orderBy('score', 'desc');
  },
  act: assignInTurn,
});

export async function assignOnArrival(tx, events) {
  const waiting = events.filter(({ storeId, ownerId }) => storeId && !ownerId);
  if (waiting.length === 0) return;
  const { stores } = await loadNetwork(tx);
  if (waiting.some(({ storeId }) => stores.get(storeId).autoAssign)) wakeJob(tx, assignAutomatically.name);
}

const countOfLeads = (condition) =>
  sql`(select count(*) from leads where owner_id = users.id and next_follow_up_at is not null and ${condition})`;

const members = (db) =>
  consultants(db).select([
    'users.id',
    'name',
    'storeId',
    'suspended',
    WEIGHT.as('weight'),
    isHereToday().as('availableToday'),
    countOfLeads(sql`true`).as('openLeads'),
    countOfLeads(sql`overdue_since is not null`).as('overdue'),
    countOfLeads(sql`untouched_at <= ${clock.now()}`).as('untouched'),
  ]);

const visibleStore = (caller, store) => visible(caller, store && { ...store, storeId: store.id }, 'store');

export async function readTeam(db, caller, storeId) {
  const { name, autoAssign } = visibleStore(caller, await findRow(db, 'stores', storeId));
  const team = await members(db).where('storeId', '=', storeId).orderBy('name').execute();
  return { storeId, name, autoAssign, members: team };
}

export async function changeTeam(tx, caller, storeId, changes) {
  const before = await lockRow(tx, 'stores', storeId);
  visibleStore(caller, before);
  await recordChange(tx, caller, 'stores', before, await updateRow(tx, 'stores', storeId, changes));
  wakeJob(tx, assignAutomatically.name);
  return readTeam(tx, caller, storeId);
}

export async function readShare(db, caller, userId) {
  const user = await findRow(db, 'users', userId);
  visible(caller, user && { storeId: user.storeId, ownerId: user.id }, 'user');
  const member = await members(db).where('users.id', '=', userId).executeTakeFirst();
  if (!member) throw invalid({ id: 'Only active consultants are assigned leads automatically' });
  return member;
}

/** Being away ends with the store's day, so nobody is left out because a switch was forgotten. */
export async function changeShare(tx, caller, userId, { weight, availableToday }) {
  const { storeId } = await readShare(tx, caller, userId);
  if (weight !== undefined && caller.role === 'consultant') throw forbidden('Only a manager can change a weight');
  const endOfToday = endOfLocalDay(clock.now(), (await loadNetwork(tx)).timeZoneOf(storeId));
  await saveShares(tx, [
    {
      id: userId,
      ...(weight !== undefined && { weight, credit: 0 }),
      ...(availableToday !== undefined && { awayUntil: availableToday ? null : endOfToday }),
    },
  ]);
  wakeJob(tx, assignAutomatically.name);
  pushRefresh(tx, toStoreSide({ storeId, ownerId: userId }));
  return readShare(tx, caller, userId);
}
