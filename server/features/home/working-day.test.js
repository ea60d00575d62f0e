import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { after, DAY, dayOf, HOUR, instantAt, MINUTE, shiftDay } from '../../../domain/calendar.js';
import { clock } from '../../platform/clock.js';
import { openSocket } from '../../testing/sockets.js';
import { newPhone, worldForFile } from '../../testing/world.js';

const world = await worldForFile();
const { admin, source, addLead } = world;

const namesFor = async (user, filters) =>
  (await user.list(`/leads?${new URLSearchParams(filters)}`)).map(({ name }) => name);
const statusOf = async (user, ...request) => (await user.send(...request)).status;
const inHours = (hours) => after(clock.now(), hours * HOUR).toISOString();

describe('finding leads', () => {
  test('any part of a name or of either phone finds a lead, in any spelling', async () => {
    const { consultant } = await world.addStore();
    await addLead(consultant, { name: 'Zoé Lefèvre', phone: '(202) 555-0143', otherPhones: ['312 555 0188'] });
    await addLead(consultant, { name: '王小梅' });
    for (const q of ['2025550143', '555 0143', '+1 202-555-0143', '(312) 555-0188', 'zoe', 'FÈV', 'lefevre zoé'])
      assert.deepEqual(await namesFor(consultant, { q }), ['Zoé Lefèvre'], q);
    assert.deepEqual(await namesFor(consultant, { q: '小梅' }), ['王小梅']);
    for (const q of ['%', '_', '\\']) assert.deepEqual(await namesFor(consultant, { q }), [], q);
  });

  test("a consultant finds no colleague's customer, by search or by filter", async () => {
    const { id, consultant, manager } = await world.addStore();
    const { phone } = await addLead(consultant, { name: 'Priya Nair' });
    const colleague = await world.addUser('consultant', id);
    for (const filters of [{ q: 'priya' }, { q: phone }, { ownerId: consultant.id }])
      assert.deepEqual([await namesFor(colleague, filters), await namesFor(manager, filters)], [[], ['Priya Nair']]);
  });

  test('filters narrow together', async () => {
    const { id: storeId, consultant, manager } = await world.addStore();
    const { id: sourceId } = await admin.post('/sources', { name: 'Fair', channel: 'offline', weight: 85 });
    await addLead(consultant, { name: 'Tagged', sourceId, tags: ['Fleet'] });
    await addLead(manager, { name: 'Plain' });
    const filters = { rating: 'A', sourceId, tag: 'FLEET', ownerId: consultant.id };
    for (const [name, value] of Object.entries(filters))
      assert.deepEqual(await namesFor(admin, { storeId, status: 'new', [name]: value }), ['Tagged'], name);
    assert.deepEqual(await namesFor(admin, { ...filters, status: 'lost' }), []);
  });
});

describe('entering and changing leads', () => {
  test('another spelling of either phone is offered the existing lead, on entry and on edit', async () => {
    const { consultant } = await world.addStore();
    const lead = await addLead(consultant, { phone: '202-555-0117', otherPhones: ['312-555-0117'] });
    const other = await addLead(consultant);
    for (const phone of ['+1 202 555 0117', '(312) 555-0117']) {
      const entered = await consultant.send('POST', '/leads', { name: 'Again', phone, sourceId: source.id });
      const edited = await consultant.send('PATCH', `/leads/${other.id}`, { phone });
      for (const { status, body } of [entered, edited]) assert.deepEqual([status, body.leadId], [409, lead.id]);
    }
  });

  test('Save tapped twice makes one lead, with no warning that it duplicates itself', async () => {
    const { consultant } = await world.addStore();
    const entry = { id: randomUUID(), name: 'Twice', phone: newPhone(), sourceId: source.id };
    assert.deepEqual(await Promise.all([1, 2].map(() => statusOf(consultant, 'POST', '/leads', entry))), [201, 201]);
    assert.deepEqual(await namesFor(consultant), ['Twice']);
  });

  test('an edit rescores, frees the old phone, and leaves other fields, store, owner and status alone', async () => {
    const { consultant, manager } = await world.addStore();
    await admin.post('/rating-rules', { field: 'model', condition: '= Halo', points: 35 });
    const lead = await addLead(consultant, { email: 'a@example.com', notes: 'Keep' });
    const changes = { model: 'Halo', phone: newPhone(), email: '', status: 'lost', ownerId: manager.id, storeId: null };
    const { rating, email, notes, status, ownerId, storeId } = await consultant.patch(`/leads/${lead.id}`, changes);
    assert.deepEqual(
      [rating, email, notes, status, ownerId, storeId],
      ['A', null, 'Keep', 'new', consultant.id, lead.storeId],
    );
    assert.equal((await addLead(consultant, { phone: lead.phone })).phone, lead.phone);
  });

  test('a bad edit names its field', async () => {
    const { consultant } = await world.addStore();
    const { id } = await addLead(consultant);
    for (const edit of [{ name: '  ' }, { phone: '555' }, { otherPhones: ['x'] }, { sourceId: id }, { budget: -1 }])
      assert.deepEqual(
        Object.keys((await consultant.send('PATCH', `/leads/${id}`, edit)).body.fields),
        Object.keys(edit),
      );
  });

  test('a lead is lost with a reason and loses its task, and reopening gives it a new deadline', async () => {
    const { consultant } = await world.addStore();
    const { id } = await addLead(consultant);
    assert.equal(await statusOf(consultant, 'POST', `/leads/${id}/reopen`), 409);
    assert.equal(await statusOf(consultant, 'POST', `/leads/${id}/lose`, { reason: ' ' }), 400);
    assert.equal(await statusOf((await world.addStore()).manager, 'POST', `/leads/${id}/lose`, { reason: 'X' }), 403);
    assert.equal((await consultant.post(`/leads/${id}/lose`, { reason: 'Price' })).lostReason, 'Price');
    assert.deepEqual(await consultant.list('/tasks'), []);

    const { status, lostReason, nextFollowUpAt } = await consultant.post(`/leads/${id}/reopen`);
    assert.deepEqual([status, lostReason], ['following', null]);
    assert.equal((await consultant.list('/tasks'))[0].dueAt, nextFollowUpAt);
  });
});

describe('tasks', () => {
  test("today ends at midnight on the store's clock", async () => {
    const timeZone = 'America/Los_Angeles';
    const { consultant } = await world.addStore({ timeZone });
    const day = shiftDay(dayOf(clock.now(), timeZone), 1);
    clock.set(instantAt(day, '18:30', timeZone));
    await consultant.post('/tasks', { title: 'Tonight', dueAt: instantAt(day, '19:00', timeZone) });
    await consultant.post('/tasks', { title: 'Tomorrow', dueAt: instantAt(shiftDay(day, 1), '09:00', timeZone) });
    const titlesIn = async (view) => (await consultant.list(`/tasks?view=${view}`)).map(({ title }) => title);
    assert.deepEqual(await Promise.all(['today', 'upcoming', 'overdue'].map(titlesIn)), [
      ['Tonight'],
      ['Tomorrow'],
      [],
    ]);
    assert.equal((await consultant.get('/home')).counts.tasksDue, 1);
  });

  test('a manual task is ticked off, and a follow-up task only by a follow-up', async () => {
    const { consultant } = await world.addStore();
    const lead = await addLead(consultant);
    const [automatic] = await consultant.list('/tasks');
    const manual = await consultant.post('/tasks', { title: 'Send brochure', dueAt: inHours(1), leadId: lead.id });
    assert.equal(await statusOf(consultant, 'PATCH', `/tasks/${automatic.id}`, { done: true }), 409);
    await consultant.patch(`/tasks/${manual.id}`, { done: true });
    clock.advance(MINUTE);
    await consultant.post('/follow-ups', { leadId: lead.id, type: 'call', note: '' });
    const done = await consultant.list('/tasks?view=done');
    assert.deepEqual(
      done.map(({ id }) => id),
      [automatic.id, manual.id],
    );
  });

  test('only those who manage someone give or change their tasks, and a task never shows a lead out of scope', async () => {
    const { id, consultant, manager } = await world.addStore();
    const colleague = await world.addUser('consultant', id);
    const lead = await addLead(consultant);
    const task = { title: 'Call back', dueAt: inHours(1), userId: consultant.id };
    assert.equal(await statusOf(colleague, 'POST', '/tasks', task), 403);
    assert.equal(await statusOf(manager, 'POST', '/tasks', { ...task, userId: colleague.id, leadId: lead.id }), 400);
    const given = await manager.post('/tasks', { ...task, leadId: lead.id });
    assert.equal(await statusOf(colleague, 'PATCH', `/tasks/${given.id}`, { done: true }), 403);
    assert.equal((await consultant.patch(`/tasks/${given.id}`, { done: true })).lead.name, lead.name);
    await manager.post('/leads/assign', { leadIds: [lead.id], ownerId: colleague.id });
    assert.equal((await consultant.get(`/tasks/${given.id}`)).lead, null);
  });

  test('task.due is pushed once for each due time, to whoever has the task', async (t) => {
    const { consultant, manager } = await world.addStore();
    const socket = await openSocket(world.url, consultant.token);
    t.after(socket.close);
    const lead = await addLead(consultant);
    const task = await consultant.post('/tasks', { title: 'Ring', dueAt: inHours(1) });
    const dueCount = async (user) => (await user.list('/notices')).filter(({ type }) => type === 'task.due').length;

    await world.pass(2 * HOUR);
    await world.pass(HOUR);
    await socket.received('task.due', ({ taskId }) => taskId === task.id);
    assert.equal(await dueCount(consultant), 1);
    await consultant.patch(`/tasks/${task.id}`, { dueAt: inHours(1) });
    await world.pass(4 * DAY);
    await socket.received('task.due', ({ leadId }) => leadId === lead.id);
    assert.deepEqual([await dueCount(consultant), await dueCount(manager)], [3, 0]);
  });
});

test('Home lists the most urgent first, and no lead twice', async () => {
  const { consultant } = await world.addStore();
  for (const name of ['Oldest', 'Older']) {
    await addLead(consultant, { name });
    clock.advance(HOUR);
  }
  await world.pass(5 * DAY);
  await addLead(consultant, { name: 'New' });
  const { leads, tasks, counts } = await consultant.get('/home');
  const sections = Object.entries(leads).map(([view, rows]) => [view, ...rows.map(({ name }) => name)].join(' '));
  assert.deepEqual(sections, ['overdue Oldest Older', 'fresh New']);
  assert.deepEqual([tasks, counts], [[], { fresh: 3, overdue: 2, inStores: 3, tasksDue: 2 }]);
});

test('on a light day Home shows what comes next', async () => {
  const { consultant, manager } = await world.addStore();
  const lead = await addLead(consultant);
  const upcomingOf = async (user) => (await user.get('/home')).upcomingTasks.map(({ leadId }) => leadId);
  assert.deepEqual(await upcomingOf(consultant), []);
  await consultant.post('/follow-ups', { leadId: lead.id, type: 'call', note: '' });
  assert.deepEqual([await upcomingOf(consultant), await upcomingOf(manager)], [[lead.id], []]);
});

test('the inbox counts what came after the last reading, and names only leads that the reader may know', async () => {
  const { consultant, manager } = await world.addStore();
  const [first, second] = [await addLead(manager), await addLead(manager)];
  const assign = ({ id }) => manager.post('/leads/assign', { leadIds: [id], ownerId: consultant.id });
  await assign(first);
  const [seen] = await consultant.list('/notices');
  await assign(second);
  assert.deepEqual(await consultant.post('/notices/read', { upToId: seen.id }), { count: 1 });

  await admin.post('/leads/recall', { leadIds: [first.id], reason: 'Moved away' });
  assert.deepEqual(
    (await consultant.list('/notices')).map(({ leadName, canOpenLead, unread }) => [leadName, canOpenLead, unread]),
    [
      [first.name, false, true],
      [second.name, true, true],
      [null, false, false],
    ],
  );
  await world.pass(61 * DAY);
  const later = await (await world.signedIn(consultant)).list('/notices');
  assert.ok(later.every(({ id }) => id !== seen.id));
});
