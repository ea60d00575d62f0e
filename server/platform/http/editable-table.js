import { idParams, pageQuery } from '../../../domain/schemas/fields.js';
import { z } from 'zod';
import { pageOf } from '../database/paging.js';
import { findRow, insertRow, lockRow, updateRow } from '../database/rows.js';
import { forbidden, found, notFound, parseOrRefuse } from '../errors.js';
import { recordEvents } from '../events.js';
import { newId } from '../ids.js';

/** Notes who changed a rule, setting or other piece of configuration. `before` or `after` is null where there is none. */
export const recordChange = (tx, actor, table, before, after) =>
  recordEvents(tx, [{ type: 'configuration.changed', actor, data: { table, before, after } }]);

/**
 * List, read, add, change and optionally remove routes for a table that an admin keeps. Each change is recorded.
 * `check(tx, record, caller)` may refuse a record as it would be saved; `scope(query, caller)` narrows reads.
 */
export function editableTable({ url, table, noun, schema, readers, writers, orderBy = ['id'], ...hooks }) {
  const { check, scope = (query) => query, removable = false } = hooks;
  const one = { url: `${url}/:id`, params: idParams };
  const list = (db, caller) => scope(db.selectFrom(table).selectAll(), caller);

  async function readOne(db, { caller, params }) {
    const record = await list(db, caller).where('id', '=', params.id).executeTakeFirst();
    if (record) return record;
    throw (await findRow(db, table, params.id)) ? forbidden() : notFound(noun);
  }

  async function add(tx, { body, caller }) {
    const record = { id: newId(), ...body };
    await check?.(tx, record, caller);
    const saved = await insertRow(tx, table, record);
    await recordChange(tx, caller, table, null, saved);
    return saved;
  }

  async function change(tx, { params, body, caller }) {
    const before = found(await lockRow(tx, table, params.id), noun);
    // Fields may depend on each other, so the whole record is checked as it would become.
    const changed = parseOrRefuse(schema, { ...before, ...body });
    await check?.(tx, { id: before.id, ...changed }, caller);
    const saved = await updateRow(tx, table, before.id, changed);
    await recordChange(tx, caller, table, before, saved);
    return saved;
  }

  async function remove(tx, { params, caller }) {
    const before = found(await findRow(tx, table, params.id), noun);
    await tx.deleteFrom(table).where('id', '=', before.id).execute();
    await recordChange(tx, caller, table, before, null);
    return before;
  }

  return [
    {
      method: 'GET',
      url,
      access: readers,
      summary: `List each ${noun}`,
      query: pageQuery,
      read: (db, { caller, query }) => pageOf(list(db, caller), query, { by: orderBy, direction: 'asc' }),
    },
    {
      method: 'GET',
      ...one,
      access: readers,
      summary: `Read one ${noun}`,
      read: readOne,
    },
    { method: 'POST', url, access: writers, summary: `Add one ${noun}`, body: schema, status: 201, write: add },
    {
      method: 'PATCH',
      ...one,
      access: writers,
      summary: `Change one ${noun}`,
      body: z.object(schema.shape).partial(),
      write: change,
    },
    ...(removable ? [{ method: 'DELETE', ...one, access: writers, summary: `Remove one ${noun}`, write: remove }] : []),
  ];
}
