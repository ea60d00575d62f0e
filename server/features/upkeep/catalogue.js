import { sql } from 'kysely';
import { listTables } from '../../platform/database/tables.js';

/** Each foreign key: its `name`, `table`, first `column`, `target` table and SQL `definition`. */
export async function listForeignKeys(db) {
  const { rows } = await sql`
    select conname as name, conrelid::regclass::text as table, attname as column,
      confrelid::regclass::text as target, pg_get_constraintdef(pg_constraint.oid) as definition
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where contype = 'f' and connamespace = current_schema()::regnamespace`.execute(db);
  return rows;
}

export async function listSequences(db) {
  const { rows } = await sql`
    select sequencename as name, last_value::text as value from pg_sequences
    where schemaname = current_schema() and last_value is not null`.execute(db);
  return rows;
}

/** Whether anybody has ever been able to put data here. */
export async function hasData(db) {
  const isMigrated = (await listTables(db)).some(({ name }) => name === 'users');
  return isMigrated && Boolean(await db.selectFrom('users').select('id').limit(1).executeTakeFirst());
}
