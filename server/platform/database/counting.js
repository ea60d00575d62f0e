import { sql } from 'kysely';

/** The number of the query's rows as SQL. It stops at `limit`, so it costs the same however many there are. */
export const countUpTo = (query, limit) =>
  sql`(select count(*) from ${query
    .clearSelect()
    .select(sql`1`.as('one'))
    .limit(sql.lit(limit))} as counted)`;
