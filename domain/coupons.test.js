import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { applyCoupon, CODE_ALPHABET, codeKey, daysOfMonths, isWholeCode, makeCode, shiftMonth } from './coupons.js';
import { toMinor } from './money.js';

const check = (...property) => fc.assert(fc.property(...property), { seed: 7, numRuns: 300 });
const place = fc.nat(11);
const codes = fc
  .array(fc.nat(CODE_ALPHABET.length - 1), { minLength: 11, maxLength: 11 })
  .map((draws) => makeCode((_below) => draws.pop()));

test('a generated code has no two characters that look alike', () => {
  for (const alike of ['0OQD', '1IL', '2Z', '5S', '6G', '8B', 'UV']) {
    assert.ok([...alike].filter((character) => CODE_ALPHABET.includes(character)).length <= 1, alike);
  }
});

test('a code is the same code in any case and with any spaces or hyphens', () => {
  const separator = fc.constantFrom('', ' ', '-', '\u2013', '\u2011', '\u00a0', '\u200b', '\n');
  check(codes, separator, (code, between) => {
    const retyped = [...code.toLowerCase().replaceAll('-', '')].join(between);
    assert.equal(codeKey(retyped), codeKey(code));
    assert.ok(isWholeCode(retyped));
  });
});

test('one wrong character, or two swapped, never passes for a whole code', () => {
  check(codes, place, place, fc.constantFrom(...CODE_ALPHABET), (code, one, other, wrong) => {
    const right = [...codeKey(code)];
    const slips = [right.with(one, wrong), right.with(one, right[other]).with(other, right[one])];
    for (const slip of slips) assert.equal(isWholeCode(slip.join('')), slip.join() === right.join());
  });
});

test('what is applied and what is due add up to the order, and the funded part is never more than is applied', () => {
  const minor = fc.integer({ min: 1, max: 1e14 });
  check(minor, minor, fc.nat(100), (value, total, fundedPercent) => {
    const { amount, amountDue, funded } = applyCoupon({ value: value / 100, fundedPercent }, total / 100, 'USD');
    assert.equal(toMinor(amount, 'USD'), Math.min(value, total));
    assert.equal(toMinor(amount, 'USD') + toMinor(amountDue, 'USD'), total);
    assert.ok(funded >= 0 && funded <= amount);
  });
});

test("the manufacturer's share is rounded to the currency's minor unit, a half upward", () => {
  assert.equal(applyCoupon({ value: 100.01, fundedPercent: 50 }, 500, 'USD').funded, 50.01);
  assert.equal(applyCoupon({ value: 1001, fundedPercent: 33 }, 5000, 'JPY').funded, 330);
});

test('a settlement period is whole calendar months', () => {
  assert.deepEqual(daysOfMonths(shiftMonth('2028-02', -2), '2028-02'), { from: '2027-12-01', to: '2028-02-29' });
});
