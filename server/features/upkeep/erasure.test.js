import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addCampaign, daysFromToday } from '../../testing/coupons.js';
import { everyRowOf } from '../../testing/installs.js';
import { openProvider } from '../../testing/provider.js';
import { addOrder, addVehicle, deliverOrder, PNG, uploadOf } from '../../testing/selling.js';
import { newPhone, worldForFile } from '../../testing/world.js';

const world = await worldForFile();
const { admin } = world;
const [north, south] = [await world.addStore(), await world.addStore()];
const erase = (lead) => admin.send('POST', `/leads/${lead.id}/customer/erase`);

/** Everything personal in the story below holds this word, or one of the phones. */
const MARK = 'quillfeather';
const [phone, otherPhone] = [newPhone(), newPhone()];
const customer = { name: `Maya ${MARK}`, phone, email: `${MARK}@example.com`, notes: `Lives at ${MARK} Lane` };

async function enquireAndBeCalled() {
  await admin.patch('/settings', { callingHours: { from: '00:00', to: '24:00' } });
  const provider = await openProvider(world);
  await provider.addPackage();
  const system = await world.addIntegration();
  const { results } = await system.post('/intake/leads', { ...customer, externalId: 'web-1', region: north.region });
  await system.post('/intake/leads', { ...customer, budget: -1 });
  await world.runJobs();
  const report = { result: 'reachable_interested', transcriptSummary: `${MARK} wants an Aster` };
  await provider.report(provider.requestsFor(customer)[0], report);
  await north.manager.post('/leads/assign', { leadIds: [results[0].leadId], ownerId: north.consultant.id });
  return north.consultant.get(`/leads/${results[0].leadId}`);
}

async function driveAndBuy(lead) {
  const { consultant } = north;
  const [leadId, at] = [lead.id, new Date().toISOString()];
  await consultant.patch(`/leads/${leadId}`, { name: `Maya J. ${MARK}`, otherPhones: [otherPhone] });
  await consultant.post('/follow-ups', { leadId, type: 'visit', note: `Came with Mr ${MARK}` });
  await consultant.post('/tasks', { leadId, title: `Send ${MARK} flowers`, dueAt: at });
  const drive = await consultant.post('/test-drives', { leadId, at, vehicleId: (await addVehicle(world, north)).id });
  const { terms } = await consultant.get('/test-drive-terms');
  const signature = `data:image/png;base64,${PNG.toString('base64')}`;
  await consultant.post(`/test-drives/${drive.id}/sign`, { terms, signature, licenceNo: `${MARK}-42` });

  const cancelled = await addOrder(world, north, { lead });
  await north.manager.post(`/approvals/${cancelled.approvalId}/reject`, { reason: `${MARK} changed her mind` });
  const order = await addOrder(world, north, { lead, to: 'ready' });
  const [code] = (await addCampaign(world)).codes;
  await consultant.post(`/coupons/${code}/redeem`, { orderId: order.id });
  await north.manager.post(`/orders/${order.id}/coupon/reverse`, { reason: `${MARK} keeps it for later` });
  await consultant.post(`/orders/${order.id}/photo`, ...uploadOf(PNG));
  await deliverOrder(north, order);
}

const lead = await enquireAndBeCalled();
await driveAndBuy(lead);
const sheet = Buffer.from(`Name,Phone,Notes\nM. ${MARK},${phone},Met ${MARK} at the fair\n`);
await south.manager.post('/lead-imports', ...uploadOf(sheet, { sourceId: world.source.id }));
await world.runJobs();
const [twin] = await south.manager.list('/leads');
await south.manager.post(`/leads/${twin.id}/lose`, { reason: `${MARK} bought elsewhere` });
await admin.post('/do-not-call', { phone });

test("an export holds the customer's leads in every store, with raw submissions and files, and nobody else", async () => {
  const stranger = await world.addLead(north.consultant, { email: customer.email });
  const exported = await admin.get(`/leads/${twin.id}/customer/export`);
  assert.deepEqual(
    exported.leads.map(({ id }) => id),
    [lead.id, twin.id],
  );
  assert.match(JSON.stringify(exported.submissions), new RegExp(`Lives at ${MARK} Lane`));
  assert.deepEqual([exported.orders.length, exported.testDrives.length, exported.doNotCall.length], [2, 1, 1]);
  assert.deepEqual(
    exported.files.map(({ base64 }) => Buffer.from(base64, 'base64')),
    [PNG, PNG],
  );
  assert.doesNotMatch(JSON.stringify(exported), new RegExp(stranger.id));
  await erase(stranger);
});

test('after erasure no table holds anything personal but the do-not-call entry, and counts are the same', async () => {
  async function counts() {
    await world.runJobs();
    const total = async (name) =>
      (await admin.get(`/reports/${name}?from=${daysFromToday(-1)}&to=${daysFromToday(1)}`)).total;
    return [await total('leads'), await total('orders'), await total('deliveries')];
  }
  const before = await counts();
  assert.equal((await erase(lead)).status, 200);

  const personal = new RegExp([MARK, phone.slice(-10), otherPhone.slice(-10), PNG.toString('hex')].join('|'), 'i');
  const left = Object.entries(await everyRowOf(world.db)).filter(([, rows]) => rows.some((row) => personal.test(row)));
  assert.deepEqual(
    left.map(([table]) => table),
    ['do_not_call'],
  );
  assert.deepEqual(await counts(), before);
});

test('an erased lead cannot be reopened, and the customer may be entered afresh, still not to be called', async () => {
  assert.equal((await south.manager.send('POST', `/leads/${twin.id}/reopen`)).body.code, 'erased');
  assert.equal((await world.addLead(south.consultant, { phone })).doNotCall, true);
});

test('erasure closes an open lead and ends its tasks', async () => {
  const open = await world.addLead(north.consultant);
  await erase(open);
  assert.equal((await admin.get(`/leads/${open.id}`)).status, 'lost');
  assert.deepEqual(await north.consultant.list(`/tasks?leadId=${open.id}&done=false`), []);
});

test("erasing a short name spares others' rejected submissions that merely hold its letters", async () => {
  const sender = await world.addIntegration();
  const { results } = await sender.post('/intake/leads', [
    { name: 'Al (Jr.)', phone: newPhone() },
    { name: 'Vital (Jr.)' },
    { notes: 'Please call\nAl (Jr.)' },
  ]);
  await admin.post(`/leads/${results[0].leadId}/customer/erase`);
  const rejected = await admin.list(`/submissions?integrationId=${sender.id}&outcome=rejected`);
  assert.deepEqual(
    rejected.map(({ fields }) => fields),
    [{}, { name: 'Vital (Jr.)' }],
  );
});

test('a customer with an undelivered order is not erased', async () => {
  const { leadId } = await addOrder(world, north);
  assert.equal((await erase({ id: leadId })).body.code, 'open_order');
});
