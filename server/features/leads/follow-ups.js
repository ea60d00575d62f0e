import { pageOf } from '../../platform/database/paging.js';
import { findRow, insertRow } from '../../platform/database/rows.js';
import { forbidden } from '../../platform/errors.js';
import { newId } from '../../platform/ids.js';
import { inScope } from '../accounts/scope.js';
import { changeLeads } from './lead-batch.js';
import { currentLeadId } from './lead-rows.js';

/** A follow-up, test drive or quote: the lead is being worked, and its interval starts again. Gives the move. */
export function markContact(batch, lead, at = batch.now) {
  const move = batch.move(lead, 'followUp');
  const isFirst = !(lead.lastFollowUpAt >= lead.arrivedAt);
  // A contact reported late never counts from before the lead arrived, or undoes a later one.
  const contactAt = new Date(Math.max(at, lead.arrivedAt));
  if (isFirst || contactAt > lead.lastFollowUpAt) lead.lastFollowUpAt = contactAt;
  // After a miss the interval runs from that deadline, yet a contact made before it still clears the misses.
  const countsFrom = lead.misses > 0 ? lead.lastFollowUpAt : lead.intervalStartedAt;
  if (contactAt >= countsFrom) batch.restartDeadline(lead, contactAt);
  return { ...move, ...(isFirst && { secondsToFirstContact: Math.round((contactAt - lead.arrivedAt) / 1000) }) };
}

/** Logs a follow-up by the batch's actor. A time from a phone is capped at the server's. */
export async function addFollowUp(batch, lead, { id = newId(), type, note, at = batch.now, callDurationSec = null }) {
  const { actor, now, tx } = batch;
  const when = at < now ? at : now;
  const contact = markContact(batch, lead, when);
  batch.note(lead, 'lead.followed_up', { ...contact, followUpId: id, kind: type, note, callDurationSec }, { at: when });
  const userId = actor.kind === 'user' ? actor.id : null;
  return insertRow(tx, 'followUps', {
    id,
    leadId: lead.id,
    userId,
    storeId: lead.storeId,
    type,
    note,
    at: when,
    callDurationSec,
  });
}

/** Logging the same `id` again gives the first record, so a retry after a lost reply changes nothing. */
export function logFollowUp(tx, caller, entry) {
  return changeLeads(tx, caller, async (batch) => {
    const logged = entry.id && (await findRow(tx, 'followUps', entry.id));
    if (logged && logged.userId !== caller.id) throw forbidden();
    return logged || addFollowUp(batch, await batch.lockVisible(entry.leadId), entry);
  });
}

export function listFollowUps(db, caller, { leadId, ...page }) {
  const followUps = db
    .selectFrom('followUps')
    .innerJoin('leads', 'leads.id', 'followUps.leadId')
    .selectAll('followUps')
    .$if(Boolean(leadId), (query) => query.where('followUps.leadId', '=', currentLeadId(leadId)));
  const scoped = inScope(followUps, caller, { store: 'leads.storeId', owner: 'leads.ownerId' });
  return pageOf(scoped, page, { by: ['followUps.at', 'followUps.id'] });
}
