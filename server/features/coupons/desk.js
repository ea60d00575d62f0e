import { sql } from 'kysely';
import { applyCoupon, isForStore, whyRefused } from '../../../domain/coupons.js';
import { pick } from '../../platform/collections.js';
import { inScope, visible } from '../accounts/scope.js';
import { nameFrom } from '../leads/queries.js';
import { IS_OPEN_ORDER } from '../selling/order-queries.js';
import { foundByText } from '../selling/sale-queries.js';
import { presentCoupon, selectCoupons } from './coupon-rows.js';
import { redemptionOf } from './ledger.js';
import { refusalFor, useOf } from './refusals.js';
import { loadToday } from './today.js';

export const MOST_ORDERS_OFFERED = 200;
const ORDER_FIELDS = [
  'id',
  'number',
  'leadId',
  'storeId',
  'ownerId',
  'status',
  'model',
  'trim',
  'total',
  'couponAmount',
];

/** Orders as `whyRefused` needs them. */
const selectOrders = (db) =>
  db
    .selectFrom('orders')
    .select(ORDER_FIELDS.map((field) => `orders.${field}`))
    .select([nameFrom('leads', 'orders.leadId').as('customerName')]);

const readOrder = async (db, caller, id) =>
  visible(caller, await selectOrders(db).where('orders.id', '=', id).executeTakeFirst(), 'order');

/** A coupon as it stands today in a store: by default, the caller's. */
export async function describeCoupon(db, caller, coupon, storeId = caller.storeId) {
  const { dayIn, storeNamesOf } = await loadToday(db);
  return {
    ...presentCoupon(coupon, dayIn(storeId)),
    storeNames: storeNamesOf(coupon),
    redemption: coupon.redeemedOrderId && (await useOf(db, caller, coupon)),
  };
}

/** The holder's orders and those with no coupon come first. An admin has no desk, so is offered only what they search for. */
async function openOrdersFor(db, caller, coupon, q) {
  if (!caller.storeId && !q) return [];
  const open = inScope(selectOrders(db), caller, { store: 'orders.storeId', owner: 'orders.ownerId' }).where(
    IS_OPEN_ORDER,
  );
  return (q ? open.where(await foundByText(db, caller, 'orders', q)) : open)
    .orderBy(sql`orders.lead_id is not distinct from ${coupon.leadId}`, 'desc')
    .orderBy(sql`orders.coupon_amount > 0`)
    .orderBy('orders.id', 'desc')
    .limit(MOST_ORDERS_OFFERED + 1)
    .execute();
}

/**
 * All that the desk shows after a scan: the coupon, and either its `refusal` or the `orders` that it might go on,
 * eligible ones first. With `orderId` only that order is weighed, and with `q` those that it finds.
 */
export async function offerCoupon(db, caller, coupon, { orderId, q }) {
  const chosen = orderId && (await readOrder(db, caller, orderId));
  const { storeId } = chosen || caller;
  const described = await describeCoupon(db, caller, coupon, storeId);
  const { dayIn, settings } = await loadToday(db);
  const refuse = async (reason) => ({
    coupon: described,
    refusal: await refusalFor(db, caller, coupon, reason),
    orders: [],
    hasMoreOrders: false,
  });
  if (described.state !== 'valid') return refuse(described.state);
  if (storeId && !isForStore(coupon, storeId)) return refuse('wrong_store');

  const candidates = chosen ? [chosen] : await openOrdersFor(db, caller, coupon, q);
  const orders = candidates.slice(0, MOST_ORDERS_OFFERED).map((order) => ({
    ...pick(order, ['id', 'number', 'customerName', 'model', 'trim', 'total']),
    ...pick(applyCoupon(coupon, order.total, settings.currency), ['amount', 'amountDue']),
    reason: whyRefused(coupon, order, dayIn(order.storeId)),
  }));
  if (chosen && orders[0].reason) return refuse(orders[0].reason);
  orders.sort((one, other) => Boolean(one.reason) - Boolean(other.reason));
  return { coupon: described, refusal: null, orders, hasMoreOrders: candidates.length > orders.length };
}

/** An order's receipt line, and the coupons that its customer holds and could use on it. */
export async function couponsOfOrder(db, caller, orderId) {
  const order = await readOrder(db, caller, orderId);
  const day = (await loadToday(db)).dayIn(order.storeId);
  const used = await selectCoupons(db).where('redeemedOrderId', '=', order.id).executeTakeFirst();
  const held = await selectCoupons(db).where('leadId', '=', order.leadId).execute();
  return {
    redemption: used ? pick(await redemptionOf(db, used), ['code', 'campaignName', 'amount', 'at', 'actorName']) : null,
    usable: held.filter((coupon) => !whyRefused(coupon, order, day)).map((coupon) => presentCoupon(coupon, day)),
  };
}
