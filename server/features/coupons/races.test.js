import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { addCampaign, addCode, redeem } from '../../testing/coupons.js';
import { runCommand } from '../../testing/command.js';
import { POSTGRES_URL } from '../../testing/database.js';
import { remoteClient } from '../../testing/remote.js';
import { addOrder } from '../../testing/selling.js';
import { openWorld } from '../../testing/world.js';

const world = await openWorld();
// On PostgreSQL a second API process takes every other request. The embedded database allows only one.
const second =
  POSTGRES_URL && runCommand(['serve'], { DATABASE_URL: world.server.context.config.databaseUrl, PORT: '0' });
after(async () => {
  if (second) await second.stop();
  await world.close();
});
const urls = [world.url, second ? await second.printed(/Forecourt is at (\S+)/) : world.url];
const via = (index, { token }) => remoteClient(urls[index % 2], token);

const store = await world.addStore();
const { admin } = world;
const staff = [store.consultant, store.manager, admin];
const countOf = (answers, status) => answers.filter((answer) => answer.status === status).length;

async function addOrders(count) {
  const orders = [];
  while (orders.length < count) orders.push(await addOrder(world, store));
  return orders;
}

test('100 simultaneous redemptions of one code give one 200 and 99 409s', async () => {
  const [code, orders] = [await addCode(world), await addOrders(20)];
  const answers = await Promise.all(
    Array.from({ length: 100 }, (_, index) => redeem(via(index, staff[index % 3]), code, orders[index % 20])),
  );
  assert.deepEqual([countOf(answers, 200), countOf(answers, 409)], [1, 99]);

  const lowered = (await admin.list('/orders')).filter(({ couponAmount }) => couponAmount > 0);
  const lines = await admin.list(`/coupon-ledger?q=${code}`);
  const { redeemedOrderId } = await admin.get(`/coupons/${code}`);
  assert.deepEqual(
    [lowered.map(({ id }) => id), lines.map(({ orderId }) => orderId)],
    [[redeemedOrderId], [redeemedOrderId]],
  );
});

test('of many coupons sent to one order at once, it takes one', async () => {
  const [{ codes }, [order]] = [await addCampaign(world, { count: 12 }), await addOrders(1)];
  const answers = await Promise.all(codes.map((code, index) => redeem(via(index, staff[index % 3]), code, order)));
  assert.deepEqual([countOf(answers, 200), countOf(answers, 422)], [1, 11]);
});

test('redeeming while the order is being cancelled leaves ledger, order and coupon agreeing', async () => {
  const [{ codes }, orders] = [await addCampaign(world, { count: 16 }), await addOrders(16)];
  for (const [index, order] of orders.entries()) {
    const code = codes[index];
    const [redeemed] = await Promise.all([
      redeem(via(index, store.consultant), code, order),
      // A redemption starts with a look-up, so the growing delay moves the cancellation across it.
      sleep(index * 2).then(() => via(index + 1, store.manager).post(`/orders/${order.id}/cancel`, { reason: 'No' })),
    ]);
    const kinds = (await admin.list(`/coupon-ledger?q=${code}`)).map(({ kind }) => kind);
    assert.deepEqual([redeemed.status, kinds], kinds.length > 0 ? [200, ['freed', 'redeemed']] : [422, []]);
    assert.equal((await admin.get(`/coupons/${code}`)).state, 'valid');
    const { status, amountDue, total } = await admin.get(`/orders/${order.id}`);
    assert.deepEqual([status, amountDue], ['cancelled', total]);
  }
});
