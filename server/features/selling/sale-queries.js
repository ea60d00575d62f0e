import { sql } from 'kysely';
import { fold } from '../../../domain/text.js';
import { pageOf } from '../../platform/database/paging.js';
import { whereGiven } from '../../platform/database/rows.js';
import { inScope, visible } from '../accounts/scope.js';
import { currentLeadId } from '../leads/lead-rows.js';
import { nameFrom } from '../leads/queries.js';
import { holdsAll, matchesSearch, searchWords } from '../leads/search.js';
import { SALE_NOUNS } from './sale-records.js';

const NEWEST_FIRST = { by: ['id'] };

/** A store looks through its own few sales. A lead that has left it may since have given its phones to a competitor. */
async function isCustomerFound(db, caller, table, text) {
  if (!caller.storeId) return sql`lead_id in (select id from leads where ${await matchesSearch(db, caller, text)})`;
  const known = sql`case when leads.store_id = ${caller.storeId} then search else split_part(search, ' +', 1) end`;
  const isMatch = holdsAll(known, await searchWords(db, caller, text));
  return sql`(select ${isMatch} from leads where leads.id = ${sql.ref(`${table}.leadId`)})`;
}

/** The test drives or orders that `text` finds: by the customer's name or phone, the vehicle, or an order's number. */
export async function foundByText(db, caller, table, text) {
  const number = table === 'orders' && /^#?(\d{1,9})$/.exec(text)?.[1];
  const ways = [
    await isCustomerFound(db, caller, table, text),
    sql`vehicle_id in (select id from vehicles where ${holdsAll(sql.ref('search'), fold(text).split(' '))})`,
    ...(number ? [sql`number = ${Number(number)}`] : []),
  ];
  return sql`(${sql.join(ways, sql` or `)})`;
}

/** Looked up for each row of a page, so that the planner never joins whole tables. */
export const vehicleFields = (table, columns) =>
  columns.map((column) =>
    sql`(select ${sql.ref(`vehicles.${column}`)} from vehicles where vehicles.id = ${sql.ref(`${table}.vehicleId`)})`.as(
      column,
    ),
  );

/** The ways to read quotes, test drives or orders, each with its names and the `extraFields`. */
export function saleQueries(table, extraFields) {
  const select = (db) =>
    db
      .selectFrom(table)
      .selectAll(table)
      .select([
        nameFrom('leads', `${table}.leadId`).as('leadName'),
        nameFrom('stores', `${table}.storeId`).as('storeName'),
        nameFrom('users', `${table}.ownerId`).as('ownerName'),
        ...extraFields,
      ]);
  const find = (db, id) => select(db).where('id', '=', id).executeTakeFirst();

  async function list(db, caller, { leadId, q, limit, cursor, ...exact }, { where, order = NEWEST_FIRST } = {}) {
    let records = whereGiven(select(db), { ...exact, leadId: leadId && currentLeadId(leadId) });
    if (where) records = records.where(where);
    if (q) records = records.where(await foundByText(db, caller, table, q));
    return pageOf(inScope(records, caller, { store: 'storeId', owner: 'ownerId' }), { limit, cursor }, order);
  }
  return { find, list, read: async (db, caller, id) => visible(caller, await find(db, id), SALE_NOUNS[table]) };
}
