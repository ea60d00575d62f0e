import { sql } from 'kysely';
import { mapPage, pageOf } from '../../platform/database/paging.js';
import { canSee } from '../accounts/scope.js';
import { nameFrom, readLead } from './queries.js';

/** What a store put under `storeOnly` is for that store: a competitor that later gets the lead sees only that it happened. */
function present(caller, { data: { storeOnly, ...data }, ...event }) {
  return { ...event, data: canSee(caller, { storeId: event.storeId }) ? { ...data, ...storeOnly } : data };
}

export async function readTimeline(db, caller, leadId, page) {
  const lead = await readLead(db, caller, leadId);
  const events = db
    .selectFrom('events')
    .selectAll()
    .select([
      sql`coalesce(${nameFrom('users', 'events.actorId')}, ${nameFrom('integrations', 'events.actorId')})`.as(
        'actorName',
      ),
      nameFrom('stores', 'events.storeId').as('storeName'),
      nameFrom('users', 'events.ownerId').as('ownerName'),
      sql`(select name from sources where sources.id = (events.data ->> 'sourceId')::uuid)`.as('sourceName'),
    ])
    .where('leadId', '=', lead.id)
    .where(sql`events.data -> 'erased' is null`);
  return mapPage(await pageOf(events, page, { by: ['at', 'id'] }), (event) => present(caller, event));
}
