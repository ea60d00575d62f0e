import { isAny } from '../../platform/database/rows.js';

/** Gives a store's lead an owner, leaving its deadline as it is. `why` goes on the timeline. */
export function assignLead(batch, lead, owner, why = {}) {
  if (lead.ownerId === owner.id) return;
  const previousOwnerId = lead.ownerId;
  lead.ownerId = owner.id;
  batch.note(lead, 'lead.assigned', { previousOwnerId, ...why });
}

/** The active users among these, held so that they cannot be deactivated while being given work. */
export const holdActiveUsers = (tx, ids) =>
  tx
    .selectFrom('users')
    .select(['id', 'name', 'role', 'storeId'])
    .where(isAny('id', ids))
    .where('active', '=', true)
    .orderBy('id')
    .forShare()
    .execute();

export const holdActiveUser = async (tx, id) => (await holdActiveUsers(tx, [id]))[0];
