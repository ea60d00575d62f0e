import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR } from '../../../domain/calendar.js';
import { clock } from '../../platform/clock.js';
import { pipelineOf } from '../../testing/pipeline.js';
import { addOrder } from '../../testing/selling.js';
import { openSocket } from '../../testing/sockets.js';
import { newPhone, worldForFile } from '../../testing/world.js';
import { BATCH_SIZE } from '../leads/lead-sweep.js';
import { rescoreLeads } from '../routing/rescoring.js';

const world = await worldForFile();
const { admin } = world;
const { read, cleanse, dispatchTo, events, toldOf, wait } = pipelineOf(world);
const modelRule = (model, points) => ({ field: 'model', condition: `= ${model}`, points });
const hoursLeft = async (lead) => Math.round((new Date((await read(lead)).nextFollowUpAt) - clock.now()) / HOUR);

test('with no leads, a trial and the conversion figures are empty', async () => {
  const { total, changed, unmatched } = await admin.post('/dispatch-rules/trial', {});
  assert.deepEqual([total, changed, unmatched], [0, 0, { before: 0, after: 0 }]);
  assert.deepEqual((await admin.get('/rules/conversion')).overall, { leads: 0, converted: 0 });
});

test("a rating rule is tried on the last 30 days' leads, and nothing is saved", async () => {
  const { consultant } = await world.addStore();
  await world.addLead(consultant, { model: 'Vega' });
  await wait(31 * DAY);
  const [lead] = [await world.addLead(consultant, { model: 'Vega' }), await world.addLead(consultant)];
  const trial = await admin.post('/rating-rules/trial', { rule: modelRule('vega', 30) });
  assert.deepEqual([trial.total, trial.matched, trial.changed], [2, 1, 1]);
  assert.deepEqual(trial.ratings[0], { rating: 'A', before: 0, after: 1 });
  assert.deepEqual([await admin.list('/rating-rules'), (await read(lead)).rating], [[], 'C']);

  const { id } = await admin.post('/rating-rules', modelRule('vega', 30));
  assert.deepEqual((await admin.post('/rating-rules/trial', { id })).ratings[0], { rating: 'A', before: 1, after: 0 });
  const lighter = await admin.post('/sources/trial', { id: world.source.id, rule: { ...world.source, weight: 0 } });
  assert.deepEqual(lighter.ratings[3], { rating: 'D', before: 0, after: 2 });
});

test('a dispatch rule is tried in its place, with caps, and an unreachable rule is pointed out', async () => {
  const [north, south] = [await world.addStore(), await world.addStore({ dailyCap: 1 })];
  for (const region of [north.region, north.region, 'Nowhere']) await dispatchTo({ region });
  const rule = { region: north.region, storeId: south.id };
  const last = await admin.post('/dispatch-rules/trial', { rule });
  assert.deepEqual([last.changed, last.unmatched, last.unreachable[0].id], [0, { before: 1, after: 1 }, 'draft']);

  const first = await admin.post('/dispatch-rules/trial', { rule: { ...rule, number: 1 } });
  assert.deepEqual([first.matched, first.unreachable], [1, []]);
  assert.deepEqual(
    first.stores.map(({ storeId, before, after }) => [storeId, before, after]),
    [
      [north.id, 2, 1],
      [south.id, 0, 1],
    ],
  );
});

test('a dispatch rule can be placed and moved, and a new one still goes last', async () => {
  const [north, south] = [await world.addStore(), await world.addStore()];
  const placed = await admin.post('/dispatch-rules', { region: north.region, storeId: south.id, number: 1 });
  assert.equal((await dispatchTo(north)).storeId, south.id);
  await admin.patch(`/dispatch-rules/${placed.id}`, { number: 999 });
  assert.equal((await dispatchTo(north)).storeId, north.id);
  const added = await admin.post('/dispatch-rules', { region: 'Last', storeId: south.id });
  const order = (await admin.list('/dispatch-rules')).map(({ id }) => id);
  assert.deepEqual(order.slice(-2), [placed.id, added.id]);
});

test('saving a rule rescores open leads, never into the past, and leaves closed ones alone', async () => {
  const { consultant } = await world.addStore();
  const old = await world.addLead(consultant, { model: 'Lyra' });
  await wait(40 * HOUR);
  const young = await world.addLead(consultant, { model: 'Lyra' });
  const closed = await cleanse(await world.addLead(consultant, { model: 'Lyra' }), 'reachable_not');
  await wait(4 * HOUR);
  await admin.post('/rating-rules', modelRule('Lyra', 40));
  await world.runJobs();

  assert.deepEqual([(await read(old)).rating, (await read(old)).misses, (await read(closed)).rating], ['A', 0, 'C']);
  assert.deepEqual([await hoursLeft(old), await hoursLeft(young)], [24, 20]);
  assert.equal((await events(old, 'lead.rescored')).length, 1);
});

test('new follow-up rules and opening hours reach the deadlines that are already set', async (t) => {
  const store = await world.addStore();
  const lead = await world.addLead(store.consultant);
  const rule = (await admin.list('/follow-up-rules')).find(({ rating }) => rating === 'C');
  t.after(() => admin.patch(`/follow-up-rules/${rule.id}`, rule));
  await admin.patch(`/follow-up-rules/${rule.id}`, { intervalHours: 10, maxMisses: 1 });
  await world.runJobs();
  assert.equal(await hoursLeft(lead), 10);
  await wait(6 * HOUR);
  assert.deepEqual(await toldOf(lead, 'lead.recall_warning'), ['managers', 'user']);

  const openingHours = Array(7).fill(null);
  openingHours[(clock.now().getUTCDay() + 3) % 7] = { from: '09:00', to: '18:00' };
  await admin.patch(`/stores/${store.id}`, { openingHours });
  await world.runJobs();
  assert.match((await read(lead)).nextFollowUpAt, /T10:00:00/);
});

test('rescoring reports its progress, and starts again when the rules change meanwhile', async () => {
  const system = await world.addIntegration();
  const enquiries = Array.from({ length: BATCH_SIZE + 10 }, () => ({ phone: newPhone(), model: 'Nova' }));
  const { results } = await system.post('/intake/leads', enquiries);
  const rule = await admin.post('/rating-rules', modelRule('Nova', 10));
  await rescoreLeads.run(world.server.context);
  const midway = await admin.get('/rescoring');
  assert.ok(midway.running && midway.done === BATCH_SIZE && midway.total > BATCH_SIZE);

  await admin.patch(`/rating-rules/${rule.id}`, { points: 25 });
  await world.runJobs();
  assert.deepEqual(await admin.get('/rescoring'), { running: false, done: midway.total, total: midway.total });
  for (const { leadId } of [results[0], results.at(-1)]) assert.equal((await read({ id: leadId })).score, 75);
});

test("conversion is counted by today's rules, also for leads that closed before them", async () => {
  const store = await world.addStore();
  const source = await admin.post('/sources', { name: 'Fair', channel: 'offline', weight: 0 });
  const fields = { sourceId: source.id, model: 'Orion' };
  await world.addLead(store.consultant, fields);
  await addOrder(world, store, { lead: await world.addLead(store.consultant, fields) });
  const rule = await admin.post('/rating-rules', modelRule('Orion', 5));
  const { ratings, sources, rules } = await admin.get('/rules/conversion');
  const half = { leads: 2, converted: 1 };
  assert.deepEqual(
    [ratings[3], sources.find(({ id }) => id === source.id), rules.at(-1)],
    [
      { rating: 'D', ...half },
      { id: source.id, ...half },
      { id: rule.id, ...half },
    ],
  );
});

test('each change is recorded with who and when, and only admins read that or change rules', async () => {
  const { manager } = await world.addStore();
  const { id } = await admin.post('/rating-rules', modelRule('Pavo', 1));
  await admin.patch(`/rating-rules/${id}`, { points: 2 });
  await admin.patch(`/rating-rules/${id}`, { points: 2 });
  await admin.remove(`/rating-rules/${id}`);
  const changes = await admin.list('/rules/changes?table=ratingRules&limit=3');
  assert.deepEqual(
    changes.map(({ actorName, before, after }) => [actorName, before?.points, after?.points]),
    [
      [admin.name, 2, undefined],
      [admin.name, 1, 2],
      [admin.name, undefined, 1],
    ],
  );
  assert.equal((await manager.send('GET', '/rules/changes')).status, 403);
  assert.equal((await manager.send('POST', '/rating-rules', modelRule('Pavo', 1))).status, 403);
  const refusal = await admin.send('POST', '/rating-rules', { field: 'budget', condition: '> lots', points: 1 });
  assert.deepEqual(Object.keys(refusal.body.fields), ['condition']);
});

test("open apps hear when the settings or their own store change, but not another store's", async () => {
  const [ours, theirs] = [await world.addStore(), await world.addStore()];
  const sockets = await Promise.all([ours, theirs].map(({ consultant }) => openSocket(world.url, consultant.token)));
  await admin.patch(`/stores/${ours.id}`, { discountThreshold: 1 });
  await sockets[0].received('settings.changed');
  await admin.patch('/settings', { lostReasons: ['Moved away'] });
  await sockets[1].received('settings.changed');
  assert.equal(sockets[1].messages.filter(({ type }) => type === 'settings.changed').length, 1);
  for (const socket of sockets) socket.close();
});

test("a posted follow-up rule replaces its rating's, and no rating gets two", async (t) => {
  const [first, second] = await admin.list('/follow-up-rules');
  t.after(() => admin.patch(`/follow-up-rules/${first.id}`, first));
  const posted = await admin.post('/follow-up-rules', { rating: first.rating, intervalHours: 12, maxMisses: 2 });
  assert.deepEqual(posted, { ...first, intervalHours: 12, maxMisses: 2 });
  assert.equal((await admin.list('/follow-up-rules')).length, 4);
  assert.equal((await admin.send('PATCH', `/follow-up-rules/${second.id}`, { rating: first.rating })).status, 409);
});
