import { sql } from 'kysely';
import { DAY, shiftDay } from '../../../domain/calendar.js';
import { nameFrom } from '../leads/queries.js';
import { linesInScope } from './ledger.js';

const countOf = (...kinds) => sql`count(*) filter (where line.kind = any(${kinds}))`;
const sumOf = (column) => sql`coalesce(sum(${sql.ref(column)}), 0)`;

// Every figure is a count or an exact sum of ledger lines, so a settlement cannot disagree with the ledger.
const FIGURES = [
  countOf('issued').as('issued'),
  countOf('redeemed').as('redeemed'),
  countOf('freed', 'reversed').as('undone'),
  countOf('delivered').as('delivered'),
  sumOf('line.amount').as('applied'),
  sumOf('line.owed').as('owed'),
];

const month = sql`to_char(line.day, 'YYYY-MM')`;
const countedLines = (db, caller, filters) => linesInScope(db, caller, filters).where('line.kind', '!=', 'voided');

/** One row for each month, store and campaign. */
export const settlementRows = (db, caller, filters) =>
  countedLines(db, caller, filters)
    .select([month.as('month'), 'line.storeId', 'line.campaignId', ...FIGURES])
    .select([
      nameFrom('stores', 'line.storeId').as('storeName'),
      nameFrom('couponCampaigns', 'line.campaignId').as('campaignName'),
    ])
    .groupBy([month, 'line.storeId', 'line.campaignId'])
    .orderBy('month', 'desc')
    .orderBy('storeName')
    .orderBy('campaignName')
    .execute();

async function seriesOf(lines, { from, to }) {
  const days = await lines
    .select(['line.day', ...FIGURES])
    .groupBy('line.day')
    .execute();
  const byDay = new Map(days.map((figures) => [figures.day, figures]));
  return Array.from({ length: (Date.parse(to) - Date.parse(from)) / DAY + 1 }, (_, index) => {
    const day = shiftDay(from, index);
    const { redeemed = 0, owed = 0 } = byDay.get(day) ?? {};
    return { day, redeemed, owed };
  });
}

/** Read from one snapshot, so that the totals, the chart and the rows agree while redemptions go on. */
export const readSettlement = (db, caller, filters) =>
  db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (tx) => {
      const lines = countedLines(tx, caller, filters);
      return {
        totals: await lines.select(FIGURES).executeTakeFirst(),
        series: await seriesOf(lines, filters),
        rows: await settlementRows(tx, caller, filters),
      };
    });
