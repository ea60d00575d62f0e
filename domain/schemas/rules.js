import { z } from 'zod';
import { parseAmount } from '../amounts.js';
import { joinCondition, NUMBER_FIELDS, operatorsFor, parseCondition, RATING_FIELDS, RATINGS } from '../scoring.js';
import { id, ids, oneOf, optionalText, requiredText, text, wholeNumber } from './fields.js';

export const CHANNELS = ['online', 'offline'];

const points = wholeNumber(-100, 100);

export const sourceSchema = z.object({
  name: requiredText(100),
  channel: oneOf(CHANNELS),
  weight: points,
  region: optionalText(100),
  active: z.boolean().optional(),
  /** Whether the robot calls this source's leads unasked. Null: yes if online, no if offline. */
  autoCall: z.boolean().nullish(),
});

export const ratingRuleSchema = z
  .object({ field: oneOf(RATING_FIELDS), condition: requiredText(500), points })
  .superRefine(({ field, condition }, context) => {
    if (parseCondition(field, condition)) return;
    const message = `For ${field}, use one of ${operatorsFor(field).join(' ')} with a value that suits it`;
    context.addIssue({ code: 'custom', path: ['condition'], message });
  });

/** A rating rule as the editor's pickers hold it. It parses to the rule, whose condition is one text. */
export const pickedRatingRuleSchema = z
  .object({ field: oneOf(RATING_FIELDS), operator: text(10), value: text(480), points })
  .transform(({ operator, value, ...rule }, context) => {
    const isAmount = NUMBER_FIELDS.includes(rule.field) && operator !== 'in';
    const condition = joinCondition(operator, isAmount ? parseAmount(value) : value);
    if (parseCondition(rule.field, condition)) return { ...rule, condition };
    const message = value && NUMBER_FIELDS.includes(rule.field) ? 'Enter a number, such as 30000' : 'Required';
    context.addIssue({ code: 'custom', path: ['value'], message });
    return z.NEVER;
  });

export const followUpRuleSchema = z.object({
  rating: oneOf(RATINGS),
  intervalHours: wholeNumber(1, 24 * 365),
  maxMisses: wholeNumber(1, 100),
});

export const dispatchRuleSchema = z.object({ region: text(100), storeId: id, sourceId: id.nullish() });

/** A rule's place in the order, from 1. */
export const dispatchRuleNumber = wholeNumber(1, 100_000).optional();
export const placedDispatchRuleSchema = dispatchRuleSchema.extend({ number: dispatchRuleNumber });

export const MAX_WEIGHT = 10;

/** A consultant's part in automatic assignment. Weight 0 leaves them out. */
export const shareSchema = z.object({ weight: wholeNumber(0, MAX_WEIGHT), availableToday: z.boolean() });

export const heirsSchema = z.object({ toUserIds: ids(100) });
