import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DELIVERY_CHECKLIST } from '../domain/order.js';
import { operationsOf, requestFor } from './testing/api-walk.js';
import { addCode, daysFromToday } from './testing/coupons.js';
import { everyRowOf } from './testing/installs.js';
import { openProvider } from './testing/provider.js';
import { addOrder, addVehicle, PNG, uploadOf } from './testing/selling.js';
import { newPhone, worldForFile } from './testing/world.js';

const METRICS_TOKEN = 'made-up-token-for-a-scraper';
const world = await worldForFile({ config: { metricsToken: METRICS_TOKEN, trustProxy: ['127.0.0.1'] } });
const operations = operationsOf(await world.nobody.get('/openapi.json'));
const [store, rival] = [await world.addStore(), await world.addStore()];

/** One of everything, belonging to the store's consultant. The keys are the first parts of addresses. */
async function addRecords() {
  const { consultant, manager, id: storeId } = store;
  const bought = await (await openProvider(world)).addPackage({ storeId });
  const lead = await world.addLead(consultant, { name: 'Maya Quillfeather' });
  const [leadId, at] = [lead.id, new Date().toISOString()];
  const call = await consultant.post('/robot-calls', { leadId });
  const order = await addOrder(world, store, { lead });
  const drive = await consultant.post('/test-drives', { leadId, at, vehicleId: (await addVehicle(world, store)).id });
  const task = await consultant.post('/tasks', { leadId, title: 'Ring Quillfeather', dueAt: at });
  const sheet = uploadOf(Buffer.from(`Name,Phone\nQuillfeather,${newPhone()}`), { sourceId: world.source.id });
  const imported = await manager.post('/lead-imports', ...sheet);
  await consultant.post('/follow-ups', { leadId, type: 'visit', note: 'Quillfeather came in' });
  await world.runJobs();
  const ids = { leads: leadId, orders: order.id, quotes: order.quoteId, approvals: order.approvalId, tasks: task.id };
  return {
    ...ids,
    'robot-calls': call.id,
    'test-drives': drive.id,
    'lead-imports': imported.id,
    packages: bought.id,
    vehicles: order.vehicleId,
    stores: storeId,
    users: consultant.id,
    'work-seats': consultant.id,
  };
}

const records = await addRecords();
const known = {
  leadId: records.leads,
  orderId: records.orders,
  quoteId: records.quotes,
  vehicleId: records.vehicles,
  ownerId: records.users,
  userId: records.users,
  storeId: store.id,
  sourceId: world.source.id,
  code: await addCode(world),
  from: daysFromToday(-1),
  to: daysFromToday(1),
  checklist: DELIVERY_CHECKLIST,
  signature: `data:image/png;base64,${PNG.toString('base64')}`,
};
const recordOf = ({ path }) => records[path.split('/')[1]];

/** Bodies that the document cannot describe, without which the request would be refused before its scope is checked. */
const BODIES = {
  'POST /orders/{id}/photo': () => uploadOf(PNG)[0],
  'POST /users/{id}/inherit': () => ({ toUserId: rival.consultant.id }),
};

function call(caller, operation, values = known) {
  const [method, url, body] = requestFor(operation, { ...values, id: recordOf(operation) ?? records.leads });
  return caller.send(method, url, BODIES[operation.name]?.() ?? body);
}

test('every route says who may call it, and only these are open to all', () => {
  assert.deepEqual(
    operations.filter(({ access }) => !access?.length),
    [],
  );
  const open = operations.filter(({ access }) => access.includes('public')).map(({ path }) => path.split('/')[1]);
  assert.deepEqual(
    [...new Set(open)],
    ['health', 'openapi.json', 'setup', 'auth', 'providers', 'intake', 'shared', 'c'],
  );
});

test('a route refuses nobody with 401, and a role that it does not list with 403', async () => {
  const callers = [
    [undefined, world.nobody, 401],
    ['integration', await world.addIntegration(), 403],
    ['monitor', world.as(METRICS_TOKEN), 403],
    ['consultant', store.consultant, 403],
    ['manager', store.manager, 403],
  ];
  for (const operation of operations.filter(({ access }) => !access.includes('public')))
    for (const [role, caller, status] of callers.filter(([listed]) => !operation.access.includes(listed)))
      assert.equal((await call(caller, operation)).status, status, `${operation.name} as ${role}`);
});

const SHARED_BY_A_STORE = ['GET /stores/{id}', 'GET /vehicles/{id}'];
const strangers = [
  ['another consultant of the store', await world.addUser('consultant', store.id), SHARED_BY_A_STORE],
  ["another store's manager", rival.manager, []],
];

for (const [who, stranger, shared] of strangers) {
  test(`${who} can neither see nor change the consultant's records`, async () => {
    const theirRows = async () =>
      Object.values(await everyRowOf(world.db))
        .flat()
        .filter((row) => row.includes(records.leads) || row.includes(records.users));
    const before = await theirRows();
    const faults = [];

    for (const operation of operations.filter(
      ({ access, path }) => access.includes(stranger.role) && !path.startsWith('/auth'),
    )) {
      const { status, body } = await call(stranger, operation);
      const unfiltered =
        operation.method === 'GET' && (await call(stranger, operation, { from: known.from, to: known.to }));
      const isOfTheirRecord =
        operation.path.includes('{id}') && recordOf(operation) && !shared.includes(operation.name);
      if (isOfTheirRecord ? status !== 403 : status >= 500)
        faults.push(`${operation.name} answered ${status} ${body.message}`);
      if (/quillfeather/i.test(JSON.stringify([body, unfiltered.body])))
        faults.push(`${operation.name} named the customer`);
    }
    assert.deepEqual(faults, []);
    assert.deepEqual(await theirRows(), before);
  });
}

test('a scraper reads queue depths and latencies with its token', async () => {
  const metrics = await world.as(METRICS_TOKEN).get('/metrics');
  assert.match(metrics, /^forecourt_queue_depth{queue="webhooks"} \d+$/m);
  assert.match(metrics, /^forecourt_request_seconds_count{method="POST",route="\/leads",status="201"} \d+$/m);
});

test('replies carry security headers, refusals too', async () => {
  const { headers } = await world.nobody.send('GET', '/leads');
  assert.equal(headers['x-content-type-options'], 'nosniff');
  assert.match(headers['content-security-policy'], /frame-ancestors 'self'/);
  assert.match(headers['strict-transport-security'], /max-age/);
});

test('sign-in limits follow the forwarded address only when a trusted proxy sends it', async () => {
  async function triesLeft(remoteAddress, forwardedFor) {
    const request = { method: 'POST', url: '/auth/login', remoteAddress, headers: { 'x-forwarded-for': forwardedFor } };
    return (await world.server.app.inject(request)).headers['x-ratelimit-remaining'];
  }
  assert.deepEqual(
    [await triesLeft('127.0.0.1', '192.0.2.1'), await triesLeft('127.0.0.1', '192.0.2.2')],
    ['599', '599'],
  );
  assert.deepEqual(
    [await triesLeft('192.0.2.9', '192.0.2.3'), await triesLeft('192.0.2.9', '192.0.2.4')],
    ['599', '598'],
  );
});
