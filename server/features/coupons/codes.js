import { randomInt } from 'node:crypto';
import { setImmediate as yieldTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { codeKey, makeCode } from '../../../domain/coupons.js';
import { couponCode, MOST_CODES_AT_ONCE } from '../../../domain/schemas/coupons.js';
import { mapPage, pageOf } from '../../platform/database/paging.js';
import { findRow, insertQuery, insertRow, lockRow, updateRow, whereGiven } from '../../platform/database/rows.js';
import { transact } from '../../platform/database/transaction.js';
import { conflict, found, invalid } from '../../platform/errors.js';
import { newId } from '../../platform/ids.js';
import { readTable, valuesOf } from '../../platform/spreadsheets/read.js';
import { addCampaign, refuseIfVoided } from './campaigns.js';
import { findCoupon, presentCoupon, selectCoupons, withCodeFrom } from './coupon-rows.js';
import { loadToday } from './today.js';

const BATCH_SIZE = 2500;
const PROBLEMS_LISTED = 100;
const CODE_HEADINGS = [
  'code',
  'coupon code',
  'voucher code',
  'promo code',
  'discount code',
  'coupon',
  'voucher',
  'codes',
];

export async function listCodes(db, { campaignId, q, ...page }) {
  const day = (await loadToday(db)).dayIn(null);
  const coupons = withCodeFrom(whereGiven(selectCoupons(db), { campaignId }), q);
  return mapPage(await pageOf(coupons, page, { by: ['coupons.id'], direction: 'asc' }), (row) =>
    presentCoupon(row, day),
  );
}

/** Adds the codes that no campaign has yet, and gives the keys of those. */
async function addCodes(tx, campaignId, use, codes) {
  const rows = codes.map((code) => ({ id: newId(), key: codeKey(code), code, campaignId, use }));
  const added = await insertQuery(tx, 'coupons', rows)
    .onConflict((clash) => clash.column('key').doNothing())
    .returning('key')
    .execute();
  const campaign = await tx
    .updateTable('couponCampaigns')
    .set({ codeCount: sql`code_count + ${added.length}` })
    .where('id', '=', campaignId)
    .returning('voidedAt')
    .executeTakeFirst();
  refuseIfVoided(found(campaign, 'campaign'));
  return new Set(added.map(({ key }) => key));
}

export async function addSingleCoupon(tx, { code, ...terms }) {
  const campaign = await addCampaign(tx, { ...terms, name: code, single: true });
  const added = await addCodes(tx, campaign.id, 'print', [code]);
  if (added.size === 0) {
    throw conflict('code_taken', 'This code exists already', { fields: { code: 'This code exists already' } });
  }
  return findCoupon(tx, code);
}

export async function startRun(tx, campaignId, count) {
  refuseIfVoided(found(await findRow(tx, 'couponCampaigns', campaignId), 'campaign'));
  return (await insertRow(tx, 'couponRuns', { id: newId(), remaining: count })).id;
}

async function advanceRun(tx, runId, campaignId, use) {
  const { remaining } = await lockRow(tx, 'couponRuns', runId);
  if (remaining === 0) return 0;
  const codes = Array.from({ length: Math.min(remaining, BATCH_SIZE) }, () => makeCode(randomInt));
  const added = await addCodes(tx, campaignId, use, codes);
  return (await updateRow(tx, 'couponRuns', runId, { remaining: remaining - added.size })).remaining;
}

/** Makes the codes that a run still lacks, leaving the database to others between batches. */
export async function finishRun(db, runId, campaignId, use) {
  while (await transact(db, (tx) => advanceRun(tx, runId, campaignId, use))) await yieldTurn();
}

async function readCodes(bytes) {
  const { headings, mapping, rows } = await readTable(bytes, {
    columns: { code: CODE_HEADINGS },
    maxRows: MOST_CODES_AT_ONCE,
  });
  if (mapping.code !== undefined)
    return rows.map((row) => ({ row: row.number, isRagged: row.isRagged, ...valuesOf(row, mapping) }));

  // With no heading, only a first cell that is plainly a code shows that it is no title.
  const isBareList = headings.length === 1 && /\d/.test(headings[0]) && !/\p{Ll}{3}:? /u.test(headings[0]);
  if (!isBareList) throw invalid({ file: 'Head the column of codes "Code".' });
  return [{ row: 1, code: headings[0] }, ...rows.map(({ number, cells }) => ({ row: number, code: cells[0] }))];
}

// What a spreadsheet leaves of a long number whose last digits it has dropped.
const ROUNDED = /^\d([.,]\d+)?E\+\d+$/i;
// A code is money, so a note, some markup or two cells run together must not become one.
const STRAY_TEXT = /[\p{Cc}<>]|[:,] /u;

function problemWith({ code: text, isRagged }, seenKeys) {
  if (isRagged) return 'This row has more cells than the headings';
  const { data: code, error } = couponCode.safeParse(text);
  if (error) return error.issues[0].message;
  if (ROUNDED.test(code)) return 'The spreadsheet rounded this code. Format the column as text.';
  if (STRAY_TEXT.test(code)) return 'This does not look like a code';
  if (seenKeys.has(codeKey(code))) return 'Repeats an earlier row';
  seenKeys.add(codeKey(code));
}

/** Adds a file's codes to a campaign. A code that exists is left as it is, so sending the file again is harmless. */
export async function importCodes(db, campaignId, use, bytes) {
  refuseIfVoided(found(await findRow(db, 'couponCampaigns', campaignId), 'campaign'));
  const rows = await readCodes(bytes);
  const seenKeys = new Set();
  for (let start = 0; start < rows.length; start += BATCH_SIZE) {
    const batch = rows.slice(start, start + BATCH_SIZE);
    for (const row of batch) row.problem = problemWith(row, seenKeys);
    const usable = batch.filter(({ problem }) => !problem);
    const codes = usable.map(({ code }) => couponCode.parse(code));
    const added = codes.length > 0 && (await transact(db, (tx) => addCodes(tx, campaignId, use, codes)));
    for (const row of usable) if (!added.has(codeKey(row.code))) row.problem = 'This code exists already';
    await yieldTurn();
  }
  const skipped = rows.filter(({ problem }) => problem);
  const problems = skipped.slice(0, PROBLEMS_LISTED).map(({ row, code, problem }) => ({ row, code, problem }));
  return { added: rows.length - skipped.length, skipped: skipped.length, problems };
}
