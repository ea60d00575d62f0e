import { sql } from 'kysely';
import { clock } from '../../platform/clock.js';
import { pageOf } from '../../platform/database/paging.js';
import { findRow, insertRow, isAny, lockRow, updateRow, whereGiven } from '../../platform/database/rows.js';
import { conflict, forbidden } from '../../platform/errors.js';
import { recordEvents } from '../../platform/events.js';
import { newId } from '../../platform/ids.js';
import { inScope, visible } from '../accounts/scope.js';
import { TO_ADMINS, toManagers, toUser, toWatchers } from '../notices/audiences.js';
import { notify, push } from '../notices/notify.js';

const watchersOf = (approval) => toWatchers({ storeId: approval.storeId, ownerId: approval.requesterId });

async function announce(tx, approval, actor, type, inbox) {
  const { id: approvalId, type: kind, refId, leadId, storeId, requesterId, status, reason } = approval;
  const message = { type: 'approval.updated', data: { approvalId, kind, refId, leadId, status, reason } };
  await notify(tx, [{ to: [inbox], ...message }]);
  push(tx, [{ to: watchersOf(approval).filter((audience) => audience !== inbox), ...message }]);
  const data = { kind, storeOnly: { approvalId, status, reason } };
  await recordEvents(tx, [{ type, actor, leadId, storeId, ownerId: requesterId, data, approval }]);
}

/**
 * Asks the store's managers, or an admin where the requester is not a consultant. `details` is what the approver is shown.
 * The feature that asks acts on the answer by subscribing to `approval.decided`, whose events carry `approval`.
 */
export async function requestApproval(tx, requester, { type, refId, leadId, storeId, details }) {
  const approverRole = requester.role === 'consultant' ? 'manager' : 'admin';
  const approval = await insertRow(tx, 'approvals', {
    id: newId(),
    type,
    refId,
    leadId,
    storeId,
    details,
    requesterId: requester.id,
    approverRole,
    createdAt: clock.now(),
  });
  await announce(
    tx,
    approval,
    requester,
    'approval.requested',
    approverRole === 'admin' ? TO_ADMINS : toManagers(storeId),
  );
  return approval;
}

/** Removes the undecided requests about things that no longer need them. */
export const withdrawApprovals = (tx, refIds) =>
  tx.deleteFrom('approvals').where(isAny('refId', refIds)).where('status', '=', 'pending').execute();

/** Nobody decides their own request, and a manager's goes to an admin. */
const isDecidableBy = (caller) =>
  sql`(approvals.status = 'pending' and approvals.requester_id <> ${caller.id}
    and ${caller.role} in ('admin', approvals.approver_role))`;

export async function decideApproval(tx, caller, id, { status, reason = null }) {
  const pending = visible(caller, await lockRow(tx, 'approvals', id), 'approval');
  if (pending.requesterId === caller.id) throw forbidden('Nobody can decide their own request');
  if (!['admin', pending.approverRole].includes(caller.role)) throw forbidden('This request is for an admin to decide');
  if (pending.status !== 'pending') throw conflict('already_decided', `This request is already ${pending.status}`);

  const approval = await updateRow(tx, 'approvals', id, {
    status,
    reason,
    decidedBy: caller.id,
    decidedAt: clock.now(),
  });
  await announce(tx, approval, caller, 'approval.decided', toUser(approval.requesterId));
  return approval;
}

function approvalsOf(db, caller) {
  const approvals = db
    .selectFrom('approvals')
    .innerJoin('users', 'users.id', 'approvals.requesterId')
    .innerJoin('stores', 'stores.id', 'approvals.storeId')
    .leftJoin('leads', 'leads.id', 'approvals.leadId')
    .leftJoin('users as deciders', 'deciders.id', 'approvals.decidedBy')
    .selectAll('approvals')
    .select('deciders.name as deciderName')
    .select(['users.name as requesterName', 'stores.name as storeName', isDecidableBy(caller).as('canDecide')])
    // Asking for a colleague's lead must not show the consultant who it is.
    .select(
      sql`case when ${caller.role} <> 'consultant' or leads.owner_id = ${caller.id} then leads.name end`.as('leadName'),
    );
  return inScope(approvals, caller, { store: 'approvals.storeId', owner: 'approvals.requesterId' });
}

export function listApprovals(db, caller, { status, type, forMe, ...page }) {
  let matching = whereGiven(approvalsOf(db, caller), { 'approvals.status': status, 'approvals.type': type });
  if (forMe) matching = matching.where(isDecidableBy(caller)).where('approverRole', '=', caller.role);
  return pageOf(matching, page, { by: ['approvals.createdAt', 'approvals.id'] });
}

export async function readApproval(db, caller, id) {
  const approval = await findRow(db, 'approvals', id);
  visible(caller, approval && { storeId: approval.storeId, ownerId: approval.requesterId }, 'approval');
  return approvalsOf(db, caller).where('approvals.id', '=', id).executeTakeFirst();
}
