import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createTagger, DEFAULT_TAG_KEYWORDS } from './tags.js';

const findTags = createTagger(DEFAULT_TAG_KEYWORDS);

const RULES = {
  'keywords are found whatever their case, accents or hyphens': {
    'Wants FINANCING and has a trade in': ['financing', 'trade-in'],
    'Très urgént': ['urgent'],
  },
  'only whole words count': { 'Please release the fleeting Sloane': [] },
  'a denied keyword suggests nothing': { 'no trade-in': [], "Doesn't want a loan": [], 'cash, without financing': [] },
  'a denial ends with its clause': {
    'No trade-in, wants financing': ['financing'],
    'not leasing but a loan': ['financing'],
  },
};

for (const [rule, examples] of Object.entries(RULES)) {
  test(rule, () => {
    for (const [notes, tags] of Object.entries(examples)) assert.deepEqual(findTags(notes), tags, notes);
  });
}

test('keywords are found in text written without spaces, and are never read as patterns', () => {
  const find = createTagger([
    { tag: 'loan', keywords: ['贷款'] },
    { tag: 'anything', keywords: ['.*', '('] },
  ]);
  assert.deepEqual(find('客户想贷款买车 (soon)'), ['loan']);
});

test('no other sentence hides a keyword', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (other) =>
      findTags(`${other}. Needs a loan. ${other}`).includes('financing'),
    ),
    { seed: 1 },
  );
});
