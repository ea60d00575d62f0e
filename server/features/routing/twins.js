import { isAny } from '../../platform/database/rows.js';
import { contactsOf, leadIdsHolding } from '../leads/lead-rows.js';
import { listedLeads, pageOfLeads, readLead } from '../leads/queries.js';

/** The leads that other stores, or the pool, have for the same customer. */
export async function listTwins(db, caller, leadId, page) {
  const lead = await readLead(db, caller, leadId);
  const ids = (await leadIdsHolding(db, contactsOf(lead))).filter((id) => id !== lead.id);
  return pageOfLeads(db, caller, listedLeads(db, caller).where(isAny('leads.id', ids)), page);
}
