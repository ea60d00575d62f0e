import { endingWith, FOLLOWED_UP_IN_TIME } from '../../../domain/dispatch.js';
import { NOTES_LIMIT } from '../../../domain/schemas/leads.js';
import { isBlank } from '../../../domain/text.js';
import { distinct } from '../../platform/collections.js';
import { followMergedLeads } from '../../platform/database/merged-leads.js';
import { insertRows } from '../../platform/database/rows.js';
import { phonesOf, placeOf } from './lead-rows.js';

const FILLABLE = ['email', 'model', 'budget', 'region', 'campaign', 'notes'];

/** Gives a lead what it lacks from `details`, and never overwrites. Answers with the fields that were filled. */
export function fillBlanks(lead, details) {
  const filled = FILLABLE.filter((field) => isBlank(lead[field]) && !isBlank(details[field]));
  for (const field of filled) lead[field] = details[field];
  if (details.name && [lead.phone, lead.email].includes(lead.name)) lead.name = details.name;
  lead.tags = distinct([...lead.tags, ...(details.tags ?? [])]);
  lead.consent &&= details.consent !== false;
  return filled;
}

export function appendNotes(lead, notes) {
  if (notes && !lead.notes?.includes(notes))
    lead.notes = [lead.notes, notes].filter(Boolean).join('\n').slice(0, NOTES_LIMIT);
}

/** Adds the phones that no other lead holds in this lead's place. */
export function addPhones(lead, phones, index) {
  const free = phones.filter((phone) => !index.holderIn(placeOf(lead), [phone]));
  [lead.phone = null, ...lead.otherPhones] = distinct([...phonesOf(lead), ...free]);
  index.add(lead);
}

/**
 * Folds `absorbed` into the lead that is already where it was going, which keeps its owner and deadline.
 * `move` is the survivor's change of status, if the merge caused one.
 */
export function mergeLeads(batch, survivor, absorbed, index, move = {}) {
  index.forget(absorbed);
  addPhones(survivor, phonesOf(absorbed), index);
  fillBlanks(survivor, absorbed);
  appendNotes(survivor, absorbed.notes);
  // A return goes to the store of the latest recall, unless another is already offered it.
  const [earlier, later] = survivor.poolReason === FOLLOWED_UP_IN_TIME ? [absorbed, survivor] : [survivor, absorbed];
  survivor.recalledFrom = endingWith(earlier.recalledFrom, later.recalledFrom);
  for (const count of ['enquiries', 'testDrives', 'openOrders']) survivor[count] += absorbed[count];
  batch.note(survivor, 'lead.merged', { ...move, absorbedId: absorbed.id });
  batch.remove(absorbed);
}

const moveHistory = followMergedLeads('events', 'followUps', 'tasks', 'notices', 'leadAliases');

export async function keepMergedHistory(tx, events) {
  await moveHistory(tx, events);
  await insertRows(
    tx,
    'leadAliases',
    events.map(({ leadId, data }) => ({ id: data.absorbedId, leadId })),
  );
}
