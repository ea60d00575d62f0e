import assert from 'node:assert/strict';
import { test } from 'node:test';
import iconv from 'iconv-lite';
import { DAY, HOUR } from '../../../domain/calendar.js';
import { clock } from '../../platform/clock.js';
import { openProvider } from '../../testing/provider.js';
import { newPhone, worldForFile } from '../../testing/world.js';
import { shareRuns } from '../../platform/shared-runs.js';

const world = await worldForFile();
const { admin } = world;

const send = async (system, leads, type) =>
  (await system.post('/intake/leads', leads, type && { 'content-type': type })).results;
const sendOne = async (...request) => (await send(...request))[0];
const outcomesOf = (results) => results.map(({ outcome }) => outcome);
const leadOf = ({ leadId }) => admin.get(`/leads/${leadId}`);
const close = (user, { id }) => user.post('/leads/cleanse', { leadIds: [id], result: 'reachable_not' });
const prospect = (inner, status = 'new') => `<adf><prospect status="${status}">${inner}</prospect></adf>`;
const customer = (phone) => `<customer><contact><name>Bo Lane</name><phone>${phone}</phone></contact></customer>`;

async function systemWithOwnSource() {
  const source = await admin.post('/sources', { name: `Source ${newPhone()}`, channel: 'online', weight: 10 });
  return world.addIntegration({ sourceId: source.id });
}

const googleLead = (system, fields) => ({
  lead_id: 'g-1',
  google_key: system.key,
  user_column_data: [{ column_id: 'PHONE_NUMBER', string_value: newPhone() }],
  ...fields,
});

test('JSON in another charset keeps its accents where that is named, and is refused where it is not', async () => {
  const system = await world.addIntegration();
  const bytes = iconv.encode(JSON.stringify({ name: 'Zoë O’Šimek', phone: newPhone() }), 'cp1252');
  const { status, body } = await system.send('POST', '/intake/leads', bytes, { 'content-type': 'application/json' });
  assert.equal(status, 400);
  assert.match(body.fields.body, /not UTF-8/);
  assert.equal(
    (await leadOf(await sendOne(system, bytes, 'application/json; charset=windows-1252'))).name,
    'Zoë O’Šimek',
  );
});

test('each lead of a batch gets its own outcome, and a bad one sinks no other', async () => {
  const system = await world.addIntegration();
  const phone = newPhone();
  const results = await send(system, [
    { phone },
    { name: 'No contact' },
    null,
    { phone, notes: 'Again\0\ud800' },
    { phone },
    { email: 'Only@Example.com' },
  ]);
  assert.deepEqual(outcomesOf(results), ['created', 'rejected', 'rejected', 'merged', 'repeated', 'created']);
  assert.equal(new Set([0, 3, 4].map((index) => results[index].leadId)).size, 1);
  const { name, status, storeId } = await leadOf(results[5]);
  assert.deepEqual([name, status, storeId], ['only@example.com', 'cleansing', null]);
});

test('an id repeats with the same contact or none, and names a new lead when reused for another customer', async () => {
  const [system, other] = [await world.addIntegration(), await world.addIntegration()];
  const [phone, externalId] = [newPhone(), 'web/7 é'];
  const first = await sendOne(system, { externalId, phone });
  const again = await send(system, [{ externalId, phone, notes: 'Changed' }, { externalId }]);
  assert.deepEqual(again, Array(2).fill({ outcome: 'repeated', leadId: first.leadId, reason: null }));

  const address = `/intake/leads/${encodeURIComponent(externalId)}`;
  assert.equal((await other.send('GET', address)).status, 404);
  assert.equal((await sendOne(other, { externalId, phone })).outcome, 'merged');

  const reused = await sendOne(system, { externalId, phone: newPhone() });
  assert.equal(reused.outcome, 'created');
  assert.equal((await system.get(address)).leadId, reused.leadId);
});

test('a known id with a faulty phone is rejected, not taken for the earlier customer', async () => {
  const system = await world.addIntegration();
  const results = await send(system, [
    { externalId: 'r', phone: newPhone() },
    { externalId: 'r', phone: '555-1234' },
  ]);
  assert.deepEqual(outcomesOf(results), ['created', 'rejected']);
});

test("a submission that joins a lead with no region gives it its source's", async () => {
  const source = await admin.post('/sources', { name: 'Fair', channel: 'online', weight: 10, region: 'Coast' });
  const phone = newPhone();
  await sendOne(await world.addIntegration(), { phone });
  const joined = await sendOne(await world.addIntegration({ sourceId: source.id }), { phone });
  assert.equal((await leadOf(joined)).region, 'Coast');
});

test('a rejected submission does not use up its id', async () => {
  const system = await world.addIntegration();
  const results = await send(system, [
    { externalId: 1, phone: '555' },
    { externalId: 1, phone: newPhone() },
  ]);
  assert.deepEqual(outcomesOf(results), ['rejected', 'created']);
});

test('twins that arrive at once join a known lead once, also across commits', async () => {
  const system = await world.addIntegration();
  const phone = newPhone();
  const known = await sendOne(system, { phone });
  const keyed = (key) => system.post('/intake/leads', { phone, externalId: 'twin' }, { 'idempotency-key': key });
  const answers = await Promise.all(['a', 'b', 'c'].map(keyed));
  assert.deepEqual(outcomesOf(answers.flatMap(({ results }) => results)).sort(), ['merged', 'repeated', 'repeated']);
  assert.deepEqual(await keyed('a'), answers[0]);
  assert.equal((await leadOf(known)).enquiries, 2);
});

test('concurrent callers share a run, each gets their own result, and a fault fails only its own caller', async () => {
  const runs = [];
  const double = shareRuns(async (numbers) => {
    runs.push(numbers);
    if (numbers.includes(13)) throw new Error('Unlucky');
    return numbers.map((number) => number * 2);
  });
  assert.deepEqual(await Promise.all([1, 2, 3].map(double)), [2, 4, 6]);
  assert.deepEqual(runs, [[1, 2, 3]]);
  const settled = await Promise.allSettled([4, 13].map(double));
  assert.deepEqual(
    settled.map(({ value, reason }) => value ?? reason.message),
    [8, 'Unlucky'],
  );
});

test("a submission joins a store's lead by any spelling, fills its blanks and leaves the credit with the first source", async () => {
  const { consultant } = await world.addStore();
  const lead = await world.addLead(consultant, { phone: '202-555-0117', model: 'Aster' });
  const result = await sendOne(await systemWithOwnSource(), {
    phone: '+1 202 555 0117',
    model: 'Dune',
    budget: '$35,000',
    consent: false,
  });
  assert.deepEqual([result.outcome, result.leadId], ['merged', lead.id]);
  const { model, budget, sourceId, ownerId, consent } = await leadOf(result);
  assert.deepEqual(
    [model, budget, sourceId, ownerId, consent],
    ['Aster', 35_000, world.source.id, consultant.id, false],
  );
});

test('an email joins leads only where one side has no phone', async () => {
  const system = await world.addIntegration();
  const email = 'household@example.com';
  const results = await send(system, [{ email }, { email, phone: newPhone() }, { email, phone: newPhone() }]);
  assert.deepEqual(outcomesOf(results), ['created', 'merged', 'created']);
  assert.equal((await sendOne(system, { email, notes: 'Any news?' })).outcome, 'merged');
});

test('of several matches, the store lead last followed up takes the enquiry', async () => {
  const [phone, stores] = [newPhone(), [await world.addStore(), await world.addStore()]];
  const system = await world.addIntegration();
  await sendOne(system, { phone });
  const [worked] = await Promise.all(stores.map(({ consultant }) => world.addLead(consultant, { phone })));
  await stores[0].consultant.post('/follow-ups', { leadId: worked.id, type: 'call', note: '' });
  assert.equal((await sendOne(system, { phone, notes: 'Again' })).leadId, worked.id);
});

test('ADF comes as XML, plain text or email, and a resend needs only its id', async () => {
  const system = await world.addIntegration();
  const id = '<id source="Finder">9</id>';
  assert.match((await sendOne(system, prospect(id, 'resend'), 'text/xml')).reason, /id that never arrived/);
  const { leadId } = await sendOne(system, prospect(id + customer(newPhone())), 'application/xml');
  assert.deepEqual(await sendOne(system, prospect(id, 'resend'), 'text/plain'), {
    outcome: 'repeated',
    leadId,
    reason: null,
  });
  assert.equal((await system.get('/intake/leads/Finder:9')).leadId, leadId);
  assert.equal(
    (await sendOne(system, `Subject: Lead\r\n\r\n${prospect(customer(newPhone()))}`, 'message/rfc822')).outcome,
    'created',
  );
  assert.match((await sendOne(system, 'Subject: Hello\r\n\r\nOut of office', 'message/rfc822')).reason, /No ADF/);
});

test('the same ad lead posted three times at once gives three 200s, one lead and one robot call', async () => {
  const system = await world.addIntegration();
  await (await openProvider(world)).addPackage({ kind: 'robot', storeId: null });
  const lead = googleLead(system);
  const answers = await Promise.all([1, 2, 3].map(() => world.nobody.send('POST', '/intake/google-ads', lead)));
  assert.deepEqual(
    answers.map(({ status, body }) => [status, body]),
    Array(3).fill([200, {}]),
  );
  assert.deepEqual(outcomesOf(await admin.list(`/submissions?integrationId=${system.id}`)).sort(), [
    'created',
    'repeated',
    'repeated',
  ]);
  const { leadId } = await system.get('/intake/leads/g-1');
  assert.equal((await admin.list(`/robot-calls?leadId=${leadId}`)).length, 1);
});

test("Google's test lead is logged and creates nothing, and a wrong key is 401", async () => {
  const system = await world.addIntegration();
  await world.nobody.post('/intake/google-ads', googleLead(system, { is_test: true }));
  const [entry] = await admin.list(`/submissions?integrationId=${system.id}`);
  assert.deepEqual([entry.outcome, entry.leadId], ['test', null]);
  assert.equal((await admin.send('POST', `/submissions/${entry.id}/replay`, {})).status, 409);
  assert.equal((await world.nobody.send('POST', '/intake/google-ads', googleLead({ key: 'wrong' }))).status, 401);
});

test('past the limits the refusal is 413, and a body that is not JSON is logged', async () => {
  const system = await world.addIntegration();
  const statusOf = async (body) =>
    (await system.send('POST', '/intake/leads', body, { 'content-type': 'application/json' })).status;
  assert.equal(await statusOf(Array(5001).fill({})), 413);
  assert.equal(await statusOf({ notes: 'x'.repeat(10 * 1024 * 1024) }), 413);
  assert.equal(await statusOf(`{"notes":${'['.repeat(50_000)}${']'.repeat(50_000)}}`), 200);
  assert.equal(await statusOf('{"phone": '), 400);
  const [entry] = await admin.list(`/submissions?integrationId=${system.id}`);
  assert.equal((await admin.get(`/submissions/${entry.id}`)).original, '{"phone": ');
});

test('a rotated or revoked key stops at once, a pause refuses leads, and secrets are shown once', async () => {
  const system = await world.addIntegration();
  const address = `/integrations/${system.id}`;
  const statusOf = async (client) => (await client.send('POST', '/intake/leads', { phone: newPhone() })).status;
  const { key } = await admin.post(`${address}/rotate-key`);
  assert.deepEqual([await statusOf(system), await statusOf(world.as(key)), await statusOf(admin)], [401, 200, 403]);

  await admin.patch(address, { paused: true });
  assert.equal(await statusOf(world.as(key)), 403);
  assert.equal((await world.nobody.send('POST', '/intake/google-ads', googleLead({ key }))).status, 503);
  const shown = JSON.stringify([
    await admin.get(address),
    await world.db.selectFrom('events').select('data').execute(),
  ]);
  assert.ok(!shown.includes(key) && !shown.includes(system.webhookSecret));

  await admin.post(`${address}/revoke-key`);
  assert.equal(await statusOf(world.as(key)), 401);
});

test("a source's account adds up, follows its leads, and takes in a corrected rejection", async () => {
  const [system, store] = [await systemWithOwnSource(), await world.addStore()];
  const lead = { phone: newPhone(), region: store.region };
  const results = await send(system, [
    lead,
    lead,
    { ...lead, notes: 'Again' },
    { phone: newPhone(), region: 'Nowhere' },
    { externalId: 'x', name: 'Bo', phone: '555' },
  ]);
  await admin.post('/leads/cleanse', {
    leadIds: [results[0].leadId, results[3].leadId],
    result: 'reachable_interested',
  });
  const account = async () => {
    const {
      sourceId: _id,
      name: _name,
      quiet: _quiet,
      ...counts
    } = (await admin.list('/source-accounts')).find(({ sourceId }) => sourceId === system.sourceId);
    return counts;
  };
  const counts = {
    received: 5,
    created: 2,
    merged: 1,
    repeated: 1,
    rejected: 1,
    valid: 2,
    dispatched: 1,
    converted: 0,
  };
  assert.deepEqual(await account(), counts);

  const [rejected] = await admin.list(`/submissions?sourceId=${system.sourceId}&outcome=rejected`);
  assert.equal((await admin.send('POST', `/submissions/${rejected.id}/replay`, { phone: '556' })).status, 422);
  const replayed = await admin.post(`/submissions/${rejected.id}/replay`, { phone: newPhone() });
  assert.match(replayed.original, /"555"/);
  assert.equal((await system.get('/intake/leads/x')).leadId, replayed.leadId);
  assert.equal((await leadOf(replayed)).name, 'Bo');
  assert.deepEqual(await account(), { ...counts, created: 3, rejected: 0 });
});

test('erasing a customer empties their submissions, rejected ones too, and a repeat does not bring them back', async () => {
  const system = await world.addIntegration();
  const lead = { externalId: 'ida@example.com', name: 'Ida Wren', phone: newPhone(), email: 'ida@example.com' };
  const [{ leadId }] = await send(system, [lead, { name: 'Ida Wren', phone: '555' }]);
  await admin.post(`/leads/${leadId}/customer/erase`);

  const kept = [await admin.list(`/submissions?integrationId=${system.id}`), await system.list('/intake/events')];
  assert.equal(kept[0].length, 2);
  assert.doesNotMatch(JSON.stringify(kept), /ida[@ ]/i);
  assert.equal((await sendOne(system, lead)).outcome, 'repeated');
});

test('with no id the same content repeats for a day, and a silent integration is flagged', async () => {
  const system = await world.addIntegration();
  const lead = { phone: newPhone() };
  await send(system, lead);
  clock.advance(23 * HOUR);
  assert.equal((await sendOne(system, lead)).outcome, 'repeated');
  clock.advance(2 * HOUR);
  assert.equal((await sendOne(system, lead)).outcome, 'merged');

  const isQuiet = async () => (await admin.get(`/integrations/${system.id}`)).isQuiet;
  assert.equal(await isQuiet(), false);
  clock.advance(3 * DAY);
  assert.equal(await isQuiet(), true);
});

test('a closed lead reopens in its store within 90 days, and later in the pool, where it may meet its twin', async () => {
  const [{ manager }, system] = [await world.addStore(), await world.addIntegration()];
  const second = newPhone();
  const twin = await sendOne(system, { phone: second });
  const leads = [
    await world.addLead(manager),
    await world.addLead(manager),
    await world.addLead(manager, { otherPhones: [second] }),
  ];
  for (const lead of leads) await close(manager, lead);
  const enquire = async ({ phone }) => {
    const { leadId } = await sendOne(system, { phone });
    return world.db.selectFrom('leads').select(['id', 'status', 'storeId']).where('id', '=', leadId).executeTakeFirst();
  };

  assert.deepEqual(await enquire(leads[0]), { id: leads[0].id, status: 'following', storeId: manager.storeId });
  clock.advance(91 * DAY);
  assert.deepEqual(await enquire(leads[1]), { id: leads[1].id, status: 'cleansing', storeId: null });
  assert.equal((await enquire(leads[2])).id, twin.leadId);
});
