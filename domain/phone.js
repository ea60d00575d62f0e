import { parsePhoneNumberFromString } from 'libphonenumber-js';

/** The number as E.164, or null where it cannot be one. A number of the right length passes even if unassigned. */
export function toE164(text, country) {
  const number = parsePhoneNumberFromString(text.normalize('NFKC'), country);
  return number?.isPossible() && /[1-9]/.test(number.nationalNumber) ? number.number : null;
}

/** The number as people in `country` write it. */
export function formatPhone(e164, country) {
  const number = parsePhoneNumberFromString(e164);
  if (!number) return e164;
  // Some unassigned numbers read as another number without their country code.
  const national = number.formatNational();
  const isLocal = number.getPossibleCountries().includes(country) && toE164(national, country) === e164;
  return isLocal ? national : number.formatInternational();
}

/** The digits to look for in stored numbers, or null where the search text is not part of a phone number. */
export function phoneSearchDigits(text, country) {
  if (!/^[\d\s()+./-]+$/.test(text) || !/\d/.test(text)) return null;
  const digits = text.replace(/\D/g, '');
  // A trunk or international prefix (07700…, 0044…, 011 44…) is typed but never stored.
  const whole = parsePhoneNumberFromString(text, country);
  return whole?.isPossible() ? whole.nationalNumber : digits.replace(/^0+(?=\d{3})/, '');
}
