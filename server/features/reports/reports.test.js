import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { DAY, dayOf, HOUR, MINUTE, shiftDay } from '../../../domain/calendar.js';
import { clock } from '../../platform/clock.js';
import { transact } from '../../platform/database/transaction.js';
import { recordEvents, SYSTEM } from '../../platform/events.js';
import { newId } from '../../platform/ids.js';
import { worldForFile } from '../../testing/world.js';
import { REPORTS } from './catalogue.js';

clock.set('2026-03-02T12:00:00Z');
after(clock.reset);
const world = await worldForFile();
const { admin } = world;
const showroom = await admin.post('/sources', { name: 'Showroom', channel: 'offline', weight: 50 });

const ALWAYS = { from: '2000-01-01', to: '2099-12-31' };
const address = (path, query) => `/reports/${path}?${new URLSearchParams({ ...ALWAYS, ...query })}`;
const sumOf = (items) => items.reduce((sum, { count }) => sum + count, 0);

/** A report with its rows, having checked that the chart, the groups and the rows all add up to its total. */
async function read(user, name, query) {
  const report = await user.get(address(name, query));
  const rows = await user.list(address(`${name}/rows`, { limit: 200, ...query }));
  assert.equal(sumOf(report.series), report.total);
  assert.equal(rows.length, report.total);
  for (const { day, count } of report.series)
    assert.equal(rows.filter(({ at }) => dayOf(new Date(at), report.timeZone) === day).length, count);
  for (const { kind, count } of report.kinds) assert.equal(rows.filter((row) => row.kind === kind).length, count);
  return { ...report, rows };
}

/** A store with a second consultant. `check` compares the customers in a report, as each role sees it. */
async function addScene(fields) {
  const store = await world.addStore(fields);
  const colleague = await world.addUser('consultant', store.id);
  const rival = (await world.addStore()).manager;
  async function check(name, { measure = REPORTS[name][0], inStore, own }) {
    const namesFor = async (user, query) =>
      (await read(user, name, { measure, ...query })).rows.map((row) => row.name ?? 'withheld').sort();
    assert.deepEqual(await namesFor(admin, { storeId: store.id }).then((names) => names.length), inStore.length);
    assert.deepEqual(await namesFor(store.manager), inStore);
    assert.deepEqual(await namesFor(store.consultant), own);
    assert.deepEqual(await namesFor(rival), []);
    return read(admin, name, { measure, storeId: store.id });
  }
  return { ...store, colleague, check };
}

const followUp = (user, lead, type = 'call') => user.post('/follow-ups', { leadId: lead.id, type, note: 'Spoke' });
const countsOf = ({ kinds }) => Object.fromEntries(kinds.map(({ kind, name, count }) => [name ?? kind, count]));
const today = () => dayOf(clock.now(), 'UTC');

test('the network counts a lead once, a store when it arrives and a consultant when it becomes theirs', async () => {
  const { id, manager, consultant, colleague, check } = await addScene();
  const before = (await read(admin, 'leads')).total;
  await world.addLead(consultant, { name: 'Ann', sourceId: showroom.id });
  await world.addLead(colleague, { name: 'Bob' });
  const sent = await world.addLead(admin, { name: 'Cy' });
  await world.addLead(admin, { name: 'Di' });
  await admin.post('/leads/dispatch', { leadIds: [sent.id], storeId: id });
  await manager.post('/leads/assign', { leadIds: [sent.id], ownerId: consultant.id });

  const report = await check('leads', { inStore: ['Ann', 'Bob', 'Cy'], own: ['Ann', 'Cy'] });
  assert.deepEqual(countsOf(report), { Website: 2, Showroom: 1 });
  assert.equal((await read(admin, 'leads')).total, before + 4);
  assert.equal((await admin.list(address('leads/rows', { storeId: id, kind: showroom.id }))).length, 1);
  const byOwner = await manager.list(address('leads/breakdown'));
  assert.deepEqual(
    byOwner.map((owner) => [owner.id, owner.measures.received.count]),
    [
      [consultant.id, 2],
      [colleague.id, 1],
    ],
  );
});

test('showroom reception counts walk-ins and visits', async () => {
  const { consultant, colleague, check } = await addScene();
  await followUp(consultant, await world.addLead(consultant, { name: 'Ann', sourceId: showroom.id }));
  await followUp(colleague, await world.addLead(colleague, { name: 'Bob' }), 'visit');
  const report = await check('reception', { inStore: ['Ann', 'Bob'], own: ['Ann'] });
  assert.deepEqual(countsOf(report), { walk_in: 1, visit: 1 });
});

test('customers are counted when won or lost', async () => {
  const { manager, consultant, colleague, check } = await addScene();
  const lost = [await world.addLead(consultant, { name: 'Ann' }), await world.addLead(colleague, { name: 'Bob' })];
  await manager.post('/leads/cleanse', { leadIds: lost.map(({ id }) => id), result: 'reachable_not' });
  await check('customers', { measure: 'lost', inStore: ['Ann', 'Bob'], own: ['Ann'] });
  await check('customers', { inStore: [], own: [] });
});

test('cleansing counts each call by its result', async () => {
  const { manager, consultant, colleague, check } = await addScene();
  const [ann, bob] = [
    await world.addLead(consultant, { name: 'Ann' }),
    await world.addLead(colleague, { name: 'Bob' }),
  ];
  await manager.post('/leads/cleanse', { leadIds: [ann.id, bob.id], result: 'unreachable' });
  await manager.post('/leads/cleanse', { leadIds: [ann.id], result: 'reachable_interested' });
  const report = await check('cleansing', { inStore: ['Ann', 'Ann', 'Bob'], own: ['Ann', 'Ann'] });
  assert.deepEqual(countsOf(report), { unreachable: 2, reachable_interested: 1 });
  assert.equal(report.measures.robotCalls.count, 0);
});

test('the follow-up report times first contacts, and a recall leaves misses with the store that made them', async () => {
  const { id, manager, consultant, colleague, check } = await addScene();
  const [ann, bob] = [
    await world.addLead(consultant, { name: 'Ann' }),
    await world.addLead(colleague, { name: 'Bob' }),
  ];
  clock.advance(10 * MINUTE);
  await followUp(consultant, ann);
  clock.advance(20 * MINUTE);
  await followUp(consultant, ann, 'message');
  await followUp(colleague, bob);
  assert.deepEqual(countsOf(await check('follow-ups', { inStore: ['Ann', 'Ann', 'Bob'], own: ['Ann', 'Ann'] })), {
    call: 2,
    message: 1,
  });
  const { measures } = await check('follow-ups', { measure: 'firstContacts', inStore: ['Ann', 'Bob'], own: ['Ann'] });
  assert.equal(Math.round(measures.firstContacts.amount / 2 / 60), 20);

  await admin.post('/leads/recall', { leadIds: [bob.id], reason: 'Moved away' });
  await world.pass(13 * DAY);
  const withheld = (count) => Array(count).fill('withheld');
  await check('follow-ups', { measure: 'misses', inStore: withheld(3), own: withheld(3) });
  const recalls = await check('follow-ups', { measure: 'recalls', inStore: withheld(2), own: withheld(1) });
  assert.deepEqual(countsOf(recalls), { neglected: 1, by_hand: 1 });
  assert.deepEqual(
    recalls.rows.map(({ name }) => name),
    ['Ann', 'Bob'],
  );

  const countsFor = async (user, party) => {
    const found = (await user.list(address('follow-ups/breakdown'))).find((item) => item.id === party);
    return Object.values(found.measures).map(({ count }) => count);
  };
  assert.deepEqual(await countsFor(admin, id), [3, 2, 3, 2]);
  assert.deepEqual(await countsFor(manager, consultant.id), [2, 1, 3, 1]);
  const { body: csv } = await manager.send('GET', address('leads/rows', { format: 'csv' }));
  assert.equal(csv.trim().split('\n').length, 3);
  assert.doesNotMatch(csv, new RegExp(`Ann|${ann.phone.slice(2)}`));
});

test('a merge changes no figure, and its rows lead to the survivor', async () => {
  const { id, consultant } = await addScene();
  const kept = await world.addLead(consultant);
  const twin = await world.addLead(admin, { phone: kept.phone, sourceId: showroom.id });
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
  const { id, consultant } = await addScene({ timeZone: 'Asia/Kathmandu' });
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
  const { manager, consultant, colleague } = await addScene();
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
