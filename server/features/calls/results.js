import { isOpen } from '../../../domain/lifecycle.js';
import { billedMinutes } from '../../../domain/packages.js';
import { whyUnwanted } from '../../../domain/robot.js';
import { idsOf, indexBy } from '../../platform/collections.js';
import { isAny, updateRows } from '../../platform/database/rows.js';
import { changeLeads } from '../leads/lead-batch.js';
import { toResponsible, toWatchers } from '../notices/audiences.js';
import { notify, push } from '../notices/notify.js';
import { recordUsage } from '../packages/usage.js';
import { callsChanged, cancelCalls, ROBOT } from './call-rows.js';
import { phonesOfCallee, stopCalling } from './do-not-call.js';
import { failCalls } from './failures.js';
import { applyFindings } from './findings.js';
import { queueCalls } from './queue.js';

/** Locks each report's lead and then its call, and leaves out the calls that have been reported on before. */
async function lockUnreported(batch, reports) {
  const leads = await batch.lockById(reports.map(({ call }) => call.leadId));
  const rows = await batch.tx
    .selectFrom('robotCalls')
    .selectAll()
    .where(isAny('id', idsOf(reports.map(({ call }) => call))))
    .where('durationSec', 'is', null)
    .orderBy('id')
    .forUpdate()
    .execute();
  const calls = indexBy(rows);
  return reports
    .filter(({ call }) => calls.has(call.id))
    .map((report) => ({
      ...report,
      call: calls.get(report.call.id),
      lead: leads.get(report.call.leadId),
      summary: report.transcriptSummary ?? null,
      durationSec: report.durationSec ?? 0,
    }));
}

/** Whatever became of the lead meanwhile, the call was made: its seat is freed and its minutes are billed. */
async function closeLines(tx, reports) {
  const lines = reports.map(({ call, durationSec }) => ({ id: call.id, durationSec }));
  await updateRows(tx, 'robotCalls', lines, ['durationSec', 'seatHeldUntil']);
  await recordUsage(
    tx,
    reports.map(({ call: { id, packageId }, durationSec }) => {
      return { id, packageId, kind: 'robot_call', minutes: billedMinutes(durationSec) };
    }),
  );
  callsChanged(
    tx,
    reports.map(({ call }) => call),
  );
}

/**
 * The "not reached" reports on calls that were asked for before the lead's first one came in. Only a provider's silence
 * puts two calls so close together, so they count as one attempt.
 */
async function findOverlaps(tx, reports) {
  const second = reports.filter(({ lead, result }) => result === 'unreachable' && lead.unreachableCount > 0);
  if (second.length === 0) return [];
  const earlier = await tx
    .selectFrom('robotCalls')
    .select(['leadId', 'finishedAt'])
    .where(isAny('leadId', idsOf(second.map(({ lead }) => lead))))
    .where('result', '=', 'unreachable')
    .execute();
  return second.filter(({ call }) =>
    earlier.some(({ leadId, finishedAt }) => leadId === call.leadId && finishedAt > call.requestedAt),
  );
}

async function applyResults(batch, reports) {
  const { tx, now } = batch;
  const overlaps = await findOverlaps(tx, reports);
  const finished = reports.map(({ call, result, summary }) => {
    return { id: call.id, state: 'finished', result, transcriptSummary: summary, finishedAt: now };
  });
  await updateRows(tx, 'robotCalls', finished, [
    'state',
    'result',
    'transcriptSummary',
    'finishedAt',
    'dueAt',
    'reason',
  ]);
  await applyFindings(
    batch,
    reports.filter((report) => !overlaps.includes(report)),
  );
  await queueCalls(
    tx,
    overlaps.map(({ lead }) => lead),
  );

  push(
    tx,
    reports.map(({ lead, result, summary }) => ({
      to: toWatchers(lead),
      type: 'robot.result',
      data: { leadId: lead.id, result, transcriptSummary: summary },
    })),
  );
  await notify(
    tx,
    reports
      .filter(({ lead }) => lead.storeId && !isOpen(lead))
      .map(({ lead, result }) => ({
        to: toResponsible(lead),
        type: 'robot.closed_lead',
        data: { leadId: lead.id, result },
      })),
  );
}

async function takeOnePerLead(batch, given) {
  const { tx } = batch;
  const reports = await lockUnreported(batch, given);
  const open = reports.filter(({ call }) => call.state !== 'finished');
  const callsOf = (chosen) => chosen.map(({ call }) => call);
  const wanted = open.filter(({ call, lead }) => !whyUnwanted(call, lead));

  await cancelCalls(tx, callsOf(open.filter((report) => !wanted.includes(report))), 'lead_moved');
  // A call that timed out in silence has been counted and tried again already.
  const failed = wanted.filter(({ call, result }) => result === 'failed' && call.result === 'pending');
  await failCalls(tx, callsOf(failed), 'provider');
  const stopped = reports.filter(({ doNotCall }) => doNotCall).flatMap(({ call, lead }) => phonesOfCallee(call, lead));
  await stopCalling(batch, stopped);
  await applyResults(
    batch,
    wanted.filter(({ result }) => result !== 'failed'),
  );
  await closeLines(tx, reports);
}

/** Takes providers' reports, each with its `call`. A result applies once, and only while its lead still awaits it. */
export async function takeRobotResults(tx, reports) {
  // Two reports on one lead apply in turn, each to the lead as the one before left it.
  for (let rest = reports; rest.length > 0;) {
    const first = new Set(new Map(rest.toReversed().map((report) => [report.call.leadId, report])).values());
    await changeLeads(tx, ROBOT, (batch) => takeOnePerLead(batch, [...first]));
    rest = rest.filter((report) => !first.has(report));
  }
}
