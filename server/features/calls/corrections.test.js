import assert from 'node:assert/strict';
import { test } from 'node:test';
import { after, DAY, dayOf, HOUR, instantAt } from '../../../domain/calendar.js';
import { clock } from '../../platform/clock.js';
import { openProvider } from '../../testing/provider.js';
import { newPhone, worldForFile } from '../../testing/world.js';

const world = await worldForFile();
const { admin } = world;
const system = await world.addIntegration();
const provider = await openProvider(world);
await provider.addPackage({ seats: 50 });
await admin.patch('/settings', { callingHours: { from: '00:00', to: '24:00' } });

async function receive(fields) {
  const sent = { phone: newPhone(), ...fields };
  const [{ leadId, outcome }] = (await system.post('/intake/leads', sent)).results;
  await world.runJobs();
  return { ...sent, outcome, id: leadId };
}
const answer = (lead, fields) => provider.report(provider.requestsFor(lead).at(-1), fields);
const timesCalled = (phone) => provider.requestsFor({ phone }).length;
async function edit({ id }, fields) {
  await admin.patch(`/leads/${id}`, fields);
  await world.runJobs();
}

test('a result for a number that was corrected meanwhile lists that number, and the new one is called', async () => {
  const [lead, phone] = [await receive(), newPhone()];
  await edit(lead, { phone });
  await answer(lead, { result: 'invalid_number', doNotCall: true });

  const { status, doNotCall } = await admin.get(`/leads/${lead.id}`);
  assert.deepEqual([status, doNotCall, timesCalled(phone)], ['cleansing', false, 1]);
  assert.deepEqual(
    (await admin.list('/do-not-call')).map((entry) => entry.phone),
    [lead.phone],
  );
});

test('a corrected number starts with no failed attempt', async () => {
  const [lead, phone] = [await receive(), newPhone()];
  await answer(lead, { result: 'unreachable' });
  await world.pass(4 * HOUR);
  await edit(lead, { phone });
  await answer({ phone }, { result: 'unreachable' });
  assert.equal((await admin.get(`/leads/${lead.id}`)).status, 'cleansing');
});

test('an edit that gives a lead a phone has it called, and another edit does not undo a cancellation', async () => {
  const [lead, phone] = [await receive({ phone: undefined, email: 'only@example.com' }), newPhone()];
  await world.pass(HOUR);
  await edit(lead, { phone });
  assert.equal(timesCalled(phone), 1);

  const [call] = await admin.list(`/robot-calls?leadId=${lead.id}`);
  await admin.post(`/robot-calls/${call.id}/cancel`);
  await edit(lead, { notes: 'Prefers email' });
  assert.equal(timesCalled(phone), 1);
});

test('a repeat that withdraws consent stops the retry, with or without the phone', async () => {
  for (const withPhone of [true, false]) {
    const lead = await receive({ externalId: `consent-${withPhone}` });
    await answer(lead, { result: 'unreachable' });
    const again = await receive({
      externalId: lead.externalId,
      phone: withPhone ? lead.phone : undefined,
      consent: false,
    });
    await world.pass(5 * HOUR);
    const { consent } = await admin.get(`/leads/${lead.id}`);
    assert.deepEqual([again.outcome, consent, timesCalled(lead.phone)], ['repeated', false, 1]);
  }
});

test("a waiting pool lead that gains a region takes up that store's calling hours", async () => {
  const { region } = await world.addStore({ timeZone: 'America/Los_Angeles' });
  await admin.patch('/settings', { callingHours: { from: '09:00', to: '20:00' } });
  clock.set(instantAt(dayOf(after(clock.now(), DAY), 'UTC'), '20:30', 'UTC'));
  const lead = await receive();
  assert.equal(timesCalled(lead.phone), 0);
  await edit(lead, { region });
  assert.equal(timesCalled(lead.phone), 1);
});
