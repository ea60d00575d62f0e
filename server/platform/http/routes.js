import { transact } from '../database/transaction.js';
import { forbidden, unauthorized } from '../errors.js';
import { onceForKey } from './idempotency.js';

export const PUBLIC = ['public'];
export const INTEGRATIONS = ['integration'];

const bearerToken = (request) => /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

/** `authenticators` are tried in turn. Each gives the caller that a token stands for, or nothing. */
function guard(access, authenticators, { db, config }) {
  // Trying an outside system's key first spares each of its leads a look-up among sign-ins.
  const inOrder = access === INTEGRATIONS ? authenticators.toReversed() : authenticators;
  return async (request) => {
    const token = bearerToken(request);
    for (const authenticate of token ? inOrder : []) request.caller ??= await authenticate(db, token, config);
    if (!request.caller) throw unauthorized();
    if (!access.includes(request.caller.role)) throw forbidden();
  };
}

function handlerOf({ status = 200, read, write, handle, prepare }, context) {
  if (read) return (request, reply) => read(context.db, request, reply);
  if (handle) return (request, reply) => handle(context, request, reply.code(status));

  return async (request, reply) => {
    request.prepared = await prepare?.(context, request);
    const answer = await transact(context.db, (tx) =>
      onceForKey(tx, request, async () => {
        const body = await write(tx, request, reply.code(status));
        return { status: reply.statusCode, body: body ?? {} };
      }),
    );
    reply.code(answer.status);
    return answer.body;
  };
}

/**
 * Registers routes given as data: `{ method, url, access, summary, params?, query?, body?, status?, options? }` and one of
 * - `read(db, request, reply)`;
 * - `write(tx, request, reply)`, which runs in a transaction and honours `Idempotency-Key`. Slow work that must stay
 *   outside the transaction goes in `prepare(context, request)`, whose result is `request.prepared`;
 * - `handle(context, request, reply)`, for a route that runs its own transactions.
 * `access` lists the roles that may call it, and `options` goes to Fastify.
 */
export function addRoutes(app, routes, { tag, context, authenticators }) {
  for (const route of routes) {
    const { method, url, access, summary, params, query, body, options } = route;
    if (!access) throw new Error(`${method} ${url} does not say who may call it`);
    const isPublic = access === PUBLIC;
    app.route({
      method,
      url,
      onRequest: isPublic ? [] : guard(access, authenticators, context),
      handler: handlerOf(route, context),
      ...options,
      schema: {
        summary,
        tags: [tag],
        security: isPublic ? [] : [{ bearer: [] }],
        'x-access': access,
        ...(params && { params }),
        ...(query && { querystring: query }),
        ...(body && { body }),
      },
    });
  }
}
