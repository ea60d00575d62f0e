import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '../../../domain/calendar.js';
import { clock } from '../../platform/clock.js';
import { pipelineOf } from '../../testing/pipeline.js';
import { addOrder } from '../../testing/selling.js';
import { openSocket } from '../../testing/sockets.js';
import { newPhone, worldForFile } from '../../testing/world.js';

const world = await worldForFile();
const { admin } = world;
const { one, read, addToPool, cleanse, dispatchTo, recall, followUp, openTasks, events, toldOf, wait } =
  pipelineOf(world);
/** The world's source rates its leads C. */
const INTERVAL = 96 * HOUR;
const hoursBetween = (from, to) => Math.round((new Date(to) - new Date(from)) / HOUR);

test('a new lead goes to cleansing after 15 minutes, unless it is followed up', async () => {
  const { consultant } = await world.addStore();
  const [idle, worked] = [await world.addLead(consultant), await world.addLead(consultant)];
  await followUp(consultant, worked);
  await wait(14 * MINUTE);
  assert.equal((await read(idle)).status, 'new');
  await wait(MINUTE);
  assert.deepEqual([(await read(idle)).status, (await read(worked)).status], ['cleansing', 'following']);
  assert.equal((await read(idle)).nextFollowUpAt, idle.nextFollowUpAt);
});

test('each call result has its outcome, and a store keeps its own valid lead', async () => {
  const [{ consultant, id }, elsewhere] = [await world.addStore(), await world.addStore()];
  const own = await cleanse(await world.addLead(consultant, { region: elsewhere.region }));
  assert.deepEqual([own.status, own.storeId, own.ownerId], ['valid', id, consultant.id]);
  const declined = await cleanse(await addToPool(), 'reachable_not');
  assert.deepEqual([declined.status, declined.lostReason], ['lost', 'Not interested']);
  assert.equal((await cleanse(await addToPool(), 'invalid_number')).status, 'invalid');
  const silent = await cleanse(await addToPool(), 'unreachable');
  assert.deepEqual([silent.status, (await cleanse(silent, 'unreachable')).status], ['cleansing', 'invalid']);
});

test('a bulk action reports on each lead, and a refusal does not stop the rest', async () => {
  const [{ manager, consultant }, rival] = [await world.addStore(), await world.addStore()];
  const closed = await cleanse(await world.addLead(manager), 'invalid_number');
  const leadIds = [
    (await world.addLead(rival.manager)).id,
    closed.id,
    crypto.randomUUID(),
    (await world.addLead(manager)).id,
  ];
  const { results } = await manager.post('/leads/assign', { leadIds, ownerId: consultant.id });
  assert.deepEqual(
    results.map(({ ok, code }) => code ?? ok),
    ['forbidden', 'illegal_move', 'not_found', true],
  );
});

test('an unmatched lead says why, and goes as soon as a rule or its own region fits', async () => {
  const store = await world.addStore();
  const [first, second] = [await dispatchTo({ region: 'Atlantis' }), await dispatchTo({ region: 'Typo' })];
  assert.deepEqual([first.status, first.storeId, first.poolReason], ['valid', null, 'no_rule']);
  await admin.post('/dispatch-rules', { region: ' ATLANTIS ', storeId: store.id });
  await world.runJobs();
  await admin.patch(`/leads/${second.id}`, { region: store.region });
  await world.runJobs();
  assert.deepEqual([(await read(first)).storeId, (await read(second)).storeId], [store.id, store.id]);
  assert.equal((await events(first, 'lead.dispatched'))[0].data.rule.region, 'ATLANTIS');
  assert.equal((await events(second, 'lead.unmatched')).length, 1);
});

test('a daily cap holds under simultaneous dispatches, and frees at midnight, best score first', async () => {
  clock.set(new Date(clock.now().getTime() + DAY).toISOString().slice(0, 10) + 'T12:00:00Z');
  const store = await world.addStore({ dailyCap: 2 });
  const keen = await admin.post('/sources', { name: 'Keen', channel: 'online', weight: 90 });
  const leads = await Promise.all([1, 2, 3, 4].map(() => dispatchTo(store)));
  const best = await dispatchTo(store, { sourceId: keen.id });
  assert.deepEqual(leads.map(({ poolReason }) => poolReason).sort(), [null, null, 'store_full', 'store_full']);
  await wait(11 * HOUR);
  assert.equal((await store.manager.list('/leads')).length, 2);
  await wait(HOUR + MINUTE);
  assert.deepEqual([(await store.manager.list('/leads')).length, (await read(best)).storeId], [4, store.id]);
});

test('an inactive store is passed over, and takes its waiting leads when it is back', async () => {
  const store = await world.addStore({ active: false });
  const lead = await dispatchTo(store);
  assert.equal(lead.poolReason, 'store_inactive');
  assert.equal((await admin.send('POST', '/leads/dispatch', { leadIds: [lead.id], storeId: store.id })).status, 400);
  await admin.patch(`/stores/${store.id}`, { active: true });
  await world.runJobs();
  assert.equal((await read(lead)).storeId, store.id);
});

test('missed deadlines warn owner and manager once before the last, then recall the lead', async () => {
  const { consultant, manager, id: storeId } = await world.addStore();
  const lead = await world.addLead(consultant);
  await consultant.post('/tasks', { title: 'Send the brochure', dueAt: clock.now().toISOString(), leadId: lead.id });
  await wait(INTERVAL + MINUTE);
  assert.deepEqual([(await read(lead)).misses, await toldOf(lead, 'lead.recall_warning')], [1, []]);
  await wait(INTERVAL);
  await wait(HOUR);
  assert.deepEqual(await toldOf(lead, 'lead.recall_warning'), ['managers', 'user']);

  await wait(INTERVAL);
  const recalled = await read(lead);
  assert.deepEqual(
    [recalled.status, recalled.storeId, recalled.ownerId, recalled.nextFollowUpAt],
    ['recalled', null, null, null],
  );
  assert.deepEqual([await openTasks(lead), await toldOf(lead, 'lead.recalled')], [[], ['managers', 'user']]);
  assert.equal((await events(lead, 'lead.recalled'))[0].storeId, storeId);
  assert.equal((await manager.send('GET', `/leads/${lead.id}`)).status, 403);
});

test('one late check counts every miss at its own time', async () => {
  const lead = await world.addLead((await world.addStore()).manager);
  await wait(10 * INTERVAL);
  const misses = await events(lead, 'lead.deadline_missed');
  assert.deepEqual(
    misses.map(({ at }) => hoursBetween(lead.createdAt, at)),
    [288, 192, 96],
  );
  assert.equal((await read(lead)).status, 'recalled');
});

test('a follow-up clears the misses and an assignment does not', async () => {
  const { manager, consultant } = await world.addStore();
  const lead = await world.addLead(manager);
  await wait(2 * INTERVAL + HOUR);
  const before = await read(lead);
  await one(manager, 'assign', lead, { ownerId: consultant.id });
  assert.deepEqual([(await read(lead)).misses, (await read(lead)).nextFollowUpAt], [2, before.nextFollowUpAt]);
  const { at } = await followUp(consultant, lead);
  const after = await read(lead);
  assert.deepEqual([after.misses, hoursBetween(at, after.nextFollowUpAt)], [0, 96]);
  assert.deepEqual(
    (await openTasks(lead)).map(({ userId, dueAt }) => [userId, dueAt]),
    [[consultant.id, after.nextFollowUpAt]],
  );
});

test('a verified lead avoids the store that it was recalled from, until the admin returns it', async () => {
  const store = await world.addStore();
  const lead = await cleanse(await dispatchTo(store), 'unreachable');
  await recall(lead);
  assert.equal((await cleanse(lead, 'unreachable')).status, 'recalled', 'verification is a fresh round');
  assert.equal((await cleanse(lead)).poolReason, 'recalled_from_store');
  await one(admin, 'return', lead);
  const returned = await read(lead);
  assert.deepEqual([returned.storeId, hoursBetween(clock.now(), returned.nextFollowUpAt)], [store.id, 96]);
  assert.equal((await one(admin, 'return', await addToPool())).code, 'never_recalled');
});

test('a lead that was followed up in time, but offline, returns to its owner', async () => {
  const { consultant } = await world.addStore();
  const lead = await world.addLead(consultant);
  await wait(2 * INTERVAL + HOUR);
  const at = clock.now().toISOString();
  await wait(INTERVAL);
  await followUp(consultant, lead, { at, queued: true });
  await one(admin, 'return', lead);
  assert.equal((await read(lead)).ownerId, consultant.id);
});

test('a lead dispatched onto its twin merges: the twin keeps owner and deadline, and gains the rest', async () => {
  const store = await world.addStore();
  const [phone, second] = [newPhone(), newPhone()];
  const twin = await world.addLead(store.consultant, { phone });
  const absorbed = await addToPool({ phone: second, otherPhones: [phone], region: store.region, model: 'Vega' });
  const merged = await cleanse(absorbed);
  assert.deepEqual(
    [merged.id, merged.status, merged.ownerId, merged.nextFollowUpAt, merged.otherPhones, merged.model],
    [twin.id, 'new', store.consultant.id, twin.nextFollowUpAt, [second], 'Vega'],
  );
  assert.equal((await events(twin, 'lead.created')).length, 2);
  assert.equal((await admin.list(`/leads?q=${second.slice(2)}`)).length, 1);
  assert.deepEqual(await toldOf(twin, 'lead.assigned'), ['managers', 'user']);
});

test('a closed twin reopens on a merge, but not one with an undelivered order', async () => {
  const store = await world.addStore();
  const lost = await cleanse(await world.addLead(store.consultant), 'reachable_not');
  const reopened = await dispatchTo(store, { phone: lost.phone });
  assert.deepEqual([reopened.id, reopened.status, reopened.lostReason], [lost.id, 'following', null]);
  assert.equal((await openTasks(lost)).length, 1);

  const sold = await read({ id: (await addOrder(world, store)).leadId });
  const merged = await dispatchTo(store, { phone: sold.phone });
  assert.deepEqual(
    [merged.id, merged.status, merged.openOrders, merged.nextFollowUpAt],
    [sold.id, 'converted', 1, null],
  );
  assert.equal((await recall(sold)).code, 'illegal_move');
});

test('a recall onto a twin in the pool leaves one recalled lead, and tells the store by the id it knew', async () => {
  const [north, south] = [await world.addStore(), await world.addStore()];
  const phone = newPhone();
  const leads = [await world.addLead(north.consultant, { phone }), await world.addLead(south.consultant, { phone })];
  const twin = await cleanse(await addToPool({ phone, region: north.region }), 'reachable_not');
  const socket = await openSocket(world.url, north.consultant.token);
  await admin.post('/leads/recall', { leadIds: leads.map(({ id }) => id), reason: 'One customer' });

  await socket.received('lead.recalled', ({ leadId }) => leadId === leads[0].id);
  const survivor = await read(leads[1]);
  assert.deepEqual([survivor.id, survivor.status, survivor.lostReason], [twin.id, 'recalled', null]);
  assert.deepEqual(
    (await events(twin, 'lead.recalled')).map(({ storeId, data }) => [storeId, data.reason]),
    [south, north].map(({ id }) => [id, 'One customer']),
  );
  assert.equal((await cleanse(twin)).poolReason, 'recalled_from_store');
  socket.close();
});

test('reopening clears the reason, the unreachable count and an owner who has left', async () => {
  const { manager, consultant } = await world.addStore();
  const lead = await cleanse(await cleanse(await world.addLead(consultant), 'unreachable'), 'unreachable');
  await manager.patch(`/users/${consultant.id}`, { active: false });
  await manager.post(`/leads/${lead.id}/reopen`, {});
  const reopened = await read(lead);
  assert.deepEqual([reopened.status, reopened.unreachableCount, reopened.ownerId], ['following', 0, null]);
  assert.equal((await openTasks(lead))[0].userId, null);
});

test('a dispatched lead is flagged once after 15 minutes of open time, which is not a miss', async () => {
  const store = await world.addStore({ openingHours: Array(7).fill({ from: '09:00', to: '18:00' }) });
  await wait(0);
  clock.set(new Date(clock.now().getTime() + DAY).toISOString().slice(0, 10) + 'T17:50:00Z');
  const [ignored, called] = [await dispatchTo(store), await dispatchTo(store)];
  await followUp(store.manager, called);
  await wait(15 * HOUR + 14 * MINUTE);
  assert.deepEqual(await toldOf(ignored, 'lead.untouched'), []);
  await wait(2 * MINUTE);
  await wait(HOUR);
  assert.deepEqual(
    [await toldOf(ignored, 'lead.untouched'), await toldOf(called, 'lead.untouched')],
    [['managers'], []],
  );
  assert.equal((await read(ignored)).misses, 0);
});

test('the admin is shown pool leads once they have waited an hour', async () => {
  await wait(2 * HOUR);
  const { count } = await admin.get('/pool/waiting');
  await addToPool();
  await wait(59 * MINUTE);
  assert.equal((await admin.get('/pool/waiting')).count, count);
  await wait(2 * MINUTE);
  assert.equal((await admin.get('/pool/waiting')).count, count + 1);
});

test('a follow-up is read by its id, by those who may open its lead', async () => {
  const [store, other] = [await world.addStore(), await world.addStore()];
  const lead = await world.addLead(store.consultant);
  const followUp = await store.consultant.post('/follow-ups', { leadId: lead.id, type: 'call', note: 'Rang back' });
  assert.deepEqual(await store.manager.get(`/follow-ups/${followUp.id}`), followUp);
  assert.equal((await other.manager.send('GET', `/follow-ups/${followUp.id}`)).status, 403);
});

test('a follow-up ends the round of calls, so a later unreachable is a first one', async () => {
  const { consultant } = await world.addStore();
  const lead = await world.addLead(consultant);
  await cleanse(lead, 'unreachable');
  await followUp(consultant, lead);
  assert.equal((await cleanse(lead, 'unreachable')).status, 'following');
});

test('only an admin is shown that two stores have the same customer', async () => {
  const [first, second] = [await world.addStore(), await world.addStore()];
  const lead = await world.addLead(first.consultant);
  await world.addLead(second.consultant, { otherPhones: [lead.phone] });
  assert.deepEqual(
    (await admin.list(`/leads/${lead.id}/twins`)).map(({ storeName }) => storeName),
    [second.name],
  );
  assert.equal((await first.manager.send('GET', `/leads/${lead.id}/twins`)).status, 403);
});

test('an admin cannot enter a lead for an inactive store', async () => {
  const { id: storeId } = await world.addStore({ active: false });
  await assert.rejects(world.addLead(admin, { storeId }), /Choose an active store/);
});
