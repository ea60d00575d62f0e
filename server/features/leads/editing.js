import { isDeepStrictEqual } from 'node:util';
import { LEAD_FIELDS } from '../../../domain/schemas/leads.js';
import { distinct, pick } from '../../platform/collections.js';
import { findRow } from '../../platform/database/rows.js';
import { forbidden, found, invalid } from '../../platform/errors.js';
import { canSee } from '../accounts/scope.js';
import { indexContacts } from './contact-index.js';
import { duplicateOf, readPhones, requireSource } from './entry.js';
import { changeLeads } from './lead-batch.js';
import { contactsOf, placeOf } from './lead-rows.js';
import { capped, eventsOf, KEPT } from './queued.js';

const EDIT_EVENTS = ['lead.edited', 'lead.edit_conflict', 'lead.entered_again'];

/** The edit's fields, in the form in which they are stored. */
function asStored(batch, lead, edit) {
  const wanted = { ...lead, ...edit, tags: distinct(edit.tags ?? lead.tags) };
  if (edit.sourceId) requireSource(batch, edit.sourceId);
  if (edit.phone || edit.otherPhones?.length > 0) {
    if (!wanted.phone) throw invalid({ phone: 'Required' });
    Object.assign(wanted, readPhones(wanted, batch.rules.settings.country));
  }
  return pick(
    wanted,
    LEAD_FIELDS.filter((field) => field in edit),
  );
}

/** The last edit of the field, if it arrived after the version that this one started from. */
function unseenEditOf(field, history, baseUpdatedAt) {
  const last = history.findLast(({ type, data }) => type === 'lead.edited' && field in (data.after ?? {}));
  return last?.at > baseUpdatedAt ? last : undefined;
}

/** Settles each field on its own, so two people who changed different fields both keep their work. */
async function settleConflicts(batch, lead, fields, history, { editId, madeAt, baseUpdatedAt }) {
  const versionBy = async (userId, at, value) => ({ value, at, by: (await findRow(batch.tx, 'users', userId)).name });
  const winning = {};
  for (const [field, value] of Object.entries(fields)) {
    const rival = unseenEditOf(field, history, baseUpdatedAt);
    const wins = !rival || madeAt >= new Date(rival.data.madeAt);
    const isConflict = rival && !(wins && rival.actorId === batch.actor.id);
    const isSame = isDeepStrictEqual(value, lead[field]);
    // Agreeing with a rival is kept too, so that a third edit made between the two cannot win.
    if (wins && (isConflict || !isSame)) winning[field] = value;
    if (!isConflict || isSame) continue;

    const ours = await versionBy(batch.actor.id, madeAt, value);
    const theirs = await versionBy(rival.actorId, rival.data.madeAt, rival.data.after[field]);
    const [kept, overruled] = wins ? [ours, theirs] : [theirs, ours];
    batch.note(lead, 'lead.edit_conflict', { editId, field, kept, overruled });
  }
  return winning;
}

async function applyFields(batch, lead, fields, { editId, madeAt }) {
  const edited = { ...lead, ...fields };
  if (edited.phone) edited.otherPhones = edited.otherPhones.filter((phone) => phone !== edited.phone);
  if (contactsOf(edited).length === 0) throw invalid({ email: 'A lead needs a phone or an email' });
  const added = contactsOf(edited).filter((contact) => !contactsOf(lead).includes(contact));
  const holder = (await indexContacts(batch, added, placeOf(lead))).holderIn(placeOf(lead), added);
  if (holder) throw await duplicateOf(batch, holder, added);

  // Calls that reached nobody say nothing of a corrected number.
  if (edited.phone !== lead.phone) edited.unreachableCount = 0;
  batch.note(lead, 'lead.edited', { editId, madeAt, before: pick(lead, Object.keys(fields)), after: fields });
  Object.assign(lead, edited);
}

/** Changes a lead's own fields, never its store, owner or status. */
export function editLead(tx, caller, { editId, queued, updatedAt, baseUpdatedAt, ...edit }, id) {
  return changeLeads(tx, caller, async (batch) => {
    const lead = found((await batch.lock([id]))[0], 'lead');
    const history = await eventsOf(tx, lead, EDIT_EVENTS).orderBy('id').execute();
    const own = history.filter(({ actorId }) => actorId === caller.id);
    const isRepeat = editId && own.some(({ data }) => data.editId === editId);

    if (!canSee(caller, lead)) {
      const isOnOwnDuplicate = lead.id !== id && own.some(({ type }) => type === 'lead.entered_again');
      if (!queued || !(isRepeat || isOnOwnDuplicate)) throw forbidden();
      // The lead is a colleague's, so the correction goes on its timeline for them to judge.
      if (!isRepeat) batch.note(lead, 'lead.entered_again', { editId, after: edit });
      return KEPT;
    }
    if (isRepeat) return lead;

    const madeAt = capped(batch, updatedAt);
    const about = { editId, madeAt, baseUpdatedAt: baseUpdatedAt ?? (updatedAt && madeAt) };
    const fields = await settleConflicts(batch, lead, asStored(batch, lead, edit), history, about);
    if (Object.keys(fields).length > 0) await applyFields(batch, lead, fields, about);
    return lead;
  });
}
