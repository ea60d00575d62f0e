import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatPhone, phoneSearchDigits, toE164 } from './phone.js';

test("every spelling of a number is one number, read in the install's country", () => {
  for (const typed of ['(202) 555-0143', '202.555.0143', '1 202 555 0143', '+12025550143', '２０２５５５０１４３'])
    assert.equal(toE164(typed, 'US'), '+12025550143', typed);
  for (const typed of ['07700 900123', '+44 (0)7700 900123', '0044 7700 900123'])
    assert.equal(toE164(typed, 'GB'), '+447700900123', typed);
});

test('a number of the right length passes even if unassigned, and any other text is refused', () => {
  assert.equal(toE164('555 555 0100', 'US'), '+15555550100');
  for (const typed of ['', 'none', '555', '000 000 0000', '2025550143999', '2.02556E+09'])
    assert.equal(toE164(typed, 'US'), null, typed);
});

test('a search drops the prefixes that are typed but never stored, and leaves names alone', () => {
  assert.equal(phoneSearchDigits('07700 900', 'GB'), '7700900');
  assert.equal(phoneSearchDigits('011 44 7700 900123', 'US'), '7700900123');
  assert.equal(phoneSearchDigits('Unit 4', 'US'), null);
});

test('a number is read back from how it is shown anywhere, and found by any ending', () => {
  const numbers = fc.integer({ min: 2_002_000_000, max: 9_999_999_999 }).map((digits) => `+1${digits}`);
  fc.assert(
    fc.property(
      numbers,
      fc.constantFrom('US', 'GB', 'CN'),
      fc.integer({ min: 3, max: 10 }),
      (e164, country, length) => {
        assert.equal(toE164(formatPhone(e164, country), country), e164);
        assert.ok(e164.includes(phoneSearchDigits(e164.slice(-length), 'US')));
      },
    ),
    { seed: 1 },
  );
});

test('a number that would be misread without its country code keeps it', () => {
  assert.equal(formatPhone('+81108312263', 'JP').slice(0, 3), '+81');
});
