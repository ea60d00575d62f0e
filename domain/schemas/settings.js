import { isSupportedCountry } from 'libphonenumber-js';
import { z } from 'zod';
import { DEFAULT_TAG_KEYWORDS } from '../tags.js';
import { fold } from '../text.js';
import { hours, requiredText, timeZone, wholeNumber } from './fields.js';

const MINUTES_IN_A_WEEK = 7 * 24 * 60;
const minutes = wholeNumber(1, MINUTES_IN_A_WEEK);

export const localeSchema = z.object({
  country: requiredText(100).toUpperCase().refine(isSupportedCountry, 'Enter a country code such as US'),
  currency: requiredText(100)
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'Enter a currency code such as USD'),
  timeZone,
});

const tagSchema = z.object({
  tag: requiredText(40).toLowerCase(),
  keywords: z.array(requiredText(60)).min(1, 'Required').max(50),
});
const lostReason = requiredText(100);
const eachOnce = (keyOf) => (entries) => new Set(entries.map(keyOf)).size === entries.length;
const splitList = (typed) => typed.split(/[,\n]/).filter((word) => word.trim());

/** The editors' forms, which parse to one entry of their list. */
export const typedTagSchema = tagSchema.extend({
  keywords: z.string().transform(splitList).pipe(tagSchema.shape.keywords),
});
export const typedLostReasonSchema = z.object({ reason: lostReason }).transform(({ reason }) => reason);

export const settingsSchema = localeSchema.extend({
  callingHours: hours,
  cleanseNewAfterMinutes: minutes,
  poolAlertMinutes: minutes,
  untouchedMinutes: minutes,
  reopenInStoreDays: wholeNumber(0, 3650),
  retryUnreachableMinutes: minutes,
  callTimeoutMinutes: minutes,
  autoVerifyRecalls: z.boolean(),
  checklistHidden: z.boolean(),
  tagKeywords: z
    .array(tagSchema)
    .max(100)
    .refine(
      eachOnce(({ tag }) => tag),
      'This tag exists already',
    ),
  lostReasons: z
    .array(lostReason)
    .min(1, 'Keep at least one')
    .max(50)
    .refine(eachOnce(fold), 'This reason exists already'),
});

export const DEFAULT_SETTINGS = {
  country: 'US',
  currency: 'USD',
  timeZone: 'UTC',
  callingHours: { from: '09:00', to: '20:00' },
  cleanseNewAfterMinutes: 15,
  poolAlertMinutes: 60,
  untouchedMinutes: 15,
  reopenInStoreDays: 90,
  retryUnreachableMinutes: 240,
  callTimeoutMinutes: 30,
  autoVerifyRecalls: false,
  checklistHidden: false,
  tagKeywords: DEFAULT_TAG_KEYWORDS,
  lostReasons: ['Not interested', 'Bought elsewhere', 'Price', 'Finance declined', 'Model not available', 'Postponed'],
};
