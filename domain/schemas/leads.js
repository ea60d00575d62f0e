import { z } from 'zod';
import { id, instant, money, oneOf, optionalEmail, optionalText, requiredText, text } from './fields.js';

export const FOLLOW_UP_TYPES = ['call', 'visit', 'message'];
export const NOTES_LIMIT = 10_000;
export const PHONE_HINT = 'Enter a full phone number, with + and the country code if it is from abroad';

/** What every entry that can wait in the phone's queue may carry. */
const queueable = { id: id.optional(), queued: z.boolean().optional() };

export const leadFieldsSchema = z.object({
  name: requiredText(200),
  phone: requiredText(50),
  sourceId: id,
  otherPhones: z.array(requiredText(50)).max(5).optional(),
  email: optionalEmail,
  model: optionalText(200),
  budget: money.nullish(),
  region: optionalText(100),
  notes: optionalText(NOTES_LIMIT),
  tags: z.array(requiredText(40).toLowerCase()).max(30).optional(),
});

export const leadEntrySchema = leadFieldsSchema.extend({ ...queueable, storeId: id.nullish() });

export const followUpSchema = z.object({
  ...queueable,
  leadId: id,
  type: oneOf(FOLLOW_UP_TYPES),
  note: text(NOTES_LIMIT),
  at: instant.optional(),
});
