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

/** The pool reason of a lead whose recall came before the news that its store had made contact. */
export const FOLLOWED_UP_IN_TIME = 'followed_up_in_time';

export const isOfferedReturn = ({ poolReason }) => ['recalled_from_store', FOLLOWED_UP_IN_TIME].includes(poolReason);

/** A lead's `recalledFrom` with `storeIds` at its end, where the store that a return goes to stands. */
export const endingWith = (recalledFrom, storeIds) => [
  ...recalledFrom.filter((storeId) => !storeIds.includes(storeId)),
  ...storeIds,
];

/** Why a lead stays in the pool. A full store comes first, because that clears by itself. */
export function unmatchedReason(passedOver) {
  const reasons = passedOver.map(({ reason }) => reason);
  return (
    ['store_full', 'recalled_from_store', 'store_inactive'].find((reason) => reasons.includes(reason)) ?? 'no_rule'
  );
}

const covers = (earlier, rule) =>
  (!earlier.sourceId || earlier.sourceId === rule.sourceId) && (!earlier.region || earlier.region === rule.region);

/**
 * The rules that no new lead can reach, as `{ id, number, hiddenBy, servesRecalls }`, because the earlier rule
 * `hiddenBy` takes all that they match. Another store's rule hides nothing while that store is capped or inactive,
 * and still lets through the leads that were recalled from it.
 */
export function unreachableRules(orderedRules, storesById) {
  const rules = orderedRules.map((rule, index) => ({ ...rule, number: index + 1, region: fold(rule.region) }));
  const takesAll = ({ active, dailyCap }) => active && dailyCap === null;

  return rules.flatMap((rule, index) => {
    const covering = rules.slice(0, index).filter((earlier) => covers(earlier, rule));
    const twin = covering.find(({ storeId }) => storeId === rule.storeId);
    const hider = twin ?? covering.find(({ storeId }) => takesAll(storesById.get(storeId)));
    return hider ? { id: rule.id, number: rule.number, hiddenBy: hider.number, servesRecalls: !twin } : [];
  });
}

/**
 * Whose turn it is among `{ weight, credit }` members, by smooth weighted round robin: everyone earns their weight,
 * and the one with most credit pays for the turn. It updates their `credit`, which the caller keeps.
 */
export function takeTurn(members) {
  for (const member of members) member.credit += member.weight;
  const next = members.reduce((best, member) => (member.credit > best.credit ? member : best));
  next.credit -= members.reduce((total, { weight }) => total + weight, 0);
  return next;
}
