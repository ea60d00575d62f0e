export const FEWEST_IN_FLIGHT = 32;
const MOST_IN_FLIGHT = 256;
const REMEMBERED_MS = 1000;

/** By integration id, the `{ at, count }` of what its receiver has lately accepted from this process. */
const accepted = new Map();

const recentOf = (integrationId) =>
  (accepted.get(integrationId) ?? []).filter(({ at }) => performance.now() - at < REMEMBERED_MS);

/**
 * How many webhooks may be on their way to a receiver: as many more as it accepted in the last second. A quick one is
 * soon sent hundreds at once, and a slow one never more than it has shown that it can clear.
 */
export const slotsOf = (integrationId) =>
  Math.min(
    recentOf(integrationId).reduce((slots, { count }) => slots + count, FEWEST_IN_FLIGHT),
    MOST_IN_FLIGHT,
  );

/** Any failure starts the receiver again from the fewest. */
export function notePace(integrationId, answers) {
  if (answers.some(({ ok }) => !ok)) accepted.delete(integrationId);
  else accepted.set(integrationId, [...recentOf(integrationId), { at: performance.now(), count: answers.length }]);
}
