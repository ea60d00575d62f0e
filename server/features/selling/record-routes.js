import { STAFF } from '../../../domain/roles.js';
import { idParams, pageQuery } from '../../../domain/schemas/fields.js';

/** Builds the routes of one kind of record, where each write answers with the record as `read` then gives it. */
export function routesOf(base, read) {
  const one = (method, path, summary) => ({
    method,
    url: `${base}/:id${path}`,
    params: idParams,
    access: STAFF,
    summary,
  });
  const readAsked = (db, { caller, params }) => read(db, caller, params.id);
  return {
    one,
    list: (summary, filters, list) => ({
      method: 'GET',
      url: base,
      access: STAFF,
      summary,
      query: pageQuery.extend(
        Object.fromEntries(Object.entries(filters).map(([name, type]) => [name, type.optional()])),
      ),
      read: (db, { caller, query }) => list(db, caller, query),
    }),
    show: (path, summary, answer = (record) => record) => ({
      ...one('GET', path, summary),
      read: async (db, request, reply) => answer(await readAsked(db, request), db, reply),
    }),
    create: (summary, body, create) => ({
      method: 'POST',
      url: base,
      access: STAFF,
      summary,
      body,
      status: 201,
      write: async (tx, request) => read(tx, request.caller, await create(tx, request.caller, request.body)),
    }),
    change: (path, summary, { method = 'POST', ...route }, change) => ({
      ...one(method, path, summary),
      ...route,
      async write(tx, request) {
        await change(tx, request.caller, request.params.id, request.prepared ?? request.body);
        return readAsked(tx, request);
      },
    }),
  };
}
