import { distinct, idsOf } from '../../platform/collections.js';
import { isAny } from '../../platform/database/rows.js';
import { indexContacts } from './contact-index.js';
import { contactsOf, POOL } from './lead-rows.js';
import { mergeLeads } from './merging.js';

/** Takes leads back from their stores, and `why` goes on the timeline. Their history stays credited to those stores. */
export async function recallLeads(batch, leads, why) {
  if (leads.length === 0) return;
  await batch.tx
    .deleteFrom('tasks')
    .where(isAny('leadId', idsOf(leads)))
    .where('done', '=', false)
    .execute();
  const pool = await indexContacts(batch, leads.flatMap(contactsOf), POOL);

  for (const lead of leads) {
    const twin = pool.holderIn(POOL, contactsOf(lead));
    batch.note(
      lead,
      'lead.recalled',
      { ...batch.move(lead, 'recall'), ...why },
      twin && { leadId: twin.id, lead: twin },
    );
    const recalledFrom = distinct([...lead.recalledFrom.filter((id) => id !== lead.storeId), lead.storeId]);
    Object.assign(lead, { storeId: null, ownerId: null, arrivedAt: null, recalledFrom });

    if (twin) {
      twin.lostReason = null;
      mergeLeads(batch, twin, lead, pool);
      batch.move(twin, 'absorbRecalled');
    } else {
      pool.add(lead);
    }
    // Verification is a fresh round of calls.
    (twin ?? lead).unreachableCount = 0;
  }
}
