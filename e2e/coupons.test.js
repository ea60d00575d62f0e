import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { addCampaign, addCode, daysFromToday, redeem } from '../server/testing/coupons.js';
import { addOrder, deliverOrder } from '../server/testing/selling.js';
import { worldForFile } from '../server/testing/world.js';
import { browserForFile } from './support/browser.js';
import { fakeCameraForFile } from './support/fake-camera.js';

const world = await worldForFile({ live: true });
const camera = fakeCameraForFile();
const openAs = await browserForFile(world, camera.launchArguments);
beforeEach(camera.showNothing);

const withCamera = (user, path) => openAs(user, { path, permissions: ['camera'] });
const orderFor = async (store, name, fields) =>
  addOrder(world, store, { lead: await world.addLead(store.consultant, { name }), ...fields });

test('acceptance 7: coupon reuse', async () => {
  const store = await world.addStore({ name: 'Lakeside Motors' });
  const [order, code] = [await orderFor(store, 'Maya Patel'), await addCode(world, { models: ['Aster'] })];
  await camera.show(code);

  const person = await withCamera(store.consultant, `orders/${order.id}`);
  await person.tap('Redeem a coupon');
  await person.sees('$29,500');
  await person.screenshot('coupon-confirm');
  await person.tap('Redeem $500');
  await person.sees(`Spring event · ${code}`);
  assert.equal(person.taps, 2);
  await person.screenshot('coupon-receipt');

  await person.visit('coupons');
  await person.sees('Already used');
  await person.sees(/^Redeemed .* at Lakeside Motors/);
  await person.screenshot('coupon-already-used');
});

test('a barcode is scanned too, and the desk asks which of several orders it is for', async () => {
  const store = await world.addStore();
  await orderFor(store, 'Jonas Weber');
  await orderFor(store, 'Priya Nair', { fees: 900 });
  const order = await orderFor(store, 'Ethan Cole', { fees: 1200 });
  await camera.show(await addCode(world, { minimumTotal: 30_500 }), 'Code128');

  const person = await withCamera(store.consultant, 'coupons');
  assert.ok(await person.control(/Jonas Weber.*Too small/).isDisabled());
  await person.screenshot('coupon-orders');
  await person.tapText('Ethan Cole');
  await person.tap('Redeem $500');
  await person.sees('Coupon redeemed');
  assert.equal((await store.manager.get(`/orders/${order.id}`)).amountDue, 30_700);

  camera.showNothing();
  await person.tap('Scan another');
  await person.page.waitForFunction(() => document.querySelector('video')?.currentTime > 0);
  await person.screenshot('coupon-scanner');
});

test("a search at the desk finds an order that is not listed, as none of an admin's are", async () => {
  const order = await orderFor(await world.addStore(), 'Olive Oldest');
  const person = await openAs(world.admin, { path: 'coupons?view=scan', permissions: [] });
  await person.type('Coupon code', await addCode(world));
  await person.type('Search name, number or VIN', order.number);
  await person.tapText('Olive Oldest');
  await person.tap('Redeem $500');
  await person.sees('Coupon redeemed');
});

test('with the camera denied, a typed code redeems in three taps, and a refusal says why', async () => {
  const store = await world.addStore();
  const [order, code] = [await orderFor(store, 'Daniel Reed'), await addCode(world)];
  const expired = await addCode(world, { validFrom: '2026-03-01', validTo: '2026-03-31' });
  const person = await openAs(store.consultant, { path: `orders/${order.id}`, permissions: [] });
  await person.tap('Redeem a coupon');
  await person.sees('The camera is off');
  await person.screenshot('coupon-camera-denied');
  await person.type('Coupon code', code.toLowerCase().replaceAll('-', ' '));
  await person.tap('Redeem $500');
  await person.sees(`Spring event · ${code}`);
  assert.equal(person.taps, 3);

  await person.visit('coupons');
  await person.type('Coupon code', 'NOT/A CODE?');
  await person.tap('Look up');
  await person.sees('Unknown code');
  await person.type('Coupon code', expired);
  await person.sees('Coupon expired');
  await person.sees('It was valid from Mar 1, 2026 to Mar 31, 2026.');
});

test('after a lost reply, Retry shows the success and a fresh look-up shows "Already used"', async () => {
  const store = await world.addStore();
  const [, code] = [await orderFor(store, 'Sofia Marin'), await addCode(world)];
  const person = await openAs(store.consultant, { path: 'coupons', permissions: [] });
  await person.page.route('**/redeem', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await person.type('Coupon code', code);
  await person.tap('Redeem $500');
  await person.sees('No answer came');
  await person.sees('Needs connection');
  assert.equal((await store.manager.get(`/coupons/${code}`)).state, 'used');
  await person.screenshot('coupon-lost-reply');

  await person.tap('Retry');
  await person.sees('Coupon redeemed');
  await person.screenshot('coupon-redeemed');
  await person.tap('Scan another');
  await person.type('Coupon code', code);
  await person.sees('Already used');
  assert.equal((await store.manager.list('/coupon-ledger')).length, 1);
});

test('offline, a redemption needs a connection and is not sent later', async () => {
  const store = await world.addStore();
  const [, code] = [await orderFor(store, 'Lucas Silva'), await addCode(world)];
  const person = await openAs(store.consultant, { path: 'coupons', permissions: [] });
  await person.type('Coupon code', code);
  await person.sees('Due after');
  await person.page.context().setOffline(true);
  await person.tap('Redeem $500');
  await person.sees('No answer came');

  await person.page.context().setOffline(false);
  await person.visit('coupons');
  await person.type('Coupon code', code);
  await person.sees('Due after');
  assert.deepEqual(await store.manager.list('/coupon-ledger'), []);
});

test('a consultant gives a coupon, which waits on the order, and a manager can reverse it', async () => {
  const store = await world.addStore();
  await addCampaign(world, { name: 'Test drive thanks', use: 'staff', value: 250, storeIds: [store.id] });
  const order = await orderFor(store, 'Amara Okafor');
  const person = await openAs(store.consultant, { path: `leads/${order.leadId}` });
  await person.tap('Coupon');
  await person.tap('Give $250 off');
  await person.control('Share link').waitFor();
  await person.screenshot('coupon-given');

  await person.page.goto((await store.consultant.get(`/leads/${order.leadId}/coupons`)).held[0].link);
  await person.control('QR code of the coupon', 'img').waitFor();
  await person.screenshot('coupon-link');

  await person.visit(`orders/${order.id}`);
  await person.tap('Use their $250 coupon');
  await person.tap('Redeem $250');
  await person.sees(/^Test drive thanks · /);

  const manager = await openAs(store.manager, { path: `orders/${order.id}` });
  await manager.tap('Reverse redemption');
  await manager.tap('Wrong order', 'radio');
  await manager.tap('Reverse');
  await manager.control('Use their $250 coupon').waitFor();
  await manager.visit(`leads/${order.leadId}`);
  for (const entry of ['Coupon issued', 'Coupon redeemed', 'Redemption reversed']) await manager.sees(entry);
});

test('an admin runs a campaign from its first code to its settlement', async () => {
  const store = await world.addStore({ name: 'Cedar Park Auto' });
  const person = await openAs(world.admin, { path: 'coupons' });
  await person.tap('Add');
  await person.type('Name', 'Winter launch');
  await person.type('Value', 800);
  await person.type('First day', daysFromToday(-1));
  await person.pick('Stores', 'Cedar Park Auto');
  await person.type("Manufacturer's share, %", 75);
  await person.screenshot('coupon-campaign-form');
  await person.tap('Save');
  await person.tap('Add codes');
  await person.type('How many to generate', 30);
  await person.screenshot('coupon-add-codes');
  await person.tap('Generate');
  await person.sees('30 codes added');

  await person.tap('Add codes');
  const chooser = person.page.waitForEvent('filechooser');
  await person.tap('Import from a file instead');
  await (await chooser).setFiles({ name: 'codes.csv', mimeType: 'text/csv', buffer: Buffer.from('Code\nW-1\nw1\n') });
  await person.sees('Row 3 · w1 · Repeats an earlier row');
  await person.tap('Done');
  await person.screenshot('coupon-campaign');

  await person.tap('QR sheet');
  await person.tap('Print or save as PDF');
  await person.page.frameLocator('iframe').locator('svg').nth(30).waitFor({ state: 'attached' });

  const order = await orderFor(store, 'Noah Kim');
  await redeem(store.consultant, 'W1', order);
  await deliverOrder(store, order);
  await person.visit('coupons');
  await person.sees('1 of 31 redeemed');
  await person.screenshot('coupon-campaigns');
  await person.tap('Settlement', 'tab');
  await person.pick('Store', 'Cedar Park Auto');
  await person.sees('$600');
  await person.tap('Export');
  const download = person.page.waitForEvent('download');
  await person.tapText('Excel workbook');
  assert.match((await download).suggestedFilename(), /^coupon-settlement-.*\.xlsx$/);
  await person.screenshot('coupon-settlement');
  await person.tapText('1 redeemed');
  await person.sees('The manufacturer owes $600');
  await person.screenshot('coupon-ledger');
});
