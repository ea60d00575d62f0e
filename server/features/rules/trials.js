import { sql } from 'kysely';
import { dayOf } from '../../../domain/calendar.js';
import { createDispatcher, unreachableRules } from '../../../domain/dispatch.js';
import { createScorer, RATINGS } from '../../../domain/scoring.js';
import { distinct, groupBy } from '../../platform/collections.js';
import { found, notFound } from '../../platform/errors.js';
import { placed } from './dispatch-order.js';
import { recentLeads } from './recent-leads.js';
import { loadRulebook } from './rulebook.js';

const TRIAL_DAYS = 30;
const DRAFT = 'draft';
const ARRIVED_IN_POOL = sql`exists (select from events where lead_id = leads.id and type = 'lead.created' and store_id is null)`;

/** The rules as they would be once `rule` replaces the one with `id`. No `id` adds it, and no `rule` removes that one. */
function drafted(rules, { id, rule }) {
  if (!id) return rule ? [...rules, { ...rule, id: DRAFT }] : rules;
  const index = rules.findIndex((saved) => saved.id === id);
  if (index < 0) throw notFound('rule');
  return rules.toSpliced(index, 1, ...(rule ? [{ ...rule, id }] : []));
}

/** Compares two outcomes for each of the same leads: how many changed, and `countsOf(value)` before and after. */
function compare(before, after) {
  const [was, is] = [before, after].map((values) => groupBy(values, (value) => value));
  return {
    changed: before.filter((value, index) => value !== after[index]).length,
    countsOf: (value) => ({ before: was.get(value)?.length ?? 0, after: is.get(value)?.length ?? 0 }),
  };
}

async function tryScoring(db, rulebook, score, isMatch) {
  const { leads, basis } = await recentLeads(db, TRIAL_DAYS);
  const scores = leads.map(score);
  const { changed, countsOf } = compare(
    leads.map((lead) => rulebook.score(lead).rating),
    scores.map(({ rating }) => rating),
  );
  const matched = leads.filter((lead, index) => isMatch(lead, scores[index])).length;
  return { ...basis, matched, changed, ratings: RATINGS.map((rating) => ({ rating, ...countsOf(rating) })) };
}

export async function tryRatingRule(db, change) {
  const rulebook = await loadRulebook(db);
  const scorer = createScorer(drafted(rulebook.ratingRules, change));
  return tryScoring(
    db,
    rulebook,
    (lead) => scorer(lead, rulebook.sources.get(lead.sourceId)),
    (_lead, { scoreParts }) => scoreParts.some(({ ruleId }) => ruleId === (change.id ?? DRAFT)),
  );
}

export async function trySource(db, { id, rule: source }) {
  const rulebook = await loadRulebook(db);
  found(rulebook.sources.get(id), 'source');
  const scorer = createScorer(rulebook.ratingRules);
  const isOfSource = ({ sourceId }) => sourceId === id;
  return tryScoring(
    db,
    rulebook,
    (lead) => (isOfSource(lead) ? scorer(lead, source) : rulebook.score(lead)),
    isOfSource,
  );
}

/** The rule that each lead would meet on the day that it came, or null. `scale` shrinks the caps to suit a sample. */
function replay(leads, rules, stores, scale) {
  const findStore = createDispatcher(rules, stores);
  const sent = new Map();
  return leads.map((lead) => {
    const dayAt = (store) => `${store.id} ${dayOf(lead.createdAt, store.timeZone)}`;
    const isFull = (store) => store.dailyCap !== null && (sent.get(dayAt(store)) ?? 0) >= store.dailyCap * scale;
    const { rule } = findStore({ ...lead, recalledFrom: [] }, isFull);
    const store = stores.get(rule?.storeId);
    if (store?.dailyCap) sent.set(dayAt(store), (sent.get(dayAt(store)) ?? 0) + 1);
    return rule;
  });
}

export async function tryDispatchRule(db, change) {
  const { dispatchRules, stores } = await loadRulebook(db);
  const inPlace = drafted(dispatchRules, change);
  const tried = inPlace.find(({ id }) => id === (change.id ?? DRAFT));
  const draft = tried?.number ? placed(inPlace, tried, tried.number) : inPlace;

  const { leads, basis } = await recentLeads(db, TRIAL_DAYS, [ARRIVED_IN_POOL.as('arrivedInPool')]);
  const dispatchable = leads.filter(({ arrivedInPool }) => arrivedInPool).sort((a, b) => a.createdAt - b.createdAt);
  const winners = [dispatchRules, draft].map((rules) =>
    replay(dispatchable, rules, stores, basis.sampled / basis.total),
  );
  const [before, after] = winners.map((rules) => rules.map((rule) => rule?.storeId ?? null));
  const { changed, countsOf } = compare(before, after);
  const shift = (row) => Math.abs(row.after - row.before);

  return {
    ...basis,
    matched: winners[1].filter((rule) => rule && rule.id === tried?.id).length,
    changed,
    stores: distinct([...before, ...after].filter(Boolean))
      .map((storeId) => ({ storeId, name: stores.get(storeId).name, ...countsOf(storeId) }))
      .sort((a, b) => shift(b) - shift(a) || b.after - a.after),
    unmatched: countsOf(null),
    unreachable: unreachableRules(draft, stores),
  };
}
