const KEPT_LENGTH = 30_000;

/** PostgreSQL stores neither NUL nor half of a surrogate pair. */
export const storable = (text) => text.replaceAll('\0', '').toWellFormed();

function asJson(value) {
  try {
    return JSON.stringify(value);
  } catch {
    return '"Nested too deep to keep"';
  }
}

/** Text, or any other value as JSON, cut to the length that the log keeps. */
export const forLog = (value) => storable((typeof value === 'string' ? value : asJson(value)).slice(0, KEPT_LENGTH));
