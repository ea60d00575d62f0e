import { endingWith, FOLLOWED_UP_IN_TIME } from '../../../domain/dispatch.js';
import { canMove, isOpen } from '../../../domain/lifecycle.js';
import { pageOf } from '../../platform/database/paging.js';
import { findRow, insertRow } from '../../platform/database/rows.js';
import { forbidden, found } from '../../platform/errors.js';
import { newId } from '../../platform/ids.js';
import { canSee, inScope, visible } from '../accounts/scope.js';
import { TO_ADMINS } from '../notices/audiences.js';
import { notify } from '../notices/notify.js';
import { changeLeads } from './lead-batch.js';
import { currentLeadId } from './lead-rows.js';
import { capped, eventsOf, KEPT, onceHeld } from './queued.js';

const REOPENINGS = ['lead.reopened', 'lead.sale_cancelled'];

/**
 * A follow-up, test drive or quote: the lead is being worked, and its interval starts again. Gives the move.
 * A contact from before `reopenedAt` is history, and leaves the deadline alone.
 */
export function markContact(batch, lead, at = batch.now, reopenedAt = 0) {
  const move = batch.move(lead, 'followUp');
  // Its round of cleansing calls is over.
  if (move.from !== move.to) lead.unreachableCount = 0;
  const isFirst = !(lead.lastFollowUpAt >= lead.arrivedAt);
  // A contact reported late never counts from before the lead arrived, or undoes a later one.
  const contactAt = new Date(Math.max(at, lead.arrivedAt));
  if (isFirst || contactAt > lead.lastFollowUpAt) lead.lastFollowUpAt = contactAt;
  // After a miss the interval runs from that deadline, yet a contact made before it still clears the misses.
  const countsFrom = lead.misses > 0 ? Math.max(lead.lastFollowUpAt, reopenedAt) : lead.intervalStartedAt;
  if (contactAt >= countsFrom) batch.restartDeadline(lead, contactAt);
  return { ...move, ...(isFirst && { secondsToFirstContact: Math.round((contactAt - lead.arrivedAt) / 1000) }) };
}

/** Writes the record and its timeline entry, which count for `credit`'s store and owner. */
function record(batch, lead, followUp, outcome, { storeId, ownerId }) {
  const { id = newId(), type, note, at, callDurationSec = null } = followUp;
  const data = { ...outcome, followUpId: id, kind: type, note, callDurationSec };
  batch.note(lead, 'lead.followed_up', data, { at, storeId, ownerId });
  const userId = batch.actor.kind === 'user' ? batch.actor.id : null;
  return insertRow(batch.tx, 'followUps', { id, leadId: lead.id, userId, storeId, type, note, at, callDurationSec });
}

const latest = (events) => events.orderBy('id', 'desc').executeTakeFirst();

/** Logs a follow-up by the batch's actor. */
export async function addFollowUp(batch, lead, followUp) {
  const at = capped(batch, followUp.at);
  const reopening = lead.misses > 0 && at < batch.now ? await latest(eventsOf(batch.tx, lead, REOPENINGS)) : null;
  return record(batch, lead, { ...followUp, at }, markContact(batch, lead, at, reopening?.at), lead);
}

/**
 * A recall may be undeserved if the store made contact before it, and only the news came late. The admins are told,
 * and offered to return the lead unless it has gone to a store since.
 */
async function offerReturnIfInTime({ tx, actor: { storeId } }, lead, at) {
  if (!isOpen(lead) || lead.storeId === storeId || !lead.recalledFrom.includes(storeId)) return;
  if (lead.poolReason === FOLLOWED_UP_IN_TIME) return;
  const recall = await latest(eventsOf(tx, lead, ['lead.recalled']).where('storeId', '=', storeId));
  if (!(at <= recall?.at)) return;
  if (!lead.storeId)
    Object.assign(lead, { poolReason: FOLLOWED_UP_IN_TIME, recalledFrom: endingWith(lead.recalledFrom, [storeId]) });
  await notify(tx, [{ to: [TO_ADMINS], type: 'lead.followed_up_in_time', data: { leadId: lead.id } }]);
}

/** Keeps a queued follow-up on a lead that is no longer its author's to work, leaving status and deadline alone. */
async function keepLateFollowUp(batch, lead, followUp) {
  const at = capped(batch, followUp.at);
  await record(
    batch,
    lead,
    { ...followUp, at },
    { late: true },
    { storeId: batch.actor.storeId, ownerId: batch.actor.id },
  );
  await offerReturnIfInTime(batch, lead, at);
  return KEPT;
}

/** Logging the same `id` again gives the first record, so a retry after a lost reply changes nothing. */
export function logFollowUp(tx, caller, { queued, ...entry }) {
  return changeLeads(tx, caller, async (batch) => {
    const lead = found((await batch.lock([entry.leadId]))[0], 'lead');
    const isTheirs = canSee(caller, lead);
    const logged = entry.id && (await findRow(tx, 'followUps', entry.id));
    if (logged && logged.userId !== caller.id) throw forbidden();
    if (logged) return queued && !isTheirs ? KEPT : logged;

    // An admin still sees a recalled lead, and anyone may find that their entry was a closed lead's duplicate.
    const hasMovedOn = !canMove(lead, 'followUp') && (!lead.storeId || lead.id !== entry.leadId);
    if (queued && (isTheirs ? hasMovedOn : await onceHeld(batch, lead))) return keepLateFollowUp(batch, lead, entry);
    return addFollowUp(batch, visible(caller, lead, 'lead'), entry);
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

export async function readFollowUp(db, caller, id) {
  const followUp = found(await findRow(db, 'followUps', id), 'follow-up');
  visible(caller, await findRow(db, 'leads', followUp.leadId), 'lead');
  return followUp;
}
