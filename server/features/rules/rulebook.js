import { createDispatcher } from '../../../domain/dispatch.js';
import { createScorer } from '../../../domain/scoring.js';
import { createTagger } from '../../../domain/tags.js';
import { indexBy } from '../../platform/collections.js';
import { cachedConfiguration } from '../../platform/database/configuration.js';
import { loadNetwork } from '../accounts/network.js';

/** Everything that an admin has decided about leads, ready to apply. */
export const loadRulebook = cachedConfiguration(async (db) => {
  const rowsOf = (table, order) => db.selectFrom(table).selectAll().orderBy(order).execute();
  const network = await loadNetwork(db);
  const sources = indexBy(await rowsOf('sources', 'id'));
  const ratingRules = await rowsOf('ratingRules', 'id');
  const dispatchRules = await rowsOf('dispatchRules', 'position');
  const scorer = createScorer(ratingRules);

  return {
    ...network,
    sources,
    ratingRules,
    dispatchRules,
    followUpRules: indexBy(await rowsOf('followUpRules', 'rating'), 'rating'),
    score: (lead) => scorer(lead, sources.get(lead.sourceId)),
    findStore: createDispatcher(dispatchRules, network.stores),
    findTags: createTagger(network.settings.tagKeywords),
  };
});
