import { z } from 'zod';
import { day, id, money, oneOf, requiredText, wholeNumber } from './fields.js';

export const MOST_CODES_AT_ONCE = 100_000;
export const LONGEST_CODE = 64;

/** Codes for `print` leave by export or QR sheet, and codes for `staff` are given one at a time, so none goes out twice. */
const CODE_USES = ['print', 'staff'];

export const couponCode = requiredText(LONGEST_CODE).regex(/^$|[\p{L}\p{N}]/u, 'Use letters or digits');

const worth = { value: money.positive('Enter more than 0'), validFrom: day, validTo: day };
const inOrder = [
  ({ validFrom, validTo }) => validFrom <= validTo,
  { path: ['validTo'], error: 'The end must not be before the start' },
];

export const couponSchema = z.object({ code: couponCode, ...worth }).refine(...inOrder);

export const campaignSchema = z
  .object({
    name: requiredText(100),
    ...worth,
    storeIds: z.array(id).max(5000).optional(),
    models: z.array(requiredText(100)).max(200).optional(),
    minimumTotal: money.nullish(),
    fundedPercent: wholeNumber(0, 100).optional(),
  })
  .refine(...inOrder);

export const newCodesSchema = z.object({ count: wholeNumber(1, MOST_CODES_AT_ONCE), use: oneOf(CODE_USES) });
