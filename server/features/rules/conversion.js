import { RATINGS } from '../../../domain/scoring.js';
import { groupBy } from '../../platform/collections.js';
import { recentLeads } from './recent-leads.js';
import { loadRulebook } from './rulebook.js';

const CONVERSION_DAYS = 90;

const tally = (leads = []) => ({
  leads: leads.length,
  converted: leads.filter(({ status }) => status === 'converted').length,
});

/** Closed leads keep their old scores, so all are scored afresh: the question is whether today's rules are any good. */
export async function readConversion(db) {
  const { score, sources, ratingRules } = await loadRulebook(db);
  const { leads, basis } = await recentLeads(db, CONVERSION_DAYS);
  const scored = leads.map((lead) => ({ ...lead, ...score(lead) }));
  const byRating = groupBy(scored, ({ rating }) => rating);
  const bySource = groupBy(scored, ({ sourceId }) => sourceId);
  const matches = scored.flatMap(({ status, scoreParts }) => scoreParts.map(({ ruleId }) => ({ ruleId, status })));
  const byRule = groupBy(matches, ({ ruleId }) => ruleId);
  return {
    ...basis,
    overall: tally(scored),
    ratings: RATINGS.map((rating) => ({ rating, ...tally(byRating.get(rating)) })),
    sources: [...sources.keys()].map((id) => ({ id, ...tally(bySource.get(id)) })),
    rules: ratingRules.map(({ id }) => ({ id, ...tally(byRule.get(id)) })),
  };
}
