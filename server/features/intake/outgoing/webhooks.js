import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { after, HOUR } from '../../../../domain/calendar.js';
import { clock } from '../../../platform/clock.js';
import { pageOf } from '../../../platform/database/paging.js';
import { lockRow, updateRow, updateRows, whereGiven } from '../../../platform/database/rows.js';
import { transact } from '../../../platform/database/transaction.js';
import { conflict, found } from '../../../platform/errors.js';
import { newId } from '../../../platform/ids.js';
import { retryDelayMs } from '../../../platform/outbound.js';
import { wakeJob } from '../../../platform/scheduler.js';
import { loadIntegrations } from '../integrations.js';
import { onePer } from '../sharing.js';
import { storable } from '../storable.js';
import { DELIVERY_JOB, payloadOf, RETRIED_FOR_MS, webhookIdOf } from './outbox.js';

const IN_FLIGHT_EACH = 32;
// Longer than a post may take. If the process dies meanwhile, the delivery falls due again after this.
const LEASE_MS = 15_000;
const LOOK_AGAIN_MS = 100;
const KEPT_ATTEMPTS = 20;
const KEPT_REPLY_LENGTH = 300;

/** This process's posts: the deliveries on their way, and those whose answer is not yet recorded. */
const trafficOf = onePer(() => ({ inFlight: new Set(), answered: [], onAnswer: null }));

const attemptOf = ({ status, reply }) => ({
  at: clock.now(),
  status,
  reply: storable(reply.slice(0, KEPT_REPLY_LENGTH)),
});

/** Leases each receiver's due deliveries, up to its free slots. Only a lead's oldest pending delivery may go. */
async function lease(db, receivers, inFlight) {
  const slots = receivers.map(
    ({ id }) => IN_FLIGHT_EACH - [...inFlight].filter(({ integrationId }) => integrationId === id).length,
  );
  const now = clock.now();
  const { rows } = await sql`
    update webhook_deliveries set due_at = ${after(now, LEASE_MS)} where id = any(array(
      select due.id from unnest(${receivers.map(({ id }) => id)}::uuid[], ${slots}::int[]) as receiver (id, slots), lateral (
        select id from webhook_deliveries as delivery
        where integration_id = receiver.id and state = 'pending' and due_at <= ${now} and not exists (
          select from webhook_deliveries as earlier
          where earlier.lead_id = delivery.lead_id and earlier.integration_id = delivery.integration_id
            and earlier.state = 'pending' and earlier.id < delivery.id
        )
        order by due_at, id limit receiver.slots for update skip locked
      ) as due
    )) returning *`.execute(db);
  return rows;
}

function afterAttempt(delivery, answer) {
  const attemptCount = delivery.attemptCount + 1;
  const attempt = attemptOf(answer);
  const state = answer.ok ? 'delivered' : attempt.at >= delivery.giveUpAt ? 'failed' : 'pending';
  return {
    ...delivery,
    state,
    attemptCount,
    dueAt: state === 'pending' ? after(attempt.at, retryDelayMs(attemptCount, HOUR)) : null,
    attempts: [attempt, ...(delivery.attempts ?? [])].slice(0, KEPT_ATTEMPTS),
  };
}

async function record(tx, deliveries) {
  await updateRows(tx, 'webhookDeliveries', deliveries, ['state', 'attemptCount', 'dueAt', 'attempts']);
  const retried = deliveries.filter(({ state }) => state === 'pending').map(({ id }) => id);
  if (retried.length === 0) return;
  // What waits behind a retry is put off with it, so that leasing need not look past it again and again.
  await sql`
    update webhook_deliveries as later set due_at = head.due_at from webhook_deliveries as head
    where head.id = any(${retried}) and later.lead_id = head.lead_id and later.id > head.id
      and later.state = 'pending' and later.integration_id = head.integration_id`.execute(tx);
}

const post = (outbound, { webhookUrl, webhookSecret }, id, message) =>
  outbound.postSigned({ url: webhookUrl, secret: webhookSecret, id, payload: payloadOf(message) });

/** A run never waits for a post to end. It records what has been answered and fills the free slots of each receiver. */
export const deliverWebhooks = {
  name: DELIVERY_JOB,
  everyMs: 500,
  async run({ db, outbound }) {
    const traffic = trafficOf(db);
    const answered = traffic.answered.splice(0);
    if (answered.length > 0) await transact(db, (tx) => record(tx, answered));

    const { byId } = await loadIntegrations(db);
    const receivers = [...byId.values()].filter(({ webhookUrl, paused }) => webhookUrl && !paused);
    for (const delivery of receivers.length > 0 ? await lease(db, receivers, traffic.inFlight) : []) {
      traffic.inFlight.add(delivery);
      post(outbound, byId.get(delivery.integrationId), webhookIdOf(delivery), delivery).then((answer) => {
        traffic.inFlight.delete(delivery);
        traffic.answered.push(afterAttempt(delivery, answer));
        traffic.onAnswer?.();
      });
    }

    if (traffic.answered.length > 0) return true;
    if (traffic.inFlight.size === 0) return false;
    await Promise.race([new Promise((resolve) => (traffic.onAnswer = resolve)), sleep(LOOK_AGAIN_MS)]);
    return true;
  },
};

async function receiverOf(db, integrationId) {
  const integration = found((await loadIntegrations(db)).byId.get(integrationId), 'integration');
  if (!integration.webhookUrl) throw conflict('no_webhook', 'Give this integration a webhook address first');
  return integration;
}

export async function sendTestWebhook({ db, outbound }, integrationId) {
  const message = { type: 'test', at: clock.now(), leadId: null, externalId: null, status: null, storeId: null };
  const answer = await post(outbound, await receiverOf(db, integrationId), `msg_${newId()}`, message);
  return { ok: answer.ok, ...attemptOf(answer) };
}

const present = (row) => {
  const { id, integrationId, leadId, state, dueAt, attemptCount, attempts } = row;
  return { id, integrationId, leadId, state, dueAt, attemptCount, attempts: attempts ?? [], payload: payloadOf(row) };
};

export async function listDeliveries(db, integrationId, { state, ...page }) {
  const deliveries = db.selectFrom('webhookDeliveries').selectAll().where('state', 'is not', null);
  const { items, nextCursor } = await pageOf(whereGiven(deliveries, { integrationId, state }), page, { by: ['id'] });
  return { items: items.map(present), nextCursor };
}

const dueNow = () => ({ state: 'pending', dueAt: clock.now(), giveUpAt: after(clock.now(), RETRIED_FOR_MS) });

export async function resendDelivery(tx, id) {
  const delivery = found(await lockRow(tx, 'webhookDeliveries', id), 'delivery');
  await receiverOf(tx, delivery.integrationId);
  // The lead's other pending deliveries were put off together with this one, and go with it now.
  await tx
    .updateTable('webhookDeliveries')
    .set({ dueAt: clock.now() })
    .where('leadId', '=', delivery.leadId)
    .where('integrationId', '=', delivery.integrationId)
    .where('state', '=', 'pending')
    .execute();
  wakeJob(tx, DELIVERY_JOB);
  return present(await updateRow(tx, 'webhookDeliveries', id, dueNow()));
}

/** For a receiver that is back: everything that has failed or waits for a retry goes now. */
export async function resendUndelivered(tx, integrationId) {
  await receiverOf(tx, integrationId);
  const { numUpdatedRows } = await tx
    .updateTable('webhookDeliveries')
    .set(dueNow())
    .where('integrationId', '=', integrationId)
    .where('state', 'in', ['pending', 'failed'])
    .executeTakeFirst();
  wakeJob(tx, DELIVERY_JOB);
  return { resent: Number(numUpdatedRows) };
}
