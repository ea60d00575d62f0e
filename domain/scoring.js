import { fold, isBlank } from './text.js';

export const RATINGS = ['A', 'B', 'C', 'D'];
export const NUMBER_FIELDS = ['budget', 'enquiries', 'testDrives'];
const TEXT_FIELDS = ['model', 'region', 'tags', 'notes', 'email', 'campaign', 'channel'];
export const RATING_FIELDS = [...TEXT_FIELDS, ...NUMBER_FIELDS];

const CONDITION = /^(?:(present|absent)|(>=|<=|!=|=|>|<)\s*(\S.*)|(contains|in)\s+(\S.*))$/i;
const ORDERINGS = {
  '>': (value, limit) => value > limit,
  '>=': (value, limit) => value >= limit,
  '<': (value, limit) => value < limit,
  '<=': (value, limit) => value <= limit,
};

export function operatorsFor(field) {
  const specific = NUMBER_FIELDS.includes(field) ? Object.keys(ORDERINGS) : ['contains'];
  return ['=', '!=', ...specific, 'in', 'present', 'absent'];
}

export const takesValue = (operator) => !['present', 'absent'].includes(operator);
export const joinCondition = (operator, value) => (takesValue(operator) ? `${operator} ${value}` : operator);

/** Splits `>= 30000` into its `operator` and its `value` as written. Gives null for what is no condition. */
export function splitCondition(condition) {
  const match = CONDITION.exec(condition.trim());
  return match && { operator: (match[1] ?? match[2] ?? match[4]).toLowerCase(), value: match[3] ?? match[5] ?? '' };
}

/** A condition's operator and its operands, ready to compare. Gives null where it does not suit the field. */
export function parseCondition(field, condition) {
  const { operator, value } = splitCondition(condition) ?? {};
  if (!operatorsFor(field).includes(operator)) return null;
  if (!takesValue(operator)) return { operator, operands: [] };

  const words = (operator === 'in' ? value.split(',') : [value]).map(fold).filter(Boolean);
  const operands = NUMBER_FIELDS.includes(field) ? words.map(Number) : words;
  return operands.length === 0 || operands.some(Number.isNaN) ? null : { operator, operands };
}

function holds({ operator, operands }, fieldValue) {
  if (isBlank(fieldValue)) return operator === 'absent';
  if (operands.length === 0) return operator === 'present';

  const values = [fieldValue].flat().map((value) => (typeof value === 'string' ? fold(value) : value));
  if (operator in ORDERINGS) return ORDERINGS[operator](values[0], operands[0]);
  if (operator === 'contains') return values.some((value) => value.includes(operands[0]));
  const equal = values.some((value) => operands.includes(value));
  return operator === '!=' ? !equal : equal;
}

export function ratingOf(score) {
  if (score >= 80) return 'A';
  if (score >= 60) return 'B';
  return score >= 40 ? 'C' : 'D';
}

/** Parses the rules once and gives a function that scores a lead and says where each point came from. */
export function createScorer(ratingRules) {
  const rules = ratingRules.map(({ id, field, condition, points }) => ({
    test: parseCondition(field, condition),
    part: { ruleId: id, field, condition, points },
  }));

  return (lead, source) => {
    const valueOf = (field) => (field === 'channel' ? source.channel : lead[field]);
    const matched = rules.filter(({ test, part }) => holds(test, valueOf(part.field))).map(({ part }) => part);
    const scoreParts = [{ source: source.name, points: source.weight }, ...matched];
    const sum = scoreParts.reduce((total, part) => total + part.points, 0);
    const score = Math.min(100, Math.max(0, sum));
    return { score, rating: ratingOf(score), scoreParts };
  };
}
