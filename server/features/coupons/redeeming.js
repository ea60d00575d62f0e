import { applyCoupon, whyRefused } from '../../../domain/coupons.js';
import { isOpenOrder } from '../../../domain/order.js';
import { pick } from '../../platform/collections.js';
import { findRow, isAny, updateRows } from '../../platform/database/rows.js';
import { Refusal } from '../../platform/errors.js';
import { recordEvents } from '../../platform/events.js';
import { changeSaleRecord } from '../selling/sale-records.js';
import { forChange, lockCoupon, presentCoupon, selectCoupons } from './coupon-rows.js';
import { appendLines, redemptionOf } from './ledger.js';
import { refusalFor } from './refusals.js';
import { loadToday } from './today.js';

/** Locks the lead and the order. The coupon comes after them, as in a cancellation, so that the two take turns. */
const changeOrder = (tx, caller, id, steps) => changeSaleRecord(tx, caller, 'orders', id, steps);

const lineFor = (kind, actor, coupon, order) => ({
  kind,
  actor,
  campaignId: coupon.campaignId,
  couponId: coupon.id,
  orderId: order.id,
  ...pick(order, ['storeId', 'ownerId']),
});

/** Puts a coupon on an order or takes it off: on the coupon, the order, the ledger and the timeline together. */
async function enter(tx, today, { kind, actor, coupon, order, amount, funded, reason }) {
  const isOn = kind === 'redeemed';
  await updateRows(tx, 'coupons', [{ id: coupon.id, redeemedOrderId: isOn ? order.id : null }], ['redeemedOrderId']);
  await updateRows(tx, 'orders', [{ id: order.id, couponAmount: isOn ? amount : 0 }], ['couponAmount']);
  const signed = isOn ? { amount, funded } : { amount: -amount, funded: -funded };
  await appendLines(tx, today, [{ ...lineFor(kind, actor, coupon, order), ...signed, reason }]);
  await recordEvents(tx, [
    {
      type: `coupon.${kind}`,
      actor,
      ...pick(order, ['leadId', 'storeId', 'ownerId']),
      data: { storeOnly: { orderId: order.id, code: coupon.code, amount, reason } },
    },
  ]);
}

export const redeemCoupon = (tx, caller, couponId, orderId) =>
  changeOrder(tx, caller, orderId, async (order) => {
    const coupon = await lockCoupon(tx, couponId);
    const today = await loadToday(tx);
    const day = today.dayIn(order.storeId);
    const reason = whyRefused(coupon, order, day);
    if (reason) throw await refusalFor(tx, caller, coupon, reason);

    const { amount, amountDue, funded } = applyCoupon(coupon, order.total, today.settings.currency);
    await enter(tx, today, { kind: 'redeemed', actor: caller, coupon, order, amount, funded });
    const used = presentCoupon({ ...coupon, redeemedOrderId: order.id }, day);
    return { ...used, orderId: order.id, amount, amountDue, redeemedAt: today.now };
  });

async function takeOff(tx, today, change) {
  const { amount, funded } = await redemptionOf(tx, change.coupon);
  await enter(tx, today, { ...change, amount, funded });
}

const lockCouponsOn = (tx, orderIds) =>
  forChange(selectCoupons(tx).where(isAny('redeemedOrderId', orderIds))).execute();

export const reverseRedemption = (tx, caller, orderId, reason) =>
  changeOrder(tx, caller, orderId, async (order) => {
    const [coupon] = await lockCouponsOn(tx, [order.id]);
    if (!coupon) throw new Refusal(422, 'no_coupon', 'This order has no coupon');
    if (!isOpenOrder(order)) throw await refusalFor(tx, caller, coupon, 'order_closed');

    const today = await loadToday(tx);
    await takeOff(tx, today, { kind: 'reversed', actor: caller, coupon, order, reason });
    return presentCoupon({ ...coupon, redeemedOrderId: null }, today.dayIn(order.storeId));
  });

/** A subscriber to order events, which runs `act` for each order that has a coupon. */
const forEachCouponOn = (act) => async (tx, events) => {
  const actorByOrder = new Map(events.map(({ actor, data }) => [data.orderId, actor]));
  for (const coupon of await lockCouponsOn(tx, [...actorByOrder.keys()])) {
    const order = await findRow(tx, 'orders', coupon.redeemedOrderId);
    await act(tx, await loadToday(tx), { actor: actorByOrder.get(order.id), coupon, order });
  }
};

export const freeCoupons = forEachCouponOn((tx, today, change) => takeOff(tx, today, { ...change, kind: 'freed' }));

/** Delivery cannot be undone, so this is when the manufacturer's share becomes a debt. */
export const noteWhatIsOwed = forEachCouponOn(async (tx, today, { actor, coupon, order }) => {
  const { funded } = await redemptionOf(tx, coupon);
  await appendLines(tx, today, [{ ...lineFor('delivered', actor, coupon, order), owed: funded }]);
});
