import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY, MINUTE } from '../../../domain/calendar.js';
import { formWithFile } from '../../demo/pictures.js';
import { clock } from '../../platform/clock.js';
import { address, read } from '../../testing/reports.js';
import { addOrder, addVehicle, PNG } from '../../testing/selling.js';
import { worldForFile } from '../../testing/world.js';
import { REPORTS } from './catalogue.js';

clock.set('2026-03-02T12:00:00Z');
after(clock.reset);
const world = await worldForFile();
const { admin } = world;
const showroom = await admin.post('/sources', { name: 'Showroom', channel: 'offline', weight: 50 });

/** A store with a second consultant. `check` compares the customers in a report, as each role sees it. */
async function addScene(fields) {
  const store = await world.addStore(fields);
  const colleague = await world.addUser('consultant', store.id);
  const rival = (await world.addStore()).manager;
  async function check(name, { measure = REPORTS[name][0], inStore, own }) {
    const namesFor = async (user, query) =>
      (await read(user, name, { measure, ...query })).rows.map((row) => row.name ?? 'withheld').sort();
    assert.equal((await namesFor(admin, { storeId: store.id })).length, inStore.length);
    assert.deepEqual(await namesFor(store.manager), inStore);
    assert.deepEqual(await namesFor(store.consultant), own);
    assert.deepEqual(await namesFor(rival), []);
    return read(admin, name, { measure, storeId: store.id });
  }
  return { ...store, colleague, check };
}

const followUp = (user, lead, type = 'call') => user.post('/follow-ups', { leadId: lead.id, type, note: 'Spoke' });
const order = async (store, consultant, name, fields) =>
  addOrder(world, { ...store, consultant }, { lead: await world.addLead(consultant, { name }), ...fields });
const countsOf = ({ kinds }) => Object.fromEntries(kinds.map(({ kind, name, count }) => [name ?? kind, count]));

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
  const scene = await addScene();
  const { manager, consultant, colleague, check } = scene;
  await order(scene, consultant, 'Cy');
  await order(scene, colleague, 'Di');
  const lost = [await world.addLead(consultant, { name: 'Ann' }), await world.addLead(colleague, { name: 'Bob' })];
  await manager.post('/leads/cleanse', { leadIds: lost.map(({ id }) => id), result: 'reachable_not' });
  await check('customers', { measure: 'lost', inStore: ['Ann', 'Bob'], own: ['Ann'] });
  await check('customers', { inStore: ['Cy', 'Di'], own: ['Cy'] });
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

test('orders, cancellations and deliveries are counted with their value, and end the funnel', async () => {
  const scene = await addScene();
  const { consultant, colleague, check } = scene;
  const delivered = await order(scene, consultant, 'Ann', { to: 'delivered', fees: 0.1 });
  await order(scene, colleague, 'Bob', { to: 'delivered', fees: 0.2 });
  await consultant.post(`/orders/${(await order(scene, consultant, 'Cy')).id}/cancel`, { reason: 'Changed mind' });
  await world.addLead(consultant);

  const orders = await check('orders', { inStore: ['Ann', 'Bob', 'Cy'], own: ['Ann', 'Cy'] });
  assert.deepEqual([countsOf(orders), orders.measures.orders.amount], [{ Aster: 3 }, 90_000.3]);
  await check('orders', { measure: 'cancellations', inStore: ['Cy'], own: ['Cy'] });
  const { rows, measures } = await check('deliveries', { inStore: ['Ann', 'Bob'], own: ['Ann'] });
  assert.deepEqual([measures.deliveries.amount, rows[1].amount, rows[1].orderId], [60_000.3, 30_000.1, delivered.id]);

  const funnelFor = async (user) => Object.values((await read(user, 'funnel')).measures).map(({ count }) => count);
  assert.deepEqual(await funnelFor(scene.manager), [4, 3, 0, 3, 2]);
  assert.deepEqual(await funnelFor(consultant), [3, 2, 0, 2, 1]);
});

test('rides and drives count once signed for, and satisfaction averages their questionnaires', async () => {
  const scene = await addScene();
  const { consultant, colleague, check } = scene;
  const { terms } = await consultant.get('/test-drive-terms');
  async function book(user, name, kind) {
    const [lead, vehicle] = [await world.addLead(user, { name }), await addVehicle(world, scene)];
    return user.post('/test-drives', { leadId: lead.id, vehicleId: vehicle.id, kind, at: clock.now() });
  }
  async function goOut(user, name, kind, satisfaction) {
    const path = `/test-drives/${(await book(user, name, kind)).id}`;
    await user.post(`${path}/sign`, {
      terms,
      licenceNo: 'D123',
      signature: `data:image/png;base64,${PNG.toString('base64')}`,
    });
    if (satisfaction) await user.post(`${path}/survey`, { satisfaction });
  }
  await goOut(consultant, 'Ann', 'drive', [5, 5, 5, 5, 4]);
  await goOut(colleague, 'Bob', 'ride', [3, 3, 3, 3, 4]);
  await goOut(consultant, 'Cy', 'drive');
  await book(consultant, 'Di', 'drive');

  const drives = await check('test-drives', { inStore: ['Ann', 'Bob', 'Cy'], own: ['Ann', 'Cy'] });
  assert.deepEqual(countsOf(drives), { drive: 2, ride: 1 });
  const ratings = await check('satisfaction', { inStore: ['Ann', 'Bob'], own: ['Ann'] });
  assert.deepEqual([countsOf(ratings), ratings.measures.ratings.amount / ratings.total], [{ 3: 1, 5: 1 }, 4]);
});

test('an export of leads imports again with the same name, phone and notes, and not as walk-ins', async () => {
  const { consultant, manager } = await world.addStore();
  const customers = [
    { name: '=HYPERLINK("http://example.com")', phone: '+442079460958', notes: '-10%, "soon"\nor later' },
    { name: "'t Hart, Zoë 王", phone: '+12025550199', notes: '@home; 007' },
  ];
  for (const customer of customers) await world.addLead(consultant, customer);

  for (const format of ['csv', 'xlsx']) {
    const { bytes } = await manager.send('GET', address('leads/rows', { format }));
    const importer = (await world.addStore()).manager;
    await importer.post('/lead-imports', formWithFile(bytes, `leads.${format}`, { sourceId: showroom.id }));
    await world.runJobs();
    const { rows } = await read(importer, 'leads');
    assert.deepEqual(
      rows.map(({ name, phone, notes }) => ({ name, phone, notes })),
      customers,
    );
    assert.equal((await read(importer, 'reception')).total, 0);
  }
});

test('erasing a customer changes no figure, whether or not their events had been counted', async () => {
  const scene = await addScene();
  const buy = (name) => order(scene, scene.consultant, name, { to: 'delivered' });
  const counted = await buy('Ann');
  await read(admin, 'orders');
  const uncounted = await buy('Bob');
  for (const { leadId } of [counted, uncounted]) await admin.post(`/leads/${leadId}/customer/erase`);

  const { measures, kinds, rows } = await read(scene.manager, 'funnel');
  assert.deepEqual(
    Object.values(measures).map(({ count }) => count),
    [2, 2, 0, 2, 2],
  );
  assert.deepEqual([countsOf({ kinds }), measures.deliveries.amount], [{ Website: 2 }, 60_000]);
  assert.doesNotMatch(JSON.stringify(rows), /Ann|Bob|\+1202/);
});
