import { sql } from 'kysely';
import { after, HOUR } from '../../../../domain/calendar.js';
import { clock } from '../../../platform/clock.js';
import { groupBy, idsOf } from '../../../platform/collections.js';
import { mapPage, pageOf } from '../../../platform/database/paging.js';
import { findRow, updateRows, whereGiven } from '../../../platform/database/rows.js';
import { conflict, found } from '../../../platform/errors.js';
import { newId } from '../../../platform/ids.js';
import { retryDelayMs } from '../../../platform/outbound.js';
import { wakeJob } from '../../../platform/scheduler.js';
import { sendingJobs } from '../../../platform/sending-jobs.js';
import { loadIntegrations } from '../integrations.js';
import { storable } from '../storable.js';
import { DELIVERY_JOB, payloadOf, RETRIED_FOR_MS, webhookIdOf } from './outbox.js';
import { FEWEST_IN_FLIGHT, notePace, slotsOf } from './pace.js';

// Longer than a post may take. If the process dies meanwhile, the delivery falls due again after this.
const LEASE_MS = 15_000;
const KEPT_ATTEMPTS = 20;
const KEPT_REPLY_LENGTH = 300;

const attemptOf = ({ status, reply }) => ({
  at: clock.now(),
  status,
  reply: storable(reply.slice(0, KEPT_REPLY_LENGTH)),
});

const requestFor = ({ webhookUrl, webhookSecret }, id, message) => ({
  url: webhookUrl,
  secret: webhookSecret,
  id,
  payload: payloadOf(message),
});

/** Each receiver has slots of its own, so a dead one delays no other. Only a lead's oldest pending delivery may go. */
async function claim(tx) {
  const { byId } = await loadIntegrations(tx);
  const receivers = [...byId.values()].filter(({ webhookUrl, paused }) => webhookUrl && !paused);
  if (receivers.length === 0) return { requests: [] };

  const [now, ids] = [clock.now(), idsOf(receivers)];
  const { rows } = await sql`
    update webhook_deliveries set is_sending = true, due_at = ${after(now, LEASE_MS)} where id = any(array(
      select due.id from (
        select id, allowed - (
          select count(*) from webhook_deliveries where is_sending and integration_id = receivers.id and due_at > ${now}
        ) as slots
        from unnest(${ids}::uuid[], ${ids.map(slotsOf)}::int[]) as receivers (id, allowed)
      ) as receiver, lateral (
        select id from webhook_deliveries as delivery
        where integration_id = receiver.id and state = 'pending' and due_at <= ${now} and not exists (
          select from webhook_deliveries as earlier
          where earlier.lead_id = delivery.lead_id and earlier.integration_id = delivery.integration_id
            and earlier.state = 'pending' and earlier.id < delivery.id
          -- Keeps this an index look-up for each row, where the planner would otherwise join the whole backlog.
          offset 0
        )
        order by due_at, id limit greatest(receiver.slots, 0) for update skip locked
      ) as due
    )) returning *`.execute(tx);
  return {
    requests: rows.map((delivery) => ({
      ...requestFor(byId.get(delivery.integrationId), webhookIdOf(delivery), delivery),
      delivery,
    })),
    isBacklogged: rows.length >= FEWEST_IN_FLIGHT,
  };
}

function afterAttempt({ request: { delivery }, ...answer }) {
  const attemptCount = delivery.attemptCount + 1;
  const attempt = attemptOf(answer);
  const state = answer.ok ? 'delivered' : attempt.at >= delivery.giveUpAt ? 'failed' : 'pending';
  return {
    id: delivery.id,
    state,
    isSending: false,
    attemptCount,
    dueAt: state === 'pending' ? after(attempt.at, retryDelayMs(attemptCount, HOUR)) : null,
    attempts: [attempt, ...(delivery.attempts ?? [])].slice(0, KEPT_ATTEMPTS),
  };
}

async function record(tx, outcomes) {
  for (const [id, answers] of groupBy(outcomes, ({ request }) => request.delivery.integrationId)) notePace(id, answers);
  const deliveries = outcomes.map(afterAttempt);
  await updateRows(tx, 'webhookDeliveries', deliveries, ['state', 'isSending', 'attemptCount', 'dueAt', 'attempts']);
  wakeJob(tx, DELIVERY_JOB);

  const retried = idsOf(deliveries.filter(({ state }) => state === 'pending'));
  if (retried.length === 0) return;
  // What waits behind a retry is put off with it, so that claiming need not look past it again and again.
  await sql`
    update webhook_deliveries as later set due_at = head.due_at from webhook_deliveries as head
    where head.id = any(${retried}) and later.lead_id = head.lead_id and later.id > head.id
      and later.state = 'pending' and later.integration_id = head.integration_id`.execute(tx);
}

export const webhookJobs = sendingJobs({ name: DELIVERY_JOB, everyMs: 500, claim, record });

async function receiverOf(db, integrationId) {
  const integration = found((await loadIntegrations(db)).byId.get(integrationId), 'integration');
  if (!integration.webhookUrl) throw conflict('no_webhook', 'Give this integration a webhook address first');
  return integration;
}

export async function sendTestWebhook({ db, outbound }, integrationId) {
  const message = { type: 'test', at: clock.now(), leadId: null, externalId: null, status: null, storeId: null };
  const answer = await outbound.postSigned(requestFor(await receiverOf(db, integrationId), `msg_${newId()}`, message));
  return { ok: answer.ok, ...attemptOf(answer) };
}

const present = (row) => {
  const { id, integrationId, leadId, state, dueAt, attemptCount, attempts } = row;
  return { id, integrationId, leadId, state, dueAt, attemptCount, attempts: attempts ?? [], payload: payloadOf(row) };
};

export async function listDeliveries(db, integrationId, { state, ...page }) {
  const deliveries = db.selectFrom('webhookDeliveries').selectAll().where('state', 'is not', null);
  return mapPage(await pageOf(whereGiven(deliveries, { integrationId, state }), page, { by: ['id'] }), present);
}

/** Makes the integration's deliveries that `chosen(query)` picks due now, except those that are on their way. */
async function sendNow(tx, integrationId, chosen) {
  await receiverOf(tx, integrationId);
  const now = clock.now();
  const idle = tx
    .updateTable('webhookDeliveries')
    .set({ state: 'pending', dueAt: now, giveUpAt: after(now, RETRIED_FOR_MS) })
    .where('integrationId', '=', integrationId)
    .where('isSending', '=', false);
  wakeJob(tx, DELIVERY_JOB);
  return Number((await chosen(idle).executeTakeFirst()).numUpdatedRows);
}

/** The lead's other pending deliveries go too, since they must keep their order. */
export async function resendDelivery(tx, id) {
  const { integrationId, leadId } = found(await findRow(tx, 'webhookDeliveries', id), 'delivery');
  await sendNow(tx, integrationId, (query) =>
    query.where(sql`(id = ${id} or (lead_id = ${leadId} and state = 'pending'))`),
  );
  return present(await findRow(tx, 'webhookDeliveries', id));
}

/** For a receiver that is back: everything that has failed or waits for a retry goes now. */
export async function resendUndelivered(tx, integrationId) {
  return { resent: await sendNow(tx, integrationId, (query) => query.where('state', 'in', ['pending', 'failed'])) };
}
