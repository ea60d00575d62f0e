import { z } from 'zod';
import { TERM_MONTHS } from '../loan.js';
import { DELIVERY_CHECKLIST } from '../order.js';
import { DRIVE_KINDS, SURVEY_QUESTIONS } from '../test-drive.js';
import { id, instant, number, oneOf, optionalText, requiredText, text, wholeNumber } from './fields.js';

// Low enough that a quote's sum is still a whole number of minor units that JavaScript holds exactly.
const amount = number(0, 1e11);
const percent = number(0, 100);
const name = requiredText(100);

const vinCharacters = (shortest, message) =>
  text(40)
    .overwrite((value) => value.replace(/[\s-]/g, '').toUpperCase())
    .min(1, 'Required')
    .regex(new RegExp(`^[A-Z\\d]{${shortest},17}$`), message)
    .regex(/^[^IOQ]*$/, 'A VIN never has the letters I, O or Q');

export const vin = vinCharacters(17, 'Enter all 17 letters and digits');

export const priceSchema = z.object({ model: name, trim: name, basePrice: amount });
export const insuranceRateSchema = z.object({ name, percent });
export const vinPrefixSchema = z.object({
  prefix: vinCharacters(3, 'Enter the first 3 or more characters of a VIN'),
  make: name,
  model: optionalText(100),
});
export const termsSchema = z.object({ terms: requiredText(20_000) });

export const vehicleSchema = z.object({
  vin,
  make: optionalText(100),
  model: name,
  trim: name,
  colour: name,
  year: wholeNumber(1900, 2200).nullish(),
  storeId: id,
});

export const MOST_ACCESSORIES = 50;
const amountOrNone = amount.nullish().transform((value) => (value === null ? 0 : value));
export const quoteSchema = z.object({
  vehicleModel: name,
  trim: name,
  accessories: z
    .array(z.object({ name, price: amount }), 'Give a list of names and prices')
    .max(MOST_ACCESSORIES, `Use at most ${MOST_ACCESSORIES} accessories`)
    .optional(),
  discount: amountOrNone.optional(),
  fees: amountOrNone.optional(),
});

export const loanSchema = z.object({
  price: amount,
  downPaymentPercent: percent,
  annualPercent: percent,
  months: wholeNumber(TERM_MONTHS.min, TERM_MONTHS.max),
});

export const orderSchema = z.object({ leadId: id, quoteId: id, vehicleId: id });
export const deliverySchema = z.object({
  checklist: z
    .array(oneOf(DELIVERY_CHECKLIST), 'Required')
    .max(50)
    .refine((done) => DELIVERY_CHECKLIST.every((item) => done.includes(item)), 'Complete every item before delivery'),
  photoNote: optionalText(500),
});

export const bookingSchema = z.object({
  leadId: id,
  vehicleId: id,
  kind: oneOf(DRIVE_KINDS).default('drive'),
  at: instant,
});

const SIGN_HERE = 'Ask the customer to sign';
export const signingSchema = termsSchema.extend({
  licenceNo: optionalText(40),
  signature: z.string(SIGN_HERE).min(1, SIGN_HERE).startsWith('data:image/png;base64,', 'Send a PNG as a data URI'),
});
export const driverSigningSchema = signingSchema.extend({ licenceNo: requiredText(40) });

const ANSWER_ALL = 'Give each of the five questions a score from 1 to 5';
export const surveySchema = z.object({
  satisfaction: z
    .array(z.int(ANSWER_ALL).min(1, ANSWER_ALL).max(5, ANSWER_ALL), ANSWER_ALL)
    .length(SURVEY_QUESTIONS.length, ANSWER_ALL),
});
