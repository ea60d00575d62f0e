import { z } from 'zod';
import { id, instant, money, oneOf, optionalEmail, optionalText, requiredText, text } from './fields.js';

export const FOLLOW_UP_TYPES = ['call', 'visit', 'message'];
export const NOTES_LIMIT = 10_000;
export const OTHER_PHONES_LIMIT = 5;
export const PHONE_HINT = 'Enter a full phone number, with + and the country code if it is from abroad';

/** Marks a write that waited in the phone's queue, whose author is no longer there to answer a question. */
const queued = z.boolean().optional();

export const leadFieldsSchema = z.object({
  name: requiredText(200),
  phone: requiredText(50),
  sourceId: id,
  otherPhones: z.array(requiredText(50)).max(OTHER_PHONES_LIMIT).optional(),
  email: optionalEmail,
  model: optionalText(200),
  budget: money.nullish(),
  region: optionalText(100),
  notes: optionalText(NOTES_LIMIT),
  tags: z.array(requiredText(40).toLowerCase()).max(30).optional(),
});

export const leadEntrySchema = leadFieldsSchema.extend({ id: id.optional(), queued, storeId: id.nullish() });

export const LEAD_FIELDS = Object.keys(leadFieldsSchema.shape);

/** `updatedAt` is when the edit was made, `baseUpdatedAt` the version it started from. An `editId` applies once. */
export const leadEditSchema = leadFieldsSchema
  .extend({ editId: id, queued, updatedAt: instant, baseUpdatedAt: instant })
  .partial();

export const followUpSchema = z.object({
  id: id.optional(),
  queued,
  leadId: id,
  type: oneOf(FOLLOW_UP_TYPES),
  note: text(NOTES_LIMIT),
  at: instant.optional(),
});
