import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { invalid, invalidFromIssues, Refusal } from '../errors.js';

const CODES_BY_STATUS = { 404: 'not_found', 413: 'too_large', 415: 'unsupported_type', 429: 'too_many_requests' };
// PostgreSQL's classes for a lost connection, exhausted resources, shutdown and failed I/O; then a standby, a race
// lost too often, and Node's codes.
const UNAVAILABLE = /^(08|53|57P|58|25006|40001|40P01|ECONN|EPIPE|ETIMEDOUT|ENOSPC|EHOST|ENET|ENOTFOUND|EAI_AGAIN)/;
const BAD_VALUE = /^22/;

function refusalOf(error) {
  if (error instanceof Refusal) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    return invalidFromIssues(
      error.validation.map(({ instancePath, message }) => ({ path: instancePath.split('/').filter(Boolean), message })),
    );
  }
  if (error.statusCode === 400) return invalid({ body: error.message });
  if (error.statusCode < 500) {
    return new Refusal(error.statusCode, CODES_BY_STATUS[error.statusCode] ?? 'refused', error.message);
  }
  if (BAD_VALUE.test(error.code)) return invalid({ request: 'A value is malformed or out of range' });
  if (UNAVAILABLE.test(error.code)) return new Refusal(503, 'unavailable', 'The server is unavailable. Try again.');
  return new Refusal(500, 'internal', 'Something went wrong on the server');
}

export function answerError(error, request, reply) {
  const refusal = refusalOf(error);
  if (refusal.status >= 500) request.log.error({ err: error }, 'A request failed');
  return reply.code(refusal.status).type('application/json').send(refusal.toJSON());
}
