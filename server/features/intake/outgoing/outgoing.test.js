import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Webhook } from 'standardwebhooks';
import { DAY } from '../../../../domain/calendar.js';
import { clock } from '../../../platform/clock.js';
import { transact } from '../../../platform/database/transaction.js';
import { createOutbound } from '../../../platform/outbound.js';
import { POSTGRES_URL } from '../../../testing/database.js';
import { openReceiver } from '../../../testing/receiver.js';
import { eventually } from '../../../testing/waiting.js';
import { newPhone, worldForFile } from '../../../testing/world.js';
import { senderOf, submitLeads } from '../submissions.js';
import { FEWEST_IN_FLIGHT, notePace, slotsOf } from './pace.js';

const world = await worldForFile({ live: true });
const { admin } = world;
const store = await world.addStore();

const answerWith = (status, body, headers) => (response) => response.writeHead(status, headers).end(body);
const typesOf = (messages) => messages.map(({ type }) => type);
const payloadsOf = ({ requests }) => requests.map(({ payload }) => payload);
const deliveriesOf = (system) => admin.list(`/integrations/${system.id}/deliveries`);
const report = (system, body) => system.send('POST', '/intake/leads/a1/events', body);

async function sendLead(system, phone = newPhone()) {
  const { results } = await system.post('/intake/leads', { externalId: 'a1', phone, region: store.region });
  return results[0].leadId;
}

const dispatch = (leadId) => admin.post('/leads/cleanse', { leadIds: [leadId], result: 'reachable_interested' });

async function listeningSystem(fields) {
  const receiver = await openReceiver();
  return [await world.addIntegration({ webhookUrl: receiver.url, ...fields }), receiver];
}

test('a sender follows its lead to the sale by signed webhooks, by the feed and by its id', async () => {
  const [system, receiver] = await listeningSystem({ canUpdate: true });
  const leadId = await sendLead(system);
  await dispatch(leadId);
  await report(system, { type: 'follow_up', note: 'Called' });
  await report(system, { type: 'converted' });

  await eventually(() => receiver.requests.length === 5);
  const payloads = receiver.requests.map(({ body, headers }) =>
    new Webhook(system.webhookSecret).verify(body, headers),
  );
  const told = (type, status, storeId) => [type, { leadId, externalId: 'a1', status, storeId }];
  assert.deepEqual(
    payloads.map(({ type, data }) => [type, data]),
    [
      told('lead.created', 'cleansing', null),
      told('lead.cleansed', 'valid', null),
      told('lead.dispatched', 'valid', store.id),
      told('lead.followed_up', 'following', store.id),
      told('lead.converted', 'converted', store.id),
    ],
  );

  const start = await system.get('/intake/events?limit=2');
  const rest = await system.get(`/intake/events?cursor=${start.nextCursor}`);
  assert.deepEqual(
    [...start.items, ...rest.items].map(({ id: _id, ...payload }) => payload),
    payloads,
  );
  assert.deepEqual(await system.get(`/intake/events?cursor=${rest.nextCursor}`), {
    items: [],
    nextCursor: rest.nextCursor,
  });
  assert.equal((await system.get('/intake/leads/a1')).status, 'converted');
});

test('a reported sale counts from when the sender says that it happened', async () => {
  const system = await world.addIntegration({ canUpdate: true });
  const leadId = await sendLead(system);
  await dispatch(leadId);
  const at = new Date(clock.now() - DAY).toISOString();
  assert.equal((await report(system, { type: 'follow_up', at: null })).status, 200);
  await report(system, { type: 'converted', at });
  const timeline = await admin.list(`/leads/${leadId}/timeline`);
  assert.equal(timeline.find(({ type }) => type === 'lead.converted').at, at);
});

test('a later sender hears only of what follows its submission, and may not close the lead', async () => {
  const [first, later, reader] = await Promise.all(
    [true, true, false].map((canUpdate) => world.addIntegration({ canUpdate })),
  );
  const phone = newPhone();
  const leadId = await sendLead(first, phone);
  assert.equal((await report(first, { type: 'converted' })).status, 409);
  await dispatch(leadId);
  for (const system of [later, reader]) await sendLead(system, phone);

  assert.equal((await report(reader, { type: 'follow_up' })).status, 403);
  assert.equal((await report(later, { type: 'lost' })).status, 403);
  assert.equal((await report(later, { type: 'follow_up' })).status, 200);
  const { body } = await report(first, { type: 'recall', reason: 'Complaint' });
  assert.deepEqual([body.status, body.storeId], ['recalled', null]);
  await report(first, { type: 'lost' });
  assert.deepEqual(typesOf(await later.list('/intake/events')), ['lead.followed_up', 'lead.recalled', 'lead.lost']);
});

test("when its lead merges into a store's own, the sender follows the survivor", async () => {
  const [system, phone] = [await world.addIntegration(), newPhone()];
  const absorbedId = await sendLead(system, phone);
  const survivor = await world.addLead(store.consultant, { phone });
  await dispatch(absorbedId);
  assert.equal((await system.get('/intake/leads/a1')).leadId, survivor.id);
  const events = await system.list('/intake/events');
  assert.deepEqual(typesOf(events), ['lead.created', 'lead.cleansed', 'lead.dispatched']);
  assert.equal(events.at(-1).data.leadId, survivor.id);
});

test('a failed webhook is retried under its id, and holds back only the later ones of its lead', async () => {
  const [system, receiver] = await listeningSystem();
  receiver.respond = answerWith(500, 'Down');
  await dispatch(await sendLead(system));
  await eventually(async () => (await deliveriesOf(system)).at(-1).attempts[0]?.reply === 'Down');
  assert.equal((await admin.get(`/integrations/${system.id}`)).isWebhookFailing, true);

  receiver.respond = answerWith(200, 'x'.repeat(200_000));
  clock.advance(10_000);
  await eventually(async () => (await deliveriesOf(system)).every(({ state }) => state === 'delivered'));
  const types = typesOf(payloadsOf(receiver));
  assert.deepEqual(types.slice(-4), ['lead.created', 'lead.created', 'lead.cleansed', 'lead.dispatched']);
  assert.equal(receiver.requests[0].headers['webhook-id'], receiver.requests[1].headers['webhook-id']);
});

test('a receiver that never answers delays no other', async () => {
  const [[dead, deadReceiver], [alive, receiver]] = [await listeningSystem(), await listeningSystem()];
  deadReceiver.respond = () => {};
  await dead.post(
    '/intake/leads',
    Array.from({ length: 100 }, () => ({ phone: newPhone() })),
  );
  await eventually(() => deadReceiver.requests.length > 0);
  await sendLead(alive);
  await eventually(() => receiver.requests.length === 1);
  assert.ok(deadReceiver.requests.length < 100);
  await admin.patch(`/integrations/${dead.id}`, { paused: true });
});

test('a receiver that keeps up is sent more at once, and one that fails is back to the fewest', async () => {
  const [system, receiver] = await listeningSystem();
  await system.post(
    '/intake/leads',
    Array.from({ length: 300 }, () => ({ phone: newPhone() })),
  );
  await eventually(() => receiver.requests.length === 300);
  assert.equal(new Set(receiver.requests.map(({ headers }) => headers['webhook-id'])).size, 300);

  notePace('another', Array(40).fill({ ok: true }));
  assert.equal(slotsOf('another'), FEWEST_IN_FLIGHT + 40);
  notePace('another', [{ ok: true }, { ok: false }]);
  assert.equal(slotsOf('another'), FEWEST_IN_FLIGHT);
});

test('after three days a webhook is given up, and the admin can send it again', async () => {
  const [system, receiver] = await listeningSystem();
  receiver.respond = answerWith(503);
  await sendLead(system);
  const latest = async () => (await deliveriesOf(system))[0];
  await eventually(async () => (await latest()).attemptCount > 0);
  clock.advance(3 * DAY);
  await eventually(async () => (await latest()).state === 'failed');

  receiver.respond = answerWith(204);
  await admin.post(`/webhook-deliveries/${(await latest()).id}/resend`);
  await eventually(async () => (await latest()).state === 'delivered');
});

test('a redirect is not followed', async () => {
  const [[system, receiver], target] = [await listeningSystem(), await openReceiver()];
  receiver.respond = answerWith(307, '', { location: target.url });
  const { ok, status } = await admin.post(`/integrations/${system.id}/test-webhook`);
  assert.deepEqual([ok, status, target.requests], [false, 307, []]);
});

test('a private address is refused when saved and when called, unless allowed', async (t) => {
  const [system, receiver] = await listeningSystem();
  const strict = createOutbound({ allowPrivateUrls: false });
  const { context } = world.server;
  const lenient = context.outbound;
  context.outbound = strict;
  t.after(() => (context.outbound = lenient));

  for (const host of ['127.0.0.1', 'localhost', '0x7f.1', '[::ffff:127.0.0.1]']) {
    const url = receiver.url.replace('127.0.0.1', host);
    const { status, body } = await admin.send('PATCH', `/integrations/${system.id}`, { webhookUrl: url });
    assert.deepEqual([status, Object.keys(body.fields)], [400, ['webhookUrl']]);
    assert.equal((await strict.postSigned({ url, secret: system.webhookSecret, id: 'm', payload: {} })).ok, false);
  }
  await assert.rejects(strict.resolve('localhost'), /private/);
  assert.deepEqual(receiver.requests, []);
});

if (POSTGRES_URL) {
  test('the feed never skips an event that commits after a later one', async () => {
    const system = await world.addIntegration();
    const { cursor } = await transact(world.db, async (tx) => {
      const slow = { format: 'json', fields: { externalId: 'slow', phone: newPhone() } };
      await submitLeads(tx, senderOf({ kind: 'integration', ...system }), [slow]);
      await sendLead(system);
      const { items, nextCursor } = await system.get('/intake/events');
      assert.deepEqual(
        items.map(({ data }) => data.externalId),
        ['a1'],
      );
      return { cursor: nextCursor };
    });
    assert.deepEqual(
      (await system.list(`/intake/events?cursor=${cursor}`)).map(({ data }) => data.externalId),
      ['slow'],
    );
  });
}
