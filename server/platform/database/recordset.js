import { sql } from 'kysely';
import { toColumn } from './dialect.js';
import { typeOf } from './tables.js';

const quoted = (text) => `"${text.replaceAll('\\', '\\\\').replaceAll('"', '\\"')}"`;

function textOf(value) {
  if (typeof value !== 'object') return String(value);
  if (value instanceof Date) return value.toISOString();
  return Array.isArray(value) ? arrayLiteral(value) : JSON.stringify(value);
}

const element = (value) => (value === null || value === undefined ? 'NULL' : quoted(textOf(value)));
const arrayLiteral = (values) => `{${values.map(element).join()}}`;

/** How a column of each type travels: the SQL that reads its list and one item of that, and the text of a value. */
function carriageOf(name, type) {
  if (type === 'jsonb')
    return { list: 'jsonb_array_elements(?::jsonb)', item: `nullif(${name}, 'null')`, write: JSON.stringify };
  // `unnest` would flatten an array of arrays, so those go as text.
  return { list: `unnest(?::${type.endsWith('[]') ? 'text' : type}[])`, item: `${name}::${type}`, write: textOf };
}

function planOf(table, fields) {
  const columns = fields.map((field, index) => {
    const [name, type] = [`"${toColumn(field)}"`, typeOf(table, field)];
    // PostgreSQL pads a missing list with nulls, up to the length of the first.
    return { name, type, countsRows: index === 0, ...carriageOf(name, type) };
  });
  const values = columns.map(({ name, type, item }) => `coalesce(?::${type}, ${item}) as ${name}`);
  const lists = columns.map(({ name, list }) => `${list} as ${name}`);
  const text = `select ${values.join()} from (select ${lists.join()}) as given`;
  return { fragments: text.split('?'), columns };
}

/** A column is either one value that all the records share, which PostgreSQL then parses once, or a list. */
function columnOf(records, field, { write, countsRows }) {
  const first = records[0]?.[field] ?? null;
  if (!countsRows && records.every((record) => (record[field] ?? null) === first))
    return { shared: first === null ? null : write(first), list: null };
  return { shared: null, list: write(records.map((record) => record[field])) };
}

const plans = new Map();

/** The SQL of `recordset` in `fragments`, which are the same object for the same fields, and the `parameters` between. */
export function recordsetParts(table, records, fields) {
  const key = `${table} ${fields.join()}`;
  const { fragments, columns } = plans.get(key) ?? plans.set(key, planOf(table, fields)).get(key);
  const sent = fields.map((field, index) => columnOf(records, field, columns[index]));
  return { fragments, parameters: [...sent.map(({ shared }) => shared), ...sent.map(({ list }) => list)] };
}

/**
 * A query that gives `fields` of the records, typed as the table's columns. Values go by column, so any number
 * of records is the same statement, and PostgreSQL reads them three times as fast as rows of JSON.
 */
export function recordset(table, records, fields) {
  const { fragments, parameters } = recordsetParts(table, records, fields);
  return sql(fragments, ...parameters);
}
