import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { after, HOUR, MINUTE } from '../../../domain/calendar.js';
import { clock } from '../../platform/clock.js';
import { idsOf } from '../../platform/collections.js';
import { newPhone, worldForFile } from '../../testing/world.js';

const world = await worldForFile();
const { admin, source } = world;
const KEPT = [200, { kept: true }];

const answerOf = async (user, ...request) => {
  const { status, body } = await user.send(...request);
  return [status, body];
};
const eventsOf = async (lead, type) =>
  (await admin.list(`/leads/${lead.id}/timeline`)).filter((event) => event.type === type);
const entryOf = (fields) => ({ id: randomUUID(), name: 'Maya', phone: newPhone(), sourceId: source.id, ...fields });
const followUpOf = (leadId, fields) => ({
  id: randomUUID(),
  leadId,
  type: 'call',
  note: 'Rang',
  queued: true,
  ...fields,
});
const minutesAgo = (minutes) => after(clock.now(), -minutes * MINUTE).toISOString();

/** A consultant's lead that was last changed an hour ago. */
async function storeWithLead(fields) {
  const store = await world.addStore();
  const lead = await world.addLead(store.consultant, fields);
  clock.advance(HOUR);
  const edit = (user, changes, minutes) =>
    user.patch(`/leads/${lead.id}`, { ...changes, updatedAt: minutesAgo(minutes), baseUpdatedAt: lead.updatedAt });
  return { ...store, lead, edit };
}

for (const order of ['first', 'last']) {
  test(`in a conflict the newest edit wins when it arrives ${order}, and both versions go on the timeline`, async () => {
    const { consultant, manager, lead, edit } = await storeWithLead({ model: 'Base' });
    const edits = [
      () => edit(manager, { model: 'Newer' }, 5),
      () => edit(consultant, { model: 'Older', budget: 9 }, 20),
    ];
    for (const send of order === 'first' ? edits : edits.reverse()) await send();

    const { model, budget } = await consultant.get(`/leads/${lead.id}`);
    assert.deepEqual({ model, budget }, { model: 'Newer', budget: 9 });
    const conflicts = (await eventsOf(lead, 'lead.edit_conflict')).map(({ data }) => data);
    assert.deepEqual(
      conflicts.map(({ field, kept, overruled }) => [field, kept.value, kept.by, overruled.value, overruled.by]),
      [['model', 'Newer', manager.name, 'Older', consultant.name]],
    );
  });
}

test('the newest edit wins also where it agreed with the first', async () => {
  const { consultant, manager, lead, edit } = await storeWithLead({ model: 'Base' });
  await edit(consultant, { model: 'Agreed' }, 30);
  await edit(admin, { model: 'Agreed' }, 10);
  await edit(manager, { model: 'Between' }, 20);
  assert.equal((await admin.get(`/leads/${lead.id}`)).model, 'Agreed');
});

test("system changes, one's own earlier edits and edits already seen are no conflict", async () => {
  const { consultant, manager, lead, edit } = await storeWithLead();
  await world.runJobs();
  await consultant.post('/follow-ups', followUpOf(lead.id));
  await edit(consultant, { model: 'First' }, 30);
  const seen = await edit(consultant, { model: 'Second' }, 20);
  const last = await manager.patch(`/leads/${lead.id}`, { model: 'Third', baseUpdatedAt: seen.updatedAt });
  assert.equal(last.model, 'Third');
  assert.deepEqual(await eventsOf(lead, 'lead.edit_conflict'), []);
});

test('a phone whose clock runs ahead cannot make its edit or follow-up outlast later ones', async () => {
  const { consultant, manager, lead, edit } = await storeWithLead();
  await edit(consultant, { model: 'From the future' }, -600);
  const { at } = await consultant.post('/follow-ups', followUpOf(lead.id, { at: minutesAgo(-600) }));
  assert.ok(new Date(at) <= clock.now());
  clock.advance(10 * MINUTE);
  assert.equal((await edit(manager, { model: 'Later' }, 1)).model, 'Later');
});

test('an edit whose reply was lost does not apply again over a later one', async () => {
  const { consultant, manager, lead } = await storeWithLead();
  const edit = { editId: randomUUID(), model: 'Mine' };
  await consultant.patch(`/leads/${lead.id}`, edit);
  await manager.patch(`/leads/${lead.id}`, { model: 'Theirs' });
  assert.equal((await consultant.patch(`/leads/${lead.id}`, { ...edit, queued: true })).model, 'Theirs');
  assert.equal((await eventsOf(lead, 'lead.edited')).length, 2);
});

test('a queued follow-up whose reply was lost makes one follow-up and one next task', async () => {
  const { consultant, lead } = await storeWithLead();
  const followUp = followUpOf(lead.id);
  const replies = await Promise.all([1, 2, 3].map(() => consultant.post('/follow-ups', followUp)));
  assert.deepEqual(replies, Array(3).fill(replies[0]));
  assert.equal((await consultant.list(`/follow-ups?leadId=${lead.id}`)).length, 1);
  assert.equal((await consultant.list(`/tasks?leadId=${lead.id}&done=false`)).length, 1);
});

test("a queued duplicate of a colleague's lead adds its notes and follow-ups, and reveals nothing", async () => {
  const { id: storeId, consultant, lead } = await storeWithLead({ notes: 'Blue' });
  const colleague = await world.addUser('consultant', storeId);
  const entry = entryOf({ phone: lead.phone, notes: 'Has a dog', queued: true });
  const followUp = followUpOf(entry.id);
  const edit = { editId: randomUUID(), name: 'Maya P', queued: true };
  for (const _replay of [1, 2]) {
    assert.deepEqual(await answerOf(colleague, 'POST', '/leads', entry), KEPT);
    assert.deepEqual(await answerOf(colleague, 'POST', '/follow-ups', followUp), KEPT);
    assert.deepEqual(await answerOf(colleague, 'PATCH', `/leads/${entry.id}`, edit), KEPT);
  }

  const now = await consultant.get(`/leads/${lead.id}`);
  assert.deepEqual(now, { ...lead, notes: 'Blue\nHas a dog', updatedAt: now.updatedAt });
  assert.equal((await consultant.list(`/follow-ups?leadId=${lead.id}`)).length, 1);
  assert.equal((await eventsOf(lead, 'lead.entered_again')).length, 2);
  assert.equal((await consultant.list('/notices'))[0].type, 'lead.entered_again');
  assert.equal((await colleague.send('GET', `/leads/${entry.id}`)).status, 403);
});

test("the id of a queued duplicate of one's own lead keeps working, even if that lead is closed", async () => {
  const { consultant, lead } = await storeWithLead();
  const entry = entryOf({ phone: lead.phone, queued: true });
  assert.deepEqual(await answerOf(consultant, 'POST', '/leads', entry), KEPT);
  assert.equal((await consultant.post('/follow-ups', followUpOf(entry.id))).leadId, lead.id);
  assert.equal((await consultant.patch(`/leads/${entry.id}`, { model: 'Van', queued: true })).status, 'following');

  await consultant.post(`/leads/${lead.id}/lose`, { reason: 'Price' });
  assert.deepEqual(await answerOf(consultant, 'POST', '/follow-ups', followUpOf(entry.id)), KEPT);
  assert.equal((await consultant.send('POST', '/follow-ups', followUpOf(lead.id))).status, 409);
});

test('a repeated lead id gives the lead while it is theirs, then only that it was kept, and a stranger nothing', async () => {
  const { id: storeId, consultant, manager } = await world.addStore();
  const entry = entryOf({ queued: true });
  await consultant.post('/leads', entry);
  assert.equal((await consultant.post('/leads', entry)).id, entry.id);
  await manager.post('/leads/assign', { leadIds: [entry.id], ownerId: manager.id });
  assert.deepEqual(await answerOf(consultant, 'POST', '/leads', entry), KEPT);

  const stranger = await world.addUser('consultant', storeId);
  assert.equal((await stranger.send('POST', '/leads', entry)).status, 403);
  assert.equal((await stranger.send('POST', '/follow-ups', followUpOf(entry.id))).status, 403);
});

test("a former owner's queued follow-up is kept without changing the new owner's status or deadline", async () => {
  const { consultant, manager, lead } = await storeWithLead();
  await manager.post('/leads/assign', { leadIds: [lead.id], ownerId: manager.id });
  assert.equal((await consultant.send('POST', '/follow-ups', followUpOf(lead.id, { queued: false }))).status, 403);
  assert.equal((await consultant.send('PATCH', `/leads/${lead.id}`, { model: 'X', queued: true })).status, 403);
  assert.deepEqual(await answerOf(consultant, 'POST', '/follow-ups', followUpOf(lead.id)), KEPT);

  const { status, nextFollowUpAt } = await manager.get(`/leads/${lead.id}`);
  assert.deepEqual([status, nextFollowUpAt], [lead.status, lead.nextFollowUpAt]);
  assert.equal((await manager.list(`/follow-ups?leadId=${lead.id}`))[0].userId, consultant.id);
});

test('only a follow-up made before the recall offers the admin to return the lead', async () => {
  const { consultant, lead } = await storeWithLead();
  await admin.post('/leads/recall', { leadIds: [lead.id], reason: 'Silent' });
  clock.advance(10 * MINUTE);
  const reasonAfter = async (minutes) => {
    await consultant.post('/follow-ups', followUpOf(lead.id, { at: minutesAgo(minutes) }));
    const { status, poolReason } = await admin.get(`/leads/${lead.id}`);
    return [status, poolReason];
  };
  assert.deepEqual(await reasonAfter(5), ['recalled', null]);
  assert.deepEqual(await reasonAfter(15), ['recalled', 'followed_up_in_time']);
  assert.equal(
    (await admin.list('/notices')).find(({ leadId }) => leadId === lead.id).type,
    'lead.followed_up_in_time',
  );
});

test('a follow-up made in time sends a merged lead back to that store and owner, even after verification', async () => {
  const [first, second, third] = [await storeWithLead(), await world.addStore(), await world.addStore()];
  const { phone } = first.lead;
  const [twin, laterTwin] = [
    await world.addLead(second.consultant, { phone }),
    await world.addLead(third.consultant, { phone }),
  ];
  const act = (action, leads, fields) => admin.post(`/leads/${action}`, { leadIds: idsOf(leads), ...fields });
  await admin.patch(`/leads/${first.lead.id}`, { region: 'Nowhere' });
  await act('recall', [first.lead, twin], { reason: 'Silent' });
  await first.consultant.post('/follow-ups', followUpOf(first.lead.id, { at: minutesAgo(1) }));
  await act('recall', [laterTwin], { reason: 'Silent' });
  await act('cleanse', [twin], { result: 'reachable_interested' });
  await act('return', [twin]);
  assert.equal((await admin.get(`/leads/${twin.id}`)).ownerId, first.consultant.id);
});

test('the admins hear of a follow-up made in time on a lead that another store has by now', async () => {
  const [{ consultant, lead }, other] = [await storeWithLead(), await world.addStore()];
  await admin.post('/leads/recall', { leadIds: [lead.id], reason: 'Silent' });
  assert.deepEqual(await answerOf(admin, 'POST', '/follow-ups', followUpOf(lead.id)), KEPT);
  await admin.post('/leads/dispatch', { leadIds: [lead.id], storeId: other.id });
  await consultant.post('/follow-ups', followUpOf(lead.id, { at: minutesAgo(1) }));

  const { status, poolReason } = await admin.get(`/leads/${lead.id}`);
  const [notice] = await admin.list('/notices');
  assert.deepEqual([status, poolReason, notice.type], ['valid', null, 'lead.followed_up_in_time']);
});

test('a follow-up from before a reopening neither clears nor adds to the misses since', async () => {
  const { consultant, lead } = await storeWithLead();
  const at = clock.now();
  await consultant.post(`/leads/${lead.id}/lose`, { reason: 'Postponed' });
  await world.pass(HOUR);
  await consultant.post(`/leads/${lead.id}/reopen`);
  await world.pass(97 * HOUR);
  const before = await admin.get(`/leads/${lead.id}`);
  await consultant.post('/follow-ups', followUpOf(lead.id, { at }));
  const { misses, nextFollowUpAt } = await admin.get(`/leads/${lead.id}`);
  assert.deepEqual([misses, nextFollowUpAt], [1, before.nextFollowUpAt]);
});
