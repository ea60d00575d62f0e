import { sql } from 'kysely';
import { clock } from './clock.js';
import { distinct } from './collections.js';
import { insertRows } from './database/rows.js';

/** The actor of whatever happens by rule or by the passing of time. */
export const SYSTEM = { kind: 'system', id: null };

/** The type is written into the query, since a parameter would hide the index of that type from the planner. */
export const isEventOfType = (type) => sql`events.type = ${sql.lit(type)}`;

const subscribersByType = new Map();

/** `subscriber(tx, events)` runs inside the transaction that records the events, and may refuse by throwing. */
export function subscribe(types, subscriber) {
  for (const type of types) {
    const subscribers = subscribersByType.get(type) ?? new Set();
    subscribersByType.set(type, subscribers.add(subscriber));
  }
}

function toRow({ type, at, actor, leadId, storeId, ownerId, data }) {
  return { type, at, actorKind: actor.kind, actorId: actor.id, leadId, storeId, ownerId, data };
}

/**
 * Appends `{ type, actor, at?, leadId?, storeId?, ownerId?, data? }` to the log, then tells subscribers.
 * `storeId` and `ownerId` are whom the event counts for. Other properties reach subscribers but are not stored.
 */
export async function recordEvents(tx, newEvents) {
  const now = clock.now();
  const events = newEvents.map((event) => ({ at: now, data: {}, ...event }));
  await insertRows(tx, 'events', events.map(toRow));

  const types = distinct(events.map(({ type }) => type));
  for (const subscriber of new Set(types.flatMap((type) => [...(subscribersByType.get(type) ?? [])]))) {
    await subscriber(
      tx,
      events.filter(({ type }) => subscribersByType.get(type)?.has(subscriber)),
    );
  }
}
