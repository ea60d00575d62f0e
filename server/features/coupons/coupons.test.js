import assert from 'node:assert/strict';
import { afterEach, describe, test } from 'node:test';
import { codeKey, isWholeCode } from '../../../domain/coupons.js';
import { clock } from '../../platform/clock.js';
import { pick } from '../../platform/collections.js';
import { findRow, insertRows } from '../../platform/database/rows.js';
import { newId } from '../../platform/ids.js';
import { addCampaign, addCode, daysFromToday, redeem } from '../../testing/coupons.js';
import { openProvider } from '../../testing/provider.js';
import { addOrder, deliverOrder, newVin, uploadOf } from '../../testing/selling.js';
import { worldForFile } from '../../testing/world.js';
import { MOST_ORDERS_OFFERED } from './desk.js';
import { FORGIVEN_AFTER_MS, GUESSES_AT_ONCE } from './guessing.js';

const world = await worldForFile();
const { admin } = world;
const [store, rival] = [await world.addStore(), await world.addStore()];
const { consultant, manager } = store;
afterEach(() => clock.reset());

const amountDue = async (order) => (await admin.get(`/orders/${order.id}`)).amountDue;
const linesOf = async (code) => (await admin.list(`/coupon-ledger?q=${code}`)).reverse();
const verdict = ({ status, body }) => [status, body.reason, body.message];

/** Placing this many orders through the API would take the test too long. */
async function copyOrder({ id, vehicleId }, count) {
  const [order, vehicle] = [await findRow(world.db, 'orders', id), await findRow(world.db, 'vehicles', vehicleId)];
  const vehicles = Array.from({ length: count }, () => ({ ...vehicle, id: newId(), vin: newVin() }));
  await insertRows(world.db, 'vehicles', vehicles);
  await insertRows(
    world.db,
    'orders',
    vehicles.map((copy) => ({ ...order, id: newId(), vehicleId: copy.id })),
  );
}

describe('redeeming', () => {
  test('a coupon lowers the amount due once, however its code is written', async () => {
    const worth = { value: 750.5, validFrom: daysFromToday(-1), validTo: daysFromToday(1) };
    assert.equal((await admin.post('/coupons', { code: 'Save/75-0', ...worth })).code, 'Save/75-0');
    assert.equal((await admin.send('POST', '/coupons', { code: 'SAVE/750', ...worth })).status, 409);
    const [order, second] = [await addOrder(world, store), await addOrder(world, store)];

    const { status, body } = await redeem(consultant, ' save/7 50 ', order);
    assert.deepEqual([status, body.amount, body.amountDue], [200, 750.5, 29_249.5]);
    assert.equal(await amountDue(order), 29_249.5);
    const expected = { ...worth, redeemedOrderId: order.id };
    assert.deepEqual(pick(await consultant.get('/coupons/SAVE%2F750'), Object.keys(expected)), expected);
    const [entry] = await consultant.list(`/leads/${order.leadId}/timeline`);
    assert.deepEqual([entry.type, entry.data.amount], ['coupon.redeemed', 750.5]);

    for (const target of [order, second]) {
      assert.deepEqual(verdict(await redeem(consultant, 'SAVE/750', target)), [409, 'used', 'Already used']);
    }
  });

  test('a retry with the same key gets the first success, and a fresh attempt gets "Already used"', async () => {
    const [code, order] = [await addCode(world), await addOrder(world, store)];
    const attempt = (key) => redeem(consultant, code, order, { 'idempotency-key': key });
    const [first, retry] = [await attempt('one'), await attempt('one')];
    assert.deepEqual([retry.status, retry.body], [200, first.body]);
    assert.equal((await attempt('two')).body.message, 'Already used');
    assert.equal((await linesOf(code)).length, 1);
  });

  test('"Already used" tells everyone when, the store where, and only those who may open the order for whom', async () => {
    const [code, order] = [await addCode(world), await addOrder(world, store)];
    await redeem(consultant, code, order);
    const known = async (user) => Object.keys((await user.get(`/coupons/${code}/offer`)).refusal.redemption);
    assert.deepEqual(await known(rival.manager), ['at']);
    assert.deepEqual(await known(await world.addUser('consultant', store.id)), ['at', 'storeName', 'actorName']);
    assert.ok((await known(manager)).includes('customerName'));
  });

  test('each refusal says why, and leaves the coupon unspent', async () => {
    const [open, holder] = [await addOrder(world, store), await addOrder(world, store)];
    const [delivered, cancelled] = [await addOrder(world, store, { to: 'delivered' }), await addOrder(world, store)];
    await redeem(consultant, await addCode(world), holder);
    await manager.post(`/orders/${cancelled.id}/cancel`, { reason: 'Changed their mind' });
    const cases = [
      [410, 'expired', open, { validFrom: daysFromToday(-9), validTo: daysFromToday(-2) }],
      [410, 'early', open, { validFrom: daysFromToday(2) }],
      [422, 'wrong_store', open, { storeIds: [rival.id] }],
      [422, 'wrong_model', open, { models: ['Borealis'] }],
      [422, 'order_too_small', open, { minimumTotal: 30_000.01 }],
      [422, 'order_has_coupon', holder],
      [422, 'order_closed', delivered],
      [422, 'order_closed', cancelled],
    ];
    for (const [status, reason, order, terms] of cases) {
      const code = await addCode(world, terms);
      const answer = await redeem(consultant, code, order);
      assert.deepEqual([answer.status, answer.body.reason], [status, reason]);
      assert.equal(answer.body.message === 'Coupon expired', status === 410);
      assert.deepEqual((await consultant.get(`/coupons/${code}/offer?orderId=${order.id}`)).refusal, answer.body);
      assert.equal((await consultant.get(`/coupons/${code}`)).redeemedOrderId, null);
    }
    const fitting = await addCode(world, { storeIds: [store.id], models: ['ASTER'], minimumTotal: 30_000 });
    assert.equal((await redeem(rival.manager, fitting, open)).status, 403);
    assert.equal((await redeem(consultant, 'NO-SUCH-CODE', open)).status, 404);
    assert.equal((await redeem(consultant, fitting, open)).status, 200);
  });

  for (const [timeZone, first, afterLast] of [
    ['America/Chicago', '2026-06-01T05:00:00Z', '2026-07-01T05:00:00Z'],
    ['Pacific/Auckland', '2026-05-31T12:00:00Z', '2026-06-30T12:00:00Z'],
  ]) {
    test(`the first and last days are whole days in the time zone of the order's store: ${timeZone}`, async () => {
      const local = await world.addStore({ timeZone });
      const { codes } = await addCampaign(world, { count: 3, validFrom: '2026-06-01', validTo: '2026-06-30' });
      const orders = [await addOrder(world, local), await addOrder(world, local), await addOrder(world, local)];
      async function reasonAt(instant, minutes, index) {
        clock.set(Date.parse(instant) + minutes * 60_000);
        // The admin's own zone is the install's, which must play no part.
        return (await redeem(admin, codes[index], orders[index])).body.reason;
      }
      assert.equal(await reasonAt(first, -1, 0), 'early');
      assert.equal(await reasonAt(first, 0, 0), undefined);
      assert.equal(await reasonAt(afterLast, -1, 1), undefined);
      assert.equal(await reasonAt(afterLast, 0, 2), 'expired');
      assert.equal(await reasonAt(afterLast, 0, 1), 'used');

      const { rows } = await admin.get(`/coupon-settlement?from=2026-05-01&to=2026-07-31&storeId=${local.id}`);
      assert.deepEqual(
        rows.map(({ month, redeemed }) => [month, redeemed]),
        [['2026-06', 2]],
      );
    });
  }

  test("the desk offers the caller's open orders, those that fit first", async () => {
    const own = await world.addStore();
    const [large, small] = [await addOrder(world, own, { fees: 900 }), await addOrder(world, own)];
    await addOrder(world, own, { to: 'delivered' });
    const code = await addCode(world, { minimumTotal: 30_500 });
    const offered = async (user) =>
      (await user.get(`/coupons/${code}/offer`)).orders.map(({ id, reason }) => [id, reason]);
    assert.deepEqual(await offered(own.consultant), [
      [large.id, null],
      [small.id, 'order_too_small'],
    ]);
    assert.deepEqual(await offered(await world.addUser('consultant', own.id)), []);
  });

  test('the desk says when it has more orders than it lists, and a search finds the oldest', async () => {
    const own = await world.addStore();
    const oldest = await addOrder(world, own, { lead: await world.addLead(own.consultant, { name: 'Olive Oldest' }) });
    await copyOrder(await addOrder(world, own), MOST_ORDERS_OFFERED);
    const code = await addCode(world);
    async function offered(user, q = '') {
      const { orders, hasMoreOrders } = await user.get(`/coupons/${code}/offer?q=${q}`);
      return [orders.length, orders.some(({ id }) => id === oldest.id), hasMoreOrders];
    }
    assert.deepEqual(await offered(own.manager), [MOST_ORDERS_OFFERED, false, true]);
    for (const user of [own.manager, admin]) assert.deepEqual(await offered(user, 'olive'), [1, true, false]);
    assert.deepEqual(await offered(rival.manager, 'olive'), [0, false, false]);
  });

  test('unknown codes slow one user for a while, even when sent together, and known codes never count', async () => {
    const [guesser, code] = [await world.addUser('consultant', store.id), await addCode(world)];
    const statusOf = async (user, tried) => (await user.send('GET', `/coupons/${tried}`)).status;
    for (let times = 0; times <= GUESSES_AT_ONCE; times += 1) assert.equal(await statusOf(guesser, code), 200);

    const guesses = Array.from({ length: GUESSES_AT_ONCE + 10 }, (_, index) => statusOf(guesser, `GUESS${index}`));
    assert.equal((await Promise.all(guesses)).filter((status) => status === 404).length, GUESSES_AT_ONCE);
    assert.equal(await statusOf(guesser, code), 429);
    assert.equal((await redeem(guesser, code, { id: store.id })).status, 429);
    assert.equal(await statusOf(consultant, code), 200);
    clock.advance(FORGIVEN_AFTER_MS);
    assert.equal(await statusOf(guesser, code), 200);
  });
});

describe('the ledger', () => {
  test('cancelling or rejecting the order frees its coupon, and both lines stay', async () => {
    const code = await addCode(world);
    const [cancelled, rejected] = [await addOrder(world, store), await addOrder(world, store)];
    await redeem(consultant, code, cancelled);
    const reply = await manager.post(`/orders/${cancelled.id}/cancel`, { reason: 'Changed their mind' });
    assert.equal(reply.couponAmount, 0);
    await redeem(consultant, code, rejected);
    await manager.post(`/approvals/${rejected.approvalId}/reject`, { reason: 'No finance' });

    assert.equal((await consultant.get(`/coupons/${code}`)).state, 'valid');
    const pair = [
      ['redeemed', 500, consultant.name],
      ['freed', -500, manager.name],
    ];
    assert.deepEqual(
      (await linesOf(code)).map(({ kind, amount, actorName }) => [kind, amount, actorName]),
      [...pair, ...pair],
    );
  });

  test('a manager reverses a redemption with a reason, until delivery', async () => {
    const [code, order] = [await addCode(world), await addOrder(world, store, { to: 'ready' })];
    const reverse = async (user, reason) =>
      (await user.send('POST', `/orders/${order.id}/coupon/reverse`, { reason })).status;
    await redeem(consultant, code, order);
    assert.equal(await reverse(consultant, 'Wrong order'), 403);
    assert.equal(await reverse(rival.manager, 'Wrong order'), 403);
    assert.equal(await reverse(manager, ' '), 400);
    assert.equal(await reverse(manager, 'Wrong order'), 200);
    assert.equal(await reverse(manager, 'Wrong order'), 422);
    assert.equal(await amountDue(order), 30_000);
    assert.equal((await linesOf(code)).at(-1).reason, 'Wrong order');

    await redeem(consultant, code, order);
    await deliverOrder(store, order);
    assert.equal(await reverse(manager, 'Too late'), 422);
  });

  test('the database refuses to change or delete a line', async () => {
    await redeem(consultant, await addCode(world), await addOrder(world, store));
    await assert.rejects(world.db.updateTable('couponLedger').set({ amount: 1 }).execute(), /only grows/);
    await assert.rejects(world.db.deleteFrom('couponLedger').execute(), /only grows/);
  });

  test('a settlement owes the funded share of what was applied to delivered orders, and adds up to the ledger', async () => {
    const { id, codes } = await addCampaign(world, { count: 4, value: 30_100.1, fundedPercent: 35 });
    const orders = [
      await addOrder(world, store, { to: 'ready' }),
      await addOrder(world, store),
      await addOrder(world, store),
      await addOrder(world, rival, { to: 'ready', fees: 500 }),
    ];
    for (const [index, order] of orders.entries()) await redeem(admin, codes[index], order);
    assert.equal(await amountDue(orders[0]), 0);
    await deliverOrder(store, orders[0]);
    await deliverOrder(rival, orders[3]);
    await manager.post(`/orders/${orders[1].id}/cancel`, { reason: 'Changed their mind' });

    const query = `from=${daysFromToday(-1)}&to=${daysFromToday(1)}&campaignId=${id}`;
    const { totals, series, rows } = await admin.get(`/coupon-settlement?${query}`);
    assert.deepEqual(totals, { issued: 0, redeemed: 4, undone: 1, delivered: 2, applied: 90_100.1, owed: 21_035.04 });
    const cents = (list, field) => list.reduce((sum, item) => sum + Math.round(item[field] * 100), 0);
    const lines = await admin.list(`/coupon-ledger?${query}`);
    for (const parts of [lines, series, rows]) assert.equal(cents(parts, 'owed'), 2_103_504);
    assert.equal(cents(lines, 'amount'), 9_010_010);

    const own = await manager.get(`/coupon-settlement?${query}`);
    assert.deepEqual(own.rows, [rows.find(({ storeId }) => storeId === store.id)]);
    assert.equal(own.totals.owed, 10_500);
    assert.equal((await manager.send('GET', `/coupon-settlement?${query}&storeId=${rival.id}`)).status, 403);
    assert.match(await rival.manager.get(`/coupon-settlement?${query}&format=csv`), /,30100\.1,10535\.04\r\n$/);
    assert.equal((await rival.manager.get(`/coupon-ledger?${query}&format=csv`)).trim().split('\n').length, 3);
  });
});

describe('campaigns', () => {
  const importFile = ({ id }, text) =>
    admin.send('POST', `/coupon-campaigns/${id}/imports`, ...uploadOf(Buffer.from(text), { use: 'print' }));

  test('generating makes distinct codes in the number asked for, once for one key', async () => {
    const { id } = await addCampaign(world);
    const generate = (count) =>
      admin.send('POST', `/coupon-campaigns/${id}/codes`, { count, use: 'print' }, { 'idempotency-key': `${count}` });
    await Promise.all([generate(2600), generate(2600)]);
    assert.equal((await generate(100_001)).status, 400);

    const rows = (await admin.get(`/coupons?campaignId=${id}&format=csv`)).trim().split('\n').slice(1);
    const codes = new Set(rows.map((row) => row.split(',')[0]));
    assert.deepEqual([codes.size, (await admin.get(`/coupon-campaigns/${id}`)).codeCount], [2601, 2601]);
    assert.ok([...codes].every(isWholeCode));
    assert.equal((await manager.send('GET', '/coupons')).status, 403);
  });

  test('an import takes new codes as they are written, and names each row that it leaves out', async () => {
    const campaign = await addCampaign(world);
    const rows = ['Name;Voucher Code', 'a;007-123', 'b;007 123', `c;${campaign.codes[0]}`, 'd;', 'e;1.23E+15'];
    const { body } = await importFile(campaign, rows.join('\n'));
    assert.deepEqual([body.added, body.problems.map(({ row }) => row)], [1, [3, 4, 5, 6]]);
    assert.equal((await consultant.get('/coupons/007123')).code, '007-123');
    assert.equal((await importFile(campaign, 'BARE-1\nBARE-2\n')).body.added, 2);
    assert.match((await importFile(campaign, 'Name,Phone\nAda,1')).body.fields.file, /Code/);
  });

  test('an import makes no code of a title, a note or a shifted row', async () => {
    const campaign = await addCampaign(world);
    assert.match((await importFile(campaign, 'Spring 2027 batch\nTITLED-1\n')).body.fields.file, /Code/);
    const rows = ['Name,Code', 'a,KEPT-1', 'Smith, Ann,SHIFTED-1', 'b,"TWO-1\nTWO-2"', ',Total: 3'];
    const { body } = await importFile(campaign, rows.join('\n'));
    assert.deepEqual([body.added, body.skipped], [1, 3]);
  });

  test('the QR sheet has only unused codes for print, and text stays text', async () => {
    const { id, codes } = await addCampaign(world, { count: 3, name: '<b>Sale</b>' });
    await admin.post(`/coupon-campaigns/${id}/codes`, { count: 2, use: 'staff' });
    await redeem(consultant, codes[0], await addOrder(world, store));
    await admin.post(`/coupons/${codes[1]}/void`, { reason: 'Misprinted' });
    const { html, count } = await admin.get(`/coupon-campaigns/${id}/sheet`);
    assert.deepEqual([count, html.includes(codes[2]), html.includes('<b>')], [1, true, false]);
  });

  test('voiding stops unused codes, and lets redemptions stand until they are undone', async () => {
    const { id, codes } = await addCampaign(world, { count: 3 });
    const [order, other] = [await addOrder(world, store), await addOrder(world, store)];
    await redeem(consultant, codes[0], order);
    assert.equal((await admin.send('POST', `/coupons/${codes[0]}/void`, { reason: 'Leaked' })).status, 409);
    await admin.post(`/coupons/${codes[1]}/void`, { reason: 'Leaked' });
    assert.deepEqual(verdict(await redeem(consultant, codes[1], other)), [410, 'voided', 'Coupon expired']);

    await admin.post(`/coupon-campaigns/${id}/void`, { reason: 'All leaked' });
    assert.equal((await redeem(consultant, codes[2], other)).body.reason, 'voided');
    assert.equal(await amountDue(order), 29_500);
    await manager.post(`/orders/${order.id}/cancel`, { reason: 'Changed their mind' });
    assert.equal((await consultant.get(`/coupons/${codes[0]}`)).state, 'voided');
    assert.equal((await admin.list(`/coupon-ledger?campaignId=${id}&kind=voided`)).length, 2);
  });

  test('a campaign with codes can be renamed and run longer, and nothing else', async () => {
    const { id } = await addCampaign(world, { models: ['Aster'], fundedPercent: 60 });
    const change = async (changes) => (await admin.send('PATCH', `/coupon-campaigns/${id}`, changes)).body;
    assert.equal((await change({ name: 'Summer', validTo: daysFromToday(40) })).fundedPercent, 60);
    for (const changes of [{ value: 400 }, { validTo: daysFromToday(39) }, { models: [] }, { fundedPercent: 50 }]) {
      assert.deepEqual(Object.keys((await change(changes)).fields), Object.keys(changes));
    }
  });
});

describe('giving a coupon to a customer', () => {
  const give = (user, lead, { id }) => user.send('POST', `/leads/${lead.id}/coupons`, { campaignId: id });
  const open = ({ link }) => world.nobody.send('GET', new URL(link).pathname);

  test("only that customer's order can use it, and its page shows the QR code until then", async () => {
    const [campaign, lead] = [await addCampaign(world, { use: 'staff', count: 2 }), await world.addLead(consultant)];
    const { body: coupon } = await give(consultant, lead, campaign);
    assert.equal((await give(consultant, lead, campaign)).body.code, coupon.code);
    const page = (await open(coupon)).body;
    assert.ok(['<svg', '$500 off', coupon.code].every((part) => page.includes(part)) && !page.includes(lead.name));

    assert.equal((await redeem(consultant, coupon.code, await addOrder(world, store))).body.reason, 'wrong_customer');
    const order = await addOrder(world, store, { lead });
    assert.equal((await consultant.get(`/orders/${order.id}/coupon`)).usable[0].code, coupon.code);
    assert.equal((await redeem(consultant, codeKey(coupon.code), order)).status, 200);
    assert.doesNotMatch((await open(coupon)).body, /<svg/);
    assert.equal((await open({ link: `${coupon.link}x` })).status, 404);
  });

  test('staff give only codes kept for them, each to one lead of their own, in a store that the campaign covers', async () => {
    const leads = [await world.addLead(consultant), await world.addLead(consultant), await world.addLead(consultant)];
    const kept = await addCampaign(world, { use: 'staff', count: 2 });
    const [printed, elsewhere] = [
      await addCampaign(world),
      await addCampaign(world, { use: 'staff', storeIds: [rival.id] }),
    ];
    const offered = (await consultant.get(`/leads/${leads[0].id}/coupons`)).campaigns.map(({ id }) => id);
    assert.deepEqual(
      [kept, printed, elsewhere].map(({ id }) => offered.includes(id)),
      [true, false, false],
    );
    assert.equal((await give(consultant, leads[0], printed)).body.code, 'no_codes_left');
    assert.equal((await give(consultant, leads[0], elsewhere)).status, 422);
    assert.equal((await give(rival.manager, leads[0], kept)).status, 403);

    const answers = await Promise.all(leads.map((lead) => give(consultant, lead, kept)));
    assert.deepEqual(answers.map(({ body }) => body.code).sort(), [...kept.codes, 'no_codes_left'].sort());
  });

  test('its link goes by SMS where the store has a package', async () => {
    const lead = await world.addLead(consultant);
    const { body: coupon } = await give(consultant, lead, await addCampaign(world, { use: 'staff' }));
    const text = () => consultant.send('POST', `/leads/${lead.id}/coupons/${coupon.id}/sms`);
    assert.equal((await text()).status, 402);
    const provider = await openProvider(world);
    await provider.addPackage({ kind: 'work_number', storeId: store.id });
    await text();
    await world.runJobs();
    assert.ok(provider.requests.at(-1).text.endsWith(coupon.link));
  });

  test('erasing the customer ends the link and drops the reasons, and the amounts stay', async () => {
    const order = await addOrder(world, store);
    const { body: coupon } = await give(consultant, { id: order.leadId }, await addCampaign(world, { use: 'staff' }));
    await redeem(consultant, coupon.code, order);
    await manager.post(`/orders/${order.id}/coupon/reverse`, { reason: 'Mrs Okafor wants to keep it' });
    await manager.post(`/orders/${order.id}/cancel`, { reason: 'Changed their mind' });
    await admin.post(`/leads/${order.leadId}/customer/erase`);

    assert.equal((await open(coupon)).status, 404);
    assert.deepEqual(pick((await linesOf(coupon.code)).at(-1), ['amount', 'reason']), { amount: -500, reason: null });
  });

  test('it follows its customer through a merge', async () => {
    const survivor = await world.addLead(consultant);
    const absorbed = await world.addLead(rival.consultant, { phone: survivor.phone });
    const { body: coupon } = await give(rival.consultant, absorbed, await addCampaign(world, { use: 'staff' }));
    await admin.post('/leads/recall', { leadIds: [absorbed.id], reason: 'Moved house' });
    await admin.post('/leads/dispatch', { leadIds: [absorbed.id], storeId: store.id });
    const order = await addOrder(world, store, { lead: survivor });
    assert.equal((await redeem(consultant, coupon.code, order)).status, 200);
  });
});
