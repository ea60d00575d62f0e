import { sql } from 'kysely';
import { applyMigrations } from '../../platform/database/migrate.js';
import { listTables } from '../../platform/database/tables.js';
import { UsageError } from '../../platform/errors.js';
import { FORMAT, notABackup, readEntries } from './backup-file.js';
import { hasData, listForeignKeys } from './catalogue.js';

async function dropEverything(tx) {
  const { rows } = await sql`select current_schema() as name`.execute(tx);
  const schema = sql.id(rows[0].name);
  await sql`drop schema ${schema} cascade; create schema ${schema}`.execute(tx);
}

/** Rows arrive in any order and set off no trigger. Putting the foreign keys back checks every one of them. */
async function withRulesLifted(tx, tables, load) {
  const keys = await listForeignKeys(tx);
  const alter = (table, change) => sql`alter table ${sql.id(table)} ${change}`.execute(tx);
  for (const key of keys) await alter(key.table, sql`drop constraint ${sql.id(key.name)}`);
  for (const { name } of tables) await alter(name, sql`disable trigger user`);
  const result = await load();
  for (const { name } of tables) await alter(name, sql`enable trigger user`);
  for (const key of keys) await alter(key.table, sql`add constraint ${sql.id(key.name)} ${sql.raw(key.definition)}`);
  return result;
}

function insertBatch(tx, table, columns, rows) {
  const values = columns.map(({ type }, index) => sql`(item ->> ${sql.lit(index)})::${sql.raw(type)}`);
  return sql`
    insert into ${sql.id(table)} (${sql.join(columns.map(({ name }) => sql.id(name)))}) overriding system value
    select ${sql.join(values)} from jsonb_array_elements(${JSON.stringify(rows)}::jsonb) as item`.execute(tx);
}

async function loadEntries(tx, tables, entries, file) {
  // Migrations give some tables their first rows, and the backup has its own.
  await sql`truncate ${sql.join(tables.map(({ name }) => sql.id(name)))}`.execute(tx);
  let [rowCount, footer] = [0, null];

  for await (const entry of entries) {
    if (!entry.table) {
      footer = entry;
      continue;
    }
    const known = tables.find(({ name }) => name === entry.table)?.columns ?? [];
    const columns = entry.columns.map((column) => known.find(({ name }) => name === column));
    if (columns.includes(undefined)) throw notABackup(file);
    await insertBatch(tx, entry.table, columns, entry.rows);
    rowCount += entry.rows.length;
  }

  if (footer?.rowCount !== rowCount) throw notABackup(file);
  for (const { name, value } of footer.sequences) await sql`select setval(${name}, ${value})`.execute(tx);
  return rowCount;
}

/**
 * Builds the schema that the backup was made on, loads it, then applies the later migrations. It is one transaction,
 * so a damaged file leaves the old data as it was. Gives the number of rows.
 */
export async function restoreBackup(db, file, { force = false } = {}) {
  const entries = readEntries(file);
  try {
    const { value: header } = await entries.next();
    if (header?.format !== FORMAT) throw notABackup(file);

    const rowCount = await db.transaction().execute(async (tx) => {
      if (!force && (await hasData(tx))) throw new UsageError('There is data here already. Add --force to replace it.');
      await dropEverything(tx);
      await applyMigrations(tx, header.migrations);
      const tables = await listTables(tx);
      const loaded = await withRulesLifted(tx, tables, () => loadEntries(tx, tables, entries, file));
      await applyMigrations(tx);
      return loaded;
    });
    await sql`analyze`.execute(db);
    return rowCount;
  } finally {
    await entries.return();
  }
}
