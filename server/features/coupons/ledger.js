import { sql } from 'kysely';
import { pageOf } from '../../platform/database/paging.js';
import { insertRows, isAny, whereGiven } from '../../platform/database/rows.js';
import { inScope } from '../accounts/scope.js';
import { nameFrom } from '../leads/queries.js';
import { toWatchers } from '../notices/audiences.js';
import { pushRefresh } from '../notices/notify.js';
import { withCodeFrom } from './coupon-rows.js';

const FIELDS = [
  'kind',
  'at',
  'day',
  'actorId',
  'campaignId',
  'couponId',
  'orderId',
  'storeId',
  'ownerId',
  'amount',
  'funded',
  'owed',
  'reason',
];

/** The ledger's only writer. Each line needs `kind`, `actor` and `campaignId`; it counts for its `storeId` and `ownerId`. */
export async function appendLines(tx, today, lines) {
  if (lines.length === 0) return;
  const rows = lines.map(({ actor, ...line }) => ({
    at: today.now,
    day: today.dayIn(line.storeId),
    actorId: actor.id,
    amount: 0,
    funded: 0,
    owed: 0,
    ...line,
  }));
  await insertRows(tx, 'couponLedger', rows, FIELDS);
  pushRefresh(tx, rows.flatMap(toWatchers));
}

/** The lines that the caller may see, narrowed by `{ from, to, kind, campaignId, couponId, orderId, storeId }`. */
export function linesInScope(db, caller, { from, to, kind, campaignId, couponId, orderId, storeId }) {
  const lines = whereGiven(db.selectFrom('couponLedger as line'), {
    'line.kind': kind,
    'line.campaignId': campaignId,
    'line.couponId': couponId,
    'line.orderId': orderId,
    'line.storeId': storeId,
  })
    .$if(Boolean(from), (query) => query.where('line.day', '>=', from))
    .$if(Boolean(to), (query) => query.where('line.day', '<=', to));
  return inScope(lines, caller, { store: 'line.storeId', owner: 'line.ownerId' });
}

const customerId = sql`case when line.order_id is null then coupons.lead_id else (select lead_id from orders where orders.id = line.order_id) end`;

/** The lines with the names that a person reads them by. */
const withNames = (lines) =>
  lines
    .leftJoin('coupons', 'coupons.id', 'line.couponId')
    .selectAll('line')
    .select([
      'coupons.code',
      nameFrom('couponCampaigns', 'line.campaignId').as('campaignName'),
      nameFrom('stores', 'line.storeId').as('storeName'),
      nameFrom('users', 'line.actorId').as('actorName'),
      sql`(select number from orders where orders.id = line.order_id)`.as('orderNumber'),
      sql`(select name from leads where leads.id = ${customerId})`.as('customerName'),
    ]);

export const listLines = (db, caller, { q, limit, cursor, ...filters }) =>
  pageOf(withCodeFrom(withNames(linesInScope(db, caller, filters)), q), { limit, cursor }, { by: ['line.id'] });

/** The line that put a used coupon on its order. */
export const redemptionOf = (db, coupon) =>
  withNames(db.selectFrom('couponLedger as line'))
    .where('line.couponId', '=', coupon.id)
    .where('line.orderId', '=', coupon.redeemedOrderId)
    .where('line.kind', '=', 'redeemed')
    .orderBy('line.id', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow();

/** A subscriber to `lead.erased`. The lines stay, since stores are paid by them. */
export async function forgetCustomers(tx, events) {
  const isTheirs = isAny(
    'leadId',
    events.map(({ leadId }) => leadId),
  );
  const [orders, coupons] = ['orders', 'coupons'].map((table) => tx.selectFrom(table).select('id').where(isTheirs));
  await tx.updateTable('couponLedger').set({ reason: null }).where('orderId', 'in', orders).execute();
  await tx.updateTable('couponLedger').set({ reason: null }).where('couponId', 'in', coupons).execute();
  await tx.updateTable('coupons').set({ linkToken: null }).where(isTheirs).execute();
}
