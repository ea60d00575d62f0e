import { z } from 'zod';
import { day, id, oneOf, requiredText, webAddress, wholeNumber } from './fields.js';

export const PACKAGE_KINDS = ['robot', 'work_number'];
export const PAYERS = ['manufacturer', 'dealer'];

const amount = wholeNumber(0, 100_000_000);

export const packageSchema = z
  .object({
    kind: oneOf(PACKAGE_KINDS),
    storeId: id.nullish(),
    paidBy: oneOf(PAYERS),
    numbers: amount,
    minutes: amount,
    seats: amount,
    sms: amount,
    validFrom: day,
    validTo: day,
    providerUrl: webAddress,
    active: z.boolean().optional(),
  })
  .refine(({ validFrom, validTo }) => validFrom <= validTo, {
    path: ['validTo'],
    error: 'The end must not be before the start',
  });

/** `number` is what the customer sees, and `staffPhone` is the phone that the provider rings first. */
export const workSeatSchema = z.object({ number: requiredText(50), staffPhone: requiredText(50) });

export const doNotCallSchema = z.object({ phone: requiredText(50) });
