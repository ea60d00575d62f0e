import { after, MINUTE } from '../../../domain/calendar.js';
import { barToCalling, isCalledUnasked, purposeOfCall, whyUnwanted } from '../../../domain/robot.js';
import { clock } from '../../platform/clock.js';
import { distinct, groupBy, idsOf, indexBy } from '../../platform/collections.js';
import { updateRows } from '../../platform/database/rows.js';
import { packagesInService } from '../packages/in-service.js';
import { loadRulebook } from '../rules/rulebook.js';
import { callsChanged, cancelCalls, insertCalls, lockOpenCalls, ROBOT } from './call-rows.js';
import { createTimetable } from './calling-hours.js';
import { lookUpDoNotCall } from './do-not-call.js';

/** Queues a call for each lead that may have one. Unless `skipWait`, one that was not reached last time waits first. */
export async function queueCalls(tx, leads, { skipWait = false } = {}) {
  if (leads.length === 0) return;
  const rules = await loadRulebook(tx);
  const isListed = await lookUpDoNotCall(tx, leads);
  const waitOf = createTimetable(rules, clock.now());
  const retryAt = (lead) =>
    lead.unreachableCount > 0 && !skipWait
      ? after(lead.updatedAt, rules.settings.retryUnreachableMinutes * MINUTE)
      : undefined;

  const calls = leads
    .filter((lead) => !barToCalling(lead) && !isListed(lead))
    .map((lead) => {
      const { id: leadId, storeId, ownerId, sourceId, score } = lead;
      return {
        leadId,
        storeId,
        ownerId,
        sourceId,
        score,
        purpose: purposeOfCall(lead),
        ...waitOf(lead, retryAt(lead)),
      };
    });
  await insertCalls(tx, calls);
}

const isAutomatic = ({ settings, sources }, lead) =>
  lead.status === 'recalled' ? settings.autoVerifyRecalls : isCalledUnasked(sources.get(lead.sourceId));

async function queueAutomaticCalls(tx, leads) {
  const awaiting = leads.filter(purposeOfCall);
  if (awaiting.length === 0) return;
  const packages = await packagesInService(tx, 'robot');
  const served = awaiting.filter(({ storeId }) => packages.has(storeId));
  if (served.length === 0) return;
  const rules = await loadRulebook(tx);
  await queueCalls(
    tx,
    served.filter((lead) => isAutomatic(rules, lead)),
  );
}

const leadsOf = (events) => distinct(events.map(({ lead }) => lead).filter(Boolean));

/** On the path of every intake: with no package it costs one look at the cached list. */
export const callNewLeads = (tx, events) => queueAutomaticCalls(tx, leadsOf(events));

/** Cancels each call for which `reasonOf` gives a reason, and answers the rest. */
export async function cancelUnwanted(tx, calls, reasonOf) {
  const byReason = groupBy(calls, reasonOf);
  for (const [reason, unwanted] of byReason) if (reason) await cancelCalls(tx, unwanted, reason);
  return byReason.get(null) ?? [];
}

async function keepInScoreOrder(tx, calls, leads) {
  const moved = calls.filter(({ leadId, score }) => leads.get(leadId).score !== score);
  const scores = moved.map(({ id, leadId }) => ({ id, score: leads.get(leadId).score }));
  await updateRows(tx, 'robotCalls', scores, ['score']);
}

export async function followScores(tx, events) {
  const leads = indexBy(leadsOf(events).filter(purposeOfCall));
  if (leads.size > 0) await keepInScoreOrder(tx, await lockOpenCalls(tx, [...leads.keys()]), leads);
}

const STARTS_A_WAIT = new Set([
  'lead.cleansing_started',
  'lead.reopened',
  'lead.recalled',
  'lead.enquired',
  'lead.cleansed',
  'lead.calls_allowed',
]);
export const LEAD_CHANGES = [
  ...STARTS_A_WAIT,
  'lead.followed_up',
  'lead.dispatched',
  'lead.returned',
  'lead.lost',
  'lead.converted',
  'test_drive.booked',
  'test_drive.started',
  'quote.created',
  'lead.edited',
  'lead.consent_refused',
];
const DECIDES_A_CALL = ['phone', 'otherPhones', 'sourceId'];
const startsAWait = ({ type, data }) =>
  STARTS_A_WAIT.has(type) || (type === 'lead.edited' && DECIDES_A_CALL.some((field) => field in data.after));

/** A pool lead's region and source choose the store whose calling hours it keeps. */
async function keepToCallingHours(tx, calls, leads) {
  const held = calls.filter(({ state, reason }) => state === 'waiting' && reason === 'hours');
  if (held.length === 0) return;
  const waitOf = createTimetable(await loadRulebook(tx), clock.now());
  const retimed = held.map((call) => ({ ...call, ...waitOf(leads.get(call.leadId)) }));
  await updateRows(tx, 'robotCalls', retimed, ['dueAt', 'reason']);
  callsChanged(tx, retimed);
}

/** Keeps each lead's calls in step with it. A change that is not heard of here is caught before the call goes out. */
export async function followLeads(tx, events) {
  const leads = indexBy(leadsOf(events));
  const results = events.filter(({ type }) => type === 'lead.cleansed');
  const resultBy = new Map(results.map(({ leadId, actor }) => [leadId, actor.kind]));
  const calls = await lockOpenCalls(tx, [...leads.keys()]);

  const kept = await cancelUnwanted(tx, calls, (call) => {
    const by = resultBy.get(call.leadId);
    if (by && by !== ROBOT.kind) return 'cleansed_by_hand';
    // A late "not reached" spaces the next attempt, yet one already on the line may still find the customer.
    return whyUnwanted(call, leads.get(call.leadId)) ?? (by && call.state === 'waiting' ? 'answered_late' : null);
  });
  await keepInScoreOrder(tx, kept, leads);
  await keepToCallingHours(tx, kept, leads);

  // A round that the robot began goes on, whoever asked for it.
  const hadCall = new Set(calls.map(({ leadId }) => leadId));
  const edited = new Set(events.filter(({ type }) => type === 'lead.edited').map(({ leadId }) => leadId));
  const isMidRound = ({ id }) =>
    resultBy.get(id) === ROBOT.kind || (hadCall.has(id) && (resultBy.has(id) || edited.has(id)));
  const waiting = leadsOf(events.filter(startsAWait)).filter(purposeOfCall);
  await queueCalls(tx, waiting.filter(isMidRound));
  await queueAutomaticCalls(
    tx,
    waiting.filter((lead) => !isMidRound(lead)),
  );
}

/** Runs before the rows move to the survivor, which may have a pending call of its own. */
export async function cancelAbsorbedCalls(tx, events) {
  const absorbed = events.map(({ data }) => ({ id: data.absorbedId }));
  await cancelCalls(tx, await lockOpenCalls(tx, idsOf(absorbed)), 'lead_moved');
}
