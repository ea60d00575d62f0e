/** An answer that the caller can act on. It becomes `{ code, message, ...details }` with its HTTP status. */
export class Refusal extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    Object.assign(this, { status, code, details });
  }

  toJSON() {
    return { code: this.code, message: this.message, ...this.details };
  }
}

/** A mistake in a command or setting: printed as one message, with no stack. */
export class UsageError extends Error {}

/** `fields` maps each field's name to what is wrong with it. */
export function invalid(fields) {
  const summary = Object.entries(fields).map(([field, problem]) => `${field}: ${problem}`);
  return new Refusal(400, 'invalid', summary.join('; '), { fields });
}

export function invalidFromIssues(issues) {
  const entries = issues.slice(0, 20).map(({ path, message }) => [path.join('.') || 'body', message]);
  return invalid(Object.fromEntries(entries.reverse()));
}

export function parseOrRefuse(schema, value) {
  const { data, error } = schema.safeParse(value);
  if (error) throw invalidFromIssues(error.issues);
  return data;
}

export const unauthorized = (message = 'Sign in to continue') => new Refusal(401, 'unauthorized', message);
export const forbidden = (message = 'You do not have access to this') => new Refusal(403, 'forbidden', message);
export const notFound = (what) => new Refusal(404, 'not_found', `No such ${what}`);
export const conflict = (code, message, details) => new Refusal(409, code, message, details);

/** Gives the record, or answers 404 where a look-up found none. */
export function found(record, what) {
  if (!record) throw notFound(what);
  return record;
}
