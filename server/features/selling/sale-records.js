import { sql } from 'kysely';
import { distinct } from '../../platform/collections.js';
import { pageOf } from '../../platform/database/paging.js';
import { findRow, lockRow, whereGiven } from '../../platform/database/rows.js';
import { forbidden, found } from '../../platform/errors.js';
import { inScope, visible } from '../accounts/scope.js';
import { changeLeads } from '../leads/lead-batch.js';
import { currentLeadId } from '../leads/lead-rows.js';
import { nameFrom } from '../leads/queries.js';

/** What a store makes for a lead. They share their scope, their lock order and the way they follow the lead. */
const NOUNS = { quotes: 'quote', testDrives: 'test drive', orders: 'order' };
export const SALE_TABLES = Object.keys(NOUNS);

export const heldFor = (lead) => ({ leadId: lead.id, storeId: lead.storeId, ownerId: lead.ownerId });

/**
 * Locks a record's lead and then the record, always in that order, and runs `steps(record, batch, lead)`.
 * A signed-in actor must be able to see the record.
 */
export function changeSaleRecord(tx, actor, table, id, steps) {
  return changeLeads(tx, actor, async (batch) => {
    const [lead] = await batch.lock([found(await findRow(tx, table, id), NOUNS[table]).leadId]);
    const record = await lockRow(tx, table, id);
    if (actor.role) visible(actor, record, NOUNS[table]);
    return steps(record, batch, lead);
  });
}

/** A store keeps its records when the lead leaves, but can no longer work the lead through them. */
export function requireLeadInStore(lead, record) {
  if (lead.storeId !== record.storeId) throw forbidden('This lead has left the store');
}

/** Notes an event for the record's store. Only that store sees `storeOnly`. */
export function noteSale(batch, lead, { storeId, ownerId }, type, storeOnly, data = {}) {
  batch.note(lead, type, { ...data, storeOnly }, { storeId, ownerId });
}

export const selectSaleRecords = (db, table) =>
  db
    .selectFrom(table)
    .selectAll(table)
    .select([
      nameFrom('leads', `${table}.leadId`).as('leadName'),
      nameFrom('stores', `${table}.storeId`).as('storeName'),
      nameFrom('users', `${table}.ownerId`).as('ownerName'),
    ]);

/** Looked up for each row of a page, so that the planner never joins whole tables. */
export const vehicleField = (table, column) =>
  sql`(select ${sql.ref(`vehicles.${column}`)} from vehicles where vehicles.id = ${sql.ref(`${table}.vehicleId`)})`.as(
    column,
  );

export async function readSaleRecord(query, caller, table, id) {
  return visible(caller, await query.where('id', '=', id).executeTakeFirst(), NOUNS[table]);
}

/** A page of the caller's records, newest first. */
export function listSaleRecords(query, caller, { leadId, limit, cursor, ...exact }) {
  const matching = whereGiven(query, { ...exact, leadId: leadId && currentLeadId(leadId) });
  return pageOf(inScope(matching, caller, { store: 'storeId', owner: 'ownerId' }), { limit, cursor }, { by: ['id'] });
}

/** Gives each record to whoever owns its lead now, or to nobody if the lead has left the record's store. */
export async function followLeadOwners(tx, events) {
  const leadIds = distinct(events.flatMap(({ leadId }) => leadId ?? []));
  const owner = sql`case when leads.store_id = held.store_id then leads.owner_id end`;
  const [quotes, testDrives, orders] = SALE_TABLES.map(
    (table) => sql`
      update ${sql.table(table)} as held set owner_id = ${owner} from leads
      where held.lead_id = any(${leadIds}) and leads.id = held.lead_id and held.owner_id is distinct from ${owner}`,
  );
  // One statement, since every assignment pays for it.
  await sql`with moved_quotes as (${quotes}), moved_drives as (${testDrives}) ${orders}`.execute(tx);
}
