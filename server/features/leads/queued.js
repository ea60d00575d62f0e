import { isAny } from '../../platform/database/rows.js';

/** The answer to a queued write that was saved on a lead other than its author expected. It reveals nothing. */
export const KEPT = Object.freeze({ kept: true });

/** A time from a phone is capped at the server's. */
export const capped = ({ now }, at) => (at && at < now ? at : now);

export const eventsOf = (db, lead, types) =>
  db.selectFrom('events').selectAll().where('leadId', '=', lead.id).where(isAny('type', types));

const ENTRIES = ['lead.created', 'lead.entered_again'];
const HANDOVERS = ['lead.dispatched', 'lead.assigned', 'work.inherited'];

/** Whether the lead was once the actor's: they entered it, owned it, or manage a store that had it. */
export async function onceHeld({ tx, actor }, lead) {
  const events = await eventsOf(tx, lead, [...ENTRIES, ...HANDOVERS]).execute();
  return events.some(
    ({ type, actorId, ownerId, storeId }) =>
      (ENTRIES.includes(type) && actorId === actor.id) ||
      (actor.role === 'manager' ? storeId === actor.storeId : ownerId === actor.id),
  );
}
