import { canMove } from '../../../domain/lifecycle.js';
import { toE164 } from '../../../domain/phone.js';
import { PHONE_HINT } from '../../../domain/schemas/leads.js';
import { distinct } from '../../platform/collections.js';
import { findRow } from '../../platform/database/rows.js';
import { conflict, forbidden, invalid } from '../../platform/errors.js';
import { canSee } from '../accounts/scope.js';
import { holdActiveUser } from './assigning.js';
import { indexContacts } from './contact-index.js';
import { changeLeads } from './lead-batch.js';
import { POOL } from './lead-rows.js';
import { createLead } from './receiving.js';

/** The typed numbers as `{ phone, otherPhones }` in E.164. */
export function readPhones({ phone, otherPhones = [] }, country) {
  const numbers = [phone, ...otherPhones].map((typed) => toE164(typed, country));
  if (numbers.includes(null)) throw invalid({ [numbers[0] ? 'otherPhones' : 'phone']: PHONE_HINT });
  const [first, ...others] = distinct(numbers);
  return { phone: first, otherPhones: others };
}

/** Offers the existing lead. Of a colleague's, it tells only the owner's name. */
export async function duplicateOf({ tx, actor }, existing) {
  const owner = existing.ownerId && (await findRow(tx, 'users', existing.ownerId));
  const offer = canSee(actor, existing) && {
    leadId: existing.id,
    name: existing.name,
    status: existing.status,
    canReopen: canMove(existing, 'reopen'),
  };
  return conflict('duplicate_lead', 'A lead with this phone number already exists', {
    ownerName: owner?.name ?? null,
    ...offer,
  });
}

function storeForEntry({ actor, rules }, storeId) {
  if (actor.role !== 'admin' && storeId && storeId !== actor.storeId) throw forbidden();
  if (storeId && !rules.stores.has(storeId)) throw invalid({ storeId: 'No such store' });
  return storeId ?? actor.storeId;
}

/** A lead typed in by staff. Entering the same `id` again gives the first lead, so a double tap makes one. */
export function enterLead(tx, caller, { queued: _queued, ...entry }) {
  return changeLeads(tx, caller, async (batch) => {
    const [entered] = await batch.lock(entry.id ? [entry.id] : []);
    if (entered) return entered;

    if (!batch.rules.sources.has(entry.sourceId)) throw invalid({ sourceId: 'No such source' });
    const storeId = storeForEntry(batch, entry.storeId);
    const phones = readPhones(entry, batch.rules.settings.country);
    const contacts = [phones.phone, ...phones.otherPhones];
    const existing = (await indexContacts(batch, contacts, storeId ?? POOL)).holderIn(storeId ?? POOL, contacts);
    if (existing && existing.id === entry.id) return existing;
    if (existing) throw await duplicateOf(batch, existing);

    const owner = caller.role === 'consultant' ? await holdActiveUser(tx, caller.id) : null;
    const tags = distinct(entry.tags ?? batch.rules.findTags(entry.notes));
    return createLead(batch, { ...entry, ...phones, tags, storeId, ownerId: owner?.id });
  });
}
