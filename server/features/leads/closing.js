import { distinct, indexBy } from '../../platform/collections.js';
import { holdActiveUsers } from './assigning.js';

export function loseLead(batch, lead, reason) {
  batch.note(lead, 'lead.lost', { ...batch.move(lead, 'lose'), reason });
  lead.lostReason = reason;
}

/** An order, or a sale that an outside system reports. */
export function convertLead(batch, lead, details = {}) {
  const move = batch.move(lead, 'convert');
  if (move.from !== move.to) batch.note(lead, 'lead.converted', { ...move, ...details });
}

/** The lead's only live order was rejected or cancelled. */
export function cancelSale(batch, lead) {
  batch.note(lead, 'lead.sale_cancelled', batch.move(lead, 'cancelSale'));
}

/** Reopens closed leads where they are. An owner who has left the store gives the lead up. */
export async function reopenLeads(batch, leads, why) {
  const ownerIds = distinct(leads.flatMap(({ ownerId }) => ownerId ?? []));
  const owners = indexBy(ownerIds.length > 0 ? await holdActiveUsers(batch.tx, ownerIds) : []);

  for (const lead of leads) {
    const move = batch.move(lead, 'reopen');
    Object.assign(lead, { lostReason: null, unreachableCount: 0, recalledFrom: [] });
    if (owners.get(lead.ownerId)?.storeId !== lead.storeId) lead.ownerId = null;
    batch.note(lead, 'lead.reopened', { ...move, why });
  }
}
