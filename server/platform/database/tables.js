import { sql } from 'kysely';
import { toField } from './dialect.js';

/** Forecourt's tables as `{ name, columns: [{ name, type }] }`, read from the database, so a new one is never forgotten. */
export async function listTables(db) {
  const { rows } = await sql`
    select relname as name,
      json_agg(json_build_object('name', attname, 'type', format_type(atttypid, atttypmod)) order by attnum) as columns
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = current_schema()::regnamespace and relkind = 'r' and relname <> 'migrations'
      and attnum > 0 and not attisdropped and attgenerated = ''
    group by relname order by relname`.execute(db);
  return rows;
}

const typesByTable = new Map();

/** Reads the columns' types, which are the same in every database once it is migrated. */
export async function learnColumnTypes(db) {
  for (const { name, columns } of await listTables(db))
    typesByTable.set(toField(name), new Map(columns.map((column) => [toField(column.name), column.type])));
}

export const typeOf = (table, field) => typesByTable.get(toField(table)).get(field);
