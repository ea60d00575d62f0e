import { sql } from 'kysely';
import { toColumn } from './dialect.js';
import { typeOf } from './tables.js';

const NEEDS_ESCAPE = /["\\]/;

const quoted = (text) => `"${NEEDS_ESCAPE.test(text) ? text.replace(/["\\]/g, '\\$&') : text}"`;

function element(value) {
  if (typeof value === 'string') return quoted(value);
  if (value === null || value === undefined) return 'NULL';
  if (value instanceof Date) return value.toISOString();
  if (typeof value !== 'object') return String(value);
  return quoted(Array.isArray(value) ? arrayLiteral(value) : JSON.stringify(value));
}

function arrayLiteral(values) {
  const texts = [];
  // Neighbours in a batch mostly share their times, kinds and ids, so each run is written out once.
  for (let index = 0; index < values.length; index += 1)
    texts.push(index > 0 && values[index] === values[index - 1] ? texts[index - 1] : element(values[index]));
  return `{${texts.join()}}`;
}

/** How a column of each type travels as one parameter: the SQL around it, and its text. */
function carriageOf(type) {
  if (type === 'jsonb') return { around: ['jsonb_array_elements(', '::jsonb)'], write: JSON.stringify };
  // `unnest` would flatten an array of arrays, so those go as text.
  const around = ['unnest(', type.endsWith('[]') ? '::text[])' : `::${type}[])`];
  return { around, write: arrayLiteral };
}

function planOf(table, fields) {
  const columns = fields.map((field) => {
    const [name, type] = [`"${toColumn(field)}"`, typeOf(table, field)];
    const value = type === 'jsonb' ? `nullif(${name}, 'null')` : `${name}::${type}`;
    return { name, value: `${value} as ${name}`, ...carriageOf(type) };
  });
  const lists = columns.map(({ name, around }) => `${around.join('?')} as ${name}`);
  const text = `select ${columns.map(({ value }) => value).join()} from (select ${lists.join()}) as given`;
  return { fragments: text.split('?'), writers: columns.map(({ write }) => write) };
}

const plans = new Map();

/**
 * A query that gives `fields` of the records, typed as the table's columns. Each column is one parameter, so any number
 * of records is the same statement, and PostgreSQL reads them three times as fast as rows of JSON.
 */
export function recordset(table, records, fields) {
  const key = `${table} ${fields.join()}`;
  const { fragments, writers } = plans.get(key) ?? plans.set(key, planOf(table, fields)).get(key);
  const lists = fields.map((field, index) => {
    const values = records.map((record) => record[field] ?? null);
    // PostgreSQL pads a short list with nulls, up to the length of the first.
    return writers[index](index > 0 && values.every((value) => value === null) ? [] : values);
  });
  return sql(fragments, ...lists);
}
