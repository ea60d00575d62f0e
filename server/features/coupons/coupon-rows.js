import { sql } from 'kysely';
import { codeKey, couponState } from '../../../domain/coupons.js';
import { pick } from '../../platform/collections.js';

const TERMS = ['value', 'validFrom', 'validTo', 'storeIds', 'models', 'minimumTotal', 'fundedPercent'];

/** Coupons with the terms of their campaigns. Voiding a campaign voids its codes without touching their rows. */
export const selectCoupons = (db) =>
  db
    .selectFrom('coupons')
    .innerJoin('couponCampaigns as campaign', 'campaign.id', 'coupons.campaignId')
    .select(['coupons.id', 'code', 'use', 'campaignId', 'leadId', 'linkToken', 'redeemedOrderId', 'single', ...TERMS])
    .select(['campaign.name as campaignName', sql`coalesce(coupons.voided_at, campaign.voided_at)`.as('voidedAt')]);

export const findCoupon = (db, code) => selectCoupons(db).where('key', '=', codeKey(code)).executeTakeFirst();

/** Narrows a query that has `coupons` to the codes that start with `text`. */
export function withCodeFrom(query, text = '') {
  const start = codeKey(text);
  return start ? query.where('coupons.key', '>=', start).where('coupons.key', '<', `${start}\u{10FFFF}`) : query;
}

/** Holds a coupon against any other change, and its campaign against being voided or edited meanwhile. */
export const forChange = (coupons) => coupons.forUpdate('coupons').forKeyShare('campaign');

export const lockCoupon = (tx, id) => forChange(selectCoupons(tx).where('coupons.id', '=', id)).executeTakeFirst();

/** What anyone who holds the code may know of it. */
export const presentCoupon = (coupon, day) => ({
  ...pick(coupon, ['id', 'code', 'use', 'campaignId', 'redeemedOrderId', 'voidedAt', ...TERMS]),
  campaignName: coupon.single ? null : coupon.campaignName,
  isIssued: coupon.leadId !== null,
  state: couponState(coupon, day),
});
