import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { after, currentOrNextPeriod, HOUR, MINUTE } from './calendar.js';
import { adjustedDeadline, afterOpenTime, deadlineAfter, missedDeadlines, warningTime } from './deadlines.js';
import { createDispatcher, takeTurn, unmatchedReason, unreachableRules } from './dispatch.js';
import { causeOfResult, nextStatus, STATUSES } from './lifecycle.js';
import { pickedRatingRuleSchema } from './schemas/rules.js';
import { createScorer, parseCondition, ratingOf } from './scoring.js';

const holds = (...arbitraries) => fc.assert(fc.property(...arbitraries), { seed: 3, numRuns: 200 });

test('each cause moves only the statuses that the lifecycle allows', () => {
  const movesOf = (cause, storeId) =>
    STATUSES.flatMap((status) => {
      const next = nextStatus({ status, storeId, openOrders: 0 }, cause);
      return next ? `${status}>${next}` : [];
    }).join(' ');
  const inStoreAndPool = (cause) => [movesOf(cause, 'store'), movesOf(cause, null)];

  assert.deepEqual(inStoreAndPool('confirmInterest'), [
    'new>valid cleansing>valid valid>valid following>following',
    'new>valid cleansing>valid recalled>valid',
  ]);
  assert.deepEqual(inStoreAndPool('dispatch'), [
    '',
    'new>valid cleansing>valid valid>valid following>valid recalled>valid',
  ]);
  assert.deepEqual(inStoreAndPool('followUp'), [
    'new>following cleansing>following valid>following following>following converted>converted',
    '',
  ]);
  assert.deepEqual(inStoreAndPool('recall'), ['new>recalled cleansing>recalled valid>recalled following>recalled', '']);
  assert.deepEqual(inStoreAndPool('cancelSale'), ['converted>following', '']);
  assert.deepEqual(inStoreAndPool('reopen'), [
    'converted>following lost>following invalid>following',
    'converted>cleansing lost>cleansing invalid>cleansing',
  ]);
});

test('a lead with an undelivered order is never reopened or recalled', () => {
  const lead = { status: 'converted', storeId: 'store', openOrders: 1 };
  assert.deepEqual([nextStatus(lead, 'reopen'), nextStatus(lead, 'recall')], [undefined, undefined]);
});

test('only the second unreachable call of a round makes a lead invalid', () => {
  const causes = [0, 1].map((unreachableCount) => causeOfResult({ unreachableCount }, 'unreachable'));
  assert.deepEqual(causes, ['missCall', 'invalidate']);
});

const SOURCE = { name: 'Website', channel: 'online', weight: 0 };
const matches = (field, condition, value) =>
  createScorer([{ field, condition, points: 1 }])({ [field]: value }, SOURCE).score === 1;

test('conditions compare text without case, numbers as numbers and tags one by one', () => {
  const cases = [
    ['model', '= aurora gt', 'Aurora GT', 'Aurora'],
    ['model', '!= Aurora', 'Vega', 'AURORA'],
    ['notes', 'contains CASH', 'Pays cash today', 'Pays by card'],
    ['region', 'in North, south', ' South ', 'Northwest'],
    ['tags', '= financing', ['fleet', 'financing'], ['fleet']],
    ['tags', '!= fleet', ['financing'], ['fleet', 'financing']],
    ['budget', '> 9000', 10_000, 9000],
    ['budget', '>=9000', 9000, 8999],
    ['enquiries', '< 2', 1, 2],
    ['testDrives', '<= 0', 0, 1],
    ['budget', 'present', 0, null],
  ];
  for (const [field, condition, yes, no] of cases)
    assert.deepEqual([matches(field, condition, yes), matches(field, condition, no)], [true, false], condition);
  assert.ok(matches('channel', '= Online'));
});

test('an empty field matches only absent', () => {
  for (const empty of [null, '', []])
    for (const condition of ['!= x', '= x', 'contains x', 'in x', 'present', 'absent'])
      assert.equal(matches('tags', condition, empty), condition === 'absent');
  assert.equal(matches('budget', '< 5', null), false);
});

test('a condition that does not suit its field is refused', () => {
  const unsuited = { model: ['> 5', 'like x', '=', 'in ,'], budget: ['> lots', 'contains 5', 'present 5'] };
  for (const [field, conditions] of Object.entries(unsuited))
    for (const condition of conditions) assert.equal(parseCondition(field, condition), null, condition);
});

test("the editor's pickers make a condition, and a bad value is named", () => {
  const pick = (operator, value) => pickedRatingRuleSchema.safeParse({ field: 'budget', operator, value, points: 5 });
  assert.deepEqual([pick('>=', '300').data.condition, pick('absent', '300').data.condition], ['>= 300', 'absent']);
  assert.deepEqual(pick('>=', 'lots').error.issues[0].path, ['value']);
});

test('a score is the sum of its parts, held to 0–100, and ratings change at 40, 60 and 80', () => {
  const points = fc.integer({ min: -100, max: 100 });
  holds(points, fc.array(points), (weight, rulePoints) => {
    const rules = rulePoints.map((each) => ({ field: 'model', condition: 'absent', points: each }));
    const { score, scoreParts } = createScorer(rules)({}, { ...SOURCE, weight });
    const sum = rulePoints.reduce((total, each) => total + each, weight);
    return scoreParts.length === rules.length + 1 && score === [0, sum, 100].sort((a, b) => a - b)[1];
  });
  assert.equal([39, 40, 59, 60, 79, 80].map(ratingOf).join(''), 'DCCBBA');
});

const STORES = new Map(
  [
    { id: 'open', active: true, dailyCap: null },
    { id: 'other', active: true, dailyCap: null },
    { id: 'capped', active: true, dailyCap: 1 },
    { id: 'shut', active: false, dailyCap: null },
  ].map((store) => [store.id, store]),
);
const isFull = ({ dailyCap }) => dailyCap !== null;

test('the first usable rule wins, and the ones passed over say why', () => {
  const rules = [
    { region: 'South', storeId: 'other' },
    { region: '', sourceId: 'ads', storeId: 'other' },
    ...['shut', 'capped', 'other', 'open'].map((storeId) => ({ region: ' NORTH ', storeId })),
  ];
  const lead = { region: 'north', sourceId: 'web', recalledFrom: ['other'] };
  const { rule, passedOver } = createDispatcher(rules, STORES)(lead, isFull);
  assert.equal(rule.number, 6);
  assert.deepEqual(
    passedOver.map(({ reason }) => reason),
    ['store_inactive', 'store_full', 'recalled_from_store'],
  );
  assert.deepEqual([unmatchedReason(passedOver), unmatchedReason([])], ['store_full', 'no_rule']);
});

test('a rule that is called unreachable wins no new lead, and any other active rule can win one', () => {
  const rule = fc.record({
    region: fc.constantFrom('', 'North', 'north ', 'South'),
    sourceId: fc.constantFrom(null, 'web', 'ads'),
    storeId: fc.constantFrom(...STORES.keys()),
  });
  holds(fc.array(rule, { maxLength: 6 }), (rules) => {
    const findStore = createDispatcher(rules, STORES);
    const leads = ['North', 'South', 'West'].flatMap((region) =>
      ['web', 'ads', 'fair'].map((sourceId) => ({ region, sourceId, recalledFrom: [] })),
    );
    const winners = new Set(
      leads.flatMap((lead) => [findStore(lead), findStore(lead, isFull)]).map((each) => each.rule?.number),
    );
    const hidden = new Set(unreachableRules(rules, STORES).map(({ number }) => number));
    return rules.every(({ storeId }, index) => storeId === 'shut' || winners.has(index + 1) !== hidden.has(index + 1));
  });
});

test('over a full round, each member gets as many turns as their weight', () => {
  holds(fc.array(fc.integer({ min: 1, max: 10 }), { minLength: 1 }), (weights) => {
    const members = weights.map((weight) => ({ weight, credit: 0, turns: 0 }));
    for (const weight of weights) for (let turn = 0; turn < weight; turn += 1) takeTurn(members).turns += 1;
    return members.every(({ weight, turns, credit }) => turns === weight && credit === 0);
  });
});

const WEEKDAY = { from: '09:00', to: '18:00' };
const SHOWROOM = { timeZone: 'America/Chicago', openingHours: [null, ...Array(5).fill(WEEKDAY), null] };
const ALWAYS_OPEN = { timeZone: 'UTC', openingHours: null };
const START = new Date('2027-03-12T17:50:00-06:00');
const hoursOn = (hours) => after(START, hours * HOUR);

test('a deadline in closed time moves to an hour after opening, also over a change of clocks', () => {
  assert.deepEqual(deadlineAfter(START, 24, SHOWROOM), new Date('2027-03-15T10:00:00-05:00'));
  assert.deepEqual(deadlineAfter(START, 24, ALWAYS_OPEN), hoursOn(24));
  holds(fc.integer({ min: 1, max: 9000 }), (hours) => {
    const deadline = deadlineAfter(START, hours, SHOWROOM);
    return (
      deadline >= hoursOn(hours) &&
      currentOrNextPeriod(deadline, SHOWROOM.openingHours, SHOWROOM.timeZone).opens <= deadline
    );
  });
});

test('open time stops counting while the store is closed', () => {
  assert.deepEqual(afterOpenTime(START, 15 * MINUTE, SHOWROOM), new Date('2027-03-15T09:05:00-05:00'));
});

test('misses follow from elapsed time, however often the check runs', () => {
  const rule = { intervalHours: 24, maxMisses: 5 };
  const check = (lead, hours) => {
    if (lead.misses === rule.maxMisses) return lead;
    const { missed, next } = missedDeadlines(lead, rule, SHOWROOM, hoursOn(hours));
    return { misses: lead.misses + missed.length, nextFollowUpAt: next };
  };
  holds(fc.array(fc.nat(300), { minLength: 1 }), (times) => {
    const lead = { misses: 0, nextFollowUpAt: deadlineAfter(START, 24, SHOWROOM) };
    assert.deepEqual(times.toSorted((a, b) => a - b).reduce(check, lead), check(lead, Math.max(...times)));
  });
});

test('a change of interval never puts a deadline in the past', () => {
  const hours = fc.integer({ min: 1, max: 200 });
  holds(hours, hours, hours, (elapsed, left, intervalHours) => {
    const lead = { intervalStartedAt: START, nextFollowUpAt: hoursOn(elapsed + left) };
    return adjustedDeadline(lead, intervalHours, SHOWROOM, hoursOn(elapsed)) > hoursOn(elapsed);
  });
});

test('the warning comes at the miss before the last, or halfway where only one is allowed', () => {
  const lead = { intervalStartedAt: START, nextFollowUpAt: hoursOn(24) };
  const warnings = [1, 2].map((misses) => warningTime({ ...lead, misses }, 3));
  assert.deepEqual([...warnings, warningTime({ ...lead, misses: 0 }, 1)], [null, START, hoursOn(12)]);
});
