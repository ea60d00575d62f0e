import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR } from '../../../domain/calendar.js';
import { clock } from '../../platform/clock.js';
import { idsOf } from '../../platform/collections.js';
import { pipelineOf } from '../../testing/pipeline.js';
import { addOrder } from '../../testing/selling.js';
import { newPhone, worldForFile } from '../../testing/world.js';

const world = await worldForFile();
const { admin } = world;
const { one, read, cleanse, dispatchTo, recall, openTasks, events, toldOf, wait } = pipelineOf(world);
const statusOf = async (user, ...request) => (await user.send(...request)).status;
const addLeads = (user, count) => Promise.all(Array.from({ length: count }, () => world.addLead(user)));
const countsOf = (users) => Promise.all(users.map(async (user) => (await user.list('/leads')).length));
const addTask = (user, fields) =>
  user.post('/tasks', { title: 'Order plates', dueAt: clock.now().toISOString(), ...fields });

async function addTeam(size, fields) {
  const store = await world.addStore(fields);
  const team = [store.consultant];
  while (team.length < size) team.push(await world.addUser('consultant', store.id));
  return { ...store, team };
}

async function dispatchMany(store, count) {
  for (let sent = 0; sent < count; sent += 1) {
    await dispatchTo(store);
    await world.runJobs();
  }
}

test('automatic assignment skips a deactivated consultant, and with nobody available leads wait', async () => {
  const store = await addTeam(3);
  const { manager, team } = store;
  await manager.patch(`/stores/${store.id}/team`, { autoAssign: true });
  await manager.patch(`/users/${team.pop().id}`, { active: false });
  await dispatchMany(store, 4);
  assert.deepEqual(await countsOf(team), [2, 2]);

  for (const member of team) await member.patch(`/users/${member.id}/assignment`, { availableToday: false });
  await dispatchMany(store, 2);
  assert.equal((await manager.list('/leads?view=unassigned')).length, 2);
  await wait(DAY);
  assert.deepEqual(await countsOf(team), [3, 3], 'being away ends with the day');
});

test('automatic assignment follows the weights, and leaves out weight 0 and the suspended', async () => {
  const store = await addTeam(4, { autoAssign: true });
  const { manager, team } = store;
  await manager.patch(`/users/${team[0].id}/assignment`, { weight: 3 });
  await manager.patch(`/users/${team[2].id}/assignment`, { weight: 0 });
  await manager.patch(`/users/${team[3].id}`, { suspended: true });
  await dispatchMany(store, 8);
  const { members } = await manager.get(`/stores/${store.id}/team`);
  assert.deepEqual(
    team.map(({ id }) => members.find((member) => member.id === id).openLeads),
    [6, 2, 0, 0],
  );
});

test("weights are the manager's, and a team is its own store's", async () => {
  const [{ team, id }, rival] = [await addTeam(2), await world.addStore()];
  const share = `/users/${team[0].id}/assignment`;
  const statuses = [
    await statusOf(team[0], 'PATCH', share, { weight: 9 }),
    await statusOf(team[1], 'PATCH', share, { availableToday: false }),
    await statusOf(rival.manager, 'PATCH', share, { weight: 2 }),
    await statusOf(rival.manager, 'GET', `/stores/${id}/team`),
    await statusOf(rival.manager, 'PATCH', `/stores/${id}/team`, { autoAssign: true }),
  ];
  assert.deepEqual(statuses, Array(5).fill(403));
});

test('deactivation is refused while work remains, and inheritance moves it with deadlines unchanged', async () => {
  const store = await addTeam(2);
  const {
    manager,
    team: [leaver, heir],
  } = store;
  const leads = await addLeads(leaver, 3);
  const order = await addOrder(world, store, { to: 'confirmed' });
  await addTask(leaver);
  await addTask(leaver, { leadId: leads[0].id });
  await wait(HOUR);
  const deactivate = () => manager.send('PATCH', `/users/${leaver.id}`, { active: false });
  const refusal = await deactivate();
  assert.deepEqual([refusal.status, refusal.body.work], [409, { leads: 3, orders: 1, tasks: 2 }]);

  const some = await manager.post(`/users/${leaver.id}/inherit`, { toUserId: heir.id, leadIds: [leads[0].id] });
  assert.deepEqual(some.remaining, { leads: 2, orders: 1, tasks: 1 });
  await manager.post(`/users/${leaver.id}/inherit`, { toUserId: heir.id });
  assert.equal((await deactivate()).status, 200);

  for (const lead of leads) assert.equal((await heir.get(`/leads/${lead.id}`)).nextFollowUpAt, lead.nextFollowUpAt);
  assert.equal((await heir.list('/tasks?done=false')).length, 5);
  assert.equal((await heir.get(`/orders/${order.id}`)).ownerId, heir.id);
  assert.equal((await events(leads[1], 'work.inherited'))[0].data.fromUserId, leaver.id);
  assert.deepEqual(await toldOf(leads[1], 'lead.assigned'), ['user']);
});

test('work can be spread over several colleagues, from a person or from chosen leads', async () => {
  const { manager, team } = await addTeam(3);
  const leads = await addLeads(team[0], 4);
  await manager.post(`/users/${team[0].id}/inherit`, { toUserIds: idsOf(team.slice(1)) });
  assert.deepEqual(await countsOf(team), [0, 2, 2]);
  const { results } = await manager.post('/leads/inherit', { leadIds: idsOf(leads), toUserId: team[1].id });
  assert.deepEqual(results.map(({ code }) => code).sort(), ['same_owner', 'same_owner', undefined, undefined]);
  assert.deepEqual(await countsOf(team), [0, 4, 0]);
});

test('an heir is an active colleague of the same store, and only their own leads are inherited', async () => {
  const [{ manager, team }, rival] = [await addTeam(3), await world.addStore()];
  await manager.patch(`/users/${team[2].id}`, { active: false });
  const inherit = (user, body) => statusOf(user, 'POST', `/users/${team[0].id}/inherit`, body);
  for (const toUserId of [undefined, team[0].id, team[2].id, rival.consultant.id, admin.id])
    assert.equal(await inherit(admin, { toUserId }), 400);
  assert.equal(await inherit(rival.manager, { toUserId: rival.consultant.id }), 403);
  const leadIds = idsOf(await addLeads(team[1], 1));
  const { results } = await manager.post(`/users/${team[0].id}/inherit`, { toUserId: manager.id, leadIds });
  assert.equal(results[0].code, 'other_owner');
});

test('a lead whose sale falls through after its owner has left goes to Unassigned', async () => {
  const store = await world.addStore();
  const { manager, consultant } = store;
  const system = await world.addIntegration({ canUpdate: true });
  const { results } = await system.post('/intake/leads', {
    externalId: 'sold',
    phone: newPhone(),
    region: store.region,
  });
  await one(manager, 'assign', await cleanse({ id: results[0].leadId }), { ownerId: consultant.id });
  await system.post('/intake/leads/sold/events', { type: 'converted' });
  await manager.patch(`/users/${consultant.id}`, { active: false });

  const sold = await read({ id: results[0].leadId });
  const order = await addOrder(world, { ...store, consultant: manager }, { lead: sold });
  await manager.post(`/orders/${order.id}/cancel`, { reason: 'Finance declined' });
  assert.deepEqual(idsOf(await manager.list('/leads?view=unassigned')), [sold.id]);
});

test('an assignment and a deactivation at the same moment never leave a lead with someone inactive', async () => {
  const { manager, team } = await addTeam(4);
  const leads = await addLeads(manager, 4);
  const outcomes = await Promise.all(
    team.map(({ id }, index) =>
      Promise.all([
        statusOf(manager, 'PATCH', `/users/${id}`, { active: false }),
        statusOf(manager, 'POST', '/leads/assign', { leadIds: [leads[index].id], ownerId: id }),
      ]),
    ),
  );
  for (const statuses of outcomes) assert.equal(statuses.filter((status) => status === 200).length, 1);
});

test('an approved transfer gives the lead to whoever asked, who until then learns only its owner', async () => {
  const {
    manager,
    team: [owner, asker],
  } = await addTeam(2);
  const lead = await cleanse(await world.addLead(owner, { phone: '202-555-0166' }), 'reachable_not');
  const ask = (user) => user.send('POST', '/leads/transfer-requests', { phone: '(202) 555 0166' });
  const { status, body } = await ask(asker);
  assert.deepEqual([status, body], [201, { id: body.id, status: 'pending', ownerName: owner.name }]);
  assert.equal((await ask(asker)).body.id, body.id);
  assert.equal((await asker.get(`/approvals/${body.id}`)).leadName, null);
  assert.deepEqual([(await ask(owner)).status, (await ask((await world.addStore()).consultant)).status], [409, 404]);

  await manager.post(`/approvals/${body.id}/approve`, {});
  assert.equal((await asker.get(`/leads/${lead.id}`)).status, 'following');
  assert.equal((await openTasks(lead))[0].userId, asker.id);
  assert.equal(await statusOf(manager, 'POST', `/approvals/${body.id}/reject`, { reason: 'No' }), 409);
});

test('a rejected transfer needs a reason and changes nothing, and a pointless one is withdrawn', async () => {
  const [{ manager, team }, rival] = [await addTeam(2), await world.addStore()];
  const leads = await addLeads(team[0], 4);
  const asked = [];
  for (const { phone } of leads) asked.push(await team[1].post('/leads/transfer-requests', { phone }));
  const reject = (user, reason) => statusOf(user, 'POST', `/approvals/${asked[0].id}/reject`, { reason });
  assert.deepEqual(
    [await reject(rival.manager, 'No'), await reject(manager, ' '), await reject(manager, 'No')],
    [403, 400, 200],
  );
  assert.equal((await read(leads[0])).ownerId, team[0].id);

  const pending = async () => idsOf(await manager.list('/approvals?status=pending'));
  await recall(leads[1]);
  assert.equal((await team[1].list('/notices'))[0].type, 'lead.transfer_lapsed');
  await one(manager, 'assign', leads[2], { ownerId: team[1].id });
  assert.deepEqual(await pending(), [asked[3].id]);
  await manager.post(`/users/${team[1].id}/inherit`, { toUserId: manager.id });
  await manager.patch(`/users/${team[1].id}`, { active: false });
  assert.deepEqual(await pending(), []);
});
