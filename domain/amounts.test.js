import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseAmount } from './amounts.js';

test('an amount reads the same in each way that people and spreadsheets write it', () => {
  for (const text of ['35000', '$35,000', '35.000,00 €', 'USD 35 000', "35'000.00", '３５０００', '3.5E+04'])
    assert.equal(parseAmount(text), 35_000, text);
});

test('what is not one amount is not guessed at', () => {
  for (const text of ['', '30-40k', 'about 35000', '1,2,3', '#DIV/0!', 'Infinity'])
    assert.equal(parseAmount(text), NaN, text);
});

test("every locale's spelling of an amount reads back", () => {
  const locale = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN');
  const property = fc.property(
    fc.nat(),
    locale,
    (cents, name) => parseAmount((cents / 100).toLocaleString(name)) === cents / 100,
  );
  fc.assert(property, { seed: 2027 });
});
