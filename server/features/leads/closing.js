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

/** Closed leads stay with an owner who leaves. One that opens again goes to its store's Unassigned queue. */
export async function releaseFromLeavers(batch, leads) {
  const ownerIds = distinct(leads.flatMap(({ ownerId }) => ownerId ?? []));
  const owners = indexBy(ownerIds.length > 0 ? await holdActiveUsers(batch.tx, ownerIds) : []);
  for (const lead of leads) if (owners.get(lead.ownerId)?.storeId !== lead.storeId) lead.ownerId = null;
}

/** Reopens closed leads where they are. */
export async function reopenLeads(batch, leads, why) {
  await releaseFromLeavers(batch, leads);
  for (const lead of leads) {
    const move = batch.move(lead, 'reopen');
    Object.assign(lead, { lostReason: null, unreachableCount: 0, recalledFrom: [] });
    batch.note(lead, 'lead.reopened', { ...move, why });
  }
}
