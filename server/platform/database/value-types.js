import pg from 'pg';

const { INT8, NUMERIC, DATE, TIMESTAMP, TIMESTAMPTZ } = pg.types.builtins;
const parseAnyInstant = pg.types.getTypeParser(TIMESTAMPTZ);
const ORDINARY_INSTANT = /^2\d{3}-.*[+-]\d\d$/;

pg.types.setTypeParser(INT8, Number);
pg.types.setTypeParser(NUMERIC, Number);
// A calendar day has no time zone, so it stays text.
pg.types.setTypeParser(DATE, String);
// V8 reads the usual form itself, several times faster than the driver.
pg.types.setTypeParser(TIMESTAMPTZ, (text) => (ORDINARY_INSTANT.test(text) ? new Date(text) : parseAnyInstant(text)));
// No column lacks a zone. This is `asIsoText`, and every connection is in UTC. PostgreSQL drops trailing zeros.
pg.types.setTypeParser(
  TIMESTAMP,
  (text) => `${text.slice(0, 10)}T${text.slice(11, 23) + '.000Z'.slice(Math.min(4, text.length - 19))}`,
);
