import { canMove, isOpen } from '../../../domain/lifecycle.js';
import { toE164 } from '../../../domain/phone.js';
import { PHONE_HINT } from '../../../domain/schemas/leads.js';
import { distinct } from '../../platform/collections.js';
import { findRow, insertRow } from '../../platform/database/rows.js';
import { lockName } from '../../platform/database/transaction.js';
import { conflict, forbidden, invalid } from '../../platform/errors.js';
import { canSee } from '../accounts/scope.js';
import { toResponsible } from '../notices/audiences.js';
import { notify } from '../notices/notify.js';
import { holdActiveUser } from './assigning.js';
import { indexContacts } from './contact-index.js';
import { changeLeads } from './lead-batch.js';
import { phonesOf, placeOf } from './lead-rows.js';
import { addPhones, appendNotes, fillBlanks } from './merging.js';
import { KEPT, onceHeld } from './queued.js';
import { createLead } from './receiving.js';

/** The typed numbers as `{ phone, otherPhones }` in E.164. */
export function readPhones({ phone, otherPhones = [] }, country) {
  const numbers = [phone, ...otherPhones].map((typed) => toE164(typed, country));
  if (numbers.includes(null)) throw invalid({ [numbers[0] ? 'otherPhones' : 'phone']: PHONE_HINT });
  const [first, ...others] = distinct(numbers);
  return { phone: first, otherPhones: others };
}

/** Offers the existing lead. Of a colleague's, it tells only the owner's name. */
export async function duplicateOf({ tx, actor }, existing, typedPhones) {
  const owner = existing.ownerId && (await findRow(tx, 'users', existing.ownerId));
  const offer = canSee(actor, existing) && {
    leadId: existing.id,
    name: existing.name,
    status: existing.status,
    canReopen: canMove(existing, 'reopen'),
  };
  return conflict('duplicate_lead', 'A lead with this phone number already exists', {
    phone: typedPhones.find((phone) => phonesOf(existing).includes(phone)),
    ownerName: owner?.name ?? null,
    ...offer,
  });
}

export function requireSource({ rules }, sourceId) {
  if (!rules.sources.has(sourceId)) throw invalid({ sourceId: 'No such source' });
}

function storeForEntry({ actor, rules }, storeId) {
  if (actor.role !== 'admin' && storeId && storeId !== actor.storeId) throw forbidden();
  if (actor.role === 'admin' && storeId && !rules.stores.get(storeId)?.active)
    throw invalid({ storeId: 'Choose an active store' });
  return storeId ?? actor.storeId;
}

/** Nobody is there to be offered the existing lead, so it takes what was typed, and the entry's id leads to it. */
async function foldInto(batch, existing, entry, index) {
  fillBlanks(existing, entry);
  appendNotes(existing, entry.notes);
  addPhones(existing, phonesOf(entry), index);
  batch.note(existing, 'lead.entered_again', { name: entry.name, notes: entry.notes });
  if (entry.id) await insertRow(batch.tx, 'leadAliases', { id: entry.id, leadId: existing.id });
  if (!canSee(batch.actor, existing) || !isOpen(existing)) {
    const data = { leadId: existing.id };
    await notify(batch.tx, [{ to: toResponsible(existing), type: 'lead.entered_again', data }]);
  }
  return KEPT;
}

/** The answer to an entry whose id the server knows already. */
async function repeatOf(batch, lead, { id, queued }) {
  const isTheirs = canSee(batch.actor, lead);
  if (isTheirs && (lead.id === id || !queued)) return lead;
  if (queued && (isTheirs || (await onceHeld(batch, lead)))) return KEPT;
  throw forbidden();
}

/**
 * A lead typed in by staff, or `KEPT` where a queued one proves a duplicate.
 * Entering the same `id` again changes nothing, so a double tap or a lost reply makes one lead.
 */
export function enterLead(tx, caller, { queued, ...entry }) {
  return changeLeads(tx, caller, async (batch) => {
    if (entry.id) await lockName(tx, `lead-entry ${entry.id}`);
    const [entered] = await batch.lock(entry.id ? [entry.id] : []);
    if (entered) return repeatOf(batch, entered, { id: entry.id, queued });

    requireSource(batch, entry.sourceId);
    const storeId = storeForEntry(batch, entry.storeId);
    const tags = distinct(entry.tags ?? batch.rules.findTags(entry.notes));
    const fields = { ...entry, ...readPhones(entry, batch.rules.settings.country), tags, storeId };
    const index = await indexContacts(batch, phonesOf(fields), placeOf(fields));
    const existing = index.holderIn(placeOf(fields), phonesOf(fields));
    if (existing && queued) return foldInto(batch, existing, fields, index);
    if (existing) throw await duplicateOf(batch, existing, phonesOf(fields));

    const owner = caller.role === 'consultant' ? await holdActiveUser(tx, caller.id) : null;
    return createLead(batch, { ...fields, ownerId: owner?.id });
  });
}
