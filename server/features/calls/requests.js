import { barToCalling, canRequestCall, purposeOfCall } from '../../../domain/robot.js';
import { idsOf, indexBy } from '../../platform/collections.js';
import { findRow, isAny, updateRows } from '../../platform/database/rows.js';
import { conflict, found } from '../../platform/errors.js';
import { changeSettings } from '../accounts/network.js';
import { actOnLeads } from '../leads/bulk-actions.js';
import { startCleansing } from '../leads/cleansing.js';
import { changeLeads, illegalMove } from '../leads/lead-batch.js';
import { TO_ADMINS } from '../notices/audiences.js';
import { pushRefresh } from '../notices/notify.js';
import { requirePackages } from '../packages/in-service.js';
import { callsChanged, cancelCalls, lockOpenCalls } from './call-rows.js';
import { createTimetable } from './calling-hours.js';
import { readCall } from './console.js';
import { lookUpDoNotCall, refusalOfBar } from './do-not-call.js';
import { queueCalls } from './queue.js';

const lockPendingCalls = async (tx, leads) =>
  (await lockOpenCalls(tx, idsOf(leads))).filter(({ result }) => result === 'pending');

/** A person's request skips the wait for a retry, but not the calling hours. */
async function requestCalls(batch, leads) {
  const { tx, rules, now } = batch;
  const pending = indexBy(await lockPendingCalls(tx, leads), 'leadId');
  const waitOf = createTimetable(rules, now);
  const hurried = leads
    .filter(({ id }) => pending.get(id)?.state === 'waiting')
    .map((lead) => ({ ...pending.get(lead.id), ...waitOf(lead) }));
  await updateRows(tx, 'robotCalls', hurried, ['dueAt', 'reason']);
  callsChanged(tx, hurried);

  const uncalled = leads.filter(({ id }) => !pending.has(id));
  for (const lead of uncalled) {
    if (lead.status === 'new') startCleansing(batch, lead, 'robot');
    batch.note(lead, 'robot.requested', { purpose: purposeOfCall(lead) });
  }
  await queueCalls(tx, uncalled, { skipWait: true });
}

const barOf = (lead, isListed) => refusalOfBar(barToCalling({ ...lead, doNotCall: isListed(lead) }));

/** Gives the lead's pending call, which is the existing one if there is one. */
export async function requestRobotCall(tx, caller, leadId) {
  const [call] = await changeLeads(tx, caller, async (batch) => {
    const lead = await batch.lockVisible(leadId);
    await requirePackages(tx, 'robot', lead.storeId);
    const refusal = canRequestCall(lead) ? barOf(lead, await lookUpDoNotCall(tx, [lead])) : illegalMove(lead);
    if (refusal) throw refusal;
    await requestCalls(batch, [lead]);
    return lockPendingCalls(tx, [lead]);
  });
  return readCall(tx, caller, call.id);
}

export async function verifyMany(tx, caller, { leadIds }) {
  await requirePackages(tx, 'robot', null);
  const phones = await tx.selectFrom('leads').select(['phone', 'otherPhones']).where(isAny('id', leadIds)).execute();
  const isListed = await lookUpDoNotCall(tx, phones);
  return actOnLeads(tx, caller, leadIds, {
    refusalOf: (lead) => (lead.status === 'recalled' ? barOf(lead, isListed) : illegalMove(lead)),
    act: requestCalls,
  });
}

/** The lead is left to manual cleansing. */
export async function cancelRobotCall(tx, caller, id) {
  const { leadId } = found(await findRow(tx, 'robotCalls', id), 'call');
  await changeLeads(tx, caller, async (batch) => {
    const lead = await batch.lockVisible(leadId);
    const open = await lockOpenCalls(tx, [lead.id]);
    if (!open.some((call) => call.id === id && call.result === 'pending'))
      throw conflict('call_finished', 'This call has already finished');
    await cancelCalls(tx, open, 'by_person');
    batch.note(lead, 'robot.cancelled');
  });
  return readCall(tx, caller, id);
}

/** Calls on the line finish, and the rest keep their places. */
export async function pauseRobot(tx, caller, paused) {
  await changeSettings(tx, caller, { robotPaused: paused });
  pushRefresh(tx, [TO_ADMINS]);
  return { paused };
}
