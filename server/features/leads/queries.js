import { sql } from 'kysely';
import { OPEN_STATUSES } from '../../../domain/lifecycle.js';
import { phoneSearchDigits } from '../../../domain/phone.js';
import { fold } from '../../../domain/text.js';
import { clock } from '../../platform/clock.js';
import { pageOf } from '../../platform/database/paging.js';
import { containsText, isAny, whereGiven } from '../../platform/database/rows.js';
import { loadNetwork } from '../accounts/network.js';
import { inScope, visible } from '../accounts/scope.js';
import { loadRulebook } from '../rules/rulebook.js';
import { currentLeadId } from './lead-rows.js';

const LISTED = [
  'id',
  'storeId',
  'ownerId',
  'sourceId',
  'name',
  'phone',
  'email',
  'model',
  'budget',
  'region',
  'tags',
  'score',
  'rating',
  'status',
  'statusSince',
  'lostReason',
  'poolReason',
  'consent',
  'nextFollowUpAt',
  'overdueSince',
  'untouchedAt',
  'misses',
  'createdAt',
  'updatedAt',
];
const DETAILED = [
  'otherPhones',
  'notes',
  'campaign',
  'scoreParts',
  'enquiries',
  'testDrives',
  'openOrders',
  'unreachableCount',
  'lastFollowUpAt',
  'arrivedAt',
];

/** The `name` of the row of `table` that `column` points at, as SQL. */
export const nameFrom = (table, column) =>
  sql`(select name from ${sql.table(table)} as named where named.id = ${sql.ref(column)})`;

export const isOnDoNotCallList = sql`exists (select from do_not_call where do_not_call.phone = any(leads.phone || leads.other_phones))`;

const selectLeads = (db, fields) =>
  db
    .selectFrom('leads')
    .select(fields.map((field) => `leads.${field}`))
    .select([
      nameFrom('users', 'leads.ownerId').as('ownerName'),
      nameFrom('stores', 'leads.storeId').as('storeName'),
      nameFrom('sources', 'leads.sourceId').as('sourceName'),
      isOnDoNotCallList.as('doNotCall'),
    ]);

export const leadsInScope = (query, caller) =>
  inScope(query, caller, { store: 'leads.storeId', owner: 'leads.ownerId' });

const isOpenLead = isAny('leads.status', OPEN_STATUSES);
const isInPool = sql`leads.store_id is null and ${isOpenLead}`;
/** Stores and the pool each have their own index by status, and only this spelling lets the planner use both. */
const hasStatusAnywhere = (status) =>
  sql`(leads.store_id is null and leads.status = ${status} or leads.store_id is not null and leads.status = ${status})`;

/** Named sets of leads. Home counts them and the list shows them, so the two always agree. */
export const VIEWS = {
  open: () => isOpenLead,
  pool: () => isInPool,
  cleansing: () => sql`leads.store_id is null and leads.status = 'cleansing'`,
  unmatched: () => sql`leads.store_id is null and leads.status = 'valid'`,
  recalled: () => sql`leads.store_id is null and leads.status = 'recalled'`,
  inStores: () => sql`leads.next_follow_up_at is not null`,
  unassigned: () => sql`leads.next_follow_up_at is not null and leads.owner_id is null`,
  fresh: () => sql`leads.next_follow_up_at is not null and leads.owner_id is not null and leads.status <> 'following'`,
  untouched: () => sql`leads.next_follow_up_at is not null and leads.untouched_at <= ${clock.now()}`,
  overdue: () =>
    sql`leads.next_follow_up_at is not null and (leads.overdue_since is not null or leads.next_follow_up_at <= ${clock.now()})`,
};

/** The leads that the caller may see, with the fields of a list row. */
export const listedLeads = (db, caller) => leadsInScope(selectLeads(db, LISTED), caller);

export async function listLeads(db, caller, { q, status, tag, view, pool, limit, cursor, ...exact }) {
  let leads = whereGiven(listedLeads(db, caller), exact);
  if (status) leads = leads.where(caller.role === 'admin' ? hasStatusAnywhere(status) : sql`leads.status = ${status}`);
  if (pool) leads = leads.where(isInPool);
  if (view) leads = leads.where(VIEWS[view]());
  // The first condition lets the planner use the index, which leaves out leads with no tags.
  if (tag) leads = leads.where(sql`tags <> '{}' and tags @> array[${tag}::text]`);
  if (q) {
    const digits = /\d/.test(q) && phoneSearchDigits(q, (await loadNetwork(db)).settings.country);
    for (const part of digits ? [digits] : fold(q).split(' ')) leads = leads.where(containsText('search', part));
  }
  return pageOf(leads, { limit, cursor }, { by: ['createdAt', 'id'] });
}

/** One lead in full, answering 404 or 403 unless the caller may see it. A merged lead's id gives its survivor. */
export async function readLead(db, caller, id) {
  const row = await selectLeads(db, [...LISTED, ...DETAILED])
    .where('id', '=', currentLeadId(id))
    .executeTakeFirst();
  const lead = visible(caller, row, 'lead');
  const { intervalHours, maxMisses } = (await loadRulebook(db)).followUpRules.get(lead.rating);
  return { ...lead, intervalHours, maxMisses };
}
