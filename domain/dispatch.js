import { fold } from './text.js';

function obstacle(store, lead, isFull) {
  if (!store.active) return 'store_inactive';
  if (lead.recalledFrom.includes(store.id)) return 'recalled_from_store';
  return isFull(store) ? 'store_full' : null;
}

/**
 * Gives a function that finds a lead's store by the first usable rule.
 * It answers `{ rule, passedOver }`: `rule` is null with no match, and `passedOver` says why earlier matches lost.
 */
export function createDispatcher(orderedRules, storesById) {
  const rules = orderedRules.map((rule, index) => ({
    rule: { id: rule.id, number: index + 1, sourceId: rule.sourceId, region: rule.region, storeId: rule.storeId },
    region: fold(rule.region),
  }));

  return (lead, isFull = () => false) => {
    const leadRegion = fold(lead.region ?? '');
    const passedOver = [];
    for (const { rule, region } of rules) {
      if ((rule.sourceId && rule.sourceId !== lead.sourceId) || (region && region !== leadRegion)) continue;
      const reason = obstacle(storesById.get(rule.storeId), lead, isFull);
      if (!reason) return { rule, passedOver };
      passedOver.push({ storeId: rule.storeId, reason });
    }
    return { rule: null, passedOver };
  };
}

/** Why a lead stays in the pool. A full store comes first, because that clears by itself. */
export function unmatchedReason(passedOver) {
  const reasons = passedOver.map(({ reason }) => reason);
  return (
    ['store_full', 'recalled_from_store', 'store_inactive'].find((reason) => reasons.includes(reason)) ?? 'no_rule'
  );
}
