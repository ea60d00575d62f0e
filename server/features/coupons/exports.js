import { everyRow } from '../../platform/database/every-row.js';
import { sendSpreadsheet } from '../../platform/spreadsheets/write.js';

const columnsOf = (headings) => Object.entries(headings).map(([key, heading]) => ({ key, heading }));

const COLUMNS = {
  'coupon-codes': columnsOf({
    code: 'Code',
    campaignName: 'Campaign',
    value: 'Value',
    validFrom: 'First day',
    validTo: 'Last day',
    state: 'State',
    use: 'For',
    isIssued: 'Issued',
    redeemedOrderId: 'Order',
  }),
  'coupon-ledger': columnsOf({
    id: 'Line',
    day: 'Store day',
    at: 'Time (UTC)',
    kind: 'Kind',
    campaignName: 'Campaign',
    code: 'Code',
    storeName: 'Store',
    orderId: 'Order',
    customerName: 'Customer',
    actorName: 'By',
    amount: 'Applied',
    funded: "Manufacturer's share",
    owed: 'Owed',
    reason: 'Reason',
    orderNumber: 'Order number',
  }),
  'coupon-settlement': columnsOf({
    month: 'Month',
    storeName: 'Store',
    campaignName: 'Campaign',
    issued: 'Issued',
    redeemed: 'Redeemed',
    undone: 'Freed or reversed',
    delivered: 'Delivered',
    applied: 'Applied',
    owed: 'Owed',
  }),
};

export const sendExport = (reply, name, format, rows) =>
  sendSpreadsheet(reply, { name, format, columns: COLUMNS[name], rows });

/** One page from `readPage(query)`, or with `query.format` all of them as a download. */
export const pageOrExport = (reply, name, { format, ...query }, readPage) =>
  format
    ? sendExport(
        reply,
        name,
        format,
        everyRow((page) => readPage({ ...query, ...page })),
      )
    : readPage(query);
