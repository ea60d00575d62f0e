import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { dayOf, HOUR, shiftDay } from '../../../domain/calendar.js';
import { clock } from '../../platform/clock.js';
import { transact } from '../../platform/database/transaction.js';
import { recordEvents, SYSTEM } from '../../platform/events.js';
import { newId } from '../../platform/ids.js';
import { address, read } from '../../testing/reports.js';
import { worldForFile } from '../../testing/world.js';

clock.set('2026-03-02T12:00:00Z');
after(clock.reset);
const world = await worldForFile();
const { admin } = world;
const today = () => dayOf(clock.now(), 'UTC');

test('a merge changes no figure, and its rows lead to the survivor', async () => {
  const { id, consultant } = await world.addStore();
  const kept = await world.addLead(consultant);
  const twin = await world.addLead(admin, { phone: kept.phone });
  const before = await read(admin, 'leads');
  await admin.post('/leads/dispatch', { leadIds: [twin.id], storeId: id });

  const merged = await read(admin, 'leads');
  assert.deepEqual(merged.series, before.series);
  assert.deepEqual(
    merged.rows.slice(0, 2).map(({ leadId }) => leadId),
    [kept.id, kept.id],
  );
  assert.equal((await read(consultant, 'leads')).total, 1);
});

test("days are the store's own, and across stores the install's, also after either zone changes", async () => {
  await admin.patch('/settings', { timeZone: 'UTC' });
  clock.set(`${shiftDay(today(), 1)}T18:20:00Z`);
  const [day, nextDay] = [today(), shiftDay(today(), 1)];
  const { id, consultant } = await world.addStore({ timeZone: 'Asia/Kathmandu' });
  await world.addLead(consultant);
  const daysFor = async (user, query) =>
    (await read(user, 'leads', { from: day, ...query })).series.map((point) => point.day);
  assert.deepEqual(
    [await daysFor(consultant), await daysFor(admin, { storeId: id }), await daysFor(admin)],
    [[nextDay], [nextDay], [day]],
  );

  await admin.patch(`/stores/${id}`, { timeZone: 'Asia/Calcutta' });
  assert.deepEqual([await daysFor(consultant), await daysFor(admin)], [[day], [day]]);

  const { total } = await read(admin, 'leads');
  await admin.patch(`/stores/${id}`, { timeZone: null });
  await admin.patch('/settings', { timeZone: 'Asia/Tokyo' });
  assert.deepEqual([await daysFor(consultant), await daysFor(admin)], [[nextDay], [nextDay]]);
  assert.equal((await read(admin, 'leads')).total, total);
  await admin.patch('/settings', { timeZone: 'UTC' });
});

test('any range of days, whole months or not, counts exactly the events in it', async () => {
  const { id: storeId } = await world.addStore();
  const times = Array.from({ length: 2500 }, (_, index) => new Date(Date.parse('2023-11-20') + index * 1.7 * HOUR));
  const misses = times.map((at) => ({ type: 'lead.deadline_missed', actor: SYSTEM, leadId: newId(), storeId, at }));
  await transact(world.db, (tx) => recordEvents(tx, misses));

  const someDay = fc.integer({ min: 0, max: 200 }).map((days) => shiftDay('2023-11-01', days));
  const countsMatch = fc.asyncProperty(someDay, someDay, async (...days) => {
    const [from, to] = days.sort();
    const query = { from, to, measure: 'misses' };
    const expected = times.map((at) => at.toISOString().slice(0, 10)).filter((day) => from <= day && day <= to).length;
    assert.equal((await admin.get(address('follow-ups', query))).total, expected);
    assert.equal((await admin.list(address('follow-ups/breakdown', query)))[0]?.measures.misses.count ?? 0, expected);
  });
  await fc.assert(countsMatch, {
    seed: 8,
    numRuns: 40,
    examples: [
      ['2024-01-01', '2024-02-29'],
      ['2023-12-31', '2024-03-01'],
    ],
  });

  await admin.patch(`/stores/${storeId}`, { timeZone: 'America/Chicago' });
  assert.equal((await admin.get(address('follow-ups', { storeId, measure: 'misses' }))).total, times.length);
  const { body: csv } = await admin.send(
    'GET',
    address('follow-ups/rows', { storeId, measure: 'misses', format: 'csv' }),
  );
  assert.equal(csv.trim().split('\n').length, times.length + 1);
});

test('reports read while leads arrive count each lead once', async () => {
  const { manager } = await world.addStore();
  const addAndRead = async () => {
    await world.addLead(manager);
    assert.ok((await manager.get(address('leads'))).total > 0);
  };
  await Promise.all(Array.from({ length: 20 }, addAndRead));
  assert.equal((await read(manager, 'leads')).total, 20);
});

test("a report is refused outside the caller's scope, and bad filters are named", async () => {
  const { id, manager, consultant } = await world.addStore();
  const colleague = await world.addUser('consultant', id);
  const other = await world.addStore();
  for (const path of ['leads', 'leads/rows', 'leads/breakdown']) {
    assert.equal((await manager.send('GET', address(path, { storeId: other.id }))).status, 403);
    assert.equal((await consultant.send('GET', address(path, { ownerId: colleague.id }))).status, 403);
  }
  await world.addLead(colleague);
  assert.deepEqual(await consultant.list(address('leads/breakdown')), []);
  assert.equal((await admin.send('GET', address('constructor'))).status, 404);

  const mistakes = {
    from: '2026-02-30',
    to: '1999-01-01',
    measure: 'orders',
    storeId: newId(),
    format: 'pdf',
    cursor: 'x',
  };
  for (const [field, value] of Object.entries(mistakes)) {
    const { status, body } = await admin.send('GET', address('leads/rows', { [field]: value }));
    assert.deepEqual([status, Object.keys(body.fields)], [400, [field]]);
  }
});

test("a lead contacted by two stores in turn counts in each store's funnel, and once in the network's", async () => {
  const [first, second] = [await world.addStore(), await world.addStore()];
  const contactedFor = async (user) => (await read(user, 'funnel', { measure: 'contacted' })).total;
  const before = await contactedFor(admin);
  const { id: leadId } = await world.addLead(first.consultant);
  await first.consultant.post('/follow-ups', { leadId, type: 'call', note: 'Spoke' });
  await admin.post('/leads/recall', { leadIds: [leadId], reason: 'Moved away' });
  await admin.post('/leads/dispatch', { leadIds: [leadId], storeId: second.id });
  await second.manager.post('/follow-ups', { leadId, type: 'call', note: 'Spoke' });
  assert.deepEqual(
    [await contactedFor(first.manager), await contactedFor(second.manager), await contactedFor(admin)],
    [1, 1, before + 1],
  );
});
