import { sql } from 'kysely';
import { after } from '../../../domain/calendar.js';
import { isCalledUnasked } from '../../../domain/robot.js';
import { clock } from '../../platform/clock.js';
import { idsOf } from '../../platform/collections.js';
import { isAny, updateRow, whereGiven } from '../../platform/database/rows.js';
import { lockName, transact } from '../../platform/database/transaction.js';
import { wakeJob } from '../../platform/scheduler.js';
import { isOnDoNotCallList } from '../leads/queries.js';
import { packagesInService } from '../packages/in-service.js';
import { loadRulebook } from '../rules/rulebook.js';
import { hasCall, isPending, PLACE_CALLS } from './call-rows.js';
import { queueCalls } from './queue.js';

const BATCH_SIZE = 5000;
// A lead that was being saved while the package was, and so missed it, is found by a later look.
const KEEP_LOOKING_MS = 10_000;

const isDealtWith = hasCall(
  sql`${isPending} or (reason in ('gave_up', 'by_person') and finished_at >= leads.status_since)`,
);

function uncalledLeads(tx, { settings, sources }, storeId) {
  const calledSources = idsOf([...sources.values()].filter(isCalledUnasked));
  return whereGiven(tx.selectFrom('leads'), { storeId })
    .select(['id', 'storeId', 'sourceId', 'status', 'score', 'phone', 'otherPhones', 'consent', 'region'])
    .select(['recalledFrom', 'unreachableCount', 'updatedAt'])
    .where(isAny('status', settings.autoVerifyRecalls ? ['cleansing', 'recalled'] : ['cleansing']))
    .where(sql`(status = 'recalled' or ${isAny('sourceId', calledSources)})`)
    .where(sql`phone is not null and consent and not ${isOnDoNotCallList} and not ${isDealtWith}`)
    .orderBy('score', 'desc')
    .limit(BATCH_SIZE)
    .execute();
}

async function catchUp(tx) {
  const inService = [...(await packagesInService(tx, 'robot')).values()].flat();
  if (inService.length === 0) return false;
  await lockName(tx, 'catch-up-calls');
  const behind = await tx
    .selectFrom('packages')
    .select(['id', 'storeId', 'catchUpUntil'])
    .where(isAny('id', idsOf(inService)))
    .where(sql`(catch_up_until is null or catch_up_until > ${clock.now()})`)
    .execute();

  const rules = await loadRulebook(tx);
  for (const { id, storeId, catchUpUntil } of behind) {
    const leads = await uncalledLeads(tx, rules, storeId);
    await queueCalls(tx, leads);
    if (leads.length === BATCH_SIZE) return true;
    if (!catchUpUntil) await updateRow(tx, 'packages', id, { catchUpUntil: after(clock.now(), KEEP_LOOKING_MS) });
  }
  return false;
}

/** Queues the leads that waited with no package, once one comes into service. */
export const catchUpCalls = { name: 'catch-up-calls', everyMs: 4000, run: ({ db }) => transact(db, catchUp) };

const callsMoreLeads = ({ table, before, after: now }) =>
  (table === 'settings' && now.autoVerifyRecalls && !before.autoVerifyRecalls) ||
  (table === 'sources' && before && now && isCalledUnasked(now) && !isCalledUnasked(before));

/** Ends the waits that have the reason, so that those calls are judged afresh. */
async function endWaits(tx, reason, filters = {}) {
  await whereGiven(tx.updateTable('robotCalls'), { state: 'waiting', reason, ...filters })
    .where('dueAt', 'is not', null)
    .set({ dueAt: null, reason: null })
    .execute();
  wakeJob(tx, PLACE_CALLS);
}

/** A change of hours, time zones, packages or sources may let waiting leads be called. */
export async function followConfiguration(tx, events) {
  const changes = events.map(({ data }) => data);
  if (changes.some(({ table }) => ['settings', 'stores', 'dispatchRules'].includes(table))) await endWaits(tx, 'hours');
  if (changes.some(callsMoreLeads)) await tx.updateTable('packages').set({ catchUpUntil: null }).execute();

  const packages = changes.filter(({ table }) => table === 'packages');
  for (const { after: bought } of packages) await endWaits(tx, 'provider', { storeId: bought.storeId });
  if (packages.length > 0 || changes.some(callsMoreLeads)) wakeJob(tx, catchUpCalls.name);
}

export async function resumeAfterOutage(tx, events) {
  for (const { storeId } of events) await endWaits(tx, 'provider', { storeId });
}
