import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { Webhook } from 'standardwebhooks';
import { after, DAY, dayOf, HOUR, instantAt, MINUTE } from '../../../domain/calendar.js';
import { clock } from '../../platform/clock.js';
import { runJobsNow } from '../../platform/scheduler.js';
import { newSigningSecret, signedHeaders } from '../../platform/signatures.js';
import { openProvider } from '../../testing/provider.js';
import { openSocket } from '../../testing/sockets.js';
import { eventually } from '../../testing/waiting.js';
import { newPhone, worldForFile } from '../../testing/world.js';
import { placeCalls } from './placing.js';

const world = await worldForFile();
const system = await world.addIntegration();
const ALL_DAY = { from: '00:00', to: '24:00' };
const INTERESTED = { result: 'reachable_interested' };
let admin, provider;

beforeEach(async () => {
  admin = world.admin = await world.signedIn(world.admin);
  await admin.patch('/settings', { callingHours: ALL_DAY, autoVerifyRecalls: false });
  for (const { id, active } of await admin.list('/packages'))
    if (active) await admin.patch(`/packages/${id}`, { active: false });
  const leftOver = (await admin.list('/leads?pool=true')).map(({ id }) => id);
  if (leftOver.length > 0) await admin.post('/leads/cleanse', { leadIds: leftOver, result: 'invalid_number' });
  provider = await openProvider(world);
});

async function receive(fields) {
  const lead = { name: 'Maya Patel', phone: newPhone(), ...fields };
  const { results } = await system.post('/intake/leads', lead);
  return { ...lead, id: results[0].leadId };
}
const read = ({ id }) => admin.get(`/leads/${id}`);
const callsOf = ({ id }) => admin.list(`/robot-calls?leadId=${id}`);
const answer = (lead, fields) => provider.report(provider.requestsFor(lead).at(-1), fields);
const noticesOf = (type) => world.db.selectFrom('notices').selectAll().where('type', '=', type).execute();

async function calledLead(fields, terms) {
  const bought = await provider.addPackage(terms);
  const lead = await receive(fields);
  await world.runJobs();
  return { ...lead, bought };
}

test('what the customer told the robot fills blanks and rescores the lead before it is dispatched', async () => {
  const { id: storeId, region, manager } = await world.addStore();
  const rule = await admin.post('/rating-rules', { field: 'tags', condition: 'in financing', points: 35 });
  const socket = await openSocket(world.url, manager.token);
  const lead = await calledLead({ region, model: 'Dune' });
  const transcriptSummary = 'Asked about financing, no trade-in';
  await answer(lead, { ...INTERESTED, transcriptSummary, model: 'Aster', budget: 41_000, durationSec: 61 });

  const saved = await read(lead);
  assert.deepEqual(
    [saved.status, saved.storeId, saved.model, saved.budget, saved.tags, saved.rating],
    ['valid', storeId, 'Dune', 41_000, ['financing'], 'A'],
  );
  assert.deepEqual((await socket.received('robot.result')).data, { leadId: lead.id, ...INTERESTED, transcriptSummary });
  assert.equal((await admin.get(`/packages/${lead.bought.id}`)).minutesUsed, 2);
  await admin.remove(`/rating-rules/${rule.id}`);
});

test('leads wait with no package, then are called best score first and no more at once than its seats', async () => {
  const rule = await admin.post('/rating-rules', { field: 'budget', condition: '>= 50000', points: 30 });
  const [first, second, best] = [await receive(), await receive(), await receive({ budget: 60_000 })];
  assert.equal((await admin.send('POST', '/robot-calls', { leadId: first.id })).status, 402);
  assert.deepEqual(
    (await admin.list('/manual-calls')).map(({ why }) => why),
    Array(3).fill('no_package'),
  );

  await provider.addPackage({ seats: 1 });
  await world.runJobs();
  assert.deepEqual(
    provider.requests.map(({ phone }) => phone),
    [best.phone],
  );
  assert.equal((await callsOf(first))[0].reason, 'seat');
  assert.deepEqual((await admin.get('/robot')).counts, { waiting: 2, calling: 1, manual: 0 });

  await receive({ phone: second.phone, budget: 70_000 });
  await answer(best, INTERESTED);
  await world.runJobs();
  assert.deepEqual(
    provider.requests.map(({ phone }) => phone),
    [best.phone, second.phone],
  );
  await admin.remove(`/rating-rules/${rule.id}`);
});

test('a pool lead is called in the hours of the store that it would go to, even when staff ask', async () => {
  const { region } = await world.addStore({ timeZone: 'Asia/Tokyo' });
  const day = dayOf(after(clock.now(), DAY), 'UTC');
  clock.set(instantAt(day, '21:00', 'Asia/Tokyo'));
  await admin.patch('/settings', { callingHours: { from: '09:00', to: '20:00' } });
  const asleep = await calledLead({ region });
  const awake = await receive();
  const call = await admin.post('/robot-calls', { leadId: asleep.id });
  await world.runJobs();
  assert.deepEqual(
    provider.requests.map(({ phone }) => phone),
    [awake.phone],
  );
  assert.deepEqual(
    [call.reason, call.waitsUntil],
    ['hours', after(instantAt(day, '09:00', 'Asia/Tokyo'), DAY).toISOString()],
  );

  await world.pass(12 * HOUR);
  assert.deepEqual(
    provider.requestsFor(asleep).map(({ callId }) => callId),
    [call.id],
  );
});

test('a call that waits for a seat past closing time waits for the morning, or for wider hours', async () => {
  clock.set(instantAt(dayOf(after(clock.now(), DAY), 'UTC'), '19:55', 'UTC'));
  await admin.patch('/settings', { callingHours: { from: '09:00', to: '20:00' } });
  const first = await calledLead({}, { seats: 1 });
  const second = await receive();
  await world.pass(10 * MINUTE);
  await answer(first, INTERESTED);
  await world.runJobs();
  assert.equal((await callsOf(second))[0].reason, 'hours');
  await admin.patch('/settings', { callingHours: ALL_DAY });
  await world.runJobs();
  assert.equal(provider.requestsFor(second).length, 1);
});

test('the retry after "unreachable" waits four hours, a repeated result counts once, and the second makes it invalid', async () => {
  const lead = await calledLead();
  const replies = await Promise.all([1, 2, 3].map(() => answer(lead, { result: 'unreachable', durationSec: 5 })));
  replies.push(await answer(lead, { result: 'invalid_number', durationSec: 500 }));
  assert.deepEqual(
    replies.map(({ status }) => status),
    [200, 200, 200, 200],
  );
  assert.equal((await admin.get(`/packages/${lead.bought.id}`)).minutesUsed, 1);

  await world.pass(4 * HOUR - MINUTE);
  assert.deepEqual([(await read(lead)).status, provider.requests.length], ['cleansing', 1]);
  await world.pass(MINUTE);
  assert.notEqual(provider.requests[1].callId, provider.requests[0].callId);
  await answer(lead, { result: 'unreachable' });
  assert.equal((await read(lead)).status, 'invalid');
});

test("a person's request skips the retry wait, and gives the call that is already pending", async () => {
  const lead = await calledLead();
  await answer(lead, { result: 'unreachable' });
  const [waiting] = await callsOf(lead);
  const asked = await Promise.all([1, 2].map(() => admin.post('/robot-calls', { leadId: lead.id })));
  await world.runJobs();
  assert.deepEqual([...asked.map(({ id }) => id), provider.requests[1].callId], Array(3).fill(waiting.id));
});

test('a provider outage never counts against a lead: admins are told, people may step in, and calls resume', async () => {
  provider.statusFor = () => 503;
  const lead = await calledLead();
  for (let minute = 0; minute < 8; minute += 1) await world.pass(5 * MINUTE);
  assert.equal(new Set(provider.requests.map(({ callId }) => callId)).size, 1);
  assert.equal((await noticesOf('provider.down')).length, 1);
  assert.equal((await callsOf(lead))[0].reason, 'provider_down');
  assert.deepEqual(
    (await admin.list('/manual-calls')).map(({ id, why }) => [id, why]),
    [[lead.id, 'provider_down']],
  );

  const others = [await receive(), await receive()];
  provider.statusFor = () => 202;
  await world.pass(MINUTE);
  await world.runJobs();
  assert.equal((await noticesOf('provider.recovered')).length, 1);
  for (const waiting of [lead, ...others]) assert.equal((await callsOf(waiting))[0].state, 'calling');
  assert.equal((await read(lead)).unreachableCount, 0);
});

test('a provider that hangs does not delay another', async () => {
  const store = await world.addStore();
  const other = await openProvider(world);
  await other.addPackage({ storeId: store.id });
  await provider.addPackage();
  let release;
  provider.statusFor = () => new Promise((resolve) => (release = resolve));
  const sendOnly = () => runJobsNow(placeCalls.slice(0, 1), world.server.context);

  await receive();
  await sendOnly();
  await eventually(() => release);
  await world.addLead(store.consultant).then(({ id }) => store.consultant.post('/robot-calls', { leadId: id }));
  await sendOnly();
  await eventually(() => other.requests.length === 1);
  release(202);
  await world.runJobs();
  assert.equal((await admin.list('/robot-calls?view=calling')).length, 2);
});

test('five failed or silent calls leave the lead to a person, and a late result still applies', async () => {
  const lead = await calledLead();
  for (let tries = 1; tries <= 5; tries += 1) {
    assert.equal(provider.requests.length, tries);
    if (tries % 2) await world.pass(30 * MINUTE);
    else await answer(lead, { result: 'failed' });
    await world.pass(2 * MINUTE);
  }
  assert.equal(new Set(provider.requests.map(({ callId }) => callId)).size, 5);
  assert.deepEqual(
    (await admin.list('/manual-calls')).map(({ why, unreachableCount }) => [why, unreachableCount]),
    [['gave_up', 0]],
  );

  await provider.report(provider.requests[0], INTERESTED);
  await provider.report(provider.requests[2], { result: 'invalid_number' });
  assert.equal((await read(lead)).status, 'valid');
});

test("two calls that only the provider's silence put close together count as one attempt", async () => {
  const lead = await calledLead();
  await world.pass(30 * MINUTE);
  await world.pass(MINUTE);
  for (const request of provider.requests) await provider.report(request, { result: 'unreachable' });
  assert.deepEqual([provider.requests.length, (await read(lead)).status], [2, 'cleansing']);

  await world.pass(4 * HOUR);
  await provider.report(provider.requests[2], { result: 'unreachable' });
  assert.equal((await read(lead)).status, 'invalid');
});

test('a result never overrules a later decision by a person, but its minutes are billed', async () => {
  const lead = await calledLead();
  await admin.post('/manual-calls', { leadId: lead.id, result: 'unreachable' });
  assert.equal((await answer(lead, { result: 'invalid_number', durationSec: 10 })).status, 200);
  assert.equal((await read(lead)).status, 'cleansing');
  assert.deepEqual(
    (await callsOf(lead)).map(({ reason }) => reason),
    ['retry', 'cleansed_by_hand'],
  );
  assert.equal((await admin.get(`/packages/${lead.bought.id}`)).minutesUsed, 1);
});

test('a walk-in is called only on request, a follow-up cancels the call, and an owner hears if the robot closes a lead', async () => {
  const { consultant, id: storeId } = await world.addStore();
  await provider.addPackage({ storeId });
  const { id: sourceId } = await admin.post('/sources', { name: 'Walk-in', channel: 'offline', weight: 50 });
  const [followed, closed] = [
    await world.addLead(consultant, { sourceId }),
    await world.addLead(consultant, { sourceId }),
  ];
  const online = await world.addLead(consultant);
  await world.pass(16 * MINUTE);
  assert.deepEqual(
    provider.requests.map(({ phone }) => phone),
    [online.phone],
  );

  for (const { id } of [followed, closed]) await consultant.post('/robot-calls', { leadId: id });
  await world.runJobs();
  await consultant.post('/follow-ups', { leadId: followed.id, type: 'visit', note: '' });
  for (const lead of [followed, closed]) await answer(lead, { result: 'reachable_not' });
  assert.deepEqual([(await read(followed)).status, (await callsOf(followed))[0].result], ['following', 'cancelled']);
  assert.deepEqual(
    (await noticesOf('robot.closed_lead')).map(({ audience, leadId }) => [audience, leadId]),
    [[`user:${consultant.id}`, closed.id]],
  );
  assert.equal((await consultant.send('POST', '/robot-calls', { leadId: followed.id })).status, 409);
});

test('nobody can have the robot call without consent, without a phone, or against the do-not-call list', async () => {
  await admin.patch('/robot', { paused: true });
  const listed = await calledLead();
  const withdrawn = await receive();
  const emailOnly = await receive({ phone: undefined, email: 'maya@example.com' });
  assert.equal((await callsOf(listed))[0].reason, 'paused');
  await admin.post('/do-not-call', { phone: listed.phone });
  await receive({ phone: withdrawn.phone, consent: false });
  await admin.patch('/robot', { paused: false });

  const refusals = [];
  for (const { id } of [listed, withdrawn, emailOnly])
    refusals.push(await admin.send('POST', '/robot-calls', { leadId: id }));
  assert.deepEqual(
    refusals.map(({ status, body }) => `${status} ${body.code}`),
    ['409 do_not_call', '409 no_consent', '409 no_phone'],
  );
  await world.runJobs();
  assert.deepEqual(provider.requests, []);

  await admin.remove(`/do-not-call/${encodeURIComponent(listed.phone)}`);
  const withPhone = await receive({ email: 'maya@example.com' });
  await world.runJobs();
  assert.deepEqual(provider.requests.map(({ phone }) => phone).sort(), [listed.phone, withPhone.phone]);
});

test('a customer who asks the robot to stop is never called again, by any store', async () => {
  const { consultant } = await world.addStore();
  const lead = await calledLead();
  const twin = await world.addLead(consultant, { phone: lead.phone });
  await answer(lead, { result: 'unreachable', doNotCall: true });
  await world.pass(5 * HOUR);
  assert.equal(provider.requests.length, 1);
  assert.equal((await read(twin)).doNotCall, true);
});

test('a cancelled call stays cancelled until someone asks again', async () => {
  const lead = await calledLead();
  const [{ id }] = await callsOf(lead);
  assert.equal((await admin.post(`/robot-calls/${id}/cancel`)).result, 'cancelled');
  assert.equal((await admin.send('POST', `/robot-calls/${id}/cancel`)).status, 409);
  await provider.addPackage();
  await world.pass(HOUR);
  assert.deepEqual([provider.requests.length, (await admin.list('/manual-calls'))[0].why], [1, 'by_person']);
});

test("verification sends a recalled lead to another store, and sets the customer's word beside the store's log", async () => {
  const first = await world.addStore();
  const second = await world.addStore({ region: first.region });
  const [lead, other] = [await world.addLead(first.consultant), await world.addLead(first.consultant)];
  await first.consultant.post('/follow-ups', { leadId: lead.id, type: 'call', note: 'Spoke at length' });
  await admin.post('/leads/recall', { leadIds: [lead.id], reason: 'A complaint' });
  assert.equal((await admin.send('POST', '/leads/verify', { leadIds: [lead.id] })).status, 402);
  await provider.addPackage();
  await world.runJobs();
  assert.deepEqual(provider.requests, []);

  const { results } = await admin.post('/leads/verify', { leadIds: [lead.id, other.id] });
  assert.deepEqual(
    results.map(({ ok }) => ok),
    [true, false],
  );
  await world.runJobs();
  assert.equal(provider.requests[0].purpose, 'recall');
  await answer(lead, { ...INTERESTED, storeContacted: false });
  assert.equal((await read(lead)).storeId, second.id);

  await admin.patch('/settings', { autoVerifyRecalls: true });
  await admin.post('/leads/recall', { leadIds: [other.id], reason: 'A complaint' });
  await world.runJobs();
  await answer(other, { result: 'reachable_not', storeContacted: true });
  assert.equal((await read(other)).status, 'lost');
  assert.deepEqual((await first.manager.get('/robot/results')).byStore, [
    { storeId: first.id, storeName: first.name, asked: 2, contacted: 1, notContacted: 1, disputed: 1, followUps: 1 },
  ]);
  assert.deepEqual((await second.manager.get('/robot/results')).byStore, []);
  assert.deepEqual(await first.manager.list('/robot-calls'), []);
  assert.equal((await first.manager.send('GET', `/robot-calls/${provider.requests[0].callId}`)).status, 403);
});

test('a lead that merges into a store brings its calls along', async () => {
  const { consultant, region } = await world.addStore();
  const lead = await calledLead({ region });
  const survivor = await world.addLead(consultant, { phone: lead.phone });
  await answer(lead, INTERESTED);
  assert.deepEqual(
    (await consultant.list(`/robot-calls?leadId=${survivor.id}`)).map(({ result }) => result),
    [INTERESTED.result],
  );
});

test('a malformed, unsigned, stale or unknown callback is refused and changes nothing', async () => {
  const lead = await calledLead();
  const [request] = provider.requests;
  const rival = await provider.addPackage();
  const longAgo = new Date(Date.now() - HOUR);
  const stale = (secret, id, body) => ({
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(longAgo / 1000)),
    'webhook-signature': new Webhook(secret).sign(id, longAgo, body),
  });
  const replies = [
    await provider.report(request, INTERESTED, () => ({})),
    await provider.report(request, INTERESTED, (_secret, id, body) => signedHeaders(newSigningSecret(), id, body)),
    await provider.report(request, INTERESTED, stale),
    await provider.report(request, { result: 'nonsense' }, stale),
    await provider.report(request, { result: 'delivered' }),
    await provider.report(request, { ...INTERESTED, durationSec: -1 }),
    await provider.report({ ...request, callId: lead.id }, INTERESTED),
    await provider.report({ ...request, callbackUrl: `${world.url}/providers/${rival.id}/results` }, INTERESTED),
  ];
  assert.deepEqual(
    replies.map(({ status }) => status),
    [401, 401, 401, 401, 400, 400, 404, 404],
  );
  assert.deepEqual([(await read(lead)).status, (await callsOf(lead))[0].state], ['cleansing', 'calling']);
});

test('a package that runs out stops calling, and a top-up resumes it', async () => {
  const first = await calledLead({}, { minutes: 1 });
  const queued = await receive();
  await answer(first, { ...INTERESTED, durationSec: 30 });
  const unqueued = await receive();
  await world.runJobs();
  assert.deepEqual([provider.requests.length, (await callsOf(queued))[0].reason], [1, 'no_package']);
  assert.equal((await admin.send('POST', '/robot-calls', { leadId: unqueued.id })).status, 402);

  await admin.patch(`/packages/${first.bought.id}`, { minutes: 10 });
  await world.runJobs();
  assert.equal(provider.requests.length, 3);
});

test('a lead that a person did not reach leaves the manual list until the retry is due', async () => {
  const lead = await receive();
  await admin.post('/manual-calls', { leadId: lead.id, result: 'unreachable' });
  assert.deepEqual(await admin.list('/manual-calls'), []);
  await world.pass(4 * HOUR);
  assert.equal((await admin.list('/manual-calls'))[0].id, lead.id);
});

test('behind a long queue, a lead that needs a person is listed at once and counted soon', async () => {
  await provider.addPackage();
  await system.post(
    '/intake/leads',
    Array.from({ length: 1001 }, () => ({ phone: newPhone() })),
  );
  const counts = async () => (await admin.get('/robot')).counts;
  const { waiting, manual } = await counts();
  assert.deepEqual([waiting, manual], [1000, 0]);

  await receive({ consent: false });
  assert.equal((await admin.list('/manual-calls')).length, 1);
  clock.advance(15_000);
  assert.equal((await counts()).manual, 1);
});
