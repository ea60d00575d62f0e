import { BUNDLED_PREFIXES } from './vin-prefixes.js';

const WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];
// A character's value is its place here, less the tens.
const VALUES = '0123456789.ABCDEFGH..JKLMN.P.R..STUVWXYZ';
const YEAR_CODES = 'ABCDEFGHJKLMNPRSTVWXY123456789';
const FIRST_YEAR = 1980;

/** What the ninth character should be. Only some markets use it, so a mismatch is a warning. */
export function checkDigitOf(vin) {
  const sum = [...vin].reduce(
    (total, character, place) => total + (VALUES.indexOf(character) % 10) * WEIGHTS[place],
    0,
  );
  return '0123456789X'[sum % 11];
}

/** The code repeats every 30 years. North America marks the first round with a digit in seventh place; else the latest year is likeliest. */
function modelYearOf(vin, thisYear) {
  const offset = YEAR_CODES.indexOf(vin[9]);
  if (offset < 0) return null;
  const earliest = FIRST_YEAR + offset;
  if (/^[1-5].{5}\d/.test(vin)) return earliest;
  // Next year's models are already on sale.
  return earliest + Math.floor((thisYear + 1 - earliest) / YEAR_CODES.length) * YEAR_CODES.length;
}

/**
 * Reads `{ make, model, year, isCheckDigitRight }` from a well-formed VIN, with null for what is unknown.
 * The longest prefix wins, and one of `ownPrefixes` wins over a bundled one as long.
 */
export function decodeVin(vin, ownPrefixes, thisYear) {
  const matches = [...ownPrefixes, ...BUNDLED_PREFIXES]
    .filter(({ prefix }) => vin.startsWith(prefix))
    .sort((a, b) => b.prefix.length - a.prefix.length);
  return {
    make: matches[0]?.make ?? null,
    model: matches[0]?.model ?? null,
    year: modelYearOf(vin, thisYear),
    isCheckDigitRight: vin[8] === checkDigitOf(vin),
  };
}
