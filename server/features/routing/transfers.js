import { canMove, isOpen } from '../../../domain/lifecycle.js';
import { toE164 } from '../../../domain/phone.js';
import { PHONE_HINT } from '../../../domain/schemas/leads.js';
import { distinct, idsOf } from '../../platform/collections.js';
import { findRow, isAny } from '../../platform/database/rows.js';
import { conflict, found, invalid } from '../../platform/errors.js';
import { requestApproval } from '../approvals/approvals.js';
import { assignLead, holdActiveUser } from '../leads/assigning.js';
import { reopenLeads } from '../leads/closing.js';
import { indexContacts } from '../leads/contact-index.js';
import { changeLeads } from '../leads/lead-batch.js';
import { toUser } from '../notices/audiences.js';
import { notify } from '../notices/notify.js';

const TRANSFER = 'transfer';
const pendingTransfers = (query) => query.where('type', '=', TRANSFER).where('status', '=', 'pending');

function refuseWithLiveOrder(lead) {
  if (!isOpen(lead) && !canMove(lead, 'reopen'))
    throw conflict('live_order', 'This customer has an order in progress, so the lead stays with its owner');
}

/** A consultant asks for the store's lead that holds a phone. They learn only its owner's name. */
export function requestTransfer(tx, caller, { phone }) {
  return changeLeads(tx, caller, async (batch) => {
    const number = toE164(phone, batch.rules.settings.country);
    if (!number) throw invalid({ phone: PHONE_HINT });
    const index = await indexContacts(batch, [number], caller.storeId);
    const lead = found(index.holderIn(caller.storeId, [number]), 'lead');
    if (lead.ownerId === caller.id) throw conflict('already_yours', 'This lead is already yours');
    refuseWithLiveOrder(lead);

    const ownerName = lead.ownerId && (await findRow(tx, 'users', lead.ownerId)).name;
    const asked = await pendingTransfers(tx.selectFrom('approvals').selectAll())
      .where('leadId', '=', lead.id)
      .where('requesterId', '=', caller.id)
      .executeTakeFirst();
    const details = { ownerName, isClosed: !isOpen(lead) };
    const request = { type: TRANSFER, refId: lead.id, leadId: lead.id, storeId: lead.storeId, details };
    const { id, status } = asked ?? (await requestApproval(tx, caller, request));
    return { id, status, ownerName };
  });
}

export async function transferApprovedLeads(tx, events) {
  for (const { approval, actor } of events) {
    if (approval.type !== TRANSFER || approval.status !== 'approved') continue;
    const requester = await holdActiveUser(tx, approval.requesterId);
    await changeLeads(tx, actor, async (batch) => {
      const [lead] = await batch.lock([approval.leadId]);
      if (!lead?.storeId || lead.storeId !== requester?.storeId)
        throw conflict('left_store', 'The lead or the consultant has left this store');
      refuseWithLiveOrder(lead);
      if (!isOpen(lead)) await reopenLeads(batch, [lead], TRANSFER);
      assignLead(batch, lead, requester, { how: TRANSFER });
    });
  }
}

const isGranted = ({ leadId, ownerId }, request) => request.leadId === leadId && request.requesterId === ownerId;

/** For each event that can make a request pointless, whether it does so to this one. */
const IS_MOOT = {
  'lead.recalled': ({ recalledId }, request) => request.refId === recalledId,
  'lead.assigned': isGranted,
  'work.inherited': isGranted,
  'user.leaving': ({ ownerId }, request) => request.requesterId === ownerId,
};

export const EVENTS_THAT_END_TRANSFERS = Object.keys(IS_MOOT);

export async function withdrawMootTransfers(tx, events) {
  const requests = await pendingTransfers(tx.selectFrom('approvals').selectAll())
    .where(isAny('storeId', distinct(events.map(({ storeId }) => storeId))))
    .execute();
  const moot = requests.filter((request) => events.some((event) => IS_MOOT[event.type](event, request)));
  if (moot.length === 0) return;
  await tx
    .deleteFrom('approvals')
    .where(isAny('id', idsOf(moot)))
    .execute();

  // After a recall nothing else would answer whoever asked.
  const lapsed = moot.filter(({ refId }) => events.some(({ recalledId }) => recalledId === refId));
  await notify(
    tx,
    lapsed.map(({ requesterId }) => ({ to: [toUser(requesterId)], type: 'lead.transfer_lapsed', data: {} })),
  );
}
