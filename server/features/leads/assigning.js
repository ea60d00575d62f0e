/** Gives a store's lead an owner, leaving its deadline as it is. `why` goes on the timeline. */
export function assignLead(batch, lead, owner, why = {}) {
  if (lead.ownerId === owner.id) return;
  const previousOwnerId = lead.ownerId;
  lead.ownerId = owner.id;
  batch.note(lead, 'lead.assigned', { previousOwnerId, ...why });
}

/** The active user with this id, held so that they cannot be deactivated while being given work. */
export const holdActiveUser = (tx, id) =>
  tx
    .selectFrom('users')
    .select(['id', 'name', 'role', 'storeId'])
    .where('id', '=', id)
    .where('active', '=', true)
    .forShare()
    .executeTakeFirst();
