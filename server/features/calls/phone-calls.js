import { after, MINUTE } from '../../../domain/calendar.js';
import { canMove } from '../../../domain/lifecycle.js';
import { billedMinutes } from '../../../domain/packages.js';
import { barToCalling } from '../../../domain/robot.js';
import { clock } from '../../platform/clock.js';
import { findRow, insertRow, lockRow, updateRow } from '../../platform/database/rows.js';
import { lockName, transact } from '../../platform/database/transaction.js';
import { conflict, Refusal } from '../../platform/errors.js';
import { newId } from '../../platform/ids.js';
import { addFollowUp } from '../leads/follow-ups.js';
import { changeLeads } from '../leads/lead-batch.js';
import { readLead } from '../leads/queries.js';
import { requirePackages } from '../packages/in-service.js';
import { noteProviderHealth, providerRequest } from '../packages/providers.js';
import { recordUsage } from '../packages/usage.js';
import { phonesOfCallee, refusalOfBar, stopCalling } from './do-not-call.js';
import { loadSeats, seatOf } from './work-seats.js';

const NOTES = { unreachable: 'No answer', invalid_number: 'The number does not exist' };

async function refuseSecondTap(tx, caller, lead) {
  await lockName(tx, `phone-call ${caller.id}`);
  const ringing = await tx
    .selectFrom('phoneCalls')
    .select('id')
    .where((eb) => eb.and({ leadId: lead.id, userId: caller.id, result: 'pending' }))
    .where('requestedAt', '>', after(clock.now(), -MINUTE))
    .executeTakeFirst();
  if (ringing) throw conflict('call_in_progress', 'Your call to this customer is already being connected');
}

async function openCall(tx, config, caller, leadId) {
  const lead = await readLead(tx, caller, leadId);
  const [{ id: packageId }] = await requirePackages(tx, 'workNumber', lead.storeId);
  const seat = seatOf(await loadSeats(tx, lead.storeId), caller);
  if (!seat) throw conflict('no_seat', 'You have no work number. Ask your manager for a seat');
  // Consent concerns automated calls, and this one is a person's.
  const refusal = refusalOfBar(barToCalling({ ...lead, consent: true }));
  if (refusal) throw refusal;
  await refuseSecondTap(tx, caller, lead);

  const call = await insertRow(tx, 'phoneCalls', {
    id: newId(),
    leadId: lead.id,
    userId: caller.id,
    storeId: lead.storeId,
    packageId,
    dialled: lead.phone,
    requestedAt: clock.now(),
  });
  const fields = { phone: lead.phone, name: lead.name, workNumber: seat.number, staffPhone: seat.staffPhone };
  const request = providerRequest(config, await findRow(tx, 'packages', packageId), 'phone.call', call.id, fields);
  return { call, request };
}

/** Asks the provider to ring the caller and then the customer. Someone is waiting, so a failure is told, not retried. */
export async function placePhoneCall({ db, outbound, config }, caller, leadId) {
  const { call, request } = await transact(db, (tx) => openCall(tx, config, caller, leadId));
  const answer = await outbound.postSigned(request);
  await transact(db, async (tx) => {
    const unreported = tx.updateTable('phoneCalls').where('id', '=', call.id).where('result', '=', 'pending');
    if (!answer.ok) await unreported.set({ result: 'failed' }).execute();
    await noteProviderHealth(tx, [{ request, ...answer }]);
  });
  if (!answer.ok) throw new Refusal(424, 'provider_failed', 'The work number is not answering. Use the dialer for now');
  return call;
}

async function logCall(batch, call, { result, transcriptSummary, durationSec, doNotCall }) {
  const { tx } = batch;
  const [lead] = await batch.lock([call.leadId]);
  if ((await lockRow(tx, 'phoneCalls', call.id)).durationSec !== null) return;
  const callDurationSec = durationSec ?? 0;
  await updateRow(tx, 'phoneCalls', call.id, { result, durationSec: callDurationSec });
  if (doNotCall) await stopCalling(batch, phonesOfCallee(call, lead));

  // A call that ends after its lead has left the store stays in the story, and resets no other store's deadline.
  if (result !== 'failed' && lead.storeId === call.storeId && canMove(lead, 'followUp')) {
    const note = transcriptSummary ?? NOTES[result] ?? '';
    await addFollowUp(batch, lead, { id: call.id, type: 'call', note, callDurationSec });
  } else {
    batch.note(lead, 'phone_call.ended', { result, callDurationSec }, { storeId: call.storeId, ownerId: call.userId });
  }
  const { id, packageId } = call;
  await recordUsage(tx, [{ id, packageId, kind: 'phone_call', minutes: billedMinutes(callDurationSec) }]);
}

/** A finished call logs itself as its caller's follow-up. */
export async function takePhoneResults(tx, reports) {
  for (const { call, ...report } of reports)
    await changeLeads(tx, { kind: 'user', id: call.userId }, (batch) => logCall(batch, call, report));
}
