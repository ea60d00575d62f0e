import { sql } from 'kysely';
import { invalid } from '../errors.js';

function decodeCursor(cursor, length) {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url'));
    if (Array.isArray(values) && values.length === length) return values.map(String);
  } catch {
    // Refused below, like any other cursor that this list did not give.
  }
  throw invalid({ cursor: 'Use the nextCursor of the previous page' });
}

/** The query's rows beyond the cursor, with one over the limit to tell whether another page follows. */
export function seeking(query, { limit, cursor }, { by, direction = 'desc' }) {
  let ordered = by.reduce((sorted, column) => sorted.orderBy(column, direction), query);
  if (cursor) {
    const columns = sql.join(by.map((column) => sql.ref(column)));
    const beyond = sql.raw(direction === 'desc' ? '<' : '>');
    ordered = ordered.where(sql`(${columns}) ${beyond} (${sql.join(decodeCursor(cursor, by.length))})`);
  }
  // As a parameter, the limit would make PostgreSQL plan the prepared statement afresh each time.
  return ordered.limit(sql.lit(limit + 1));
}

/** The rows of `seeking` as `{ items, nextCursor }`. */
export function asPage(rows, { limit }, { by }) {
  if (rows.length <= limit) return { items: rows, nextCursor: null };
  const position = by.map((column) => rows[limit - 1][column.split('.').at(-1)]);
  return { items: rows.slice(0, limit), nextCursor: Buffer.from(JSON.stringify(position)).toString('base64url') };
}

/**
 * One page of a query, in the order `{ by, direction? }`. It seeks by those columns, so a late page costs the same as
 * the first. They must be selected under their own names, hold no nulls and end in a unique one.
 */
export const pageOf = async (query, paging, order) =>
  asPage(await seeking(query, paging, order).execute(), paging, order);

export const mapPage = (page, present) => ({ ...page, items: page.items.map((item) => present(item)) });
