import { z } from 'zod';
import { DAY } from '../../../domain/calendar.js';
import { MANAGEMENT, STAFF } from '../../../domain/roles.js';
import { day, id, oneOf, pageQuery, text } from '../../../domain/schemas/fields.js';
import { forbidden } from '../../platform/errors.js';
import { SPREADSHEET_FORMATS } from '../../platform/spreadsheets/write.js';
import { pageOrExport, sendExport } from './exports.js';
import { listLines } from './ledger.js';
import { readSettlement, settlementRows } from './settlement.js';

const LONGEST_PERIOD_DAYS = 5 * 366;

const narrowing = z.object({ campaignId: id, storeId: id, format: oneOf(SPREADSHEET_FORMATS) }).partial();

const ledgerQuery = narrowing
  .extend({
    from: day,
    to: day,
    kind: oneOf(['issued', 'redeemed', 'freed', 'reversed', 'delivered', 'voided']),
    couponId: id,
    orderId: id,
    q: text(100),
  })
  .partial()
  .extend(pageQuery.shape);

const settlementQuery = narrowing
  .extend({ from: day, to: day })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'The end must not be before the start' })
  .refine(({ from, to }) => !(Date.parse(to) - Date.parse(from) > LONGEST_PERIOD_DAYS * DAY), {
    path: ['to'],
    error: 'Ask for at most five years',
  });

function refuseOtherStores({ storeId }, query) {
  if (storeId && query.storeId && query.storeId !== storeId) throw forbidden();
}

export const ledgerRoutes = [
  {
    method: 'GET',
    url: '/coupon-ledger',
    access: STAFF,
    summary: 'The coupon ledger, newest first, or with `format` its export',
    query: ledgerQuery,
    read(db, { caller, query }, reply) {
      refuseOtherStores(caller, query);
      return pageOrExport(reply, 'coupon-ledger', query, (page) => listLines(db, caller, page));
    },
  },
  {
    method: 'GET',
    url: '/coupon-settlement',
    access: MANAGEMENT,
    summary: 'What the manufacturer owes, by month, store and campaign, or with `format` its export',
    query: settlementQuery,
    async read(db, { caller, query }, reply) {
      refuseOtherStores(caller, query);
      if (!query.format) return readSettlement(db, caller, query);
      return sendExport(reply, 'coupon-settlement', query.format, await settlementRows(db, caller, query));
    },
  },
];
