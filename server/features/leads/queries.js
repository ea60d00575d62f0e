import { sql } from 'kysely';
import { OPEN_STATUSES } from '../../../domain/lifecycle.js';
import { clock } from '../../platform/clock.js';
import { cachedConfiguration } from '../../platform/database/configuration.js';
import { compiledOnce } from '../../platform/database/dialect.js';
import { pageOf } from '../../platform/database/paging.js';
import { asIsoText, isAny } from '../../platform/database/rows.js';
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

// The order makes PostgreSQL use the index for a short list too. Reading that through for each row was 30 times slower.
export const isOnDoNotCallList = sql`(exists (select from do_not_call) and (
  select listed.phone from do_not_call as listed where listed.phone = any(leads.phone || leads.other_phones)
  order by listed.phone limit 1) is not null)`;

const TIME_FIELD = /(At|Since)$/;

/** The fields are compiled once: building thirty columns afresh took as long as routing the request. */
function selecting(fields) {
  const columns = fields.map((field) => {
    const column = `leads.${field}`;
    return TIME_FIELD.test(field) ? asIsoText(column).as(field) : sql.ref(column);
  });
  const selection = compiledOnce(sql.join([...columns, isOnDoNotCallList.as('doNotCall')]));
  return (db) => db.selectFrom('leads').select(selection);
}
const selectListed = selecting(LISTED);
const selectInFull = selecting([...LISTED, ...DETAILED]);

const loadNames = cachedConfiguration(async (db) => {
  const { rows } = await sql`
    select id, name from users union all select id, name from stores union all select id, name from sources`.execute(
    db,
  );
  return new Map(rows.map(({ id, name }) => [id, name]));
});

/** Adds the names of each lead's owner, store and source. Looking them up in SQL doubled the cost of a page. */
export async function withNames(db, caller, leads) {
  const names = await loadNames(db, caller.configurationVersion);
  for (const lead of leads) {
    lead.ownerName = names.get(lead.ownerId) ?? null;
    lead.storeName = names.get(lead.storeId) ?? null;
    lead.sourceName = names.get(lead.sourceId) ?? null;
  }
  return leads;
}

export const leadsInScope = (query, caller) =>
  inScope(query, caller, { store: 'leads.storeId', owner: 'leads.ownerId' });

const isOpenLead = isAny('leads.status', OPEN_STATUSES);
const isInPool = sql`leads.store_id is null and ${isOpenLead}`;
export const firstUnmetDeadline = sql`coalesce(leads.overdue_since, leads.next_follow_up_at)`;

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
  // Said twice: a store's index serves the first wording, and the whole network's indexes the second.
  overdue: (now = clock.now()) =>
    sql`leads.next_follow_up_at is not null and ${firstUnmetDeadline} <= ${now}
      and (leads.overdue_since is not null or leads.next_follow_up_at <= ${now})`,
};

/** The views that depend on the clock. */
export const TIMED_VIEWS = ['untouched', 'overdue'];

/** The leads that the caller may see, with the fields of a list row but for those of `withNames`. */
export const listedLeads = (db, caller) => leadsInScope(selectListed(db), caller);

export const NEWEST_FIRST = { by: ['leads.createdAt', 'leads.id'] };

/** A page of `listedLeads`, newest first. */
export async function pageOfLeads(db, caller, leads, paging) {
  const page = await pageOf(leads, paging, NEWEST_FIRST);
  return { ...page, items: await withNames(db, caller, page.items) };
}

/** One lead in full, answering 404 or 403 unless the caller may see it. A merged lead's id gives its survivor. */
export async function readLead(db, caller, id) {
  const row = await selectInFull(db).where('id', '=', currentLeadId(id)).executeTakeFirst();
  const [lead] = await withNames(db, caller, [visible(caller, row, 'lead')]);
  const { intervalHours, maxMisses } = (await loadRulebook(db)).followUpRules.get(lead.rating);
  return { ...lead, intervalHours, maxMisses };
}
