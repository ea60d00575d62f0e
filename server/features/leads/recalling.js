import { endingWith } from '../../../domain/dispatch.js';
import { isOpen } from '../../../domain/lifecycle.js';
import { idsOf } from '../../platform/collections.js';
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
    // Subscribers get the lead that lives on, and in `recalledId` the id that the store knew.
    const survivor = twin ?? lead;
    const subject = { leadId: survivor.id, lead: survivor, recalledId: lead.id };
    batch.note(lead, 'lead.recalled', { ...batch.move(lead, 'recall'), ...why }, subject);
    const recalledFrom = endingWith(lead.recalledFrom, [lead.storeId]);
    Object.assign(lead, { storeId: null, ownerId: null, arrivedAt: null, recalledFrom });

    if (twin) {
      if (!isOpen(twin)) Object.assign(twin, { lostReason: null, recalledFrom: [] });
      mergeLeads(batch, twin, lead, pool, batch.move(twin, 'absorbRecalled'));
    } else {
      pool.add(lead);
    }
    // Verification is a fresh round of calls.
    survivor.unreachableCount = 0;
  }
}
