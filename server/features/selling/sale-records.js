import { sql } from 'kysely';
import { distinct } from '../../platform/collections.js';
import { findRow, lockRow } from '../../platform/database/rows.js';
import { forbidden, found } from '../../platform/errors.js';
import { newId } from '../../platform/ids.js';
import { visible } from '../accounts/scope.js';
import { changeLeads } from '../leads/lead-batch.js';

/** What a store makes for a lead. They share their scope, their lock order and the way they follow the lead. */
export const SALE_NOUNS = { quotes: 'quote', testDrives: 'test drive', orders: 'order' };
export const SALE_TABLES = Object.keys(SALE_NOUNS);

/** Locks a lead that the caller can see, and runs `steps(draft, batch, lead)` with the fields that a new record starts from. */
export function addSaleRecord(tx, caller, leadId, steps) {
  return changeLeads(tx, caller, async (batch) => {
    const lead = await batch.lockVisible(leadId);
    return steps({ id: newId(), leadId: lead.id, storeId: lead.storeId, ownerId: lead.ownerId }, batch, lead);
  });
}

/**
 * Locks a record's lead and then the record, always in that order, and runs `steps(record, batch, lead)`.
 * A signed-in actor must be able to see the record.
 */
export function changeSaleRecord(tx, actor, table, id, steps) {
  return changeLeads(tx, actor, async (batch) => {
    const [lead] = await batch.lock([found(await findRow(tx, table, id), SALE_NOUNS[table]).leadId]);
    const record = await lockRow(tx, table, id);
    if (actor.role) visible(actor, record, SALE_NOUNS[table]);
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
