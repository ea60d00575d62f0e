import { z } from 'zod';
import { operatorsFor, parseCondition, RATING_FIELDS, RATINGS } from '../scoring.js';
import { id, oneOf, optionalText, requiredText, text, wholeNumber } from './fields.js';

export const sourceSchema = z.object({
  name: requiredText(100),
  channel: oneOf(['online', 'offline']),
  weight: wholeNumber(-100, 100),
  region: optionalText(100),
  active: z.boolean().optional(),
  /** Whether the robot calls this source's leads unasked. Null: yes if online, no if offline. */
  autoCall: z.boolean().nullish(),
});

export const ratingRuleSchema = z
  .object({ field: oneOf(RATING_FIELDS), condition: requiredText(500), points: wholeNumber(-100, 100) })
  .superRefine(({ field, condition }, context) => {
    if (parseCondition(field, condition)) return;
    const message = `For ${field}, use one of ${operatorsFor(field).join(' ')} with a value that suits it`;
    context.addIssue({ code: 'custom', path: ['condition'], message });
  });

export const followUpRuleSchema = z.object({
  rating: oneOf(RATINGS),
  intervalHours: wholeNumber(1, 24 * 365),
  maxMisses: wholeNumber(1, 100),
});

export const dispatchRuleSchema = z.object({ region: text(100), storeId: id, sourceId: id.nullish() });

export const MAX_WEIGHT = 10;

/** A consultant's part in automatic assignment. Weight 0 leaves them out. */
export const shareSchema = z.object({ weight: wholeNumber(0, MAX_WEIGHT), availableToday: z.boolean() });
