import { toMajor, toMinor } from './money.js';

/** How long a customer's link to a quote or a survey works. It shows their name, and prices move. */
export const LINK_DAYS = 30;

/** Base price, accessories and fees, less the discount, and never below 0. */
export function quoteTotal({ basePrice, accessories, fees, discount }, currency) {
  const charges = [basePrice, fees, ...accessories.map(({ price }) => price)];
  const sum = charges.reduce((total, amount) => total + toMinor(amount, currency), 0);
  return toMajor(Math.max(0, sum - toMinor(discount, currency)), currency);
}

/** A discount equal to the threshold needs none. */
export const needsApproval = (discount, threshold, currency) =>
  toMinor(discount, currency) > toMinor(threshold, currency);

/** Only such a quote can be shared or ordered. */
export const isOfferable = ({ status }) => status === 'ready' || status === 'approved';

export const isSameName = (one, other) => one.trim().toLowerCase() === other.trim().toLowerCase();

/** Whether two vehicles or prices are of one model and trim. */
export const isSameCar = (one, other) => isSameName(one.model, other.model) && isSameName(one.trim, other.trim);

export const isQuotedCar = ({ vehicleModel: model, trim }, car) => isSameCar({ model, trim }, car);
