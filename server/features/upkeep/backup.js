import { sql } from 'kysely';
import { clock } from '../../platform/clock.js';
import { appliedMigrations } from '../../platform/database/migrate.js';
import { FORMAT, writeLines } from './backup-file.js';
import { listTables } from '../../platform/database/tables.js';
import { listSequences } from './catalogue.js';

const BATCH_BYTES = 8 * 1024 * 1024;
const BATCH_ROWS = 2000;

const lineOf = (entry) => `${JSON.stringify(entry)}\n`;

/** Fewer rows at once from a table that holds files or long texts. */
async function rowsAtOnce(tx, { name, columns }) {
  const sizeOf = (column) =>
    ['text', 'bytea'].includes(column.type)
      ? sql`octet_length(${sql.id(column.name)})`
      : sql`pg_column_size(${sql.id(column.name)})`;
  const { widest } = await tx
    .selectFrom(name)
    .select(sql`coalesce(max(greatest(${sql.join(columns.map(sizeOf))})), 1)`.as('widest'))
    .executeTakeFirst();
  return Math.min(BATCH_ROWS, Math.ceil(BATCH_BYTES / widest));
}

/** Every value goes as PostgreSQL's own text for it, which both engines read back exactly. */
async function* batchesOf(tx, table) {
  const columns = table.columns.map(({ name }) => name);
  const values = sql.join(columns.map((column) => sql`${sql.id(column)}::text`));
  const fetch = sql`fetch ${sql.lit(await rowsAtOnce(tx, table))} from backup`;
  await sql`declare backup cursor for select to_json(array[${values}]) as row from ${sql.id(table.name)}`.execute(tx);
  for (let { rows } = await fetch.execute(tx); rows.length > 0; { rows } = await fetch.execute(tx))
    yield { table: table.name, columns, rows: rows.map(({ row }) => row) };
  await sql`close backup`.execute(tx);
}

/** Writes everything as it stood at one moment, while others go on writing. Gives the number of rows. */
export async function writeBackup(db, file) {
  let rowCount = 0;
  async function* lines(tx) {
    await sql`set local datestyle = 'ISO'; set local bytea_output = 'hex'`.execute(tx);
    yield lineOf({ format: FORMAT, at: clock.now(), migrations: await appliedMigrations(tx) });
    for (const table of await listTables(tx)) {
      for await (const batch of batchesOf(tx, table)) {
        rowCount += batch.rows.length;
        yield lineOf(batch);
      }
    }
    yield lineOf({ rowCount, sequences: await listSequences(tx) });
  }

  const snapshot = db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only');
  await snapshot.execute((tx) => writeLines(file, lines(tx)));
  return rowCount;
}
