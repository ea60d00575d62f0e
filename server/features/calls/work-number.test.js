import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dayOf, HOUR, MINUTE, shiftDay } from '../../../domain/calendar.js';
import { clock } from '../../platform/clock.js';
import { transact } from '../../platform/database/transaction.js';
import { SYSTEM } from '../../platform/events.js';
import { freePort } from '../../platform/free-port.js';
import { createStandIn } from '../../stand-in/provider.js';
import { openProvider, PACKAGE_TERMS } from '../../testing/provider.js';
import { eventually } from '../../testing/waiting.js';
import { newPhone, worldForFile } from '../../testing/world.js';
import { sendSms } from './sms.js';

const world = await worldForFile();
const { admin } = world;
const SEAT = { number: '(312) 555-0100', staffPhone: '312 555 0111' };

async function equippedStore(terms) {
  const store = await world.addStore();
  const provider = await openProvider(world);
  const bought = await provider.addPackage({ kind: 'work_number', storeId: store.id, paidBy: 'dealer', ...terms });
  await store.manager.put(`/work-seats/${store.consultant.id}`, SEAT);
  const usage = () => admin.get(`/packages/${bought.id}`);
  return { ...store, provider, bought, usage, lead: await world.addLead(store.consultant) };
}
const text = (lead) => transact(world.db, (tx) => sendSms(tx, SYSTEM, { lead, text: 'Your link', about: 'coupon' }));
const storyOf = async ({ id }) => (await admin.list(`/leads/${id}/timeline`)).map(({ type }) => type);

test('a work number call is bridged, and logs itself once as a follow-up with its duration', async () => {
  const { consultant, provider, lead, usage } = await equippedStore();
  assert.deepEqual(await consultant.get('/call-services'), { robot: false, sms: true, workNumber: '+13125550100' });
  const call = await consultant.post('/phone-calls', { leadId: lead.id });
  assert.equal((await consultant.send('POST', '/phone-calls', { leadId: lead.id })).body.code, 'call_in_progress');
  const [{ type, callId, phone, workNumber, staffPhone }] = provider.requests;
  assert.deepEqual(
    [type, callId, phone, workNumber, staffPhone],
    ['phone.call', call.id, lead.phone, '+13125550100', '+13125550111'],
  );

  await Promise.all([1, 2].map(() => provider.report(provider.requests[0], { result: 'answered', durationSec: 125 })));
  const followUps = await consultant.list(`/follow-ups?leadId=${lead.id}`);
  assert.deepEqual(
    followUps.map(({ userId, callDurationSec }) => [userId, callDurationSec]),
    [[consultant.id, 125]],
  );
  assert.deepEqual([(await consultant.get(`/leads/${lead.id}`)).status, (await usage()).minutesUsed], ['following', 3]);
});

test('a call that failed, or that ends after a recall, is no follow-up', async () => {
  const { consultant, provider, lead } = await equippedStore();
  await consultant.post('/phone-calls', { leadId: lead.id });
  await provider.report(provider.requests[0], { result: 'failed' });
  await consultant.post('/phone-calls', { leadId: lead.id });
  await admin.post('/leads/recall', { leadIds: [lead.id], reason: 'A complaint' });
  await provider.report(provider.requests[1], { result: 'answered', durationSec: 20 });
  assert.deepEqual(await admin.list(`/follow-ups?leadId=${lead.id}`), []);
  assert.equal((await storyOf(lead)).filter((type) => type === 'phone_call.ended').length, 2);
});

test('a call needs a package, a seat, a working provider and a customer who may be called', async () => {
  const bare = await world.addStore();
  const { consultant, manager, provider, lead } = await equippedStore();
  const refusal = async (user, { id }) => {
    const { status, body } = await user.send('POST', '/phone-calls', { leadId: id });
    return `${status} ${body.code}`;
  };
  assert.equal(await refusal(bare.consultant, await world.addLead(bare.consultant)), '402 no_package');
  assert.equal(await refusal(bare.consultant, lead), '403 forbidden');
  assert.equal(await refusal(manager, lead), '409 no_seat');
  provider.statusFor = () => 500;
  assert.equal(await refusal(consultant, lead), '424 provider_failed');
  await consultant.post(`/leads/${lead.id}/do-not-call`);
  assert.equal(await refusal(consultant, lead), '409 do_not_call');
  await assert.rejects(text(lead), { code: 'do_not_call' });
});

test('a store gives out no more seats or numbers than it bought, and only its own', async () => {
  const { id: storeId, manager, consultant } = await equippedStore({ seats: 2, numbers: 1 });
  const [second, third] = [await world.addUser('consultant', storeId), await world.addUser('consultant', storeId)];
  const give = (user, seat, by = manager) => by.send('PUT', `/work-seats/${user.id}`, seat);
  assert.ok((await give(second, { ...SEAT, number: '312 555 0199' })).body.fields.number);
  assert.ok((await give(second, { ...SEAT, staffPhone: '12' })).body.fields.staffPhone);
  assert.equal((await give(second, SEAT, (await world.addStore()).manager)).status, 403);
  const rivals = await Promise.all([give(second, SEAT), give(third, SEAT)]);
  assert.deepEqual(rivals.map(({ status }) => status).sort(), [200, 409]);

  await manager.remove(`/work-seats/${consultant.id}`);
  assert.equal((await consultant.get('/call-services')).workNumber, null);
});

test('simultaneous SMS never overdraw the package, and the ledger equals its total', async () => {
  const { provider, lead, bought, usage, manager } = await equippedStore({ sms: 3 });
  const outcomes = await Promise.allSettled(Array.from({ length: 6 }, () => text(lead)));
  assert.deepEqual(outcomes.map(({ reason }) => reason?.status ?? 0).sort(), [0, 0, 0, 402, 402, 402]);
  await world.runJobs();
  assert.deepEqual(
    provider.requests.map(({ type, text: sent }) => `${type} ${sent}`),
    Array(3).fill('sms.send Your link'),
  );

  for (const _repeat of [1, 2]) await provider.report(provider.requests[0], { result: 'failed' });
  const ledger = await manager.list(`/packages/${bought.id}/usage`);
  assert.deepEqual([(await usage()).smsUsed, ledger.map(({ sms }) => sms)], [2, [-1, 1, 1, 1]]);
  assert.equal((await manager.get('/call-services')).sms, true);
});

test('an SMS that the provider never takes is retried under one id, then returned to the package', async () => {
  const { provider, lead, usage } = await equippedStore();
  provider.statusFor = () => 503;
  await text(lead);
  for (let tries = 0; tries < 18; tries += 1) await world.pass(5 * MINUTE);
  assert.equal(new Set(provider.requests.map(({ callId }) => callId)).size, 1);
  assert.deepEqual([(await usage()).smsUsed, (await storyOf(lead)).includes('sms.failed')], [0, true]);
});

test('admins and the store are warned once at 80% and once before the end', async () => {
  const validTo = shiftDay(dayOf(clock.now(), 'UTC'), 15);
  const { id: storeId, lead, bought } = await equippedStore({ sms: 5, validTo });
  const warnings = async () => {
    const notices = await world.db
      .selectFrom('notices')
      .selectAll()
      .where('audience', '=', `managers:${storeId}`)
      .orderBy('id')
      .execute();
    return notices.filter(({ data }) => data.packageId === bought.id).map(({ data }) => data.warning);
  };
  for (const _sms of [1, 2, 3]) await text(lead);
  await world.runJobs();
  assert.deepEqual(await warnings(), []);
  await text(lead);
  await world.runJobs();
  await world.pass(24 * HOUR);
  assert.deepEqual(await warnings(), ['sms_low', 'expiring']);
});

test("a secret is shown once and stored nowhere else, and a manager sees only the store's packages", async () => {
  const { manager, bought } = await equippedStore();
  const replaced = await admin.post(`/packages/${bought.id}/secret`);
  assert.notEqual(replaced.secret, bought.secret);
  const shown = [
    await admin.get('/packages'),
    await admin.patch(`/packages/${bought.id}`, { minutes: 2000 }),
    await world.db.selectFrom('events').select('data').execute(),
  ];
  assert.doesNotMatch(JSON.stringify(shown), /whsec_/);
  assert.deepEqual(
    (await manager.list('/packages')).map(({ id, providerUrl }) => [id, providerUrl]),
    [[bought.id, undefined]],
  );
  assert.equal((await (await world.addStore()).manager.send('GET', `/packages/${bought.id}/usage`)).status, 403);

  const refused = (changes) =>
    admin.send('PATCH', `/packages/${bought.id}`, changes).then(({ body }) => Object.keys(body.fields));
  assert.deepEqual(
    [await refused({ validTo: '2019-01-01' }), await refused({ kind: 'robot' })],
    [['validTo'], ['kind']],
  );
});

test('the stand-in answers by the last digit, can be down, fail or answer twice, and is tested without a lead', async (t) => {
  await admin.patch('/settings', { callingHours: { from: '00:00', to: '24:00' } });
  const { id: storeId, consultant } = await world.addStore();
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const bought = await admin.post('/packages', { ...PACKAGE_TERMS, storeId, providerUrl: url });
  const [secrets, reports] = [[], []];
  const standIn = createStandIn({ secrets, delayMs: 0, onReport: (_request, { result }) => reports.push(result) });
  t.after(() => standIn.close());
  const tested = async () => (await admin.post(`/packages/${bought.id}/test`)).status;
  const playing = (path) => admin.patch(`/packages/${bought.id}`, { providerUrl: url + path });
  async function reportsOn(digit, count = 1) {
    const { id } = await world.addLead(consultant, { phone: newPhone().replace(/0$/, digit) });
    await consultant.post('/robot-calls', { leadId: id });
    await world.runJobs();
    await eventually(() => reports.length === count);
    return reports.splice(0).join();
  }

  assert.equal(await tested(), null);
  await standIn.listen({ host: '127.0.0.1', port });
  assert.equal(await tested(), 401);
  secrets.push(bought.secret);
  assert.equal(await tested(), 202);
  assert.deepEqual(
    [await reportsOn(0), await reportsOn(7), await reportsOn(8), await reportsOn(9)],
    ['reachable_interested', 'reachable_not', 'unreachable', 'invalid_number'],
  );
  await playing('/twice');
  assert.equal(await reportsOn(7, 2), 'reachable_not,reachable_not');
  await playing('/failing');
  assert.equal(await reportsOn(0), 'failed');
  await playing('/down');
  assert.equal(await tested(), 503);
});
