import { sql } from 'kysely';
import { plannedEachTime } from '../../platform/database/dialect.js';
import { asPage, seeking } from '../../platform/database/paging.js';
import { whereGiven } from '../../platform/database/rows.js';
import { sharedReads } from '../../platform/database/shared-reads.js';
import { listedLeads, NEWEST_FIRST, pageOfLeads, TIMED_VIEWS, VIEWS, withNames } from './queries.js';
import { matchesSearch } from './search.js';

/**
 * Stores and the pool each have their own index by status, and only this spelling lets the planner use both.
 * With a parameter it would keep a common status's plan, and read every lead to find a rare one.
 */
function hasStatusAnywhere(status) {
  const hasStatus = sql`leads.status = ${sql.lit(status)}`;
  return sql`(leads.store_id is null and ${hasStatus} or leads.store_id is not null and ${hasStatus})`;
}

/**
 * Only the index by status gives this order, which a plain `=` would let the planner drop. With few stores it would
 * then read every lead to find a rare status.
 */
const ofStatusInStore = (leads, status) =>
  leads.where(sql`leads.status = any(array[${status}::text])`).orderBy('leads.status', 'desc');

function filteredLeads(db, caller, { status, view, pool, tag, ...exact }) {
  let leads = whereGiven(listedLeads(db, caller), exact);
  if (status) leads = caller.role === 'admin' ? leads.where(hasStatusAnywhere(status)) : ofStatusInStore(leads, status);
  if (pool) leads = leads.where(VIEWS.pool());
  // Only with the time in hand does the planner know how few leads are past it.
  if (view) leads = leads.where(TIMED_VIEWS.includes(view) ? plannedEachTime(VIEWS[view]()) : VIEWS[view]());
  // The first condition lets the planner use the index, which leaves out leads with no tags.
  if (tag) leads = leads.where(sql`tags <> '{}' and tags @> array[${tag}::text]`);
  return leads;
}

/** The first page of a tab is what every phone in every store keeps asking for. */
const readTab = sharedReads(
  { storeId: 'uuid', ownerId: 'uuid', status: 'text' },
  (db, { role, view, hasStatus, limit }, { storeId, ownerId, status }) => {
    const leads = filteredLeads(db, { role, storeId, id: ownerId }, { view, status: hasStatus && status });
    return seeking(leads, { limit }, NEWEST_FIRST);
  },
);

export async function listLeads(db, caller, { limit, status, view, ...others }) {
  const { role, storeId, id: ownerId } = caller;
  if (storeId && !TIMED_VIEWS.includes(view) && Object.keys(others).length === 0) {
    const rows = await readTab(db, { role, view, hasStatus: Boolean(status), limit }, { storeId, ownerId, status });
    return asPage(await withNames(db, caller, rows), { limit }, NEWEST_FIRST);
  }

  const { q, cursor, ...filters } = others;
  const leads = filteredLeads(db, caller, { status, view, ...filters });
  return pageOfLeads(db, caller, q ? leads.where(await matchesSearch(db, caller, q)) : leads, { limit, cursor });
}
