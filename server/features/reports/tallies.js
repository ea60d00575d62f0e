import { sql } from 'kysely';
import { dayOf } from '../../../domain/calendar.js';
import { insertQuery } from '../../platform/database/rows.js';

/**
 * Each fact is summed into four tallies, so that no report reads more than a few rows for each day.
 * | Tally           | Days are       | Party | Kind |
 * | NETWORK         | the install's  |       | yes  |
 * | STORES          | the install's  | store |      |
 * | STORES_BY_MONTH | month starts   | store |      |
 * | a store's id    | that store's   | owner | yes  |
 */
export const NETWORK = 'network';
export const STORES = 'stores';
export const STORES_BY_MONTH = 'stores by month';
export const NOBODY = '';

export const monthOf = (day) => `${day.slice(0, 8)}01`;

/**
 * Sums `facts` by quarter of an hour, which no time zone's midnight divides. Days are then worked out in JavaScript,
 * because PostgreSQL does not know every zone that the settings accept.
 */
export const byQuarterHour = (facts) => sql`
  select fact, date_bin('15 minutes', at, 'epoch') as at, store_id, owner_id, kind, count(*) as count, sum(amount) as amount
  from ${facts} group by 1, 2, 3, 4, 5`;

function placesOf({ at, storeId, ownerId, kind }, timeZoneOf, dayIn) {
  const day = dayIn(at, timeZoneOf(null));
  const party = storeId ?? NOBODY;
  const places = [
    { tally: NETWORK, day, party: NOBODY, kind },
    { tally: STORES, day, party, kind: '' },
    { tally: STORES_BY_MONTH, day: monthOf(day), party, kind: '' },
  ];
  if (storeId) places.push({ tally: storeId, day: dayIn(at, timeZoneOf(storeId)), party: ownerId ?? NOBODY, kind });
  return places;
}

function rememberingDays() {
  const days = new Map();
  return (at, timeZone) => {
    const key = `${at.getTime()} ${timeZone}`;
    if (!days.has(key)) days.set(key, dayOf(at, timeZone));
    return days.get(key);
  };
}

/** Adds rows of `byQuarterHour` to the tallies, or with `onlyTally` to that one. */
export async function addToTallies(tx, sums, { timeZoneOf, onlyTally }) {
  const dayIn = rememberingDays();
  const rows = new Map();
  for (const sum of sums) {
    for (const place of placesOf(sum, timeZoneOf, dayIn)) {
      if (onlyTally && place.tally !== onlyTally) continue;
      const key = [sum.fact, ...Object.values(place)].join('|');
      const row = rows.get(key) ?? { ...place, fact: sum.fact, count: 0, amount: 0 };
      row.count += sum.count;
      row.amount = addAmounts(row.amount, sum.amount);
      rows.set(key, row);
    }
  }
  if (rows.size === 0) return;
  await insertQuery(tx, 'reportTallies', [...rows.values()])
    .onConflict((conflict) =>
      conflict.columns(['tally', 'fact', 'day', 'party', 'kind']).doUpdateSet({
        count: sql`report_tallies.count + excluded.count`,
        amount: sql`report_tallies.amount + excluded.amount`,
      }),
    )
    .execute();
}

/** Adds in thousandths, the smallest unit of any currency, so that no rounding error builds up. */
export const addAmounts = (a, b) => (Math.round(a * 1000) + Math.round(b * 1000)) / 1000;
