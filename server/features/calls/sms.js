import { after, MINUTE } from '../../../domain/calendar.js';
import { smsLeft } from '../../../domain/packages.js';
import { clock } from '../../platform/clock.js';
import { idsOf } from '../../platform/collections.js';
import { insertRow, isAny, lockRow, updateRows } from '../../platform/database/rows.js';
import { recordEvents, SYSTEM } from '../../platform/events.js';
import { newId } from '../../platform/ids.js';
import { claim, wakeJob } from '../../platform/scheduler.js';
import { sendingJobs } from '../../platform/sending-jobs.js';
import { toWatchers } from '../notices/audiences.js';
import { pushRefresh } from '../notices/notify.js';
import { noPackage, requirePackages } from '../packages/in-service.js';
import { loadProviders, noteProviderHealth, providerRequest } from '../packages/providers.js';
import { recordUsage } from '../packages/usage.js';
import { lookUpDoNotCall, refusalOfBar } from './do-not-call.js';
import { nextTryAt } from './failures.js';
import { SENDING_LEASE_MS } from './placing.js';

const SEND_MESSAGES = 'send-sms';
const BATCH_SIZE = 100;
/** With growing gaps, about an hour. */
const TRIES = 18;
const LONGEST_GAP_MS = 5 * MINUTE;
const FORGOTTEN = { phone: null, text: null, dueAt: null };

/** The lock makes simultaneous senders count in turn, so the last SMS is drawn once. */
async function lockPackageWithSms(tx, storeId) {
  for (const { id } of await requirePackages(tx, 'sms', storeId)) {
    if (smsLeft(await lockRow(tx, 'packages', id)) > 0) return id;
  }
  throw noPackage('sms');
}

/** Draws one SMS on the store's package and sends it after the commit. `about` says on the timeline what it was for. */
export async function sendSms(tx, actor, { lead, text, about, storeId = lead.storeId }) {
  const packageId = await lockPackageWithSms(tx, storeId);
  if (!lead.phone) throw refusalOfBar('no_phone');
  const { id: leadId, phone, otherPhones = [], ownerId } = lead;
  const isListed = await lookUpDoNotCall(tx, [{ phone, otherPhones }]);
  if (isListed({ phone, otherPhones })) throw refusalOfBar('do_not_call');

  const message = { id: newId(), leadId, storeId, packageId, about, phone, text };
  await insertRow(tx, 'smsMessages', { ...message, state: 'waiting', dueAt: clock.now() });
  await recordUsage(tx, [{ id: message.id, packageId, kind: 'sms', sms: 1 }]);
  await recordEvents(tx, [{ type: 'sms.sent', actor, leadId, storeId, ownerId, data: { about } }]);
  wakeJob(tx, SEND_MESSAGES);
  return { id: message.id };
}

/** An SMS that never arrived goes back to its package, and the timeline says so. */
async function failMessages(tx, ids) {
  if (ids.length === 0) return;
  const failed = await tx
    .updateTable('smsMessages')
    .set({ state: 'failed', ...FORGOTTEN })
    .where(isAny('id', ids))
    .where('state', '!=', 'failed')
    .returningAll()
    .execute();
  await recordUsage(
    tx,
    failed.map(({ packageId }) => ({ id: newId(), packageId, kind: 'sms_refund', sms: -1 })),
  );
  await recordEvents(
    tx,
    failed.map(({ leadId, storeId, about }) => ({
      type: 'sms.failed',
      actor: SYSTEM,
      leadId,
      storeId,
      data: { about },
    })),
  );
  pushRefresh(tx, failed.flatMap(toWatchers));
}

export const takeSmsResults = (tx, reports) =>
  failMessages(tx, idsOf(reports.filter(({ result }) => result === 'failed').map(({ call }) => call)));

export async function withdrawMessages(tx, leadIds) {
  const waiting = tx.selectFrom('smsMessages').select('id').where('state', '=', 'waiting');
  await failMessages(tx, idsOf(await waiting.where(isAny('leadId', leadIds)).execute()));
}

async function claimMessages(tx, { config }) {
  const due = await claim(tx.selectFrom('smsMessages').selectAll().where('dueAt', '<=', clock.now()), BATCH_SIZE);
  if (due.length === 0) return { requests: [], hasMore: false };
  const leased = due.map(({ id }) => ({ id, dueAt: after(clock.now(), SENDING_LEASE_MS) }));
  await updateRows(tx, 'smsMessages', leased, ['dueAt']);
  const providers = await loadProviders(
    tx,
    due.map(({ packageId }) => packageId),
  );
  const requests = due.map(({ id, packageId, phone, text, refusals }) => ({
    ...providerRequest(config, providers.get(packageId), 'sms.send', id, { phone, text }),
    tries: refusals + 1,
  }));
  return { requests, hasMore: due.length === BATCH_SIZE };
}

async function recordAnswers(tx, outcomes) {
  for (const { request, ok } of outcomes) {
    const { id, tries } = request;
    const message = tx.updateTable('smsMessages').where('id', '=', id).where('state', '=', 'waiting');
    if (ok) await message.set({ state: 'sent', ...FORGOTTEN }).execute();
    else if (tries < TRIES) await message.set({ refusals: tries, dueAt: nextTryAt(tries, LONGEST_GAP_MS) }).execute();
    else await failMessages(tx, [id]);
  }
  await noteProviderHealth(tx, outcomes);
}

export const sendMessages = sendingJobs({
  name: SEND_MESSAGES,
  everyMs: 1000,
  claim: claimMessages,
  record: recordAnswers,
});
