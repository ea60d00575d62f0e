import { pick } from '../../platform/collections.js';
import { findRow } from '../../platform/database/rows.js';
import { Refusal } from '../../platform/errors.js';
import { canSee } from '../accounts/scope.js';
import { redemptionOf } from './ledger.js';

/** The status and words of each reason. The spec keeps 409 for "Already used" and 410 for "Coupon expired". */
const ANSWERS = {
  used: [409, 'already_used', 'Already used'],
  voided: [410, 'coupon_expired', 'Coupon expired'],
  early: [410, 'coupon_expired', 'Coupon expired'],
  expired: [410, 'coupon_expired', 'Coupon expired'],
  order_closed: [422, 'order_closed', 'This order is closed'],
  order_has_coupon: [422, 'order_has_coupon', 'This order already has a coupon'],
  wrong_customer: [422, 'wrong_customer', 'Issued to another customer'],
  wrong_store: [422, 'wrong_store', 'Not valid at this store'],
  wrong_model: [422, 'wrong_model', 'Not valid for this model'],
  order_too_small: [422, 'order_too_small', 'This order is too small'],
};

const WHY_EXPIRED = {
  voided: () => 'This coupon was voided.',
  early: ({ validFrom }) => `This coupon is not valid until ${validFrom}.`,
  expired: ({ validTo }) => `The last valid day was ${validTo}.`,
};

/** Anyone may know when a coupon was used. Where is for that store, and on what for those who may open the order. */
export async function useOf(db, caller, coupon) {
  const [line, order] = [await redemptionOf(db, coupon), await findRow(db, 'orders', coupon.redeemedOrderId)];
  return {
    at: line.at,
    ...(canSee(caller, { storeId: order.storeId }) && pick(line, ['storeName', 'actorName'])),
    ...(canSee(caller, order) && pick(line, ['orderId', 'customerName', 'amount'])),
  };
}

/** The answer for a reason from `whyRefused`, with the facts that explain it. */
export async function refusalFor(db, caller, coupon, reason) {
  return new Refusal(...ANSWERS[reason], {
    reason,
    ...pick(coupon, ['validFrom', 'validTo']),
    ...(reason in WHY_EXPIRED && { detail: WHY_EXPIRED[reason](coupon) }),
    ...(reason === 'used' && { redemption: await useOf(db, caller, coupon) }),
    ...(reason === 'wrong_model' && { models: coupon.models }),
    ...(reason === 'order_too_small' && { minimumTotal: coupon.minimumTotal }),
  });
}
