import { fold } from './text.js';

export const TRADE_IN_TAG = 'trade-in';

export const DEFAULT_TAG_KEYWORDS = [
  { tag: 'financing', keywords: ['financing', 'finance', 'loan', 'instalments', 'installments', 'monthly payment'] },
  { tag: TRADE_IN_TAG, keywords: ['trade-in', 'trading in', 'part exchange'] },
  { tag: 'lease', keywords: ['lease', 'leasing'] },
  { tag: 'test drive', keywords: ['test drive'] },
  { tag: 'fleet', keywords: ['fleet', 'company car'] },
  { tag: 'urgent', keywords: ['urgent', 'asap', 'this week'] },
];

const NEGATIONS = new Set(['no', 'not', 'without', 'never', 'nor', 'dont', 'doesnt', 'wont', 'isnt']);
const NEGATION_REACH = 3;
const CLAUSE_BREAK = /[.,;:!?\n]|\bbut\b/i;
// Chinese and Japanese are written without spaces, so each of their characters counts as a word.
const WORD = /[\u3040-\u30ff\u4e00-\u9fff]|(?:(?![\u3040-\u30ff\u4e00-\u9fff])[\p{L}\p{N}])+/gu;

const wordsOf = (text) => fold(text).replace(/['’]/g, '').match(WORD) ?? [];

const affirms = (clause, start, phrase) =>
  phrase.every((word, offset) => clause[start + offset] === word) &&
  !clause.slice(Math.max(0, start - NEGATION_REACH), start).some((word) => NEGATIONS.has(word));

/** Gives a function that finds the tags whose keywords stand in a text as whole words and are not denied. */
export function createTagger(tagKeywords) {
  const byFirstWord = new Map();
  for (const { tag, keywords } of tagKeywords)
    for (const phrase of keywords.map(wordsOf))
      byFirstWord.set(phrase[0], [...(byFirstWord.get(phrase[0]) ?? []), { tag, phrase }]);
  const tags = tagKeywords.map(({ tag }) => tag);

  return (text) => {
    if (!text) return [];
    const found = new Set();
    for (const clause of text.split(CLAUSE_BREAK).map(wordsOf))
      clause.forEach((word, start) =>
        byFirstWord.get(word)?.forEach(({ tag, phrase }) => affirms(clause, start, phrase) && found.add(tag)),
      );
    return tags.filter((tag) => found.has(tag));
  };
}
