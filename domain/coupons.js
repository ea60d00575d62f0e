import { shiftDay } from './calendar.js';
import { toMajor, toMinor } from './money.js';
import { isOpenOrder } from './order.js';
import { fold } from './text.js';

/** No character here can be taken for another one here. Their number is prime, which the check character needs. */
export const CODE_ALPHABET = '2346789ACDEFHJKMNPRTWXY';
const RANDOM_CHARACTERS = 11;

/** What a code is looked up by: case, spaces and any kind of hyphen make no difference. */
export const codeKey = (code) =>
  code
    .normalize('NFKC')
    .replace(/[\s\p{Pd}\p{C}\u2212]/gu, '')
    .toUpperCase();

/** Changes with any one wrong character, and with any two swapped. */
function checkCharacter(characters) {
  const sum = characters.reduce((total, character, index) => total + (index + 1) * CODE_ALPHABET.indexOf(character), 0);
  return CODE_ALPHABET[sum % CODE_ALPHABET.length];
}

/** A new code such as `7KHM-2PXA-94TC`. `randomBelow(n)` must be a secure source. */
export function makeCode(randomBelow) {
  const characters = Array.from({ length: RANDOM_CHARACTERS }, () => CODE_ALPHABET[randomBelow(CODE_ALPHABET.length)]);
  const key = characters.join('') + checkCharacter(characters);
  return `${key.slice(0, 4)}-${key.slice(4, 8)}-${key.slice(8)}`;
}

/** Whether the text is a whole code from `makeCode`, so that it can be looked up as its last character is typed. */
export function isWholeCode(text) {
  const characters = [...codeKey(text)];
  return (
    characters.length === RANDOM_CHARACTERS + 1 &&
    characters.every((character) => CODE_ALPHABET.includes(character)) &&
    characters.pop() === checkCharacter(characters)
  );
}

/** `used`, `voided`, `early`, `expired` or `valid` on a calendar day. Being used outranks the rest. */
export function couponState({ redeemedOrderId, voidedAt, validFrom, validTo }, day) {
  if (redeemedOrderId) return 'used';
  if (voidedAt) return 'voided';
  if (day < validFrom) return 'early';
  return day > validTo ? 'expired' : 'valid';
}

/** Whether a coupon in this state can be redeemed, today or once its campaign starts. */
export const isLive = (state) => state === 'valid' || state === 'early';

export const isForStore = ({ storeIds }, storeId) => storeIds.length === 0 || storeIds.includes(storeId);
const isForModel = ({ models }, model) => models.length === 0 || models.map(fold).includes(fold(model));

/** Why the coupon cannot go on the order, or null if it can. `day` is today in the order's store. */
export function whyRefused(coupon, order, day) {
  const state = couponState(coupon, day);
  if (state !== 'valid') return state;
  if (!isOpenOrder(order)) return 'order_closed';
  if (order.couponAmount > 0) return 'order_has_coupon';
  if (coupon.leadId && coupon.leadId !== order.leadId) return 'wrong_customer';
  if (!isForStore(coupon, order.storeId)) return 'wrong_store';
  if (!isForModel(coupon, order.model)) return 'wrong_model';
  // An order with nothing to pay would spend the coupon for nothing.
  return order.total <= 0 || order.total < (coupon.minimumTotal ?? 0) ? 'order_too_small' : null;
}

/** What a coupon takes off an order, what is left to pay, and the part of the former that the manufacturer funds. */
export function applyCoupon({ value, fundedPercent }, total, currency) {
  const due = toMinor(total, currency);
  const applied = Math.min(toMinor(value, currency), due);
  const funded = Number((BigInt(applied) * BigInt(fundedPercent) + 50n) / 100n);
  return {
    amount: toMajor(applied, currency),
    amountDue: toMajor(due - applied, currency),
    funded: toMajor(funded, currency),
  };
}

/** Months are written as `2027-01`. */
export function shiftMonth(month, months) {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + months);
  return first.toISOString().slice(0, 7);
}

export const daysOfMonths = (first, last) => ({ from: `${first}-01`, to: shiftDay(`${shiftMonth(last, 1)}-01`, -1) });
