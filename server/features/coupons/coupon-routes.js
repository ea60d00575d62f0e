import { z } from 'zod';
import { ADMINS, MANAGEMENT, STAFF } from '../../../domain/roles.js';
import { couponSchema } from '../../../domain/schemas/coupons.js';
import { id, idParams, oneOf, pageQuery, reasonBody, text } from '../../../domain/schemas/fields.js';
import { publicUrl } from '../../platform/http/public-pages.js';
import { SPREADSHEET_FORMATS } from '../../platform/spreadsheets/write.js';
import { voidCoupon } from './campaigns.js';
import { addSingleCoupon, listCodes } from './codes.js';
import { couponsOfOrder, describeCoupon, offerCoupon } from './desk.js';
import { pageOrExport } from './exports.js';
import { couponForCode } from './guessing.js';
import { couponsOfLead, issueCoupon, textCoupon } from './issuing.js';
import { redeemCoupon, reverseRedemption } from './redeeming.js';

const byCode = (path = '') => ({ url: `/coupons/:code${path}`, params: z.object({ code: text(1000) }) });

// An unknown code is counted in a transaction of its own, since its refusal rolls the request's back.
const lookUp = (db, { caller, params }) => couponForCode(db, caller, params.code);
const prepare = ({ db }, request) => lookUp(db, request);

export const couponRoutes = [
  {
    method: 'GET',
    url: '/coupons',
    access: ADMINS,
    summary: 'List codes, or with `format` export them',
    query: pageQuery.extend({
      campaignId: id.optional(),
      q: text(100).optional(),
      format: oneOf(SPREADSHEET_FORMATS).optional(),
    }),
    read: (db, { query }, reply) => pageOrExport(reply, 'coupon-codes', query, (page) => listCodes(db, page)),
  },
  {
    method: 'POST',
    url: '/coupons',
    access: ADMINS,
    summary: 'Add one coupon, for any order and funded by the manufacturer',
    body: couponSchema,
    status: 201,
    write: async (tx, { caller, body }) => describeCoupon(tx, caller, await addSingleCoupon(tx, body)),
  },
  {
    method: 'GET',
    ...byCode(),
    access: STAFF,
    summary: "A coupon's value, validity and state",
    read: async (db, request) => describeCoupon(db, request.caller, await lookUp(db, request)),
  },
  {
    method: 'GET',
    ...byCode('/offer'),
    access: STAFF,
    summary: 'A coupon with the orders that it could go on, or why it is refused',
    query: z.object({ orderId: id, q: text(100) }).partial(),
    read: async (db, request) => offerCoupon(db, request.caller, await lookUp(db, request), request.query),
  },
  {
    method: 'POST',
    ...byCode('/redeem'),
    access: STAFF,
    summary: 'Redeem a coupon against an order: 409 if already used, 410 if expired, 422 if it does not fit',
    body: z.object({ orderId: id }),
    prepare,
    write: (tx, { caller, prepared, body }) => redeemCoupon(tx, caller, prepared.id, body.orderId),
  },
  {
    method: 'POST',
    ...byCode('/void'),
    access: ADMINS,
    summary: 'Void an unused coupon',
    body: reasonBody,
    prepare,
    write: async (tx, { caller, prepared, body }) =>
      describeCoupon(tx, caller, await voidCoupon(tx, caller, prepared.id, body.reason)),
  },
  {
    method: 'GET',
    url: '/orders/:id/coupon',
    access: STAFF,
    summary: "An order's redemption, and its customer's coupons that would fit",
    params: idParams,
    read: (db, { caller, params }) => couponsOfOrder(db, caller, params.id),
  },
  {
    method: 'POST',
    url: '/orders/:id/coupon/reverse',
    access: MANAGEMENT,
    summary: 'Take a mistaken redemption off an order, before delivery',
    params: idParams,
    body: reasonBody,
    write: (tx, { caller, params, body }) => reverseRedemption(tx, caller, params.id, body.reason),
  },
  {
    method: 'GET',
    url: '/leads/:id/coupons',
    access: STAFF,
    summary: "A lead's coupons, and the campaigns that could give it one",
    params: idParams,
    handle: ({ db, config }, { caller, params }) => couponsOfLead(db, caller, params.id, config.publicUrl),
  },
  {
    method: 'POST',
    url: '/leads/:id/coupons',
    access: STAFF,
    summary: "Issue one of a campaign's codes to a lead",
    params: idParams,
    body: z.object({ campaignId: id }),
    status: 201,
    prepare: publicUrl,
    write: (tx, { caller, params, body, prepared }) => issueCoupon(tx, caller, params.id, body.campaignId, prepared),
  },
  {
    method: 'POST',
    url: '/leads/:id/coupons/:couponId/sms',
    access: STAFF,
    summary: "Send a lead its coupon's link by SMS",
    params: idParams.extend({ couponId: id }),
    prepare: publicUrl,
    write: (tx, { caller, params, prepared }) => textCoupon(tx, caller, params.id, params.couponId, prepared),
  },
];
