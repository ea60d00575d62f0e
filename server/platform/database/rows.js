import { sql } from 'kysely';
import { distinct } from '../collections.js';
import { plannedEachTime } from './dialect.js';
import { recordset, recordsetParts } from './recordset.js';

/** An insert of all the records, to which `onConflict` or `returning` can be added. Missing fields become null. */
export function insertQuery(db, table, records, fields = Object.keys(records[0])) {
  return db
    .insertInto(table)
    .columns(fields)
    .expression(recordset(table, records, fields));
}

const compiledInserts = new WeakMap();

/** Each statement is compiled once, since for a few rows that is most of the work. */
export async function insertRows(db, table, records, fields = Object.keys(records[0] ?? {})) {
  if (records.length === 0) return;
  const { fragments, parameters } = recordsetParts(table, records, fields);
  if (!compiledInserts.has(fragments)) compiledInserts.set(fragments, insertQuery(db, table, [], fields).compile());
  await db.executeQuery({ ...compiledInserts.get(fragments), parameters });
}

/** Writes `fields` of each record to the row with its id. */
export async function updateRows(db, table, records, fields) {
  if (records.length === 0) return;
  await db
    .updateTable(table)
    .from(sql`(${recordset(table, records, distinct(['id', ...fields]))})`.as('changed'))
    .set(Object.fromEntries(fields.map((field) => [field, sql.ref(`changed.${field}`)])))
    .whereRef(`${table}.id`, '=', 'changed.id')
    .execute();
}

/** `column` equals one of the values. Unlike `in`, it takes one parameter and an empty list. */
export const isAny = (column, values) => sql`${sql.ref(column)} = any(${values})`;

/** `column` holds `text` anywhere, with no character of `text` acting as a wildcard. */
export const containsText = (column, text) =>
  plannedEachTime(sql`${sql.ref(column)} like ${`%${text.replace(/[\\%_]/g, '\\$&')}%`}`);

/** A time as the API writes it. It never becomes a Date, which for a page of rows is a tenth of the work. */
export const asIsoText = (column) => sql`${sql.ref(column)}::timestamp`;

/** Narrows a query to the rows that equal each filter that was given. */
export function whereGiven(query, filters) {
  return Object.entries(filters)
    .filter(([, value]) => value !== undefined)
    .reduce((narrowed, [column, value]) => narrowed.where(column, value === null ? 'is' : '=', value), query);
}

export const findRow = (db, table, id) => db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst();
export const lockRow = (tx, table, id) =>
  tx.selectFrom(table).selectAll().where('id', '=', id).forUpdate().executeTakeFirst();
export const insertRow = (db, table, record) =>
  insertQuery(db, table, [record]).returningAll().executeTakeFirstOrThrow();

/** Writes the given fields to one row and gives the row as it now is. */
export async function updateRow(db, table, id, changes) {
  const fields = Object.keys(changes).filter((field) => changes[field] !== undefined);
  if (fields.length > 0) await updateRows(db, table, [{ ...changes, id }], fields);
  return findRow(db, table, id);
}
