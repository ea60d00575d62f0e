import { sql } from 'kysely';
import { after, MINUTE } from '../../../domain/calendar.js';
import { minutesLeft } from '../../../domain/packages.js';
import { whyUnwanted } from '../../../domain/robot.js';
import { clock } from '../../platform/clock.js';
import { idsOf, indexBy } from '../../platform/collections.js';
import { isAny, updateRow, updateRows } from '../../platform/database/rows.js';
import { lockName } from '../../platform/database/transaction.js';
import { claim } from '../../platform/scheduler.js';
import { sendingJobs } from '../../platform/sending-jobs.js';
import { loadNetwork } from '../accounts/network.js';
import { placeOf } from '../leads/lead-rows.js';
import { isOnDoNotCallList } from '../leads/queries.js';
import { toWatchers } from '../notices/audiences.js';
import { pushRefresh } from '../notices/notify.js';
import { packagesInService } from '../packages/in-service.js';
import { noteProviderHealth, providerRequest } from '../packages/providers.js';
import { loadRulebook } from '../rules/rulebook.js';
import { callsChanged, isReady, PLACE_CALLS, placeOfCall } from './call-rows.js';
import { createTimetable } from './calling-hours.js';
import { failCalls, nextTryAt } from './failures.js';
import { cancelUnwanted } from './queue.js';

const BATCH_SIZE = 500;
/** Longer than a request may take. If the process dies meanwhile, the call is sent again under the same id. */
export const SENDING_LEASE_MS = 15_000;

/** Readies the calls whose wait or lease has ended, and fails those that the provider left in silence. */
async function advanceDueCalls(tx) {
  const query = tx.selectFrom('robotCalls').selectAll().where('dueAt', '<=', clock.now());
  const due = await claim(query.orderBy('dueAt').orderBy('score', 'desc'), BATCH_SIZE);
  const ready = due.filter(({ state }) => state !== 'calling').map(({ id }) => ({ id, state: 'waiting' }));
  await updateRows(tx, 'robotCalls', ready, ['state', 'dueAt', 'reason', 'seatHeldUntil']);
  await failCalls(
    tx,
    due.filter(({ state }) => state === 'calling'),
    'silence',
  );
  return due.length === BATCH_SIZE;
}

function packagesWithWork(tx, inService) {
  const seatsTaken = sql`(select count(*) from robot_calls where package_id = packages.id and seat_held_until > ${clock.now()})`;
  // A scalar subquery with a limit, which unlike `exists` the planner cannot turn into a pass over the whole queue.
  const hasWork = sql`(select true from robot_calls
    where ${isReady} and ${placeOfCall} = coalesce(packages.store_id::text, 'pool') order by score desc limit 1)`;
  return tx
    .selectFrom('packages')
    .selectAll()
    .select(seatsTaken.as('seatsTaken'))
    .where(isAny('id', idsOf(inService)))
    .where(hasWork)
    .orderBy('failures')
    .orderBy('validTo')
    .execute();
}

/** Each call on the line needs a seat and at least a minute. A provider that is down gets one call now and then. */
function roomOf(provider, now) {
  const room = Math.min(Math.min(provider.seats, minutesLeft(provider)) - provider.seatsTaken, BATCH_SIZE);
  if (!provider.downSince) return room;
  return provider.probeAt > now ? 0 : Math.min(room, 1);
}

async function claimBest(tx, provider, limit) {
  const ready = tx.selectFrom('robotCalls').selectAll().where(isReady).where(placeOfCall, '=', placeOf(provider));
  const calls = await claim(ready.orderBy('score', 'desc').orderBy('id'), limit);
  const leads = await tx
    .selectFrom('leads')
    .select(['id', 'storeId', 'ownerId', 'sourceId', 'status', 'name', 'phone', 'model', 'consent', 'region'])
    .select(['recalledFrom', isOnDoNotCallList.as('doNotCall')])
    .where(
      isAny(
        'id',
        calls.map(({ leadId }) => leadId),
      ),
    )
    .execute();
  const leadsById = indexBy(leads);
  // A lead that has just been merged away has no row, and so awaits no call.
  return calls.map((call) => ({ ...call, lead: leadsById.get(call.leadId) ?? {} }));
}

/** The best calls that may go out now. Those passed over on the way are cancelled, or wait for the calling hours. */
async function takeCallable(tx, provider, room, waitOf) {
  const isCallable = (call) => !whyUnwanted(call, call.lead) && !waitOf(call.lead).dueAt;
  const best = await claimBest(tx, provider, room);
  if (best.every(isCallable)) return { calls: best, hasMore: best.length === BATCH_SIZE };

  // At closing time the whole queue must step aside, so it is looked at a batch at a time.
  const batch = await claimBest(tx, provider, BATCH_SIZE);
  const wanted = await cancelUnwanted(tx, batch, (call) => whyUnwanted(call, call.lead));
  const closed = wanted.map(({ id, storeId, lead }) => ({ id, storeId, ...waitOf(lead) })).filter(({ dueAt }) => dueAt);
  await updateRows(tx, 'robotCalls', closed, ['dueAt', 'reason']);
  callsChanged(tx, closed);
  return { calls: wanted.filter(isCallable).slice(0, room), hasMore: batch.length === BATCH_SIZE };
}

async function startSending(tx, config, provider, calls) {
  if (calls.length === 0) return [];
  const leaseEnds = after(clock.now(), SENDING_LEASE_MS);
  const sending = { state: 'sending', packageId: provider.id, dueAt: leaseEnds, seatHeldUntil: leaseEnds };
  const rows = calls.map(({ id, lead }) => ({ id, dialled: lead.phone, ...sending }));
  await updateRows(tx, 'robotCalls', rows, ['dialled', ...Object.keys(sending)]);
  if (provider.downSince) await updateRow(tx, 'packages', provider.id, { probeAt: leaseEnds });
  pushRefresh(
    tx,
    calls.flatMap(({ lead }) => toWatchers(lead)),
  );
  return calls.map(({ id, purpose, lead: { phone, name, model } }) =>
    providerRequest(config, provider, 'robot.call', id, { purpose, phone, name, model }),
  );
}

async function claimCalls(tx, { config }) {
  // Seats are counted and taken by one process at a time.
  await lockName(tx, PLACE_CALLS);
  // Best score first holds only once all that is due has joined the queue.
  if (await advanceDueCalls(tx)) return { requests: [], hasMore: true };
  const inService = [...(await packagesInService(tx, 'robot')).values()].flat();
  const providers = inService.length > 0 ? await packagesWithWork(tx, inService) : [];
  const free = providers.filter((provider) => roomOf(provider, clock.now()) > 0);
  const rules = free.length > 0 && (await loadRulebook(tx));
  const claimed = { requests: [], hasMore: false };
  if (!rules || rules.settings.robotPaused) return claimed;

  const waitOf = createTimetable(rules, clock.now());
  for (const provider of free) {
    const { calls, hasMore } = await takeCallable(tx, provider, roomOf(provider, clock.now()), waitOf);
    claimed.requests.push(...(await startSending(tx, config, provider, calls)));
    claimed.hasMore ||= hasMore;
  }
  return claimed;
}

async function recordAnswers(tx, outcomes) {
  const accepted = new Set(outcomes.filter(({ ok }) => ok).map(({ request }) => request.id));
  const timeoutAt = after(clock.now(), (await loadNetwork(tx)).settings.callTimeoutMinutes * MINUTE);
  // A quick result or a cancellation may have come first.
  const calls = await tx
    .selectFrom('robotCalls')
    .select(['id', 'storeId', 'refusals'])
    .where(
      isAny(
        'id',
        outcomes.map(({ request }) => request.id),
      ),
    )
    .where('state', '=', 'sending')
    .orderBy('id')
    .forUpdate()
    .execute();

  const answered = calls.map((call) =>
    accepted.has(call.id)
      ? { ...call, state: 'calling', refusals: 0, dueAt: timeoutAt, seatHeldUntil: timeoutAt }
      : {
          ...call,
          state: 'waiting',
          refusals: call.refusals + 1,
          dueAt: nextTryAt(call.refusals + 1),
          reason: 'provider',
        },
  );
  await updateRows(tx, 'robotCalls', answered, ['state', 'refusals', 'dueAt', 'reason', 'seatHeldUntil']);
  callsChanged(
    tx,
    answered.filter(({ state }) => state === 'waiting'),
  );
  await noteProviderHealth(tx, outcomes);
}

export const placeCalls = sendingJobs({ name: PLACE_CALLS, everyMs: 500, claim: claimCalls, record: recordAnswers });
