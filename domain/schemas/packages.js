import { z } from 'zod';
import { day, id, oneOf, webAddress, wholeNumber } from './fields.js';

const amount = wholeNumber(0, 100_000_000);

export const packageSchema = z
  .object({
    kind: oneOf(['robot', 'work_number']),
    storeId: id.nullish(),
    paidBy: oneOf(['manufacturer', 'dealer']),
    numbers: amount,
    minutes: amount,
    seats: amount,
    sms: amount,
    validFrom: day,
    validTo: day,
    providerUrl: webAddress,
  })
  .refine(({ validFrom, validTo }) => validFrom <= validTo, {
    path: ['validTo'],
    error: 'The end must not be before the start',
  });
