import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { toJson } from './json.js';

test('a page is written exactly as JSON.stringify writes it', () => {
  const value = fc.oneof(fc.date(), fc.jsonValue());
  const row = fc.record({ at: fc.date(), other: value }, { noNullPrototype: true });
  const sameText = fc.property(fc.array(fc.oneof(row, value)), (items) =>
    assert.equal(toJson({ items, nextCursor: null }), JSON.stringify({ items, nextCursor: null })),
  );
  fc.assert(sameText, { seed: 1, numRuns: 500 });
});
