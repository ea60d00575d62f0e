import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY } from '../../../domain/calendar.js';
import { DELIVERY_CHECKLIST } from '../../../domain/order.js';
import { LINK_DAYS } from '../../../domain/quote.js';
import { clock } from '../../platform/clock.js';
import { addOrder, addPrice, addQuote, addVehicle, CAR, newVin, PNG, uploadOf } from '../../testing/selling.js';
import { openSocket } from '../../testing/sockets.js';
import { newPhone, worldForFile } from '../../testing/world.js';

const world = await worldForFile();
const { admin, nobody } = world;
const statusOf = async (user, ...request) => (await user.send(...request)).status;
const refusedFields = async (user, ...request) => Object.keys((await user.send(...request)).body.fields);
const orderFor = (quote, vehicle) => ({ leadId: quote.leadId, quoteId: quote.id, vehicleId: vehicle.id });
const openLink = (url) => nobody.send('GET', new URL(url).pathname);

describe('inventory', () => {
  test('a store searches its own stock by model, colour and status', async () => {
    const [store, other] = [await world.addStore(), await world.addStore()];
    const red = await addVehicle(world, store, { model: 'Dune', colour: 'Rosé red' });
    await addVehicle(world, other, { model: 'Dune', colour: 'Rosé red' });
    const { vehicleId } = await addOrder(world, store);
    const found = async (query) => (await store.consultant.list(`/vehicles?${query}`)).map(({ id }) => id);

    assert.deepEqual(await found('q=rose dun'), [red.id]);
    assert.deepEqual(await found(`q=${red.vin.slice(-6)}`), [red.id]);
    assert.deepEqual(await found('model=dune&colour=Rosé red'), [red.id]);
    assert.deepEqual(await found('status=reserved'), [vehicleId]);
    assert.deepEqual(await found('q=%25'), []);
    assert.equal(await statusOf(other.manager, 'GET', `/vehicles/${red.id}`), 403);
  });

  test('a VIN is well formed and listed once, and only management adds stock to its own store', async () => {
    const [store, other] = [await world.addStore(), await world.addStore()];
    const vehicle = { ...CAR, colour: 'White', storeId: store.id, vin: newVin() };
    for (const vin of ['SHORT', '1HGCM82633A00435O', ' '])
      assert.deepEqual(await refusedFields(store.manager, 'POST', '/vehicles', { ...vehicle, vin }), ['vin']);
    assert.equal(await statusOf(store.consultant, 'POST', '/vehicles', vehicle), 403);
    assert.equal(await statusOf(other.manager, 'POST', '/vehicles', vehicle), 403);

    const saved = await store.manager.post('/vehicles', { ...vehicle, vin: ` ${vehicle.vin.toLowerCase()}` });
    assert.deepEqual([saved.vin, saved.status], [vehicle.vin, 'in_stock']);
    assert.equal(await statusOf(store.manager, 'POST', '/vehicles', vehicle), 409);
    assert.equal(await statusOf(store.manager, 'PATCH', `/vehicles/${saved.id}`, { storeId: other.id }), 403);
  });

  test('a reserved vehicle cannot be freed or turned into another by editing it', async () => {
    const store = await world.addStore();
    const url = `/vehicles/${(await addOrder(world, store)).vehicleId}`;
    assert.equal(await statusOf(admin, 'PATCH', url, { trim: 'Sport' }), 409);
    const { status, colour } = await admin.patch(url, { status: 'in_stock', colour: 'Blue' });
    assert.deepEqual([status, colour], ['reserved', 'Blue']);
  });

  test("management removes its own store's vehicle, unless a customer's record names it", async () => {
    const [store, other] = [await world.addStore(), await world.addStore()];
    const [spare, order] = [await addVehicle(world, store), await addOrder(world, store)];
    await store.manager.post(`/orders/${order.id}/cancel`, { reason: 'Changed their mind' });
    const remove = (user, id) => statusOf(user, 'DELETE', `/vehicles/${id}`);
    assert.deepEqual([await remove(store.consultant, spare.id), await remove(other.manager, spare.id)], [403, 403]);
    assert.deepEqual([await remove(store.manager, order.vehicleId), await remove(store.manager, spare.id)], [409, 200]);
    assert.equal((await store.manager.list('/vehicles')).length, 1);
  });

  test('a model and trim has one price', async () => {
    await addPrice(world);
    assert.equal(await statusOf(admin, 'POST', '/prices', { model: 'ASTER', trim: 'touring', basePrice: 1 }), 409);
  });
});

describe('quotes', () => {
  test('the base price comes from the price list, and a quote counts as contact', async () => {
    const store = await world.addStore();
    const accessories = [
      { name: 'Mats', price: 0.1 },
      { name: 'Tow bar', price: 0.2 },
    ];
    const quote = await addQuote(world, store, { basePrice: 1, total: 1, accessories, fees: 499.99, discount: 5000 });
    assert.deepEqual([quote.basePrice, quote.total, quote.approvalId], [30_000, 25_500.29, null]);
    assert.equal((await store.consultant.get(`/leads/${quote.leadId}`)).status, 'following');

    const changed = await store.consultant.patch(`/quotes/${quote.id}`, { fees: 0 });
    assert.deepEqual([changed.discount, changed.total], [5000, 25_000.3]);
  });

  test('negative amounts and unlisted trims are refused by name', async () => {
    const store = await world.addStore();
    const url = `/quotes/${(await addQuote(world, store)).id}`;
    const refused = (changes) => refusedFields(store.consultant, 'PATCH', url, changes);
    assert.deepEqual(await refused({ discount: -1 }), ['discount']);
    assert.deepEqual(await refused({ accessories: [{ name: 'Mats', price: -1 }] }), ['accessories.0.price']);
    assert.deepEqual(await refused({ trim: 'Imaginary' }), ['trim']);
  });

  test('a discount over the threshold blocks sharing and ordering until approved, and the requester hears', async () => {
    const store = await world.addStore();
    const { consultant, manager } = store;
    const quote = await addQuote(world, store, { discount: 5000.01 });
    const order = orderFor(quote, await addVehicle(world, store));
    assert.equal(await statusOf(consultant, 'POST', `/quotes/${quote.id}/share`), 409);
    assert.equal(await statusOf(consultant, 'POST', '/orders', order), 409);

    const socket = await openSocket(world.url, consultant.token);
    await manager.post(`/approvals/${quote.approvalId}/approve`);
    await socket.received('approval.updated', ({ status }) => status === 'approved');
    socket.close();
    assert.equal(await statusOf(consultant, 'POST', '/orders', order), 201);
    assert.equal(await statusOf(consultant, 'PATCH', `/quotes/${quote.id}`, { discount: 0 }), 409);
  });

  test('changing an approved or rejected quote asks again, and leaves one request open', async () => {
    const store = await world.addStore();
    const { id, approvalId } = await addQuote(world, store, { discount: 6000 });
    const change = (fields) => store.consultant.patch(`/quotes/${id}`, fields);
    const pending = async () => (await store.manager.list('/approvals?status=pending')).map((approval) => approval.id);
    await store.manager.post(`/approvals/${approvalId}/approve`);
    assert.equal((await change({ discount: 6000 })).status, 'approved');

    await change({ fees: 1 });
    const again = await change({ discount: 9000 });
    assert.deepEqual([again.status, await pending()], ['pending', [again.approvalId]]);
    await store.manager.post(`/approvals/${again.approvalId}/reject`, { reason: 'Too much' });
    assert.equal((await store.consultant.get(`/quotes/${id}`)).rejectionReason, 'Too much');
    assert.equal(await statusOf(store.consultant, 'POST', `/quotes/${id}/share`), 409);

    await change({ discount: 7000 });
    assert.deepEqual([(await change({ discount: 100 })).status, await pending()], ['ready', []]);
  });

  test('a shared link shows the offer as text and nothing else, and never an unapproved figure', async () => {
    const store = await world.addStore();
    const lead = await world.addLead(store.consultant, { name: '<b>Maya</b>', notes: 'Haggles hard' });
    const quote = await addQuote(world, store, { lead, discount: 250 });
    const { url } = await store.consultant.post(`/quotes/${quote.id}/share`);

    const { body } = await openLink(url);
    assert.match(body, /&lt;b&gt;Maya.*\$29,750/s);
    for (const secret of [lead.phone, lead.notes, lead.id, quote.id, '5,000']) assert.ok(!body.includes(secret));
    assert.equal((await openLink(`${url}x`)).status, 404);
    assert.equal((await openLink(url.replace('/quote/', '/survey/'))).status, 404);

    await store.consultant.patch(`/quotes/${quote.id}`, { discount: 9000 });
    assert.doesNotMatch((await openLink(url)).body, /\$/);
  });

  test("a shared link offers the consultant's card number, and expires", async (t) => {
    t.after(() => clock.reset());
    const store = await world.addStore();
    await store.consultant.patch('/card', { phone: '202 555 0188' });
    const { url } = await store.consultant.post(`/quotes/${(await addQuote(world, store)).id}/share`);

    clock.advance((LINK_DAYS - 1) * DAY);
    assert.match((await openLink(url)).body, /tel:\+12025550188/);
    clock.advance(DAY);
    const { status, body } = await openLink(url);
    assert.equal(status, 410);
    assert.doesNotMatch(body, /\$|Customer/);
  });
});

describe('orders', () => {
  async function standing({ id, leadId, vehicleId }) {
    const paths = [`/orders/${id}`, `/vehicles/${vehicleId}`, `/leads/${leadId}`];
    const [order, vehicle, lead] = await Promise.all(paths.map((path) => admin.get(path)));
    return [order.status, vehicle.status, lead.status, lead.openOrders];
  }

  test('an order reserves its vehicle, and goes through each state to delivery', async () => {
    const store = await world.addStore();
    const order = await addOrder(world, store, { fees: 300 });
    const step = (name, ...rest) => store.consultant.send('POST', `/orders/${order.id}/${name}`, ...rest);
    assert.equal(order.amountDue, 30_300);
    assert.deepEqual(await standing(order), ['pending_approval', 'reserved', 'converted', 1]);
    assert.equal((await step('ready')).status, 409);

    await store.manager.post(`/approvals/${order.approvalId}/approve`);
    assert.equal((await step('deliver', { checklist: DELIVERY_CHECKLIST, photoNote: 'None' })).status, 409);
    await step('ready');
    assert.ok((await step('deliver', { checklist: ['keys'], photoNote: 'None' })).body.fields.checklist);
    assert.ok((await step('deliver', { checklist: DELIVERY_CHECKLIST })).body.fields.photoNote);
    await step('photo', ...uploadOf(PNG));
    const { body: delivered } = await step('deliver', { checklist: DELIVERY_CHECKLIST });

    assert.deepEqual(await standing(order), ['delivered', 'sold', 'converted', 0]);
    assert.deepEqual((await store.manager.send('GET', delivered.deliveryPhotoUri)).bytes, PNG);
    assert.equal((await step('cancel', { reason: 'Too late' })).status, 409);
    const timeline = (await store.consultant.list(`/leads/${order.leadId}/timeline`)).map(({ type }) => type);
    assert.deepEqual(
      timeline.filter((type) => /^(order|quote)\./.test(type)),
      ['order.delivered', 'order.ready', 'order.confirmed', 'order.created', 'quote.created'],
    );
  });

  test('an order is found by its customer, phone, number or VIN, within scope', async () => {
    const [store, other] = [await world.addStore(), await world.addStore()];
    const lead = await world.addLead(store.consultant, { name: 'Zoë Marchetti' });
    const order = await addOrder(world, store, { lead });
    await addOrder(world, store);
    const found = async (user, q) => (await user.list(`/orders?q=${encodeURIComponent(q)}`)).map(({ id }) => id);
    for (const q of ['march zoe', lead.phone, `#${order.number}`, order.vin])
      assert.deepEqual([await found(store.manager, q), await found(other.manager, q)], [[order.id], []], q);
    assert.equal((await store.consultant.get(`/quotes/${order.quoteId}`)).orderId, order.id);
  });

  test('a store cannot search its old orders for a phone that the next store was given', async () => {
    const [store, next, phone] = [await world.addStore(), await world.addStore(), newPhone()];
    const lead = await world.addLead(store.consultant, { name: 'Ida Brandvold' });
    const order = await addOrder(world, store, { lead });
    await store.manager.post(`/orders/${order.id}/cancel`, { reason: 'Moved away' });
    await admin.post('/leads/recall', { leadIds: [lead.id], reason: 'Moved away' });
    await admin.post('/leads/dispatch', { leadIds: [lead.id], storeId: next.id });
    await next.manager.patch(`/leads/${lead.id}`, { phone });
    const count = async (user, q) => (await user.list(`/orders?q=${encodeURIComponent(q)}`)).length;
    assert.deepEqual(
      [await count(store.manager, phone), await count(store.manager, 'brandvold'), await count(admin, phone)],
      [0, 1, 1],
    );
  });

  test('a photo is checked by content and size, and served only within scope', async () => {
    const store = await world.addStore();
    const url = `/orders/${(await addOrder(world, store, { to: 'ready' })).id}/photo`;
    const upload = (bytes) => statusOf(store.consultant, 'POST', url, ...uploadOf(bytes));
    assert.equal(await statusOf(store.consultant, 'GET', url), 404);
    assert.equal(await upload(Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')), 400);
    assert.equal(await upload(Buffer.concat([PNG, Buffer.alloc(10 * 1024 * 1024)])), 413);
    assert.equal(await upload(PNG), 200);
    assert.equal(await statusOf(await world.addUser('consultant', store.id), 'GET', url), 403);
    assert.equal(await statusOf(nobody, 'GET', url), 401);
  });

  test('of 20 orders at once for one vehicle, exactly one reserves it', async () => {
    const store = await world.addStore();
    const vehicle = await addVehicle(world, store);
    const quotes = await Promise.all(Array.from({ length: 20 }, () => addQuote(world, store)));
    const statuses = await Promise.all(
      quotes.map((quote) => statusOf(store.consultant, 'POST', '/orders', orderFor(quote, vehicle))),
    );
    assert.deepEqual(statuses.sort(), [201, ...Array(19).fill(409)]);
    assert.equal((await store.manager.list('/orders')).length, 1);
    assert.equal((await store.manager.list('/leads?status=converted')).length, 1);
  });

  test("an order needs its own lead's quote, and that store's vehicle of the quoted trim", async () => {
    const [store, other] = [await world.addStore(), await world.addStore()];
    const [quote, stranger] = [await addQuote(world, store), await addQuote(world, store)];
    const refused = async (order) => refusedFields(admin, 'POST', '/orders', order);
    assert.deepEqual(await refused({ ...orderFor(quote, await addVehicle(world, store)), quoteId: stranger.id }), [
      'quoteId',
    ]);
    assert.deepEqual(await refused(orderFor(quote, await addVehicle(world, other))), ['vehicleId']);
    assert.deepEqual(await refused(orderFor(quote, await addVehicle(world, store, { trim: 'Sport' }))), ['vehicleId']);
  });

  test('rejection cancels the order, returns the vehicle and puts the lead back in follow-up', async () => {
    const store = await world.addStore();
    const order = await addOrder(world, store);
    await store.manager.post(`/approvals/${order.approvalId}/reject`, { reason: 'No deposit' });
    assert.deepEqual(await standing(order), ['cancelled', 'in_stock', 'following', 0]);
    assert.ok((await admin.get(`/leads/${order.leadId}`)).nextFollowUpAt);
    assert.equal(await statusOf(store.consultant, 'POST', '/orders', order), 201);
  });

  test('cancelling withdraws the request, and a lead with another live order stays converted', async () => {
    const store = await world.addStore();
    const lead = await world.addLead(store.consultant);
    await addOrder(world, store, { lead, to: 'confirmed' });
    const second = await addOrder(world, store, { lead });
    await store.consultant.post(`/orders/${second.id}/cancel`, { reason: 'One is enough' });
    assert.deepEqual(await standing(second), ['cancelled', 'in_stock', 'converted', 1]);
    assert.deepEqual(await store.manager.list('/approvals?status=pending'), []);
  });

  test('an approval racing a cancellation leaves the order cancelled once', async () => {
    const store = await world.addStore();
    const order = await addOrder(world, store);
    const cancel = () => statusOf(store.consultant, 'POST', `/orders/${order.id}/cancel`, { reason: 'Changed mind' });
    const [, ...cancellations] = await Promise.all([
      store.manager.send('POST', `/approvals/${order.approvalId}/approve`),
      cancel(),
      cancel(),
    ]);
    assert.deepEqual(cancellations.sort(), [200, 409]);
    assert.deepEqual(await standing(order), ['cancelled', 'in_stock', 'following', 0]);
  });

  test('trying an order again with its key gives the first one', async () => {
    const store = await world.addStore();
    const order = orderFor(await addQuote(world, store), await addVehicle(world, store));
    const place = () => store.consultant.post('/orders', order, { 'idempotency-key': 'one-tap' });
    const [first, second] = await Promise.all([place(), place()]);
    assert.equal(first.id, second.id);
  });

  test('an undelivered order blocks deactivation, and moves with its quote on inheritance', async () => {
    const store = await world.addStore();
    const heir = await world.addUser('consultant', store.id);
    const order = await addOrder(world, store, { to: 'confirmed' });
    assert.equal(await statusOf(heir, 'POST', `/orders/${order.id}/ready`), 403);
    assert.equal(await statusOf(store.manager, 'PATCH', `/users/${store.consultant.id}`, { active: false }), 409);

    await store.manager.post(`/users/${store.consultant.id}/inherit`, { toUserId: heir.id });
    assert.deepEqual(await store.consultant.list('/orders'), []);
    assert.equal((await heir.post(`/orders/${order.id}/ready`)).status, 'ready');
    assert.equal(await statusOf(heir, 'GET', `/quotes/${order.quoteId}`), 200);
  });

  test('after a merge into a rival store, the rival sees only that a quote was made', async () => {
    const [store, rival] = [await world.addStore(), await world.addStore()];
    const lead = await world.addLead(store.consultant);
    const quote = await addQuote(world, store, { lead, discount: 6543 });
    const survivor = await world.addLead(rival.consultant, { phone: lead.phone });
    await admin.post('/leads/recall', { leadIds: [lead.id], reason: 'Moved house' });
    await admin.post('/leads/dispatch', { leadIds: [lead.id], storeId: rival.id });

    const timeline = await rival.consultant.list(`/leads/${survivor.id}/timeline`);
    assert.ok(timeline.some(({ type }) => type === 'quote.created'));
    assert.doesNotMatch(JSON.stringify(timeline), /Touring|"total"|"discount":/);
    assert.deepEqual(await rival.manager.list(`/quotes?leadId=${survivor.id}`), []);
    assert.equal(await statusOf(store.consultant, 'GET', `/quotes/${quote.id}`), 403);
    assert.equal((await store.manager.list(`/quotes?leadId=${lead.id}`))[0].leadId, survivor.id);
    assert.equal(await statusOf(store.manager, 'PATCH', `/quotes/${quote.id}`, { discount: 0 }), 403);
  });
});
