import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { sql } from 'kysely';
import { createTestDatabase } from '../../testing/database.js';
import { openDatabase } from './open.js';
import { recordset } from './recordset.js';
import { asIsoText } from './rows.js';

let db, close;
before(async () => {
  const { config, drop } = await createTestDatabase();
  const database = await openDatabase(config, console);
  [db, close] = [database.db, () => database.close().then(drop)];
});
after(() => close());

const awkward = fc.constantFrom(
  '"',
  '\\',
  '{',
  '}',
  ',',
  ' ',
  'NULL',
  'null',
  "'",
  '?',
  '\n',
  '\u0001',
  'n',
  'u0041',
  'é',
  '李',
  '😀',
);
const text = fc.string({ unit: awkward, maxLength: 4 });
const time = fc.date({ min: new Date('1900-01-01'), max: new Date('2999-01-01'), noInvalidDate: true });
const plain = (fields) => fc.record(fields, { noNullPrototype: true });

test('records reach the database exactly as they are, whatever their text holds', () => {
  const lead = plain({
    email: fc.option(text, { freq: 2 }),
    tags: fc.option(fc.array(text, { maxLength: 3 })),
    scoreParts: fc.option(fc.oneof(text, fc.array(plain({ source: text }), { maxLength: 2 }))),
    consent: fc.option(fc.boolean()),
    budget: fc.option(fc.nat().map((cents) => cents / 100)),
    createdAt: fc.option(time),
  });
  const roundTrip = fc.asyncProperty(fc.array(lead, { minLength: 1, maxLength: 4 }), async (leads) =>
    assert.deepEqual((await recordset('leads', leads, Object.keys(leads[0])).execute(db)).rows, leads),
  );
  return fc.assert(roundTrip, { seed: 1, numRuns: 150 });
});

test('a time read as text is what its Date would have written', () => {
  const sameText = fc.asyncProperty(time, async (at) => {
    const { rows } =
      await sql`select ${asIsoText('at')} from (select ${at.toISOString()}::timestamptz as at) as one`.execute(db);
    assert.equal(rows[0].at, at.toISOString());
  });
  const examples = ['2027-01-06T00:00:00Z', '2027-01-06T10:00:00.5Z'].map((iso) => [new Date(iso)]);
  return fc.assert(sameText, { seed: 1, numRuns: 100, examples });
});
